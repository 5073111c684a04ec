import { getVisibilityId, listCarMoveChanges } from '@outlap/domain/setup';
import { selectRecord } from '../selectors/records';
import { selectCarSheets, selectLatestCarSheet, selectSheet } from '../selectors/setups';
import { selectCopy, selectNewSheet } from '../selectors/sheetCopies';
import { createRecord, saveEdits } from './edits';
import { createSessionThunk } from './sessionThunk';

/** Returns the edit that logs each of `changes` with `reason`, and writes the other `values`. */
export function createSheetUpdate({ adapters }, sheetId, { changes, reason, ...values }) {
  const at = new Date(adapters.clock.now()).toISOString();
  const loggedChanges = changes.map((change) => ({
    ...change,
    id: adapters.createId(),
    reason,
    at,
  }));
  const payload = { ...values, changes: loggedChanges };
  return { entity: 'setupSheet', op: 'update', entityId: sheetId, payload };
}

/** Takes the arguments of createSheetUpdate. */
export const updateSheet = createSessionThunk((scope, sheetId, update) =>
  scope.dispatch(saveEdits([createSheetUpdate(scope, sheetId, update)])),
);

export const startSheet = createSessionThunk(({ dispatch, getState }, session, sourceId) =>
  dispatch(createRecord('setupSheet', selectNewSheet(getState(), session, sourceId), session.id)),
);

/** Resolves to the baseline's ID. Without `sourceId`, the baseline is empty. */
export const createBaseline = createSessionThunk((scope, { carId, name, sourceId }) => {
  const state = scope.getState();
  const { sections = {} } = selectCopy(state, sourceId, carId, selectCarSheets(state, carId)[0]);
  return scope.dispatch(createRecord('setupSheet', { carId, name, isBaseline: true, sections }));
});

/** Gives a session's sheet to the car that the session has now. */
export const moveSheetToSessionCar = createSessionThunk(({ dispatch, getState }, session) => {
  const state = getState();
  const carSheet = selectLatestCarSheet(state, session);
  const { baselineId, baselineName, baselineSections } = carSheet
    ? selectCopy(state, carSheet.id, session.carId)
    : { baselineId: null, baselineName: '', baselineSections: null };
  return dispatch(
    updateSheet(session.id, {
      carId: session.carId,
      baselineId,
      baselineName,
      baselineSections,
      changes: listCarMoveChanges(
        selectSheet(state, session.id).sections,
        carSheet?.sections ?? {},
      ),
      reason: `Moved to No. ${selectRecord(state, 'car', session.carId).number}`,
    }),
  );
});

export const setFieldHidden = (path, isHidden) =>
  createRecord('setupFieldVisibility', { path, isHidden }, getVisibilityId(path));
