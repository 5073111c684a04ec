import { getEndMs, getSessionStatus } from '@outlap/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { getMemberName, getSessionName } from '../../config/labels';
import { useRecord } from '../../hooks/useRecords';
import { selectDebriefStatus } from '../../store/selectors/debriefs';
import { SPACING } from '../../theme';
import { formatTimeSpan, joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { Badge, Button, Card, CarNumber, Column, Divider, Row, Text, Touchable } from '../common';

const DEBRIEF_ACTION_LABELS = {
  none: 'Start debrief',
  started: 'Continue debrief',
  finished: 'Open debrief',
};

const RUN_STYLE = {
  flex: 1,
  minHeight: 56,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.sm,
};

function RunRow({ session, onAddNote }) {
  const navigation = useNavigation();
  const car = useRecord('car', session.carId);
  const driver = useRecord('member', session.driverMemberId);
  const actionLabel =
    DEBRIEF_ACTION_LABELS[useSelector((state) => selectDebriefStatus(state, session.id))];
  const driverName = session.driverMemberId && getMemberName(driver);
  const runLabel = session.runNumber > 1 && `Run ${session.runNumber}`;
  const title = joinParts(runLabel, driverName || car?.name) || getSessionName(session);
  const description = joinParts(formatCarLabel(car), title);

  return (
    <Row>
      <Touchable
        label={`${actionLabel}: ${description}`}
        onPress={() => navigation.navigate('Debrief', { sessionId: session.id })}
        style={RUN_STYLE}
      >
        {car && <CarNumber number={car.number} />}
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondaryStrong" color="primary">
            {actionLabel}
          </Text>
        </Column>
      </Touchable>
      <Button
        isCompact
        variant="tinted"
        icon="add"
        label="Note"
        accessibilityLabel={`Note on ${description}`}
        onPress={onAddNote}
        style={{ paddingHorizontal: 10 }}
      />
    </Row>
  );
}

/** The runs of `slot` while it is on track, and afterwards those that still need a debrief. */
export function RecentSessionCard({ slot, nowMs, onAddNote }) {
  const isRunning = getSessionStatus(slot, nowMs) === 'running';
  const sessions = useSelector(
    (state) =>
      slot.sessions.filter(({ id }) => isRunning || selectDebriefStatus(state, id) !== 'finished'),
    shallowEqual,
  );

  return (
    sessions.length > 0 && (
      <Card stripe={isRunning ? 'best' : 'warning'} style={{ gap: 0, paddingBottom: 2 }}>
        <Row style={{ marginBottom: SPACING.sm }}>
          <Text variant="label" color="textMuted" numberOfLines={2} style={{ flex: 1 }}>
            {joinParts(isRunning ? 'On track' : 'To debrief', getSessionName(slot))}
          </Text>
          {isRunning && (
            <Badge label={`${formatTimeSpan(getEndMs(slot) - nowMs)} left`} tone="best" />
          )}
        </Row>
        {sessions.map((session) => (
          <Fragment key={session.id}>
            <Divider />
            <RunRow session={session} onAddNote={() => onAddNote(session.id)} />
          </Fragment>
        ))}
      </Card>
    )
  );
}
