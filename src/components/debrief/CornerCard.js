import { MAX_BALANCE, PHASES } from '@outlap/domain/debrief';
import { formatQuantity } from '@outlap/domain/units';
import { useState } from 'react';
import {
  CONFIDENCE_QUESTION,
  CORNER_TAG_LABELS,
  DRIVER_INPUT_LABELS,
  PHASE_LABELS,
  TENDENCY_TONES,
} from '../../config/debriefLabels';
import { useInstantSave } from '../../hooks/useInstantSave';
import { useUnits } from '../../hooks/useUnits';
import { saveCornerAnswers } from '../../store/thunks/debriefs';
import { SPACING } from '../../theme';
import { formatDeltaSec } from '../../utils/analysisFormat';
import {
  formatBalance,
  formatRatingDetails,
  getTendency,
  MIN_SIGNIFICANT_DELTA_MS,
} from '../../utils/debriefFormat';
import { formatCount, joinParts } from '../../utils/format';
import { Badge, Button, Card, Chip, Column, Divider, Row, Sheet, Text } from '../common';
import { AnswerScale } from './AnswerScale';
import { NoteSheet } from './NoteSheet';
import { Question } from './Question';

const BALANCE_OPTIONS = Array.from({ length: 2 * MAX_BALANCE + 1 }, (_, index) => {
  const value = index - MAX_BALANCE;
  return { value, label: formatBalance(value), text: value === 0 ? '•' : String(Math.abs(value)) };
});

const INPUT_QUESTIONS = PHASES.map((phase) => ({
  field: `${phase}Input`,
  label: `${PHASE_LABELS[phase]}: I was`,
  choices: DRIVER_INPUT_LABELS,
}));

function CornerHeading({ corner: { number, name, stats, notes } }) {
  const units = useUnits();
  const hasBrakePoint = stats && stats.brakeM !== null;
  return (
    <Column gap="xs">
      <Row>
        <Text role="heading" variant="heading">
          Turn {number}
        </Text>
        <Text color="textMuted" numberOfLines={1} style={{ flex: 1 }}>
          {name}
        </Text>
        {notes.length > 0 && (
          <Badge icon="chatbubble" tone="primary" label={formatCount(notes.length, 'note')} />
        )}
        {stats?.timeLostMs >= MIN_SIGNIFICANT_DELTA_MS && (
          <Badge tone="danger" label={formatDeltaSec(stats.timeLostMs)} />
        )}
      </Row>
      {stats && (
        <Text variant="secondary" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
          {joinParts(
            `Min ${formatQuantity(stats.minSpeedKph, 'speed', units)}`,
            hasBrakePoint &&
              `Brakes ${stats.isBrakeEstimated ? '≈' : ''}${formatQuantity(stats.brakeM, 'distance', units)} before apex`,
          )}
        </Text>
      )}
    </Column>
  );
}

function BalanceRow({ phase, balance, onChange }) {
  const isRated = balance !== null;
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="bodyStrong">{PHASE_LABELS[phase]}</Text>
        <Text
          variant={isRated ? 'secondaryStrong' : 'secondary'}
          color={isRated ? TENDENCY_TONES[getTendency(balance)] : 'textMuted'}
        >
          {isRated ? formatBalance(balance) : 'Not rated'}
        </Text>
      </Row>
      <AnswerScale
        label={PHASE_LABELS[phase]}
        options={BALANCE_OPTIONS}
        value={balance}
        onChange={onChange}
      />
    </Column>
  );
}

function CornerDetailsSheet({ corner: { number, rating }, onAnswer, onClose }) {
  return (
    <Sheet
      isOpen
      title={`More on Turn ${number}`}
      onClose={onClose}
      footer={<Button isFlexible label="Done" onPress={onClose} />}
    >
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
      {[...INPUT_QUESTIONS, CONFIDENCE_QUESTION].map((question) => (
        <Question key={question.field} question={question} answers={rating} onAnswer={onAnswer} />
      ))}
    </Sheet>
  );
}

/** Rates one corner of selectDebriefCorners. Every tap saves. */
export function CornerCard({ sessionId, corner }) {
  const saveEdit = useInstantSave();
  const [openSheet, setOpenSheet] = useState();
  const closeSheet = () => setOpenSheet();
  const buttonProps = { variant: 'tinted', isCompact: true, isFlexible: true };
  const saveAnswers = (answers) => saveEdit(saveCornerAnswers(sessionId, corner, answers));
  const details = formatRatingDetails(corner.rating);

  return (
    <Card style={{ gap: SPACING.sm }}>
      <CornerHeading corner={corner} />
      <Divider />
      <Row justify="space-between">
        <Text variant="label" color="textMuted">
          ← Understeer
        </Text>
        <Text variant="label" color="textMuted">
          Oversteer →
        </Text>
      </Row>
      {PHASES.map((phase) => (
        <BalanceRow
          key={phase}
          phase={phase}
          balance={corner.rating[`${phase}Balance`]}
          onChange={(balance) => saveAnswers({ [`${phase}Balance`]: balance })}
        />
      ))}
      <Row style={{ marginTop: SPACING.xs }}>
        <Button
          {...buttonProps}
          icon="options-outline"
          label="Details"
          onPress={() => setOpenSheet('details')}
        />
        <Button
          {...buttonProps}
          icon="chatbubble-ellipses-outline"
          label="Add note"
          onPress={() => setOpenSheet('note')}
        />
      </Row>
      {details ? (
        <Text variant="secondary" color="textMuted">
          {details}
        </Text>
      ) : null}
      {openSheet === 'note' && (
        <NoteSheet sessionId={sessionId} corner={corner} onClose={closeSheet} />
      )}
      {openSheet === 'details' && (
        <CornerDetailsSheet corner={corner} onAnswer={saveAnswers} onClose={closeSheet} />
      )}
    </Card>
  );
}
