import { selectionAsync } from 'expo-haptics';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 180, dampingRatio: 0.8 };
const DISABLED_OPACITY = 0.45;

/**
 * The base of every control: it shrinks and dims while pressed. Give it a `label` unless its text
 * says what it does.
 */
export function Touchable({
  label,
  role = 'button',
  hasHaptics,
  disabled,
  onPress,
  style,
  ...props
}) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));

  function handlePress() {
    if (hasHaptics) {
      selectionAsync();
    }
    onPress?.();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
