import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deflateSync } from 'node:zlib';
import { createCircleRecording } from '../../dev/logger-files/index.js';
import {
  createConfiguration,
  createGnssMessage,
  createLapMessages,
  createSampleMessage,
  encodeUint16,
  writeXrk,
  XRK_ENCODINGS,
  XRK_UNITS,
} from '../../dev/logger-files/xrk-writer.js';
import { getMax, listStatedTimesMs, parseBytes } from './support.js';

const recording = createCircleRecording();
const { rows, startedAtMs } = recording;
const RPM = { index: 0, name: 'RPM', unit: XRK_UNITS.rpm, encoding: XRK_ENCODINGS.uint16, size: 2 };

const configuration = createConfiguration([RPM]);
const listFixes = (options) => rows.map((row) => createGnssMessage(row, startedAtMs, options));
const listRpmSamples = (index, ...values) =>
  values.map((value, position) =>
    createSampleMessage('S', position * 100, index, encodeUint16(value)),
  );
const parseMessages = (...messages) => parseBytes(Buffer.concat(messages.flat()));

test('grouped and single samples give brake, throttle and gear', () => {
  const { brake, throttle, gear } = parseBytes(writeXrk(recording)).samples;
  assert.deepEqual([brake, throttle, gear].map(getMax), [40, 100, 4]);
});

test('half-precision values are decoded', () => {
  const channel = { ...RPM, encoding: XRK_ENCODINGS.float16 };
  const samples = listRpmSamples(0, 0x3c00, 0x6f53);
  assert.equal(parseMessages(createConfiguration([channel]), listFixes(), samples).maxRpm, 7500);
});

test('a burst spreads its values over the channel period', () => {
  const burst = createSampleMessage('M', 0, 0, encodeUint16(3, 1000, 2000, 3000));
  const log = parseMessages(createConfiguration([{ ...RPM, periodMs: 100 }]), listFixes(), burst);
  assert.deepEqual([...log.samples.rpm.slice(0, 3)], [1000, 2000, 3000]);
});

test('a fragment of an overwritten message is skipped', () => {
  const fixes = listFixes();
  fixes.splice(500, 0, fixes[499].subarray(0, 30));
  assert.equal(parseMessages(configuration, fixes).samples.t.length, 1051);
});

test('a rewritten block adds no samples', () => {
  const fixes = listFixes();
  fixes.splice(500, 0, ...fixes.slice(480, 500));
  assert.equal(parseMessages(configuration, fixes).samples.t.length, 1051);
});

test('a second receiver is not merged into the first', () => {
  const secondFixes = listFixes({ tag: 'GPS1', timecodeErrorMs: 3 });
  const fixes = listFixes().flatMap((fix, index) => [fix, secondFixes[index]]);
  assert.equal(parseMessages(configuration, fixes).samples.t.length, 1051);
});

test('GPS1 is used when it is the only receiver', () => {
  assert.equal(parseMessages(configuration, listFixes({ tag: 'GPS1' })).samples.t.length, 1051);
});

test('timecodes with corrupt upper bits are repaired from the GPS time', () => {
  const corruptFixes = listFixes({ timecodeErrorMs: 65_536 });
  const log = parseMessages(configuration, listFixes().slice(0, 800), corruptFixes.slice(800));
  assert.equal(log.samples.t.at(-1), 105_000);
});

test('a constant RPM channel gives way to one that varies', () => {
  const channels = [RPM, { ...RPM, index: 1, name: 'OBDII_RPM' }];
  const samples = [...listRpmSamples(0, 0, 0), ...listRpmSamples(1, 3000, 4000)];
  assert.equal(parseMessages(createConfiguration(channels), listFixes(), samples).maxRpm, 4000);
});

test('an out-of-range placeholder is not an rpm', () => {
  const samples = listRpmSamples(0, 3000, 53_247, 4000);
  assert.equal(parseMessages(configuration, listFixes(), samples).maxRpm, 4000);
});

test('a channel that is renamed later keeps its earlier samples', () => {
  const firstConfiguration = createConfiguration([{ ...RPM, name: 'Channel 1' }]);
  const samples = listRpmSamples(0, 3000, 4000);
  assert.equal(parseMessages(firstConfiguration, samples, configuration, listFixes()).maxRpm, 4000);
});

test('group members without a definition take no space', () => {
  const samples = [0, 1].map((index) =>
    createSampleMessage('G', index, 0, encodeUint16(900 + index)),
  );
  assert.equal(
    parseMessages(createConfiguration([RPM], [[77, 0]]), listFixes(), samples).maxRpm,
    901,
  );
});

test('a missing lap record is the interval between its neighbors', () => {
  const laps = createLapMessages(recording).filter((_, index) => index !== 2);
  const log = parseMessages(configuration, listFixes(), laps);
  assert.deepEqual(listStatedTimesMs(log), [30_000, 30_000, 30_000]);
});

test('a file without a fix still gives its laps', () => {
  const samples = listRpmSamples(0, ...rows.map((row) => row.rpm));
  const log = parseMessages(configuration, samples, createLapMessages(recording));
  assert.deepEqual([log.samples.lat, listStatedTimesMs(log).length], [null, 3]);
});

test('an XRZ file that ends before its stream keeps what it holds', () => {
  const archive = deflateSync(writeXrk(recording));
  assert.equal(parseBytes(archive.subarray(0, -8)).samples.t.length, 1051);
});

test('an XRZ file that inflates beyond the limit is refused', () => {
  const archive = deflateSync(Buffer.concat([configuration, Buffer.alloc(34 * 1024 * 1024)]));
  assert.throws(() => parseBytes(archive), { code: 'damaged_file' });
});
