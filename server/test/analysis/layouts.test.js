import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyCornerEdit,
  findBestLap,
  findCornerAt,
  getCornerStats,
  listCorners,
} from '@outlap/domain/analysis';
import { simulateLog } from '../../dev/simulator/index.js';
import {
  analyzeSimulation,
  analyzeWith,
  assertNear,
  createCircleLog,
  listFlyingLaps,
  mapColumns,
} from './support.js';

const { layout, laps } = analyzeSimulation({ lapCount: 3 });
const NEW_CORNER_ID = '7f0c6c1e-8a44-4c55-9d0a-1b2c3d4e5f60';

const editLayout = (edit) => ({ ...layout, corners: applyCornerEdit(layout, edit) });

test('every turn of the circuit becomes a corner with its direction', () => {
  const directions = listCorners(layout).map((corner) => corner.direction[0]);

  assert.equal(directions.join(''), 'llrrllrll');
});

test('a 1 Hz log finds the same corners', () => {
  const phoneLayout = analyzeSimulation({ lapCount: 3, sampleRateHz: 1 }).layout;

  assert.equal(phoneLayout.corners.length, 9);
  phoneLayout.corners.forEach(({ apexM }, index) =>
    assertNear(apexM, layout.corners[index].apexM, 40),
  );
});

test('a slow session still finds its corners', () => {
  assert.equal(analyzeSimulation({ lapCount: 2, pace: 1.45 }).layout.corners.length, 9);
});

test('another session from another logger reuses the layout', () => {
  const result = analyzeSimulation({ lapCount: 2, seed: 9, sampleRateHz: 1 }, [layout]);

  assert.equal(result.layout, layout);
  assert.equal(result.isNewLayout, false);
});

test('another circuit gets its own layout', () => {
  assert.equal(
    analyzeSimulation({ circuit: 'hillcrest', lapCount: 2 }, [layout]).isNewLayout,
    true,
  );
});

test('the same circuit in the other direction gets its own layout', () => {
  const log = mapColumns(simulateLog({ lapCount: 3 }), (values, name) =>
    name === 't' ? values : values.slice().reverse(),
  );

  assert.equal(analyzeWith({ ...log, gate: null }, [layout]).isNewLayout, true);
});

test('a logger with another timing line gives the same corner speeds', () => {
  const statedLaps = listFlyingLaps(laps).map(({ startMs, timeMs }) => ({
    startMs: startMs + 3000,
    endMs: startMs + timeMs + 3000,
    type: null,
  }));

  const shiftedLaps = analyzeWith({ ...simulateLog({ lapCount: 3 }), statedLaps }, [layout]).laps;

  const listMinSpeeds = (lap) => getCornerStats(layout, lap).map((corner) => corner.minSpeedKph);
  const expectedSpeeds = listMinSpeeds(laps[1]);
  listMinSpeeds(shiftedLaps[1]).forEach((speed, index) =>
    assertNear(speed, expectedSpeeds[index], 1),
  );
});

test('a point-to-point course gives an open layout', () => {
  const finishGate = { lat: 48.002863, lon: 11, headingDeg: 270, widthM: null };

  const result = analyzeWith(createCircleLog({ durationMs: 30_000, finishGate }));

  assert.equal(result.layout.isClosed, false);
  assertNear(findBestLap(result.laps).timeMs, 20_000, 5);
});

test('renaming changes only that corner', () => {
  const names = listCorners(editLayout({ type: 'rename', cornerId: '2', name: 'Kink' })).map(
    (corner) => corner.name,
  );

  assert.deepEqual(names.slice(0, 3), ['', 'Kink', '']);
});

test('a merged corner spans both corners', () => {
  const corners = listCorners(editLayout({ type: 'merge', cornerId: '1', nextCornerId: '2' }));

  assert.equal(corners.length, 8);
  assertNear(corners[0].startM, layout.corners[0].startM, 0.01);
  assertNear(corners[0].endM, layout.corners[1].endM, 0.01);
});

test('a position follows its corner through a merge', () => {
  const merged = editLayout({ type: 'merge', cornerId: '1', nextCornerId: '2' });

  const numbers = listCorners(layout).map((corner) => findCornerAt(merged, corner).number);

  assert.deepEqual(numbers, [1, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('a position stays with the half of a split corner that holds the apex', () => {
  const split = editLayout({
    type: 'split',
    cornerId: '1',
    newCornerId: NEW_CORNER_ID,
    offsetM: 20,
  });

  const numbers = listCorners(layout).map((corner) => findCornerAt(split, corner).number);

  assert.deepEqual(numbers, [2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('moving the start line renumbers the corners', () => {
  const ids = listCorners({ ...layout, startM: 930 }).map((corner) => corner.id);

  assert.equal(ids.join(''), '345678912');
});

test('laps from a gate are timed at the moved start line', () => {
  const movedLaps = analyzeSimulation({ lapCount: 3 }, [{ ...layout, startM: 300 }]).laps;

  assertNear(movedLaps[2].profile.startM, 300, 1);
});

test('laps shifted by GPS drift still follow the layout of a small track', () => {
  const { samples, gate, lapTimesMs } = simulateLog({ lapCount: 3, sampleRateHz: 25 });
  const [, ...fullSizeLaps] = analyzeWith({ samples, gate, statedLaps: [] }).laps;
  const statedLaps = lapTimesMs.map((timeMs, index) => {
    const { startMs } = fullSizeLaps[index];
    return { startMs, endMs: startMs + timeMs, type: null };
  });
  // A sixteenth of the circuit is 200 m long, and 0.00003 degrees on both axes are 4 m.
  const createSmallLog = (driftDeg) =>
    mapColumns({ samples, statedLaps }, (values, name) =>
      name in gate
        ? values.map((degrees) => gate[name] + (degrees - gate[name]) / 16 + driftDeg)
        : values,
    );
  const smallLayout = analyzeWith(createSmallLog(0)).layout;

  const result = analyzeWith(createSmallLog(0.00003), [smallLayout]);

  assert.equal(result.layout, smallLayout);
});
