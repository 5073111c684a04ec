import {
  EXPIRY_FIELDS,
  getFieldValue,
  hashSignedContent,
  isSignedPath,
  reviewChecklist,
} from '@outlap/domain/setup';
import { createSelector } from '@reduxjs/toolkit';
import { createComparator } from '../../utils/sorting';
import { selectRecord, selectRecordsWhere } from './records';
import { selectCarSheets, selectChangeLog, selectSheet } from './setups';
import { selectDraftedSections, selectUnsavedChanges } from './sheetDrafts';
import { selectQueue } from './sync';

export function selectLatestSignOff(state, sheetId) {
  const signOffs = selectRecordsWhere(state, 'safetySignOff', 'sheetId', sheetId);
  return [...signOffs].sort(createComparator('createdAt', 'signedAt')).at(-1);
}

/** Returns whether the session no longer has the car that its sheet was written for. */
export function selectHasCarChanged(state, sessionId) {
  const sheet = selectSheet(state, sessionId);
  const session = selectRecord(state, 'session', sessionId);
  return Boolean(sheet && session && session.carId !== sheet.carId);
}

/** Returns `unsigned`, `signed` or `voided`. */
export function selectSafetyState(state, sessionId) {
  if (selectSheet(state, sessionId)?.safetySignedAt) {
    return selectHasCarChanged(state, sessionId) ? 'voided' : 'signed';
  }
  return selectLatestSignOff(state, sessionId) ? 'voided' : 'unsigned';
}

/** Returns the changes that voided the latest sign-off, as a new array. */
export function selectVoidingChanges(state, sheetId) {
  const signOff = selectLatestSignOff(state, sheetId);
  // The ops of one request share a `createdAt`, so the device's own times order them.
  const isLater = ({ createdAt, at }) =>
    createdAt === signOff?.createdAt ? at > signOff.signedAt : createdAt > signOff?.createdAt;
  return selectChangeLog(state, sheetId).filter(
    (change) => isLater(change) && isSignedPath(change.path),
  );
}

/** Returns whether a sign-off of the sheet waits under Needs attention. */
export function selectIsSignOffRejected(state, sheetId) {
  return selectQueue(state).some(
    ({ entity, status, payload }) =>
      entity === 'safetySignOff' && status === 'rejected' && payload.sheetId === sheetId,
  );
}

/** Reviews the checklist as it is on screen, drafted values included. */
export function selectChecklistReview(state, sheetId) {
  const session = selectRecord(state, 'session', sheetId);
  return reviewChecklist(selectDraftedSections(state, sheetId), {
    vehicleType: selectRecord(state, 'car', selectSheet(state, sheetId)?.carId)?.vehicleType,
    lastEventDate: selectRecord(state, 'event', session?.eventId)?.endDate,
  });
}

/** Returns whether the sign-off holds, and would still hold once the draft is saved. */
export function selectStaysSigned(state, sheetId) {
  return (
    selectSafetyState(state, sheetId) === 'signed' &&
    !selectUnsavedChanges(state, sheetId).some(({ path }) => isSignedPath(path))
  );
}

export function selectCanSignOff(state, sheetId) {
  return (
    Boolean(selectSheet(state, sheetId)?.sessionId) &&
    !selectStaysSigned(state, sheetId) &&
    !selectHasCarChanged(state, sheetId) &&
    selectChecklistReview(state, sheetId).isComplete
  );
}

/** Returns the hash of the content on screen, drafted values included. */
export function selectContentHash(state, sheetId) {
  const { carId } = selectSheet(state, sheetId);
  return hashSignedContent({ carId, sections: selectDraftedSections(state, sheetId) });
}

/** Returns `{ path, label, date }` for each expiry date, from the car's latest sheet that has it. */
const selectExpiryDates = createSelector([selectCarSheets], (sheets) =>
  EXPIRY_FIELDS.flatMap(({ path, itemLabel }) => {
    const sheet = sheets.find(({ sections }) => getFieldValue(sections, path));
    return sheet ? { path, label: itemLabel, date: getFieldValue(sheet.sections, path) } : [];
  }).sort(createComparator('date')),
);

/**
 * Returns the car's safety items that expire before `date` (`YYYY-MM-DD`), soonest first. The array
 * is new and its items are stable: use `shallowEqual`.
 */
export function selectExpiringSafetyItems(state, carId, date) {
  return selectExpiryDates(state, carId).filter((item) => item.date < date);
}
