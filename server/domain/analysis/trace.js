import { findFloorIndex, findFractionalIndex, interpolateAtIndex } from './numeric.js';
import { MAX_GAP_MS } from './samples.js';

// Bounds a lap that holds hours in the paddock. 20,000 points are 13 minutes at 25 Hz.
const MAX_POINT_COUNT = 20_000;

/** Returns the fractional index of `timeMs`, or the nearest sample's when it lies in a gap. */
function findBoundaryIndex(samples, timeMs) {
  const index = findFractionalIndex(samples.timeMs, timeMs);
  const intervalMs = samples.timeMs[Math.ceil(index)] - samples.timeMs[Math.floor(index)];
  return intervalMs > MAX_GAP_MS ? Math.round(index) : index;
}

/** Returns the samples of `span` with both ends interpolated, or null when it has none. */
export function extractTrace(samples, { startMs, endMs }) {
  const firstIndex = findFloorIndex(samples.timeMs, startMs) + 1;
  const lastIndex = findFloorIndex(samples.timeMs, endMs - 1);
  if (lastIndex <= firstIndex) {
    return null;
  }
  const stride = Math.ceil((lastIndex - firstIndex + 1) / MAX_POINT_COUNT);
  const innerCount = Math.floor((lastIndex - firstIndex) / stride) + 1;
  const startIndex = findBoundaryIndex(samples, startMs);
  const endIndex = findBoundaryIndex(samples, endMs);

  function extractChannel(values, ArrayType = Float32Array, origin = 0) {
    if (!values) {
      return null;
    }
    const result = new ArrayType(innerCount + 2);
    result[0] = interpolateAtIndex(values, startIndex) - origin;
    for (let index = 0; index < innerCount; index += 1) {
      result[index + 1] = values[firstIndex + index * stride] - origin;
    }
    result[innerCount + 1] = interpolateAtIndex(values, endIndex) - origin;
    return result;
  }

  const timeMs = extractChannel(samples.timeMs, Float32Array, startMs);
  timeMs[0] = Math.max(0, timeMs[0]);
  timeMs[innerCount + 1] = Math.min(endMs - startMs, timeMs[innerCount + 1]);
  const startM = interpolateAtIndex(samples.distanceM, startIndex);
  return {
    timeMs,
    distanceM: extractChannel(samples.distanceM, Float32Array, startM),
    speedKph: extractChannel(samples.speedKph),
    latitude: extractChannel(samples.latitude, Float64Array),
    longitude: extractChannel(samples.longitude, Float64Array),
    rpm: extractChannel(samples.rpm),
    brake: extractChannel(samples.brake),
    throttle: extractChannel(samples.throttle),
    gear: extractChannel(samples.gear)?.map(Math.round) ?? null,
  };
}
