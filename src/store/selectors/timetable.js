import {
  getEndMs,
  getSlotId,
  getStartMs,
  groupIntoSlots,
  listDoubleBookings,
  MS_PER_MINUTE,
  sortSessions,
} from '@outlap/domain/schedule';
import { createSelector } from '@reduxjs/toolkit';
import { getMemberName, getSessionName } from '../../config/labels';
import { formatTime } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { selectRecord, selectRecords, selectRecordsWhere } from './records';

const MAX_CAR_NUMBER_LENGTH = 6;
const RECENT_SLOT_WINDOW_MS = 4 * 60 * MS_PER_MINUTE;

/** Orders by race number, so that 7 comes before 27. */
export function compareCars(a, b) {
  const getSortKey = (car) => (car?.number ?? '').padStart(MAX_CAR_NUMBER_LENGTH, '0');
  return getSortKey(a).localeCompare(getSortKey(b));
}

export const selectEventSessions = (state, eventId) =>
  selectRecordsWhere(state, 'session', 'eventId', eventId);

export const selectSortedCars = createSelector([(state) => selectRecords(state, 'car')], (cars) =>
  [...cars].sort(compareCars),
);

export const selectSortedSessions = createSelector(
  [(state) => selectRecords(state, 'session')],
  sortSessions,
);

/** Returns the event's slots in time order, with the sessions of each by car number and run. */
export const selectEventSlots = createSelector(
  [selectEventSessions, selectSortedCars],
  (sessions, cars) => {
    const getCarIndex = (session) => cars.findIndex((car) => car.id === session.carId);
    const compareEntries = (a, b) => getCarIndex(a) - getCarIndex(b) || a.runNumber - b.runNumber;
    return groupIntoSlots(sessions).map((slot) => ({
      ...slot,
      sessions: slot.sessions.sort(compareEntries),
    }));
  },
);

export const selectEventCars = createSelector(
  [selectEventSessions, selectSortedCars],
  (sessions, cars) => cars.filter((car) => sessions.some((session) => session.carId === car.id)),
);

export function selectSessionSlot(state, sessionId) {
  const session = selectRecord(state, 'session', sessionId);
  return (
    session && selectEventSlots(state, session.eventId).find(({ id }) => id === getSlotId(session))
  );
}

const selectAdjacentSessions = createSelector(
  [selectSortedSessions, (_state, nowMs) => nowMs],
  (sessions, nowMs) => ({
    next: sessions.find((session) => getStartMs(session) > nowMs),
    recent: sessions
      .filter(
        (session) =>
          getStartMs(session) <= nowMs && nowMs < getEndMs(session) + RECENT_SLOT_WINDOW_MS,
      )
      .pop(),
  }),
);

/** Returns the team's earliest slot that has not started at `nowMs`. */
export function selectNextSlot(state, nowMs) {
  return selectSessionSlot(state, selectAdjacentSessions(state, nowMs).next?.id);
}

/** Returns the team's latest slot that has started, until four hours after its end. */
export function selectRecentSlot(state, nowMs) {
  return selectSessionSlot(state, selectAdjacentSessions(state, nowMs).recent?.id);
}

function describeDoubleBooking(state, session, { field, session: other }) {
  const subject =
    field === 'carId'
      ? formatCarLabel(selectRecord(state, 'car', other.carId))
      : getMemberName(selectRecord(state, 'member', other.driverMemberId));
  if (getSlotId(other) === getSlotId(session)) {
    return `${subject} is entered twice in this session.`;
  }
  const event = selectRecord(state, 'event', other.eventId);
  const eventText = other.eventId === session.eventId ? '' : ` of ${event?.name}`;
  const time = formatTime(other.gridTime, event?.timezone);
  return `${subject} is also in ${getSessionName(other)}${eventText} at ${time}.`;
}

const selectDoubleBookings = createSelector(
  [(_state, sessions) => sessions, (state) => selectRecords(state, 'session')],
  (sessions, storedSessions) => {
    const ids = new Set(sessions.map((session) => session.id));
    const allSessions = [...sessions, ...storedSessions.filter(({ id }) => !ids.has(id))];
    return sessions.flatMap((session) =>
      listDoubleBookings(session, allSessions).map((booking) => ({ session, booking })),
    );
  },
);

/** Compares the `sessions` of one slot with each other and with every other session of the team. */
export function selectDoubleBookingMessages(state, sessions) {
  const messages = selectDoubleBookings(state, sessions).map(({ session, booking }) =>
    describeDoubleBooking(state, session, booking),
  );
  return [...new Set(messages)];
}

export function selectSessionEvent(state, sessionId) {
  return selectRecord(state, 'event', selectRecord(state, 'session', sessionId)?.eventId);
}
