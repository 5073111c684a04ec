// A driven lap is what the simulation needs from a trace. It is prepared once, for every candidate.
import { findFloorIndex, findMinBy, getExtent } from '../analysis/numeric.js';

const MAX_GAP_MS = 2000;
const MIN_PROMINENCE_KPH = 3;

function hasFix({ latitude, longitude }, index) {
  const isFinitePosition = Number.isFinite(latitude[index]) && Number.isFinite(longitude[index]);
  return isFinitePosition && (latitude[index] !== 0 || longitude[index] !== 0);
}

/** Returns `{ peakIndex, minimumIndex }` for each fall in speed of at least MIN_PROMINENCE_KPH. */
function listSlowdowns(speedKph) {
  const slowdowns = [];
  let peakIndex = 0;
  let slowdown = null;
  for (let index = 1; index < speedKph.length; index += 1) {
    const speed = speedKph[index];
    if (!slowdown) {
      if (speed >= speedKph[peakIndex]) {
        peakIndex = index;
      } else if (speedKph[peakIndex] - speed >= MIN_PROMINENCE_KPH) {
        slowdown = { peakIndex, minimumIndex: index };
        slowdowns.push(slowdown);
      }
    } else if (speed < speedKph[slowdown.minimumIndex]) {
      slowdown.minimumIndex = index;
    } else if (speed - speedKph[slowdown.minimumIndex] >= MIN_PROMINENCE_KPH) {
      slowdown = null;
      peakIndex = index;
    }
  }
  return slowdowns;
}

/** Returns the indexes of a corner's samples. One that ends before it starts spans the start line. */
function listCornerIndexes(distanceM, { startM, endM }) {
  if (endM < startM) {
    return [
      ...listCornerIndexes(distanceM, { startM, endM: Infinity }),
      ...listCornerIndexes(distanceM, { startM: -Infinity, endM }),
    ];
  }
  const indexes = [];
  for (let index = findFloorIndex(distanceM, startM); distanceM[index] <= endM; index += 1) {
    if (distanceM[index] >= startM) {
      indexes.push(index);
    }
  }
  return indexes;
}

/** Returns `isCornering` per sample, and `apexes`: each corner's slowest sample. */
function locateCorners({ distanceM, speedKph }, corners) {
  const isCornering = new Array(distanceM.length).fill(false);
  const apexes = corners.flatMap((corner) => {
    const indexes = listCornerIndexes(distanceM, corner);
    indexes.forEach((index) => (isCornering[index] = true));
    const apexIndex = findMinBy(indexes, (index) => speedKph[index]);
    return apexIndex === null ? [] : { number: corner.number, index: apexIndex };
  });
  return { isCornering, apexes };
}

/**
 * `trace` has the columns `timeMs`, `distanceM` and `speedKph`, and optionally `latitude`,
 * `longitude`, `rpm` and `gear`. Points without a fix are skipped, and `isSegmentStart` marks the
 * point after them or after a gap. `corners` are `{ number, startM, endM }` in the trace's distance.
 */
export function prepareDrivenLap(trace, corners = []) {
  const indexes = Array.from(trace.speedKph, (_speed, index) => index).filter(
    (index) => !trace.latitude || hasFix(trace, index),
  );
  const pickColumn = (column) => (column ? indexes.map((index) => column[index]) : null);
  const [timeMs, distanceM, speedKph] = [trace.timeMs, trace.distanceM, trace.speedKph].map(
    pickColumn,
  );
  return {
    timeMs,
    distanceM,
    speedKph,
    rpm: pickColumn(trace.rpm),
    gear: pickColumn(trace.gear),
    points: trace.latitude
      ? indexes.map((index) => ({
          latitude: trace.latitude[index],
          longitude: trace.longitude[index],
        }))
      : null,
    isSegmentStart: indexes.map(
      (traceIndex, index) =>
        traceIndex - 1 !== indexes[index - 1] || timeMs[index] - timeMs[index - 1] > MAX_GAP_MS,
    ),
    topSpeedKph: Math.max(0, getExtent(speedKph).max),
    slowdowns: listSlowdowns(speedKph),
    ...locateCorners({ distanceM, speedKph }, corners),
  };
}
