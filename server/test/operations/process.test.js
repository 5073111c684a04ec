import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import { createOp, createTeamOwner } from '../../dev/api-client.js';
import { dropDatabase } from '../../dev/databases.js';
import { findFreePort } from '../../dev/dev-server.js';
import { createPhoto } from '../../dev/media-fixtures.js';
import { waitUntil } from '../../dev/wait-until.js';
import { runWithConnection } from '../../src/db/migrations.js';
import { restoreToNewDatabase } from '../support/backups.js';
import { CAR, createWeekendWithSheet, EVENT } from '../support/records.js';
import { createDeployment } from '../support/server-process.js';

async function startDeployment(t) {
  const deployment = await createDeployment();
  t.after(deployment.remove);
  const serverProcess = await deployment.startProcess();
  return { ...deployment, serverProcess, owner: await createTeamOwner(deployment.url) };
}

function runMain(environment) {
  return spawnSync(process.execPath, ['src/main.js'], { env: environment, encoding: 'utf8' });
}

test('killing the server in the middle of a batch loses and repeats nothing', async (t) => {
  const { owner, serverProcess, startProcess, environment } = await startDeployment(t);
  const { car } = await createWeekendWithSheet(owner);
  const ops = [
    createOp('update', 'car', car.id, { name: 'Renamed' }, 1),
    createOp('create', 'event', randomUUID(), EVENT),
  ];

  // A table lock stops the batch after its first op, where the process is killed.
  await runWithConnection(environment.DATABASE_URL, async (client) => {
    await client.query('BEGIN; LOCK TABLE events');
    const interruptedPush = assert.rejects(owner.applyOps(ops));
    const waitingSql = "SELECT FROM pg_locks WHERE relation = 'events'::regclass AND NOT granted";
    await waitUntil(async () => (await client.query(waitingSql)).rowCount > 0);
    await serverProcess.stop('SIGKILL');
    await interruptedPush;
  });
  await startProcess();
  const records = await owner.applyOps(ops);

  assert.deepEqual(
    records.map(({ name, version }) => [name, version]),
    [
      ['Renamed', 2],
      ['Round 3', 1],
    ],
  );
});

test('an upload resumes at its confirmed offset after the server was killed', async (t) => {
  const { owner, serverProcess, startProcess } = await startDeployment(t);
  const photo = await createPhoto();
  const { id: assetId } = await owner.createRecord('mediaAsset', { name: 'Podium', kind: 'image' });
  const file = { assetId, fileName: 'podium.jpg', sizeBytes: photo.length };
  const beginUpload = () => owner.call('POST', '/media/upload-url', file);
  await owner.uploadBytes(await beginUpload(), photo.subarray(0, 100));

  await serverProcess.stop('SIGKILL');
  await startProcess();
  const upload = await beginUpload();
  await owner.uploadBytes(upload, photo);
  await owner.call('POST', `/media/${assetId}/process`, {});

  assert.equal(upload.receivedBytes, 100);
  await owner.waitForRecord('mediaAsset', assetId, (asset) => asset.status === 'ready');
});

test('SIGTERM stops the server cleanly', async (t) => {
  const { serverProcess } = await startDeployment(t);

  assert.equal(await serverProcess.stop('SIGTERM'), 0);
});

test('the log names routes, but no token, password or email', async (t) => {
  const { owner, serverProcess } = await startDeployment(t);
  await owner.pullChanges();
  await waitUntil(() => serverProcess.getLog().includes('"route":"/sync"'));

  const secrets = [owner.accessToken, owner.password, owner.email];

  assert.deepEqual(
    secrets.filter((secret) => serverProcess.getLog().includes(secret)),
    [],
  );
});

test('a restored backup resets devices to its records', async (t) => {
  const { owner, serverProcess, startProcess, environment } = await startDeployment(t);
  const dumpPath = path.join(environment.STORAGE_DIRECTORY, 'backup.dump');
  await owner.createRecord('car', { ...CAR, name: 'Before the backup' });
  execFileSync('pg_dump', ['--format=custom', `--file=${dumpPath}`, environment.DATABASE_URL]);
  await owner.createRecord('car', { ...CAR, name: 'After the backup' });
  const { cursor } = await owner.pullChanges();
  await serverProcess.stop();

  const DATABASE_URL = await restoreToNewDatabase(dumpPath);
  t.after(() => dropDatabase(DATABASE_URL));
  await startProcess({ DATABASE_URL });
  const { reset, changes } = await owner.pullChanges(cursor);

  assert.equal(reset, true);
  assert.deepEqual(
    changes.filter(({ entity }) => entity === 'car').map(({ record }) => record.name),
    ['Before the backup'],
  );
});

test('the production entry refuses a short SECRET_KEY', () => {
  const { status, stderr } = runMain({ SECRET_KEY: 'short' });

  assert.equal(status, 1);
  assert.match(stderr, /SECRET_KEY is invalid/);
});

test('an unreachable database gives one line of advice', async () => {
  const { stderr } = runMain({
    DATABASE_URL: `postgres://outlap@127.0.0.1:${await findFreePort()}/outlap`,
    PORT: '0',
    PUBLIC_URL: 'https://api.example.com',
    STORAGE_DIRECTORY: 'unused',
    SECRET_KEY: 'x'.repeat(32),
  });

  assert.match(stderr, /^Cannot connect to PostgreSQL .* set DATABASE_URL in server\/.env.\n$/);
});
