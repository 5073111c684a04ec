import { MAX_BALANCE, PHASES } from '@outlap/domain/debrief';
import { formatQuantity } from '@outlap/domain/units';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { PHASE_LABELS, TENDENCY_TONES } from '../../config/debriefLabels';
import { useInstantSave } from '../../hooks/useInstantSave';
import { useUnits } from '../../hooks/useUnits';
import { saveCornerAnswers } from '../../store/thunks/debriefs';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { formatDeltaSec } from '../../utils/analysisFormat';
import {
  formatBalance,
  formatRatingDetails,
  getTendency,
  MIN_SIGNIFICANT_DELTA_MS,
} from '../../utils/debriefFormat';
import { formatCount, joinParts } from '../../utils/format';
import { Badge, Button, Card, Column, Row, Text } from '../common';
import { AnswerScale } from './AnswerScale';
import { CornerDetailsSheet } from './CornerDetailsSheet';
import { NoteSheet } from './NoteSheet';

const BALANCE_OPTIONS = Array.from({ length: 2 * MAX_BALANCE + 1 }, (_, index) => {
  const value = index - MAX_BALANCE;
  return { value, label: formatBalance(value), text: value === 0 ? '•' : String(Math.abs(value)) };
});

const SCALE_WIDTH = BALANCE_OPTIONS.length * MIN_TOUCH_SIZE;
// The narrowest window in which a card with its margins has room for the scale.
const MIN_INSET_WINDOW_WIDTH = SCALE_WIDTH + 4 * SPACING.lg;

const EDGE_TO_EDGE_STYLE = {
  gap: SPACING.xs,
  marginHorizontal: -SPACING.lg,
  paddingTop: SPACING.sm,
  paddingHorizontal: SPACING.sm,
  borderLeftWidth: 0,
  borderRightWidth: 0,
  borderRadius: 0,
};

function CornerHeading({ corner: { number, name, stats, notes } }) {
  const units = useUnits();
  const hasBrakePoint = stats && stats.brakeM !== null;
  return (
    <Column>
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
    <Column style={{ gap: 2 }}>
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

/** Rates one corner of selectDebriefCorners. Every tap saves. */
export function CornerCard({ sessionId, corner }) {
  const saveEdit = useInstantSave();
  const isNarrow = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  const [openSheet, setOpenSheet] = useState();
  const closeSheet = () => setOpenSheet();
  const buttonProps = { variant: 'tinted', isCompact: true, isFlexible: true };
  const saveAnswers = (answers) => saveEdit(saveCornerAnswers(sessionId, corner, answers));
  const details = formatRatingDetails(corner.rating);

  return (
    <Card style={[{ gap: SPACING.sm }, isNarrow && EDGE_TO_EDGE_STYLE]}>
      <CornerHeading corner={corner} />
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
