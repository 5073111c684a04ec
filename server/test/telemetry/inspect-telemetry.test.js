import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createCircleRecording, writeLoggerFile } from '../../dev/logger-files/index.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/inspect-telemetry.js', import.meta.url));
const directory = mkdtempSync(path.join(tmpdir(), 'outlap-inspect-'));
after(() => rmSync(directory, { recursive: true }));

function inspectBytes(bytes) {
  const filePath = path.join(directory, 'log');
  writeFileSync(filePath, bytes);
  return spawnSync(process.execPath, [SCRIPT_PATH, filePath], { encoding: 'utf8' });
}

test('prints the laps of a file as one JSON object', () => {
  const { stdout } = inspectBytes(writeLoggerFile('motecCsv', createCircleRecording()));

  const createLap = (number, timeMs, type) => ({ number, timeMs, type, invalidReason: null });
  assert.deepEqual(JSON.parse(stdout), {
    format: 'csv',
    dialect: 'motecCsv',
    sampleCount: 1051,
    maxSpeedKph: 72,
    maxRpm: 6000,
    origin: null,
    laps: [
      createLap(1, 10_000, 'out'),
      ...[2, 3, 4].map((number) => createLap(number, 30_000, 'flying')),
    ],
    bestLapMs: 30_000,
    idealLapMs: null,
    cornerCount: 0,
  });
});

test('exits with 1 and the reason for an unknown file', () => {
  const { status, stdout, stderr } = inspectBytes('notes');
  assert.deepEqual([status, stdout, stderr], [1, '', 'Unsupported logger file\n']);
});
