// The audio of a render is encoded once, because AAC frames would leave a gap at every join.
import { convertFramesToMs, convertMsToFrames } from '@outlap/domain/media';
import { decodeAudio, SAMPLE_RATE } from './audio-decoder.js';

export const AUDIO_FILE_NAME = 'audio.m4a';
const CHANNEL_COUNT = 2;
const FADE_SAMPLE_COUNT = (SAMPLE_RATE * 5) / 1000;

/** Each length comes from the cumulative frame count, so that rounding never accumulates. */
function convertToSampleRanges({ ranges, frameRate }) {
  const countSamples = (frameCount) =>
    Math.round((convertFramesToMs(frameCount, frameRate) * SAMPLE_RATE) / 1000);
  let keptFrameCount = 0;
  return ranges.map((range) => {
    const startSample = countSamples(range.startFrame);
    const previousSampleCount = countSamples(keptFrameCount);
    keptFrameCount += range.endFrame - range.startFrame;
    const endSample = startSample + countSamples(keptFrameCount) - previousSampleCount;
    return { ...range, startSample, endSample };
  });
}

/** Fades `values`, which start at `firstSample`, next to the range's cuts, so that none clicks. */
function applyFades(values, firstSample, { startSample, endSample, followsCut, precedesCut }) {
  for (let offset = 0; offset < values.length; offset += CHANNEL_COUNT) {
    const sample = firstSample + offset / CHANNEL_COUNT;
    const cutDistance = Math.min(
      followsCut ? sample - startSample : Infinity,
      precedesCut ? endSample - 1 - sample : Infinity,
    );
    if (cutDistance < FADE_SAMPLE_COUNT) {
      values[offset] *= cutDistance / FADE_SAMPLE_COUNT;
      values[offset + 1] *= cutDistance / FADE_SAMPLE_COUNT;
    }
  }
}

async function* readKeptFileAudio(ffmpeg, file, ranges, options) {
  const startSec = Math.floor(ranges[0].startSample / SAMPLE_RATE);
  let chunkStart = startSec * SAMPLE_RATE;
  const sampleCount = ranges.at(-1).endSample - chunkStart;
  const decodedRange = { startSec, sampleCount, channelCount: CHANNEL_COUNT };
  let rangeIndex = 0;

  for await (const chunk of decodeAudio(ffmpeg, file, decodedRange, options)) {
    const chunkEnd = chunkStart + chunk.length / CHANNEL_COUNT;
    while (ranges[rangeIndex]?.startSample < chunkEnd) {
      const range = ranges[rangeIndex];
      const firstSample = Math.max(range.startSample, chunkStart);
      const values = chunk.subarray(
        (firstSample - chunkStart) * CHANNEL_COUNT,
        (range.endSample - chunkStart) * CHANNEL_COUNT,
      );
      applyFades(values, firstSample, range);
      yield Buffer.from(values.buffer, values.byteOffset, values.byteLength);
      if (range.endSample > chunkEnd) {
        break;
      }
      rangeIndex += 1;
    }
    chunkStart = chunkEnd;
  }
}

async function* readKeptAudio(ffmpeg, { plan, files }, options) {
  const sampleRanges = convertToSampleRanges(plan);
  for (const [fileIndex, file] of files.entries()) {
    const fileRanges = sampleRanges.filter((range) => range.fileIndex === fileIndex);
    if (fileRanges.length > 0) {
      yield* readKeptFileAudio(ffmpeg, file, fileRanges, options);
    }
  }
}

/** Writes the render's audio into its workspace. `onProgress` receives the finished frame count. */
export function encodeAudio(ffmpeg, render, { onProgress, signal }) {
  const { plan, workspace } = render;
  return workspace.writeAtomically(AUDIO_FILE_NAME, (outputPath) =>
    ffmpeg.run(
      [
        ...['-f', 's16le', '-ar', SAMPLE_RATE, '-ac', CHANNEL_COUNT, '-i', 'pipe:0'],
        // The default coder takes several times longer, and would outlast the video parts.
        ...['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', plan.audioBitRate, outputPath],
      ],
      {
        input: readKeptAudio(ffmpeg, render, { signal }),
        onProgress: ({ timeMs }) =>
          onProgress?.(Math.floor(convertMsToFrames(timeMs, plan.frameRate))),
        signal,
      },
    ),
  );
}
