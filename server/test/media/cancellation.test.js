import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { uploadAsset, waitForAsset, waitForProcessing } from '../../dev/media-client.js';
import { createVideo } from '../../dev/media-fixtures.js';
import { waitUntil } from '../../dev/wait-until.js';
import { setUpTestServer } from '../support/test-server.js';
import { createStallingFfmpeg } from './stalling-ffmpeg.js';
import { waitForRemoval } from './support.js';

const stalls = new EventEmitter();
const ffmpeg = createStallingFfmpeg((signal) => stalls.emit('stall', signal));
const server = setUpTestServer({ overrides: { ffmpeg } });
const video = await createVideo({ hasAudio: false });

/** Returns an asset whose first part is done and whose second part is running. */
async function startStalledAsset() {
  const owner = await server.createOwner();
  const [[signal], { id }] = await Promise.all([
    once(stalls, 'stall'),
    uploadAsset(owner, video, { split: true }),
  ]);
  const asset = await waitForAsset(owner, id, ({ progress }) => progress?.completedPartCount === 1);
  const directory = server.context.storage.resolvePath(`${owner.member.teamId}/media/${id}`);
  return { owner, asset, signal, directory };
}

test('progress counts the finished parts and estimates the time left', async () => {
  const { owner, asset } = await startStalledAsset();
  await owner.call('POST', `/media/${asset.id}/cancel`);

  const { remainingSec, ...progress } = asset.progress;

  assert.deepEqual(progress, { fraction: 0.5, completedPartCount: 1, partCount: 2 });
  assert.ok(remainingSec > 0);
});

test('cancelling stops the running part and removes the finished one', async () => {
  const { owner, asset, signal, directory } = await startStalledAsset();

  const { status, progress, isUploaded } = await owner.call('POST', `/media/${asset.id}/cancel`);

  assert.deepEqual([status, progress, isUploaded], ['pending', null, true]);
  await waitUntil(() => signal.aborted && readdirSync(`${directory}/renders`).length === 0);
});

test('a new request replaces the running one', async () => {
  const { owner, asset } = await startStalledAsset();

  await owner.call('POST', `/media/${asset.id}/process`, { split: false });

  const { output } = await waitForProcessing(owner, asset.id);
  assert.equal(output.partCount, 1);
});

test('deleting an asset stops its processing and leaves no file', async () => {
  const { owner, asset, signal, directory } = await startStalledAsset();

  await owner.deleteRecord('mediaAsset', asset.id);

  await waitUntil(() => signal.aborted);
  await waitForRemoval(directory);
  assert.deepEqual(await owner.listRecords('mediaOutput'), []);
});
