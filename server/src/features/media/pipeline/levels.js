import { convertFramesToMs, LEVEL_WINDOW_MS, MIN_LEVEL_DB } from '@outlap/domain/media';
import { decodeAudio, SAMPLE_RATE } from './audio-decoder.js';
import { listFileRanges } from './source.js';

const WINDOW_SAMPLE_COUNT = (SAMPLE_RATE * LEVEL_WINDOW_MS) / 1000;
const FULL_SCALE = 32768;

/** Channels are measured apart, because a downmix of opposite phases would cancel to silence. */
function calculateLevelDb(windowValues, channelCount) {
  let maxSquareSum = 0;
  for (let channel = 0; channel < channelCount; channel += 1) {
    let squareSum = 0;
    for (let index = channel; index < windowValues.length; index += channelCount) {
      squareSum += windowValues[index] * windowValues[index];
    }
    maxSquareSum = Math.max(maxSquareSum, squareSum);
  }
  const rms = Math.sqrt(maxSquareSum / WINDOW_SAMPLE_COUNT) / FULL_SCALE;
  return Math.max(MIN_LEVEL_DB, Math.floor(20 * Math.log10(rms)));
}

async function measureFileLevels(ffmpeg, file, levelsDb, options) {
  const { audioTracks } = file.probe;
  const channelCount = audioTracks.length === 1 ? audioTracks[0].channelCount : 2;
  const range = { startSec: 0, sampleCount: levelsDb.length * WINDOW_SAMPLE_COUNT, channelCount };
  const windowValues = new Int16Array(WINDOW_SAMPLE_COUNT * channelCount);
  let filledCount = 0;
  let windowIndex = 0;

  for await (const values of decodeAudio(ffmpeg, file, range, options)) {
    for (let offset = 0; offset < values.length;) {
      const slice = values.subarray(offset, offset + windowValues.length - filledCount);
      windowValues.set(slice, filledCount);
      offset += slice.length;
      filledCount += slice.length;
      if (filledCount === windowValues.length) {
        levelsDb[windowIndex] = calculateLevelDb(windowValues, channelCount);
        windowIndex += 1;
        filledCount = 0;
      }
    }
  }
}

/** Returns the level envelope of the source's timeline. It is empty for a source without audio. */
export async function measureLevels(ffmpeg, { files, source }, options) {
  if (!source.hasAudio) {
    return new Int8Array(0);
  }
  const getWindowIndex = (frame) =>
    Math.round(convertFramesToMs(frame, source.frameRate) / LEVEL_WINDOW_MS);
  const probes = files.map((file) => file.probe);
  const fileRanges = listFileRanges(probes, source.frameRate);
  const levelsDb = new Int8Array(getWindowIndex(fileRanges.at(-1).endFrame));
  for (const [fileIndex, { startFrame, endFrame }] of fileRanges.entries()) {
    const fileLevelsDb = levelsDb.subarray(getWindowIndex(startFrame), getWindowIndex(endFrame));
    await measureFileLevels(ffmpeg, files[fileIndex], fileLevelsDb, options);
  }
  return levelsDb;
}
