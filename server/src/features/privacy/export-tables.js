import { getFieldValue, listFieldPaths } from '@outlap/domain/setup';
import { createCsv } from '../../csv.js';

const SESSION_COLUMNS = ['event', 'track', 'session', 'gridTime', 'carNumber', 'driver'];

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

/** Returns a function that gives the SESSION_COLUMNS of a session, or of a car without one. */
function createSessionDescriber(records) {
  const [sessions, events, cars, members] = ['session', 'event', 'car', 'member'].map((entity) =>
    indexById(records[entity]),
  );
  return (sessionId, carId) => {
    const session = sessions.get(sessionId);
    const event = events.get(session?.eventId);
    return [
      event?.name,
      event?.track,
      session?.name || session?.type,
      session?.gridTime,
      cars.get(carId ?? session?.carId)?.number,
      members.get(session?.driverMemberId)?.displayName,
    ];
  };
}

/** One row per sheet and one column per field path, in the stored metric units. */
export function createSetupsCsv(records) {
  const describeSession = createSessionDescriber(records);
  const sheets = records.setupSheet;
  const paths = [...new Set(sheets.flatMap((sheet) => listFieldPaths(sheet.sections)))].sort();
  return createCsv(
    [...SESSION_COLUMNS, 'sheetName', 'isBaseline', ...paths],
    sheets.map((sheet) => [
      ...describeSession(sheet.sessionId, sheet.carId),
      sheet.name,
      sheet.isBaseline,
      ...paths.map((path) => getFieldValue(sheet.sections, path)),
    ]),
  );
}

export function createLapsCsv(records) {
  const describeSession = createSessionDescriber(records);
  const lapColumns = ['number', 'type', 'timeMs', 'maxSpeedKph', 'isExcluded'];
  const laps = records.lap.toSorted(
    (a, b) => a.telemetryFileId.localeCompare(b.telemetryFileId) || a.number - b.number,
  );
  return createCsv(
    [...SESSION_COLUMNS, ...lapColumns],
    laps.map((lap) => [...describeSession(lap.sessionId), ...lapColumns.map((name) => lap[name])]),
  );
}
