import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateDeltasMs,
  calculateIdealLapMs,
  compareCorners,
  compareSeason,
  findBestLap,
  getCornerStats,
  getSectorTimesMs,
} from '@outlap/domain/analysis';
import { simulateLog } from '../../dev/simulator/index.js';
import { analyzeSimulation, analyzeWith, assertNear } from './support.js';

const log = simulateLog({ lapCount: 4, sampleRateHz: 25 });
const { layout, laps } = analyzeWith(log);
const [, firstLap, secondLap] = laps;

const getSum = (values) => values.reduce((sum, value) => sum + value, 0);

for (const startM of [0, 930]) {
  const movedLayout = { ...layout, startM };

  test(`with the line at ${startM} m, the delta runs from 0 to the lap time difference`, () => {
    const deltasMs = calculateDeltasMs(movedLayout, firstLap, secondLap, 100);

    assert.deepEqual([deltasMs[0], deltasMs.at(-1)], [0, firstLap.timeMs - secondLap.timeMs]);
  });

  test(`with the line at ${startM} m, the sectors add up to the lap time`, () => {
    assert.equal(getSum(getSectorTimesMs(movedLayout, firstLap)), firstLap.timeMs);
  });

  test(`with the line at ${startM} m, the corner deltas add up to the lap time difference`, () => {
    const deltasMs = compareCorners(movedLayout, firstLap, secondLap).map(({ deltaMs }) => deltaMs);

    assert.equal(getSum(deltasMs), firstLap.timeMs - secondLap.timeMs);
  });
}

test('the ideal lap is a little faster than the best lap', () => {
  const gainMs = findBestLap(laps).timeMs - calculateIdealLapMs(layout, laps);

  assert.ok(gainMs > 0 && gainMs < 700, `gainMs is ${gainMs}`);
});

test('the ideal lap ignores excluded laps', () => {
  const excludedLaps = laps.map((lap) => ({ ...lap, isExcluded: lap !== firstLap }));

  assert.equal(calculateIdealLapMs(layout, excludedLaps), firstLap.timeMs);
});

test('the minimum speed of the hairpin is the lowest logged speed of the lap', () => {
  const hairpin = getCornerStats(layout, firstLap)[4];

  assertNear(hairpin.minSpeedKph, Math.min(...firstLap.trace.speedKph), 0.05);
});

test('the brake point is where the logged pressure rises', () => {
  const { distanceM, brake } = firstLap.trace;
  const [corner] = getCornerStats(layout, firstLap);

  assertNear(corner.apexM - corner.brakeM, distanceM[brake.findIndex((bar) => bar > 10)], 3);
  assert.equal(corner.isBrakeEstimated, false);
});

test('without a brake channel, the estimated brake point is within 10 m', () => {
  const lap = analyzeWith({ ...log, samples: { ...log.samples, brake: null } }, [layout]).laps[1];

  const [corner] = getCornerStats(layout, lap);

  assertNear(corner.brakeM, getCornerStats(layout, firstLap)[0].brakeM, 10);
  assert.equal(corner.isBrakeEstimated, true);
});

test('a corner taken without braking has no brake point', () => {
  assert.equal(getCornerStats(layout, firstLap)[3].brakeM, null);
});

test('below 5 Hz there are no brake points', () => {
  const lap = analyzeSimulation({ lapCount: 1, sampleRateHz: 1 }, [layout]).laps[1];

  assert.deepEqual(
    getCornerStats(layout, lap).map((corner) => corner.brakeM),
    Array(9).fill(null),
  );
});

test('a season comparison refuses a session without a lap on the layout', () => {
  const sessions = [
    { sessionId: 'first', laps },
    { sessionId: 'second', laps: laps.map((lap) => ({ ...lap, layoutId: 'other' })) },
  ];

  assert.throws(() => compareSeason(layout, sessions), { code: 'different_track' });
});
