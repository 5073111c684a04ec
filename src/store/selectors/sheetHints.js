// Selectors that derive hints for a sheet from the car's earlier sheets.
import {
  affectsCornerWeights,
  getFieldValue,
  getPathLabel,
  listLeafPaths,
  suggestColdPressures,
} from '@outlap/domain/setup';
import { selectRecord } from './records';
import {
  selectChangeLog,
  selectEarlierSheets,
  selectRecentSheets,
  selectSheetTitle,
} from './setups';
import { selectFieldValue } from './sheetDrafts';

const WEIGHED_AT_PATH = 'scales.weighedAt';
// `weighedAt` is entered in whole minutes.
const WEIGHED_AT_RESOLUTION_MS = 60_000;
const MAX_WEIGH_IN_AGE_SHEETS = 100;
const WET_COMPOUND_PATTERN = /\b(wet|rain|inter)/;

const normalizeName = (name) => name?.trim().toLowerCase();

/** Returns the latest recent sheet that has a value in any of the reading `fields`. */
export function selectLastReadingSheet(state, sheetId, fields) {
  const getEventId = (id) => selectRecord(state, 'session', id)?.eventId;
  const tireSet = normalizeName(selectFieldValue(state, sheetId, 'tires.setId'));
  const isComparable = (sheet, { isPerEvent, isPerTireSet }) =>
    (!isPerEvent || getEventId(sheet.id) === getEventId(sheetId)) &&
    (!isPerTireSet || normalizeName(getFieldValue(sheet.sections, 'tires.setId')) === tireSet);
  const hasValue = (sheet, field) =>
    listLeafPaths(field).some((path) => getFieldValue(sheet.sections, path) !== null);

  return selectRecentSheets(state, sheetId).find((sheet) =>
    fields.some((field) => hasValue(sheet, field) && isComparable(sheet, field)),
  );
}

/** Uses the debrief's track condition, or else the name of the compound. */
function selectIsWetRun(state, sheetId, compound = '') {
  const trackCondition = selectRecord(state, 'debrief', sheetId)?.trackCondition;
  return trackCondition ? trackCondition !== 'dry' : WET_COMPOUND_PATTERN.test(compound);
}

/** Uses the latest run on the same compound, in the same wet or dry conditions. */
export function selectPressureSuggestion(state, sheetId, getValue) {
  const compound = normalizeName(getValue('tires.compound'));
  const isWet = selectIsWetRun(state, sheetId, compound);

  for (const sheet of selectRecentSheets(state, sheetId)) {
    const getReferenceValue = (path) => getFieldValue(sheet.sections, path);
    const suggestion =
      normalizeName(getReferenceValue('tires.compound')) === compound &&
      selectIsWetRun(state, sheet.id, compound) === isWet &&
      suggestColdPressures(getValue, getReferenceValue);
    if (suggestion) {
      return { ...suggestion, runName: selectSheetTitle(state, sheet.id, sheetId) };
    }
  }
  return null;
}

/** A change that was saved together with the weigh-in counts as made before it. */
function findChangeAfterWeighIn(changes, weighedAt) {
  const weighInSavedAt = changes.find(({ path }) => path === WEIGHED_AT_PATH)?.at;
  return changes.find(
    ({ path, at }) =>
      affectsCornerWeights(path) &&
      at !== weighInSavedAt &&
      Date.parse(at) - Date.parse(weighedAt) >= WEIGHED_AT_RESOLUTION_MS,
  );
}

/** Returns the label of what changed since the weigh-in of the sheet's corner weights, or null. */
export function selectStaleWeightCause(state, sheetId) {
  const weighedAt = selectFieldValue(state, sheetId, WEIGHED_AT_PATH);
  if (weighedAt === null) {
    return null;
  }
  const earlierSheetIds = selectEarlierSheets(state, sheetId, MAX_WEIGH_IN_AGE_SHEETS)
    .filter((sheet) => getFieldValue(sheet.sections, WEIGHED_AT_PATH) === weighedAt)
    .map((sheet) => sheet.id);
  const sheetIds = [sheetId, ...earlierSheetIds];
  const changes = sheetIds.flatMap((id) => selectChangeLog(state, id));
  const change = findChangeAfterWeighIn(changes, weighedAt);
  if (change) {
    return getPathLabel(change.path);
  }
  const driverIds = sheetIds.map((id) => selectRecord(state, 'session', id)?.driverMemberId);
  return new Set(driverIds.filter(Boolean)).size > 1 ? 'The driver' : null;
}
