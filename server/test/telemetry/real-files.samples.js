import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { findBestLap } from '@outlap/domain/analysis';
import { analyzeBytes, getMax, listStatedTimesMs } from './support.js';

const directory = path.join(process.env.SAMPLES_DIRECTORY, 'telemetry/samples');
const { files } = JSON.parse(readFileSync(path.join(directory, 'expected.json')));
const FORMATS_BY_EXTENSION = { xrz: 'xrk', vbo: 'vbox' };
const analyzeSample = (name) => analyzeBytes(readFileSync(path.join(directory, name)));

function assertIsClose(actual, expected, tolerance) {
  const isClose = expected === null ? actual === null : Math.abs(actual - expected) <= tolerance;
  assert.ok(isClose, `${actual} is not within ${tolerance} of ${expected}`);
}

const getMedian = (values) => values && values.slice().sort()[values.length >> 1];

for (const [name, expected] of Object.entries(files)) {
  describe(name, () => {
    const { log, laps } = analyzeSample(name);
    const { t, lat, lon, speed } = log.samples;

    test('format', () => {
      assert.equal(log.format, FORMATS_BY_EXTENSION[expected.format] ?? expected.format);
    });
    test('sample count', () => assert.equal(t.length, expected.sample_count));
    test('duration', () => assert.equal(t.at(-1) - t[0], expected.duration_ms));
    test('top speed', () => assertIsClose(getMax(speed), expected.max_speed_kmh, 0.01));
    test('top rpm', () => assertIsClose(log.maxRpm, expected.max_rpm, 0.5));
    test('latitude', () => assertIsClose(getMedian(lat), expected.track_lat, 1e-4));
    test('longitude', () => assertIsClose(getMedian(lon), expected.track_lon, 1e-4));

    if (expected.lap_times_ms) {
      test('lap times', () => {
        // Without stated laps, the gate-to-gate laps follow the partial out lap.
        const timesMs = expected.lap_source.startsWith('derived')
          ? laps.slice(1, expected.lap_times_ms.length + 1).map((lap) => lap.timeMs)
          : listStatedTimesMs(log);
        assert.ok(laps.length <= timesMs.length + 2);
        assert.equal(timesMs.length, expected.lap_times_ms.length);
        timesMs.forEach((timeMs, index) =>
          assertIsClose(timeMs, expected.lap_times_ms[index], expected.lap_tolerance_ms),
        );
      });
    }
    for (const type of ['out', 'in'].filter((key) => expected[`${key}_lap_ms`])) {
      test(`${type} lap`, () => {
        const lap = log.statedLaps.find((statedLap) => statedLap.type === type);
        assert.equal(lap.endMs - lap.startMs, expected[`${type}_lap_ms`]);
      });
    }
  });
}

test('the best lap at Road America is the 1:54.62 that the logger states', () => {
  const { laps } = analyzeSample('vbo/vbox_hd2_road_america.vbo');
  assert.equal(Math.round(findBestLap(laps).timeMs / 10), 11_462);
});
