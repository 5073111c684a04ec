// Reads chosen columns of delimited text straight from its bytes. A general CSV library creates a
// string for every cell, and a log has dozens of columns for each one that is used.
import { DomainError } from '../../errors/index.js';
import { appendNumber, createNumberList, getNumbers } from '../trace/number-list.js';
import { parseCellNumber, readNumber } from './numbers.js';
import { CARRIAGE_RETURN, LINE_FEED, readCellText } from './text-file.js';
import { parseClockTime, readIsoTime } from './times.js';
import { createTokenizer, QUOTE, splitLine } from './tokenizer.js';

const HASH = 0x23;
const MAX_CELL_BYTES = 96;
const MAX_COMMENT_LENGTH = 200;
const MISSING_VALUE = /^(#?n\/?a|nan|null|none|-*)$/i;
const NUMBER_START = /^\W*\d/;
// Loggers corrupt a row now and then. More than this share means that the file was altered.
const MAX_BAD_ROW_SHARE = 0.02;
const TOLERATED_BAD_ROW_COUNT = 3;

/** Reads a cell that is not a plain number. An unreadable one in a required column marks the row. */
function readTextCell(reader, column, bytes, start, end) {
  const isoTime = column.parseText === parseClockTime ? readIsoTime(bytes, start, end) : NaN;
  if (!Number.isNaN(isoTime)) {
    return isoTime;
  }
  const text = readCellText(bytes, start, Math.min(end, start + MAX_CELL_BYTES));
  let value = column.parseText ? column.parseText(text, reader.decimalMark) : NaN;
  if (Number.isNaN(value) && end - start <= MAX_CELL_BYTES) {
    value = parseCellNumber(text, reader.decimalMark);
  }
  if (!Number.isNaN(value) || MISSING_VALUE.test(text)) {
    return value;
  }
  // An optional column of words, such as the name of a brake pad, was never a channel.
  if (column.isRequired || (column.role && NUMBER_START.test(text))) {
    column.unreadableCount += 1;
    column.firstUnreadableText ??= text;
    reader.isRowUnreadable ||= column.isRequired;
  }
  return NaN;
}

function readRow(reader, bytes) {
  const { columns, row, decimalByte } = reader;
  const { starts, ends, cellCount, hasExtraCells } = reader.tokenizer;
  if (cellCount < reader.minCellCount || hasExtraCells) {
    reader.unevenRowCount += cellCount > 0 && ends[0] > starts[0] ? 1 : 0;
    return;
  }
  let hasValue = false;
  reader.isRowUnreadable = false;
  for (let position = 0; position < columns.length; position += 1) {
    const { index } = columns[position];
    let value = NaN;
    if (index < cellCount && ends[index] > starts[index]) {
      value = readNumber(bytes, starts[index], ends[index], decimalByte);
      if (Number.isNaN(value)) {
        value = readTextCell(reader, columns[position], bytes, starts[index], ends[index]);
      }
      hasValue = true;
    }
    row[position] = value;
  }
  if (hasValue && !reader.isRowUnreadable) {
    for (let position = 0; position < columns.length; position += 1) {
      appendNumber(columns[position].list, row[position]);
    }
    reader.rowCount += 1;
  }
}

function readLines(reader, bytes) {
  const { tokenizer, onComment } = reader;
  for (let offset = 0; offset < bytes.length; offset += 1) {
    const firstByte = bytes[offset];
    if (firstByte === LINE_FEED || firstByte === CARRIAGE_RETURN) {
      continue;
    }
    const lineStart = offset;
    offset = splitLine(tokenizer, bytes, lineStart);
    if (reader.skippedLineCount > 0) {
      reader.skippedLineCount -= 1;
    } else if (bytes[firstByte === QUOTE ? lineStart + 1 : lineStart] === HASH) {
      const commentEnd = Math.min(offset, lineStart + MAX_COMMENT_LENGTH);
      onComment?.(readCellText(bytes, lineStart, commentEnd), reader.rowCount);
    } else {
      readRow(reader, bytes);
    }
  }
}

function assertRowsAreReadable({ columns, rowCount, unevenRowCount, minCellCount }) {
  const limit = rowCount === 0 ? 0 : TOLERATED_BAD_ROW_COUNT + rowCount * MAX_BAD_ROW_SHARE;
  const unreadableColumn = columns.find(({ unreadableCount }) => unreadableCount > limit);
  if (unreadableColumn) {
    const { label: column, unreadableCount, firstUnreadableText } = unreadableColumn;
    const value = firstUnreadableText.replace(/[^ -~]/g, '?');
    const message = `${unreadableCount} cells of column ${column} are unreadable, first "${value}"`;
    throw new DomainError('unreadable_value', message, { column, value });
  }
  if (unevenRowCount > limit) {
    const message = `${unevenRowCount} rows do not have ${minCellCount} cells`;
    throw new DomainError('uneven_rows', message);
  }
}

/**
 * Returns one typed array for each of `columns`, with NaN for an empty cell. Corrupt rows are skipped.
 * - `layout`: `{ separator, decimalMark, headerLineCount, minCellCount, maxCellCount }`. The
 *   separator `' '` stands for any run of spaces and tabs. Empty lines are not counted.
 * - `columns`: `{ index, label, role?, isRequired?, ArrayType?, parseText?(text, decimalMark) }`.
 * - `onComment(text, rowCount)` receives each line that starts with `#`.
 */
export function* readColumns(textFile, layout, columns, onComment) {
  const reader = {
    columns: columns.map((column) => ({
      index: column.index,
      label: column.label,
      role: column.role ?? null,
      isRequired: column.isRequired ?? false,
      parseText: column.parseText ?? null,
      list: createNumberList(column.ArrayType),
      unreadableCount: 0,
      firstUnreadableText: null,
    })),
    tokenizer: createTokenizer(layout),
    row: new Float64Array(columns.length),
    decimalMark: layout.decimalMark,
    decimalByte: layout.decimalMark.charCodeAt(0),
    minCellCount: layout.minCellCount,
    skippedLineCount: layout.headerLineCount,
    onComment,
    rowCount: 0,
    unevenRowCount: 0,
    isRowUnreadable: false,
  };
  for (const bytes of textFile.readLineChunks()) {
    readLines(reader, bytes);
    yield;
  }
  assertRowsAreReadable(reader);
  return reader.columns.map(({ list }) => getNumbers(list));
}
