import { listSectors } from './corners.js';
import { findMinBy, getSum } from './numeric.js';
import { getElapsedMs } from './profile.js';

const REPRESENTATIVE_RATIO = 1.07;

/** A timed lap runs once round from line to line, also when it crosses the line in the pit lane. */
export function isTimedLap(lap) {
  return lap.type === 'flying' ? lap.invalidReason !== 'length' : Boolean(lap.isTimedPitLap);
}

/** Only a whole flying lap that nobody excluded counts. */
export function isValidLap(lap) {
  return lap.type === 'flying' && !lap.invalidReason && !lap.isExcluded;
}

/** Returns the fastest valid lap, or null. */
export function findBestLap(laps) {
  return findMinBy(laps.filter(isValidLap), (lap) => lap.timeMs);
}

/** Returns the valid laps within 107 % of the best. */
export function listRepresentativeLaps(laps) {
  const maxTimeMs = findBestLap(laps)?.timeMs * REPRESENTATIVE_RATIO;
  return laps.filter((lap) => isValidLap(lap) && lap.timeMs <= maxTimeMs);
}

/** Tells whether `lap` has a profile on `layout`. A new layout and its laps have no IDs yet. */
export function isLapOnLayout(layout, lap) {
  return Boolean(layout && lap?.profile) && (!lap.layoutId || lap.layoutId === layout.id);
}

/** A session's layout is that of its best lap, or else of any of its laps. */
export function findLayoutId(laps) {
  const alignedLaps = laps.filter((lap) => lap.profile && lap.layoutId);
  return (findBestLap(alignedLaps) ?? laps.find((lap) => lap.layoutId))?.layoutId ?? null;
}

export function getRangeTimeMs(layout, lap, { startM, endM }) {
  return getElapsedMs(layout, lap, endM) - getElapsedMs(layout, lap, startM);
}

/** The times add up to the lap time. Returns null for a lap without a profile on `layout`. */
export function getSectorTimesMs(layout, lap) {
  return isLapOnLayout(layout, lap)
    ? listSectors(layout).map((sector) => getRangeTimeMs(layout, lap, sector))
    : null;
}

/** Returns the best time in each sector over the valid laps, or null. */
export function getBestSectorTimesMs(layout, laps) {
  const rows = laps
    .filter((lap) => isValidLap(lap) && isLapOnLayout(layout, lap))
    .map((lap) => getSectorTimesMs(layout, lap));
  return rows[0]?.map((_, index) => Math.min(...rows.map((row) => row[index]))) ?? null;
}

/** Returns the sum of the best sectors, which never exceeds the best lap, or null. */
export function calculateIdealLapMs(layout, laps) {
  const sectorTimesMs = getBestSectorTimesMs(layout, laps);
  return sectorTimesMs && Math.min(getSum(sectorTimesMs), findBestLap(laps).timeMs);
}

/** Returns the mean and standard deviation of the representative laps, or null below two. */
export function calculateConsistency(laps) {
  const timesMs = listRepresentativeLaps(laps).map((lap) => lap.timeMs);
  if (timesMs.length < 2) {
    return null;
  }
  const meanMs = getSum(timesMs) / timesMs.length;
  const variance = getSum(timesMs.map((timeMs) => (timeMs - meanMs) ** 2)) / (timesMs.length - 1);
  return {
    lapCount: timesMs.length,
    meanMs: Math.round(meanMs),
    deviationMs: Math.round(Math.sqrt(variance)),
  };
}

/** Returns `lap`'s time minus `referenceLap`'s at `stepCount` + 1 even steps. Positive is slower. */
export function calculateDeltasMs(layout, lap, referenceLap, stepCount) {
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const distanceM = (layout.lengthM * index) / stepCount;
    return getElapsedMs(layout, lap, distanceM) - getElapsedMs(layout, referenceLap, distanceM);
  });
}
