import { View } from 'react-native';
import { createUseStyles, RADII } from '../../theme';
import { IconButton } from './Button';
import { Text } from './Text';

/** Steps a number within `min` and `max`. `children` replace the formatted value, as an input. */
export function Stepper({
  label,
  value,
  step = 1,
  min = -Infinity,
  max = Infinity,
  formatValue = String,
  onChange,
  style,
  children,
}) {
  const styles = useStyles();
  // toPrecision removes the binary rounding error of a decimal step.
  const changeBy = (delta) =>
    onChange(Math.min(max, Math.max(min, Number((value + delta).toPrecision(12)))));

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        hasHaptics
        label={`Decrease ${label}`}
        icon="remove"
        size={20}
        disabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      {children ?? (
        <Text variant="cardTitle" align="center" aria-live="polite" style={styles.value}>
          {formatValue(value)}
        </Text>
      )}
      <IconButton
        hasHaptics
        label={`Increase ${label}`}
        icon="add"
        size={20}
        disabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  value: { flexGrow: 1, minWidth: 56 },
}));
