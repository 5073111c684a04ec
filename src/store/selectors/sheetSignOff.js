import { hashSignedContent, isSignedPath, reviewChecklist } from '@outlap/domain/setup';
import { selectRecord } from './records';
import { selectHasCarChanged, selectSafetyState, selectSheet } from './setups';
import { selectDraftedSections, selectUnsavedChanges } from './sheetDrafts';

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
