const PLUS = 0x2b;
const MINUS = 0x2d;
const POINT = 0x2e;
const ZERO = 0x30;
const NINE = 0x39;
const LOWERCASE_E = 0x65;
const LOWERCASE_BIT = 0x20;
const MAX_EXPONENT = 38;
// A double holds every integer of this many digits exactly.
const MAX_EXACT_DIGIT_COUNT = 15;
const POWERS_OF_TEN = Float64Array.from({ length: MAX_EXPONENT + 1 }, (_, index) => 10 ** index);

const DECIMAL_NUMBER = /^[+-]?\d+([.,])(\d+)(e[+-]?\d+)?$/i;
const PLAIN_NUMBERS = {
  '.': /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d\d?)?$/i,
  ',': /^[+-]?(\d+,?\d*|,\d+)(e[+-]?\d\d?)?$/i,
};
const GROUPED_NUMBERS = {
  '.': /^([+-]?[1-9]\d{0,2}(?:\W{1,3}\d{3})+?)(?:\.(\d+))?$/,
  ',': /^([+-]?[1-9]\d{0,2}(?:\W{1,3}\d{3})+?)(?:,(\d+))?$/,
};

function readExponent(bytes, start, end) {
  const sign = bytes[start] === MINUS ? -1 : 1;
  let offset = bytes[start] === MINUS || bytes[start] === PLUS ? start + 1 : start;
  let exponent = offset < end ? 0 : NaN;
  for (; offset < end; offset += 1) {
    const digit = bytes[offset] - ZERO;
    exponent = digit >= 0 && digit <= 9 ? exponent * 10 + digit : NaN;
  }
  return sign * exponent;
}

/**
 * Returns the number in `bytes[start..end)`, or NaN for anything else, such as `2.70.68` or an
 * empty cell. It creates no string, which is most of the cost of reading a log.
 */
export function readNumber(bytes, start, end, decimalByte) {
  const isNegative = bytes[start] === MINUS;
  const digitsStart = isNegative || bytes[start] === PLUS ? start + 1 : start;
  let mantissa = 0;
  let decimalOffset = -1;
  let offset = digitsStart;
  for (; offset < end; offset += 1) {
    const digit = bytes[offset] - ZERO;
    if (digit >= 0 && digit <= 9) {
      mantissa = mantissa * 10 + digit;
    } else if (bytes[offset] === decimalByte && decimalOffset < 0) {
      decimalOffset = offset;
    } else {
      break;
    }
  }
  const digitCount = offset - digitsStart - (decimalOffset < 0 ? 0 : 1);
  let exponent = decimalOffset < 0 ? 0 : decimalOffset + 1 - offset;
  if (offset < end) {
    const hasExponent = (bytes[offset] | LOWERCASE_BIT) === LOWERCASE_E;
    exponent += hasExponent ? readExponent(bytes, offset + 1, end) : NaN;
  }
  if (digitCount <= 0 || digitCount > MAX_EXPONENT || !(exponent <= MAX_EXPONENT)) {
    return NaN;
  }
  if (exponent < -MAX_EXPONENT) {
    return 0;
  }
  const value =
    exponent < 0 ? mantissa / POWERS_OF_TEN[-exponent] : mantissa * POWERS_OF_TEN[exponent];
  return isNegative ? -value : value;
}

/** Returns `Number(text.slice(start, end))`, several times faster for a short plain decimal. */
export function parseNumber(text, start = 0, end = text.length) {
  const isNegative = text.charCodeAt(start) === MINUS;
  let mantissa = 0;
  let digitCount = 0;
  let decimalOffset = -1;
  for (let offset = isNegative ? start + 1 : start; offset < end; offset += 1) {
    const code = text.charCodeAt(offset);
    if (code >= ZERO && code <= NINE) {
      mantissa = mantissa * 10 + (code - ZERO);
      digitCount += 1;
    } else if (code === POINT && decimalOffset < 0) {
      decimalOffset = offset;
    } else {
      return Number(text.slice(start, end));
    }
  }
  if (digitCount === 0 || digitCount > MAX_EXACT_DIGIT_COUNT) {
    return Number(text.slice(start, end));
  }
  const value = mantissa / POWERS_OF_TEN[decimalOffset < 0 ? 0 : end - decimalOffset - 1];
  return isNegative ? -value : value;
}

/** Returns a number written with digit grouping, such as `4,120` or `1.234,5`, or NaN. */
export function parseGroupedNumber(text, decimalMark) {
  const [, groups, fraction = '0'] = GROUPED_NUMBERS[decimalMark].exec(text) ?? [];
  if (!groups || groups.includes(decimalMark) || /\d[:/-]/.test(groups)) {
    return NaN;
  }
  return Number(`${groups.replace(/[^\d-]/g, '')}.${fraction}`);
}

/** Returns the number in a cell's text, with or without digit grouping, or NaN. */
export function parseCellNumber(text, decimalMark) {
  return PLAIN_NUMBERS[decimalMark].test(text)
    ? Number(text.replace(',', '.'))
    : parseGroupedNumber(text, decimalMark);
}

/** Returns the number in a header cell, which may have either decimal mark, or NaN. */
export function parseDecimal(text = '') {
  return /^\s*[+-]?\d+([.,]\d+)?\s*$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Returns `.` or `,`. A cell such as `4,120` fits both, so it only decides when nothing else does. */
export function chooseDecimalMark(cells) {
  const votes = { '.': 0, ',': 0 };
  for (const cell of cells) {
    const [, mark, fraction] = DECIMAL_NUMBER.exec(cell) ?? [];
    if (mark) {
      const isAmbiguous = fraction.length === 3 && /^[+-]?[1-9]\d{0,2}\D/.test(cell);
      votes[mark] += isAmbiguous ? 1 : cells.length;
    }
  }
  return votes[','] > votes['.'] ? ',' : '.';
}
