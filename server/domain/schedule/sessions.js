import { getTrackDate, moveGridTime } from './track-time.js';

export const MS_PER_MINUTE = 60_000;

/** Orders by code unit, which is the same on every device and sorts ISO times by time. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);

export const getStartMs = (session) => Date.parse(session.gridTime);
export const getEndMs = (session) => getStartMs(session) + session.durationMin * MS_PER_MINUTE;

/** Orders sessions by grid time, and the runs of one slot by their number. */
export function compareSessions(a, b) {
  return (
    compareText(a.gridTime, b.gridTime) ||
    (a.runNumber ?? 1) - (b.runNumber ?? 1) ||
    compareText(a.id, b.id)
  );
}

export const sortSessions = (sessions) => [...sessions].sort(compareSessions);

/** Returns `upcoming`, `running` or `finished`. */
export function getSessionStatus(session, nowMs) {
  if (nowMs < getStartMs(session)) {
    return 'upcoming';
  }
  return nowMs < getEndMs(session) ? 'running' : 'finished';
}

export const getSlotId = ({ eventId, gridTime, type, name }) =>
  [eventId, gridTime, type, name].join('/');

/** Returns the timetable's slots in order: `{ id, type, name, gridTime, durationMin, sessions }`. */
export function groupIntoSlots(sessions) {
  const slotsById = new Map();
  for (const session of sortSessions(sessions)) {
    const { eventId, type, name, gridTime, durationMin } = session;
    const id = getSlotId(session);
    if (!slotsById.has(id)) {
      slotsById.set(id, { id, eventId, type, name, gridTime, durationMin, sessions: [] });
    }
    slotsById.get(id).sessions.push(session);
  }
  return [...slotsById.values()];
}

export function listFirstSessionPerCar(sessions) {
  return sessions.filter(
    (session) => session.carId && session === sessions.find(({ carId }) => carId === session.carId),
  );
}

const isSameValue = (a, b, field) => Boolean(a[field]) && a[field] === b[field];

/**
 * Returns `{ field, session }` for each of `sessions` that needs the `carId` or `driverMemberId`
 * of `session` at the same time. Within one slot, an added run follows the others.
 */
export function listDoubleBookings(session, sessions) {
  const isLaterRun = (other) =>
    getSlotId(other) === getSlotId(session) && (other.runNumber > 1 || session.runNumber > 1);
  const isOverlapping = (other) =>
    getStartMs(other) < getEndMs(session) && getStartMs(session) < getEndMs(other);

  return ['carId', 'driverMemberId'].flatMap((field) =>
    sessions
      .filter((other) => other.id !== session.id && isSameValue(session, other, field))
      .filter((other) => isOverlapping(other) && !isLaterRun(other))
      .map((other) => ({ field, session: other })),
  );
}

/** Returns `{ id, gridTime }` for the sessions from `fromGridTime` to the end of that track day. */
export function planDelay(sessions, { fromGridTime, delayMin, timezone }) {
  const date = getTrackDate(fromGridTime, timezone);
  return sessions
    .filter(({ gridTime }) => gridTime >= fromGridTime && getTrackDate(gridTime, timezone) === date)
    .map((session) => ({
      id: session.id,
      gridTime: new Date(getStartMs(session) + delayMin * MS_PER_MINUTE).toISOString(),
    }));
}

/** Returns the payload of another run of the same car in the slot of `session`. */
export function planRun(session, eventSessions, driverMemberId) {
  const { id, eventId, type, name, gridTime, durationMin, carId } = session;
  const runNumbers = eventSessions
    .filter((other) => other.carId === carId && getSlotId(other) === getSlotId(session))
    .map((other) => other.runNumber);
  return {
    eventId,
    type,
    name,
    gridTime,
    durationMin,
    carId,
    driverMemberId,
    sourceSessionId: id,
    runNumber: Math.max(...runNumbers) + 1,
  };
}

/** Returns one session payload per entry, `{ carId, driverMemberId }`, or one without a car. */
export function planSlot(slotValues, entries) {
  return entries.length > 0 ? entries.map((entry) => ({ ...slotValues, ...entry })) : [slotValues];
}

/**
 * Returns the session payloads that repeat the timetable of `sourceEvent` in `targetEvent`. It leaves
 * out added runs and retired cars, and keeps a slot that has no other entry without a car.
 */
export function planTimetableCopy(
  sessions,
  { sourceEvent, targetEvent, isCarRetired, isMemberActive },
) {
  return groupIntoSlots(sessions).flatMap(
    ({ type, name, durationMin, gridTime, sessions: slotSessions }) => {
      const entries = slotSessions
        .filter(({ sourceSessionId, carId }) => !sourceSessionId && !isCarRetired(carId))
        .map(({ carId, driverMemberId }) => ({
          carId,
          driverMemberId: isMemberActive(driverMemberId) ? driverMemberId : null,
        }));
      const slotValues = {
        eventId: targetEvent.id,
        type,
        name,
        durationMin,
        gridTime: moveGridTime(gridTime, sourceEvent, targetEvent),
      };
      return planSlot(slotValues, entries);
    },
  );
}
