// What a car's earlier runs say about a sheet.
import {
  affectsCornerWeights,
  getFieldValue,
  getPathLabel,
  suggestColdPressures,
} from '@outlap/domain/setup';
import { selectRecord } from './records';
import { selectChangeLog, selectEarlierSheets, selectSheetTitle } from './setups';

const MAX_REFERENCE_AGE_RUNS = 12;

const normalizeName = (name) => name?.trim().toLowerCase();

/** Uses the latest run on the same compound, in the same wet or dry conditions. */
export function selectPressureSuggestion(state, sheetId, getValue) {
  const isWet = (id) =>
    ['damp', 'wet'].includes(selectRecord(state, 'debrief', id)?.trackCondition);
  const compound = normalizeName(getValue('tires.compound'));
  const isConditionKnown = Boolean(selectRecord(state, 'debrief', sheetId)?.trackCondition);
  const expectsWet = isConditionKnown ? isWet(sheetId) : /wet|rain|inter/.test(compound ?? '');

  for (const sheet of selectEarlierSheets(state, sheetId).slice(0, MAX_REFERENCE_AGE_RUNS)) {
    const getReferenceValue = (path) => getFieldValue(sheet.sections, path);
    const suggestion =
      normalizeName(getReferenceValue('tires.compound')) === compound &&
      isWet(sheet.id) === expectsWet &&
      suggestColdPressures(getValue, getReferenceValue);
    if (suggestion) {
      return { ...suggestion, runName: selectSheetTitle(state, sheet.id, sheetId) };
    }
  }
  return null;
}

/** Returns what changed since the weigh-in that this sheet's corner weights come from, or null. */
export function selectStaleWeightCause(state, sheetId, weighedAt) {
  const earlierSheetIds = selectEarlierSheets(state, sheetId)
    .filter((sheet) => getFieldValue(sheet.sections, 'scales.weighedAt') === weighedAt)
    .map((sheet) => sheet.id);
  const sheetIds = [sheetId, ...earlierSheetIds];
  const change = sheetIds
    .flatMap((id) => selectChangeLog(state, id))
    .find(({ path, at }) => at > weighedAt && affectsCornerWeights(path));
  const driverIds = sheetIds.map((id) => selectRecord(state, 'session', id)?.driverMemberId);
  const hasDriverChanged = new Set(driverIds.filter(Boolean)).size > 1;
  return change ? getPathLabel(change.path) : hasDriverChanged ? 'The driver' : null;
}
