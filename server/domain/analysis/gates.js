// A gate is `{ x, y, directionX, directionY, halfWidthM }` in the projection of the samples.
import { findFloorIndex, findMinBy, getMedian, getQuantile } from './numeric.js';
import { RADIANS_PER_DEGREE } from './projection.js';
import { getLinePoint, getLineProjection } from './reference-line.js';
import { MAX_GAP_MS, sampleEvenly } from './samples.js';
import { getScaleByDiagonal, getScaleByLength } from './track-scale.js';

export const MIN_LAP_TIME_MS = 10_000;
const MIN_CROSSING_SPEED_KPH = 10;
const PROPOSAL_COUNT = 6;
// A proposed gate lies on the straight, where the speed is this share of the peak that follows.
const PROPOSAL_SPEED_RATIO = 0.92;

/** Of two crossings less than a lap apart, the one further out belongs to a nearby straight. */
function addCrossing(crossings, crossing) {
  const previous = crossings.at(-1);
  if (!previous || crossing.timeMs - previous.timeMs >= MIN_LAP_TIME_MS) {
    crossings.push(crossing);
  } else if (crossing.offsetM < previous.offsetM) {
    crossings[crossings.length - 1] = crossing;
  }
}

/** Returns the interpolated times at which the samples pass `gate` in its direction. */
export function findCrossingTimes({ timeMs, x, y, speedKph }, gate) {
  const { x: gateX, y: gateY, directionX, directionY, halfWidthM } = gate;
  const crossings = [];
  let previousAheadM = Infinity;

  for (let index = 0; index < timeMs.length; index += 1) {
    const aheadM = (x[index] - gateX) * directionX + (y[index] - gateY) * directionY;
    if (previousAheadM < 0 && aheadM >= 0) {
      const fraction = previousAheadM / (previousAheadM - aheadM);
      const interpolateAtGate = (values) =>
        values[index - 1] + (values[index] - values[index - 1]) * fraction;
      const lateralM =
        (interpolateAtGate(x) - gateX) * directionY - (interpolateAtGate(y) - gateY) * directionX;

      if (
        Math.abs(lateralM) <= halfWidthM &&
        interpolateAtGate(speedKph) > MIN_CROSSING_SPEED_KPH &&
        timeMs[index] - timeMs[index - 1] <= MAX_GAP_MS
      ) {
        addCrossing(crossings, {
          timeMs: Math.round(interpolateAtGate(timeMs)),
          offsetM: Math.abs(lateralM),
        });
      }
    }
    previousAheadM = aheadM;
  }
  return crossings.map((crossing) => crossing.timeMs);
}

export function getLayoutGate(layout, samples) {
  const point = getLinePoint(layout, 0);
  return {
    ...point,
    ...samples.projection.toPoint(getLineProjection(layout).toPosition(point)),
    halfWidthM: getScaleByLength(layout.lengthM).gateHalfWidthM,
  };
}

function estimateHalfWidthM({ x, y, speedKph }) {
  const indexes = sampleEvenly(x.length, (index) => index);
  const medianSpeedKph = getMedian(indexes.map((index) => speedKph[index]));
  const fastIndexes = indexes.filter((index) => speedKph[index] >= medianSpeedKph);
  const [widthM, heightM] = [x, y].map((coordinates) => {
    const values = fastIndexes.map((index) => coordinates[index]);
    return getQuantile(values, 0.99) - getQuantile(values, 0.01);
  });
  return getScaleByDiagonal(Math.hypot(widthM, heightM)).gateHalfWidthM;
}

function getTravelDirection({ x, y, distanceM }, index) {
  const from = findFloorIndex(distanceM, distanceM[index] - 3);
  const to = Math.min(x.length - 1, findFloorIndex(distanceM, distanceM[index] + 3) + 1);
  const angle = Math.atan2(y[to] - y[from], x[to] - x[from]);
  return { directionX: Math.cos(angle), directionY: Math.sin(angle) };
}

function findClosestPassIndex({ x, y, speedKph }, point, halfWidthM) {
  // Among the passes through the gate, the fastest is on the track and not in the pit lane.
  return findMinBy(x.keys(), (index) => {
    const offsetM = Math.hypot(x[index] - point.x, y[index] - point.y);
    return Math.max(offsetM, halfWidthM / 2) - speedKph[index] / 1000;
  });
}

/** Converts the timing line that a file states. */
export function getFileGate({ lat, lon, headingDeg, widthM }, samples) {
  const point = samples.projection.toPoint({ latitude: lat, longitude: lon });
  const halfWidthM = Math.max(estimateHalfWidthM(samples), (widthM ?? 0) / 2);
  const heading = headingDeg * RADIANS_PER_DEGREE;
  const direction =
    headingDeg === null
      ? getTravelDirection(samples, findClosestPassIndex(samples, point, halfWidthM))
      : { directionX: Math.sin(heading), directionY: Math.cos(heading) };
  return { ...point, ...direction, halfWidthM };
}

/** Proposes gates before the speed peak of each part of the log, the fastest first. */
export function proposeGates(samples) {
  const { x, y, speedKph } = samples;
  const halfWidthM = estimateHalfWidthM(samples);
  const partLength = Math.ceil(speedKph.length / PROPOSAL_COUNT);
  const peakIndexes = [];
  for (let start = 0; start < speedKph.length; start += partLength) {
    const part = speedKph.subarray(start, start + partLength);
    peakIndexes.push(start + findMinBy(part.keys(), (index) => -part[index]));
  }

  return peakIndexes
    .sort((a, b) => speedKph[b] - speedKph[a])
    .map((peakIndex) => {
      let index = peakIndex;
      while (index > 0 && speedKph[index] > speedKph[peakIndex] * PROPOSAL_SPEED_RATIO) {
        index -= 1;
      }
      return { x: x[index], y: y[index], ...getTravelDirection(samples, index), halfWidthM };
    });
}
