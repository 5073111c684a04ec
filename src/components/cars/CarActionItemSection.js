import { getSessionStatus } from '@outlap/domain/schedule';
import { shallowEqual, useSelector } from 'react-redux';
import { selectCarItems } from '../../store/selectors/actionItems';
import { selectCarSessions } from '../../store/selectors/setups';
import { ActionItemGroup, toDueRow } from '../debrief/ActionItemGroup';

/** A new item is due before the car's next session, also one that is not scheduled yet. */
function getNewItem(sessions, nowMs) {
  const nextSession = sessions.find((session) => getSessionStatus(session, nowMs) === 'upcoming');
  return nextSession
    ? { sessionId: nextSession.id, dueSessionId: nextSession.id }
    : { sessionId: sessions.at(-1).id };
}

/** The work on a car before its coming sessions. An action item needs a session to belong to. */
export function CarActionItemSection({ car, nowMs }) {
  const sessions = useSelector((state) => selectCarSessions(state, car.id), shallowEqual);
  const entries = useSelector((state) => selectCarItems(state, car.id, nowMs), shallowEqual);
  if (sessions.length === 0 || car.isRetired) {
    return null;
  }
  return (
    <ActionItemGroup
      label="Jobs"
      rows={entries.map(toDueRow)}
      newItem={getNewItem(sessions, nowMs)}
    />
  );
}
