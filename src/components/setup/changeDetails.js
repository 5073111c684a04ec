import { getMemberName } from '../../config/labels';
import { selectRecord } from '../../store/selectors/records';
import {
  selectChangeLog,
  selectRecentSheets,
  selectSheetTitle,
} from '../../store/selectors/setups';
import { formatDay, formatTime, joinParts } from '../../utils/format';

/** Returns `Rina Endo · 12:41`, with the day unless the change is from the day of its session. */
export function selectChangeAuthorText(state, { sheetId, memberId, at }, timezone) {
  const gridTime = selectRecord(state, 'session', sheetId)?.gridTime;
  const day = formatDay(at, timezone);
  const isSessionDay = gridTime && formatDay(gridTime, timezone) === day;
  const time = `${isSessionDay ? '' : `${day}, `}${formatTime(at, timezone)}`;
  return joinParts(getMemberName(selectRecord(state, 'member', memberId)), time);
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
