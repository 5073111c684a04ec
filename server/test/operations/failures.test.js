import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm, symlink } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { createOp, createTeamOwner } from '../../dev/api-client.js';
import { createReadyAsset } from '../../dev/media-client.js';
import { createPhoto } from '../../dev/media-fixtures.js';
import { waitUntil } from '../../dev/wait-until.js';
import { beginUpload } from '../../src/features/uploads/service.js';
import { CAR } from '../support/records.js';
import { createDeployment } from '../support/server-process.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

function postText(owner, path, body) {
  const headers = {
    Authorization: `Bearer ${owner.accessToken}`,
    'Content-Type': 'application/json',
  };
  return fetch(server.url + path, { method: 'POST', headers, body });
}

/** Forwards to the database, and can drop every connection as a restart does. */
async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  const proxy = createServer((socket) => {
    const upstream = connect(target);
    for (const end of [socket, upstream]) {
      sockets.add(end.on('error', () => {}));
    }
    socket.pipe(upstream).pipe(socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    start: () => once(proxy.listen(url.port, '127.0.0.1'), 'listening'),
    stop() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

test('a body over 2 MB is refused with 413', async () => {
  const owner = await server.createOwner();
  const ops = [createOp('create', 'car', randomUUID(), { name: 'x'.repeat(2_200_000) })];

  const { status, body } = await owner.request('POST', '/sync/ops', { ops });

  assert.deepEqual([status, body.error.code], [413, 'request_too_large']);
});

test('malformed JSON is refused with 400', async () => {
  const response = await postText(await server.createOwner(), '/sync/ops', '{"ops": [');

  assert.equal(response.status, 400);
});

test('a deeply nested payload is refused as invalid', async () => {
  const op = createOp('create', 'setupSheet', randomUUID(), {
    carId: randomUUID(),
    sections: { tires: 'NESTED' },
  });
  const nestedText = '{"a":'.repeat(100_000) + '1' + '}'.repeat(100_000);

  const response = await postText(
    await server.createOwner(),
    '/sync/ops',
    JSON.stringify({ ops: [op] }).replace('"NESTED"', nestedText),
  );

  const body = await response.json();
  assert.equal((body.results?.[0] ?? body).error.code, 'invalid');
});

test(
  'a full disk gives 507, and the chunk is accepted once there is space',
  { skip: !existsSync('/dev/full') },
  async () => {
    const owner = await server.createOwner();
    const upload = { id: randomUUID(), storageKey: `${owner.member.teamId}/file`, sizeBytes: 3 };
    await server.context.database.runInTeamScope(owner.member.teamId, (transaction) =>
      beginUpload(server.context, transaction, upload),
    );
    const filePath = await server.context.storage.preparePath(upload.storageKey);
    const sha256 = createHash('sha256').update('lap').digest('hex');
    const sendChunk = () =>
      owner.request('PUT', `/uploads/${upload.id}?offset=0&sha256=${sha256}`, Buffer.from('lap'));

    await symlink('/dev/full', filePath);
    const refusal = await sendChunk();
    await rm(filePath);

    assert.deepEqual([refusal.status, refusal.body.error.code], [507, 'storage_full']);
    assert.equal((await sendChunk()).body.receivedBytes, 3);
  },
);

test('a database outage gives 503, and the API and workers recover by themselves', async (t) => {
  const deployment = await createDeployment();
  const proxy = await startDatabaseProxy(deployment.environment.DATABASE_URL);
  t.after(() => deployment.remove().finally(proxy.stop));
  await deployment.startProcess({ DATABASE_URL: proxy.url });
  const owner = await createTeamOwner(deployment.url);

  proxy.stop();
  const refusal = await owner.request('POST', '/sync/ops', {
    ops: [createOp('create', 'car', randomUUID(), CAR)],
  });
  await proxy.start();
  await waitUntil(async () => (await owner.request('GET', '/health')).status === 200);

  assert.deepEqual([refusal.status, refusal.body.error.code], [503, 'unavailable']);
  const asset = await createReadyAsset(owner, await createPhoto(), {
    name: 'Podium',
    kind: 'image',
  });
  assert.equal(asset.status, 'ready');
});
