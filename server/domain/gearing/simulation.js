import { findNearestRatioIndex, listOverallRatios, listRpmPerKph } from './formulas.js';

const DEFAULT_SHIFT_FRACTION = 0.97;
// Both are fractions of the shift rpm.
const APEX_RPM_FRACTION = 0.85;
const DOWNSHIFT_RPM_FRACTION = 0.9;
const LATE_UPSHIFT_MS = 1000;
// Keeps a point that is exactly at the limit from counting as over-rev through rounding.
const RPM_EPSILON = 1e-6;

function findLowestGearIndex(rpmPerKph, speedKph, maxRpm) {
  const gearIndex = rpmPerKph.findIndex((gearRpm) => gearRpm * speedKph <= maxRpm);
  return gearIndex < 0 ? rpmPerKph.length - 1 : gearIndex;
}

function listTargetGearIndexes(lap, gearing, { driverRatios = [], shiftRpm, lowestGearIndex }) {
  const rpmPerKph = listRpmPerKph(gearing);
  const overallRatios = listOverallRatios(gearing);
  return lap.slowdowns.map(({ minimumIndex }, index) => {
    const gearIndex = driverRatios[index]
      ? findNearestRatioIndex(overallRatios, driverRatios[index])
      : findLowestGearIndex(rpmPerKph, lap.speedKph[minimumIndex], APEX_RPM_FRACTION * shiftRpm);
    return Math.max(gearIndex, lowestGearIndex);
  });
}

/** Shifts up whenever it can, and down toward each corner's gear while the car slows. */
function simulateShifts(lap, gearing, { driverRatios, isFirstGearLaunchOnly }) {
  const { speedKph, timeMs, slowdowns, isCornering } = lap;
  const { revLimit } = gearing;
  const shiftRpm = Math.min(gearing.shiftRpm ?? DEFAULT_SHIFT_FRACTION * revLimit, revLimit);
  const downshiftRpm = DOWNSHIFT_RPM_FRACTION * shiftRpm;
  const rpmPerKph = listRpmPerKph(gearing);
  const topGearIndex = rpmPerKph.length - 1;
  const lowestGearIndex = isFirstGearLaunchOnly ? Math.min(1, topGearIndex) : 0;
  const targets = listTargetGearIndexes(lap, gearing, { driverRatios, shiftRpm, lowestGearIndex });

  const gearIndexes = [];
  const rpms = [];
  const mistimedUpshiftIndexes = [];
  const counts = { upshiftCount: 0, downshiftCount: 0 };
  let gearIndex = findLowestGearIndex(rpmPerKph, speedKph[0], shiftRpm);
  let index = 0;

  // Each pass drives up to the end of one slowdown, and the last one to the end of the lap.
  for (let slowdownIndex = 0; slowdownIndex <= slowdowns.length; slowdownIndex += 1) {
    const { peakIndex = Infinity, minimumIndex = speedKph.length - 1 } =
      slowdowns[slowdownIndex] ?? {};
    const targetGearIndex = targets[slowdownIndex];
    for (; index <= minimumIndex; index += 1) {
      const speed = speedKph[index];
      while (gearIndex < topGearIndex && speed * rpmPerKph[gearIndex] > shiftRpm) {
        gearIndex += 1;
        counts.upshiftCount += 1;
        const isBeforeBraking = timeMs[peakIndex] - timeMs[index] < LATE_UPSHIFT_MS;
        if (isCornering[index] || isBeforeBraking) {
          mistimedUpshiftIndexes.push(index);
        }
      }
      const isSlowing = index > peakIndex && speed <= speedKph[index - 1];
      while (
        isSlowing &&
        gearIndex > targetGearIndex &&
        speed * rpmPerKph[gearIndex - 1] <= downshiftRpm
      ) {
        gearIndex -= 1;
        counts.downshiftCount += 1;
      }
      gearIndexes[index] = gearIndex;
      rpms[index] = speed * rpmPerKph[gearIndex];
    }
  }
  return { gearIndexes, rpms, mistimedUpshiftIndexes, ...counts };
}

/** Returns `{ startM, lengthM, durationMs }` for each run of points above `maxRpm`. */
function listOverRevRanges({ timeMs, distanceM, isSegmentStart }, rpms, maxRpm) {
  const ranges = [];
  let range = null;
  for (let index = 0; index < rpms.length; index += 1) {
    if (rpms[index] <= maxRpm) {
      range = null;
      continue;
    }
    const previousIndex = isSegmentStart[index] ? index : index - 1;
    if (!range || isSegmentStart[index]) {
      range = { startM: distanceM[previousIndex], lengthM: 0, durationMs: 0 };
      ranges.push(range);
    }
    range.lengthM += distanceM[index] - distanceM[previousIndex];
    range.durationMs += timeMs[index] - timeMs[previousIndex];
  }
  return ranges;
}

/**
 * Drives a lap from prepareDrivenLap with `gearing`. `options` are `{ driverRatios,
 * isFirstGearLaunchOnly }`. `peakRpm` is that of top gear at the lap's top speed.
 * `mistimedUpshiftIndexes` are the samples of upshifts in a corner or shortly before braking.
 */
export function simulateGearing(lap, gearing, options = {}) {
  const { gearIndexes, rpms, ...shifts } = simulateShifts(lap, gearing, options);
  const overRevRanges = listOverRevRanges(lap, rpms, gearing.revLimit + RPM_EPSILON);
  return {
    rpms,
    ...shifts,
    overRevRanges,
    overRevMs: overRevRanges.reduce((sum, range) => sum + range.durationMs, 0),
    overRevM: overRevRanges.reduce((sum, range) => sum + range.lengthM, 0),
    peakRpm: lap.topSpeedKph * listRpmPerKph(gearing).at(-1),
    unusedGearNumbers: gearing.gearRatios.flatMap((_ratio, gearIndex) =>
      gearIndexes.includes(gearIndex) ? [] : gearIndex + 1,
    ),
    apexes: lap.apexes.map(({ number, index }) => ({
      number,
      gearNumber: gearIndexes[index] + 1,
      rpm: rpms[index],
    })),
  };
}

/**
 * Splits a lap's line into `{ level, points }` for the map. Levels 0 to `levelCount - 1` divide
 * `minRpm` to `revLimit`, and level `levelCount` is over-rev. A skipped point breaks the line.
 */
export function listRpmSegments(
  { points, isSegmentStart },
  rpms,
  { minRpm, revLimit, levelCount },
) {
  const levelsPerRpm = levelCount / (revLimit - minRpm);
  const segments = [];
  let segment = null;
  points.forEach((point, index) => {
    const rpm = rpms[index];
    const level =
      rpm > revLimit + RPM_EPSILON
        ? levelCount
        : Math.min(levelCount - 1, Math.max(0, Math.floor((rpm - minRpm) * levelsPerRpm)));
    if (isSegmentStart[index] || level !== segment.level) {
      segment = { level, points: isSegmentStart[index] ? [] : [points[index - 1]] };
      segments.push(segment);
    }
    segment.points.push(point);
  });
  return segments;
}
