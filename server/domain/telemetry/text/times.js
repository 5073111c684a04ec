import { getMedian } from '../trace/number-list.js';
import { readNumber } from './numbers.js';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const [HYPHEN, COLON, POINT, UTC_MARK] = Array.from('-:.Z', (mark) => mark.charCodeAt(0));
const ISO_DATE = /^(\d{4})[-/](\d\d?)[-/](\d\d?)/;
const CLOCK_TIME =
  /(?:^|[T\s])(?:(\d+):)?(\d\d?):(\d\d(?:[.,]\d+)?)\s?([ap]m)?\s?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;
// Above this, a number of seconds is later than the year 5000, so it counts milliseconds.
const MIN_UNIX_TIME_MS = 1e11;
const INTERVAL_SAMPLE_COUNT = 200;
// No logger writes a row only every five seconds.
const MAX_INTERVAL_SEC = 5;

/**
 * Returns Unix milliseconds for an ISO 8601 time, milliseconds since midnight for a time with
 * another date or none, and NaN for other text. Dates such as 01/02/2024 are ambiguous, and lap
 * times do not need them. A time without a zone is read as UTC.
 */
export function parseClockTime(text) {
  const match = CLOCK_TIME.exec(text);
  if (!match) {
    return NaN;
  }
  const [, hours = 0, minutes, seconds, meridiem, zoneSign, zoneHours, zoneMinutes = 0] = match;
  const hour = meridiem ? (hours % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hours);
  const zoneOffsetMin = zoneSign ? Number(`${zoneSign}1`) * (zoneHours * 60 + +zoneMinutes) : 0;
  const date = ISO_DATE.exec(text);
  return (
    (date ? Date.UTC(date[1], date[2] - 1, date[3]) : 0) +
    (hour * 60 + Number(minutes) - zoneOffsetMin) * 60_000 +
    Math.round(seconds.replace(',', '.') * 1000)
  );
}

const readDigitPair = (bytes, offset) => readNumber(bytes, offset, offset + 2, POINT);

/** Like parseClockTime for `2027-05-15T07:00:00.040Z`, without a string. Other forms give NaN. */
export function readIsoTime(bytes, start, end) {
  if (end - start < 19 || bytes[start + 4] !== HYPHEN || bytes[start + 16] !== COLON) {
    return NaN;
  }
  const seconds = readNumber(bytes, start + 17, bytes[end - 1] === UTC_MARK ? end - 1 : end, POINT);
  const minuteMs = Date.UTC(
    readNumber(bytes, start, start + 4, POINT),
    readDigitPair(bytes, start + 5) - 1,
    readDigitPair(bytes, start + 8),
    readDigitPair(bytes, start + 11),
    readDigitPair(bytes, start + 14),
  );
  return minuteMs + Math.round(seconds * 1000);
}

export const hasTimeZone = (text) => /(Z|UTC|:\d\d(\.\d+)?[+-]\d\d(:?\d\d)?)$/i.test(text);

/** Returns the milliseconds since midnight of `HHMMSS.sss` packed in decimal digits. */
function decodePackedTime(value) {
  const hours = Math.floor(value / 10_000);
  const minutes = Math.floor(value / 100) % 100;
  return hours * HOUR_MS + minutes * 60_000 + Math.round((value % 100) * 1000);
}

/** Makes clock times continue, in place, each time they pass the end of `periodMs`. */
export function unwrapClockTimes(times, periodMs = DAY_MS) {
  let offsetMs = 0;
  let previousTime = NaN;
  for (let index = 0; index < times.length; index += 1) {
    const time = times[index];
    if (previousTime - time > periodMs / 2 && previousTime < periodMs) {
      offsetMs += periodMs;
    } else if (time - previousTime > periodMs / 2 && offsetMs > 0) {
      // The previous row was a single bad time, not the end of the period.
      offsetMs -= periodMs;
    }
    previousTime = Number.isNaN(time) ? previousTime : time;
    times[index] = time + offsetMs;
  }
  return times;
}

/** Converts `HHMMSS.sss` values, in place, to milliseconds since the first one's midnight. */
export function decodePackedTimes(values) {
  for (let index = 0; index < values.length; index += 1) {
    values[index] = decodePackedTime(values[index]);
  }
  return unwrapClockTimes(values);
}

/** Multiplies `values` by `msPerUnit` and rounds them, in place. */
export function convertToMilliseconds(values, msPerUnit) {
  for (let index = 0; index < values.length; index += 1) {
    values[index] = Math.round(values[index] * msPerUnit);
  }
  return values;
}

/** Packed times skip from 59 to 00 in their seconds, which reads as a step of 40. */
function hasPackedTimes(values) {
  const skipsSeconds = (value, index) =>
    value - values[index - 1] > 40 && value - values[index - 1] < 42 && value % 100 < 2;
  return (
    !values.some((value) => value % 100 >= 60 || value >= 240_000) && values.some(skipsSeconds)
  );
}

/** Converts a numeric time column without a stated unit to milliseconds, in place. */
export function inferMilliseconds(values) {
  const firstValues = values.subarray(0, INTERVAL_SAMPLE_COUNT).filter(Number.isFinite);
  const intervals = firstValues.map((value, index) => value - firstValues[index - 1]);
  const interval = getMedian(intervals.filter((value) => value > 0));
  if (firstValues[0] >= MIN_UNIX_TIME_MS || interval >= MAX_INTERVAL_SEC) {
    return convertToMilliseconds(values, 1);
  }
  return hasPackedTimes(values) ? decodePackedTimes(values) : convertToMilliseconds(values, 1000);
}
