// Options for SelectSheet and SelectField.
import { getEndMs, sortSessions } from '@outlap/domain/schedule';
import { createSelector } from '@reduxjs/toolkit';
import { getSessionName } from '../../config/labels';
import { selectRecord, selectRecords } from '../../store/selectors/records';
import { selectSheet } from '../../store/selectors/setups';
import { formatDay, joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';

// Formatting a day in its timezone is slow, and a list can hold many seasons.
const MAX_DATED_OPTION_COUNT = 60;

export const compareLabels = (a, b) => a.label.localeCompare(b.label);

/** Without `hasDay`, a session shows its year, which needs no timezone conversion. */
function createOption({ id, name, session, event, car, hasDay = true }) {
  const dateText =
    event && (hasDay ? formatDay(session.gridTime, event.timezone) : event.startDate.slice(0, 4));
  return {
    value: id,
    label: joinParts(formatCarLabel(car), session ? getSessionName(session) : name || 'Baseline'),
    subtitle: event ? joinParts(event.name, dateText) : 'Baseline',
  };
}

function listSessionOptions(sessions, events, cars) {
  const [eventsById, carsById] = [events, cars].map(
    (records) => new Map(records.map((record) => [record.id, record])),
  );
  return sessions.map((session, index) =>
    createOption({
      id: session.id,
      session,
      event: eventsById.get(session.eventId),
      car: carsById.get(session.carId),
      hasDay: index < MAX_DATED_OPTION_COUNT,
    }),
  );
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
    const sheetIds = new Set(sheets.map((sheet) => sheet.id));
    const baselineOptions = sheets
      .filter((sheet) => sheet.isBaseline)
      .map(({ id, name, carId }) =>
        createOption({ id, name, car: cars.find((car) => car.id === carId) }),
      )
      .sort(compareLabels);
    const sheetSessions = sortSessions(sessions.filter(({ id }) => sheetIds.has(id))).reverse();
    return [...baselineOptions, ...listSessionOptions(sheetSessions, events, cars)];
  },
);

/**
 * Returns the sessions that have not ended, then the other active cars (`isCar`) for a new baseline,
 * and then the ended sessions, latest first.
 */
export function selectCopyTargetOptions(state, { sheetId, nowMs, includesBaselines }) {
  const sessions = sortSessions(
    selectRecords(state, 'session').filter(({ id, carId }) => carId && id !== sheetId),
  );
  const hasEnded = (session) => getEndMs(session) < nowMs;
  const [events, cars] = ['event', 'car'].map((entity) => selectRecords(state, entity));
  const carOptions = cars
    .filter((car) => includesBaselines && !car.isRetired)
    .filter((car) => car.id !== selectSheet(state, sheetId).carId)
    .map((car) => ({
      value: car.id,
      label: joinParts(formatCarLabel(car), 'New baseline'),
      subtitle: car.name,
      isCar: true,
    }));
  return [
    ...listSessionOptions(
      sessions.filter((session) => !hasEnded(session)),
      events,
      cars,
    ),
    ...carOptions.sort(compareLabels),
    ...listSessionOptions(sessions.filter(hasEnded).reverse(), events, cars),
  ];
}
