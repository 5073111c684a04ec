// Judges media files by their decoded pixels and samples, without the code under test.
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import {
  generateFile,
  LOGO_COLORS,
  QUADRANT_COLORS,
  runInTemporaryDirectory,
} from '../../dev/media-fixtures.js';

export const SAMPLE_RATE = 48_000;
const COLOR_TOLERANCE = 40;

/** Returns ffprobe's `{ format, streams }`, with `video`, `audio` and `durationSec`. */
export function probeMedia(bytes) {
  return runInTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'media');
    await writeFile(filePath, bytes);
    const probeArguments = [
      '-v',
      'error',
      '-show_format',
      '-show_streams',
      '-of',
      'json',
      filePath,
    ];
    const { format, streams } = JSON.parse(
      (await promisify(execFile)('ffprobe', probeArguments)).stdout,
    );
    const findStream = (type) => streams.find((stream) => stream.codec_type === type);
    const durationSec = Number(format.duration);
    return { format, streams, video: findStream('video'), audio: findStream('audio'), durationSec };
  });
}

/** Returns a picture's stored pixels as `{ width, height, getColor(x, y) }`. */
export async function decodePicture(bytes) {
  const { data, info } = await sharp(bytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const getColor = (x, y) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 3;
    return [data[offset], data[offset + 1], data[offset + 2]];
  };
  return { width, height, getColor };
}

/** Returns the frame as a player shows it. */
export async function decodeFrame(bytes, timeSec = 0) {
  const frameArguments = ['-i', 'video', '-ss', timeSec, '-frames:v', 1];
  const options = ['-sws_flags', 'accurate_rnd+full_chroma_int', '-pix_fmt', 'rgb24'];
  return decodePicture(
    await generateFile('frame.png', [...frameArguments, ...options], { video: bytes }),
  );
}

/** Returns the mean luma of `columnCount` vertical strips, for every stored frame. */
export async function decodeLumaRows(bytes, columnCount = 1) {
  const filter = `extractplanes=y,scale=${columnCount}:1:flags=area:in_range=pc:out_range=pc`;
  const values = await generateFile(
    'luma.raw',
    ['-i', 'video', '-vf', filter, '-vsync', 'passthrough', '-f', 'rawvideo'],
    { video: bytes },
  );
  return Array.from({ length: values.length / columnCount }, (_value, index) => [
    ...values.subarray(index * columnCount, (index + 1) * columnCount),
  ]);
}

/** Returns the first channel's samples from -1 to 1. */
export async function decodeSamples(bytes) {
  const values = await generateFile(
    'audio.raw',
    ['-i', 'media', '-af', 'pan=mono|c0=c0', '-ar', SAMPLE_RATE, '-f', 'f32le'],
    { media: bytes },
  );
  return new Float32Array(new Uint8Array(values).buffer);
}

export function isSimilarColor(actual, expected, tolerance = COLOR_TOLERANCE) {
  return actual.every((value, channel) => Math.abs(value - expected[channel]) <= tolerance);
}

const listQuadrantCenters = ({ left, top, width, height }) => ({
  topLeft: [left + width * 0.25, top + height * 0.25],
  topRight: [left + width * 0.75, top + height * 0.25],
  bottomLeft: [left + width * 0.25, top + height * 0.75],
  bottomRight: [left + width * 0.75, top + height * 0.75],
});

/** Returns whether the generated test picture fills the frame, neither turned nor mirrored. */
export function isPictureUpright(picture) {
  return Object.entries(listQuadrantCenters({ ...picture, left: 0, top: 0 })).every(
    ([name, center]) => isSimilarColor(picture.getColor(...center), QUADRANT_COLORS[name]),
  );
}

/** Returns the bounds of the generated logo's main color, or null when the picture has none. */
export function findLogoBounds({ width, height, getColor }) {
  const edges = { left: width, top: height, right: -1, bottom: -1 };
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (isSimilarColor(getColor(x, y), LOGO_COLORS.rest)) {
        edges.left = Math.min(edges.left, x);
        edges.top = Math.min(edges.top, y);
        edges.right = Math.max(edges.right, x);
        edges.bottom = y;
      }
    }
  }
  const { left, top, right, bottom } = edges;
  return right < 0 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Returns the generated logo's `{ corner, isUpright }`, or null. A stretched logo is not upright. */
export function describeLogo(picture) {
  const bounds = findLogoBounds(picture);
  if (!bounds) {
    return null;
  }
  const markerColor = picture.getColor(...listQuadrantCenters(bounds).topLeft);
  const hasItsRatio = Math.abs(bounds.width / bounds.height - 2) < 0.3;
  const row = bounds.top > picture.height / 2 ? 'bottom' : 'top';
  const column = bounds.left > picture.width / 2 ? 'Right' : 'Left';
  return {
    corner: row + column,
    isUpright: hasItsRatio && isSimilarColor(markerColor, LOGO_COLORS.topLeft),
  };
}

export const UPRIGHT_LOGO = { corner: 'bottomRight', isUpright: true };
