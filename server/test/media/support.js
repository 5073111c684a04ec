import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createLogo, generateFile, runInTemporaryDirectory } from '../../dev/media-fixtures.js';
import { waitUntil } from '../../dev/wait-until.js';
import { createFfmpeg } from '../../src/features/media/pipeline/ffmpeg.js';
import { processFile } from '../../src/features/media/pipeline/process-file.js';
import { decodeLumaRows, decodeSamples, SAMPLE_RATE } from '../support/decoded-media.js';

export const systemFfmpeg = await createFfmpeg();
export const FAST_H264 = ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'];

/** Runs the pipeline on `bytes`, and returns its summary with the `output` bytes. */
export function processBytes(bytes, { hasLogo = true, ffmpeg = systemFfmpeg, ...options } = {}) {
  return runInTemporaryDirectory(async (directory) => {
    const [inputPath, outputPath, logoPath] = ['input', 'output', 'logo'].map((name) =>
      path.join(directory, name),
    );
    await writeFile(inputPath, bytes);
    await writeFile(logoPath, await createLogo());
    const paths = { inputPath, outputPath, logoPath: hasLogo ? logoPath : undefined };
    const summary = await processFile(ffmpeg, { ...paths, ...options });
    return { ...summary, output: await readFile(outputPath) };
  });
}

export function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not ${expected} ± ${tolerance}`,
  );
}

export function listIntegers(start, end) {
  return Array.from({ length: end - start }, (_value, index) => start + index);
}

export function waitForRemoval(filePath) {
  return waitUntil(() => !existsSync(filePath));
}

/** Returns a 30 fps video whose three strips show each frame's index in base 16. */
export function createIndexedVideo({ durationSec, audioSource, extension = 'mp4', encoder }) {
  const luma = '24+13*mod(floor(N/pow(16,floor(X/16))),16)';
  return generateFile(`indexed.${extension}`, [
    ...['-f', 'lavfi', '-i', `color=s=48x16:r=30:d=${durationSec},geq=lum='${luma}':cb=128:cr=128`],
    ...(audioSource ? ['-f', 'lavfi', '-i', audioSource] : []),
    ...(encoder ?? ['-c:v', 'libx264', '-g', 60, '-sc_threshold', 0, '-crf', 10]),
  ]);
}

export async function readFrameIndexes(bytes) {
  const rows = await decodeLumaRows(bytes, 3);
  return rows.map((row) =>
    row.reduce((index, luma, digit) => index + Math.round((luma - 24) / 13) * 16 ** digit, 0),
  );
}

/** Returns a video in which a white flash and a beep start together once every `periodSec`. */
export function createFlashVideo({
  durationSec,
  periodSec,
  frameRate = '30',
  videoFilter = 'null',
}) {
  const isOn = (time) =>
    `between(mod(${time},${periodSec}),${periodSec / 2},${periodSec / 2 + 0.2})`;
  const picture = `color=s=32x32:r=${frameRate}:d=${durationSec},drawbox=c=white:t=fill:enable='${isOn('t')}'`;
  const sound = `sine=1000:r=48000:samples_per_frame=96:d=${durationSec},volume=0:enable='not(${isOn('t')})'`;
  return generateFile('flash.mp4', [
    ...['-f', 'lavfi', '-i', picture, '-f', 'lavfi', '-i', sound],
    ...['-vf', videoFilter, '-vsync', 'vfr', ...FAST_H264, '-aac_coder', 'fast'],
  ]);
}

/** Returns the time from each flash to its beep, in milliseconds. */
export async function measureFlashOffsetsMs(bytes, framesPerSec) {
  const isBright = (await decodeLumaRows(bytes)).map(([luma]) => luma > 128);
  const flashTimesSec = isBright.flatMap((value, index) =>
    value && !isBright[index - 1] ? [index / framesPerSec] : [],
  );
  const beepTimesSec = [];
  let lastLoudIndex = -Infinity;
  (await decodeSamples(bytes)).forEach((sample, index) => {
    if (Math.abs(sample) > 0.05) {
      if (index - lastLoudIndex > SAMPLE_RATE / 10) {
        beepTimesSec.push(index / SAMPLE_RATE);
      }
      lastLoudIndex = index;
    }
  });
  assert.equal(beepTimesSec.length, flashTimesSec.length);
  return flashTimesSec.map((timeSec, index) => (beepTimesSec[index] - timeSec) * 1000);
}
