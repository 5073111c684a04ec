import { PHASES } from '@outlap/domain/debrief';
import {
  CONFIDENCE_QUESTION,
  CORNER_TAG_LABELS,
  DRIVER_INPUT_LABELS,
  PHASE_PHRASES,
} from '../../config/debriefLabels';
import { Button, Chip, Column, Row, Sheet, Text } from '../common';
import { Question } from './Question';

const INPUT_QUESTIONS = PHASES.map((phase) => ({
  field: `${phase}Input`,
  label: `Pedals ${PHASE_PHRASES[phase]}`,
  choices: DRIVER_INPUT_LABELS,
}));

/** The tags, pedal inputs and confidence of one corner. Every tap saves. */
export function CornerDetailsSheet({ corner: { number, rating }, onAnswer, onClose }) {
  return (
    <Sheet
      isOpen
      title={`More on Turn ${number}`}
      onClose={onClose}
      footer={<Button isFlexible label="Done" onPress={onClose} />}
    >
      <Column style={{ gap: 6 }}>
        <Text variant="bodyStrong">Problems</Text>
        <Row isWrapping style={{ rowGap: 0 }}>
          {Object.entries(CORNER_TAG_LABELS).map(([tag, label]) => (
            <Chip
              key={tag}
              role="checkbox"
              label={label}
              isSelected={rating[tag]}
              onPress={() => onAnswer({ [tag]: !rating[tag] })}
            />
          ))}
        </Row>
      </Column>
      {[...INPUT_QUESTIONS, CONFIDENCE_QUESTION].map((question) => (
        <Question key={question.field} question={question} answers={rating} onAnswer={onAnswer} />
      ))}
    </Sheet>
  );
}
