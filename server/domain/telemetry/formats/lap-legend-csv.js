// Lap Legend CSV export.
import { getCommentValue, openCsvTable, readCsvRows } from '../text/csv-table.js';
import { buildLog } from '../trace/build-log.js';

export function* parseLapLegendCsv({ textFile }) {
  const table = openCsvTable(textFile);
  const rows = yield* readCsvRows(table);
  return yield* buildLog({ ...rows, trackName: getCommentValue(table, 'Track') });
}
