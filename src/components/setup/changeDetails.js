import { getMemberName } from '../../config/labels';
import { selectRecord } from '../../store/selectors/records';
import {
  selectChangeLog,
  selectEarlierSheets,
  selectSheetTitle,
} from '../../store/selectors/setups';
import { formatDay, formatTime, joinParts } from '../../utils/format';

const MAX_SEARCHED_SHEET_COUNT = 12;

/** Returns `Rina Endo · 12:41`, with the day unless the change is from the day of its session. */
export function selectChangeAuthorText(state, { sheetId, memberId, at }, timezone) {
  const gridTime = selectRecord(state, 'session', sheetId)?.gridTime;
  const day = formatDay(at, timezone);
  const isSessionDay = gridTime && formatDay(gridTime, timezone) === day;
  const time = `${isSessionDay ? '' : `${day}, `}${formatTime(at, timezone)}`;
  return joinParts(getMemberName(selectRecord(state, 'member', memberId)), time);
}

/** Says who set a difference's new value and why, on this sheet or on one that it descends from. */
export function selectDifferenceDetail(state, sheetId, { path, newValue }, timezone) {
  const earlierSheets = selectEarlierSheets(state, sheetId).slice(0, MAX_SEARCHED_SHEET_COUNT);
  const change = [sheetId, ...earlierSheets.map((sheet) => sheet.id)]
    .flatMap((id) => selectChangeLog(state, id))
    .find((entry) => entry.path === path && entry.newValue === newValue);
  if (!change) {
    return undefined;
  }
  const origin =
    change.sheetId === sheetId
      ? selectChangeAuthorText(state, change, timezone)
      : `Since ${selectSheetTitle(state, change.sheetId, sheetId)}`;
  return joinParts(origin, change.reason);
}
