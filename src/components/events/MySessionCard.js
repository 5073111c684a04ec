import { getTrackDate } from '@outlap/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { getSessionName } from '../../config/labels';
import { useRecord } from '../../hooks/useRecords';
import { SPACING } from '../../theme';
import { formatDay, formatTime, joinParts } from '../../utils/format';
import { Card, CarNumber, Column, Divider, Row, Text, Touchable } from '../common';
import { SessionTasks } from './SessionTasks';

/** A session outside its event's timetable, with its day and event. */
export function MySessionCard({ session, isFinished }) {
  const navigation = useNavigation();
  const event = useRecord('event', session.eventId);
  const car = useRecord('car', session.carId);
  if (!event) {
    return null;
  }
  const { gridTime } = session;
  const openEvent = () =>
    navigation.navigate('EventDetail', {
      eventId: event.id,
      tab: getTrackDate(gridTime, event.timezone),
    });

  return (
    <Card stripe={isFinished ? 'success' : 'primary'} style={{ gap: 0, paddingBottom: 2 }}>
      <Touchable onPress={openEvent} style={{ marginBottom: SPACING.md }}>
        <Column gap="xs">
          <Text variant="label" color="textMuted" numberOfLines={1}>
            {joinParts(formatDay(gridTime, event.timezone), event.name)}
          </Text>
          <Row>
            <Text variant="heading">{formatTime(gridTime, event.timezone)}</Text>
            <Text variant="cardTitle" numberOfLines={2} style={{ flex: 1 }}>
              {getSessionName(session)}
            </Text>
            {car && <CarNumber number={car.number} />}
          </Row>
        </Column>
      </Touchable>
      <Divider />
      <SessionTasks
        sessionId={session.id}
        sessionLabel={joinParts(getSessionName(session), event.name)}
      />
    </Card>
  );
}
