// Options for SelectSheet and SelectField.
import { sortSessions } from '@outlap/domain/schedule';
import { createSelector } from '@reduxjs/toolkit';
import { getSessionName } from '../../config/labels';
import { selectRecord, selectRecords } from '../../store/selectors/records';
import { selectSheet } from '../../store/selectors/setups';
import { formatDay, joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';

function createOption({ id, name, session, event, car }) {
  return {
    value: id,
    label: joinParts(formatCarLabel(car), session ? getSessionName(session) : name || 'Baseline'),
    subtitle: event
      ? joinParts(event.name, formatDay(session.gridTime, event.timezone))
      : 'Baseline',
  };
}

/** Describes a baseline, or a session with or without a sheet, as a new object. */
export function selectSheetOption(state, id) {
  const session = selectRecord(state, 'session', id);
  const sheet = selectSheet(state, id);
  const event = selectRecord(state, 'event', session?.eventId);
  const car = selectRecord(state, 'car', (session ?? sheet)?.carId);
  return createOption({ id, name: sheet?.name, session, event, car });
}

/** Returns every baseline, and then every session's sheet, latest first. */
export const selectSheetOptions = createSelector(
  ['setupSheet', 'session', 'event', 'car'].map(
    (entity) => (state) => selectRecords(state, entity),
  ),
  (sheets, sessions, events, cars) => {
    const findRecord = (records, id) => records.find((record) => record.id === id);
    const sheetIds = new Set(sheets.map((sheet) => sheet.id));
    const baselineOptions = sheets
      .filter((sheet) => sheet.isBaseline)
      .map(({ id, name, carId }) => createOption({ id, name, car: findRecord(cars, carId) }))
      .sort((a, b) => a.label.localeCompare(b.label));
    const sessionOptions = sortSessions(sessions.filter(({ id }) => sheetIds.has(id)))
      .reverse()
      .map((session) =>
        createOption({
          id: session.id,
          session,
          event: findRecord(events, session.eventId),
          car: findRecord(cars, session.carId),
        }),
      );
    return [...baselineOptions, ...sessionOptions];
  },
);

/** Returns the sessions that have a car: those from `time` on, and then the earlier ones. */
export function selectSessionOptions(state, time) {
  const sessions = sortSessions(selectRecords(state, 'session').filter((session) => session.carId));
  return [
    ...sessions.filter((session) => session.gridTime >= time),
    ...sessions.filter((session) => session.gridTime < time).reverse(),
  ].map(({ id }) => selectSheetOption(state, id));
}
