import { listCorners, listCornerZones, listPassZones } from './corners.js';
import { findBestLap, getRangeTimeMs, isLapOnLayout, listRepresentativeLaps } from './lap-stats.js';
import { findMinBy, getExtent, getMedian, getQuantile, roundToTenth } from './numeric.js';
import { findBrakePointM, getSpeedKph, listSpeedPoints } from './profile.js';
import { getScaleByLength } from './track-scale.js';

// Shares of the lap's top speed, so that the classes suit karts and cars alike.
const MAX_SLOW_RATIO = 0.42;
const MAX_MEDIUM_RATIO = 0.6;
const SPEED_SAMPLE_COUNT = 24;
const BEST_PASS_SPEED_QUANTILE = 0.6;

/** Searches from the speed peak after the previous corner. The pedal goes down just before it. */
function findBrakeM(layout, lap, { corner, previousApexM, slowestM }) {
  const approach = listSpeedPoints(layout, lap, previousApexM, slowestM);
  const peakM = findMinBy(approach, (point) => -point.speedKph).distanceM;
  const fromM = Math.max(previousApexM, peakM - getScaleByLength(layout.lengthM).searchWindowM * 2);
  const brakePointM = findBrakePointM(layout, lap, fromM, Math.min(slowestM, corner.apexM));
  return brakePointM === null ? null : Math.round(corner.apexM - brakePointM);
}

function measureCorners(layout, lap, zones) {
  const corners = listCorners(layout);
  return corners.map((corner, index) => {
    const points = listSpeedPoints(layout, lap, corner.startM, corner.endM);
    const slowest = findMinBy(points, (point) => point.speedKph);
    const previousApexM =
      corners[index - 1]?.apexM ?? (layout.isClosed ? corners.at(-1).apexM - layout.lengthM : 0);
    return {
      ...corner,
      minSpeedKph: roundToTenth(slowest.speedKph),
      exitSpeedKph: roundToTenth(getSpeedKph(layout, lap, corner.endM)),
      brakeM: findBrakeM(layout, lap, { corner, previousApexM, slowestM: slowest.distanceM }),
      isBrakeEstimated: lap.profile.isBrakeEstimated,
      zone: zones[index],
      timeMs: getRangeTimeMs(layout, lap, zones[index]),
    };
  });
}

/**
 * Returns each corner with the lap's `minSpeedKph`, `exitSpeedKph`, `timeMs` through its `zone`, and
 * `brakeM` before the apex, which is null without braking. Is empty for a lap without a profile.
 */
export function getCornerStats(layout, lap) {
  return isLapOnLayout(layout, lap) ? measureCorners(layout, lap, listCornerZones(layout)) : [];
}

const getDifference = (a, b) => (a === null || b === null ? null : roundToTenth(a - b));

/** Adds `lap` minus `referenceLap` to its corners. A positive `brakeDeltaM` brakes earlier. */
export function compareCorners(layout, lap, referenceLap) {
  const references = getCornerStats(layout, referenceLap);
  const corners = references.length > 0 ? getCornerStats(layout, lap) : [];
  return corners.map((corner, index) => ({
    ...corner,
    deltaMs: corner.timeMs - references[index].timeMs,
    minSpeedDeltaKph: getDifference(corner.minSpeedKph, references[index].minSpeedKph),
    exitSpeedDeltaKph: getDifference(corner.exitSpeedKph, references[index].exitSpeedKph),
    brakeDeltaM: getDifference(corner.brakeM, references[index].brakeM),
  }));
}

function getSpeedClass(speedRatio) {
  if (speedRatio <= MAX_SLOW_RATIO) {
    return 'slow';
  }
  return speedRatio <= MAX_MEDIUM_RATIO ? 'medium' : 'fast';
}

/** The harmonic mean, which ranks passes by time without using their positions. */
function getMeanSpeedKph(layout, lap, { startM, endM }) {
  let paceSum = 0;
  for (let index = 0; index < SPEED_SAMPLE_COUNT; index += 1) {
    const distanceM = startM + ((endM - startM) * (index + 0.5)) / SPEED_SAMPLE_COUNT;
    paceSum += 1 / Math.max(1, getSpeedKph(layout, lap, distanceM));
  }
  return SPEED_SAMPLE_COUNT / paceSum;
}

/** A drift in position can make a pass look quick, so its logged speed has to agree. */
function findBestPass(passes, meanSpeedsKph) {
  const minSpeedKph = getQuantile(meanSpeedsKph, BEST_PASS_SPEED_QUANTILE);
  const maxTimeMs = getMedian(passes.map((pass) => pass.timeMs));
  const confirmedPasses = passes.filter(
    (pass, index) => meanSpeedsKph[index] >= minSpeedKph && pass.timeMs <= maxTimeMs,
  );
  return findMinBy(confirmedPasses.length > 0 ? confirmedPasses : passes, (pass) => pass.timeMs);
}

/** Returns the median of each figure. `brakeM` is null unless most of the `passes` brake. */
function getTypicalPass(passes) {
  const getTypical = (name) => {
    const values = passes.map((pass) => pass[name]).filter((value) => value !== null);
    return values.length > passes.length / 2 ? roundToTenth(getMedian(values)) : null;
  };
  const names = ['timeMs', 'minSpeedKph', 'exitSpeedKph', 'brakeM'];
  return Object.fromEntries(names.map((name) => [name, getTypical(name)]));
}

/**
 * Returns the best lap's corners with, over the representative laps, the `bestPass` through each,
 * the `typicalPass` of the other laps, and `timeLostMs` between the two. `bestPassLap` and
 * `typicalPassLap` are the laps that show them.
 */
export function summarizeCorners(layout, laps) {
  const alignedLaps = listRepresentativeLaps(laps.filter((lap) => isLapOnLayout(layout, lap)));
  const bestLap = findBestLap(alignedLaps);
  if (!bestLap) {
    return [];
  }
  const zones = listPassZones(layout);
  const rows = alignedLaps.map((lap) => measureCorners(layout, lap, zones));
  const topSpeedKph = getExtent(bestLap.profile.speedsKph).max;

  return rows[alignedLaps.indexOf(bestLap)].map((corner, index) => {
    const passes = rows.map((row, lapIndex) => {
      const { timeMs, minSpeedKph, exitSpeedKph, brakeM } = row[index];
      return { lapNumber: alignedLaps[lapIndex].number, timeMs, minSpeedKph, exitSpeedKph, brakeM };
    });
    const meanSpeedsKph = alignedLaps.map((lap) => getMeanSpeedKph(layout, lap, zones[index]));
    const bestPass = findBestPass(passes, meanSpeedsKph);
    const otherPasses = passes.filter((pass) => pass !== bestPass);
    const typicalPass = getTypicalPass(otherPasses.length > 0 ? otherPasses : passes);
    const getLap = (pass) => alignedLaps[passes.indexOf(pass)];
    return {
      ...corner,
      bestPass,
      typicalPass,
      bestPassLap: getLap(bestPass),
      typicalPassLap: getLap(
        findMinBy(otherPasses, (pass) => Math.abs(pass.timeMs - typicalPass.timeMs)),
      ),
      timeLostMs: Math.round(typicalPass.timeMs - bestPass.timeMs),
      speedClass: getSpeedClass(corner.minSpeedKph / topSpeedKph),
    };
  });
}
