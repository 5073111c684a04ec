import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { createVideo, generateFile, runInTemporaryDirectory } from '../../dev/media-fixtures.js';
import { assertNear, createIndexedVideo, FAST_H264, processBytes } from './support.js';

const FAST_START = ['-movflags', '+faststart'];

const truncate = (bytes) => bytes.subarray(0, bytes.length * 0.6);

test('a text file is not media', async () => {
  await assert.rejects(processBytes(Buffer.from('Lap 1, 1:23.456\n')), {
    code: 'unsupported_media',
  });
});

for (const [name, options] of [
  ['an MP4 that lost its index', {}],
  ['an MP4 whose index comes first', { outputArguments: FAST_START }],
  ['a Matroska file', { extension: 'mkv' }],
]) {
  test(`truncating ${name} fails as damaged`, async () => {
    const video = await createVideo({ durationSec: 4, ...options });

    await assert.rejects(processBytes(truncate(video)), { code: 'damaged_media' });
  });
}

test('a video whose frames are all corrupt fails as damaged', async () => {
  const video = await createVideo({ hasAudio: false, outputArguments: FAST_START });
  video.fill(0xff, video.indexOf('mdat') + 4);

  await assert.rejects(processBytes(video), { code: 'damaged_media' });
});

test('a video whose second half is zeros fails instead of freezing', async () => {
  const video = await createIndexedVideo({
    durationSec: 4,
    encoder: [...FAST_H264, ...FAST_START],
  });
  video.fill(0, Math.floor((video.indexOf('mdat') + video.length) / 2));

  await assert.rejects(processBytes(video), { code: 'damaged_media' });
});

test('a video that an edit list shortens is not damaged', async () => {
  const inputFiles = { 'long.mp4': await createIndexedVideo({ durationSec: 6 }) };
  const video = await generateFile(
    'short.mp4',
    ['-ss', 3, '-i', 'long.mp4', '-c', 'copy'],
    inputFiles,
  );

  assertNear((await processBytes(video)).durationSec, 3, 0.04);
});

test('a streamed Matroska file that states no duration is measured', async () => {
  const video = await createVideo({
    durationSec: 2,
    extension: 'mkv',
    outputArguments: ['-live', 1],
  });

  assertNear((await processBytes(video)).durationSec, 2, 0.04);
});

for (const [name, createReference] of [
  ['a concat script', (filePath) => `ffconcat version 1.0\nfile ${filePath}\n`],
  [
    'an HLS playlist',
    (filePath) => `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${filePath}\n#EXT-X-ENDLIST\n`,
  ],
  [
    'an SVG picture',
    (filePath) =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><image href="${filePath}"/></svg>`,
  ],
]) {
  test(`${name} that names another file is refused`, () =>
    runInTemporaryDirectory(async (directory) => {
      const otherPath = path.join(directory, 'other.ts');
      await writeFile(otherPath, await createVideo({ extension: 'ts', hasAudio: false }));

      await assert.rejects(processBytes(Buffer.from(createReference(otherPath))), {
        code: 'unsupported_media',
      });
    }));
}

/** Returns 30 s of video in which the frames of `damagedSec` in the middle are zeros. */
async function createPartlyZeroedVideo(damagedSec) {
  const encoder = [...FAST_H264, '-g', 1, ...FAST_START];
  const video = await createIndexedVideo({ durationSec: 30, encoder });
  const middleOffset = Math.floor((video.indexOf('mdat') + video.length) / 2);
  const bytesPerSec = (video.length - middleOffset) / 15;
  return video.fill(0, middleOffset, Math.round(middleOffset + damagedSec * bytesPerSec));
}

test('a glitch of one second keeps the length of the video', async () => {
  const { durationSec } = await processBytes(await createPartlyZeroedVideo(1));

  assert.equal(durationSec, 30);
});

test('four undecodable seconds fail as damaged', async () => {
  await assert.rejects(processBytes(await createPartlyZeroedVideo(4)), { code: 'damaged_media' });
});
