import { IconCircle } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** The icon, title and message of an empty state or a dialog. Only `title` is required. */
export function CenteredMessage({ icon, iconSize, tone, title, message }) {
  return (
    <Column gap="md" align="center">
      {icon && <IconCircle name={icon} tone={tone} size={iconSize} />}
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
    </Column>
  );
}
