import { limitSize } from '@outlap/domain/media';
import { createInputArguments } from './ffmpeg.js';
import { encodeImage } from './image-encoder.js';
import { listPictureFilters } from './picture-filters.js';

const THUMBNAIL_SIDE = 720;
// Recordings often open on a dark frame or on the hand that started them.
const POSITION_RATIO = 0.1;
const MAX_POSITION_SEC = 30;

function writeVideoThumbnail(ffmpeg, { path, probe }, outputPath, options) {
  const { video } = probe;
  const positionSec = Math.min(video.lastFrameSec * POSITION_RATIO, MAX_POSITION_SEC);
  const seekSec = positionSec - probe.seekMarginSec;
  const filters = [
    ...listPictureFilters(ffmpeg, video, { frame: limitSize(video, THUMBNAIL_SIDE), fit: 'none' }),
    'scale=in_color_matrix=bt709:out_color_matrix=bt601:out_range=pc,format=yuvj420p',
    'sidedata=mode=delete',
  ];
  return ffmpeg.run(
    [
      ...(seekSec > 0 ? ['-ss', seekSec.toFixed(3)] : []),
      ...createInputArguments(path),
      ...['-map', `0:${video.streamIndex}`, '-vf', filters.join(','), '-map_metadata', -1],
      ...['-frames:v', 1, '-q:v', 4, '-f', 'mjpeg', outputPath],
    ],
    options,
  );
}

/** Writes a JPEG thumbnail of a video or picture `{ path, probe }`. */
export function writeThumbnail(ffmpeg, file, outputPath, options) {
  if (file.probe.kind === 'video') {
    return writeVideoThumbnail(ffmpeg, file, outputPath, options);
  }
  const recipe = { frame: limitSize(file.probe, THUMBNAIL_SIDE), fit: 'none' };
  return encodeImage(file, recipe, outputPath);
}
