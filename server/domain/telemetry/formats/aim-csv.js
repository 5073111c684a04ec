// AiM Race Studio 2 and 3 CSV export.
import { getPreambleValues, openCsvTable, readCsvRows } from '../text/csv-table.js';
import { parseDecimal } from '../text/numbers.js';
import { buildLog } from '../trace/build-log.js';
import { listMarkedLaps, readBeaconMarkers } from './beacon-markers.js';

const DURATION_TOLERANCE_MS = 1000;

export function* parseAimCsv({ textFile }) {
  const table = openCsvTable(textFile);
  const getValue = (...keys) => getPreambleValues(table, ...keys)[0];
  const markers = readBeaconMarkers(table);
  const rows = yield* readCsvRows(table, { lapNumbers: null });

  // A last marker at the end of the recording is not a crossing.
  const durationMs = parseDecimal(getValue('duration')) * 1000;
  const isLastMarkerCrossing = durationMs - markers.at(-1) > DURATION_TOLERANCE_MS;
  const crossings = isLastMarkerCrossing ? markers : markers.slice(0, -1);

  return yield* buildLog({
    ...rows,
    statedLaps: listMarkedLaps(crossings, rows.times[0]),
    trackName: getValue('venue') ?? getValue('session'),
    driverName: getValue('racer', 'user'),
    vehicleName: getValue('vehicle'),
  });
}
