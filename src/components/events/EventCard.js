import { countDaysBetween, getEventStatus, getTrackDate } from '@outlap/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectEventCars, selectEventSlots } from '../../store/selectors/timetable';
import { selectVenueLayout } from '../../store/selectors/venues';
import { SPACING } from '../../theme';
import { formatCount } from '../../utils/format';
import { formatDateRange } from '../../utils/scheduleFormat';
import { TrackOutline } from '../charts/TrackOutline';
import { Badge, Card, CarNumber, Column, Divider, RecordSyncBadge, Row, Text } from '../common';

const STRIPES_BY_STATUS = { live: 'success', upcoming: 'primary', past: 'borderStrong' };

function StatusBadge({ event, status, nowMs }) {
  if (status === 'live') {
    return <Badge label="Live" icon="radio-button-on" tone="success" />;
  }
  const dayCount = countDaysBetween(getTrackDate(nowMs, event.timezone), event.startDate);
  return (
    status === 'upcoming' && <Badge label={dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`} />
  );
}

export function EventCard({ event, nowMs }) {
  const navigation = useNavigation();
  const cars = useSelector((state) => selectEventCars(state, event.id), shallowEqual);
  const slotCount = useSelector((state) => selectEventSlots(state, event.id).length);
  const layout = useSelector((state) => selectVenueLayout(state, event.id));
  const status = getEventStatus(event, nowMs);

  return (
    <Card
      stripe={STRIPES_BY_STATUS[status]}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={{ gap: SPACING.sm }}
    >
      <Row justify="space-between">
        <Text variant="label" color="textMuted">
          {formatDateRange(event, nowMs)}
        </Text>
        <RecordSyncBadge
          entity="event"
          id={event.id}
          fallback={<StatusBadge event={event} status={status} nowMs={nowMs} />}
        />
      </Row>
      <Row gap="md" style={{ marginBottom: SPACING.xs }}>
        <Column isFlexible>
          <Text variant="cardTitle" numberOfLines={2}>
            {event.name}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {event.track}
          </Text>
        </Column>
        {layout && (
          <Column style={{ marginVertical: -12 }}>
            <TrackOutline layout={layout} size={64} />
          </Column>
        )}
      </Row>
      <Divider />
      <Row style={{ marginTop: SPACING.xs }}>
        <Row isWrapping style={{ flex: 1 }}>
          {cars.map((car) => (
            <CarNumber key={car.id} number={car.number} />
          ))}
        </Row>
        <Text variant="secondary" color="textMuted">
          {slotCount === 0 ? 'No sessions yet' : formatCount(slotCount, 'session')}
        </Text>
      </Row>
    </Card>
  );
}
