import assert from 'node:assert/strict';
import { analyzeLog, createProjection, runSteps } from '@outlap/domain/analysis';
import { simulateLog } from '../../dev/simulator/index.js';

const CIRCLE_LENGTH_M = 1000;
const CIRCLE_RADIUS_M = CIRCLE_LENGTH_M / (2 * Math.PI);

export const analyzeWith = (log, layouts = []) => runSteps(analyzeLog(log, { layouts }));
export const analyzeSimulation = (options, layouts) => analyzeWith(simulateLog(options), layouts);
export const listFlyingLaps = (laps) => laps.filter((lap) => lap.type === 'flying');

export function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not within ${tolerance} of ${expected}`,
  );
}

/** Returns `log` with each sample column replaced by `transform(values, name)`. */
export function mapColumns(log, transform) {
  const columns = Object.entries(log.samples).map(([name, values]) => [
    name,
    values && transform(values, name),
  ]);
  return { ...log, samples: Object.fromEntries(columns) };
}

/**
 * Drives anticlockwise around a 1 km circle at 10 Hz, from `startM` past the gate, at
 * `getSpeedMps(timeMs, distanceM)`.
 */
export function createCircleLog({ durationMs, startM = -103, getSpeedMps = () => 25, ...values }) {
  const projection = createProjection(48, 11);
  const rows = [];
  for (let timeMs = 0, distanceM = startM; timeMs <= durationMs; timeMs += 100) {
    const angle = distanceM / CIRCLE_RADIUS_M;
    const speedMps = getSpeedMps(timeMs, distanceM);
    const x = CIRCLE_RADIUS_M * Math.sin(angle);
    const y = CIRCLE_RADIUS_M * (1 - Math.cos(angle));
    rows.push({ timeMs, speedMps, ...projection.toPosition({ x, y }) });
    distanceM += speedMps / 10;
  }
  const samples = {
    t: Float64Array.from(rows, (row) => row.timeMs),
    lat: Float64Array.from(rows, (row) => row.latitude),
    lon: Float64Array.from(rows, (row) => row.longitude),
    speed: Float32Array.from(rows, (row) => row.speedMps * 3.6),
  };
  const gate = { lat: 48, lon: 11, headingDeg: 90, widthM: null };
  return { samples, statedLaps: [], gate, finishGate: null, ...values };
}
