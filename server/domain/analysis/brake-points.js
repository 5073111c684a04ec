import {
  getQuantile,
  GRAVITY_MPS2,
  interpolateAtKey,
  KPH_PER_MPS,
  resampleEvenly,
} from './numeric.js';

const BRAKE_ON_RATIO = 0.1;
const STEP_MS = 50;
// A centered window of 0.4 s.
const HALF_WINDOW_STEP_COUNT = 4;
const MIN_TRIGGER_G = 0.4;
// A car with much drag slows at 0.4 g by lifting alone, so the trigger rises with its hardest stop.
const TRIGGER_RATIO = 0.35;
const ONSET_RATIO = 0.75;

function findMeasuredTimes({ timeMs, brake }, { min, max }) {
  const threshold = min + (max - min) * BRAKE_ON_RATIO;
  const onsetTimes = [];
  for (let index = 1; index < brake.length; index += 1) {
    if (brake[index] > threshold && brake[index - 1] <= threshold) {
      const fraction = (threshold - brake[index - 1]) / (brake[index] - brake[index - 1]);
      onsetTimes.push(timeMs[index - 1] + (timeMs[index] - timeMs[index - 1]) * fraction);
    }
  }
  return onsetTimes;
}

function findEstimatedTimes({ timeMs, speedKph }) {
  const stepCount = Math.ceil(timeMs.at(-1) / STEP_MS);
  const stepMs = timeMs.at(-1) / stepCount;
  const speedsKph = resampleEvenly(timeMs, speedKph, stepCount);
  const windowSec = (2 * HALF_WINDOW_STEP_COUNT * stepMs) / 1000;
  const decelerationsG = speedsKph.map((_, index) => {
    const beforeKph = speedsKph[Math.max(0, index - HALF_WINDOW_STEP_COUNT)];
    const afterKph = speedsKph[Math.min(stepCount, index + HALF_WINDOW_STEP_COUNT)];
    return (beforeKph - afterKph) / KPH_PER_MPS / windowSec / GRAVITY_MPS2;
  });
  const triggerG = Math.max(MIN_TRIGGER_G, getQuantile(decelerationsG, 0.99) * TRIGGER_RATIO);

  const onsetTimes = new Set();
  let onsetIndex = 0;
  decelerationsG.forEach((decelerationG, index) => {
    if (decelerationG < triggerG * ONSET_RATIO) {
      onsetIndex = index + 1;
    } else if (decelerationG >= triggerG) {
      onsetTimes.add(onsetIndex * stepMs);
    }
  });
  return [...onsetTimes];
}

/** Returns the distances at which braking begins. Below 5 Hz it returns null. */
export function findBrakePointsM(trace, { isLowRate, brakeExtent }, maxCount) {
  if (isLowRate) {
    return null;
  }
  const onsetTimes = brakeExtent
    ? findMeasuredTimes(trace, brakeExtent)
    : findEstimatedTimes(trace);
  return onsetTimes
    .slice(0, maxCount)
    .map((timeMs) => Math.round(interpolateAtKey(trace.timeMs, trace.distanceM, timeMs)));
}
