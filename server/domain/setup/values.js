import moment from 'moment-timezone';
import {
  formatDecimal,
  getUnit,
  parseDecimal,
  toDisplayValue,
  toStoredValue,
} from '../units/index.js';
import { describePath } from './fields.js';

export const STATUS_LABELS = {
  unchecked: 'Unchecked',
  pass: 'Pass',
  fail: 'Fail',
  notApplicable: 'N/A',
};

const MAX_DIGIT_COUNT = 3;
const THOUSANDS_PATTERN = /^\s*[1-9]\d?[.,]\d{3}\s*$/;

/** Returns how many decimals `value` has, or undefined when it has more than MAX_DIGIT_COUNT. */
function countDecimals(value) {
  return [0, 1, 2, 3].find((count) => Math.abs(Number(value.toFixed(count)) - value) < 1e-9);
}

const toFieldDisplayValue = (field, value, units) =>
  field.quantity ? toDisplayValue(value, field.quantity, units) : value;

const toFieldStoredValue = (field, value, units) =>
  field.quantity ? toStoredValue(value, field.quantity, units) : value;

export function getFieldSymbol(field, units) {
  return field.quantity ? getUnit(field.quantity, units).symbol : (field.symbol ?? '');
}

function getDisplayStep(field, units) {
  const isImperial = field.quantity && getUnit(field.quantity, units).isImperial;
  return isImperial ? field.imperialStep : field.step;
}

/**
 * Formats a stored number in the user's unit, without the symbol. A typed value keeps its decimals,
 * and a converted one is rounded to the field's step.
 */
export function formatFieldNumber(field, value, units) {
  const displayValue = toFieldDisplayValue(field, value, units);
  const step = getDisplayStep(field, units);
  const stepDigitCount = countDecimals(step) ?? MAX_DIGIT_COUNT;
  const minDigitCount = step <= 0.1 ? stepDigitCount : 0;
  const digitCount = Math.max(minDigitCount, countDecimals(displayValue) ?? stepDigitCount);
  return formatDecimal(displayValue, digitCount);
}

/** Returns the stored value of typed `text`: a number, null when empty, or NaN when invalid. */
export function parseFieldNumber(field, text, units) {
  // In a field whose range reaches 1000, the separator of `7,800` or `7.800` groups thousands.
  const maxValue = toFieldDisplayValue(field, field.max, units);
  const isGrouped = maxValue >= 1000 && maxValue < Infinity && THOUSANDS_PATTERN.test(text);
  const displayValue = parseDecimal(isGrouped ? text.replace(/[.,]/, '') : text);
  return displayValue === null ? null : toFieldStoredValue(field, displayValue, units);
}

/** Returns the stored value one step up (`direction` 1) or down (−1) from the displayed `value`. */
export function stepFieldNumber(field, value, direction, units) {
  const step = getDisplayStep(field, units);
  const displayValue = parseDecimal(formatFieldNumber(field, value, units));
  // A step such as 1/32 has more decimals than the display, so it moves along its own grid.
  const start =
    countDecimals(step) === undefined ? Math.round(displayValue / step) * step : displayValue;
  return toFieldStoredValue(field, Number((start + direction * step).toFixed(6)), units);
}

/**
 * Returns the first of `knownValues` that is displayed like `value`, or else `value`. Retyping
 * 23.2 psi thus keeps a stored 1.6 bar and writes no change.
 */
export function snapToKnownValue(field, value, knownValues, units) {
  const roundAsDisplayed = (number) => parseDecimal(formatFieldNumber(field, number, units));
  const isEqual = (known) =>
    typeof known === 'number' && roundAsDisplayed(known) === roundAsDisplayed(value);
  return value === null ? null : (knownValues.find(isEqual) ?? value);
}

function appendSymbol(text, symbol) {
  return `${text}${/^(|°|\/.*)$/.test(symbol) ? '' : ' '}${symbol}`;
}

/** Formats any value of `field`. `options` are `{ hasSymbol, timezone, emptyText }`. */
export function formatFieldValue(field, value, units, options = {}) {
  const { hasSymbol = true, timezone, emptyText = '–' } = options;
  if (value === null) {
    return field.type === 'status' ? STATUS_LABELS.unchecked : emptyText;
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (field.type === 'number' && typeof value === 'number') {
    const symbol = hasSymbol ? getFieldSymbol(field, units) : '';
    return appendSymbol(formatFieldNumber(field, value, units), symbol);
  }
  if (field.type === 'date') {
    return moment(value).format('D MMM YYYY');
  }
  if (field.type === 'dateTime') {
    return (timezone ? moment.tz(value, timezone) : moment(value)).format('D MMM, HH:mm');
  }
  return field.type === 'status' ? STATUS_LABELS[value] : String(value);
}

/** `options` are those of formatFieldValue, and `teamFields`. */
export function formatPathValue(path, value, units, options = {}) {
  return formatFieldValue(describePath(path, options.teamFields).field, value, units, options);
}

export function isOutOfRange(field, value) {
  return typeof value === 'number' && (value < field.min || value > field.max);
}

/** Returns the plausible range in the user's unit: `0.30 to 3.50 bar`. */
export function formatFieldRange(field, units) {
  return `${formatFieldNumber(field, field.min, units)} to ${formatFieldValue(field, field.max, units)}`;
}
