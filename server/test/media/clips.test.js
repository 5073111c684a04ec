import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createReadyAsset,
  downloadAssetFile,
  uploadLogo,
  waitForProcessing,
} from '../../dev/media-client.js';
import { createLogo, createToneSource, createVideo } from '../../dev/media-fixtures.js';
import {
  decodeFrame,
  decodeSamples,
  describeLogo,
  isPictureUpright,
  SAMPLE_RATE,
  UPRIGHT_LOGO,
} from '../support/decoded-media.js';
import { createWeekend } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';
import { assertNear, createIndexedVideo, listIntegers, readFrameIndexes } from './support.js';

const server = setUpTestServer();
const video = await createVideo({ width: 320, height: 180, hasAudio: false });

async function exportClip(owner, sourceAsset, clip) {
  const payload = { name: 'Turn 1', kind: 'video', clip: { assetId: sourceAsset.id, ...clip } };
  return waitForProcessing(owner, (await owner.createRecord('mediaAsset', payload)).id);
}

test("a clip holds the marker's frames and sound in source time, even of a trimmed video", async () => {
  const owner = await server.createOwner();
  const silences = [
    [1, 4],
    [6, 6.5],
  ];
  const audioSource = createToneSource({ durationSec: 8, silences });
  const bytes = await createIndexedVideo({ durationSec: 8, audioSource });
  const sourceAsset = await createReadyAsset(owner, bytes, { trimSilence: true });

  const clip = await exportClip(owner, sourceAsset, { inMs: 6200, outMs: 7200 });

  const output = await downloadAssetFile(owner, clip.id);
  assert.deepEqual(await readFrameIndexes(output), listIntegers(186, 216));
  const soundIndex = (await decodeSamples(output)).findIndex((sample) => sample > 0.05);
  assertNear(soundIndex / SAMPLE_RATE, 0.3, 0.01);
});

for (const [framing, expectedSize] of [
  ['9:16', [360, 640]],
  ['1:1', [360, 360]],
]) {
  test(`a ${framing} clip is cropped and then watermarked`, async () => {
    const owner = await server.createOwner();
    const sourceAsset = await createReadyAsset(owner, video);
    await uploadLogo(owner, await createLogo());

    const clip = await exportClip(owner, sourceAsset, { inMs: 0, outMs: 200, framing });

    const frame = await decodeFrame(await downloadAssetFile(owner, clip.id));
    assert.deepEqual([frame.width, frame.height], expectedSize);
    assert.ok(isPictureUpright(frame));
    assert.deepEqual(describeLogo(frame), UPRIGHT_LOGO);
  });
}

test('a clip can be reprocessed after its source is deleted', async () => {
  const owner = await server.createOwner();
  const sourceAsset = await createReadyAsset(owner, video);
  const clip = await exportClip(owner, sourceAsset, { inMs: 500, outMs: 5000 });
  await owner.deleteRecord('mediaAsset', sourceAsset.id);

  await owner.call('POST', `/media/${clip.id}/process`, {});

  const { status, durationSec } = await waitForProcessing(owner, clip.id);
  assert.deepEqual([status, durationSec], ['ready', 0.5]);
});

test('a clip after the end of the video fails with a reason', async () => {
  const owner = await server.createOwner();

  const clip = await exportClip(owner, await createReadyAsset(owner, video), {
    inMs: 5000,
    outMs: 6000,
  });

  assert.equal(clip.error, 'This clip starts after the end of the video.');
});

test("a clip of another team's video is rejected", async () => {
  const sourceAsset = await createReadyAsset(await server.createOwner(), video);
  const otherOwner = await server.createOwner();

  await assert.rejects(
    exportClip(otherOwner, sourceAsset, { inMs: 0, outMs: 500 }),
    /clip_source_deleted/,
  );
});

test('a marker needs no video', async () => {
  const owner = await server.createOwner();
  const { session } = await createWeekend(owner);

  const marker = await owner.createRecord('clipMarker', {
    sessionId: session.id,
    inMs: 0,
    outMs: 900,
  });

  assert.deepEqual([marker.mediaAssetId, marker.createdBy], [null, owner.member.id]);
});

test('a marker that ends before it starts is rejected', async () => {
  const owner = await server.createOwner();
  const { session } = await createWeekend(owner);
  const payload = { sessionId: session.id, inMs: 900, outMs: 100 };

  const { error } = await owner.pushOp('create', 'clipMarker', randomUUID(), payload);

  assert.equal(error.code, 'invalid_time_range');
});
