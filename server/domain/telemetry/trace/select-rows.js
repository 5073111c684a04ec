// Decides which rows of a file become samples, and refuses rows that would give wrong lap times.
import { DomainError } from '../../errors/index.js';

const MAX_REPEATED_TIME_SHARE = 0.3;
const MAX_BACKWARD_TIME_SHARE = 0.3;
// A logger rewrites a few seconds at most. A longer step back is another recording.
const MAX_REWRITE_MS = 60_000;
const MAX_RESTARTED_ROW_SHARE = 0.02;
// Four decimals of a degree are 11 m.
const ROUNDED_POSITION_SCALE = 1e4;
const MIN_ROUNDED_POSITION_COUNT = 20;

const isPosition = (lat, lon) => lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;

/** Returns whether the rows hold a track. Without a fix, loggers write nothing or (0, 0). */
export function hasPositions({ latitudes, longitudes }) {
  let validCount = 0;
  let invalidCount = 0;
  for (let index = 0; latitudes && index < latitudes.length; index += 1) {
    const lat = latitudes[index];
    const lon = longitudes[index];
    if (isPosition(lat, lon)) {
      validCount += lat !== 0 || lon !== 0 ? 1 : 0;
    } else if (!Number.isNaN(lat + lon)) {
      invalidCount += 1;
    }
  }
  if (invalidCount > validCount) {
    throw new DomainError('invalid_positions', `${invalidCount} positions are outside the globe`);
  }
  return validCount >= 2;
}

function assertTimesAreUsable({ keptCount, repeatedCount, backwardCount, restartedCount }) {
  const rowCount = keptCount + repeatedCount + backwardCount;
  if (
    backwardCount > rowCount * MAX_BACKWARD_TIME_SHARE ||
    restartedCount > Math.max(1, rowCount * MAX_RESTARTED_ROW_SHARE)
  ) {
    const message = `time decreases in ${backwardCount} of ${rowCount} rows`;
    throw new DomainError('unordered_times', message);
  }
  if (repeatedCount > rowCount * MAX_REPEATED_TIME_SHARE) {
    throw new DomainError('rounded_times', `time repeats in ${repeatedCount} of ${rowCount} rows`);
  }
  if (keptCount < 2) {
    throw new DomainError('no_samples', `the file has ${keptCount} usable samples`);
  }
}

/** Returns the indexes of the rows with an increasing time and, if `hasGps`, with a position. */
export function selectRows({ times, latitudes, longitudes }, hasGps) {
  const rowIndexes = new Int32Array(times.length);
  const counts = { keptCount: 0, repeatedCount: 0, backwardCount: 0, restartedCount: 0 };
  let lastTime = -Infinity;
  let lastIndex = 0;

  for (let index = 0; index < times.length; index += 1) {
    const time = times[index];
    const lat = hasGps ? latitudes[index] : 0;
    const lon = hasGps ? longitudes[index] : 0;
    if (!Number.isFinite(time) || (hasGps && (!isPosition(lat, lon) || (lat === 0 && lon === 0)))) {
      continue;
    }
    if (time > lastTime) {
      rowIndexes[counts.keptCount] = index;
      counts.keptCount += 1;
      lastTime = time;
      lastIndex = index;
    } else if (time < lastTime) {
      counts.backwardCount += 1;
      counts.restartedCount += lastTime - time > MAX_REWRITE_MS ? 1 : 0;
    } else if (!hasGps || lat !== latitudes[lastIndex] || lon !== longitudes[lastIndex]) {
      counts.repeatedCount += 1;
    }
  }
  assertTimesAreUsable(counts);
  return rowIndexes.subarray(0, counts.keptCount);
}

function isRounded(degrees) {
  const scaledDegrees = degrees * ROUNDED_POSITION_SCALE;
  return Math.abs(scaledDegrees - Math.round(scaledDegrees)) < 1e-6;
}

export function assertPositionsArePrecise({ lat, lon }) {
  const isMoving = lat.some((value) => value !== lat[0]);
  const isCoarse = lat.every(isRounded) || lon.every(isRounded);
  if (lat.length >= MIN_ROUNDED_POSITION_COUNT && isMoving && isCoarse) {
    throw new DomainError('rounded_positions', 'positions have at most four decimals');
  }
}

/** Blanks the position of each row that only repeats the previous fix while the vehicle moves. */
export function removeRepeatedFixes({ latitudes, longitudes, speeds }) {
  let lastLat = NaN;
  let lastLon = NaN;
  for (let index = 0; index < latitudes.length; index += 1) {
    const lat = latitudes[index];
    if (lat === lastLat && longitudes[index] === lastLon && (!speeds || speeds[index] > 1)) {
      latitudes[index] = NaN;
    } else if (!Number.isNaN(lat)) {
      lastLat = lat;
      lastLon = longitudes[index];
    }
  }
}
