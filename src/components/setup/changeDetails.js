import { getMemberName } from '../../config/labels';
import { selectRecord } from '../../store/selectors/records';
import {
  selectChangeLog,
  selectRecentSheets,
  selectSheetTitle,
} from '../../store/selectors/setups';
import { formatDateTime, formatDay, formatTime, joinParts } from '../../utils/format';

/** Returns `{ name, timeText }`. The time has its day unless that is the day of the session. */
export function selectChangeAuthor(state, { sheetId, memberId, at }, timezone) {
  const gridTime = selectRecord(state, 'session', sheetId)?.gridTime;
  const isSessionDay = gridTime && formatDay(gridTime, timezone) === formatDay(at, timezone);
  return {
    name: getMemberName(selectRecord(state, 'member', memberId)),
    timeText: (isSessionDay ? formatTime : formatDateTime)(at, timezone),
  };
}

/** Returns `Rina Endo · 12:41`. */
export function selectChangeAuthorText(state, change, timezone) {
  const { name, timeText } = selectChangeAuthor(state, change, timezone);
  return joinParts(name, timeText);
}

/** Returns a change's author, time and reason, and marks a queued one, whose `version` is 0. */
export function selectChangeDetail(state, change, timezone) {
  const author = selectChangeAuthorText(state, change, timezone);
  return joinParts(author, change.reason, change.version === 0 && 'Waiting to sync');
}

/** Returns who set a difference's new value and why, on this sheet or on one that it descends from. */
export function selectDifferenceDetail(state, sheetId, { path, newValue }, timezone) {
  const change = [sheetId, ...selectRecentSheets(state, sheetId).map((sheet) => sheet.id)]
    .flatMap((id) => selectChangeLog(state, id))
    .find((entry) => entry.path === path && entry.newValue === newValue);
  if (!change) {
    return undefined;
  }
  return change.sheetId === sheetId
    ? selectChangeDetail(state, change, timezone)
    : joinParts(`Since ${selectSheetTitle(state, change.sheetId, sheetId)}`, change.reason);
}
