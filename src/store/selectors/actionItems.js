import { ACTION_KINDS, isDueBefore, scheduleActionItems } from '@outlap/domain/debrief';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord, selectRecords } from './records';
import { selectSortedSessions } from './timetable';

// Neither key changes when an item is ticked or synced, so a row stays under the user's thumb.
function compareItems(a, b) {
  return (
    ACTION_KINDS.indexOf(a.kind) - ACTION_KINDS.indexOf(b.kind) || a.text.localeCompare(b.text)
  );
}

/** Returns `{ item, source, dueSession }` for every action item of the team. */
export const selectScheduledItems = createSelector(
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

/** Returns the scheduled items that a session raised for later, as a new array. */
export function selectRaisedItems(state, sessionId) {
  return selectScheduledItems(state).filter(
    ({ item }) => item.sessionId === sessionId && item.dueSessionId !== sessionId,
  );
}
