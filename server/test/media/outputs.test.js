import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createReadyAsset, uploadLogo, waitForProcessing } from '../../dev/media-client.js';
import { createLogo, createPhoto, createVideo } from '../../dev/media-fixtures.js';
import { waitUntil } from '../../dev/wait-until.js';
import { removeExpiredMedia } from '../../src/features/media/jobs/cleanup.js';
import {
  releaseOutputHold,
  requestRendition,
  setOutputHold,
} from '../../src/features/media/service.js';
import {
  decodeFrame,
  decodePicture,
  describeLogo,
  isSimilarColor,
  probeMedia,
  UPRIGHT_LOGO,
} from '../support/decoded-media.js';
import { setUpTestServer } from '../support/test-server.js';
import { assertNear, createFlashVideo, measureFlashOffsetsMs } from './support.js';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;
const SQUARE_SPEC = { width: 240, height: 240, fit: 'crop', hasLogo: true, maxBytes: 4e6 };
const server = setUpTestServer();

const runInTransaction = (owner, callback) =>
  server.context.database.runInTeamTransaction(owner.member.teamId, callback);

async function createWatermarkedAsset(bytes, fields) {
  const owner = await server.createOwner();
  await uploadLogo(owner, await createLogo());
  return { owner, asset: await createReadyAsset(owner, bytes, fields) };
}

async function loadRendition({ owner, asset }, spec) {
  const request = { outputId: asset.outputId, spec: { ...SQUARE_SPEC, ...spec } };
  const rendition = await waitUntil(
    async () => {
      const state = await runInTransaction(owner, (transaction) =>
        requestRendition(server.context, transaction, request),
      );
      return state.status !== 'processing' && state;
    },
    { intervalMs: 200 },
  );
  const { file } = rendition;
  return {
    ...rendition,
    bytes: file && (await readFile(server.context.storage.resolvePath(file.storageKey))),
  };
}

async function holdOutput({ owner, asset }, blocksDeletion) {
  const hold = { holderId: randomUUID(), outputId: asset.outputId, blocksDeletion };
  await runInTransaction(owner, (transaction) => setOutputHold(transaction, hold));
  return hold;
}

/** Reprocesses the asset, lets 8 days pass, and returns the IDs of the team's outputs. */
async function supersedeOutput({ owner, asset }) {
  await owner.call('POST', `/media/${asset.id}/process`, {});
  await waitForProcessing(owner, asset.id);
  await removeExpiredMedia({ ...server.context, clock: { now: () => Date.now() + EIGHT_DAYS_MS } });
  return (await owner.listRecords('mediaOutput')).map((output) => output.id);
}

test('a video rendition has its index first, no edit list and stereo audio', async () => {
  const { bytes } = await loadRendition(
    await createWatermarkedAsset(await createVideo({ hasAudio: false })),
  );

  const { video, audio } = await probeMedia(bytes);
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
  assert.equal(bytes.subarray(0, bytes.indexOf('mdat')).includes('elst'), false);
  assert.deepEqual(
    [video.codec_name, video.pix_fmt, video.avg_frame_rate],
    ['h264', 'yuv420p', '30/1'],
  );
  assert.deepEqual([audio.codec_name, audio.channels, audio.sample_rate], ['aac', 2, '48000']);
  assert.deepEqual(describeLogo(await decodeFrame(bytes)), UPRIGHT_LOGO);
});

test("a rendition repeats the output's cuts, with its audio in step", async () => {
  const video = await createFlashVideo({ durationSec: 9, periodSec: 3 });
  const trimmed = await createWatermarkedAsset(video, { trimSilence: true });

  const { bytes } = await loadRendition(trimmed, { width: 32, height: 32, hasLogo: false });

  assertNear((await probeMedia(bytes)).durationSec, trimmed.asset.durationSec, 0.03);
  const offsetsMs = await measureFlashOffsetsMs(bytes, 30);
  assert.equal(offsetsMs.length, 3);
  offsetsMs.forEach((offsetMs) => assertNear(offsetMs, 0, 3));
});

test('a logo-free rendition of a watermarked output has no logo', async () => {
  const { bytes } = await loadRendition(await createWatermarkedAsset(await createPhoto()), {
    hasLogo: false,
  });

  assert.equal(describeLogo(await decodePicture(bytes)), null);
});

test("a rendition keeps the output's logo after the team has changed it", async () => {
  const watermarked = await createWatermarkedAsset(await createPhoto());
  const { id } = await watermarked.owner.call('DELETE', '/media/logo');
  await watermarked.owner.updateRecord('watermarkSettings', id, { corner: 'topLeft' });

  const { bytes } = await loadRendition(watermarked);

  assert.deepEqual(describeLogo(await decodePicture(bytes)), UPRIGHT_LOGO);
});

test('a padded photo rendition is a JPEG with bars', async () => {
  const { bytes, file } = await loadRendition(await createWatermarkedAsset(await createPhoto()), {
    fit: 'pad',
  });

  const picture = await decodePicture(bytes);
  assert.deepEqual([file.contentType, picture.width, picture.height], ['image/jpeg', 240, 240]);
  assert.ok(isSimilarColor(picture.getColor(180, 10), [0, 0, 0], 8));
});

test('the same spec returns the same file', async () => {
  const watermarked = await createWatermarkedAsset(await createPhoto());

  const [first, second] = [await loadRendition(watermarked), await loadRendition(watermarked)];

  assert.equal(first.file.storageKey, second.file.storageKey);
});

test('a rendition that cannot meet its byte limit fails', async () => {
  const { status } = await loadRendition(await createWatermarkedAsset(await createPhoto()), {
    maxBytes: 10,
  });

  assert.equal(status, 'failed');
});

test('a blocking hold prevents deletion until it is released', async () => {
  const { owner, asset } = await createWatermarkedAsset(await createPhoto());
  const { holderId } = await holdOutput({ owner, asset }, true);

  const heldResult = await owner.pushOp('delete', 'mediaAsset', asset.id);
  await runInTransaction(owner, (transaction) => releaseOutputHold(transaction, holderId));
  const releasedResult = await owner.pushOp('delete', 'mediaAsset', asset.id);

  assert.deepEqual([heldResult.error.code, releasedResult.status], ['in_use', 'applied']);
});

test('a hold that does not block lets the asset be deleted', async () => {
  const { owner, asset } = await createWatermarkedAsset(await createPhoto());
  await holdOutput({ owner, asset }, false);

  assert.equal((await owner.pushOp('delete', 'mediaAsset', asset.id)).status, 'applied');
});

test('a superseded output is removed after a week', async () => {
  const watermarked = await createWatermarkedAsset(await createPhoto());

  const outputIds = await supersedeOutput(watermarked);

  assert.deepEqual([outputIds.length, outputIds.includes(watermarked.asset.outputId)], [1, false]);
});

test('a superseded output stays while it is held', async () => {
  const watermarked = await createWatermarkedAsset(await createPhoto());
  await holdOutput(watermarked, false);

  assert.ok((await supersedeOutput(watermarked)).includes(watermarked.asset.outputId));
});
