import { calculateMaxFinalDrive, TIRE_CIRCUMFERENCE_RANGE_M } from './formulas.js';

export const CANDIDATE_NAMES = ['A', 'B', 'C', 'D'];

// The peak should stay this far under the limit, which leaves room for a tow.
const MIN_MARGIN = 0.01;
const IDEAL_MARGIN = 0.02;
const MAX_MARGIN = 0.03;
const MAX_BEST_FIT_MARGIN = 0.05;

/** Returns the name of the first input of `gearing` that cannot be simulated, or undefined. */
export function findInvalidGearingInput(gearing) {
  const { gearRatios, tireCircumferenceM, shiftRpm } = gearing;
  const [minCircumferenceM, maxCircumferenceM] = TIRE_CIRCUMFERENCE_RANGE_M;
  const validity = {
    tireCircumferenceM:
      tireCircumferenceM >= minCircumferenceM && tireCircumferenceM <= maxCircumferenceM,
    revLimit: gearing.revLimit > 0,
    shiftRpm: shiftRpm === null || shiftRpm > 0,
    finalDrive: gearing.finalDrive > 0,
    primaryRatio: gearing.primaryRatio > 0,
    gearRatios: gearRatios.every(
      (ratio, index) => ratio > 0 && (index === 0 || ratio < gearRatios[index - 1]),
    ),
  };
  return Object.keys(validity).find((name) => !validity[name]);
}

/**
 * Returns `overRev`, `bestFit`, `lowMargin`, `fits` or `long` for each result of simulateGearing.
 * Ranking by over-rev alone would always choose the tallest set, so the peak's margin decides.
 */
export function rateCandidates(results, revLimit) {
  const margins = results.map((result) => 1 - result.peakRpm / revLimit);
  const errors = margins.map((margin, index) =>
    results[index].overRevRanges.length === 0 && margin <= MAX_BEST_FIT_MARGIN
      ? Math.abs(margin - IDEAL_MARGIN)
      : Infinity,
  );
  const bestIndex = errors.findIndex((error) => error < Infinity && error === Math.min(...errors));

  return margins.map((margin, index) => {
    if (results[index].overRevRanges.length > 0) {
      return 'overRev';
    }
    if (index === bestIndex && results.length > 1) {
      return 'bestFit';
    }
    if (margin < MIN_MARGIN) {
      return 'lowMargin';
    }
    return margin <= MAX_MARGIN ? 'fits' : 'long';
  });
}

/** Returns the final drive that peaks IDEAL_MARGIN under the limit at `topSpeedKph`. */
export function calculateIdealFinalDrive(gearing, topSpeedKph) {
  return calculateMaxFinalDrive(gearing, topSpeedKph) * (1 - IDEAL_MARGIN);
}
