import { getExtent, getMedian, KPH_PER_MPS } from './numeric.js';
import { createProjection } from './projection.js';

/** Samples further apart than this are never interpolated. The margin is for a 1 Hz jitter. */
export const MAX_GAP_MS = 2100;
const MIN_INTERVAL_MS = 35;
const MAX_SPEED_MPS = 500 / KPH_PER_MPS;
const POSITION_NOISE_M = 10;
const LOW_RATE_INTERVAL_MS = 210;
const MIN_MOVING_SPEED_KPH = 5;
const SAMPLES_PER_STEP = 8192;
const MAX_STATISTIC_SAMPLE_COUNT = 2001;

const OPTIONAL_CHANNELS = ['rpm', 'brake', 'throttle', 'gear'];

/** Returns `getValue(index)` for evenly spread indexes below `count`, for a cheap statistic. */
export function sampleEvenly(count, getValue) {
  const length = Math.min(count, MAX_STATISTIC_SAMPLE_COUNT);
  return Array.from({ length }, (_, index) => getValue(Math.floor((index * count) / length)));
}

function createMedianProjection({ lat, lon }) {
  const [latitude, longitude] = [lat, lon].map((values) =>
    getMedian(sampleEvenly(values.length, (index) => values[index])),
  );
  return createProjection(latitude, longitude);
}

/** Thins the samples to about 25 Hz, and drops positions that no vehicle could have reached. */
function* selectIndexes({ t }, path) {
  const isReachable = (from, to) =>
    !path ||
    Math.hypot(path.x[to] - path.x[from], path.y[to] - path.y[from]) <=
      POSITION_NOISE_M + (MAX_SPEED_MPS * (t[to] - t[from])) / 1000;
  const indexes = new Uint32Array(t.length);
  let count = 0;
  let rejectedSinceMs = null;

  for (let index = 0; index < t.length; index += 1) {
    const previous = indexes[count - 1];
    if (count === 0 || index === t.length - 1 || t[index] - t[previous] >= MIN_INTERVAL_MS) {
      // After a long run of rejections, the last kept sample was the wrong one.
      const isRunTooLong = rejectedSinceMs !== null && t[index] - rejectedSinceMs > MAX_GAP_MS;
      if (count === 0 || isRunTooLong || isReachable(previous, index)) {
        indexes[count] = index;
        count += 1;
        rejectedSinceMs = null;
      } else {
        rejectedSinceMs ??= t[index];
      }
    }
    if (index % SAMPLES_PER_STEP === 0) {
      yield;
    }
  }
  return indexes.subarray(0, count);
}

function pickValues(values, indexes) {
  if (!values || values.length === indexes.length) {
    return values ?? null;
  }
  const result = new values.constructor(indexes.length);
  for (let index = 0; index < indexes.length; index += 1) {
    result[index] = values[indexes[index]];
  }
  return result;
}

/** Follows the positions, and the speed where there are none or where they only drift. */
function measureDrivenDistance({ timeMs, speedKph, x, y }) {
  const distanceM = new Float64Array(timeMs.length);
  for (let index = 1; index < timeMs.length; index += 1) {
    const intervalMs = timeMs[index] - timeMs[index - 1];
    const meanSpeedKph = (speedKph[index] + speedKph[index - 1]) / 2;
    const isGap = intervalMs > MAX_GAP_MS;
    let stepM = isGap ? 0 : Math.max(0, (meanSpeedKph / KPH_PER_MPS) * (intervalMs / 1000));
    if (x && (isGap || meanSpeedKph >= MIN_MOVING_SPEED_KPH)) {
      stepM = Math.hypot(x[index] - x[index - 1], y[index] - y[index - 1]);
    }
    distanceM[index] = distanceM[index - 1] + stepM;
  }
  return distanceM;
}

/** Returns the cleaned samples of a parsed log. `x`, `y` and `projection` are null without GPS. */
export function* prepareSamples({ samples: columns }) {
  const projection = columns.lat ? createMedianProjection(columns) : null;
  const path = projection?.toPath({ latitude: columns.lat, longitude: columns.lon });
  const indexes = yield* selectIndexes(columns, path);
  const pickSelected = (values) => pickValues(values, indexes);

  const timeMs = pickSelected(columns.t);
  const intervalsMs = sampleEvenly(timeMs.length - 1, (index) => timeMs[index + 1] - timeMs[index]);
  const intervalMs = getMedian(intervalsMs);
  const samples = {
    timeMs,
    speedKph: pickSelected(columns.speed),
    latitude: pickSelected(columns.lat),
    longitude: pickSelected(columns.lon),
    x: pickSelected(path?.x),
    y: pickSelected(path?.y),
    ...Object.fromEntries(OPTIONAL_CHANNELS.map((name) => [name, pickSelected(columns[name])])),
    projection,
    intervalMs,
    isLowRate: intervalMs > LOW_RATE_INTERVAL_MS,
  };
  yield;
  return {
    ...samples,
    distanceM: measureDrivenDistance(samples),
    brakeExtent: samples.brake && getExtent(samples.brake),
  };
}
