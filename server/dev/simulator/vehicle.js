import { STEP_M } from './circuits.js';

export const SIMULATED_CAR = {
  gearRatios: [3.0, 2.2, 1.7, 1.35, 1.15, 1.0],
  finalDrive: 3.9,
  tireCircumferenceM: 2.05,
  revLimit: 7800,
};

const GRIP_MPS2 = 13.2;
const BRAKING_MPS2 = 13;
const TRACTION_MPS2 = 6.5;
const POWER_W_PER_KG = 235;
const DRAG_PER_M = 0.0005;
const SHIFT_RPM = 7550;
const LOWEST_CORNER_GEAR = 2;
// A racing line eases into and out of each arc over this distance.
const TRANSITION_STEP_COUNT = 22;

/** Returns the curvature that a driver follows, which peaks in the middle of each turn. */
export function listLineCurvatures(points) {
  const averageValues = (values) =>
    values.map((_, index) => {
      let sum = 0;
      for (let offset = -TRANSITION_STEP_COUNT; offset <= TRANSITION_STEP_COUNT; offset += 1) {
        sum += values.at((index + offset) % values.length);
      }
      return sum / (2 * TRANSITION_STEP_COUNT + 1);
    });
  return averageValues(averageValues(points.map((point) => point.curvature))).map(Math.abs);
}

const getDriveMps2 = (speedMps) => Math.min(TRACTION_MPS2, POWER_W_PER_KG / speedMps);
const getDragMps2 = (speedMps) => DRAG_PER_M * speedMps ** 2;

/**
 * Returns the fastest speed in m/s at each of `steps`, which are `{ curvature, gripRatio,
 * brakingRatio, maxSpeedMps }`. Cornering takes its share of the grip from braking and traction.
 */
export function solveSpeeds(steps) {
  const getGripMps2 = (step) => GRIP_MPS2 * step.gripRatio;
  const getSpareRatio = (step, speedMps) =>
    Math.sqrt(Math.max(0.01, 1 - ((speedMps ** 2 * step.curvature) / getGripMps2(step)) ** 2));
  const getNextSpeedMps = (speedMps, accelerationMps2) =>
    Math.sqrt(speedMps ** 2 + 2 * accelerationMps2 * STEP_M);
  const speeds = steps.map((step) =>
    Math.min(step.maxSpeedMps, Math.sqrt(getGripMps2(step) / step.curvature)),
  );

  for (let index = 1; index < steps.length; index += 1) {
    const speedMps = speeds[index - 1];
    const tractionMps2 = TRACTION_MPS2 * getSpareRatio(steps[index], speedMps);
    const driveMps2 = Math.min(tractionMps2, getDriveMps2(speedMps)) - getDragMps2(speedMps);
    speeds[index] = Math.min(speeds[index], getNextSpeedMps(speedMps, driveMps2));
  }
  for (let index = steps.length - 2; index >= 0; index -= 1) {
    const [step, speedMps] = [steps[index], speeds[index + 1]];
    const brakingMps2 = BRAKING_MPS2 * step.brakingRatio * getSpareRatio(step, speedMps);
    speeds[index] = Math.min(speeds[index], getNextSpeedMps(speedMps, brakingMps2));
  }
  return speeds;
}

/** Returns the `gear`, `rpm`, `throttle` (%) and `brake` (bar) that give a motion. */
export function getControls(speedMps, accelerationMps2) {
  const { gearRatios, finalDrive, tireCircumferenceM } = SIMULATED_CAR;
  const getRpm = (gear) => (speedMps / tireCircumferenceM) * gearRatios[gear - 1] * finalDrive * 60;
  let gear = speedMps < 10 ? 1 : LOWEST_CORNER_GEAR;
  const maxRpm = accelerationMps2 < 0 ? SHIFT_RPM * 0.88 : SHIFT_RPM;
  while (gear < gearRatios.length && getRpm(gear) > maxRpm) {
    gear += 1;
  }
  const forceMps2 = accelerationMps2 + getDragMps2(speedMps);
  return {
    gear,
    rpm: Math.max(1100, getRpm(gear)),
    throttle: Math.min(100, Math.max(0, (100 * forceMps2) / getDriveMps2(speedMps))),
    brake: Math.max(0, -forceMps2 - 0.8) * 7,
  };
}
