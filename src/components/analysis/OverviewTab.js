import { useNavigation } from '@react-navigation/native';
import { calculateIdealLapMs, findBestLap, findMinBy } from '@outlap/domain/analysis';
import { formatLapTime, formatSigned } from '../../utils/format';
import { ListGroup, ListRow, Notice, Row, StatTile } from '../common';
import { LapComparisonCard } from './LapComparisonCard';
import { NoLayoutNotice } from './NoLayoutNotice';
import { SummaryCard } from './SummaryCard';
import { TracePreview } from './TracePreview';

function BestLapTiles({ layout, laps }) {
  const bestLap = findBestLap(laps);
  const idealLapMs = calculateIdealLapMs(layout, laps);
  if (!bestLap) {
    return (
      <Notice
        tone="warning"
        title="No lap counts yet"
        message="Only a whole lap from line to line can be the best lap. The Laps tab says why each one is left out."
      />
    );
  }
  return (
    <Row gap="md">
      <StatTile
        tone="best"
        value={formatLapTime(bestLap.timeMs)}
        label={`Best · Lap ${bestLap.number}`}
      />
      {idealLapMs !== null && (
        <StatTile
          tone="primary"
          value={formatLapTime(idealLapMs)}
          label={`Ideal · ${formatSigned((idealLapMs - bestLap.timeMs) / 1000, 3)}`}
        />
      )}
    </Row>
  );
}

export function OverviewTab({ sessionId, layout, laps, corners, selection, onOpenCorner }) {
  const navigation = useNavigation();
  const weakestCorner = findMinBy(corners, (corner) => -corner.timeLostMs);

  return (
    <>
      <BestLapTiles layout={layout} laps={laps} />
      {corners.length > 0 && (
        <SummaryCard sessionId={sessionId} laps={laps} onOpenCorner={onOpenCorner} />
      )}
      {!layout && <NoLayoutNotice laps={laps} />}
      {selection.reference ? (
        <LapComparisonCard
          key={layout?.id}
          layout={layout}
          selection={selection}
          initialCursorM={weakestCorner?.apexM}
        />
      ) : (
        <TracePreview laps={laps} />
      )}
      <ListGroup>
        <ListRow
          icon="speedometer-outline"
          title="Gearing optimizer"
          subtitle="Try other ratios on these laps"
          onPress={() => navigation.navigate('Gearing', { sessionId })}
        />
        {corners.length > 0 && (
          <ListRow
            icon="git-compare-outline"
            title="Season comparison"
            subtitle="Against other sessions at this track"
            onPress={() => navigation.navigate('SeasonComparison', { sessionId })}
          />
        )}
        <ListRow
          icon="document-attach-outline"
          title="Logger data"
          subtitle="Add a file, or divide laps among runs"
          onPress={() => navigation.navigate('TelemetryUpload', { sessionId })}
        />
      </ListGroup>
    </>
  );
}
