import { compareSessions, compareText, getStartMs } from '../schedule/index.js';
import { MAX_DRIVING_GOAL_COUNT } from './choices.js';

/** A driving goal follows its driver. Any other item follows the car. */
function isSameSubject(kind, source, session) {
  if (kind === 'driving' && source.driverMemberId) {
    return session.driverMemberId === source.driverMemberId;
  }
  return source.carId
    ? session.carId === source.carId
    : !session.carId && session.eventId === source.eventId;
}

/** Returns the index of the first session after `source`, by binary search. */
function findIndexAfter(source, sortedSessions) {
  let [low, high] = [0, sortedSessions.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareSessions(sortedSessions[middle], source) > 0) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns the sessions after `source` that an item of `kind` can be due before. */
export function listDueCandidates(kind, source, sortedSessions) {
  return sortedSessions
    .slice(findIndexAfter(source, sortedSessions))
    .filter((session) => isSameSubject(kind, source, session));
}

/** Returns the first of listDueCandidates that `isAccepted`, without listing the rest. */
function findDueCandidate(kind, source, sortedSessions, isAccepted = () => true) {
  for (
    let index = findIndexAfter(source, sortedSessions);
    index < sortedSessions.length;
    index += 1
  ) {
    const session = sortedSessions[index];
    if (isSameSubject(kind, source, session) && isAccepted(session)) {
      return session;
    }
  }
  return undefined;
}

/** Done goals come first, and then the oldest. Every device sorts synced goals alike. */
function compareGoals({ item: a }, { item: b }) {
  return (
    Number(b.isDone) - Number(a.isDone) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

/**
 * Moves each driving goal beyond a run's limit to the driver's next run with room. The limit applies
 * on reading, because offline devices and timetable edits can each exceed it with valid ops.
 */
function deferExcessGoals(entries, sortedSessions) {
  const goalCountsBySession = new Map();
  function reserveGoal(session) {
    const goalCount = (goalCountsBySession.get(session) ?? 0) + 1;
    goalCountsBySession.set(session, goalCount);
    return goalCount <= MAX_DRIVING_GOAL_COUNT;
  }

  const excessGoals = entries
    .filter(({ item, dueSession }) => item.kind === 'driving' && dueSession)
    .sort(compareGoals)
    .filter(({ dueSession }) => !reserveGoal(dueSession));
  const deferredSessionsByGoal = new Map(
    excessGoals.map((goal) => [
      goal,
      findDueCandidate('driving', goal.dueSession, sortedSessions, reserveGoal),
    ]),
  );
  return entries.map((entry) =>
    deferredSessionsByGoal.has(entry)
      ? { ...entry, dueSession: deferredSessionsByGoal.get(entry) }
      : entry,
  );
}

/** Returns `{ item, source, dueSession }` per item. `dueSession` is undefined until one exists. */
export function scheduleActionItems(items, sortedSessions) {
  const sessionsById = new Map(sortedSessions.map((session) => [session.id, session]));
  const entries = items
    .filter((item) => sessionsById.has(item.sessionId))
    .map((item) => {
      const source = sessionsById.get(item.sessionId);
      const dueSession =
        sessionsById.get(item.dueSessionId) ?? findDueCandidate(item.kind, source, sortedSessions);
      return { item, source, dueSession };
    });
  return deferExcessGoals(entries, sortedSessions);
}

/** An item that is still open when its session starts carries over. A driving goal never does. */
function isCarriedOver({ item, dueSession }, nowMs) {
  return (
    Boolean(dueSession) &&
    !item.isDone &&
    item.kind !== 'driving' &&
    getStartMs(dueSession) <= nowMs
  );
}

/** Returns whether a scheduled item belongs on the list of `session`. */
export function isDueBefore(entry, session, nowMs) {
  const { item, dueSession } = entry;
  return (
    dueSession?.id === session.id ||
    (isCarriedOver(entry, nowMs) &&
      isSameSubject(item.kind, dueSession, session) &&
      compareSessions(dueSession, session) < 0)
  );
}

/** Returns the session that a scheduled item is due before at `nowMs`, after any carry-over. */
export function findCurrentDueSession(entry, sortedSessions, nowMs) {
  if (!isCarriedOver(entry, nowMs)) {
    return entry.dueSession;
  }
  return findDueCandidate(
    entry.item.kind,
    entry.dueSession,
    sortedSessions,
    (session) => getStartMs(session) > nowMs,
  );
}
