import { getSessionStatus } from '@outlap/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useExpiringSafetyItems } from '../../hooks/useExpiringSafetyItems';
import { selectCarBaselines, selectCarSessions } from '../../store/selectors/setups';
import { selectSessionEvent } from '../../store/selectors/timetable';
import { formatCount, formatDateTime, joinParts } from '../../utils/format';
import { Card, Divider, Icon, RecordSyncBadge, Row, Text } from '../common';
import { CarHeading } from './CarHeading';

const selectNextSession = createSelector(
  [selectCarSessions, (_state, _carId, nowMs) => nowMs],
  (sessions, nowMs) => sessions.find((session) => getSessionStatus(session, nowMs) === 'upcoming'),
);

function describeNextSession(state, carId, nowMs) {
  const session = selectNextSession(state, carId, nowMs);
  const timezone = selectSessionEvent(state, session?.id)?.timezone;
  return session && joinParts(getSessionName(session), formatDateTime(session.gridTime, timezone));
}

function StatusLine({ icon, tone, text }) {
  return (
    <Row>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="secondaryStrong" color={tone} style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

function SafetyWarning({ items }) {
  const [{ label, isExpired }] = items;
  const tone = isExpired ? 'danger' : 'warning';
  const moreText = items.length > 1 && `${items.length - 1} more`;
  return (
    <StatusLine
      icon="alert-circle"
      tone={tone}
      text={joinParts(`${label} ${isExpired ? 'expired' : 'expires soon'}`, moreText)}
    />
  );
}

export function CarCard({ car, nowMs }) {
  const navigation = useNavigation();
  const safetyItems = useExpiringSafetyItems(car, nowMs);
  const nextSessionText = useSelector((state) => describeNextSession(state, car.id, nowMs));
  const baselineCount = useSelector((state) => selectCarBaselines(state, car.id).length);
  const sessionCount = useSelector((state) => selectCarSessions(state, car.id).length);

  return (
    <Card onPress={() => navigation.navigate('CarDetail', { carId: car.id })}>
      <CarHeading car={car} />
      {nextSessionText && (
        <StatusLine icon="stopwatch-outline" tone="primary" text={nextSessionText} />
      )}
      {safetyItems.length > 0 && <SafetyWarning items={safetyItems} />}
      <Divider />
      <Row justify="space-between" isWrapping>
        <Text variant="secondary" color="textMuted">
          {joinParts(formatCount(baselineCount, 'baseline'), formatCount(sessionCount, 'session'))}
        </Text>
        <RecordSyncBadge entity="car" id={car.id} />
      </Row>
    </Card>
  );
}
