// GPX 1.0 and 1.1. Only track points matter, so no XML tree is built and no entity is expanded.
import { DomainError } from '../../errors/index.js';
import { assertLineLength } from '../text/text-file.js';
import { hasTimeZone, parseClockTime } from '../text/times.js';
import { buildLog } from '../trace/build-log.js';
import { appendNumber, createNumberList, getNumbers } from '../trace/number-list.js';

const POINT_START = '<trkpt';
const LATITUDE = /\slat\s?=\s?["']([^"']+)/;
const LONGITUDE = /\slon\s?=\s?["']([^"']+)/;
const TIME = /<time>\s*([^<\s]{1,40})/;
const SPEED = /[<:]speed>([^<]{1,40})/;

const matchNumber = (pattern, text) => Number(pattern.exec(text)?.[1]);

function readPoint(points, text) {
  const timeText = TIME.exec(text)?.[1] ?? '';
  points.firstTimeText ||= timeText;
  appendNumber(
    points.times,
    timeText.endsWith('Z') ? Date.parse(timeText) : parseClockTime(timeText),
  );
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
  const points = { times, latitudes, longitudes, speeds, firstTimeText: '' };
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
