import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, useTheme } from '../../theme';
import { Card } from './Card';
import { Column } from './Layout';

export function Skeleton({ width = '100%', height = 14, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shape = { width, height, borderRadius: RADII.small, backgroundColor: colors.border };
  return <Animated.View style={[shape, style, pulseStyle]} />;
}

export function SkeletonCards({ count = 3 }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton width="30%" height={10} />
          <Skeleton width="70%" height={18} />
          <Skeleton width="45%" />
        </Card>
      ))}
    </Column>
  );
}
