import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createToneSource, createVideo, generateFile } from '../../dev/media-fixtures.js';
import { decodeSamples, probeMedia, SAMPLE_RATE } from '../support/decoded-media.js';
import {
  assertNear,
  createFlashVideo,
  createIndexedVideo,
  listIntegers,
  measureFlashOffsetsMs,
  processBytes,
  readFrameIndexes,
} from './support.js';

const OPEN_GOP_HEVC = ['-c:v', 'libx265', '-x265-params', 'keyint=60:open-gop=1:log-level=error'];
const TRIM_OPTIONS = { hasLogo: false, trimSilence: true };

for (const [name, options] of [
  ['MP4', { extension: 'mp4' }],
  ['Matroska', { extension: 'mkv' }],
  ['MPEG-TS', { extension: 'ts' }],
  ['AVI', { extension: 'avi', encoder: ['-c:v', 'mpeg4', '-q:v', 1, '-g', 60] }],
  ['open-GOP HEVC', { encoder: [...OPEN_GOP_HEVC, '-crf', 10] }],
]) {
  test(`parts of ${name} join without a lost or repeated frame`, async () => {
    const video = await createIndexedVideo({ durationSec: 11, ...options });

    const { output, partCount } = await processBytes(video, { hasLogo: false, split: true });

    assert.equal(partCount, 2);
    assert.deepEqual(await readFrameIndexes(output), listIntegers(0, 330));
  });
}

test('exactly the frames of the reported cuts are removed', async () => {
  const silences = [
    [1, 4],
    [5, 12],
  ];
  const audioSource = createToneSource({ durationSec: 13, silences });
  const encoder = ['-c:v', 'libx264', '-crf', 10, '-c:a', 'pcm_s16le'];
  const video = await createIndexedVideo({
    durationSec: 13,
    audioSource,
    encoder,
    extension: 'mov',
  });

  const { output, cuts } = await processBytes(video, TRIM_OPTIONS);

  assert.deepEqual(cuts, [
    { startSec: 1.1, endSec: 3.9 },
    { startSec: 5.1, endSec: 11.9 },
  ]);
  assert.deepEqual(await readFrameIndexes(output), [
    ...listIntegers(0, 33),
    ...listIntegers(117, 153),
    ...listIntegers(357, 390),
  ]);
});

test('the audio has no gap where parts join', async () => {
  const { output } = await processBytes(await createVideo({ durationSec: 2 }), { split: true });

  const samples = await decodeSamples(output);

  const windowLength = SAMPLE_RATE / 200;
  const peaks = listIntegers(100, 300).map((index) =>
    Math.max(...samples.subarray(index * windowLength, (index + 1) * windowLength)),
  );
  assertNear(Math.min(...peaks), 0.125, 0.02);
});

test('audio stays in step with the video through 199 cuts', async () => {
  const video = await createFlashVideo({
    durationSec: 160,
    periodSec: 0.8,
    frameRate: '30000/1001',
  });

  const { output, cuts } = await processBytes(video, {
    ...TRIM_OPTIONS,
    minSilenceMs: 500,
    split: true,
  });

  const offsetsMs = await measureFlashOffsetsMs(output, 30000 / 1001);
  const sourceOffsetsMs = await measureFlashOffsetsMs(video, 30000 / 1001);
  assert.deepEqual([cuts.length, offsetsMs.length], [199, 200]);
  offsetsMs.forEach((offsetMs, index) => assertNear(offsetMs, sourceOffsetsMs[index], 2));
});

test('audio stays in step with a variable frame rate', async () => {
  const videoFilter = "select='not(between(mod(n,90),5,30))'";
  const video = await createFlashVideo({ durationSec: 15, periodSec: 3, videoFilter });

  const { output } = await processBytes(video, TRIM_OPTIONS);

  const offsetsMs = await measureFlashOffsetsMs(output, 30);
  assert.equal(offsetsMs.length, 5);
  offsetsMs.forEach((offsetMs) => assertNear(offsetMs, 0, 5));
});

test('the last frame is held while the audio goes on', async () => {
  const audioSource = createToneSource({ durationSec: 4 });
  const video = await createIndexedVideo({ durationSec: 1, audioSource });

  const { output } = await processBytes(video, { hasLogo: false, split: true });

  assert.deepEqual(await readFrameIndexes(output), [...listIntegers(0, 30), ...Array(90).fill(29)]);
});

test('a stream that changes its resolution keeps every frame', async () => {
  const inputFiles = { 'indexed.mp4': await createIndexedVideo({ durationSec: 2 }) };
  const encodeHalf = (filter) =>
    generateFile(
      'half.h264',
      ['-i', 'indexed.mp4', '-vf', filter, '-bf', 0, '-crf', 10],
      inputFiles,
    );
  const halves = [
    await encodeHalf('trim=end=1'),
    await encodeHalf('trim=start=1,setpts=PTS-STARTPTS,scale=96:32'),
  ];
  const video = await generateFile('changing.ts', ['-r', 30, '-i', 'both.h264', '-c', 'copy'], {
    'both.h264': Buffer.concat(halves),
  });

  const { output } = await processBytes(video, { hasLogo: false });

  assert.deepEqual(await readFrameIndexes(output), listIntegers(0, 60));
});

test('a video over 20 minutes is encoded in five parts with all its frames', async () => {
  const video = await createVideo({
    durationSec: 1201,
    width: 16,
    height: 16,
    frameRate: 1,
    hasAudio: false,
  });

  const { output, partCount } = await processBytes(video);

  assert.deepEqual([partCount, (await probeMedia(output)).video.nb_frames], [5, '28795']);
});
