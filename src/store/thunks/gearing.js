import { calculateIdealFinalDrive, CANDIDATE_NAMES } from '@outlap/domain/gearing';
import {
  getGearingSettingsName,
  selectCandidates,
  selectCandidateValues,
  selectGearingChanges,
  selectGearingSettings,
  selectTargetSheet,
  selectVariantId,
} from '../selectors/gearing';
import { selectSheet, selectSheetTitle } from '../selectors/setups';
import { saveEdits } from './edits';
import { saveLocalValue } from './localValues';
import { createSessionThunk } from './sessionThunk';
import { discardDraft, editDraft } from './sheetDrafts';
import { createSheetUpdate } from './sheets';

const FINAL_DRIVE_STEP = 0.1;

export const saveGearingSettings = createSessionThunk(
  ({ dispatch, getState }, sessionId, values) => {
    const settings = { ...selectGearingSettings(getState(), sessionId), ...values };
    return dispatch(saveLocalValue(getGearingSettingsName(sessionId), settings));
  },
);

/** Proposes the drive that fits `topSpeedKph` best, or the next shorter one that is not yet listed. */
function proposeDrive({ gearing, teeth }, candidates, topSpeedKph) {
  const idealFinalDrive = calculateIdealFinalDrive(gearing, topSpeedKph);
  const [path, idealValue, step] = teeth
    ? ['gearing.drivenTeeth', Math.round(idealFinalDrive * teeth[0]), 1]
    : ['gearing.finalDrive', idealFinalDrive, FINAL_DRIVE_STEP];
  const listedValues = candidates.map((other) => other.teeth?.[1] ?? other.gearing.finalDrive);
  const newValue = CANDIDATE_NAMES.map((_name, index) =>
    Number((idealValue + index * step).toFixed(2)),
  ).find((value) => !listedValues.includes(value));
  return { path, newValue };
}

/** Adds a variation of the candidate `sourceName`, and resolves to its name. */
export const addCandidate = createSessionThunk(
  async (scope, sessionId, sourceName, topSpeedKph) => {
    const state = scope.getState();
    const { names } = selectGearingSettings(state, sessionId);
    const candidates = selectCandidates(state, sessionId);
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
  },
);

export const removeCandidate = createSessionThunk(
  async ({ dispatch, getState }, sessionId, name) => {
    const names = selectGearingSettings(getState(), sessionId).names.filter(
      (otherName) => otherName !== name,
    );
    await dispatch(saveGearingSettings(sessionId, { names }));
    await dispatch(discardDraft(selectVariantId(getState(), sessionId, name)));
  },
);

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
