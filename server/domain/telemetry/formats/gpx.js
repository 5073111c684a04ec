// GPX 1.0 and 1.1. Only track points matter, so no XML tree is built and no entity is expanded.
import { DomainError } from '../../errors/index.js';
import { parseNumber } from '../text/numbers.js';
import { assertLineLength } from '../text/text-file.js';
import { hasTimeZone, parseClockTime } from '../text/times.js';
import { buildLog } from '../trace/build-log.js';
import { appendNumber, createNumberList, getNumbers } from '../trace/number-list.js';

const POINT_START = '<trkpt';
const LATITUDE = /\slat\s?=\s?["']([^"']+)/;
const LONGITUDE = /\slon\s?=\s?["']([^"']+)/;
const TIME = /<time>\s*([^<\s]{1,40})/;
const SPEED = /[<:]speed>([^<]{1,40})/;
const UTC_TIME = /^\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3]):\d\d:[0-5]\d(?:\.\d{1,3})?Z$/;
const SECONDS_OFFSET = 'YYYY-MM-DDTHH:MM:'.length;

function matchNumber(pattern, text) {
  const match = pattern.exec(text);
  return match ? parseNumber(match[1]) : NaN;
}

/** Calls Date.parse, which is slow, once a minute for UTC times. `lastMinute` caches the result. */
function parseTime(lastMinute, text) {
  if (!UTC_TIME.test(text)) {
    return text.endsWith('Z') ? Date.parse(text) : parseClockTime(text);
  }
  const minuteText = text.slice(0, SECONDS_OFFSET);
  if (minuteText !== lastMinute.text) {
    lastMinute.text = minuteText;
    lastMinute.unixMs = Date.parse(`${minuteText}00Z`);
  }
  return lastMinute.unixMs + Math.round(parseNumber(text, SECONDS_OFFSET, text.length - 1) * 1000);
}

function readPoint(points, text) {
  const timeText = TIME.exec(text)?.[1] ?? '';
  points.firstTimeText ||= timeText;
  appendNumber(points.times, parseTime(points.lastMinute, timeText));
  appendNumber(points.latitudes, matchNumber(LATITUDE, text));
  appendNumber(points.longitudes, matchNumber(LONGITUDE, text));
  appendNumber(points.speeds, matchNumber(SPEED, text));
}

/** Reads each point that another follows, and returns the text from the last one on. */
function readPoints(points, text) {
  let start = text.indexOf(POINT_START);
  if (start < 0) {
    return text.slice(-POINT_START.length);
  }
  for (let end; (end = text.indexOf(POINT_START, start + 1)) >= 0; start = end) {
    readPoint(points, text.slice(start, end));
  }
  assertLineLength(text.length - start);
  return text.slice(start);
}

export function* parseGpx({ textFile }) {
  const [times, latitudes, longitudes, speeds] = [0, 1, 2, 3].map(() => createNumberList());
  const lastMinute = { text: '', unixMs: NaN };
  const points = { times, latitudes, longitudes, speeds, lastMinute, firstTimeText: '' };
  const decoder = new TextDecoder();
  let remainder = '';
  for (const bytes of textFile.readChunks()) {
    remainder = readPoints(points, remainder + decoder.decode(bytes));
    yield;
  }
  if (remainder.includes('</trkpt>')) {
    readPoint(points, remainder);
  }
  if (times.length > 0 && !points.firstTimeText) {
    throw new DomainError('missing_column', 'no trkpt has a time', { column: 'time' });
  }
  // The standard's unit is m/s, but extensions differ, so buildLog infers it.
  return yield* buildLog({
    times: getNumbers(times),
    latitudes: getNumbers(latitudes),
    longitudes: getNumbers(longitudes),
    speeds: getNumbers(speeds),
    unixOffsetMs: hasTimeZone(points.firstTimeText) ? 0 : undefined,
  });
}
