// What the log's own rpm and gear channels say about the gearing that was fitted.
import { findFloorIndex } from '../analysis/numeric.js';
import { findNearestRatioIndex, listOverallRatios, listRpmPerKph } from './formulas.js';

const MATCH_TOLERANCE = 0.04;
const GEAR_CONFIRMATION_MS = 300;
// The last downshift often shows in the log only once the driver is back on power.
const CORNER_EXIT_MS = 1500;
const MIN_MATCH_FRACTION = 0.8;
const MIN_SPEED_KPH = 10;
const MAX_FIT_SAMPLE_COUNT = 200;
// Factors from 0.90 to 1.10. A larger error would be mistaken for the neighboring gear.
const SCALE_FACTORS = Array.from({ length: 41 }, (_, index) => 0.9 + index * 0.005);
const MIN_REPORTED_SCALE_ERROR = 0.015;
const LIMITER_FRACTION = 0.99;
const MIN_LIMITER_MS = 500;

function measureMatchError(rpmPerKph, measuredRpmPerKph) {
  const gearRpm = rpmPerKph[findNearestRatioIndex(rpmPerKph, measuredRpmPerKph)];
  return Math.abs(measuredRpmPerKph / gearRpm - 1);
}

/** A gear counts once it has matched for a while, and holds through shifts and wheelspin. */
function matchGearIndexes({ timeMs, speedKph, rpm }, fittedGearing) {
  const rpmPerKph = listRpmPerKph(fittedGearing);
  let gearIndex = -1;
  let pending = { gearIndex: -1, sinceMs: 0 };
  return speedKph.map((speed, index) => {
    const measured = rpm[index] / speed;
    const isMatch =
      speed >= MIN_SPEED_KPH && measureMatchError(rpmPerKph, measured) <= MATCH_TOLERANCE;
    const matchedIndex = isMatch ? findNearestRatioIndex(rpmPerKph, measured) : -1;
    if (matchedIndex !== pending.gearIndex) {
      pending = { gearIndex: matchedIndex, sinceMs: timeMs[index] };
    } else if (isMatch && timeMs[index] - pending.sinceMs >= GEAR_CONFIRMATION_MS) {
      gearIndex = matchedIndex;
    }
    return gearIndex;
  });
}

/** A single-speed clutch slips in slow corners, so only the faster part of its lap counts. */
function listAcceleratingRpmPerKph({ speedKph, rpm, topSpeedKph }, isSingleSpeed) {
  const minSpeedKph = isSingleSpeed ? 0.7 * topSpeedKph : MIN_SPEED_KPH;
  const values = speedKph.flatMap((speed, index) =>
    speed >= minSpeedKph && speed > speedKph[index - 1] ? rpm[index] / speed : [],
  );
  const stride = Math.ceil(values.length / MAX_FIT_SAMPLE_COUNT);
  return values.filter((_value, index) => index % stride === 0);
}

/** Returns `{ isMismatch, correctedCircumferenceM }`, comparing logged with calculated rpm. */
function assessRatioFit(lap, fittedGearing) {
  const rpmPerKph = listRpmPerKph(fittedGearing);
  const samples = listAcceleratingRpmPerKph(lap, rpmPerKph.length === 1);
  const listErrors = (factor) =>
    samples.map((value) => measureMatchError(rpmPerKph, value / factor));
  const fitsLog = (factor) =>
    listErrors(factor).filter((error) => error <= MATCH_TOLERANCE).length >=
    MIN_MATCH_FRACTION * samples.length;

  const costs = SCALE_FACTORS.map((factor) =>
    listErrors(factor).reduce((sum, error) => sum + Math.min(error, MATCH_TOLERANCE), 0),
  );
  const factor = SCALE_FACTORS[costs.indexOf(Math.min(...costs))];
  const isScaled =
    samples.length > 0 && Math.abs(factor - 1) >= MIN_REPORTED_SCALE_ERROR && fitsLog(factor);
  return {
    isMismatch: !isScaled && !fitsLog(1),
    correctedCircumferenceM: isScaled ? fittedGearing.tireCircumferenceM / factor : null,
  };
}

function listGearIndexes(lap, fittedGearing) {
  if (lap.gear) {
    return lap.gear.map((gear) => Math.round(gear) - 1);
  }
  const fit = lap.rpm && assessRatioFit(lap, fittedGearing);
  // Against ratios that do not fit the log, the few matches are the wrong gears.
  if (!fit || fit.isMismatch) {
    return [];
  }
  const tireCircumferenceM = fit.correctedCircumferenceM ?? fittedGearing.tireCircumferenceM;
  return matchGearIndexes(lap, { ...fittedGearing, tireCircumferenceM });
}

/** Returns the overall ratio in which the driver left each slowdown, or null where it is unknown. */
export function listDriverRatios(lap, fittedGearing) {
  const overallRatios = listOverallRatios(fittedGearing);
  const gearIndexes = listGearIndexes(lap, fittedGearing);
  return lap.slowdowns.map(({ minimumIndex }) => {
    const exitIndex = findFloorIndex(lap.timeMs, lap.timeMs[minimumIndex] + CORNER_EXIT_MS);
    const ratios = gearIndexes
      .slice(minimumIndex, exitIndex + 1)
      .map((index) => overallRatios[index] ?? 0);
    return Math.max(0, ...ratios) || null;
  });
}

function measureLimiterMs({ timeMs, speedKph, rpm, topSpeedKph, isSegmentStart }, revLimit) {
  return rpm.reduce((totalMs, value, index) => {
    const isAtTopSpeed = speedKph[index] >= LIMITER_FRACTION * topSpeedKph;
    const isLimited =
      isAtTopSpeed && value >= LIMITER_FRACTION * revLimit && !isSegmentStart[index];
    return isLimited ? totalMs + timeMs[index] - timeMs[index - 1] : totalMs;
  }, 0);
}

/** Returns the peak logged rpm of each slowdown in which the engine rose above the limit. */
function listDownshiftOverRevs({ rpm, slowdowns }, revLimit) {
  return slowdowns.flatMap(({ peakIndex, minimumIndex }) => {
    const values = rpm.slice(peakIndex, minimumIndex + 1);
    const risenValues = values.filter((value) => value > Math.max(revLimit, values[0]));
    return risenValues.length > 0 ? Math.max(...risenValues) : [];
  });
}

/**
 * Returns `{ isMismatch, correctedCircumferenceM, isOnLimiter, downshiftOverRevRpms }`, or null
 * for a log without rpm.
 */
export function inspectLoggedEngine(lap, fittedGearing) {
  return (
    lap.rpm && {
      ...assessRatioFit(lap, fittedGearing),
      isOnLimiter: measureLimiterMs(lap, fittedGearing.revLimit) >= MIN_LIMITER_MS,
      downshiftOverRevRpms: listDownshiftOverRevs(lap, fittedGearing.revLimit),
    }
  );
}
