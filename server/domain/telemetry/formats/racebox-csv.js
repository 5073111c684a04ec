// RaceBox CSV export. Its speed column states no unit, so buildLog infers it.
import { getPreambleValues, openCsvTable, readCsvRows } from '../text/csv-table.js';
import { buildLog } from '../trace/build-log.js';

export function* parseRaceBoxCsv({ textFile }) {
  const table = openCsvTable(textFile);
  const rows = yield* readCsvRows(table);
  return yield* buildLog({ ...rows, trackName: getPreambleValues(table, 'track')[0] });
}
