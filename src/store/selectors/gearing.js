// Each candidate is a variant (see sheetDrafts.js) of the sheet that the session ran with. One more
// variant holds the inputs that all candidates share.
import { findInvalidGearingInput } from '@outlap/domain/gearing';
import { getFieldValue, getGearing, SETUP_FIELDS } from '@outlap/domain/setup';
import { selectRecord } from './records';
import { selectLatestCarSheet, selectSheet } from './setups';
import { selectNewSheet } from './sheetCopies';
import { createVariantId, selectFieldValue, selectSavedSections } from './sheetDrafts';

export const SHARED_VARIANT = 'shared';

const listFields = (pattern) => SETUP_FIELDS.filter((field) => pattern.test(field.path));
export const SHARED_FIELDS = listFields(/^gearing\.(revLimit|shiftRpm|tireCircumference)$/);
export const CANDIDATE_FIELDS = listFields(/^gearing\.(final|primary|gearCount|ratios|\w+Teeth)/);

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

/**
 * Returns `{ candidates: [{ name, gearing, teeth, invalidInput }], fittedGearing }` as a new object.
 * `fittedGearing` is null unless the session's own sheet says what was on the car.
 */
export function selectGearingInputs(state, sessionId) {
  const sharedId = selectVariantId(state, sessionId, SHARED_VARIANT);
  const addSharedValues = (getValue) => (path) =>
    SHARED_FIELDS.some((field) => field.path === path)
      ? selectFieldValue(state, sharedId, path)
      : getValue(path);

  const candidates = selectGearingSettings(state, sessionId).names.map((name) => {
    const variantId = selectVariantId(state, sessionId, name);
    const getValue = addSharedValues((path) => selectFieldValue(state, variantId, path));
    const gearing = getGearing(getValue);
    const teeth = [getValue('gearing.driveTeeth'), getValue('gearing.drivenTeeth')];
    return {
      name,
      gearing,
      teeth: teeth.every((count) => count > 0) ? teeth : null,
      invalidInput: findInvalidGearingInput(gearing),
    };
  });

  const sections = selectSavedSections(state, sessionId);
  const fittedGearing = getGearing(addSharedValues((path) => getFieldValue(sections, path)));
  return {
    candidates,
    fittedGearing: findInvalidGearingInput(fittedGearing) ? null : fittedGearing,
  };
}

/** Returns the target's sheet, or the payload that starts it from the car's latest sheet. */
export function selectTargetSheet(state, targetId) {
  const session = selectRecord(state, 'session', targetId);
  return (
    selectSheet(state, targetId) ??
    (session && selectNewSheet(state, session, selectLatestCarSheet(state, session)?.id))
  );
}

/** Returns the changes that applying the candidate `name` makes to the sheet `targetId`. */
export function selectGearingChanges(state, { sessionId, name, targetId }) {
  const sections = selectTargetSheet(state, targetId)?.sections ?? {};
  return selectCandidateValues(state, sessionId, name)
    .map((value) => ({ ...value, oldValue: getFieldValue(sections, value.path) }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}
