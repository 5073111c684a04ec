import { getSessionStatus } from '@outlap/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useExpiringSafetyItems } from '../../hooks/useExpiringSafetyItems';
import { selectCarBaselines, selectCarSessions } from '../../store/selectors/setups';
import { selectSessionEvent } from '../../store/selectors/timetable';
import { formatCount, formatDateTime, joinParts } from '../../utils/format';
import { Badge, Card, Divider, Icon, RecordSyncBadge, Row, Text } from '../common';
import { CarHeading } from './CarHeading';

function describeNextSession(state, carId, now) {
  const session = selectCarSessions(state, carId).find(
    (each) => getSessionStatus(each, now) === 'upcoming',
  );
  const timezone = selectSessionEvent(state, session?.id)?.timezone;
  return session && joinParts(getSessionName(session), formatDateTime(session.gridTime, timezone));
}

function SafetyBadge({ items }) {
  const [{ label, isExpired }] = items;
  const moreText = items.length > 1 ? ` +${items.length - 1}` : '';
  return (
    <Badge
      label={`${label} ${isExpired ? 'expired' : 'expires soon'}${moreText}`}
      icon="alert-circle"
      tone={isExpired ? 'danger' : 'warning'}
    />
  );
}

export function CarCard({ car, now }) {
  const navigation = useNavigation();
  const safetyItems = useExpiringSafetyItems(car, now);
  const nextSessionText = useSelector((state) => describeNextSession(state, car.id, now));
  const baselineCount = useSelector((state) => selectCarBaselines(state, car.id).length);
  const sessionCount = useSelector((state) => selectCarSessions(state, car.id).length);

  return (
    <Card onPress={() => navigation.navigate('CarDetail', { carId: car.id })}>
      <CarHeading car={car} />
      {nextSessionText && (
        <Row>
          <Icon name="stopwatch-outline" size={16} color="primary" />
          <Text variant="secondaryStrong" color="primary" numberOfLines={1} style={{ flex: 1 }}>
            {nextSessionText}
          </Text>
        </Row>
      )}
      <Divider />
      <Row justify="space-between" isWrapping>
        <Text variant="secondary" color="textMuted">
          {joinParts(formatCount(baselineCount, 'baseline'), formatCount(sessionCount, 'session'))}
        </Text>
        <RecordSyncBadge
          entity="car"
          id={car.id}
          fallback={safetyItems.length > 0 && <SafetyBadge items={safetyItems} />}
        />
      </Row>
    </Card>
  );
}
