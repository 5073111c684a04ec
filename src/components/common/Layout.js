import { View } from 'react-native';
import { SPACING, useTheme } from '../../theme';

/** `gap` is a key of SPACING. `isFlexible` takes the free space of the parent. */
export function Column({ gap, align, isFlexible, style, ...props }) {
  const layout = { gap: SPACING[gap], alignItems: align, ...(isFlexible && { flex: 1 }) };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', justify, isWrapping, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
