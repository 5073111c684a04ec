import { formatQuantity } from '@outlap/domain/units';
import { useSelector } from 'react-redux';
import { RUN_CONDITION_FIELDS, VERDICT_TONES } from '../../config/debriefLabels';
import { useRecord } from '../../hooks/useRecords';
import { useUnits } from '../../hooks/useUnits';
import {
  selectBalanceChanges,
  selectPreviousRunName,
  selectRunComparison,
} from '../../store/selectors/runComparison';
import { formatCornerTitle, formatDeltaSec } from '../../utils/analysisFormat';
import {
  formatBalanceChange,
  formatComparisonCaveat,
  formatConditionChange,
  formatMissingLaps,
  formatVerdict,
  getDeltaTone,
} from '../../utils/debriefFormat';
import { formatLapTime } from '../../utils/format';
import { Badge, Card, Column, Divider, Icon, Notice, Row, SectionLabel, Text } from '../common';
import { SetupDiffRow } from '../setup/SetupDiffList';

const LISTED_CORNER_COUNT = 3;

function LapDelta({ comparison }) {
  const { lapDeltaMs, bestLap, previousBestLap } = comparison;
  if (lapDeltaMs === null) {
    return <Text color="textMuted">{formatMissingLaps(comparison)}</Text>;
  }
  return (
    <Column>
      <Text variant="tile" color={getDeltaTone(lapDeltaMs)}>
        {formatDeltaSec(lapDeltaMs, 3)}
      </Text>
      <Text variant="secondary" color="textMuted">
        Best lap {formatLapTime(previousBestLap.timeMs)} → {formatLapTime(bestLap.timeMs)}
      </Text>
    </Column>
  );
}

function CornerDelta({ corner }) {
  const units = useUnits();
  const speedDelta = formatQuantity(corner.minSpeedDeltaKph, 'speed', units, 1);
  return (
    <Row>
      <Column isFlexible>
        <Text variant="bodyStrong">{formatCornerTitle(corner)}</Text>
        <Text variant="secondary" color="textMuted">
          Min speed {corner.minSpeedDeltaKph > 0 ? `+${speedDelta}` : speedDelta}
        </Text>
      </Column>
      <Badge label={formatDeltaSec(corner.deltaMs)} tone={getDeltaTone(corner.deltaMs)} />
    </Row>
  );
}

function BalanceChangeRow({ change }) {
  const { label, text, tone } = formatBalanceChange(change);
  return (
    <Row accessible isWrapping justify="space-between" style={{ rowGap: 0 }}>
      <Text variant="bodyStrong">{label}</Text>
      <Text variant="secondaryStrong" color={tone}>
        {text}
      </Text>
    </Row>
  );
}

function ConditionRow({ condition }) {
  const units = useUnits();
  const { name, isSignificant } = condition;
  return (
    <Row justify="space-between">
      <Text color="textMuted">{RUN_CONDITION_FIELDS[name].label}</Text>
      <Row gap="xs" style={{ flexShrink: 1 }}>
        {isSignificant && <Icon name="alert-circle" size={15} color="warning" />}
        <Text
          variant="bodyStrong"
          color={isSignificant ? 'warning' : 'text'}
          align="right"
          style={{ flexShrink: 1 }}
        >
          {formatConditionChange(condition, units)}
        </Text>
      </Row>
    </Row>
  );
}

function ComparisonSection({ label, gap = 'sm', children }) {
  return (
    <>
      <Divider />
      <Column gap={gap}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        {children}
      </Column>
    </>
  );
}

/** "Did the change work?": a session against the car's previous run. A first run shows nothing. */
export function RunComparisonCard({ sessionId }) {
  const comparison = useSelector((state) => selectRunComparison(state, sessionId));
  const previousRunName = useSelector((state) => selectPreviousRunName(state, sessionId));
  const balanceChanges = useSelector((state) => selectBalanceChanges(state, sessionId));
  const debrief = useRecord('debrief', sessionId);
  if (!comparison) {
    return null;
  }
  const { changes, conditions, cornerDeltas } = comparison;
  const verdict = formatVerdict(debrief);
  const caveat = formatComparisonCaveat(comparison);
  const largestDeltas = [...cornerDeltas]
    .sort((a, b) => Math.abs(b.deltaMs) - Math.abs(a.deltaMs))
    .slice(0, LISTED_CORNER_COUNT);

  return (
    <>
      <SectionLabel label="Did the change work?" icon="git-compare-outline" />
      <Card>
        <Row justify="space-between" isWrapping>
          <Text variant="cardTitle" style={{ flexShrink: 1 }}>
            Against {previousRunName}
          </Text>
          <Badge
            icon="person"
            label={verdict || 'No verdict yet'}
            tone={VERDICT_TONES[debrief?.verdict]}
          />
        </Row>
        <LapDelta comparison={comparison} />
        {caveat && <Notice tone="warning" message={caveat} />}
        <ComparisonSection label="Setup changes" gap="xs">
          {changes.map((change) => (
            <SetupDiffRow key={change.path} change={change} />
          ))}
          {changes.length === 0 && <Text color="textMuted">No changes are recorded.</Text>}
        </ComparisonSection>
        {balanceChanges.length > 0 && (
          <ComparisonSection label="Biggest balance changes">
            {balanceChanges.map((change) => (
              <BalanceChangeRow key={`${change.corner.number}/${change.phase}`} change={change} />
            ))}
          </ComparisonSection>
        )}
        {largestDeltas.length > 0 && (
          <ComparisonSection label="Biggest corner differences">
            {largestDeltas.map((corner) => (
              <CornerDelta key={corner.id} corner={corner} />
            ))}
          </ComparisonSection>
        )}
        <ComparisonSection label="Tires, fuel and temperature">
          {conditions.map((condition) => (
            <ConditionRow key={condition.name} condition={condition} />
          ))}
          {conditions.length === 0 && <Text color="textMuted">Not recorded for either run.</Text>}
        </ComparisonSection>
      </Card>
    </>
  );
}
