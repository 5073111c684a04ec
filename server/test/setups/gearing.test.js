import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateMaxFinalDrive,
  calculateRpm,
  findInvalidGearingInput,
  inspectLoggedEngine,
  listDriverRatios,
  listRpmSegments,
  prepareDrivenLap,
  rateCandidates,
  simulateGearing,
} from '@outlap/domain/gearing';
import { assertRounded } from './support.js';

const CAR = {
  gearRatios: [3, 2.2, 1.7, 1.35, 1.15, 1],
  primaryRatio: 1,
  finalDrive: 4,
  tireCircumferenceM: 1.9,
  revLimit: 6000,
  shiftRpm: null,
};
const LEVELS = { minRpm: 3000, revLimit: 6000, levelCount: 3 };

/** Returns speeds that run through `waypointsKph` in steps of 1 km/h. */
function createRamp(...waypointsKph) {
  const rampSpeeds = waypointsKph.slice(1).flatMap((end, index) => {
    const start = waypointsKph[index];
    return Array.from(
      { length: Math.abs(end - start) },
      (_, step) => start + Math.sign(end - start) * step,
    );
  });
  return [...rampSpeeds, waypointsKph.at(-1)];
}

/** The samples are 100 ms and 5 m apart. */
function createLap(speedKph, columns = {}, corners = []) {
  const createColumn = (getValue) => speedKph.map((_speed, index) => getValue(index));
  const trace = {
    speedKph,
    timeMs: createColumn((index) => index * 100),
    distanceM: createColumn((index) => index * 5),
    latitude: createColumn((index) => 50 + index / 1e4),
    longitude: createColumn(() => 7),
  };
  return prepareDrivenLap({ ...trace, ...columns }, corners);
}

const createRpmColumn = (speeds, overallRatio, tireCircumferenceM = 1.9) =>
  speeds.map((speedKph) => calculateRpm({ speedKph, tireCircumferenceM, overallRatio }));

const createHairpinLap = (columns) =>
  createLap(createRamp(160, 80, 160), columns, [{ number: 1, startM: 350, endM: 450 }]);

test('180 km/h in an overall ratio of 4.0 on a 1.9 m tire is 6316 rpm', () => {
  assertRounded(calculateRpm({ speedKph: 180, tireCircumferenceM: 1.9, overallRatio: 4 }), '6316');
});

test('a single point above the limit in top gear is an over-rev segment', () => {
  const lap = createLap([180]);

  const segments = listRpmSegments(lap, simulateGearing(lap, CAR).rpms, LEVELS);

  assert.deepEqual(segments, [{ level: 3, points: [{ latitude: 50, longitude: 7 }] }]);
});

test('a point exactly at the limit is not over-rev', () => {
  assert.deepEqual(simulateGearing(createLap([171]), CAR).overRevRanges, []);
});

test('a final drive of 3.7 peaks at 5842 rpm', () => {
  assertRounded(simulateGearing(createLap([180]), { ...CAR, finalDrive: 3.7 }).peakRpm, '5842');
});

test('the largest final drive without over-rev at 180 km/h is 3.80', () => {
  assertRounded(calculateMaxFinalDrive(CAR, 180), '3.80');
});

test('over-rev is measured in time and distance', () => {
  const { overRevMs, overRevM } = simulateGearing(createLap(createRamp(150, 180)), CAR);

  assert.deepEqual([overRevMs, overRevM], [900, 45]);
});

test('a point without a fix is skipped and breaks the line', () => {
  const lap = createLap([160, 160, 400, 160], { latitude: [50, 50, NaN, 50] });

  const { rpms, overRevRanges } = simulateGearing(lap, CAR);

  assert.deepEqual(overRevRanges, []);
  assert.deepEqual(
    listRpmSegments(lap, rpms, LEVELS).map((segment) => segment.points.length),
    [2, 1],
  );
});

for (const [finalDrive, expectedRpm] of [
  [4, '4772'],
  [3.7, '4414'],
]) {
  test(`an 80 km/h apex is in 3rd at ${expectedRpm} rpm with final drive ${finalDrive}`, () => {
    const [apex] = simulateGearing(createHairpinLap(), { ...CAR, finalDrive }).apexes;

    assert.equal(apex.gearNumber, 3);
    assertRounded(apex.rpm, expectedRpm);
  });
}

test('a hairpin takes three shifts each way', () => {
  const result = simulateGearing(createHairpinLap(), CAR);

  assert.deepEqual([result.downshiftCount, result.upshiftCount], [3, 3]);
});

test('the gears that a lap never selects are unused', () => {
  assert.deepEqual(simulateGearing(createHairpinLap(), CAR).unusedGearNumbers, [1, 2]);
});

test('the logged gear decides the gear at the apex', () => {
  const lap = createHairpinLap({ gear: Array(161).fill(4) });

  const { apexes } = simulateGearing(lap, CAR, { driverRatios: listDriverRatios(lap, CAR) });

  assert.equal(apexes[0].gearNumber, 4);
});

test('without a gear channel, 5600 rpm at 120 km/h is matched to 4th', () => {
  const speeds = createRamp(126, 120, 126);
  const lap = createLap(speeds, { rpm: speeds.map((speed) => (speed * 5600) / 120) });

  assert.deepEqual(listDriverRatios(lap, CAR), [5.4]);
});

test('rpm that mostly fits no gear says nothing about the driver’s gears', () => {
  const speeds = createRamp(126, 120, 140);
  const rpm = [...createRpmColumn(speeds.slice(0, 7), 4), ...createRpmColumn(speeds.slice(7), 3)];

  assert.deepEqual(listDriverRatios(createLap(speeds, { rpm }), CAR), [null]);
});

test('a downshift that the log shows just after the apex still counts for that corner', () => {
  const lap = createHairpinLap({ gear: [...Array(85).fill(5), ...Array(76).fill(3)] });

  assert.deepEqual(listDriverRatios(lap, CAR), [6.8]);
});

test('a launch-only first gear is not used in a slow corner', () => {
  const lap = createLap(createRamp(100, 35, 100));

  const { unusedGearNumbers } = simulateGearing(lap, CAR, { isFirstGearLaunchOnly: true });

  assert.equal(unusedGearNumbers[0], 1);
});

test('an upshift inside a corner is mistimed', () => {
  const lap = createLap(createRamp(130, 170), {}, [{ number: 1, startM: 50, endM: 100 }]);

  assert.deepEqual(simulateGearing(lap, CAR).mistimedUpshiftIndexes, [15]);
});

test('an upshift under a second before braking is mistimed', () => {
  const result = simulateGearing(createLap(createRamp(130, 147, 130)), CAR);

  assert.deepEqual(result.mistimedUpshiftIndexes, [15]);
});

for (const [drivenTeeth, expectedRpm, expectedRangeCount] of [
  [80, '15504', 1],
  [77, '14922', 0],
]) {
  test(`a single-speed kart on 11/${drivenTeeth} turns ${expectedRpm} rpm at 110 km/h`, () => {
    const kart = { gearRatios: [1], finalDrive: drivenTeeth / 11, tireCircumferenceM: 0.86 };

    const result = simulateGearing(createLap([110]), { ...CAR, ...kart, revLimit: 15000 });

    assertRounded(result.peakRpm, expectedRpm);
    assert.equal(result.overRevRanges.length, expectedRangeCount);
  });
}

test('the best fit peaks just under the limit, and is not the tallest set', () => {
  const lap = createLap([180]);
  const results = [3.3, 3.72, 3.79, 4].map((finalDrive) =>
    simulateGearing(lap, { ...CAR, finalDrive }),
  );

  assert.deepEqual(rateCandidates(results, 6000), ['long', 'bestFit', 'lowMargin', 'overRev']);
});

for (const [name, value] of [
  ['tireCircumferenceM', 0.99],
  ['tireCircumferenceM', 3.01],
  ['finalDrive', null],
  ['gearRatios', [2, 2.2]],
]) {
  test(`${name} ${value} cannot be simulated`, () => {
    assert.equal(findInvalidGearingInput({ ...CAR, [name]: value }), name);
  });
}

test('logged rpm that is off by one factor suggests the true circumference', () => {
  const speeds = createRamp(100, 120);
  const lap = createLap(speeds, { rpm: createRpmColumn(speeds, 5.4, 2) });

  assertRounded(inspectLoggedEngine(lap, CAR).correctedCircumferenceM, '2.00');
});

test('logged rpm that fits no gear is a mismatch', () => {
  const speeds = createRamp(100, 120);

  assert.equal(
    inspectLoggedEngine(createLap(speeds, { rpm: createRpmColumn(speeds, 3) }), CAR).isMismatch,
    true,
  );
});

test('logged rpm held at the limit at top speed is reported', () => {
  const speeds = Array(10).fill(171);

  assert.equal(
    inspectLoggedEngine(createLap(speeds, { rpm: createRpmColumn(speeds, 4) }), CAR).isOnLimiter,
    true,
  );
});

test('logged rpm above the limit after a downshift is listed separately', () => {
  const lap = createLap([150, 145, 140, 135], { rpm: [5300, 5100, 6400, 5900] });

  assert.deepEqual(inspectLoggedEngine(lap, CAR).downshiftOverRevRpms, [6400]);
});
