import { calculateIdealFinalDrive, CANDIDATE_NAMES } from '@outlap/domain/gearing';
import { getFieldValue } from '@outlap/domain/setup';
import {
  getGearingSettingsName,
  selectCandidateValues,
  selectGearingInputs,
  selectGearingSettings,
  selectVariantId,
} from '../selectors/gearing';
import { selectRecord } from '../selectors/records';
import { selectLatestCarSheet, selectSheet, selectSheetTitle } from '../selectors/setups';
import { saveEdits } from './edits';
import { saveLocalValue } from './localValues';
import { createSessionThunk } from './sessionThunk';
import { discardDraft, editDraft } from './sheetDrafts';
import { createSheetUpdate, selectNewSheet } from './sheets';

const FINAL_DRIVE_STEP = 0.1;

export const saveGearingSettings = createSessionThunk(({ dispatch, getState }, sessionId, values) => {
  const settings = { ...selectGearingSettings(getState(), sessionId), ...values };
  return dispatch(saveLocalValue(getGearingSettingsName(sessionId), settings));
});

/** Proposes the drive that fits `topSpeedKph` best, or the next shorter one that is not yet listed. */
function proposeDrive({ gearing, teeth }, candidates, topSpeedKph) {
  const idealFinalDrive = calculateIdealFinalDrive(gearing, topSpeedKph);
  const [path, idealValue, step] = teeth
    ? ['gearing.drivenTeeth', Math.round(idealFinalDrive * teeth[0]), 1]
    : ['gearing.finalDrive', idealFinalDrive, FINAL_DRIVE_STEP];
  const listedValues = candidates.map((listed) => listed.teeth?.[1] ?? listed.gearing.finalDrive);
  const newValue = CANDIDATE_NAMES.map((_name, index) =>
    Number((idealValue + index * step).toFixed(2)),
  ).find((value) => !listedValues.includes(value));
  return { path, newValue };
}

/** Adds a variation of the candidate `sourceName`, and resolves to its name. */
export const addCandidate = createSessionThunk(async (scope, sessionId, sourceName, topSpeedKph) => {
  const state = scope.getState();
  const { names } = selectGearingSettings(state, sessionId);
  const { candidates } = selectGearingInputs(state, sessionId);
  const source = candidates.find((candidate) => candidate.name === sourceName);
  const name = CANDIDATE_NAMES.find((candidateName) => !names.includes(candidateName));
  const canPropose = !source.invalidInput && topSpeedKph > 0;
  const edits = [
    ...selectCandidateValues(state, sessionId, sourceName),
    ...(canPropose ? [proposeDrive(source, candidates, topSpeedKph)] : []),
  ];
  await scope.dispatch(editDraft(selectVariantId(state, sessionId, name), edits));
  await scope.dispatch(saveGearingSettings(sessionId, { names: [...names, name].sort() }));
  return name;
});

export const removeCandidate = createSessionThunk(async ({ dispatch, getState }, sessionId, name) => {
  const names = selectGearingSettings(getState(), sessionId).names.filter((kept) => kept !== name);
  await dispatch(saveGearingSettings(sessionId, { names }));
  await dispatch(discardDraft(selectVariantId(getState(), sessionId, name)));
});

/** Returns the target's sheet, or the payload that starts it from the car's latest sheet. */
function selectTargetSheet(state, targetId) {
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

/** Writes a candidate's ratios as tracked changes. A session without a sheet gets one first. */
export const applyCandidate = createSessionThunk((scope, application) => {
  const state = scope.getState();
  const { sessionId, targetId } = application;
  const update = createSheetUpdate(scope, targetId, {
    changes: selectGearingChanges(state, application),
    reason: `Gearing from ${selectSheetTitle(state, sessionId, targetId)}`,
  });
  const create = { ...update, op: 'create', payload: selectTargetSheet(state, targetId) };
  return scope.dispatch(saveEdits(selectSheet(state, targetId) ? [update] : [create, update]));
});
