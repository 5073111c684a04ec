import { describeError } from '../../config/messages';
import { SPACING } from '../../theme';
import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { Column } from './Layout';

const CONTAINER_STYLE = { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl };
const ACTION_STYLE = { paddingHorizontal: SPACING.xl };

/**
 * Takes `icon`, `tone`, `title` and `message`, and offers the next `action`: Button props such as
 * `{ label, onPress }`.
 */
export function EmptyState({ action, ...messageProps }) {
  return (
    <Column gap="lg" align="center" style={CONTAINER_STYLE}>
      <CenteredMessage iconSize={72} {...messageProps} />
      {action && <Button style={ACTION_STYLE} {...action} />}
    </Column>
  );
}

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      {...describeError(error, 'This couldn’t be loaded')}
      action={onRetry && { label: 'Try again', variant: 'tinted', onPress: onRetry }}
    />
  );
}
