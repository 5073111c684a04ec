import { calculateMaxFinalDrive } from '@outlap/domain/gearing';
import { formatDecimal, formatInteger, formatQuantity } from '@outlap/domain/units';
import { useDeferredValue } from 'react';
import { useStore } from 'react-redux';
import { EmptyState, ListGroup, ListRow, Notice, Row, StatTile } from '../../components/common';
import { CandidateList } from '../../components/gearing/CandidateList';
import { CandidateTable } from '../../components/gearing/CandidateTable';
import { EngineNotices } from '../../components/gearing/EngineNotices';
import {
  formatDrive,
  formatRatio,
  formatSeconds,
  INVALID_INPUTS,
} from '../../components/gearing/gearingText';
import { RpmMap } from '../../components/gearing/RpmMap';
import { useAction } from '../../hooks/useAction';
import { useUnits } from '../../hooks/useUnits';
import { selectVariantId, SHARED_VARIANT } from '../../store/selectors/gearing';
import { editDraft } from '../../store/thunks/sheetDrafts';
import { formatLapTime, joinParts } from '../../utils/format';

function CandidateSummary({ simulation: { layout, drivenLap }, candidate: { result, gearing } }) {
  const isOverRev = result.overRevRanges.length > 0;
  return (
    <>
      {drivenLap.points ? (
        <RpmMap layout={layout} drivenLap={drivenLap} result={result} revLimit={gearing.revLimit} />
      ) : (
        <Notice tone="neutral" message="This logger file has no GPS, so there is no map." />
      )}
      <Row gap="md">
        <StatTile
          tone={isOverRev ? 'danger' : 'success'}
          value={isOverRev ? formatSeconds(result.overRevMs) : 'Never'}
          label="Over the limit"
        />
        <StatTile value={formatInteger(result.peakRpm)} label="Peak rpm" />
      </Row>
    </>
  );
}

function InputRows({ simulation: { lap, topSpeedLap, drivenLap }, candidate, onOpenPanel }) {
  const units = useUnits();
  const { gearRatios, revLimit, tireCircumferenceM } = candidate.gearing;
  const drive = formatDrive(candidate);
  return (
    <ListGroup>
      <ListRow
        icon="cog-outline"
        title={`Ratios of ${candidate.name}`}
        subtitle={joinParts(
          drive && `Drive ${drive}`,
          gearRatios.length > 1
            ? gearRatios.filter(Boolean).map(formatRatio).join(', ')
            : !candidate.isRatioAssumed && 'one gear',
        )}
        onPress={() => onOpenPanel('candidate')}
      />
      <ListRow
        icon="speedometer-outline"
        title="Engine and tires"
        subtitle={joinParts(
          revLimit && `Limit ${formatInteger(revLimit)} rpm`,
          tireCircumferenceM && formatQuantity(tireCircumferenceM, 'circumference', units),
        )}
        onPress={() => onOpenPanel('shared')}
      />
      <ListRow
        icon="stopwatch-outline"
        title={joinParts(`Lap ${lap.number}`, formatLapTime(lap.timeMs))}
        subtitle={joinParts(
          `Top speed ${formatQuantity(drivenLap.topSpeedKph, 'speed', units)}`,
          lap === topSpeedLap
            ? 'session high'
            : `lap ${topSpeedLap.number} reached ${formatQuantity(topSpeedLap.maxSpeedKph, 'speed', units)}`,
        )}
        onPress={() => onOpenPanel('lap')}
      />
    </ListGroup>
  );
}

/** The screen's body once the lap has loaded. `onOpenPanel` takes `candidate`, `shared` or `lap`. */
export function GearingResults({
  sessionId,
  simulation,
  candidate,
  onSelectCandidate,
  onOpenPanel,
}) {
  const store = useStore();
  const { drivenLap, fittedGearing, candidates } = simulation;
  // The map is shown first, and the parts below the first screen follow in the background.
  const hasDetails = useDeferredValue(true, false);
  const invalidInput = INVALID_INPUTS[candidate.invalidInput];
  const simulatedCandidates = candidates.filter(({ result }) => result);
  // Rounding down keeps the stated final drive within the limit.
  const maxFinalDrive =
    Math.floor(calculateMaxFinalDrive(candidate.gearing, drivenLap.topSpeedKph) * 100 + 1e-6) / 100;

  const [correctCircumference] = useAction((newValue) => {
    const variantId = selectVariantId(store.getState(), sessionId, SHARED_VARIANT);
    return store.dispatch(editDraft(variantId, [{ path: 'gearing.tireCircumference', newValue }]));
  });

  return (
    <>
      {!invalidInput && candidate.isRatioAssumed && (
        <Notice
          tone="warning"
          title="No gear ratios yet"
          message="This assumes a single 1:1 gear. Enter the gearbox’s ratios."
          onPress={() => onOpenPanel('candidate')}
        />
      )}
      {invalidInput ? (
        <EmptyState
          icon="cog-outline"
          title="The gearing isn’t complete"
          message={invalidInput.message}
          action={{ label: 'Enter the values', onPress: () => onOpenPanel(invalidInput.panel) }}
        />
      ) : (
        <CandidateSummary simulation={simulation} candidate={candidate} />
      )}
      <CandidateList
        candidates={candidates}
        selectedName={candidate.name}
        onSelect={onSelectCandidate}
      />
      {!invalidInput && maxFinalDrive < Infinity && (
        <Notice
          icon="bulb-outline"
          message={`With these gears, a final drive up to ${formatDecimal(maxFinalDrive, 2)} stays within the limit. Aim 1 to 3 % under it, for a tow.`}
        />
      )}
      {hasDetails && fittedGearing && (
        <EngineNotices
          drivenLap={drivenLap}
          fittedGearing={fittedGearing}
          onCorrectCircumference={correctCircumference}
        />
      )}
      <InputRows simulation={simulation} candidate={candidate} onOpenPanel={onOpenPanel} />
      {hasDetails && simulatedCandidates.length > 0 && (
        <CandidateTable candidates={simulatedCandidates} selectedName={candidate.name} />
      )}
    </>
  );
}
