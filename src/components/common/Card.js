import { View } from 'react-native';
import { createUseStyles, RADII, SPACING, useTheme } from '../../theme';
import { Touchable } from './Touchable';

/** `stripe` is a tone for the left edge. `isFlush` removes the padding, for media and lists. */
export function Card({ stripe, isFlush = false, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const stripeStyle = stripe && { borderLeftWidth: 4, borderLeftColor: colors[stripe] };
  return (
    <Container
      style={[styles.card, isFlush ? styles.flush : styles.padded, stripeStyle, style]}
      {...props}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: 14, gap: SPACING.md },
  flush: { overflow: 'hidden' },
}));
