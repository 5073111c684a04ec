import { View } from 'react-native';
import { createUseStyles, MIN_TOUCH_SIZE, RADII } from '../../theme';
import { Text, Touchable } from '../common';

const CELL_GAP = 4;

/** A row of equal cells for `options`, each `{ value, label, text? }`. A second tap clears it. */
export function AnswerScale({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            hasHaptics
            role="radio"
            aria-checked={isSelected}
            label={`${label}: ${option.label}`}
            onPress={() => onChange(isSelected ? null : option.value)}
            style={styles.target}
          >
            <View style={[styles.cell, isSelected && styles.selected]}>
              <Text
                variant={option.text ? 'cardTitle' : 'secondaryStrong'}
                color={isSelected ? 'onAction' : 'text'}
                align="center"
              >
                {option.text ?? option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -CELL_GAP / 2 },
  target: { flex: 1, paddingHorizontal: CELL_GAP / 2 },
  cell: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.action },
}));
