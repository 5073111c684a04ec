// Harry's LapTimer CSV. It holds timed laps only, each with its own clock.
import { openCsvTable } from '../text/csv-table.js';
import { findColumn, readTraceColumns, requireColumn } from '../text/table.js';
import { DAY_MS, HOUR_MS, parseClockTime } from '../text/times.js';
import { buildLog } from '../trace/build-log.js';
import { assertLapCount } from '../trace/stated-laps.js';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
// A spreadsheet rounds TIME, so a lap can seem to start before the previous one ends.
const MAX_ROUNDING_MS = 1000;

/** Reads `08-OCT-16`. A date that a spreadsheet has respelled is ambiguous, and gives NaN. */
function parseDate(text) {
  const [, day, month, year] = /^(\d\d?)-([a-z]{3})-(?:20)?(\d\d)$/i.exec(text) ?? [];
  const monthIndex = MONTHS.indexOf(month?.toLowerCase());
  return monthIndex < 0 ? NaN : Date.UTC(2000 + Number(year), monthIndex, day);
}

/** Returns the first time at or after `earliestMs` at which a clock of `periodMs` shows `clockMs`. */
function findLapStartMs(clockMs, earliestMs, periodMs) {
  const periodCount = Math.max(0, Math.ceil((earliestMs - MAX_ROUNDING_MS - clockMs) / periodMs));
  return Math.max(earliestMs, clockMs + periodCount * periodMs);
}

/** DATE stays the same when a lap crosses midnight, so rows are timed from their lap's start. */
function timeRows({ lapIndexes, dates, clockTimes, lapSeconds }, periodMs) {
  const times = new Float64Array(lapIndexes.length).fill(NaN);
  const statedLaps = [];
  let midnightMs = dates?.find((dateMs) => dateMs > DAY_MS) ?? 0;
  let lap = { lapIndex: NaN, endMs: 0 };
  for (let index = 0; index < times.length; index += 1) {
    const elapsedMs = Math.round(lapSeconds[index] * 1000);
    if (Number.isNaN(lapIndexes[index] + elapsedMs)) {
      continue;
    }
    if (lapIndexes[index] !== lap.lapIndex) {
      midnightMs = dates?.[index] > DAY_MS ? dates[index] : midnightMs;
      const clockMs = midnightMs + (clockTimes[index] - elapsedMs || 0);
      lap = { lapIndex: lapIndexes[index], startMs: findLapStartMs(clockMs, lap.endMs, periodMs) };
    } else if (statedLaps[statedLaps.length - 1] !== lap) {
      // A single row, such as a spreadsheet's totals, is not a lap.
      assertLapCount(statedLaps.push(lap));
    }
    lap.endMs = lap.startMs + elapsedMs;
    times[index] = lap.endMs;
  }
  return { times, statedLaps };
}

export function* parseHarrysCsv({ textFile }) {
  const table = openCsvTable(textFile);
  const { columns, sampleRows } = table;
  const dateColumn = findColumn(columns, [/^date$/]);
  const clockColumn = requireColumn(columns, [/^time$/], 'TIME');
  const rows = yield* readTraceColumns(table, {
    lapIndexes: { ...requireColumn(columns, [/^lapindex$/], 'LAPINDEX'), isRequired: true },
    lapSeconds: { ...requireColumn(columns, [/^timelap$/], 'TIME_LAP'), isRequired: true },
    dates: dateColumn && { ...dateColumn, parseText: parseDate },
    clockTimes: { ...clockColumn, parseText: parseClockTime },
  });
  const hasHours = /:.*:/.test(sampleRows[0]?.[clockColumn.index]);

  return yield* buildLog({
    ...rows,
    ...timeRows(rows, hasHours ? DAY_MS : HOUR_MS),
    unixOffsetMs: hasHours ? 0 : undefined,
  });
}
