import { View } from 'react-native';
import { createUseStyles, MIN_TOUCH_SIZE, RADII } from '../../theme';
import { toOptions } from '../../utils/formValues';
import { ChipGroup, Column, Row, Text, Touchable } from '../common';

const CELL_GAP = 4;
const MAX_CELL_CHOICE_COUNT = 4;
const SCORE_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({
  value,
  label: `${value} of 5`,
  text: String(value),
}));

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

/** A question of config/debriefLabels. `onAnswer` receives `{ [field]: value }`. */
export function Question({ question, answers, onAnswer }) {
  const { field, label, choices, ends } = question;
  const value = answers?.[field] ?? null;
  const options = choices ? toOptions(choices) : SCORE_OPTIONS;
  const saveValue = (nextValue) => onAnswer({ [field]: nextValue === value ? null : nextValue });
  const Control = choices && options.length > MAX_CELL_CHOICE_COUNT ? ChipGroup : AnswerScale;

  return (
    <Column style={{ gap: 6 }}>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">{label}</Text>
        {ends && (
          <Text variant="secondary" color="textMuted">
            1 {ends[0]} · 5 {ends[1]}
          </Text>
        )}
      </Row>
      <Control label={label} options={options} value={value} onChange={saveValue} />
    </Column>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -CELL_GAP / 2 },
  target: { flex: 1, paddingHorizontal: CELL_GAP / 2 },
  cell: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE + 2,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.action },
}));
