// A profile is a lap's time and speed at even steps along the layout. It is small enough to sync
// and knows no corners, so every statistic follows an edit of the layout without the lap's trace.
import { findBrakePointsM } from './brake-points.js';
import {
  clamp,
  findExtrema,
  interpolateAtIndex,
  resampleEvenly,
  roundToTenth,
  wrap,
} from './numeric.js';
import { normalizeDistanceM } from './reference-line.js';

const PREFERRED_SPACING_M = 20;
const MIN_STEP_COUNT = 128;
const MAX_STEP_COUNT = 640;
const MINIMUM_PROMINENCE_KPH = 2;
// Bounds the record when a channel is noise.
const MAX_EVENT_COUNT = 200;

const elapsedTimesByProfile = new WeakMap();

/** `trace` is aligned, and begins at `startM` on the layout's line. */
export function createProfile({ trace, timeMs, startM }, samples) {
  const { distanceM, speedKph } = trace;
  const preferredCount = Math.round(distanceM.at(-1) / PREFERRED_SPACING_M);
  const stepCount = clamp(preferredCount, MIN_STEP_COUNT, MAX_STEP_COUNT);
  const elapsedMs = Array.from(resampleEvenly(distanceM, trace.timeMs, stepCount), Math.round);
  elapsedMs[0] = 0;
  elapsedMs[stepCount] = timeMs;

  return {
    startM: roundToTenth(startM),
    stepTimesMs: elapsedMs.slice(1).map((value, index) => value - elapsedMs[index]),
    speedsKph: Array.from(resampleEvenly(distanceM, speedKph, stepCount), roundToTenth),
    minima: findExtrema(speedKph, MINIMUM_PROMINENCE_KPH)
      .valleys.slice(0, MAX_EVENT_COUNT)
      .map((index) => [Math.round(distanceM[index]), roundToTenth(speedKph[index])]),
    brakePointsM: findBrakePointsM(trace, samples, MAX_EVENT_COUNT),
    isBrakeEstimated: !samples.brake,
  };
}

function getElapsedTimesMs(profile) {
  if (!elapsedTimesByProfile.has(profile)) {
    let totalMs = 0;
    const elapsedMs = [0, ...profile.stepTimesMs.map((stepMs) => (totalMs += stepMs))];
    elapsedTimesByProfile.set(profile, elapsedMs);
  }
  return elapsedTimesByProfile.get(profile);
}

/** Converts a distance within a lap's trace to one from the layout's start line. */
export function getLayoutDistanceM(layout, lap, lapDistanceM) {
  return normalizeDistanceM(layout, lapDistanceM + (lap.profile?.startM ?? 0) - layout.startM);
}

/** Converts a distance from the layout's start line to one within a lap's trace. */
export function getLapDistanceM(layout, lap, distanceM) {
  return normalizeDistanceM(layout, distanceM + layout.startM - lap.profile.startM);
}

/**
 * Returns the time from the start line to `distanceM`: 0 at the line, and the lap time one lap on.
 * A lap that a logger timed at another line is read as a loop.
 */
export function getElapsedMs(layout, { profile }, distanceM) {
  const elapsedMs = getElapsedTimesMs(profile);
  const getTimeMs = (lapDistanceM) => {
    const lapRatio = lapDistanceM / layout.lengthM;
    const loopCount = Math.floor(lapRatio);
    const index = (lapRatio - loopCount) * profile.stepTimesMs.length;
    return loopCount * elapsedMs.at(-1) + interpolateAtIndex(elapsedMs, index);
  };
  const lineM = layout.startM - profile.startM;
  return Math.round(getTimeMs(lineM + distanceM) - getTimeMs(lineM));
}

export function getSpeedKph(layout, lap, distanceM) {
  const { speedsKph } = lap.profile;
  const lapRatio = getLapDistanceM(layout, lap, distanceM) / layout.lengthM;
  return interpolateAtIndex(speedsKph, lapRatio * (speedsKph.length - 1));
}

/** Returns a lap's distance as the first one from the start line that is at least `fromM`. */
function unwrapDistanceM(layout, lap, lapDistanceM, fromM) {
  return fromM + wrap(getLayoutDistanceM(layout, lap, lapDistanceM) - fromM, layout.lengthM);
}

/** Returns `{ distanceM, speedKph }` from `fromM` to `toM`, with the lap's exact minima. */
export function listSpeedPoints(layout, lap, fromM, toM) {
  const spacingM = layout.lengthM / lap.profile.stepTimesMs.length;
  const stepCount = Math.max(1, Math.ceil((toM - fromM) / spacingM));
  const steps = Array.from({ length: stepCount + 1 }, (_, index) => {
    const distanceM = fromM + ((toM - fromM) * index) / stepCount;
    return { distanceM, speedKph: getSpeedKph(layout, lap, distanceM) };
  });
  const minima = lap.profile.minima
    .map(([lapM, speedKph]) => ({ distanceM: unwrapDistanceM(layout, lap, lapM, fromM), speedKph }))
    .filter((point) => point.distanceM <= toM);
  return [...steps, ...minima];
}

/** Returns the first brake point from `fromM` to `toM`, or null. */
export function findBrakePointM(layout, lap, fromM, toM) {
  const firstM = Math.min(
    ...(lap.profile.brakePointsM ?? []).map((lapM) => unwrapDistanceM(layout, lap, lapM, fromM)),
  );
  return firstM <= toM ? firstM : null;
}
