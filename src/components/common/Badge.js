import { View } from 'react-native';
import { createUseStyles, RADII, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status pill. Inside a column, wrap it in a Row so that it does not stretch. */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="caption" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A car's number plate. `isOnAction` suits a card in the action color. */
export function CarNumber({ number, isOnAction = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.plate, isOnAction && styles.plateOnAction]}>
      <Text
        aria-label={`Car ${number}`}
        variant="secondary"
        color={isOnAction ? 'action' : 'card'}
        style={styles.number}
      >
        {number}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  plate: {
    minWidth: 32,
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.text,
  },
  plateOnAction: { backgroundColor: colors.onAction },
  number: { fontWeight: '800', fontStyle: 'italic' },
}));
