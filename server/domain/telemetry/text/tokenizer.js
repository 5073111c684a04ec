// Finds the bounds of a line's cells in its bytes, without creating a string or an array for each.
import { CARRIAGE_RETURN, LINE_FEED } from './text-file.js';

const TAB = 0x09;
const SPACE = 0x20;
export const QUOTE = 0x22;

export function createTokenizer({ separator, maxCellCount }) {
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
export function splitLine(tokenizer, bytes, lineStart) {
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
