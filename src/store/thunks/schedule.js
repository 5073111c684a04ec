import {
  moveGridTime,
  planDelay,
  planRun,
  planSlot,
  planTimetableCopy,
} from '@outlap/domain/schedule';
import { selectRecord } from '../selectors/records';
import { selectEventSessions } from '../selectors/timetable';
import { createRecord, saveEdits } from './edits';
import { createSessionThunk } from './sessionThunk';

const toSessionCreate = (payload) => ({ entity: 'session', op: 'create', payload });
const toSessionUpdate = (entityId, payload) => ({
  entity: 'session',
  op: 'update',
  entityId,
  payload,
});

/** With `shouldMoveSessions`, every session keeps its event day and its wall-clock time. */
export const updateEvent = createSessionThunk(
  ({ dispatch, getState }, event, changedValues, { shouldMoveSessions }) => {
    const sessions = shouldMoveSessions ? selectEventSessions(getState(), event.id) : [];
    const nextEvent = { ...event, ...changedValues };
    return dispatch(
      saveEdits([
        { entity: 'event', op: 'update', entityId: event.id, payload: changedValues },
        ...sessions.map(({ id, gridTime }) =>
          toSessionUpdate(id, { gridTime: moveGridTime(gridTime, event, nextEvent) }),
        ),
      ]),
    );
  },
);

/** Creates an event with the timetable of `sourceEvent`. Resolves to its ID. */
export const duplicateEvent = createSessionThunk(
  async ({ dispatch, getState, adapters }, sourceEvent, values) => {
    const state = getState();
    const eventId = adapters.createId();
    const sessions = planTimetableCopy(selectEventSessions(state, sourceEvent.id), {
      sourceEvent,
      targetEvent: { ...values, id: eventId },
      isCarRetired: (carId) => selectRecord(state, 'car', carId)?.isRetired,
      isMemberActive: (memberId) => selectRecord(state, 'member', memberId)?.isActive,
    });
    await dispatch(
      saveEdits([
        { entity: 'event', op: 'create', entityId: eventId, payload: values },
        ...sessions.map(toSessionCreate),
      ]),
    );
    return eventId;
  },
);

export function createSlot(slotValues, entries) {
  return saveEdits(planSlot(slotValues, entries).map(toSessionCreate));
}

/** Writes `changedValues` to the slot's sessions and adds `entries`, filling carless sessions first. */
export function updateSlot(slot, changedValues, entries) {
  const { id: _slotId, sessions, ...slotValues } = slot;
  const carlessSessions = sessions.filter((session) => !session.carId);
  const updates = sessions
    .map((session) => {
      const entry = entries[carlessSessions.indexOf(session)];
      const assignment = entry && {
        carId: entry.carId,
        driverMemberId: entry.driverMemberId ?? session.driverMemberId,
      };
      return toSessionUpdate(session.id, { ...changedValues, ...assignment });
    })
    .filter((edit) => Object.keys(edit.payload).length > 0);
  const creates = entries
    .slice(carlessSessions.length)
    .map((entry) => toSessionCreate({ ...slotValues, ...changedValues, ...entry }));
  return saveEdits([...updates, ...creates]);
}

export function deleteSessions(sessions) {
  return saveEdits(sessions.map(({ id }) => ({ entity: 'session', op: 'delete', entityId: id })));
}

/** `delay` is `{ fromGridTime, delayMin }`. A negative `delayMin` brings the sessions forward. */
export const delaySessions = createSessionThunk(({ dispatch, getState }, event, delay) => {
  const sessions = selectEventSessions(getState(), event.id);
  const moves = planDelay(sessions, { ...delay, timezone: event.timezone });
  return dispatch(saveEdits(moves.map(({ id, gridTime }) => toSessionUpdate(id, { gridTime }))));
});

export const addRun = createSessionThunk(({ dispatch, getState }, session, driverMemberId) => {
  const eventSessions = selectEventSessions(getState(), session.eventId);
  return dispatch(createRecord('session', planRun(session, eventSessions, driverMemberId)));
});
