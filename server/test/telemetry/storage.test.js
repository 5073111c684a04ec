import assert from 'node:assert/strict';
import { existsSync, readdirSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { simulateLogFile } from '../../dev/simulator/index.js';
import { listFileLaps } from '../../dev/upload-telemetry.js';
import { waitUntil } from '../../dev/wait-until.js';
import { sweepFiles } from '../../src/features/telemetry/storage-jobs.js';
import { getTraceDirectoryKey } from '../../src/features/telemetry/storage-keys.js';
import { setUpTestServer } from '../support/test-server.js';
import { createTeamWithFile, getOriginalPath } from './api-support.js';

const server = setUpTestServer();

/** Returns the trace directory of a file whose five laps were timed twice, and its current laps. */
async function createFileWithMovedLine() {
  const { owner, file, laps } = await createTeamWithFile(server, simulateLogFile({ lapCount: 3 }));
  await owner.updateRecord('trackLayout', file.layoutId, { startM: 150 });
  await owner.waitForRecord('lap', laps[2].id, (lap) => lap.traceKey !== laps[2].traceKey);
  const directoryKey = getTraceDirectoryKey(owner.member.teamId, file.id);
  return {
    directory: server.context.storage.resolvePath(directoryKey),
    laps: await listFileLaps(owner, file.id),
  };
}

test('deleting a file removes it from storage', async () => {
  const { owner, file } = await createTeamWithFile(server);

  await owner.deleteRecord('telemetryFile', file.id);

  assert.ok(await waitUntil(() => !existsSync(getOriginalPath(server, owner, file))));
});

test('the sweep removes the file of a deleted session from storage', async () => {
  const { owner, session, file } = await createTeamWithFile(server);
  await owner.deleteRecord('session', session.id);

  await sweepFiles(server.context);

  assert.equal(existsSync(getOriginalPath(server, owner, file)), false);
});

test('the sweep removes the traces that a moved start line replaced', async () => {
  const { directory, laps } = await createFileWithMovedLine();
  readdirSync(directory).forEach((name) => utimesSync(path.join(directory, name), 0, 0));

  await sweepFiles(server.context);

  assert.deepEqual(readdirSync(directory).sort(), laps.map((lap) => `${lap.traceKey}.json`).sort());
});

test('the sweep keeps recent traces, which a running parse may need', async () => {
  const { directory } = await createFileWithMovedLine();
  const fileNames = readdirSync(directory);

  await sweepFiles(server.context);

  assert.deepEqual(readdirSync(directory), fileNames);
});
