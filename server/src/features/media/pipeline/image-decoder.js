import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { MediaError } from './media-error.js';

const MAX_PIXEL_COUNT = 200_000_000;
const HEADER_BYTE_COUNT = 12;

// sharp also reads SVG, which can name other files, so only these formats ever reach it.
const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF....WEBP/s,
  avif: /^....ftypavif/s,
  heic: /^....ftyp(heic|heix|mif1)/s,
};

// The cache would keep deleted files open.
sharp.cache(false);

async function detectImageFormat(filePath) {
  const file = await open(filePath);
  try {
    const { buffer } = await file.read(Buffer.alloc(HEADER_BYTE_COUNT));
    const header = buffer.toString('latin1');
    return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(header));
  } finally {
    await file.close();
  }
}

/** Runs a decode or encode, whose failures are caused by the picture unless the disk is full. */
export async function runImageOperation(operation) {
  try {
    return await operation();
  } catch (error) {
    const isDiskFull = /No space left on device/.test(error.message);
    throw new MediaError(isDiskFull ? 'storage_full' : 'damaged_media', error.message);
  }
}

/** Returns the picture's format and upright size, or undefined when the file is not a picture. */
export async function probeImage(filePath) {
  const format = await detectImageFormat(filePath);
  if (!format) {
    return undefined;
  }
  const metadata = await runImageOperation(() =>
    sharp(filePath, { limitInputPixels: false }).metadata(),
  );
  const { width, height } = metadata.autoOrient;
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `picture ${width}x${height} exceeds ${MAX_PIXEL_COUNT} pixels`;
    throw new MediaError('image_too_large', message);
  }
  return { kind: 'image', format, width, height };
}

/** The decoder blocks its thread for seconds and never returns its memory, so it gets a thread. */
async function convertHeicToJpeg(filePath) {
  const worker = new Worker(new URL('./heic-worker.js', import.meta.url), { workerData: filePath });
  const [jpegBytes] = await runImageOperation(() => once(worker, 'message'));
  return jpegBytes;
}

/** Returns a sharp pipeline of the upright picture. Its output is sRGB and has no metadata. */
export async function openImage({ path, probe }) {
  const input = probe.format === 'heic' ? await convertHeicToJpeg(path) : path;
  // Some phones write JPEGs that decode with a harmless warning.
  return sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT });
}
