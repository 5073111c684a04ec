// Reads what the fakes check in an uploaded file, without keeping the file.
import { createHash } from 'node:crypto';
import sharp from 'sharp';

const MAX_HEAD_BYTES = 8 * 1024 * 1024;
const BOX_HEADER_BYTES = 8;
const CONTAINER_BOX_TYPES = ['moov', 'trak', 'edts'];

/** Lists the MP4 boxes in file order, with the children of the containers that the fakes read. */
function listBoxes(bytes) {
  const boxes = [];
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= bytes.length) {
    const size = bytes.readUInt32BE(offset);
    const type = bytes.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES);
    const content = bytes.subarray(offset + BOX_HEADER_BYTES, offset + size);
    boxes.push(
      { type, content },
      ...(CONTAINER_BOX_TYPES.includes(type) ? listBoxes(content) : []),
    );
    offset = size < BOX_HEADER_BYTES ? bytes.length : offset + size;
  }
  return boxes;
}

function readDurationSec(movieHeader) {
  return movieHeader[0] === 1
    ? Number(movieHeader.readBigUInt64BE(24)) / movieHeader.readUInt32BE(20)
    : movieHeader.readUInt32BE(16) / movieHeader.readUInt32BE(12);
}

/** A track header ends with width and height as 16.16 fixed-point numbers. Audio has zeros. */
const readTrackSize = ({ content }) => ({
  width: content.readUInt16BE(content.length - 8),
  height: content.readUInt16BE(content.length - 4),
});

function inspectVideo(head) {
  const boxes = listBoxes(head);
  const types = boxes.map(({ type }) => type);
  const movieHeader = boxes.find(({ type }) => type === 'mvhd');
  const trackSizes = boxes.filter(({ type }) => type === 'tkhd').map(readTrackSize);
  return {
    isMp4: types[0] === 'ftyp',
    isMoovFirst: types.find((type) => type === 'moov' || type === 'mdat') === 'moov',
    hasEditList: types.includes('elst'),
    durationSec: movieHeader && readDurationSec(movieHeader.content),
    ...trackSizes.find(({ width }) => width > 0),
  };
}

/** Receives a video in order. `finish` returns its hash, size and properties. */
export function createVideoReceiver() {
  const hash = createHash('sha256');
  let head = Buffer.alloc(0);
  const receiver = {
    receivedBytes: 0,
    append(bytes) {
      hash.update(bytes);
      head = Buffer.concat([head, bytes.subarray(0, MAX_HEAD_BYTES - head.length)]);
      receiver.receivedBytes += bytes.length;
    },
    finish() {
      const properties = inspectVideo(head);
      head = undefined;
      const sizeBytes = receiver.receivedBytes;
      return { kind: 'video', sha256: hash.digest('hex'), sizeBytes, ...properties };
    },
  };
  return receiver;
}

export function describeVideo(bytes) {
  const receiver = createVideoReceiver();
  receiver.append(bytes);
  return receiver.finish();
}

export async function describeImage(bytes) {
  const readMetadata = async () => sharp(bytes).metadata();
  const { format, width, height } = await readMetadata().catch(() => ({}));
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { kind: 'image', sha256, sizeBytes: bytes.length, format, width, height };
}

export const isOwnUrl = (state, url) => String(url).startsWith(`${state.publicUrl}/`);

/** Returns the file's bytes, or undefined. It follows no redirect and asks only the dev server. */
export async function downloadFile(state, url) {
  if (!isOwnUrl(state, url)) {
    return undefined;
  }
  const response = await fetch(url, { redirect: 'manual' });
  const bytes = Buffer.from(await response.arrayBuffer());
  return response.status === 200 ? bytes : undefined;
}
