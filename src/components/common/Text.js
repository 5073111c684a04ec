import { Text as NativeText } from 'react-native';
import { TYPOGRAPHY, useTheme } from '../../theme';

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the theme's colors. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  const textStyle = { color: colors[color], textAlign: align, fontVariant: ['tabular-nums'] };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], textStyle, style]}
      {...props}
    />
  );
}
