// Options for SelectSheet and SelectField. Each selector returns a new array: use `isJsonEqual`.
import { compareSessions } from '@outlap/domain/schedule';
import { selectRecord, selectRecords } from '../../store/selectors/records';
import { selectSheet, selectSheetName } from '../../store/selectors/setups';
import { formatDay, joinParts } from '../../utils/format';

/** Describes a baseline, or a session with or without a sheet. */
export function selectSheetOption(state, id) {
  const session = selectRecord(state, 'session', id);
  const event = selectRecord(state, 'event', session?.eventId);
  const car = selectRecord(state, 'car', (session ?? selectSheet(state, id))?.carId);
  return {
    value: id,
    label: joinParts(car && `No. ${car.number}`, selectSheetName(state, id)),
    subtitle: event ? joinParts(event.name, formatDay(session.gridTime, event.timezone)) : 'Baseline',
  };
}

const listSessions = (state) => [...selectRecords(state, 'session')].sort(compareSessions);

/** Returns every baseline, and then every session's sheet, latest first. */
export function selectSheetOptions(state) {
  const baselines = selectRecords(state, 'setupSheet').filter((sheet) => sheet.isBaseline);
  const sessions = listSessions(state).filter((session) => selectSheet(state, session.id));
  return [
    ...baselines
      .map(({ id }) => selectSheetOption(state, id))
      .sort((a, b) => a.label.localeCompare(b.label)),
    ...sessions.reverse().map(({ id }) => selectSheetOption(state, id)),
  ];
}

/** Returns the sessions that have a car: those from `time` on, and then the earlier ones. */
export function selectSessionOptions(state, time) {
  const sessions = listSessions(state).filter((session) => session.carId);
  return [
    ...sessions.filter((session) => session.gridTime >= time),
    ...sessions.filter((session) => session.gridTime < time).reverse(),
  ].map(({ id }) => selectSheetOption(state, id));
}
