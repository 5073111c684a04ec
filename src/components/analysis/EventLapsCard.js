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
import { Badge, Card, CarNumber, Column, Divider, IconCircle, ListRow, Row, Text } from '../common';

const OUTLINE_SIZE = 52;

function SessionResult({ entry: { bestLap, laps }, eventBestLap }) {
  if (!bestLap) {
    return laps.length > 0 ? (
      <Badge label="No timed lap" />
    ) : (
      <Badge label="Add data" icon="cloud-upload-outline" tone="primary" />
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

/** One event with the best lap of each of its `entries` (see selectSessionEntries). */
export function EventLapsCard({ event, entries }) {
  const navigation = useNavigation();
  const layout = entries.find((entry) => entry.layout)?.layout;
  const getEventBestLap = (entry) =>
    findMinBy(
      entries.filter((other) => other.bestLap && other.layout === entry.layout),
      (other) => other.bestLap.timeMs,
    )?.bestLap;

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
      {entries.map((entry) => (
        <Fragment key={entry.session.id}>
          <Divider />
          <ListRow
            leading={entry.car && <CarNumber number={entry.car.number} />}
            title={getSessionName(entry.session)}
            subtitle={joinParts(
              entry.driver?.displayName,
              entry.laps.length > 0 && formatCount(entry.laps.length, 'lap'),
            )}
            trailing={<SessionResult entry={entry} eventBestLap={getEventBestLap(entry)} />}
            onPress={() => navigation.navigate('SessionAnalysis', { sessionId: entry.session.id })}
          />
        </Fragment>
      ))}
    </Card>
  );
}
