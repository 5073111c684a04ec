import { getCornerAnchor, getRatingId } from '@outlap/domain/debrief';
import { selectRecord } from '../selectors/records';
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
  const anchor = getCornerAnchor(corner);
  return dispatch(createRecord('cornerNote', { ...values, ...anchor, sessionId, notedAt }));
});

/** A done item stays with the session that it was done for. Reopening it drops its setup change. */
export function setActionItemDone(item, isDone, dueSessionId = item.dueSessionId) {
  const values = isDone ? { isDone, dueSessionId } : { isDone, setupChangeId: null };
  return updateRecord('actionItem', item.id, values);
}
