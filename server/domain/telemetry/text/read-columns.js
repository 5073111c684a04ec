// Reads chosen columns of delimited text straight from its bytes. A general CSV library creates a
// string for every cell, and a log has dozens of columns for each one that is used.
import { DomainError } from '../../errors/index.js';
import { appendNumber, createNumberList, getNumbers } from '../trace/number-list.js';
import { parseGroupedNumber, readNumber } from './numbers.js';
import { CARRIAGE_RETURN, LINE_FEED, readAscii } from './text-file.js';
import { parseClockTime, readIsoTime } from './times.js';

const TAB = 0x09;
const SPACE = 0x20;
const QUOTE = 0x22;
const HASH = 0x23;
const MAX_CELL_LENGTH = 48;
const MAX_COMMENT_LENGTH = 200;
// The bytes of U+2212, which spreadsheets write in some locales.
const UTF8_MINUS_SIGN = '\xe2\x88\x92';
const MISSING_VALUE = /^(#?n\/?a|nan|null|none|-+)$/i;
// Loggers corrupt a row now and then. More than this share means that the file was altered.
const MAX_BAD_ROW_SHARE = 0.02;
const TOLERATED_BAD_ROW_COUNT = 3;

function createTokenizer({ separator, maxCellCount }) {
  const isCellEnd = new Uint8Array(256);
  const separatorBytes = separator === ' ' ? [SPACE, TAB] : [separator.charCodeAt(0)];
  [...separatorBytes, LINE_FEED, CARRIAGE_RETURN].forEach((byte) => (isCellEnd[byte] = 1));
  return {
    isCellEnd,
    skipsEmptyCells: separator === ' ',
    starts: new Int32Array(maxCellCount),
    ends: new Int32Array(maxCellCount),
    cellCount: 0,
    hasExtraCells: false,
  };
}

/** Returns the offset of the quote that closes a cell, or of the line's end. */
function findClosingQuote(bytes, start) {
  for (let offset = start; ; offset += 1) {
    const byte = bytes[offset];
    if (byte > QUOTE) {
      continue;
    }
    if (byte === QUOTE && bytes[offset + 1] === QUOTE) {
      offset += 1;
    } else if (byte === QUOTE || byte === LINE_FEED || byte === CARRIAGE_RETURN) {
      return offset;
    }
  }
}

/** Stores the cell bounds of the line at `lineStart` in `tokenizer`, and returns the line's end. */
function splitLine(tokenizer, bytes, lineStart) {
  const { isCellEnd, skipsEmptyCells, starts, ends } = tokenizer;
  let cellCount = 0;
  let hasExtraCells = false;
  for (let offset = lineStart; ; offset += 1) {
    let byte = bytes[offset];
    let start = offset;
    let quoteOffset = -1;
    if (byte === QUOTE) {
      start += 1;
      quoteOffset = findClosingQuote(bytes, start);
      offset = quoteOffset;
      byte = bytes[offset];
    }
    while (isCellEnd[byte] === 0) {
      offset += 1;
      byte = bytes[offset];
    }
    const end = quoteOffset < 0 ? offset : quoteOffset;
    if (cellCount === starts.length) {
      hasExtraCells ||= end > start;
    } else if (end > start || !skipsEmptyCells) {
      starts[cellCount] = start;
      ends[cellCount] = end;
      cellCount += 1;
    }
    if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
      tokenizer.cellCount = cellCount;
      tokenizer.hasExtraCells = hasExtraCells;
      return offset;
    }
  }
}

/** Reads a cell that is not a plain number. An unreadable one in a required column marks the row. */
function readTextCell(reader, column, bytes, start, end) {
  const isoTime = column.parseText === parseClockTime ? readIsoTime(bytes, start, end) : NaN;
  if (!Number.isNaN(isoTime)) {
    return isoTime;
  }
  const text = readAscii(bytes, start, Math.min(end, start + MAX_CELL_LENGTH)).trim();
  if (text === '') {
    return NaN;
  }
  let value = column.parseText ? column.parseText(text) : NaN;
  if (Number.isNaN(value) && end - start <= MAX_CELL_LENGTH) {
    const textStart = bytes.indexOf(text.charCodeAt(0), start);
    const signLength = text.startsWith(UTF8_MINUS_SIGN) ? UTF8_MINUS_SIGN.length : 0;
    value = readNumber(bytes, textStart + signLength, textStart + text.length, reader.decimalByte);
    value *= signLength > 0 ? -1 : 1;
  }
  if (Number.isNaN(value)) {
    value = parseGroupedNumber(text, reader.decimalMark);
  }
  if (Number.isNaN(value) && column.isRequired && !MISSING_VALUE.test(text)) {
    reader.isRowUnreadable = true;
    reader.firstUnreadableCell ??= { column: column.label, value: text.replace(/[^ -~]/g, '?') };
  }
  return value;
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
  if (reader.isRowUnreadable) {
    reader.unreadableRowCount += 1;
  } else if (hasValue) {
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
      onComment?.(readAscii(bytes, lineStart, commentEnd), reader.rowCount);
    } else {
      readRow(reader, bytes);
    }
  }
}

function assertRowsAreReadable({ rowCount, unevenRowCount, unreadableRowCount, ...reader }) {
  const limit = rowCount === 0 ? 0 : TOLERATED_BAD_ROW_COUNT + rowCount * MAX_BAD_ROW_SHARE;
  if (unreadableRowCount > limit) {
    const { column, value } = reader.firstUnreadableCell;
    const message = `${unreadableRowCount} rows are unreadable, first "${value}" in column ${column}`;
    throw new DomainError('unreadable_value', message, { column, value });
  }
  if (unevenRowCount > limit) {
    const message = `${unevenRowCount} rows do not have ${reader.minCellCount} cells`;
    throw new DomainError('uneven_rows', message);
  }
}

/**
 * Returns one typed array for each of `columns`, with NaN for an empty cell. Corrupt rows are skipped.
 * - `layout`: `{ separator, decimalMark, headerLineCount, minCellCount, maxCellCount }`. The
 *   separator `' '` stands for any run of spaces and tabs. Empty lines are not counted.
 * - `columns`: `{ index, label, isRequired?, ArrayType?, parseText?(text) }`.
 * - `onComment(text, rowCount)` receives each line that starts with `#`.
 */
export function* readColumns(textFile, layout, columns, onComment) {
  const reader = {
    columns: columns.map(({ index, label, isRequired = false, ArrayType, parseText = null }) => ({
      index,
      label,
      isRequired,
      parseText,
      list: createNumberList(ArrayType),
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
    unreadableRowCount: 0,
    isRowUnreadable: false,
    firstUnreadableCell: null,
  };
  for (const bytes of textFile.readLineChunks()) {
    readLines(reader, bytes);
    yield;
  }
  assertRowsAreReadable(reader);
  return reader.columns.map(({ list }) => getNumbers(list));
}
