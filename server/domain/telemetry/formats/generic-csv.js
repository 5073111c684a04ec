// Any delimited text with time, latitude and longitude columns.
import { openCsvTable, readCsvRows } from '../text/csv-table.js';
import { buildLog } from '../trace/build-log.js';
import { removeRepeatedFixes } from '../trace/select-rows.js';

export function* parseGenericCsv({ textFile }) {
  const rows = yield* readCsvRows(openCsvTable(textFile));
  removeRepeatedFixes(rows);
  return yield* buildLog(rows);
}
