import { useSelector } from 'react-redux';
import { getMemberName, getSessionName } from '../../config/labels';
import { useRecord } from '../../hooks/useRecords';
import { selectSessionBestLap } from '../../store/selectors/analysis';
import { selectSessionLaps } from '../../store/selectors/laps';
import { selectRunComparison } from '../../store/selectors/runComparison';
import { selectHasEventBestLap } from '../../store/selectors/sessionProgress';
import { selectChangeCount } from '../../store/selectors/setups';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { formatCount, formatLapTime, joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { Badge, CarNumber, Column, Icon, RecordSyncBadge, Row, Text, Touchable } from '../common';
import { SessionTasks } from './SessionTasks';

const ROW_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  flexDirection: 'row',
  alignItems: 'flex-start',
  gap: SPACING.sm,
  paddingTop: SPACING.md,
};

function describeRun(state, sessionId) {
  const changeCount = selectChangeCount(state, sessionId);
  const lapCount = selectSessionLaps(state, sessionId).length;
  const deltaMs = lapCount > 0 && selectRunComparison(state, sessionId)?.lapDeltaMs;
  const deltaText =
    deltaMs && `${(Math.abs(deltaMs) / 1000).toFixed(3)} s ${deltaMs < 0 ? 'faster' : 'slower'}`;
  return joinParts(
    changeCount > 0 && formatCount(changeCount, 'change'),
    deltaText || (lapCount > 0 && formatCount(lapCount, 'lap')),
  );
}

function BestLap({ sessionId }) {
  const bestLap = useSelector((state) => selectSessionBestLap(state, sessionId));
  const isEventBest = useSelector((state) => selectHasEventBestLap(state, sessionId));
  if (!bestLap) {
    return null;
  }
  const lapTime = formatLapTime(bestLap.timeMs);
  return isEventBest ? (
    <Badge label={lapTime} icon="stopwatch-outline" tone="best" style={{ flexShrink: 0 }} />
  ) : (
    <Text variant="secondaryStrong">{lapTime}</Text>
  );
}

/** One car's run in a slot: its driver, its result and its four tasks. */
export function SessionEntry({ session, onOpenMenu }) {
  const car = useRecord('car', session.carId);
  const driver = useRecord('member', session.driverMemberId);
  const runText = useSelector((state) => describeRun(state, session.id));
  const driverName = session.driverMemberId ? getMemberName(driver) : 'No driver yet';
  const sessionLabel = joinParts(getSessionName(session), formatCarLabel(car));
  const detail = joinParts(session.runNumber > 1 && `Run ${session.runNumber}`, runText);

  return (
    <Column>
      <Touchable
        label={`Options for ${joinParts(sessionLabel, driverName)}`}
        onPress={onOpenMenu}
        style={ROW_STYLE}
      >
        {car ? <CarNumber number={car.number} /> : <Badge label="No car" tone="warning" />}
        <Column isFlexible align="flex-start">
          <Row style={{ alignSelf: 'stretch' }}>
            <Text
              variant="bodyStrong"
              color={driver ? 'text' : 'textMuted'}
              numberOfLines={1}
              style={{ flex: 1 }}
            >
              {driverName}
            </Text>
            <BestLap sessionId={session.id} />
            <Icon name="chevron-down" size={16} color="textMuted" />
          </Row>
          {detail ? (
            <Text variant="secondary" color="textMuted">
              {detail}
            </Text>
          ) : null}
          <RecordSyncBadge entity="session" id={session.id} />
        </Column>
      </Touchable>
      <SessionTasks sessionId={session.id} sessionLabel={sessionLabel} />
    </Column>
  );
}
