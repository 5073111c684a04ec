// An XRK file is a sequence of tagged messages (`<h…>`) and sample messages (`(…)`), little-endian.
// Healthy files hold fragments of overwritten messages, so the scanner advances by one byte
// wherever no valid message starts.
import { DomainError } from '../../../errors/index.js';
import { concatenateBytes, createDataView } from '../../byte-source.js';

const [OPEN_ANGLE, CLOSE_ANGLE, OPEN_PAREN, CLOSE_PAREN] = [0x3c, 0x3e, 0x28, 0x29];
const [TAGGED, SINGLE, GROUP, BURST, EXPANSION] = Array.from('hSGMc', (letter) =>
  letter.charCodeAt(0),
);
const HEADER_BYTES = 12;
const FOOTER_BYTES = 8;
const MAX_MESSAGE_BYTES = 1024 * 1024;
// Bounds the time that overlapping messages with wrong checksums can take.
const MAX_REJECTED_BYTES = 64 * 1024 * 1024;
const INVALID = 0;

export const isXrk = (bytes) =>
  bytes[0] === OPEN_ANGLE && bytes[1] === TAGGED && bytes[11] === CLOSE_ANGLE;

/** Three-letter tags are padded with NUL or with a space. */
function normalizeTag(tag) {
  return tag >>> 24 === 0x20 ? tag & 0xffffff : tag;
}

export function encodeTag(name) {
  return Array.from(name).reduce(
    (tag, letter, index) => tag | (letter.charCodeAt(0) << (8 * index)),
    0,
  );
}

function hasValidChecksum(bytes, view, start, end) {
  let sum = 0;
  for (let offset = start; offset < end; offset += 1) {
    sum += bytes[offset];
  }
  return (sum & 0xffff) === view.getUint16(end + 5, true);
}

// Each read function returns the message's length, which can reach past the buffer, or INVALID.

function readTaggedMessage(handler, bytes, view, offset) {
  const payloadLength = view.getUint32(offset + 6, true);
  if (bytes[offset + 11] !== CLOSE_ANGLE || payloadLength > MAX_MESSAGE_BYTES) {
    return INVALID;
  }
  const length = HEADER_BYTES + payloadLength + FOOTER_BYTES;
  if (offset + length > bytes.length) {
    return length;
  }
  const tag = view.getInt32(offset + 2, true);
  const start = offset + HEADER_BYTES;
  const end = start + payloadLength;
  if (bytes[end] !== OPEN_ANGLE || bytes[end + 7] !== CLOSE_ANGLE) {
    return INVALID;
  }
  if (view.getInt32(end + 1, true) !== tag || !hasValidChecksum(bytes, view, start, end)) {
    handler.rejectedBytes += payloadLength;
    if (handler.rejectedBytes > MAX_REJECTED_BYTES) {
      throw new DomainError('damaged_file', `${handler.rejectedBytes} bytes fail their checksum`);
    }
    return INVALID;
  }
  handler.readTag(normalizeTag(tag), bytes, view, start, end);
  return length;
}

/** `(S` holds one value of a channel, and `(G` one value of each member of a group. */
function readRecordMessage(layout, bytes, view, offset) {
  if (layout === undefined) {
    return INVALID;
  }
  const length = 9 + layout.size;
  if (offset + length > bytes.length) {
    return length;
  }
  if (bytes[offset + length - 1] !== CLOSE_PAREN) {
    return INVALID;
  }
  if (layout.readValues !== null) {
    layout.readValues(view, offset + 8, view.getInt32(offset + 2, true));
  }
  return length;
}

function readBurstMessage(channel, bytes, view, offset) {
  const count = view.getUint16(offset + 8, true);
  const length = channel === undefined ? INVALID : 11 + count * channel.size;
  if (length === INVALID || length > MAX_MESSAGE_BYTES) {
    return INVALID;
  }
  if (offset + length > bytes.length) {
    return length;
  }
  if (bytes[offset + length - 1] !== CLOSE_PAREN) {
    return INVALID;
  }
  const { readValues, periodMs, burstStride, size } = channel;
  if (readValues !== null && periodMs > 0) {
    const timecode = view.getInt32(offset + 2, true);
    for (let index = 0; index < count; index += burstStride) {
      readValues(view, offset + 10 + index * size, timecode + index * periodMs);
    }
  }
  return length;
}

/** The long and short variants carry only damper and accelerometer channels, and are skipped. */
function readExpansionMessage(channels, bytes, view, offset) {
  const variant = bytes[offset + 5] === 0x84 ? (bytes[offset + 2] << 8) | bytes[offset + 6] : 0;
  const channel = variant === 0x0006 ? channels[view.getUint16(offset + 3, true) >> 3] : undefined;
  let length = channel === undefined ? INVALID : 12 + channel.size;
  if (variant === 0x0008 || variant === 0x0102) {
    length = variant === 0x0008 ? 16 : 10;
  }
  if (length === INVALID || offset + length > bytes.length) {
    return length;
  }
  if (bytes[offset + length - 1] !== CLOSE_PAREN) {
    return INVALID;
  }
  if (channel !== undefined && channel.readValues !== null) {
    channel.readValues(view, offset + 11, view.getInt32(offset + 7, true));
  }
  return length;
}

/** Returns the offset of the first message that continues after `bytes`. */
function scanBuffer(handler, bytes, isFinal) {
  const { channels, groups } = handler;
  const view = createDataView(bytes);
  const lastHeaderOffset = bytes.length - HEADER_BYTES;
  let offset = 0;
  while (offset <= lastHeaderOffset) {
    const opcode = bytes[offset + 1];
    let length = INVALID;
    if (bytes[offset] === OPEN_PAREN) {
      const index = bytes[offset + 6] | (bytes[offset + 7] << 8);
      if (opcode === SINGLE || opcode === GROUP) {
        const layout = opcode === SINGLE ? channels[index] : groups[index];
        length = readRecordMessage(layout, bytes, view, offset);
      } else if (opcode === BURST) {
        length = readBurstMessage(channels[index], bytes, view, offset);
      } else if (opcode === EXPANSION) {
        length = readExpansionMessage(channels, bytes, view, offset);
      }
    } else if (bytes[offset] === OPEN_ANGLE && opcode === TAGGED) {
      length = readTaggedMessage(handler, bytes, view, offset);
    }
    const isCut = offset + length > bytes.length;
    if (isCut && !isFinal) {
      break;
    }
    offset += length === INVALID || isCut ? 1 : length;
  }
  return offset;
}

/**
 * `channels` and `groups` hold `{ size, readValues }` by index, and `readTag(tag, bytes, view,
 * start, end)` receives the payload of each valid tagged message.
 */
export function createHandler(readTag, { channels = [], groups = [] } = {}) {
  return { channels, groups, readTag, rejectedBytes: 0 };
}

export function scanPayload(handler, bytes) {
  scanBuffer(handler, bytes, true);
}

export function* scanChunks(handler, chunks) {
  let remainder = new Uint8Array(0);
  for (const chunk of chunks) {
    const bytes = concatenateBytes(remainder, chunk);
    remainder = bytes.subarray(scanBuffer(handler, bytes, false));
    yield;
  }
  // The padding lets the scanner read a last message that is shorter than a header.
  scanPayload(handler, concatenateBytes(remainder, new Uint8Array(HEADER_BYTES)));
}
