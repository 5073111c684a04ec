import { convertFramesToMs, convertMsToFrames } from '@outlap/domain/media';
import { createInputArguments } from './ffmpeg.js';
import { MediaError } from './media-error.js';
import { listPictureFilters } from './picture-filters.js';
import { PROFILES } from './profiles.js';
import { countFrames } from './render-plan.js';

export const OVERLAY_FILE_NAME = 'overlay.png';

// Undecodable frames come out frozen, as in a player. More than a brief glitch fails the render.
const MAX_UNDECODABLE_SEC = 2;
const MAX_UNDECODABLE_RATIO = 0.2;

export function getSegmentFileName(partIndex, segmentIndex) {
  return `segment-${partIndex}-${segmentIndex}.mp4`;
}

const formatFrameRate = ({ numerator, denominator }) => `${numerator}/${denominator}`;

/** A balanced search, because ffmpeg refuses a flat sum of more than about 100 terms. */
function createSelectExpression(ranges) {
  if (ranges.length === 1) {
    return `between(pts,${ranges[0].startFrame},${ranges[0].endFrame - 1})`;
  }
  const middleIndex = Math.floor(ranges.length / 2);
  const earlierRanges = createSelectExpression(ranges.slice(0, middleIndex));
  const laterRanges = createSelectExpression(ranges.slice(middleIndex));
  return `if(lt(pts,${ranges[middleIndex].startFrame}),${earlierRanges},${laterRanges})`;
}

/** Where audio outlasts the picture, decoding starts at the last frame, which is then repeated. */
function getDecodeStartSec({ video }, ranges, frameRate) {
  const lastFrame = Math.floor(convertMsToFrames(video.lastFrameSec * 1000, frameRate));
  const startFrame = Math.max(0, Math.min(ranges[0].startFrame, lastFrame - 1));
  return convertFramesToMs(startFrame, frameRate) / 1000;
}

/** Each seek in MPEG-TS starts with undecodable frames, which lie inside the seek margin. */
function calculateMaxErrorRate({ container, seekMarginSec }, durationSec) {
  const undecodableSec = Math.min(MAX_UNDECODABLE_SEC, durationSec * MAX_UNDECODABLE_RATIO);
  const marginSec = container === 'mpegts' ? seekMarginSec : 0;
  return (undecodableSec + marginSec) / (durationSec + marginSec);
}

function createFilterGraph(ffmpeg, { plan, probe, ranges, startSec }) {
  const { video } = probe;
  const filters = [
    ...(video.isInterlaced ? ['yadif'] : []),
    `setpts=PTS-(${probe.startSec})/TB`,
    // From here on, pts is the frame's index in the whole file, so the borders are exact.
    `fps=${formatFrameRate(plan.frameRate)}:start_time=${startSec}`,
    'tpad=stop=-1:stop_mode=clone',
    `trim=end_pts=${ranges.at(-1).endFrame}`,
    `select='${createSelectExpression(ranges)}'`,
    'setpts=N',
    ...listPictureFilters(ffmpeg, video, plan),
  ];
  const picture = `[0:${video.streamIndex}]${filters.join(',')}`;
  // Side data holds the source's rotation, which players would apply a second time.
  const lastFilter = 'sidedata=mode=delete[out]';
  if (!plan.logoRectangle) {
    return `${picture},${lastFilter}`;
  }
  const { left, top } = plan.logoRectangle;
  return [
    `${picture}[picture]`,
    '[1:v]scale=out_color_matrix=bt709:out_range=tv,format=yuva420p[logo]',
    `[picture][logo]overlay=${left}:${top},${lastFilter}`,
  ].join(';');
}

/** All segments share these settings, which lets them be joined without another encode. */
function createEncoderArguments({ purpose, frameRate, crf, x264Parameters, maxBitRate }) {
  const { gopSec } = PROFILES[purpose];
  return [
    ...['-c:v', 'libx264', '-preset', 'superfast', '-crf', crf],
    ...['-x264-params', ['stitchable=1', ...x264Parameters].join(':')],
    ...['-maxrate', maxBitRate, '-bufsize', 2 * maxBitRate],
    ...(gopSec ? ['-g', Math.ceil(convertMsToFrames(gopSec * 1000, frameRate))] : []),
    ...['-color_range', 'tv', '-colorspace', 'bt709'],
    ...['-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ];
}

function createSegmentArguments(ffmpeg, { plan, files, workspace }, { fileIndex, ranges }) {
  const { path, probe } = files[fileIndex];
  const startSec = getDecodeStartSec(probe, ranges, plan.frameRate);
  const seekSec = startSec - probe.seekMarginSec;
  const endSec = convertFramesToMs(ranges.at(-1).endFrame, plan.frameRate) / 1000;
  const overlayPath = workspace.resolvePath(OVERLAY_FILE_NAME);
  return [
    '-copyts',
    ...['-max_error_rate', calculateMaxErrorRate(probe, endSec - startSec)],
    // A new filter graph after a change of resolution would count its frames from the start again.
    ...(probe.video.hasDisplayMatrix || probe.video.isInterlaced ? [] : ['-reinit_filter', 0]),
    ...(seekSec > 0 ? ['-noaccurate_seek', '-ss', seekSec.toFixed(6)] : []),
    ...createInputArguments(path),
    ...(plan.logoRectangle ? ['-f', 'png_pipe', '-i', overlayPath] : []),
    ...['-filter_complex', createFilterGraph(ffmpeg, { plan, probe, ranges, startSec })],
    ...['-map', '[out]', '-map_metadata', -1, '-map_chapters', -1, '-write_tmcd', 0],
    ...['-r', formatFrameRate(plan.frameRate), '-frames:v', countFrames(ranges)],
    ...createEncoderArguments(plan),
  ];
}

/** Writes a part's segments into the workspace. `onProgress` receives the finished frame count. */
export async function encodePart(ffmpeg, render, partIndex, { onProgress, signal }) {
  let finishedFrameCount = 0;
  for (const [segmentIndex, segment] of render.plan.parts[partIndex].segments.entries()) {
    const fileName = getSegmentFileName(partIndex, segmentIndex);
    const expectedFrameCount = countFrames(segment.ranges);
    await render.workspace.writeAtomically(fileName, async (outputPath) => {
      const { frameCount } = await ffmpeg.run(
        [...createSegmentArguments(ffmpeg, render, segment), outputPath],
        {
          signal,
          onProgress: (progress) => onProgress?.(finishedFrameCount + progress.frameCount),
        },
      );
      if (frameCount !== expectedFrameCount) {
        const message = `${fileName} has ${frameCount} of ${expectedFrameCount} frames`;
        throw new MediaError('damaged_media', message);
      }
    });
    finishedFrameCount += expectedFrameCount;
  }
}
