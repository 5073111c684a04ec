// Finds the table in a CSV file by its content, because spreadsheets add title rows, pad rows and
// change the separator.
import Papa from 'papaparse';
import { DomainError } from '../../errors/index.js';
import { findChannelRole, normalizeName } from '../trace/channel-roles.js';
import { listLapsByNumber } from '../trace/stated-laps.js';
import {
  COLUMN_NAMES,
  createTable,
  describeColumn,
  findColumn,
  readTraceColumns,
  requireColumn,
  SAMPLE_ROW_COUNT,
} from './table.js';
import {
  convertToMilliseconds,
  DAY_MS,
  hasTimeZone,
  HOUR_MS,
  inferMilliseconds,
  parseClockTime,
  unwrapClockTimes,
} from './times.js';

// A comma is tried after the others, because it can be the decimal mark beside them.
const SEPARATORS = ['\t', ';', ',', '|'];
const SEPARATOR_LINE_COUNT = 10;
const MAX_PREAMBLE_LINE_COUNT = 300;
const MAX_SUBHEADER_COUNT = 3;

export function splitCsvLine(line, separator) {
  const [cells = []] = Papa.parse(line, { delimiter: separator, newline: '\n' }).data;
  return cells.map((cell) => cell.normalize('NFKC').trim());
}

export function chooseSeparator(lines) {
  const lastLines = lines.slice(-SEPARATOR_LINE_COUNT);
  const isUsed = (separator) =>
    lastLines.filter((line) => splitCsvLine(line, separator).length > 1).length * 2 >
    lastLines.length;
  return SEPARATORS.find(isUsed) ?? ',';
}

const isNumeric = (cell) => /^[+-]?[.,]?\d[\d.,\s]*(e[+-]?\d+)?$/i.test(cell);
const isComment = (cells) => cells[0]?.startsWith('#');
const describeColumns = (cells) => cells.map((cell, index) => describeColumn(cell, index));

function hasPositionColumns(cells) {
  const columns = describeColumns(cells);
  return findColumn(columns, COLUMN_NAMES.latitude) && findColumn(columns, COLUMN_NAMES.longitude);
}

function hasVehicleColumns(cells) {
  const columns = describeColumns(cells);
  const hasChannel = findColumn(columns, COLUMN_NAMES.speed) || columns.some(findChannelRole);
  // A preamble row has a key and a value, and then an empty cell or none.
  const isTable = findColumn(columns, COLUMN_NAMES.time) || (cells[0] && cells[2]);
  return hasChannel && isTable && !isComment(cells) && !cells.some(isNumeric);
}

/** Returns `{ separator, rows, headerIndex }` for the head of the file. */
function findHeader({ headLines }, isHeader) {
  const separator = chooseSeparator(headLines);
  const rows = [];
  for (const line of headLines.slice(0, MAX_PREAMBLE_LINE_COUNT)) {
    rows.push(splitCsvLine(line, separator));
    if (isHeader(rows.at(-1))) {
      return { separator, rows, headerIndex: rows.length - 1 };
    }
  }
  return undefined;
}

export const hasPositionHeader = (textFile) => Boolean(findHeader(textFile, hasPositionColumns));

/** Returns the file's table (see table.js), with the rows above its header as `preambleRows`. */
export function openCsvTable(textFile) {
  const header =
    findHeader(textFile, hasPositionColumns) ?? findHeader(textFile, hasVehicleColumns);
  if (!header) {
    throw new DomainError('missing_column', 'no row names a position, speed or rpm column', {
      column: 'position or speed',
    });
  }
  const { separator, rows, headerIndex } = header;
  const labels = rows[headerIndex];
  const laterRows = textFile.headLines
    .slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT)
    .map((line) => splitCsvLine(line, separator));
  const isDataRow = (cells) => cells.some(isNumeric) && !isComment(cells);
  const dataIndex = Math.max(0, laterRows.findIndex(isDataRow));
  const [units = [], sources = []] = laterRows
    .slice(0, dataIndex)
    .filter((cells) => cells.some(Boolean) && !isComment(cells) && cells.join() !== labels.join())
    .slice(0, MAX_SUBHEADER_COUNT);

  const table = createTable(textFile, {
    separator,
    headerLineCount: headerIndex + 1 + dataIndex,
    columns: labels.map((label, index) =>
      describeColumn(label, index, { unit: units[index], source: sources[index] }),
    ),
    sampleRows: laterRows.filter(isDataRow),
  });
  return { ...table, preambleRows: rows.slice(0, headerIndex) };
}

/** Returns the cells that follow the first preamble cell named as one of `keys` (normalized). */
export function getPreambleValues({ preambleRows }, ...keys) {
  const isKey = (cell) => keys.includes(normalizeName(cell));
  const cells =
    preambleRows.find((row) => row.length > 0 && isKey(row[0])) ??
    preambleRows.find((row) => row.slice(2).some(isKey));
  return cells?.slice(cells.findIndex(isKey) + 1) ?? [];
}

/** Returns the value of a `# Key: value` line above the header. */
export function getCommentValue({ preambleRows }, key) {
  const prefix = new RegExp(`^#\\s*${key}\\s*:`, 'i');
  const cells = preambleRows.find(([firstCell = '']) => prefix.test(firstCell));
  return cells?.filter(Boolean).join(', ').replace(prefix, '').trim();
}

function convertTimes(values, column, sampleText) {
  if (sampleText.includes(':')) {
    // A spreadsheet shows a time with decimals as minutes and seconds only.
    return unwrapClockTimes(values, /:.*:/.test(sampleText) ? DAY_MS : HOUR_MS);
  }
  if (/^(ms|millis)/.test(column.unit) || /(ms|millis)$/.test(column.name)) {
    return convertToMilliseconds(values, 1);
  }
  return /^(s|secs?|seconds)$/.test(column.unit)
    ? convertToMilliseconds(values, 1000)
    : inferMilliseconds(values);
}

/** Like readTraceColumns, with `times` in milliseconds and `statedLaps` from a lap number column. */
export function* readCsvRows(table, extraColumns, onComment) {
  const timeColumn = requireColumn(table.columns, COLUMN_NAMES.time, 'time');
  const lapColumn = findColumn(table.columns, COLUMN_NAMES.lap);
  const columns = {
    times: { ...timeColumn, isRequired: true, parseText: parseClockTime },
    lapNumbers: lapColumn && { ...lapColumn, ArrayType: Float32Array },
    ...extraColumns,
  };
  const rows = yield* readTraceColumns(table, columns, onComment);

  const sampleText = table.sampleRows.map((cells) => cells[timeColumn.index]).find(Boolean) ?? '';
  convertTimes(rows.times, timeColumn, sampleText);
  yield;
  const isLocalTime = sampleText.includes(':') && !hasTimeZone(sampleText);
  return {
    ...rows,
    // buildLog discards the start time that this gives for times counted from 0.
    unixOffsetMs: isLocalTime ? undefined : 0,
    statedLaps: rows.lapNumbers ? listLapsByNumber(rows.times, rows.lapNumbers) : [],
  };
}
