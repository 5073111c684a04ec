import { toOptions } from '../../utils/formValues';
import { ChipGroup, Column, Row, Text } from '../common';
import { AnswerScale } from './AnswerScale';

const MAX_CELL_CHOICE_COUNT = 4;
const SCORE_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({
  value,
  label: `${value} of 5`,
  text: String(value),
}));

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
