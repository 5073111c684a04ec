import { useNavigation } from '@react-navigation/native';
import { findMinBy } from '@outlap/domain/analysis';
import { Fragment } from 'react';
import { getSessionName } from '../../config/labels';
import { SPACING } from '../../theme';
import {
  formatCount,
  formatDate,
  formatLapTime,
  formatSigned,
  joinParts,
} from '../../utils/format';
import { TrackOutline } from '../charts/TrackOutline';
import {
  Badge,
  Card,
  CarNumber,
  Column,
  Divider,
  Icon,
  IconCircle,
  ListRow,
  Row,
  Text,
} from '../common';
import { sortEntries } from './sessionEntries';

const OUTLINE_SIZE = 52;

function SessionResult({ entry: { bestLap, laps }, eventBestLap }) {
  if (!bestLap) {
    return laps.length > 0 ? (
      <Badge label="No lap counts" />
    ) : (
      <Badge label="Add data" icon="add" tone="primary" />
    );
  }
  const isFastest = bestLap === eventBestLap;
  return (
    <Column align="flex-end">
      <Text variant="cardTitle" color={isFastest ? 'best' : 'text'}>
        {formatLapTime(bestLap.timeMs)}
      </Text>
      <Text variant="secondary" color={isFastest ? 'best' : 'textMuted'}>
        {isFastest ? 'Fastest' : formatSigned((bestLap.timeMs - eventBestLap.timeMs) / 1000, 3)}
      </Text>
    </Column>
  );
}

/** Only laps of one layout compare, so `layout` limits the search. */
function findFastestLap(entries, layout) {
  const bestLaps = entries
    .filter((entry) => entry.bestLap && entry.layout === layout)
    .map((entry) => entry.bestLap);
  return findMinBy(bestLaps, (lap) => lap.timeMs);
}

function SessionRows({ entries }) {
  const navigation = useNavigation();
  return sortEntries(entries).map((entry) => {
    const lapCount = entry.laps.length;
    return (
      <Fragment key={entry.session.id}>
        <Divider />
        <ListRow
          leading={entry.car && <CarNumber number={entry.car.number} />}
          title={getSessionName(entry.session)}
          subtitle={joinParts(
            entry.driver?.displayName,
            lapCount > 0 && formatCount(lapCount, 'lap'),
          )}
          trailing={
            <SessionResult entry={entry} eventBestLap={findFastestLap(entries, entry.layout)} />
          }
          onPress={() => navigation.navigate('SessionAnalysis', { sessionId: entry.session.id })}
        />
      </Fragment>
    );
  });
}

function CollapsedRow({ entries, layout, onExpand }) {
  const fastestLap = findFastestLap(entries, layout);
  return (
    <>
      <Divider />
      <ListRow
        title={`Show ${formatCount(entries.length, 'run')}`}
        titleColor="primary"
        value={fastestLap ? `Best ${formatLapTime(fastestLap.timeMs)}` : 'No lap times'}
        trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
        onPress={onExpand}
      />
    </>
  );
}

/** One event with the best lap of each of its `entries` (see selectSessionEntries), or of them all. */
export function EventLapsCard({ event, entries, isExpanded, onExpand }) {
  const layout = entries.find((entry) => entry.layout)?.layout;
  return (
    <Card isFlush style={{ paddingHorizontal: SPACING.lg }}>
      <Row gap="md" style={{ paddingVertical: SPACING.md }}>
        <Column isFlexible>
          <Text role="heading" variant="cardTitle" numberOfLines={2}>
            {event.name}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {joinParts(event.track, formatDate(event.startDate))}
          </Text>
        </Column>
        {layout ? (
          <TrackOutline layout={layout} size={OUTLINE_SIZE} color="primary" />
        ) : (
          <IconCircle name="flag-outline" tone="neutral" size={44} />
        )}
      </Row>
      {isExpanded ? (
        <SessionRows entries={entries} />
      ) : (
        <CollapsedRow entries={entries} layout={layout} onExpand={onExpand} />
      )}
    </Card>
  );
}
