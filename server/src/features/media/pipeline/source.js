// A source is the timeline of an asset's files, end to end, on the frame grid of the first one.
import { convertFramesToMs, convertMsToFrames, MAX_MEDIA_DURATION_MS } from '@outlap/domain/media';
import { probeImage } from './image-decoder.js';
import { MediaError } from './media-error.js';
import { probeRecording } from './probe.js';

// Audio has no frames, so it is cut on a 1 ms grid.
const AUDIO_FRAME_RATE = { numerator: 1000, denominator: 1 };

export async function probeFile(ffmpeg, filePath, options) {
  return (await probeImage(filePath)) ?? probeRecording(ffmpeg, filePath, options);
}

/** Returns the `{ startFrame, endFrame }` that each file takes on the timeline. */
export function listFileRanges(probes, frameRate) {
  let endFrame = 0;
  return probes.map((probe) => {
    const startFrame = endFrame;
    endFrame += Math.max(1, Math.round(convertMsToFrames(probe.durationMs, frameRate)));
    return { startFrame, endFrame };
  });
}

/** Returns the `source` of a mediaAsset whose files have these `probes`. */
export function describeSource(probes) {
  const [{ kind, video, width, height }] = probes;
  if (probes.length > 1 && probes.some((probe) => probe.kind === 'image' || probe.kind !== kind)) {
    const kinds = probes.map((probe) => probe.kind).join(', ');
    throw new MediaError('incompatible_files', `cannot join files of the kinds ${kinds}`);
  }
  if (kind === 'image') {
    return { width, height, durationMs: null, frameRate: null, hasAudio: false };
  }

  const frameRate = video?.frameRate ?? AUDIO_FRAME_RATE;
  const frameCount = listFileRanges(probes, frameRate).at(-1).endFrame;
  const durationMs = convertFramesToMs(frameCount, frameRate);
  if (durationMs > MAX_MEDIA_DURATION_MS) {
    const message = `durationMs ${durationMs} exceeds ${MAX_MEDIA_DURATION_MS}`;
    throw new MediaError('media_too_long', message);
  }
  return {
    width: video?.width ?? null,
    height: video?.height ?? null,
    durationMs,
    frameRate,
    hasAudio: probes.some((probe) => probe.audioTracks.length > 0),
  };
}
