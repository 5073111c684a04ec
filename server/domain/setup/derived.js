// Values computed on read. Each function takes `getValue(path)`, and returns null when an input is
// missing.
import { POSITIONS_BY_SCOPE } from './field-builders.js';

function readValues(getValue, paths) {
  const values = paths.map((path) => getValue(path));
  return values.includes(null) ? null : values;
}

const readWheelValues = (getValue, fieldPath) =>
  readValues(
    getValue,
    POSITIONS_BY_SCOPE.wheel.map((wheelPosition) => `${fieldPath}.${wheelPosition}`),
  );

export function calculateWeights(getValue) {
  const [fl, fr, rl, rr] = readWheelValues(getValue, 'scales.cornerWeight') ?? [];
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
  const heights = readWheelValues(getValue, 'chassis.rideHeight');
  return heights && (heights[2] + heights[3] - heights[0] - heights[1]) / 2;
}

/** Returns null when the car was refueled, which leaves more fuel at the end than at the start. */
export function calculateFuelUsedLiters(getValue) {
  const [startLiters, endLiters] = readValues(getValue, ['build.fuelStart', 'build.fuelEnd']) ?? [];
  return startLiters >= endLiters ? startLiters - endLiters : null;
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

/** Returns whether a change to `path` makes earlier corner weights stale. */
export function affectsCornerWeights(path) {
  return /^(chassis\.rideHeight|suspension\.spring|scales\.(ballast|driverWeight))/.test(path);
}
