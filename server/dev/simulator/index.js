// Drives a GT car around an invented circuit, for the demo and the tests.
import { buildCircuit, STEP_M } from './circuits.js';
import { writeVboFile } from './vbo-writer.js';
import { getControls, listLineCurvatures, solveSpeeds } from './vehicle.js';

export { SIMULATED_CAR } from './vehicle.js';

const PIT_SPEED_MPS = 60 / 3.6;
const PIT_BOX_DISTANCE_M = 90;
const PIT_LANE_LENGTH_M = 120;
// A turn's driving style still applies for this distance after its arc.
const EXIT_STEP_COUNT = 35;

function createRandom(seed) {
  let state = (seed * 2654435761) % 4294967296;
  return () => {
    state = (state * 1664525 + 1013904223) % 4294967296;
    return state / 4294967296;
  };
}

/** Returns the share of grip and of braking that the driver uses in each turn of one lap. */
function chooseTurnStyles({ turnCount, effort, weakCorner, isWeakCornerRight }, random) {
  return Array.from({ length: turnCount }, (_, index) => {
    const isWeak = index + 1 === weakCorner && !isWeakCornerRight;
    return {
      gripRatio: effort * (1 - 0.035 * random() - (isWeak ? 0.05 + 0.03 * random() : 0)),
      brakingRatio: effort * (1 - 0.07 * random() - (isWeak ? 0.1 : 0)),
    };
  });
}

/** Returns the steps of an out lap, `lapCount` flying laps and an in lap, from box to box. */
function listSteps({ points, turnCount }, { lapCount, pace, weakCorner }, random) {
  const curvatures = listLineCurvatures(points);
  const rightLapIndex = 1 + Math.floor(lapCount * (0.5 + 0.5 * random()));
  const steps = Array.from({ length: lapCount + 2 }, (_, lapIndex) => {
    const isFlying = lapIndex > 0 && lapIndex <= lapCount;
    const warmUpRatio = 1 - 0.05 / 2 ** lapIndex;
    const effort = (isFlying ? warmUpRatio : 0.72) / pace ** 3;
    const isWeakCornerRight = lapIndex === rightLapIndex;
    const styles = chooseTurnStyles({ turnCount, effort, weakCorner, isWeakCornerRight }, random);
    return points.map((point, index) => ({
      point,
      curvature: curvatures[index],
      maxSpeedMps: Infinity,
      ...styles[points[Math.max(0, index - EXIT_STEP_COUNT)].turnIndex],
    }));
  })
    .flat()
    .slice(PIT_BOX_DISTANCE_M, -PIT_BOX_DISTANCE_M);

  for (let offset = 0; offset < PIT_LANE_LENGTH_M; offset += 1) {
    const maxSpeedMps = offset === 0 ? 1 : PIT_SPEED_MPS;
    steps[offset].maxSpeedMps = maxSpeedMps;
    steps.at(-1 - offset).maxSpeedMps = maxSpeedMps;
  }
  return steps;
}

function sampleRows({ steps, speeds, timesMs }, { projection, sampleRateHz }, random) {
  const phase = random() * 2 * Math.PI;
  const rows = [];
  let index = 0;
  for (let timeMs = 0; timeMs < timesMs.at(-1); timeMs += Math.round(1000 / sampleRateHz)) {
    while (timesMs[index + 1] <= timeMs) {
      index += 1;
    }
    const fraction = (timeMs - timesMs[index]) / (timesMs[index + 1] - timesMs[index]);
    const { x, y, heading } = steps[index].point;
    const lateralM = 1.2 * Math.sin((index + fraction) / 170 + phase);
    const position = projection.toPosition({
      x: x + fraction * STEP_M * Math.cos(heading) - lateralM * Math.sin(heading),
      y: y + fraction * STEP_M * Math.sin(heading) + lateralM * Math.cos(heading),
    });
    const speedMps = speeds[index] + (speeds[index + 1] - speeds[index]) * fraction;
    const accelerationMps2 = (speeds[index + 1] ** 2 - speeds[index] ** 2) / (2 * STEP_M);
    rows.push({
      t: timeMs,
      lat: position.latitude,
      lon: position.longitude,
      speed: speedMps * 3.6 + 0.3 * (random() - 0.5),
      ...getControls(speedMps, accelerationMps2),
    });
  }
  return rows;
}

/**
 * Returns a parsed log, with the true `lapTimesMs` of its flying laps. A `pace` of 1.01 is about 1 %
 * slower. The driver brakes early for turn number `weakCorner` on every lap but one.
 */
export function simulateLog({
  circuit: circuitKey = 'lakeside',
  lapCount = 8,
  seed = 1,
  pace = 1,
  sampleRateHz = 10,
  startedAt = '2027-05-15T07:00:00Z',
  weakCorner,
} = {}) {
  const circuit = buildCircuit(circuitKey);
  const { projection, points } = circuit;
  const random = createRandom(seed);
  const steps = listSteps(circuit, { lapCount, pace, weakCorner }, random);
  const speeds = solveSpeeds(steps);
  const timesMs = [0];
  speeds.slice(1).forEach((speedMps, index) => {
    timesMs.push(timesMs[index] + (2000 * STEP_M) / (speedMps + speeds[index]));
  });

  const rows = sampleRows({ steps, speeds, timesMs }, { projection, sampleRateHz }, random);
  const getColumn = (name, ArrayType) => [name, ArrayType.from(rows, (row) => row[name])];
  const samples = Object.fromEntries([
    ...['t', 'lat', 'lon'].map((name) => getColumn(name, Float64Array)),
    ...['speed', 'rpm', 'brake', 'throttle', 'gear'].map((name) => getColumn(name, Float32Array)),
  ]);
  const crossingTimes = timesMs.filter((_, index) => steps[index].point === points[0]);
  const { latitude, longitude } = projection.toPosition(points[0]);
  return {
    startedAtMs: new Date(startedAt).getTime(),
    trackName: circuit.name,
    samples,
    statedLaps: [],
    gate: { lat: latitude, lon: longitude, headingDeg: 90, widthM: null },
    finishGate: null,
    lapTimesMs: crossingTimes.slice(1).map((ms, index) => Math.round(ms - crossingTimes[index])),
  };
}

/** Takes the options of simulateLog, and returns its session as a VBOX file. */
export function simulateLogFile(options) {
  const log = simulateLog(options);
  const timestamp = new Date(log.startedAtMs).toISOString().slice(0, 16).replace(/\D/g, '');
  return {
    fileName: `${log.trackName.split(' ')[0]}_${timestamp}.vbo`,
    bytes: writeVboFile(log),
    lapTimesMs: log.lapTimesMs,
  };
}
