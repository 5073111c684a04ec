import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { afterEach, test } from 'node:test';
import { beginUpload, removeAbandonedUploads } from '../../src/features/uploads/service.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
afterEach(() => server.clock.reset());

async function startUpload(sizeBytes) {
  const owner = await server.createOwner();
  const { teamId } = owner.member;
  const upload = { id: randomUUID(), storageKey: `${teamId}/file.txt`, sizeBytes };
  const { uploadUrl } = await server.context.database.runInTeamScope(teamId, (transaction) =>
    beginUpload(server.context, transaction, upload),
  );
  const sendChunk = (offset, text, hashedText = text) => {
    const sha256 = createHash('sha256').update(hashedText).digest('hex');
    return owner.request(
      'PUT',
      `${uploadUrl}?offset=${offset}&sha256=${sha256}`,
      Buffer.from(text),
    );
  };
  return { ...upload, sendChunk, filePath: server.context.storage.resolvePath(upload.storageKey) };
}

test('chunks are joined in order', async () => {
  const { sendChunk, filePath } = await startUpload(6);

  await sendChunk(0, 'out');
  await sendChunk(3, 'lap');

  assert.equal(readFileSync(filePath, 'utf8'), 'outlap');
});

test('a repeated chunk is refused with the confirmed offset', async () => {
  const { sendChunk } = await startUpload(6);
  await sendChunk(0, 'out');

  const { status, body } = await sendChunk(0, 'out');

  assert.deepEqual([status, body.error.details.receivedBytes], [409, 3]);
});

test('a chunk that does not match its checksum is refused', async () => {
  const { sendChunk } = await startUpload(6);

  assert.equal((await sendChunk(0, 'oui', 'out')).body.error.code, 'checksum_mismatch');
});

test('bytes beyond the declared size are refused', async () => {
  const { sendChunk } = await startUpload(2);

  assert.equal((await sendChunk(0, 'out')).status, 413);
});

test('an upload that is idle for a week is removed', async () => {
  const { sendChunk, filePath } = await startUpload(6);
  await sendChunk(0, 'out');

  server.clock.advance(8 * 24 * 3600_000);
  await removeAbandonedUploads(server.context);

  assert.equal(existsSync(filePath), false);
});

test('a signed path serves a range of its file', async () => {
  const { sendChunk, storageKey } = await startUpload(6);
  await sendChunk(0, 'outlap');

  const response = await fetch(
    server.url + server.context.fileSigner.createSignedPath(storageKey),
    { headers: { Range: 'bytes=3-' } },
  );

  assert.deepEqual([response.status, await response.text()], [206, 'lap']);
});

test('a signed path expires', async () => {
  const signedPath = server.context.fileSigner.createSignedPath('team/file.txt');

  server.clock.advance(2 * 3600_000 + 1000);

  assert.equal((await server.request('GET', signedPath)).status, 403);
});

test('a signature is valid for one file only', async () => {
  const [ownKey, otherKey] = ['own/a', 'other/a'].map((key) =>
    Buffer.from(key).toString('base64url'),
  );
  const signedPath = server.context.fileSigner.createSignedPath('own/a').replace(ownKey, otherKey);

  assert.equal((await server.request('GET', signedPath)).status, 403);
});
