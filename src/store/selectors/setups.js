import { sortSessions } from '@outlap/domain/schedule';
import { diffSections } from '@outlap/domain/setup';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { createComparator } from '../../utils/sorting';
import { selectRecord, selectRecords, selectRecordsWhere } from './records';

const NO_CHANGES = [];
const MAX_RECENT_SHEET_COUNT = 12;

const getSortedSessions = weakMapMemoize(sortSessions);
const getDifferences = weakMapMemoize(diffSections);
const getIndexesById = weakMapMemoize(
  (records) => new Map(records.map(({ id }, index) => [id, index])),
);

export const selectSheet = (state, sheetId) => selectRecord(state, 'setupSheet', sheetId);

/** Returns the car's sessions of every event, earliest first. */
export function selectCarSessions(state, carId) {
  return getSortedSessions(selectRecordsWhere(state, 'session', 'carId', carId ?? undefined));
}

/** Returns the sessions of the session's car, and the session's index among them. */
function locateSession(state, sessionId) {
  const sessions = selectCarSessions(state, selectRecord(state, 'session', sessionId)?.carId);
  return { sessions, index: getIndexesById(sessions).get(sessionId) ?? 0 };
}

/** Returns the session that the same car runs before this one, in any event. */
export function selectPreviousSession(state, sessionId) {
  const { sessions, index } = locateSession(state, sessionId);
  return sessions[index - 1];
}

/**
 * Returns up to `maxCount` sheets of the car's sessions before this one, latest first, as a new
 * array. It leaves out the sheets that are still written for another car.
 */
export function selectEarlierSheets(state, sessionId, maxCount) {
  const { sessions, index: endIndex } = locateSession(state, sessionId);
  const sheets = [];
  for (let index = endIndex - 1; index >= 0 && sheets.length < maxCount; index -= 1) {
    const sheet = selectSheet(state, sessions[index].id);
    if (sheet?.carId === sessions[index].carId) {
      sheets.push(sheet);
    }
  }
  return sheets;
}

/** Returns the first MAX_RECENT_SHEET_COUNT earlier sheets, as a stable array. */
export const selectRecentSheets = lruMemoize(
  (state, sessionId) => selectEarlierSheets(state, sessionId, MAX_RECENT_SHEET_COUNT),
  { resultEqualityCheck: shallowEqual },
);

export function selectPreviousSheet(state, sessionId) {
  return selectEarlierSheets(state, sessionId, 1)[0];
}

const selectSheetsOfCar = (state, carId) => selectRecordsWhere(state, 'setupSheet', 'carId', carId);

/** Returns the car's baselines, last edited first. */
export const selectCarBaselines = createSelector([selectSheetsOfCar], (sheets) =>
  sheets
    .filter((sheet) => sheet.isBaseline)
    .sort(createComparator('updatedAt', 'id'))
    .reverse(),
);

/** Returns the car's session sheets, latest first, and then its baselines. */
export const selectCarSheets = createSelector(
  [selectCarSessions, selectSheetsOfCar, selectCarBaselines],
  (sessions, sheets, baselines) => {
    const sheetsById = new Map(sheets.map((sheet) => [sheet.id, sheet]));
    const sessionSheets = sessions.map(({ id }) => sheetsById.get(id)).filter(Boolean);
    return [...sessionSheets.reverse(), ...baselines];
  },
);

/** Returns the sheet that holds the latest values of the session's car, before the session. */
export function selectLatestCarSheet(state, session) {
  return selectPreviousSheet(state, session.id) ?? selectCarBaselines(state, session.carId)[0];
}

/**
 * Returns this session and the car's earlier ones at events with the same track name, ignoring case,
 * latest first, as a new array.
 */
export function selectTrackSessions(state, sessionId) {
  const { sessions, index } = locateSession(state, sessionId);
  const track = selectRecord(state, 'event', sessions[index]?.eventId)?.track.toLowerCase();
  const eventIds = new Set(
    selectRecords(state, 'event')
      .filter((event) => event.track.toLowerCase() === track)
      .map((event) => event.id),
  );
  return sessions
    .slice(0, index + 1)
    .filter((session) => eventIds.has(session.eventId))
    .reverse();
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
function selectBaselineChanges(state, sheetId) {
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
  (changes) => [...changes].sort(createComparator('createdAt', 'at', 'path')).reverse(),
);
