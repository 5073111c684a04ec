import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  calculateIdealLapMs,
  findBestLap,
  getCornerStats,
  isTimedLap,
  runSteps,
} from '@outlap/domain/analysis';
import { analyzeFile, createMemorySource } from '@outlap/domain/telemetry';
import { assertNear } from './support.js';

function analyzeSample(name, layouts = []) {
  const bytes = readFileSync(path.join(process.env.SAMPLES_DIRECTORY, 'telemetry/samples', name));
  return runSteps(analyzeFile(createMemorySource(bytes), layouts));
}

test('Road America gives five timed laps', () => {
  const { laps } = analyzeSample('vbo/vbox_hd2_road_america.vbo');

  const timesCs = laps.filter(isTimedLap).map((lap) => Math.round(lap.timeMs / 10));

  assert.deepEqual(timesCs, [12327, 11747, 11570, 11462, 12602]);
});

test('Road America has its official length and 14 turns', () => {
  const { layout } = analyzeSample('vbo/vbox_hd2_road_america.vbo');

  assertNear(layout.lengthM, 6515, 130);
  assert.equal(layout.corners.length, 14);
});

test('two sessions at Fuji share one layout', () => {
  const { layout } = analyzeSample('xrk/mxm_fuji_0033.xrk');

  assert.equal(analyzeSample('xrz/mxm_fuji_0101.xrz', [layout]).layout, layout);
});

test('a logger file and its CSV export give the same corner speeds', () => {
  const { layout, laps } = analyzeSample('xrz/mxm_fuji_0101.xrz');
  const exportedLaps = analyzeSample('csv/aim_rs3_fuji_0101.csv', [layout]).laps;

  const corners = getCornerStats(layout, findBestLap(laps));

  getCornerStats(layout, findBestLap(exportedLaps)).forEach((corner, index) =>
    assertNear(corner.minSpeedKph, corners[index].minSpeedKph, 1),
  );
});

test("a kart's ideal lap is within 0.7 s of its best lap", () => {
  const { layout, laps } = analyzeSample('xrk/aim_example_adria_kart.xrk');

  assertNear(calculateIdealLapMs(layout, laps), 49_765 - 350, 350);
});

test('every lap of a 1 Hz phone log aligns with its layout', () => {
  const { laps } = analyzeSample('csv/harrys_willow_2016_10_08.csv');

  assert.equal(laps.filter((lap) => lap.profile).length, 16);
});

test('the false short laps of a model car are not its best lap', () => {
  assert.equal(findBestLap(analyzeSample('csv/racebox_model_car.csv').laps).timeMs, 16_320);
});

test('every lap of a model car is whole, although its GPS drifts by meters', () => {
  const { laps } = analyzeSample('vbo/racebox_model_car.vbo');

  assert.deepEqual(
    laps.filter((lap) => lap.invalidReason),
    [],
  );
});

test('a kart log without a gate gets eleven flying laps', () => {
  const { laps } = analyzeSample('nmea/orlando_kart.nmea');

  assert.equal(laps.filter((lap) => lap.profile).length, 11);
});
