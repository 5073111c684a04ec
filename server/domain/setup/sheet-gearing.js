// Reads a sheet's gearing. Each function takes `getValue(path)`.
import { calculateSpeedKph, listOverallRatios, MAX_GEAR_COUNT } from '../gearing/formulas.js';

/** Returns `[driveTeeth, drivenTeeth]`, or null unless both sprockets are set. */
export function getSprocketTeeth(getValue) {
  const teeth = [getValue('gearing.driveTeeth'), getValue('gearing.drivenTeeth')];
  return teeth.every((toothCount) => toothCount > 0) ? teeth : null;
}

/** Sprockets, when both are set, replace the typed final drive. */
export function getFinalDrive(getValue) {
  const teeth = getSprocketTeeth(getValue);
  return teeth ? teeth[1] / teeth[0] : getValue('gearing.finalDrive');
}

/** Returns the ratio of each forward gear, or null for a gear that is not filled in. */
export function listGearRatios(getValue) {
  const ratios = Array.from({ length: MAX_GEAR_COUNT }, (_, index) =>
    getValue(`gearing.ratios.gear${index + 1}`),
  );
  const filledCount = ratios.reduce((count, ratio, index) => (ratio ? index + 1 : count), 0);
  return ratios.slice(0, Math.max(0, getValue('gearing.gearCount') ?? filledCount));
}

/** Returns the sheet's gearing, as `@outlap/domain/gearing` takes it. Inputs may be null. */
export function getGearing(getValue) {
  const gearRatios = listGearRatios(getValue);
  return {
    // A single-speed vehicle needs no gear ratio.
    gearRatios: gearRatios.length <= 1 ? [gearRatios[0] ?? 1] : gearRatios,
    primaryRatio: getValue('gearing.primaryRatio') ?? 1,
    finalDrive: getFinalDrive(getValue),
    tireCircumferenceM: getValue('gearing.tireCircumference'),
    revLimit: getValue('gearing.revLimit'),
    shiftRpm: getValue('gearing.shiftRpm'),
  };
}

/** Returns `{ gearNumber, overallRatio, speedKph, rpmAfterUpshift }` per gear, at the rev limit. */
export function listGearSpeeds(getValue) {
  const gearing = getGearing(getValue);
  const { gearRatios: ratios, finalDrive, revLimit: rpm, tireCircumferenceM } = gearing;
  if (!(finalDrive > 0 && rpm > 0 && tireCircumferenceM > 0)) {
    return null;
  }
  return listOverallRatios(gearing).flatMap((overallRatio, index) => {
    if (!(overallRatio > 0)) {
      return [];
    }
    return {
      gearNumber: index + 1,
      overallRatio,
      speedKph: calculateSpeedKph({ rpm, tireCircumferenceM, overallRatio }),
      rpmAfterUpshift: ratios[index + 1] ? (rpm * ratios[index + 1]) / ratios[index] : null,
    };
  });
}
