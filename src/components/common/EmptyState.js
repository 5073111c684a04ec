import { getErrorMessage } from '../../config/messages';
import { SPACING } from '../../theme';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const CONTAINER_STYLE = { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl };

/** Says what belongs here, and offers the next `action`: Button props such as `{ label, onPress }`. */
export function EmptyState({ icon, tone = 'primary', title, message, action }) {
  return (
    <Column gap="lg" align="center" style={CONTAINER_STYLE}>
      <IconCircle name={icon} tone={tone} size={72} />
      <Column gap="sm">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function ErrorState({ error, onRetry }) {
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={isOffline ? 'This needs a connection' : 'This couldn’t be loaded'}
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Try again', variant: 'secondary', onPress: onRetry }}
    />
  );
}
