import {
  ACTION_KINDS,
  findCurrentDueSession,
  isDueBefore,
  scheduleActionItems,
} from '@outlap/domain/debrief';
import { compareText, getStartMs } from '@outlap/domain/schedule';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord, selectRecords } from './records';
import { selectSortedSessions } from './timetable';

// Neither key changes when an item is ticked or synced, so a row stays under the user's thumb.
function compareItems(a, b) {
  return (
    ACTION_KINDS.indexOf(a.kind) - ACTION_KINDS.indexOf(b.kind) ||
    compareText(a.text.toLowerCase(), b.text.toLowerCase())
  );
}

/** Returns `{ item, source, dueSession }` for every action item of the team. */
const selectScheduledItems = createSelector(
  [(state) => selectRecords(state, 'actionItem'), selectSortedSessions],
  (items, sessions) => scheduleActionItems([...items].sort(compareItems), sessions),
);

/** Returns the scheduled items to do before a session, as a new array: use `shallowEqual`. */
export function selectDueItems(state, sessionId, nowMs) {
  const session = selectRecord(state, 'session', sessionId);
  return session
    ? selectScheduledItems(state).filter((entry) => isDueBefore(entry, session, nowMs))
    : [];
}

export function selectOpenItemCount(state, sessionId, nowMs) {
  return selectDueItems(state, sessionId, nowMs).filter(({ item }) => !item.isDone).length;
}

/** Counts the driving goals of a run, without the item `excludedItemId`. */
export function selectDrivingGoalCount(state, sessionId, excludedItemId) {
  return selectScheduledItems(state).filter(
    ({ item, dueSession }) =>
      item.kind === 'driving' && item.id !== excludedItemId && dueSession?.id === sessionId,
  ).length;
}

/** Returns the scheduled items, each with the session that it is due before at `nowMs`. */
const selectCurrentItems = createSelector(
  [selectScheduledItems, selectSortedSessions, (_state, nowMs) => nowMs],
  (entries, sessions, nowMs) =>
    entries.map((entry) => {
      const dueSession = findCurrentDueSession(entry, sessions, nowMs);
      return dueSession === entry.dueSession ? entry : { ...entry, dueSession };
    }),
);

/** Returns the current items that a session raised for later, as a new array. */
export function selectRaisedItems(state, sessionId, nowMs) {
  return selectCurrentItems(state, nowMs).filter(
    ({ item }) => item.sessionId === sessionId && item.dueSessionId !== sessionId,
  );
}

const getDueMs = ({ dueSession }) =>
  dueSession ? getStartMs(dueSession) : Number.MAX_SAFE_INTEGER;

/** Returns the current items whose session has not started, soonest first. */
const selectUpcomingItems = createSelector(
  [selectCurrentItems, (_state, nowMs) => nowMs],
  (entries, nowMs) =>
    entries.filter((entry) => getDueMs(entry) > nowMs).sort((a, b) => getDueMs(a) - getDueMs(b)),
);

export function selectMemberItems(state, memberId, nowMs) {
  return selectUpcomingItems(state, nowMs).filter(({ item }) => item.ownerMemberId === memberId);
}

export function selectCarItems(state, carId, nowMs) {
  return selectUpcomingItems(state, nowMs).filter(
    ({ item, source, dueSession }) =>
      item.kind !== 'driving' && (dueSession ?? source).carId === carId,
  );
}
