import { View } from 'react-native';
import { RADII, useTheme } from '../../theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label, color = 'action' }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const bar = { height: 6, borderRadius: RADII.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.border }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
