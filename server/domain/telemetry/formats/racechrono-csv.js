// RaceChrono CSV export, versions 1 to 3. The app inserts a row at each crossing, so the changes of
// its lap number give its own lap times.
import { getPreambleValues, openCsvTable, readCsvRows } from '../text/csv-table.js';
import { unwrapClockTimes } from '../text/times.js';
import { buildLog } from '../trace/build-log.js';
import { listLapsByNumber } from '../trace/stated-laps.js';

export function* parseRaceChronoCsv({ textFile }) {
  const table = openCsvTable(textFile);
  const rows = yield* readCsvRows(table);
  // Version 1 counts seconds since UTC midnight. Unix times pass through unchanged.
  unwrapClockTimes(rows.times);

  return yield* buildLog({
    ...rows,
    statedLaps: rows.lapNumbers && listLapsByNumber(rows.times, rows.lapNumbers),
    trackName: getPreambleValues(table, 'trackname')[0],
    driverName: getPreambleValues(table, 'drivername')[0],
  });
}
