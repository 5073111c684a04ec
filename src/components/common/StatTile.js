import { useWindowDimensions, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Text } from './Text';

// Two lap times still fit side by side on the smallest phones.
const MIN_WIDE_WIDTH = 360;
const NARROW_VALUE_STYLE = { fontSize: 23 };

/** A heavy number with its label. Tiles share a Row equally. */
export function StatTile({ value, label, tone = 'neutral' }) {
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_WIDE_WIDTH;
  const style = {
    flex: 1,
    alignSelf: 'stretch',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <View accessible aria-label={`${label}: ${value}`} style={style}>
      <Text
        variant="tile"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isNarrow && NARROW_VALUE_STYLE}
      >
        {value}
      </Text>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}
