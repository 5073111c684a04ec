import {
  getCornerAnchor,
  getRatingId,
  MAX_DRIVING_GOAL_COUNT,
  scheduleActionItems,
} from '@outlap/domain/debrief';
import { DomainError } from '@outlap/domain/errors';
import { selectScheduledItems } from '../selectors/actionItems';
import { selectRecord } from '../selectors/records';
import { selectSortedSessions } from '../selectors/timetable';
import { createRecord, saveEdits, updateRecord } from './edits';
import { createSessionThunk } from './sessionThunk';

/** Writes `answers` to the session's debrief, which the first answer creates. */
export const saveDebriefAnswers = createSessionThunk(({ dispatch, getState }, sessionId, answers) =>
  dispatch(
    selectRecord(getState(), 'debrief', sessionId)
      ? updateRecord('debrief', sessionId, answers)
      : createRecord('debrief', { ...answers, sessionId }, sessionId),
  ),
);

/** `corner` comes from selectDebriefCorners. Each of its records gets `answers`, so none outvotes them. */
export function saveCornerAnswers(sessionId, corner, answers) {
  if (corner.ratingIds.length > 0) {
    const edit = { entity: 'cornerRating', op: 'update', payload: answers };
    return saveEdits(corner.ratingIds.map((entityId) => ({ ...edit, entityId })));
  }
  const anchor = getCornerAnchor(corner);
  const payload = { ...answers, ...anchor, sessionId };
  return createRecord('cornerRating', payload, getRatingId(sessionId, anchor));
}

/** Without a `corner`, the note is on the whole run. */
export const addNote = createSessionThunk(({ dispatch, adapters }, sessionId, corner, values) => {
  const notedAt = new Date(adapters.clock.now()).toISOString();
  const anchor = corner && getCornerAnchor(corner);
  return dispatch(createRecord('cornerNote', { ...values, ...anchor, sessionId, notedAt }));
});

// Checked only here: the server keeps a fourth goal, so that two offline phones lose nothing.
function assertDrivingGoalFits(state, item) {
  const [{ dueSession }] = scheduleActionItems([item], selectSortedSessions(state));
  const otherGoals = selectScheduledItems(state).filter(
    (entry) =>
      entry.item.kind === 'driving' &&
      entry.item.id !== item.id &&
      entry.dueSession?.id === dueSession?.id &&
      (dueSession || entry.item.sessionId === item.sessionId),
  );
  if (otherGoals.length >= MAX_DRIVING_GOAL_COUNT) {
    throw new DomainError(
      'too_many_driving_goals',
      `session ${dueSession?.id} already has ${otherGoals.length} driving goals`,
    );
  }
}

/** Writes `values` to `item`, or creates it when it has no `id` yet. */
export const saveActionItem = createSessionThunk(({ dispatch, getState }, item, values) => {
  const nextItem = { ...item, ...values };
  const isRescheduled = !item.id || 'kind' in values || 'dueSessionId' in values;
  if (nextItem.kind === 'driving' && isRescheduled) {
    assertDrivingGoalFits(getState(), nextItem);
  }
  return dispatch(
    item.id ? updateRecord('actionItem', item.id, values) : createRecord('actionItem', nextItem),
  );
});

/** A done item stays with the session that it was done for. Reopening it drops its setup change. */
export function setActionItemDone(item, isDone, dueSessionId = null) {
  const values = isDone ? { isDone, dueSessionId } : { isDone, setupChangeId: null };
  return updateRecord('actionItem', item.id, values);
}
