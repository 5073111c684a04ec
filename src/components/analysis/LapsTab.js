import {
  calculateConsistency,
  calculateIdealLapMs,
  findBestLap,
  getBestSectorTimesMs,
  getSectorTimesMs,
  isTimedLap,
  listCorners,
  listRepresentativeLaps,
  listSectors,
} from '@outlap/domain/analysis';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecord } from '../../hooks/useRecords';
import { updateLaps } from '../../store/thunks/laps';
import { SPACING, useTheme } from '../../theme';
import { formatCount, formatLapTime } from '../../utils/format';
import { LapTimeChart } from '../charts/LapTimeChart';
import { Card, Column, Icon, ListBody, Row, SectionLabel, StatTile, Text } from '../common';
import { LapRow, SectorTimes } from './LapRow';

const MIN_CHART_LAP_COUNT = 3;

const STATUS_EXPLANATIONS = {
  out: 'It starts in the pits or from a stop, so it can’t be the best lap.',
  in: 'It ends in the pits or has a stop, so it can’t be the best lap.',
  gap: 'The logger lost its position during this lap, so it can’t be the best lap.',
  length: 'It is too short or too long for one lap of this track, so it can’t be the best lap.',
};

const renderSeparator = () => <View style={{ height: 6 }} />;

function describeSectors(layout) {
  const corners = listCorners(layout);
  const numbersBySector = listSectors(layout).map(({ startM, endM }) =>
    corners.filter(({ apexM }) => apexM >= startM && apexM < endM).map(({ number }) => number),
  );
  if (numbersBySector.every((numbers) => numbers.length === 1)) {
    return 'Each sector holds the corner of the same number.';
  }
  return numbersBySector
    .map((numbers, index) => {
      const turns = numbers.length > 1 ? `T${numbers[0]}–${numbers.at(-1)}` : `T${numbers[0]}`;
      return `S${index + 1}:\u00a0${numbers.length > 0 ? turns : 'straight'}`;
    })
    .join(' · ');
}

function FileLabel({ fileId }) {
  const file = useRecord('telemetryFile', fileId);
  return (
    <Row gap="xs">
      <Icon name="document-outline" size={15} color="textMuted" />
      <Text
        variant="secondary"
        color="textMuted"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={{ flex: 1 }}
      >
        {file?.fileName}
      </Text>
    </Row>
  );
}

function PaceSummary({ laps, bestLap }) {
  const { colors } = useTheme();
  const consistency = calculateConsistency(laps);
  if (!consistency) {
    return null;
  }
  const points = listRepresentativeLaps(laps).map((lap) => ({
    key: lap.id,
    label: String(lap.number),
    timeMs: lap.timeMs,
    color: lap === bestLap ? colors.best : colors.primary,
  }));
  return (
    <>
      <Row gap="md">
        <StatTile
          value={formatLapTime(consistency.meanMs)}
          label={`Average of ${consistency.lapCount}`}
        />
        <StatTile value={`±${(consistency.deviationMs / 1000).toFixed(2)} s`} label="Consistency" />
      </Row>
      {points.length >= MIN_CHART_LAP_COUNT && (
        <Card>
          <Text variant="label" color="textMuted">
            Laps within 107 % of the best
          </Text>
          <LapTimeChart points={points} accessibilityLabel="Lap times in order" />
        </Card>
      )}
    </>
  );
}

function IdealLapCard({ layout, laps, bestTimesMs }) {
  return (
    <Card style={{ marginTop: SPACING.md, gap: SPACING.sm, paddingHorizontal: SPACING.md }}>
      <Row justify="space-between" style={{ paddingHorizontal: SPACING.xs }}>
        <Text variant="cardTitle">Ideal lap</Text>
        <Text variant="cardTitle" color="primary">
          {formatLapTime(calculateIdealLapMs(layout, laps))}
        </Text>
      </Row>
      <SectorTimes timesMs={bestTimesMs} />
      <Text variant="secondary" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
        {`The best time of each sector. ${describeSectors(layout)}`}
      </Text>
    </Card>
  );
}

export function LapsTab({ layout, laps, header, selection, onCompare }) {
  const dispatch = useDispatch();
  const { showDialog, showMenu } = useDialogs();
  const [setExcluded] = useAction((lap, isExcluded) => dispatch(updateLaps([lap], { isExcluded })));
  const bestLap = findBestLap(laps);
  const hasSeveralFiles = laps[0].telemetryFileId !== laps.at(-1).telemetryFileId;
  const bestTimesMs = getBestSectorTimesMs(layout, laps);

  function openLap(lap) {
    const title = `Lap ${lap.number} · ${formatLapTime(lap.timeMs)}`;
    const message = STATUS_EXPLANATIONS[lap.invalidReason ?? lap.type];
    if (message) {
      return showDialog({ title, message, cancelLabel: 'OK' });
    }
    const isComparable = lap !== bestLap && selection.choices.some((choice) => choice.lap === lap);
    return showMenu(title, [
      isComparable && {
        label: 'Compare with the best lap',
        icon: 'analytics-outline',
        onPress: () => onCompare(lap),
      },
      {
        label: lap.isExcluded ? 'Count this lap again' : 'Exclude this lap',
        subtitle: lap.isExcluded ? undefined : 'For track limits, a tow or traffic',
        icon: lap.isExcluded ? 'arrow-undo-outline' : 'ban-outline',
        onPress: () => setExcluded(lap, !lap.isExcluded),
      },
    ]);
  }

  return (
    <ListBody
      data={laps}
      header={
        <>
          {header}
          <PaceSummary laps={laps} bestLap={bestLap} />
          <SectionLabel label={formatCount(laps.filter(isTimedLap).length, 'timed lap')} />
        </>
      }
      ItemSeparatorComponent={renderSeparator}
      renderItem={({ item: lap, index }) => (
        <Column gap="sm">
          {hasSeveralFiles && lap.telemetryFileId !== laps[index - 1]?.telemetryFileId && (
            <FileLabel fileId={lap.telemetryFileId} />
          )}
          <LapRow
            lap={lap}
            bestLap={bestLap}
            bestTimesMs={bestTimesMs}
            sectorTimesMs={getSectorTimesMs(layout, lap)}
            onPress={openLap}
          />
        </Column>
      )}
      ListFooterComponent={
        bestTimesMs?.length > 1 ? (
          <IdealLapCard layout={layout} laps={laps} bestTimesMs={bestTimesMs} />
        ) : null
      }
    />
  );
}
