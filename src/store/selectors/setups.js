import { sortSessions } from '@outlap/domain/schedule';
import {
  diffSections,
  EXPIRY_FIELDS,
  getFieldValue,
  isSignedPath,
  toTeamField,
} from '@outlap/domain/setup';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getSessionName } from '../../config/labels';
import { selectRecord, selectRecords, selectRecordsWhere } from './records';

const NO_CHANGES = [];

const compareBy =
  (...fields) =>
  (a, b) => {
    const field = fields.find((name) => a[name] !== b[name]);
    return field ? (a[field] < b[field] ? -1 : 1) : 0;
  };

const getSortedSessions = weakMapMemoize(sortSessions);
const getDifferences = weakMapMemoize(diffSections);
const getTeamField = weakMapMemoize(toTeamField);

export const selectSheet = (state, sheetId) => selectRecord(state, 'setupSheet', sheetId);

export const selectTeamFields = createSelector(
  [(state) => selectRecords(state, 'setupField')],
  (records) =>
    [...records].sort(compareBy('createdAt', 'id')).map((record) => getTeamField(record)),
);

export const selectHiddenFieldPaths = createSelector(
  [(state) => selectRecords(state, 'setupFieldVisibility')],
  (records) => records.filter((record) => record.isHidden).map((record) => record.path),
);

/** Returns the car's sessions of every event, earliest first. */
export function selectCarSessions(state, carId) {
  return getSortedSessions(selectRecordsWhere(state, 'session', 'carId', carId ?? undefined));
}

function splitCarSessions(state, sessionId) {
  const sessions = selectCarSessions(state, selectRecord(state, 'session', sessionId)?.carId);
  const index = sessions.findIndex((session) => session.id === sessionId);
  return { earlier: sessions.slice(0, index), later: sessions.slice(index + 1) };
}

/** Returns the session that the same car runs before this one, in any event. */
export function selectPreviousSession(state, sessionId) {
  return splitCarSessions(state, sessionId).earlier.at(-1);
}

export function selectNextSession(state, sessionId) {
  return splitCarSessions(state, sessionId).later[0];
}

/** Returns the sheets of `sessions`, latest first, without those still written for another car. */
function listSessionSheets(state, sessions) {
  return sessions
    .map((session) => selectSheet(state, session.id))
    .filter((sheet, index) => sheet && sheet.carId === sessions[index].carId)
    .reverse();
}

/** Returns the sheets of the car's sessions before this one, latest first, as a new array. */
export function selectEarlierSheets(state, sessionId) {
  return listSessionSheets(state, splitCarSessions(state, sessionId).earlier);
}

export function selectPreviousSheet(state, sessionId) {
  return selectEarlierSheets(state, sessionId)[0];
}

/** Returns the car's baselines, last edited first, as a new array. */
export function selectCarBaselines(state, carId) {
  return selectRecordsWhere(state, 'setupSheet', 'carId', carId)
    .filter((sheet) => sheet.isBaseline)
    .sort(compareBy('updatedAt', 'id'))
    .reverse();
}

/** Returns the car's session sheets, latest first, and then its baselines, as a new array. */
export function selectCarSheets(state, carId) {
  return [
    ...listSessionSheets(state, selectCarSessions(state, carId)),
    ...selectCarBaselines(state, carId),
  ];
}

/** Returns the sheet that holds the latest values of the session's car, before the session. */
export function selectLatestCarSheet(state, session) {
  return selectPreviousSheet(state, session.id) ?? selectCarBaselines(state, session.carId)[0];
}

/** Returns a baseline's name, or the name of the sheet's session. */
export function selectSheetName(state, sheetId) {
  const session = selectRecord(state, 'session', sheetId);
  return session ? getSessionName(session) : selectSheet(state, sheetId)?.name || 'Baseline';
}

/** Like selectSheetName, with the event when that is not the one of the sheet `viewerSheetId`. */
export function selectSheetTitle(state, sheetId, viewerSheetId) {
  const [eventId, viewerEventId] = [sheetId, viewerSheetId].map(
    (id) => selectRecord(state, 'session', id)?.eventId,
  );
  const event = eventId !== viewerEventId && selectRecord(state, 'event', eventId);
  const name = selectSheetName(state, sheetId);
  return event ? `${name} (${event.name})` : name;
}

/** Returns the saved `{ path, oldValue, newValue }` differences from the sheet's baseline. */
export function selectBaselineChanges(state, sheetId) {
  const sheet = selectSheet(state, sheetId);
  return sheet?.baselineSections
    ? getDifferences(sheet.baselineSections, sheet.sections)
    : NO_CHANGES;
}

/** Returns the differences between two sheets, or none while either is missing. */
export function selectSheetDifferences(state, oldSheetId, newSheetId) {
  const [oldSheet, newSheet] = [oldSheetId, newSheetId].map((id) => selectSheet(state, id));
  return oldSheet && newSheet ? getDifferences(oldSheet.sections, newSheet.sections) : NO_CHANGES;
}

/** Returns what changed on the car since its previous sheet, or else since the baseline. */
export function selectSessionChanges(state, sessionId) {
  const previousSheet = selectSheet(state, sessionId) && selectPreviousSheet(state, sessionId);
  return previousSheet
    ? selectSheetDifferences(state, previousSheet.id, sessionId)
    : selectBaselineChanges(state, sessionId);
}

export const selectChangeCount = (state, sessionId) =>
  selectSessionChanges(state, sessionId).length;

/** Returns the sheet's setupChange records, latest first. */
export const selectChangeLog = createSelector(
  [(state, sheetId) => selectRecordsWhere(state, 'setupChange', 'sheetId', sheetId)],
  (changes) => [...changes].sort(compareBy('createdAt', 'at', 'path')).reverse(),
);

export function selectLatestSignOff(state, sheetId) {
  const signOffs = selectRecordsWhere(state, 'safetySignOff', 'sheetId', sheetId);
  return [...signOffs].sort(compareBy('createdAt', 'signedAt')).at(-1);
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

const getExpiryItem = weakMapMemoize(({ path, itemLabel }, date) => ({
  path,
  label: itemLabel,
  date,
}));

/**
 * Returns `{ path, label, date }` for the car's safety items that expire before `date`
 * (`YYYY-MM-DD`), soonest first. The array is new and its items are stable: use `shallowEqual`.
 */
export function selectExpiringSafetyItems(state, carId, date) {
  const sheets = selectCarSheets(state, carId);
  return EXPIRY_FIELDS.flatMap((field) => {
    const expiryDate = sheets
      .map((sheet) => getFieldValue(sheet.sections, field.path))
      .find(Boolean);
    return expiryDate < date ? getExpiryItem(field, expiryDate) : [];
  }).sort(compareBy('date'));
}
