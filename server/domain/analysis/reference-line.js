// A layout's `line` holds evenly spaced points. Stored distances count from its first point, which
// never changes. Every other distance counts from the start line, which lies at `layout.startM`.
import {
  clamp,
  findFractionalIndex,
  interpolateAtIndex,
  resampleEvenly,
  roundToTenth,
  wrap,
} from './numeric.js';
import { createProjection, measurePath } from './projection.js';
import { getScaleByLength } from './track-scale.js';

const UNITS_PER_METER = 10;
const PREFERRED_STEP_COUNT = 512;
const MIN_SPACING_M = 1;
const MAX_SPACING_M = 8;

const pathsByLine = new WeakMap();

export const getLineProjection = (layout) =>
  createProjection(layout.originLatitude, layout.originLongitude);

/** Returns the reference line as `{ x, y }` in meters. A closed line ends on its first point. */
export function getLinePath({ line }) {
  if (!pathsByLine.has(line)) {
    const [x, y] = [0, 1].map((axis) =>
      Float64Array.from(
        { length: line.length / 2 },
        (_, index) => line[2 * index + axis] / UNITS_PER_METER,
      ),
    );
    pathsByLine.set(line, { x, y });
  }
  return pathsByLine.get(line);
}

/** Brings `distanceM` into one lap: around a circuit, or between the ends of an open course. */
export function normalizeDistanceM({ isClosed, lengthM }, distanceM) {
  return isClosed ? wrap(distanceM, lengthM) : clamp(distanceM, 0, lengthM);
}

/** Returns the point and the direction of travel at `distanceM` from the start line. */
export function getLinePoint(layout, distanceM) {
  const { x, y } = getLinePath(layout);
  const spacingM = layout.lengthM / (x.length - 1);
  const getPoint = (offsetM) => {
    const index = normalizeDistanceM(layout, layout.startM + distanceM + offsetM) / spacingM;
    return { x: interpolateAtIndex(x, index), y: interpolateAtIndex(y, index) };
  };
  const [before, after] = [getPoint(-spacingM), getPoint(spacingM)];
  const angle = Math.atan2(after.y - before.y, after.x - before.x);
  return { ...getPoint(0), directionX: Math.cos(angle), directionY: Math.sin(angle) };
}

/** Returns the line's points from `startM` to `endM` after the start line, both included. */
export function listLinePoints(layout, startM, endM) {
  const spacingM = layout.lengthM / (layout.line.length / 2 - 1);
  const stepCount = Math.max(1, Math.ceil((endM - startM) / spacingM));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getLinePoint(layout, startM + ((endM - startM) * index) / stepCount),
  );
}

/** Samples a cubic spline through `values` about every meter, which rounds a 1 Hz polygon. */
function interpolateSpline(distancesM, values) {
  const lastIndex = values.length - 1;
  const getSlope = (index) => {
    const [from, to] = [Math.max(0, index - 1), Math.min(lastIndex, index + 1)];
    return (values[to] - values[from]) / (distancesM[to] - distancesM[from] || 1);
  };
  const stepCount = Math.ceil(distancesM[lastIndex]);
  return Float64Array.from({ length: stepCount + 1 }, (_, stepIndex) => {
    const position = findFractionalIndex(
      distancesM,
      (distancesM[lastIndex] * stepIndex) / stepCount,
    );
    const index = Math.min(lastIndex - 1, Math.floor(position));
    const fraction = position - index;
    const stepM = distancesM[index + 1] - distancesM[index];
    const rise = values[index + 1] - values[index];
    const startBend = (1 - fraction) * (getSlope(index) * stepM - rise);
    const endBend = fraction * (rise - getSlope(index + 1) * stepM);
    return values[index] + fraction * (rise + (1 - fraction) * (startBend + endBend));
  });
}

/** Spreads the offset between a lap's two ends over its length. */
function closeCoordinates(values) {
  const gapM = values.at(-1) - values[0];
  return values.map((value, index) => value - (gapM * index) / (values.length - 1));
}

/** Returns the geometry fields of a layout that follows `trace`. */
export function createReferenceLine(trace) {
  const origin = { originLatitude: trace.latitude[0], originLongitude: trace.longitude[0] };
  const tracePath = getLineProjection(origin).toPath(trace);
  const traceDistancesM = measurePath(tracePath);
  const endGapM = Math.hypot(tracePath.x.at(-1), tracePath.y.at(-1));
  const isClosed = endGapM <= 2 * getScaleByLength(traceDistancesM.at(-1)).gateHalfWidthM;

  const [x, y] = [tracePath.x, tracePath.y]
    .map((values) => interpolateSpline(traceDistancesM, values))
    .map((values) => (isClosed ? closeCoordinates(values) : values));
  const distancesM = measurePath({ x, y });
  const lengthM = roundToTenth(distancesM.at(-1));
  const spacingM = clamp(lengthM / PREFERRED_STEP_COUNT, MIN_SPACING_M, MAX_SPACING_M);
  const [lineX, lineY] = [x, y].map((values) =>
    resampleEvenly(distancesM, values, Math.round(lengthM / spacingM)),
  );
  const line = Array.from(lineX)
    .flatMap((value, index) => [value, lineY[index]])
    .map((value) => Math.round(value * UNITS_PER_METER) || 0);
  return { ...origin, lengthM, isClosed, line, startM: 0 };
}
