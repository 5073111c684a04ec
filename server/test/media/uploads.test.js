import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createReadyAsset, waitForProcessing } from '../../dev/media-client.js';
import { createPhoto } from '../../dev/media-fixtures.js';
import { removeExpiredMedia } from '../../src/features/media/jobs/cleanup.js';
import { createWeekend } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';
import { waitForRemoval } from './support.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const server = setUpTestServer({ environment: { MAX_MEDIA_FILE_BYTES: 2e9 } });
const photo = await createPhoto();

const createAsset = (client, fields) =>
  client.createRecord('mediaAsset', { name: 'Podium', kind: 'image', ...fields });

const beginUpload = (client, asset, sizeBytes, fileIndex) =>
  client.request('POST', '/media/upload-url', {
    assetId: asset.id,
    fileName: 'podium.jpg',
    sizeBytes,
    fileIndex,
  });

async function uploadHalf(client) {
  const asset = await createAsset(client);
  const { body: upload } = await beginUpload(client, asset, photo.length);
  await client.uploadBytes(upload, photo.subarray(0, 500));
  const uploadId = upload.uploadUrl.split('/').at(-1);
  const storageKey = `${client.member.teamId}/media/${asset.id}/originals/${uploadId}`;
  return { asset, filePath: server.context.storage.resolvePath(storageKey) };
}

const removeExpiredMediaAfter = (durationMs) =>
  removeExpiredMedia({ ...server.context, clock: { now: () => Date.now() + durationMs } });

test('an interrupted upload resumes at the confirmed offset and becomes ready', async () => {
  const owner = await server.createOwner();
  const { asset } = await uploadHalf(owner);

  const { body: upload } = await beginUpload(owner, asset, photo.length);
  await owner.uploadBytes(upload, photo);
  await owner.call('POST', `/media/${asset.id}/process`, {});

  assert.equal(upload.receivedBytes, 500);
  assert.equal((await waitForProcessing(owner, asset.id)).status, 'ready');
});

test('an incomplete upload cannot be processed', async () => {
  const owner = await server.createOwner();
  const { asset } = await uploadHalf(owner);

  const { status, body } = await owner.request('POST', `/media/${asset.id}/process`, {});

  assert.deepEqual([status, body.error.code], [409, 'upload_incomplete']);
});

test('beginning a finished upload again reports every byte as received', async () => {
  const owner = await server.createOwner();
  const asset = await createReadyAsset(owner, photo);

  const { body } = await beginUpload(owner, asset, photo.length);

  assert.equal(body.receivedBytes, photo.length);
});

test('a joined asset keeps uploading until its last file', async () => {
  const owner = await server.createOwner();
  const asset = await createAsset(owner, { fileCount: 2 });
  await owner.uploadBytes((await beginUpload(owner, asset, photo.length, 0)).body, photo);

  const { status } = await owner.call('POST', `/media/${asset.id}/process`, {});

  assert.equal(status, 'uploading');
});

test('a file over the size limit is refused with 413', async () => {
  const owner = await server.createOwner();

  const { status, body } = await beginUpload(owner, await createAsset(owner), 2e9 + 1);

  assert.deepEqual([status, body.error.details], [413, { maxFileBytes: 2e9 }]);
});

test('concurrent uploads cannot exceed the quota together', async () => {
  const owner = await server.createOwner({ tier: 'free' });
  const assets = await Promise.all([1, 2, 3, 4, 5].map(() => createAsset(owner)));

  const responses = await Promise.all(assets.map((asset) => beginUpload(owner, asset, 2e9)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 403, 403, 403]);
  assert.deepEqual(await owner.call('GET', '/media/limits'), {
    maxFileBytes: 2e9,
    usedBytes: 4e9,
    quotaBytes: 5e9,
  });
});

test('deleting an uploading asset frees its quota and removes its file', async () => {
  const owner = await server.createOwner();
  const { asset, filePath } = await uploadHalf(owner);

  await owner.deleteRecord('mediaAsset', asset.id);

  assert.equal((await owner.call('GET', '/media/limits')).usedBytes, 0);
  await waitForRemoval(filePath);
});

test('an upload idle for 6 days is kept', async () => {
  const owner = await server.createOwner();
  const { asset } = await uploadHalf(owner);

  await removeExpiredMediaAfter(6 * DAY_MS);

  assert.equal((await beginUpload(owner, asset, photo.length)).body.receivedBytes, 500);
});

test('an upload idle for 8 days fails, and frees its quota and its file', async () => {
  const owner = await server.createOwner();
  const { asset, filePath } = await uploadHalf(owner);

  await removeExpiredMediaAfter(8 * DAY_MS);

  const { status, errorCode, sizeBytes } = await owner.call('GET', `/media/${asset.id}`);
  assert.deepEqual([status, errorCode, sizeBytes], ['failed', 'upload_abandoned', 0]);
  await waitForRemoval(filePath);
});

test('a payload cannot set the status or the size', async () => {
  const owner = await server.createOwner();

  const asset = await createAsset(owner, {
    status: 'ready',
    sizeBytes: -1e12,
    outputId: randomUUID(),
  });

  assert.deepEqual([asset.status, asset.sizeBytes, asset.outputId], ['pending', 0, null]);
});

test('deleting an event keeps its media', async () => {
  const owner = await server.createOwner();
  const { event, session } = await createWeekend(owner);
  const asset = await createAsset(owner, { eventId: event.id, sessionId: session.id });

  await owner.deleteRecord('event', event.id);

  const { eventId, sessionId } = await owner.getRecord('mediaAsset', asset.id);
  assert.deepEqual([eventId, sessionId], [null, null]);
});

test('a signed output URL serves ranges without a token', async () => {
  const owner = await server.createOwner();
  const asset = await createReadyAsset(owner, photo);
  const { assets } = await owner.call('POST', '/media/urls', { assetIds: [asset.id] });

  const response = await fetch(server.url + assets[0].outputUrl, {
    headers: { Range: 'bytes=0-2' },
  });

  assert.equal(response.status, 206);
  assert.deepEqual([...new Uint8Array(await response.arrayBuffer())], [0xff, 0xd8, 0xff]);
});

test("another team gets no URL for a team's asset", async () => {
  const asset = await createReadyAsset(await server.createOwner(), photo);
  const otherOwner = await server.createOwner();

  const { assets } = await otherOwner.call('POST', '/media/urls', { assetIds: [asset.id] });

  assert.deepEqual(assets, []);
});

test('a sponsor gets neither media records nor URLs', async () => {
  const owner = await server.createOwner();
  const asset = await createReadyAsset(owner, photo);
  const sponsor = await owner.addMember('sponsor');

  const { status } = await sponsor.request('POST', '/media/urls', { assetIds: [asset.id] });

  assert.equal(status, 403);
  assert.deepEqual(await sponsor.listRecords('mediaAsset'), []);
});
