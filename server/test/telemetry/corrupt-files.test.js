import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLogFailure } from '@outlap/domain/telemetry';
import fc from 'fast-check';
import { createCircleRecording, DIALECTS, writeLoggerFile } from '../../dev/logger-files/index.js';
import { analyzeBytes, parseBytes } from './support.js';

const PARAMETERS = { seed: 27, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 25) };
const recording = createCircleRecording();

function assertIsValidResult({ log, laps }) {
  const { t, ...channels } = log.samples;
  assert.ok(t.every((time, index) => Number.isInteger(time) && time > (t[index - 1] ?? -1)));
  for (const values of Object.values(channels).filter(Boolean)) {
    assert.ok(values.length === t.length && values.every(Number.isFinite));
  }
  assert.ok(laps.every(({ startMs, timeMs }) => [startMs, timeMs].every(Number.isSafeInteger)));
}

/** Passes for a valid result, and for a failure that has words for the user. */
function assertIsHandled(bytes) {
  try {
    assertIsValidResult(analyzeBytes(bytes));
  } catch (error) {
    assert.ok(isLogFailure(error), error.stack);
  }
}

for (const dialect of DIALECTS) {
  const bytes = writeLoggerFile(dialect, recording);
  // Headers are short, so they get their own share of the offsets.
  const offsetArbitrary = fc.oneof(fc.nat(900), fc.nat(bytes.length - 1));
  const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('019-.,;e"\n#')));

  test(`a cut ${dialect} file gives a valid result or a named failure`, () => {
    const checkCut = (length) => assertIsHandled(bytes.subarray(0, length));
    fc.assert(fc.property(offsetArbitrary, checkCut), PARAMETERS);
  });

  test(`a corrupt ${dialect} file gives a valid result or a named failure`, () => {
    const editsArbitrary = fc.array(fc.tuple(offsetArbitrary, byteArbitrary), { maxLength: 30 });
    const checkEdits = (edits) => {
      const corruptBytes = Uint8Array.from(bytes);
      edits.forEach(([offset, byte]) => (corruptBytes[offset] = byte));
      assertIsHandled(corruptBytes);
    };
    fc.assert(fc.property(editsArbitrary, checkEdits), PARAMETERS);
  });
}

test('a line without an end is refused before it fills the memory', () => {
  const bytes = Buffer.concat([writeLoggerFile('vbox', recording), Buffer.alloc(2e6, '1')]);
  assert.throws(() => parseBytes(bytes), { code: 'damaged_file' });
});

test('a MoTeC channel list that loops is refused', () => {
  const bytes = writeLoggerFile('motecLd', recording);
  bytes.writeUInt32LE(512, 516);
  assert.throws(() => parseBytes(bytes), { code: 'damaged_file' });
});
