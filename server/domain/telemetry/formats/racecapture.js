// Autosport Labs RaceCapture: sparse rows under a header of `"Name"|"unit"|…` descriptors.
import { chooseSeparator, splitCsvLine } from '../text/csv-table.js';
import {
  createTable,
  describeColumn,
  findColumn,
  readTraceColumns,
  requireColumn,
  SAMPLE_ROW_COUNT,
} from '../text/table.js';
import { convertToMilliseconds, decodePackedTimes } from '../text/times.js';
import { buildLog } from '../trace/build-log.js';
import { assertLapCount, listLapsByNumber, positionReportedLaps } from '../trace/stated-laps.js';

export const RACECAPTURE_HEADER = /^#?"?\w[^|,;]*\|"+[^|]*\|/;
// LapTime holds minutes, even when its unit says seconds.
const MS_PER_LAP_TIME_UNIT = 60_000;

/** The header is not valid CSV: quotes open and close anywhere in a cell. */
function splitDescriptors(line, separator) {
  const descriptors = [''];
  let isQuoted = false;
  for (const character of line) {
    if (character === '"') {
      isQuoted = !isQuoted;
    } else if (character === separator && !isQuoted) {
      descriptors.push('');
    } else {
      descriptors[descriptors.length - 1] += character;
    }
  }
  return descriptors;
}

function openTable(textFile) {
  const { headLines } = textFile;
  const separator = chooseSeparator(headLines);
  const headerIndex = headLines.findIndex((line) => RACECAPTURE_HEADER.test(line));
  const descriptors = splitDescriptors(headLines[headerIndex], separator);
  return createTable(textFile, {
    separator,
    headerLineCount: headerIndex + 1,
    columns: descriptors.map((descriptor, index) => {
      const [label, unit] = descriptor.split('|');
      return describeColumn(label, index, { unit });
    }),
    sampleRows: headLines
      .slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT)
      .map((line) => splitCsvLine(line, separator)),
  });
}

/** Carries the last value of a sparse column forward, in place. */
function fillForward(values) {
  let lastValue = values.find(Number.isFinite);
  for (let index = 0; index < values.length; index += 1) {
    lastValue = Number.isNaN(values[index]) ? lastValue : values[index];
    values[index] = lastValue;
  }
  return values;
}

function listStatedLaps({ times, lapCounts, lapTimes }) {
  if (!lapCounts) {
    return [];
  }
  fillForward(lapCounts);
  if (!lapTimes?.some((lapTime) => lapTime > 0)) {
    return listLapsByNumber(times, lapCounts);
  }
  const reports = [];
  let reportedAtMs = NaN;
  let lastTime = NaN;
  for (let index = 0; index < times.length; index += 1) {
    lastTime = Number.isNaN(times[index]) ? lastTime : times[index];
    reportedAtMs = lapCounts[index] > lapCounts[index - 1] ? lastTime : reportedAtMs;
    if (!Number.isNaN(reportedAtMs + lapTimes[index])) {
      assertLapCount(reports.length);
      reports.push({
        reportedAtMs,
        durationMs: Math.round(lapTimes[index] * MS_PER_LAP_TIME_UNIT),
      });
      reportedAtMs = NaN;
    }
  }
  return positionReportedLaps(reports);
}

/** Utc is 0 before the first fix, and steps back whenever the receiver corrects it. */
function findUnixOffsetMs({ times, unixTimes }) {
  const index = unixTimes?.findIndex((unixMs) => unixMs > 0) ?? -1;
  return index < 0 ? undefined : unixTimes[index] - times[index];
}

export function* parseRaceCapture({ textFile }) {
  const table = openTable(textFile);
  const { columns } = table;
  const timeColumn = requireColumn(columns, [/^interval$/, /^time$/], 'time');
  const lapCountColumn = findColumn(columns, [/^lapcount$/]);
  const rows = yield* readTraceColumns(table, {
    times: { ...timeColumn, isRequired: true },
    unixTimes: findColumn(columns, [/^utc$/]),
    lapCounts: lapCountColumn && { ...lapCountColumn, ArrayType: Float32Array },
    lapTimes: findColumn(columns, [/^laptime$/]),
  });
  if (timeColumn.name === 'interval') {
    convertToMilliseconds(rows.times, 1);
  } else {
    decodePackedTimes(rows.times);
  }
  yield;
  const statedLaps = listStatedLaps(rows);
  return yield* buildLog({ ...rows, statedLaps, unixOffsetMs: findUnixOffsetMs(rows) });
}
