// Channel (CHS) and group (GRP) definitions. Only channels that can fill a role are decoded.
import { readString } from '../../byte-source.js';
import { COLUMN_NAMES } from '../../text/table.js';
import { findChannelRole, normalizeName } from '../../trace/channel-roles.js';
import { appendNumber, createNumberList } from '../../trace/number-list.js';
import { createHandler, encodeTag, scanPayload } from './scanner.js';

const [CHS, GRP] = ['CHS', 'GRP'].map(encodeTag);
const DEFINITION_BYTES = 73;
const MAX_DECODED_CHANNEL_COUNT = 24;
// Faster channels are thinned to this interval, which is still above any GNSS rate.
const MIN_BURST_INTERVAL_MS = 10;
const UNITS_BY_CODE = {
  1: '%',
  3: 'g',
  14: 'bar',
  15: 'rpm',
  16: 'kmh',
  17: 'c',
  20: 'kmh',
  27: 'a',
  28: '%',
  33: '%',
};
const INT32_ENCODINGS = [0, 3, 8, 12, 22, 24, 26, 27, 31, 32, 33, 37, 38, 39];
const HALF_FLOAT_SCALES = Float64Array.from({ length: 32 }, (_, exponent) =>
  exponent === 31 ? NaN : 2 ** (Math.max(exponent, 1) - 25),
);

function decodeHalfFloat(view, offset) {
  const bits = view.getUint16(offset, true);
  const exponent = (bits >> 10) & 0x1f;
  const magnitude = ((bits & 0x3ff) + (exponent === 0 ? 0 : 1024)) * HALF_FLOAT_SCALES[exponent];
  return bits & 0x8000 ? -magnitude : magnitude;
}

function decodeGearCharacter(view, offset) {
  const code = view.getUint16(offset, true);
  if (code === 'N'.charCodeAt(0)) {
    return 0;
  }
  return code >= 0x31 && code <= 0x39 ? code - 0x30 : code;
}

function decodeGearBits(view, offset) {
  const bits = view.getUint32(offset, true);
  return bits & 0x80000 ? 0 : (bits >> 16) & 7;
}

const INT16 = { width: 2, decode: (view, offset) => view.getInt16(offset, true) };
const INT32 = { width: 4, decode: (view, offset) => view.getInt32(offset, true) };
const GEAR_BITS = { width: 4, decode: decodeGearBits };
const ENCODINGS_BY_CODE = {
  ...Object.fromEntries(INT32_ENCODINGS.map((code) => [code, INT32])),
  1: { width: 2, decode: (view, offset) => view.getUint16(offset, true) },
  4: INT16,
  6: { width: 4, decode: (view, offset) => view.getFloat32(offset, true) },
  11: INT16,
  13: { width: 1, decode: (view, offset) => view.getUint8(offset) },
  15: { width: 2, decode: decodeGearCharacter },
  20: { width: 2, decode: decodeHalfFloat },
};

export const isSpeedChannel = ({ name, unit }) =>
  unit === 'kmh' && COLUMN_NAMES.speed.some((pattern) => pattern.test(name));

/** `decodedIndexes` holds the channels to decode. It grows as definitions name useful ones. */
export function createDefinitions(decodedIndexes) {
  return {
    channels: [],
    groups: [],
    decodedIndexes,
    hasSkippedSamples: false,
    lastConfiguration: new Uint8Array(0),
  };
}

function startDecoding(channel, encodingCode) {
  const isBitField = /^(calculated|precalc)gear$/.test(channel.name);
  const { width, decode } = (isBitField ? GEAR_BITS : ENCODINGS_BY_CODE[encodingCode]) ?? {};
  if (width <= channel.size) {
    const { times, values } = channel.series;
    channel.readValues = (view, offset, timecode) => {
      appendNumber(times, timecode);
      appendNumber(values, decode(view, offset));
    };
  }
}

/** A repeated definition renames the channel, and keeps its layout and its samples. */
function defineChannel(definitions, bytes, view, start) {
  const { channels, decodedIndexes } = definitions;
  const index = view.getUint16(start, true);
  const isNew = channels[index] === undefined;
  const periodMs = Math.floor(view.getUint32(start + 64, true) / 1000);
  channels[index] ??= {
    size: bytes[start + 72],
    readValues: null,
    periodMs,
    burstStride: Math.ceil(MIN_BURST_INTERVAL_MS / Math.max(periodMs, 1)),
    index,
    name: '',
    unit: '',
    series: null,
  };
  const channel = channels[index];
  channel.name = normalizeName(readString(bytes, start + 32, 24));
  channel.unit = UNITS_BY_CODE[bytes[start + 12] & 0x7f] ?? '';

  const isUseful = findChannelRole(channel) || isSpeedChannel(channel);
  if (isUseful && !decodedIndexes.has(index) && decodedIndexes.size < MAX_DECODED_CHANNEL_COUNT) {
    decodedIndexes.add(index);
    definitions.hasSkippedSamples ||= !isNew;
  }
  if (isNew && decodedIndexes.has(index)) {
    channel.series = { times: createNumberList(), values: createNumberList(Float32Array) };
    startDecoding(channel, bytes[start + 20]);
  }
}

/** Members without a definition take no space. */
function createGroup(channels, view, start, end) {
  const decodedMembers = [];
  const membersEnd = Math.min(end - 1, start + 4 + 2 * view.getUint16(start + 2, true));
  let size = 0;
  for (let offset = start + 4; offset < membersEnd; offset += 2) {
    const channel = channels[view.getUint16(offset, true)];
    if (channel?.readValues && decodedMembers.length < MAX_DECODED_CHANNEL_COUNT) {
      decodedMembers.push({ readValues: channel.readValues, valueOffset: size });
    }
    size += channel?.size ?? 0;
  }
  const readValues = (sampleView, offset, timecode) => {
    for (let index = 0; index < decodedMembers.length; index += 1) {
      const member = decodedMembers[index];
      member.readValues(sampleView, offset + member.valueOffset, timecode);
    }
  };
  return { size, readValues: decodedMembers.length > 0 ? readValues : null };
}

function areBytesEqual(first, second) {
  let offset = first.length === second.length ? 0 : -1;
  while (offset >= 0 && offset < first.length && first[offset] === second[offset]) {
    offset += 1;
  }
  return offset === first.length;
}

/** Reads a CNF payload. Loggers repeat it up to hundreds of times, mostly unchanged. */
export function readConfiguration(definitions, payload) {
  if (areBytesEqual(payload, definitions.lastConfiguration)) {
    return;
  }
  definitions.lastConfiguration = payload;
  const groupPayloads = [];
  const readTag = (tag, bytes, view, start, end) => {
    if (tag === CHS && end - start >= DEFINITION_BYTES) {
      defineChannel(definitions, bytes, view, start);
    } else if (tag === GRP && end - start >= 4) {
      groupPayloads.push({ view, start, end });
    }
  };
  scanPayload(createHandler(readTag), payload);
  for (const { view, start, end } of groupPayloads) {
    const index = view.getUint16(start, true);
    definitions.groups[index] ??= createGroup(definitions.channels, view, start, end);
  }
}
