import { getMemberName } from '../../config/labels';
import { selectRecord, selectTeam } from './records';
import { selectHiddenFieldPaths, selectTeamFields } from './setupFields';
import {
  selectPreviousSheet,
  selectSessionChanges,
  selectSheet,
  selectSheetName,
  selectSheetTitle,
} from './setups';
import { selectSafetyState } from './sheetSafety';

/** Collects everything that createSheetPdf prints. */
export function selectSheetPdfData(state, sheetId) {
  const sheet = selectSheet(state, sheetId);
  const session = selectRecord(state, 'session', sheetId);
  const previousSheet = selectPreviousSheet(state, sheetId);
  const getName = (memberId) => memberId && getMemberName(selectRecord(state, 'member', memberId));
  return {
    sheet,
    session,
    name: selectSheetName(state, sheetId),
    teamName: selectTeam(state).name,
    car: selectRecord(state, 'car', sheet.carId),
    event: selectRecord(state, 'event', session?.eventId),
    driverName: getName(session?.driverMemberId),
    signerName: getName(sheet.safetySignedBy),
    safetyState: selectSafetyState(state, sheetId),
    changes: selectSessionChanges(state, sheetId),
    changesSince: previousSheet
      ? selectSheetTitle(state, previousSheet.id, sheetId)
      : sheet.baselineName,
    teamFields: selectTeamFields(state),
    hiddenPaths: selectHiddenFieldPaths(state),
    units: state.preferences.units,
  };
}
