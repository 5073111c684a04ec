import { compareSessions, getStartMs } from '../schedule/index.js';

/** A driving goal follows its driver. Any other item follows the car. */
function isSameSubject(kind, source, session) {
  if (kind === 'driving' && source.driverMemberId) {
    return session.driverMemberId === source.driverMemberId;
  }
  return source.carId
    ? session.carId === source.carId
    : !session.carId && session.eventId === source.eventId;
}

/** Returns the sessions after `source` that an item of `kind` can be due before. */
export function listDueCandidates(kind, source, sortedSessions) {
  return sortedSessions
    .slice(sortedSessions.findIndex(({ id }) => id === source.id) + 1)
    .filter((session) => isSameSubject(kind, source, session));
}

/** Returns `{ item, source, dueSession }` per item. `dueSession` is undefined until one exists. */
export function scheduleActionItems(items, sortedSessions) {
  const sessionsById = new Map(sortedSessions.map((session) => [session.id, session]));
  return items
    .filter((item) => sessionsById.has(item.sessionId))
    .map((item) => {
      const source = sessionsById.get(item.sessionId);
      const dueSession =
        sessionsById.get(item.dueSessionId) ??
        listDueCandidates(item.kind, source, sortedSessions)[0];
      return { item, source, dueSession };
    });
}

/**
 * Returns whether a scheduled item belongs on the list of `session`. A job that is still open when
 * its session starts carries over to the car's later ones. A driving goal is for one run only.
 */
export function isDueBefore({ item, dueSession }, session, nowMs) {
  if (!dueSession || dueSession.id === session.id) {
    return Boolean(dueSession);
  }
  return (
    !item.isDone &&
    item.kind !== 'driving' &&
    isSameSubject(item.kind, dueSession, session) &&
    compareSessions(dueSession, session) < 0 &&
    getStartMs(dueSession) <= nowMs
  );
}
