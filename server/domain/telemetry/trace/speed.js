import { getDistanceM } from './geometry.js';
import { getMedian } from './number-list.js';

export const KPH_PER_UNIT = { kph: 1, mph: 1.609344, mps: 3.6, knots: 1.852 };

const UNIT_PATTERNS = {
  kph: /(kph|kmh|kmph|kmhr)$/,
  mph: /(mph|mih)$/,
  mps: /(ms|mps|msec)$/,
  knots: /(knots?|kts?|kn)$/,
};

// Short enough to follow the corners of a kart track.
const CHORD_MS = 300;
const MAX_CHORD_MS = 3000;
const MAX_CHORD_COUNT = 2000;
const MIN_CHORD_M = 2;
// mph and knots, the closest pair, differ by 15 %.
const MAX_UNIT_ERROR = 0.07;
const DERIVATIVE_HALF_WINDOW_MS = 200;

/** Returns the factor to km/h for a normalized name that ends in a speed unit, or undefined. */
export function findSpeedFactor(text) {
  return KPH_PER_UNIT[Object.keys(UNIT_PATTERNS).find((unit) => UNIT_PATTERNS[unit].test(text))];
}

/** Returns the median ratio of the km/h between positions to `speed`, or undefined at rest. */
export function measureSpeedFactor({ t, lat, lon, speed }) {
  const ratios = [];
  let startIndex = 0;
  let speedIntegral = 0;
  for (let index = 1; index < t.length && ratios.length < MAX_CHORD_COUNT; index += 1) {
    speedIntegral += ((speed[index] + speed[index - 1]) / 2) * (t[index] - t[index - 1]);
    const durationMs = t[index] - t[startIndex];
    if (durationMs < CHORD_MS) {
      continue;
    }
    const chordM = getDistanceM(lat[startIndex], lon[startIndex], lat[index], lon[index]);
    if (durationMs <= MAX_CHORD_MS && chordM >= MIN_CHORD_M && speedIntegral > 0) {
      ratios.push((chordM * 1000 * KPH_PER_UNIT.mps) / speedIntegral);
    }
    startIndex = index;
    speedIntegral = 0;
  }
  return getMedian(ratios);
}

/** Returns the factor to km/h of the unit that fits the positions, or undefined when none does. */
export function inferSpeedFactor(samples) {
  const measuredFactor = measureSpeedFactor(samples);
  return Object.values(KPH_PER_UNIT).find(
    (factor) => Math.abs(measuredFactor / factor - 1) <= MAX_UNIT_ERROR,
  );
}

/** Returns km/h from the positions, for a file without a usable speed channel. */
export function deriveSpeeds({ t, lat, lon }) {
  const speeds = new Float32Array(t.length);
  const lastIndex = t.length - 1;
  let startIndex = 0;
  let endIndex = 1;
  for (let index = 0; index <= lastIndex; index += 1) {
    while (t[index] - t[startIndex + 1] >= DERIVATIVE_HALF_WINDOW_MS) {
      startIndex += 1;
    }
    while (endIndex < lastIndex && t[endIndex] - t[index] < DERIVATIVE_HALF_WINDOW_MS) {
      endIndex += 1;
    }
    const distanceM = getDistanceM(lat[startIndex], lon[startIndex], lat[endIndex], lon[endIndex]);
    speeds[index] = (distanceM * 1000 * KPH_PER_UNIT.mps) / (t[endIndex] - t[startIndex]);
  }
  return speeds;
}
