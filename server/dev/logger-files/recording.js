// A recording is `{ rows, crossingsMs, startedAtMs }`: what the writers of this directory turn into
// logger files. A row is `{ t, lat, lon, speed, rpm, brake, throttle, gear, lap }`.
import { simulateLog } from '../simulator/index.js';

const CIRCLE = { lapMs: 30_000, outLapMs: 10_000, inLapMs: 5000, speedKph: 72 };
const CIRCLE_CENTER = { lat: 47.5, lon: -122.25 };
const RADIUS_M = 600 / (2 * Math.PI);
const METERS_PER_DEGREE = 111_195;

const countCrossings = (crossingsMs, t) => crossingsMs.filter((timeMs) => timeMs <= t).length;

/** The line is at the circle's northernmost point, where the car heads east. */
export function getCirclePosition(t) {
  const angle = (2 * Math.PI * (t - CIRCLE.outLapMs)) / CIRCLE.lapMs;
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos((CIRCLE_CENTER.lat * Math.PI) / 180);
  return {
    lat: CIRCLE_CENTER.lat + (RADIUS_M * Math.cos(angle)) / METERS_PER_DEGREE,
    lon: CIRCLE_CENTER.lon + (RADIUS_M * Math.sin(angle)) / metersPerLongitude,
  };
}

/** Three laps of exactly 30 s around a 600 m circle at 10 Hz: 1051 rows, up to 6000 rpm. */
export function createCircleRecording({ startedAt = '2027-05-15T07:00:00Z' } = {}) {
  const crossingsMs = [0, 1, 2, 3].map((index) => CIRCLE.outLapMs + index * CIRCLE.lapMs);
  const rows = Array.from({ length: 1051 }, (_, index) => ({
    t: index * 100,
    ...getCirclePosition(index * 100),
    speed: CIRCLE.speedKph,
    rpm: 5000 + (index % 11) * 100,
    brake: index % 50 < 10 ? 40 : 0,
    throttle: index % 50 < 10 ? 0 : 100,
    gear: index % 50 < 25 ? 3 : 4,
    lap: countCrossings(crossingsMs, index * 100),
  }));
  return { rows, crossingsMs, startedAtMs: Date.parse(startedAt) };
}

/** Takes the simulator's options. The crossings are its lap times after a nominal out lap. */
export function createSimulatedRecording(options) {
  const { samples, lapTimesMs, startedAtMs, gate } = simulateLog(options);
  const crossingIndex = samples.t.findIndex(
    (_, index) =>
      samples.lon[index - 1] < gate.lon &&
      samples.lon[index] >= gate.lon &&
      Math.abs(samples.lat[index] - gate.lat) < 1e-4,
  );
  const crossingsMs = [samples.t[crossingIndex]];
  lapTimesMs.forEach((timeMs) => crossingsMs.push(crossingsMs.at(-1) + timeMs));
  const rows = Array.from(samples.t, (t, index) => ({
    ...Object.fromEntries(Object.entries(samples).map(([name, values]) => [name, values[index]])),
    lap: countCrossings(crossingsMs, t),
  }));
  return { rows, crossingsMs, startedAtMs };
}
