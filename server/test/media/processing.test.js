import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { planTrim, toggleKeptSilence } from '@outlap/domain/media';
import {
  createReadyAsset,
  downloadAssetFile,
  uploadAsset,
  uploadLogo,
  waitForAsset,
  waitForProcessing,
} from '../../dev/media-client.js';
import {
  createAudio,
  createLogo,
  createPhoto,
  createRotatedVideo,
  createVideo,
} from '../../dev/media-fixtures.js';
import {
  decodeFrame,
  decodePicture,
  decodeSamples,
  isPictureUpright,
  isSimilarColor,
  probeMedia,
} from '../support/decoded-media.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  assertNear,
  createIndexedVideo,
  listIntegers,
  readFrameIndexes,
  waitForRemoval,
} from './support.js';

const server = setUpTestServer();

test('the server cuts exactly what the phone previews, also with a kept silence', async () => {
  const owner = await server.createOwner();
  const silences = [
    [1, 4],
    [5, 8],
  ];
  const asset = await createReadyAsset(owner, await createVideo({ durationSec: 9, silences }));
  const { levelsDb } = await owner.call('GET', `/media/${asset.id}/levels`);
  const previewTrim = (options) => planTrim({ levelsDb, source: asset.source, options });
  const keptSilenceTimesMs = toggleKeptSilence([], previewTrim(asset).silences[0]);

  const options = { trimSilence: true, keptSilenceTimesMs, processRequestId: randomUUID() };
  await owner.updateRecord('mediaAsset', asset.id, options);

  const { output } = await waitForProcessing(owner, asset.id);
  assert.deepEqual(output.cuts, previewTrim({ ...asset, ...options }).cuts);
  assertNear((await probeMedia(await downloadAssetFile(owner, asset.id))).durationSec, 6.2, 0.07);
});

test('a rotated video gets an upright H.264 proxy and thumbnail', async () => {
  const owner = await server.createOwner();
  const { id } = await createReadyAsset(owner, await createRotatedVideo({ extension: 'mov' }));
  await waitForAsset(owner, id, (asset) => asset.hasProxy);

  const proxy = await downloadAssetFile(owner, id, 'proxyUrl');
  const thumbnail = await downloadAssetFile(owner, id, 'thumbnailUrl');

  const { codec_name: codec, width, height } = (await probeMedia(proxy)).video;
  assert.deepEqual([codec, width, height], ['h264', 180, 320]);
  assert.ok(isPictureUpright(await decodePicture(thumbnail)));
});

test('joined files play in order without a lost frame', async () => {
  const owner = await server.createOwner();
  const chapters = await Promise.all(
    [1, 2].map((durationSec) => createIndexedVideo({ durationSec })),
  );

  const { id } = await createReadyAsset(owner, chapters);

  assert.deepEqual(await readFrameIndexes(await downloadAssetFile(owner, id)), [
    ...listIntegers(0, 30),
    ...listIntegers(0, 60),
  ]);
});

test('a joined file of another shape and without audio is padded and silent', async () => {
  const owner = await server.createOwner();
  const files = [await createVideo(), await createRotatedVideo({ hasAudio: false, frameRate: 25 })];

  const output = await downloadAssetFile(owner, (await createReadyAsset(owner, files)).id);

  const frame = await decodeFrame(output, 1.5);
  assert.deepEqual([frame.width, frame.height], [160, 90]);
  assert.ok(isSimilarColor(frame.getColor(20, 20), [0, 0, 0], 8));
  const samples = await decodeSamples(output);
  assertNear(samples.length / 48_000, 2, 0.03);
  assertNear(Math.max(...samples.subarray(60_000, 90_000)), 0, 0.001);
});

test('a silence across two joined recordings is one cut', async () => {
  const owner = await server.createOwner();
  const recordings = await Promise.all(
    [
      [1.5, 3],
      [0, 1.5],
    ].map((silence) => createAudio({ durationSec: 3, silences: [silence], extension: 'wav' })),
  );

  const { output } = await createReadyAsset(owner, recordings, {
    kind: 'audio',
    trimSilence: true,
  });

  assert.equal(output.cuts.length, 1);
  assertNear(output.durationSec, 3.2, 0.03);
});

test('a photo cannot be joined with a video', async () => {
  const owner = await server.createOwner();

  const { id } = await uploadAsset(owner, [await createVideo(), await createPhoto()]);

  assert.equal((await waitForProcessing(owner, id)).errorCode, 'incompatible_files');
});

test('the kind follows the content of the file', async () => {
  const owner = await server.createOwner();

  const asset = await createReadyAsset(owner, await createPhoto(), { kind: 'video' });

  assert.deepEqual([asset.kind, asset.output.kind], ['image', 'image']);
});

test("a broken file fails with a reason in the user's words, and can be retried", async () => {
  const owner = await server.createOwner();
  const { id } = await uploadAsset(owner, Buffer.from('not a video'));

  const { status, error } = await waitForProcessing(owner, id);
  const retriedAsset = await owner.call('POST', `/media/${id}/process`, {});

  assert.deepEqual(
    [status, error],
    ['failed', 'This file is not a video, photo or recording that Outlap can read.'],
  );
  assert.deepEqual([retriedAsset.status, retriedAsset.error], ['processing', null]);
});

test('a repeated request ID does not process again', async () => {
  const owner = await server.createOwner();
  const asset = await createReadyAsset(owner, await createPhoto());

  const body = { requestId: asset.processRequestId };
  const { status } = await owner.call('POST', `/media/${asset.id}/process`, body);

  assert.equal(status, 'ready');
});

test('reprocessing makes a new output and leaves the old one unchanged', async () => {
  const owner = await server.createOwner();
  await uploadLogo(owner, await createLogo());
  const asset = await createReadyAsset(owner, await createPhoto());
  const { assets } = await owner.call('POST', '/media/urls', { assetIds: [asset.id] });
  const firstOutput = await owner.call('GET', assets[0].outputUrl);

  await owner.call('POST', `/media/${asset.id}/process`, { watermark: false });

  const { output } = await waitForProcessing(owner, asset.id);
  assert.deepEqual([asset.output.hasWatermark, output.hasWatermark], [true, false]);
  assert.deepEqual(await owner.call('GET', assets[0].outputUrl), firstOutput);
});

test('an option out of range is refused', async () => {
  const owner = await server.createOwner();
  const asset = await createReadyAsset(owner, await createPhoto());

  const { status } = await owner.request('POST', `/media/${asset.id}/process`, { minSilenceMs: 1 });

  assert.equal(status, 400);
});

test('deleting an asset removes its outputs and all its files', async () => {
  const owner = await server.createOwner();
  const asset = await createReadyAsset(owner, await createPhoto());

  await owner.deleteRecord('mediaAsset', asset.id);

  assert.deepEqual(await owner.listRecords('mediaOutput'), []);
  await waitForRemoval(
    server.context.storage.resolvePath(`${owner.member.teamId}/media/${asset.id}`),
  );
});
