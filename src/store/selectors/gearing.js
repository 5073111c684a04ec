// Each candidate is a variant (see sheetDrafts.js) of the sheet that the session ran with. One more
// variant holds the inputs that all candidates share.
import { findInvalidGearingInput } from '@outlap/domain/gearing';
import {
  getFieldValue,
  getGearing,
  getSprocketTeeth,
  listGearRatios,
  SETUP_FIELDS,
} from '@outlap/domain/setup';
import { selectSessionLaps } from './laps';
import { selectRecord } from './records';
import { selectLatestCarSheet, selectSheet, selectTrackSessions } from './setups';
import { selectNewSheet } from './sheetCopies';
import {
  createVariantId,
  selectFieldValue,
  selectSavedSections,
  selectUnsavedChanges,
} from './sheetDrafts';

export const SHARED_VARIANT = 'shared';

const listFields = (pattern) => SETUP_FIELDS.filter((field) => pattern.test(field.path));
export const SHARED_FIELDS = listFields(/^gearing\.(revLimit|shiftRpm|tireCircumference)$/);
export const CANDIDATE_FIELDS = listFields(/^gearing\.(final|primary|gearCount|ratios|\w+Teeth)/);
const SHARED_PATHS = SHARED_FIELDS.map((field) => field.path);

const MAX_SEARCHED_SESSION_COUNT = 24;
const DEFAULT_SETTINGS = { names: ['A'], isFirstGearLaunchOnly: false };

export const getGearingSettingsName = (sessionId) => `gearing/${sessionId}`;

export const selectGearingSettings = (state, sessionId) =>
  state.local[getGearingSettingsName(sessionId)] ?? DEFAULT_SETTINGS;

/** A session without a sheet takes its inputs from the car's latest one. */
export function selectVariantId(state, sessionId, name) {
  const session = selectRecord(state, 'session', sessionId);
  const sheet = selectSheet(state, sessionId) ?? (session && selectLatestCarSheet(state, session));
  return createVariantId(sheet?.id ?? sessionId, `${sessionId}/${name}`);
}

/** Returns `{ path, newValue }` for every field that a candidate can vary. */
export function selectCandidateValues(state, sessionId, name) {
  const variantId = selectVariantId(state, sessionId, name);
  return CANDIDATE_FIELDS.map(({ path }) => ({
    path,
    newValue: selectFieldValue(state, variantId, path),
  }));
}

/** Returns a `getValue(path)` that reads the shared fields from the shared variant. */
function createSharedReader(state, sessionId, getOtherValue) {
  const sharedId = selectVariantId(state, sessionId, SHARED_VARIANT);
  return (path) =>
    SHARED_PATHS.includes(path) ? selectFieldValue(state, sharedId, path) : getOtherValue(path);
}

/**
 * Returns `{ name, gearing, teeth, isRatioAssumed, invalidInput }` for each candidate, as a new array.
 * `isRatioAssumed` marks one that says nothing about its gearbox, and runs with a single 1:1 gear.
 */
export function selectCandidates(state, sessionId) {
  return selectGearingSettings(state, sessionId).names.map((name) => {
    const variantId = selectVariantId(state, sessionId, name);
    const getValue = createSharedReader(state, sessionId, (path) =>
      selectFieldValue(state, variantId, path),
    );
    const gearing = getGearing(getValue);
    const teeth = getSprocketTeeth(getValue);
    const isRatioAssumed = !teeth && listGearRatios(getValue).length === 0;
    return { name, gearing, teeth, isRatioAssumed, invalidInput: findInvalidGearingInput(gearing) };
  });
}

/** Returns the gearing of the session's own sheet as a new object, or null when it is incomplete. */
export function selectFittedGearing(state, sessionId) {
  const sections = selectSavedSections(state, sessionId);
  const gearing = getGearing(
    createSharedReader(state, sessionId, (path) => getFieldValue(sections, path)),
  );
  return findInvalidGearingInput(gearing) ? null : gearing;
}

/** Returns the car's latest session at this track, up to `sessionId`, that has a lap trace. */
export function selectGearingSource(state, sessionId) {
  return selectTrackSessions(state, sessionId)
    .slice(0, MAX_SEARCHED_SESSION_COUNT)
    .find(({ id }) => selectSessionLaps(state, id).some((lap) => lap.traceKey));
}

/** Returns the target's sheet, or the payload that starts it from the car's latest sheet. */
export function selectTargetSheet(state, targetId) {
  const session = selectRecord(state, 'session', targetId);
  return (
    selectSheet(state, targetId) ??
    (session && selectNewSheet(state, session, selectLatestCarSheet(state, session)?.id))
  );
}

/**
 * Returns the changes that applying the candidate `name` makes to the sheet `targetId`. They include
 * the shared inputs that the user edited, because the candidate's rating depends on them.
 */
export function selectGearingChanges(state, { sessionId, name, targetId }) {
  const sections = selectTargetSheet(state, targetId)?.sections ?? {};
  const sharedId = selectVariantId(state, sessionId, SHARED_VARIANT);
  return [
    ...selectCandidateValues(state, sessionId, name),
    ...selectUnsavedChanges(state, sharedId),
  ]
    .map(({ path, newValue }) => ({ path, oldValue: getFieldValue(sections, path), newValue }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}
