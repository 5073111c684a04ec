// ffmpeg's autorotation runs before these filters, so they receive an upright picture.
import { fitSize, scaleSize } from '@outlap/domain/media';
import { MediaError } from './media-error.js';

const SDR_TAGS = 'setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709';
// Rounding to even sizes changes a ratio slightly. So small a difference is stretched, not padded.
const MAX_STRETCH_PIXELS = 2;

function listToneMapFilters({ hasZscale }, hdrTransfer) {
  if (hasZscale) {
    return [
      `setparams=colorspace=bt2020nc:color_primaries=bt2020:color_trc=${hdrTransfer}`,
      'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0',
      'zscale=t=bt709:m=bt709:r=tv',
    ];
  }
  // HLG is close enough to an SDR curve for a plain conversion. PQ is not.
  if (hdrTransfer === 'arib-std-b67') {
    return ['colorspace=all=bt709:iall=bt2020:itrc=bt2020-10:format=yuv420p'];
  }
  throw new MediaError('hdr_unsupported', `transfer ${hdrTransfer} needs ffmpeg with zscale`);
}

/** Returns the smallest size with the ratio of `video` that covers `frame`. */
function calculateCoverSize(video, frame) {
  const { width, height } = scaleSize(
    video,
    Math.max(frame.width / video.width, frame.height / video.height),
  );
  return { width: Math.max(width, frame.width), height: Math.max(height, frame.height) };
}

/** Returns the filters that turn any `video` into limited-range BT.709 of the size of `frame`. */
export function listPictureFilters(ffmpeg, video, { frame, fit }) {
  const fittedSize = fitSize(video, frame);
  const hasOtherRatio =
    Math.max(frame.width - fittedSize.width, frame.height - fittedSize.height) > MAX_STRETCH_PIXELS;
  const isCropped = hasOtherRatio && fit === 'crop';
  const isPadded = hasOtherRatio && !isCropped;
  const scaledSize = isCropped ? calculateCoverSize(video, frame) : fittedSize;
  const { width, height } = hasOtherRatio ? scaledSize : frame;
  const scaleFilter = `scale=${width}:${height}`;

  return [
    ...(video.hdrTransfer
      ? [scaleFilter, ...listToneMapFilters(ffmpeg, video.hdrTransfer)]
      : [
          `${scaleFilter}:in_color_matrix=${video.colorMatrix}:out_color_matrix=bt709:out_range=tv`,
        ]),
    'format=yuv420p',
    SDR_TAGS,
    ...(isCropped ? [`crop=${frame.width}:${frame.height}`] : []),
    ...(isPadded ? [`pad=${frame.width}:${frame.height}:-1:-1`] : []),
    'setsar=1',
  ];
}
