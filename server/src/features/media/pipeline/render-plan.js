// A render plan is one list of kept ranges in whole frames, from which both video and audio derive.
// Its parts are encoded in parallel. A part consists of segments, each of them one ffmpeg run.
import { calculateLogoRectangle, convertFramesToMs, convertMsToFrames } from '@outlap/domain/media';
import { PROFILES } from './profiles.js';
import { listFileRanges } from './source.js';

const SPLIT_ABOVE_MS = 20 * 60 * 1000;
const PART_DURATION_MS = 5 * 60 * 1000;
// Starting a segment costs about as much as decoding this much skipped video.
const MAX_DECODED_GAP_MS = 5000;
// Keeps the filter graph below the operating system's limit for one argument.
const MAX_SEGMENT_RANGE_COUNT = 500;
// Leaves room for the container and for the encoder's buffer.
const BYTE_BUDGET_RATIO = 0.9;
// In a tiny frame, the headers alone would use up a limit that follows the pixel count.
const MIN_BIT_RATE_LIMIT = 200_000;

export function countFrames(ranges) {
  return ranges.reduce((total, { startFrame, endFrame }) => total + endFrame - startFrame, 0);
}

/** Returns what lies between the cuts, split at file borders and in each file's own frames. */
function listKeptRanges(probes, frameRate, cuts) {
  const fileRanges = listFileRanges(probes, frameRate);
  const totalFrameCount = fileRanges.at(-1).endFrame;
  const toFrame = (timeMs) => Math.round(convertMsToFrames(timeMs, frameRate));
  const startFrames = [0, ...cuts.map((cut) => toFrame(cut.endMs))];
  const endFrames = [...cuts.map((cut) => toFrame(cut.startMs)), totalFrameCount];

  return startFrames
    .flatMap((startFrame, index) =>
      fileRanges.map((file, fileIndex) => ({
        fileIndex,
        startFrame: Math.max(startFrame, file.startFrame) - file.startFrame,
        endFrame: Math.min(endFrames[index], file.endFrame) - file.startFrame,
        followsCut: startFrame > 0 && startFrame >= file.startFrame,
        precedesCut: endFrames[index] < totalFrameCount && endFrames[index] <= file.endFrame,
      })),
    )
    .filter((range) => range.startFrame < range.endFrame);
}

/** Groups `ranges` into lists of `partFrameCount` frames, splitting a range where a part ends. */
function divideIntoParts(ranges, partFrameCount) {
  const parts = [];
  let freeFrameCount = 0;
  for (const { fileIndex, startFrame: rangeStart, endFrame: rangeEnd } of ranges) {
    for (let startFrame = rangeStart; startFrame < rangeEnd;) {
      if (freeFrameCount === 0) {
        parts.push([]);
        freeFrameCount = partFrameCount;
      }
      const endFrame = Math.min(rangeEnd, startFrame + freeFrameCount);
      parts.at(-1).push({ fileIndex, startFrame, endFrame });
      freeFrameCount -= endFrame - startFrame;
      startFrame = endFrame;
    }
  }
  return parts;
}

function divideIntoSegments(ranges, frameRate) {
  const maxGapFrameCount = convertMsToFrames(MAX_DECODED_GAP_MS, frameRate);
  const segments = [];
  for (const { fileIndex, ...range } of ranges) {
    const segment = segments.at(-1);
    const continuesSegment =
      segment?.fileIndex === fileIndex &&
      segment.ranges.length < MAX_SEGMENT_RANGE_COUNT &&
      range.startFrame - segment.ranges.at(-1).endFrame <= maxGapFrameCount;
    if (continuesSegment) {
      segment.ranges.push(range);
    } else {
      segments.push({ fileIndex, ranges: [range] });
    }
  }
  return segments;
}

function planParts(ranges, { durationMs, frameRate }, split) {
  const frameCount = countFrames(ranges);
  const standardFrameCount = Math.ceil(convertMsToFrames(PART_DURATION_MS, frameRate));
  let partFrameCount = split || durationMs > SPLIT_ABOVE_MS ? standardFrameCount : frameCount;
  if (split && frameCount <= standardFrameCount) {
    partFrameCount = Math.ceil(frameCount / 2);
  }
  return divideIntoParts(ranges, partFrameCount).map((partRanges) => ({
    frameCount: countFrames(partRanges),
    segments: divideIntoSegments(partRanges, frameRate),
  }));
}

function calculateMaxBitRate({ profile, frame, frameRate, durationMs, maxBytes = Infinity }) {
  const pixelRate = frame.width * frame.height * convertMsToFrames(1000, frameRate);
  const budgetBitRate = (maxBytes * BYTE_BUDGET_RATIO * 8000) / durationMs - profile.audioBitRate;
  const pixelBitRate = Math.max(pixelRate * profile.maxBitsPerPixel, MIN_BIT_RATE_LIMIT);
  return Math.round(Math.min(pixelBitRate, profile.maxBitRate ?? Infinity, budgetBitRate));
}

function canRemux([probe, ...otherProbes], { frame, cuts, watermark, split }) {
  const { video, audioTracks, container } = probe;
  const isUnchanged = otherProbes.length === 0 && cuts.length === 0 && !watermark && !split;
  const isVideoCopyable =
    !video || (video.isCopyable && video.width === frame.width && video.height === frame.height);
  const isAudioCopyable =
    audioTracks.length <= 1 &&
    audioTracks.every((track) => track.codec === 'aac' && track.channelCount <= 2);
  return container === 'mov' && isUnchanged && isVideoCopyable && isAudioCopyable;
}

/**
 * Plans a video or audio file from a `recipe`:
 * - `purpose`: a key of PROFILES.
 * - `cuts`: the `{ startMs, endMs }` ranges to remove.
 * - `frame`, `fit`: the picture's size, and how it takes the source: `none`, `pad` or `crop`. A
 *   joined file of another ratio is padded unless it is `crop`.
 * - `watermark`: the team's watermark settings, or null.
 * - `split`: forces parts for a short video. `maxBytes`: an optional limit of the file's size.
 */
export function createRenderPlan({ probes, source }, recipe) {
  const { purpose, cuts, frame, fit, watermark, split, maxBytes } = recipe;
  const { frameRate } = source;
  const profile = PROFILES[purpose];
  const ranges = listKeptRanges(probes, frameRate, cuts);
  const frameCount = countFrames(ranges);
  const durationMs = convertFramesToMs(frameCount, frameRate);
  const isRemux = Boolean(profile.allowsRemux) && canRemux(probes, recipe);
  const isVideoEncoded = probes[0].kind === 'video' && !isRemux;

  return {
    purpose,
    kind: probes[0].kind,
    frameRate,
    frameCount,
    durationMs,
    ranges,
    isRemux,
    // Some networks refuse a video without an audio track, so theirs gets a silent one.
    isAudioEncoded: !isRemux && (source.hasAudio || Boolean(profile.isSocial)),
    audioBitRate: profile.audioBitRate,
    parts: isVideoEncoded ? planParts(ranges, source, split) : [],
    ...(isVideoEncoded && {
      frame,
      fit,
      logoRectangle: watermark && calculateLogoRectangle(frame, watermark),
      // In the plan, so that a render whose segments span a server upgrade can still be joined.
      crf: profile.crf,
      x264Parameters: profile.x264Parameters,
      maxBitRate: calculateMaxBitRate({ profile, frame, frameRate, durationMs, maxBytes }),
    }),
  };
}
