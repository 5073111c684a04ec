import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyzeLog, calculateConsistency, findBestLap, isTimedLap } from '@outlap/domain/analysis';
import fc from 'fast-check';
import { simulateLog } from '../../dev/simulator/index.js';
import { analyzeWith, assertNear, createCircleLog, listFlyingLaps, mapColumns } from './support.js';

const listTypes = (laps) => laps.map((lap) => lap.type);
const createStatedLaps = (boundariesMs) =>
  boundariesMs
    .slice(1)
    .map((endMs, index) => ({ startMs: boundariesMs[index], endMs, type: null }));
const createLap = (timeMs, values) => ({ type: 'flying', timeMs, invalidReason: null, ...values });

test('a crossing time is interpolated between two samples', () => {
  const { laps } = analyzeWith(createCircleLog({ durationMs: 50_000 }));

  assert.equal(laps[0].startMs, 4120);
  assert.equal(laps[0].timeMs, 40_000);
});

test('the data before the first crossing is an out lap, and after the last an in lap', () => {
  const { laps } = analyzeWith(simulateLog({ lapCount: 2 }));

  assert.deepEqual(listTypes(laps), ['out', 'flying', 'flying', 'in']);
});

test('laps cut from 10 Hz positions are within 3 ms of the true times', () => {
  const log = simulateLog({ lapCount: 3 });

  const laps = listFlyingLaps(analyzeWith(log).laps);

  log.lapTimesMs.forEach((timeMs, index) => assertNear(laps[index].timeMs, timeMs, 3));
});

test('laps that the file states take precedence over its gate', () => {
  const statedLaps = createStatedLaps([4100, 44_107]);

  const { laps } = analyzeWith(createCircleLog({ durationMs: 50_000, statedLaps }));

  assert.equal(laps[0].timeMs, 40_007);
});

test('a file without a gate gets one on its fastest straight', () => {
  const log = { ...simulateLog({ lapCount: 3 }), gate: null };

  const { laps, layout } = analyzeWith(log);

  assertNear(findBestLap(laps).timeMs, Math.min(...log.lapTimesMs), 300);
  assert.equal(layout.corners.length, 9);
});

test('a gate without a heading takes the direction of travel', () => {
  const gate = { lat: 48, lon: 11, headingDeg: null, widthM: null };

  const { laps } = analyzeWith(createCircleLog({ durationMs: 50_000, gate }));

  assert.equal(laps[0].timeMs, 40_000);
});

test('a false short lap of the logger is never the best lap', () => {
  const statedLaps = createStatedLaps([4120, 44_120, 47_000, 84_120, 124_120]);

  const { laps } = analyzeWith(createCircleLog({ durationMs: 130_000, statedLaps }));

  assert.deepEqual(
    laps.map((lap) => lap.invalidReason),
    [null, 'length', 'length', null],
  );
});

test('without GPS the stated laps remain, and a false short one is invalid', () => {
  const statedLaps = createStatedLaps([4000, 44_000, 64_000, 104_000]);
  const log = createCircleLog({ durationMs: 110_000, statedLaps });

  const { laps, layout } = analyzeWith({
    ...log,
    samples: { ...log.samples, lat: null, lon: null },
  });

  assert.equal(layout, null);
  assert.equal(findBestLap(laps).timeMs, 40_000);
});

test('a lap with a gap of more than two seconds is invalid', () => {
  const log = mapColumns(createCircleLog({ durationMs: 90_000 }), (values) =>
    values.filter((_, index) => index < 600 || index > 630),
  );

  assert.deepEqual(
    analyzeWith(log).laps.map((lap) => lap.invalidReason),
    [null, 'gap'],
  );
});

test('a passage of the pit lane makes an in lap and an out lap', () => {
  const getSpeedMps = (_timeMs, distanceM) => (Math.abs(distanceM - 2000) < 40 ? 8 : 25);

  const { laps } = analyzeWith(createCircleLog({ durationMs: 175_000, getSpeedMps }));

  assert.deepEqual(listTypes(laps), ['flying', 'in', 'out', 'flying']);
});

test('a lap that crosses the line in the pit lane is a timed lap', () => {
  const getSpeedMps = (_timeMs, distanceM) => (distanceM > 2960 ? 8 : 25);

  const { laps } = analyzeWith(createCircleLog({ durationMs: 145_000, getSpeedMps }));

  assert.deepEqual(listTypes(laps.filter(isTimedLap)), ['flying', 'flying', 'in']);
});

test('the partial laps at both ends of a log are not timed laps', () => {
  const { laps } = analyzeWith(simulateLog({ lapCount: 2 }));

  assert.deepEqual(laps.map(isTimedLap), [false, true, true, false]);
});

test('a stop in the middle of a lap leaves its neighbors flying', () => {
  const getSpeedMps = (timeMs) => (timeMs > 70_000 && timeMs < 80_000 ? 0 : 25);

  const { laps } = analyzeWith(createCircleLog({ durationMs: 140_000, getSpeedMps }));

  assert.deepEqual(listTypes(laps), ['flying', 'in', 'flying']);
});

test('a position that jumps a kilometer is dropped', () => {
  const log = createCircleLog({ durationMs: 50_000 });
  log.samples.lat[200] += 0.01;

  assert.equal(findBestLap(analyzeWith(log).laps).timeMs, 40_000);
});

test('a log without a whole lap keeps its trace', () => {
  const { laps, layout } = analyzeWith(createCircleLog({ durationMs: 20_000 }));

  assert.equal(layout, null);
  assert.equal(laps[0].trace.timeMs.length, 201);
});

test('an out lap, an in lap and an excluded lap are never the best lap', () => {
  const laps = [
    createLap(50_000, { type: 'out' }),
    createLap(51_000, { type: 'in' }),
    createLap(52_000, { isExcluded: true }),
    createLap(60_000),
  ];

  assert.equal(findBestLap(laps).timeMs, 60_000);
});

test('consistency leaves out laps beyond 107 % of the best', () => {
  const laps = [100_000, 101_000, 102_000, 107_001].map((timeMs) => createLap(timeMs));

  assert.deepEqual(calculateConsistency(laps), { lapCount: 3, meanMs: 101_000, deviationMs: 1000 });
});

test('the analysis pauses at least once a lap', () => {
  assert.ok([...analyzeLog(simulateLog({ lapCount: 12, sampleRateHz: 1 }))].length > 14);
});

test('random samples and stated laps give only finite times', () => {
  const rowArbitrary = fc.record({
    intervalMs: fc.oneof(fc.constant(1000), fc.integer({ min: 1, max: 20_000 })),
    north: fc.integer({ min: -4, max: 4 }),
    east: fc.integer({ min: -4, max: 4 }),
    speed: fc.integer({ min: 0, max: 300 }),
  });
  const rowsArbitrary = fc.array(rowArbitrary, { minLength: 2, maxLength: 150, size: 'max' });
  const boundariesArbitrary = fc.uniqueArray(fc.nat(300_000), { maxLength: 5 });

  const property = fc.property(rowsArbitrary, boundariesArbitrary, (rows, boundariesMs) => {
    let timeMs = 0;
    const samples = {
      t: Float64Array.from(rows, (row) => (timeMs += row.intervalMs)),
      lat: Float64Array.from(rows, (row) => 48 + row.north / 10_000),
      lon: Float64Array.from(rows, (row) => 11 + row.east / 10_000),
      speed: Float32Array.from(rows, (row) => row.speed),
    };
    const statedLaps = createStatedLaps(boundariesMs.sort((a, b) => a - b));

    const { laps } = analyzeWith({ samples, statedLaps, gate: null, finishGate: null });

    const timesMs = laps.flatMap((lap) => [lap.timeMs, ...(lap.profile?.stepTimesMs ?? [])]);
    assert.ok(timesMs.every(Number.isFinite));
  });
  fc.assert(property, { seed: 27, numRuns: 200 });
});
