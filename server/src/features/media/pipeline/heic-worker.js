// Converts the HEIC file at `workerData` to an upright, visually lossless JPEG for sharp, whose
// prebuilt binary reads HEIC metadata but not its pixels.
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';

const START_MARKER_LENGTH = 2;
// The APP2 marker, a length to fill in, the identifier, and "chunk 1 of 1".
const ICC_SEGMENT_HEADER = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');

/** sharp cannot assign a profile to raw pixels, and an iPhone's Display P3 would look dull. */
function embedIccProfile(jpeg, profile) {
  const segment = Buffer.concat([ICC_SEGMENT_HEADER, profile]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([
    jpeg.subarray(0, START_MARKER_LENGTH),
    segment,
    jpeg.subarray(START_MARKER_LENGTH),
  ]);
}

const buffer = await readFile(workerData);
const { icc } = await sharp(buffer).metadata();
const { width, height, data } = await decodeHeic({ buffer });
const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
  .flatten({ background: 'white' })
  .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
  .toBuffer();
parentPort.postMessage(icc ? embedIccProfile(jpeg, icc) : jpeg);
