// Values computed on read. Each function takes `getValue(path)`, and returns null when an input is
// missing.
import { calculateSpeedKph, listOverallRatios, MAX_GEAR_COUNT } from '../gearing/formulas.js';
import { POSITIONS_BY_SCOPE } from './field-builders.js';

const ATMOSPHERIC_PRESSURE_BAR = 1.01325;
const ZERO_CELSIUS_KELVIN = 273.15;

function readAll(getValue, paths) {
  const values = paths.map((path) => getValue(path));
  return values.includes(null) ? null : values;
}

const readWheels = (getValue, fieldPath) =>
  readAll(
    getValue,
    POSITIONS_BY_SCOPE.wheel.map((wheelPosition) => `${fieldPath}.${wheelPosition}`),
  );

export function calculateWeights(getValue) {
  const [fl, fr, rl, rr] = readWheels(getValue, 'scales.cornerWeight') ?? [];
  const totalKg = fl + fr + rl + rr;
  if (!(totalKg > 0)) {
    return null;
  }
  return {
    totalKg,
    frontPercent: ((fl + fr) / totalKg) * 100,
    leftPercent: ((fl + rl) / totalKg) * 100,
    crossPercent: ((fr + rl) / totalKg) * 100,
    underweightKg: Math.max(0, (getValue('scales.minimumWeight') ?? 0) - totalKg),
  };
}

/** Positive is nose down. */
export function calculateRakeMm(getValue) {
  const heights = readWheels(getValue, 'chassis.rideHeight');
  return heights && (heights[2] + heights[3] - heights[0] - heights[1]) / 2;
}

export function calculatePressureRiseBar(getValue, wheelPosition) {
  const [cold, hot, bleed] = ['cold', 'hot', 'bleed'].map((name) =>
    getValue(`tires.${name}Pressure.${wheelPosition}`),
  );
  return cold === null || hot === null ? null : hot + (bleed ?? 0) - cold;
}

/** Returns `{ spread, centerOffset }` in °C. `centerOffset` is null without a middle reading. */
export function calculateTreadTemperatures(getValue, wheelPosition) {
  const [inner, middle, outer] = ['inner', 'middle', 'outer'].map((name) =>
    getValue(`tires.${name}Temperature.${wheelPosition}`),
  );
  if (inner === null || outer === null) {
    return null;
  }
  return {
    spread: inner - outer,
    centerOffset: middle === null ? null : middle - (inner + outer) / 2,
  };
}

/** Sprockets, when both are set, replace the typed final drive. */
export function getFinalDrive(getValue) {
  const [driveTeeth, drivenTeeth] = ['gearing.driveTeeth', 'gearing.drivenTeeth'].map((path) =>
    getValue(path),
  );
  return driveTeeth > 0 && drivenTeeth > 0
    ? drivenTeeth / driveTeeth
    : getValue('gearing.finalDrive');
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

const toKelvin = (celsius) => celsius + ZERO_CELSIUS_KELVIN;
const toAbsolute = (gaugeBar) => gaugeBar + ATMOSPHERIC_PRESSURE_BAR;

/** At constant volume, absolute pressure is proportional to absolute temperature. */
export function calculateColdPressureBar({ targetHotBar, fillCelsius, runningCelsius }) {
  const ratio = toKelvin(fillCelsius) / toKelvin(runningCelsius);
  return toAbsolute(targetHotBar) * ratio - ATMOSPHERIC_PRESSURE_BAR;
}

/** Returns the temperature of the air in the tire that an earlier run's pressure rise implies. */
export function calculateRunningCelsius({ coldBar, riseBar, fillCelsius }) {
  const ratio = toAbsolute(coldBar + riseBar) / toAbsolute(coldBar);
  return toKelvin(fillCelsius) * ratio - ZERO_CELSIUS_KELVIN;
}

const getFillCelsius = (getValue) =>
  getValue('tires.fillTemperature') ?? getValue('tires.airTemperature');

/**
 * Returns `{ pressures: [{ wheelPosition, coldBar }], fillDifferenceCelsius }` from the run that
 * `getReferenceValue` reads. Unless both runs have a fill or air temperature, it assumes the same
 * one, and `fillDifferenceCelsius` is null.
 */
export function suggestColdPressures(getValue, getReferenceValue) {
  const temperatures = [getValue, getReferenceValue].map(getFillCelsius);
  const hasTemperatures = !temperatures.includes(null);
  const [fillCelsius, referenceFillCelsius] = hasTemperatures ? temperatures : [0, 0];

  const pressures = POSITIONS_BY_SCOPE.wheel.flatMap((wheelPosition) => {
    const targetHotBar = getValue(`tires.targetHotPressure.${wheelPosition}`);
    const riseBar = calculatePressureRiseBar(getReferenceValue, wheelPosition);
    if (targetHotBar === null || riseBar === null) {
      return [];
    }
    const runningCelsius = calculateRunningCelsius({
      coldBar: getReferenceValue(`tires.coldPressure.${wheelPosition}`),
      riseBar,
      fillCelsius: referenceFillCelsius,
    });
    const coldBar = calculateColdPressureBar({ targetHotBar, fillCelsius, runningCelsius });
    return coldBar > 0 && coldBar < Infinity ? { wheelPosition, coldBar } : [];
  });
  const fillDifferenceCelsius = hasTemperatures ? fillCelsius - referenceFillCelsius : null;
  return pressures.length > 0 ? { pressures, fillDifferenceCelsius } : null;
}

/** Returns whether a change to `path` makes earlier corner weights stale. */
export function affectsCornerWeights(path) {
  return /^(chassis\.rideHeight|suspension\.spring|scales\.(ballast|driverWeight))/.test(path);
}
