import { findFloorIndex, findMinBy, getQuantile, getSum, resampleEvenly, wrap } from './numeric.js';
import { getLinePath, getLineProjection } from './reference-line.js';
import { getScaleByLength } from './track-scale.js';

const MAX_LENGTH_ERROR = 0.03;
// A wide line only lengthens a lap, and on a small track by more than the share above.
const EXTRA_LENGTH_M = 10;
// Prefers the expected distance where both sides of a hairpin are about equally near.
const JUMP_PENALTY = 0.02;
const DIRECTION_BASE_M = 10;
const OFFSET_QUANTILE = 0.98;

/** Returns a function that projects a point onto the line, near an expected distance. */
function createLineLocator(layout) {
  const { x: lineX, y: lineY } = getLinePath(layout);
  const stepCount = lineX.length - 1;
  const spacingM = layout.lengthM / stepCount;
  const radius = Math.ceil(getScaleByLength(layout.lengthM).searchWindowM / spacingM);
  const { isClosed } = layout;

  return function locatePoint(x, y, expectedM) {
    const expectedStep = Math.floor(expectedM / spacingM);
    let bestCost = Infinity;
    let distanceM = expectedM;
    let squaredOffset = Infinity;
    for (let step = expectedStep - radius; step <= expectedStep + radius; step += 1) {
      if (isClosed || (step >= 0 && step < stepCount)) {
        const index = (step + stepCount) % stepCount;
        const stepX = lineX[index + 1] - lineX[index];
        const stepY = lineY[index + 1] - lineY[index];
        const pointX = x - lineX[index];
        const pointY = y - lineY[index];
        const ratio = (pointX * stepX + pointY * stepY) / (stepX * stepX + stepY * stepY);
        const fraction = ratio > 1 ? 1 : ratio > 0 ? ratio : 0;
        const offsetX = pointX - fraction * stepX;
        const offsetY = pointY - fraction * stepY;
        const candidateM = (step + fraction) * spacingM;
        const candidateOffset = offsetX * offsetX + offsetY * offsetY;
        const jumpM = candidateM - expectedM;
        const cost = candidateOffset + JUMP_PENALTY * jumpM * jumpM;
        if (cost < bestCost) {
          bestCost = cost;
          distanceM = candidateM;
          squaredOffset = candidateOffset;
        }
      }
    }
    return { distanceM, squaredOffset };
  };
}

/** Returns the line's distance nearest to the path's first point, in its direction of travel. */
function findStartEstimateM(layout, path, drivenM) {
  const { x, y } = getLinePath(layout);
  const aheadIndex = Math.min(drivenM.length - 1, findFloorIndex(drivenM, DIRECTION_BASE_M) + 1);
  const travelX = path.x[aheadIndex] - path.x[0];
  const travelY = path.y[aheadIndex] - path.y[0];
  const nearestIndex = findMinBy(x.subarray(1).keys(), (index) =>
    (x[index + 1] - x[index]) * travelX + (y[index + 1] - y[index]) * travelY > 0
      ? Math.hypot(x[index] - path.x[0], y[index] - path.y[0])
      : Infinity,
  );
  return (nearestIndex * layout.lengthM) / (x.length - 1);
}

/** Returns alignTrace's result for a `path` in meters, or null when it does not follow one lap. */
function projectPath(layout, path, drivenM) {
  const { lengthM, isClosed } = layout;
  const locatePoint = createLineLocator(layout);
  const startM = isClosed
    ? locatePoint(path.x[0], path.y[0], findStartEstimateM(layout, path, drivenM)).distanceM
    : 0;

  const distanceM = new Float32Array(drivenM.length);
  const squaredOffsets = new Float64Array(drivenM.length);
  let lineM = startM;
  for (let index = 1; index < drivenM.length; index += 1) {
    const expectedM = lineM + drivenM[index] - drivenM[index - 1];
    const location = locatePoint(path.x[index], path.y[index], expectedM);
    lineM = Math.max(lineM, location.distanceM);
    distanceM[index] = Math.min(lengthM, lineM - startM);
    squaredOffsets[index] = location.squaredOffset;
  }
  if (Math.abs(lineM - startM - lengthM) > lengthM * MAX_LENGTH_ERROR) {
    return null;
  }
  distanceM[distanceM.length - 1] = lengthM;
  const offsetM = Math.sqrt(getQuantile(squaredOffsets, OFFSET_QUANTILE));
  return { startM: wrap(startM, lengthM), distanceM, offsetM };
}

/** Returns `path` with its centroid on the line's, or null when they are too far apart for drift. */
function removeDrift(layout, path, drivenM) {
  const line = getLinePath(layout);
  const getMean = (values) => getSum(values) / values.length;
  const [driftX, driftY] = ['x', 'y'].map(
    (axis) => getMean(resampleEvenly(drivenM, path[axis], line.x.length - 1)) - getMean(line[axis]),
  );
  return Math.hypot(driftX, driftY) <= getScaleByLength(layout.lengthM).gateHalfWidthM
    ? { x: path.x.map((x) => x - driftX), y: path.y.map((y) => y - driftY) }
    : null;
}

/**
 * Projects a lap's trace onto the layout's line. Returns null unless it covers one lap, or else:
 * - `startM`: where the lap starts on the line, since each logger has its own timing line
 * - `distanceM`: each point's distance from there, non-decreasing from 0 to the layout's length
 * - `offsetM`: how far the trace deviates from the line, without its worst 2 % of points
 */
export function alignTrace(layout, trace) {
  const drivenM = trace.distanceM;
  const maxErrorM = layout.lengthM * MAX_LENGTH_ERROR;
  const errorM = drivenM.at(-1) - layout.lengthM;
  if (errorM < -maxErrorM || errorM > maxErrorM + EXTRA_LENGTH_M) {
    return null;
  }
  const path = getLineProjection(layout).toPath(trace);
  const alignment = projectPath(layout, path, drivenM);
  if (alignment?.offsetM <= getScaleByLength(layout.lengthM).smoothingM) {
    return alignment;
  }
  // GPS drift shifts a whole lap by a few meters, which on a small track is the width of a hairpin.
  const correctedPath = removeDrift(layout, path, drivenM);
  const correctedAlignment = correctedPath && projectPath(layout, correctedPath, drivenM);
  return findMinBy([alignment, correctedAlignment].filter(Boolean), ({ offsetM }) => offsetM);
}
