import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createAudio,
  createPhoto,
  createToneSource,
  createVideo,
  generateFile,
} from '../../dev/media-fixtures.js';
import {
  decodeFrame,
  decodeSamples,
  describeLogo,
  probeMedia,
  SAMPLE_RATE,
  UPRIGHT_LOGO,
} from '../support/decoded-media.js';
import { assertNear, FAST_H264, processBytes } from './support.js';

const trimSilence = (bytes, options) => processBytes(bytes, { trimSilence: true, ...options });

/** `expression` gives the samples, with `|` between channels. */
function createWav(expression, durationSec = 5) {
  const source = `aevalsrc='${expression}':s=48000:d=${durationSec}`;
  return generateFile('audio.wav', ['-f', 'lavfi', '-i', source]);
}

function createVideoWithAudio(audioInputs, extension = 'mp4') {
  return generateFile(`video.${extension}`, [
    ...['-f', 'lavfi', '-i', 'color=gray:s=64x48:r=30:d=6'],
    ...audioInputs.flat(),
    ...[0, ...audioInputs].flatMap((_input, index) => ['-map', index]),
    ...FAST_H264,
  ]);
}

const createToneInput = (options) => ['-f', 'lavfi', '-i', createToneSource(options)];

/** Uniform noise of this RMS level fills the pause between 1 s and 4 s of a tone. */
function createNoisyPause(levelDb) {
  const amplitude = 10 ** (levelDb / 20) * Math.sqrt(3);
  return createWav(`if(between(t,1,4),${amplitude}*(2*random(0)-1),0.3*sin(2765*t))`);
}

test('silence at the start and the end of a video is removed', async () => {
  const silences = [
    [0, 3],
    [7, 10],
  ];

  const { output } = await trimSilence(await createVideo({ durationSec: 10, silences }));

  assertNear((await probeMedia(output)).durationSec, 4.2, 0.07);
});

for (const extension of ['m4a', 'wav', 'mp3']) {
  test(`an audio-only ${extension} is trimmed into an AAC file`, async () => {
    const audio = await createAudio({ durationSec: 6, silences: [[1, 4]], extension });

    const { kind, output } = await trimSilence(audio);

    const { streams, durationSec } = await probeMedia(output);
    assert.deepEqual([kind, streams.map((stream) => stream.codec_name)], ['audio', ['aac']]);
    assertNear(durationSec, 3.2, 0.1);
  });
}

test('cover art is not a video', async () => {
  const audio = await generateFile(
    'cover.mp3',
    [
      ...createToneInput({ durationSec: 1 }),
      '-i',
      'cover.jpg',
      '-map',
      0,
      '-map',
      1,
      '-c:v',
      'copy',
    ],
    { 'cover.jpg': await createPhoto() },
  );

  assert.equal((await trimSilence(audio)).kind, 'audio');
});

test('a video without audio is watermarked and says that it has none', async () => {
  const video = await createVideo({ width: 320, height: 180, hasAudio: false });

  const { trimOutcome, output } = await trimSilence(video);

  assert.equal(trimOutcome, 'no_audio');
  assert.deepEqual(describeLogo(await decodeFrame(output)), UPRIGHT_LOGO);
});

test('an all-silent video is kept whole and says so', async () => {
  const video = await createVideo({ durationSec: 3, silences: [[0, 3]] });

  const { trimOutcome, output } = await trimSilence(video);

  assert.equal(trimOutcome, 'all_silent');
  assertNear((await probeMedia(output)).durationSec, 3, 0.05);
});

test('background noise at -45 dB is silence', async () => {
  assert.deepEqual((await trimSilence(await createNoisyPause(-45))).cuts, [
    { startSec: 1.1, endSec: 3.9 },
  ]);
});

test('background noise at -38 dB is not silence', async () => {
  assert.equal((await trimSilence(await createNoisyPause(-38))).trimOutcome, 'no_silence');
});

for (const [name, expression] of [
  ['one silent channel', '0|0.3*sin(2765*t)'],
  ['channels of opposite phase', '0.3*sin(2765*t)|-0.3*sin(2765*t)'],
  ['sound in only the last of six channels', '0|0|0|0|0|0.02*sin(2765*t)'],
]) {
  test(`nothing is cut from audio with ${name}`, async () => {
    assert.equal((await trimSilence(await createWav(expression, 3))).trimOutcome, 'no_silence');
  });
}

test('a silent first track is mixed with the second', async () => {
  const video = await createVideoWithAudio([
    createToneInput({ durationSec: 6, silences: [[0, 6]] }),
    createToneInput({ durationSec: 6, silences: [[1, 4]] }),
  ]);

  const { durationSec, output } = await trimSilence(video);

  assertNear(durationSec, 3.2, 0.07);
  assertNear(Math.max(...(await decodeSamples(output)).subarray(4800, 9600)), 0.125, 0.02);
});

test('the video before audio that starts late is silence', async () => {
  const lateInput = ['-itsoffset', 3, ...createToneInput({ durationSec: 3 })];

  const { durationSec } = await trimSilence(await createVideoWithAudio([lateInput], 'mkv'));

  assertNear(durationSec, 3.1, 0.07);
});

test('the video after audio that ends early is silence', async () => {
  const video = await createVideoWithAudio([createToneInput({ durationSec: 2 })]);

  assertNear((await trimSilence(video)).durationSec, 2.1, 0.07);
});

test('a cut in a low hum does not click', async () => {
  // The hum is at its positive peak where the cut starts, and at its negative peak where it ends.
  const hum = '0.009*cos(2*PI*50*(t-1.1)+PI*clip(t-2,0,1))';
  const audio = await createWav(`if(gte(t,1)*lt(t,4),${hum},0.3*sin(2765*t))`);

  const samples = await decodeSamples((await trimSilence(audio)).output);

  const nearCut = samples.subarray(1.08 * SAMPLE_RATE, 1.12 * SAMPLE_RATE);
  const maxStep = Math.max(
    ...nearCut.subarray(1).map((value, index) => Math.abs(value - nearCut[index])),
  );
  assert.ok(maxStep < 0.001, `the largest step between samples is ${maxStep}`);
});

test('the quiet onset of a word survives', async () => {
  const audio = await createWav('sin(2765*t)*if(lt(t,2.92),0,if(lt(t,3),0.005,0.3))', 4);

  const samples = await decodeSamples((await trimSilence(audio)).output);

  assertNear(Math.max(...samples.subarray(0.03 * SAMPLE_RATE, 0.06 * SAMPLE_RATE)), 0.005, 0.002);
});
