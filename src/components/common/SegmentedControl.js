import { View } from 'react-native';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among two or three `options`, each `{ value, label }`, which share the full width. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            hasHaptics
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onAction' : 'text'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.input, backgroundColor: colors.fill },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.input,
  },
  selected: { backgroundColor: colors.action },
  label: { fontSize: 14 },
}));
