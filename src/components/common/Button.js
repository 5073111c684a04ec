import { ActivityIndicator } from 'react-native';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'action', content: 'onAction' },
  secondary: { background: 'fill', content: 'text' },
  tinted: { background: 'primaryTint', content: 'primary' },
  danger: { background: 'dangerTint', content: 'danger' },
  link: { content: 'primary' },
};

/** `isFlexible` shares a row equally with its siblings. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isFlexible = false,
  isLoading = false,
  accessibilityLabel = label,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        background ? { backgroundColor: colors[background] } : styles.link,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={content} />}
      <Text variant="bodyStrong" color={content} style={[styles.label, !isCompact && styles.large]}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, color = 'text', size = 22, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

/** The floating create button. Pass it as a Screen's `floatingButton`. */
export function FloatingButton({ icon = 'add', ...props }) {
  const styles = useStyles();
  return <IconButton icon={icon} size={28} color="onAction" style={styles.floating} {...props} />;
}

const useStyles = createUseStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.input },
  flexible: { flex: 1, paddingHorizontal: SPACING.sm },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  large: { fontSize: 16 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    width: 56,
    height: 56,
    borderRadius: 18,
    backgroundColor: colors.action,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
