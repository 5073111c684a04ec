// Alfano 6 CSV export. It repeats each fix at 100 Hz, and states a lap only in the lap's first row.
import { openCsvTable, readCsvRows } from '../text/csv-table.js';
import { findColumn } from '../text/table.js';
import { parseClockTime } from '../text/times.js';
import { buildLog } from '../trace/build-log.js';
import { removeRepeatedFixes } from '../trace/select-rows.js';
import { assertLapCount } from '../trace/stated-laps.js';

const MAX_MISREAD_RPM = 30;

function listStatedLaps({ times, lapSeconds = [] }) {
  const laps = [];
  lapSeconds.forEach((seconds, index) => {
    if (seconds > 0) {
      assertLapCount(laps.length);
      laps.push({ startMs: times[index], endMs: times[index] + Math.round(seconds * 1000) });
    }
  });
  return laps;
}

/** Alfano groups the digits of whole rpm, and `4,120` reads as 4.12 where the comma is decimal. */
function restoreThousands({ values }) {
  values.forEach((rpm, index) => {
    values[index] = rpm < MAX_MISREAD_RPM ? Math.round(rpm * 1000) : rpm;
  });
}

export function* parseAlfanoCsv({ textFile }) {
  const table = openCsvTable(textFile);
  const lapTimeColumn = findColumn(table.columns, [/^timelap$/]);
  const parseText = (text) => parseClockTime(text) / 1000;
  const rows = yield* readCsvRows(table, {
    lapNumbers: null,
    lapSeconds: lapTimeColumn && { ...lapTimeColumn, parseText },
  });
  rows.channels.filter(({ role }) => role === 'rpm').forEach(restoreThousands);
  if (rows.latitudes) {
    removeRepeatedFixes(rows);
  }
  return yield* buildLog({ ...rows, statedLaps: listStatedLaps(rows) });
}
