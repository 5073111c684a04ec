import { createUseStyles, RADII, SPACING } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled form control, with its `error` or `hint` below. */
export function Field({ label, error, hint, isFlexible, children }) {
  return (
    <Column isFlexible={isFlexible} style={{ gap: 6 }}>
      {label ? (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Row gap="xs" role="alert">
          <Icon name="alert-circle" size={14} color="danger" />
          <Text variant="secondary" color="danger" style={{ flex: 1 }}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Looks like an input, and opens a picker. */
export function FieldButton({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  hasError,
  ...props
}) {
  const styles = useFieldStyles();
  return (
    <Touchable
      label={`${label}: ${text || placeholder}`}
      style={[styles.box, hasError && styles.invalid]}
      {...props}
    >
      <Text color={text ? 'text' : 'textMuted'} numberOfLines={1} style={styles.buttonText}>
        {text || placeholder}
      </Text>
      <Icon name={icon} size={18} color="textMuted" />
    </Touchable>
  );
}

export const useFieldStyles = createUseStyles((colors) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
  buttonText: { flex: 1, fontSize: 16 },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', fontSize: 16 },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
