// MoTeC LD: a linked list of channels, each a block of samples at its own rate, little-endian.
import { DomainError } from '../../errors/index.js';
import { createDataView, readString } from '../byte-source.js';
import { COLUMN_NAMES, findColumn } from '../text/table.js';
import { buildLog } from '../trace/build-log.js';
import { listRoleCandidates, normalizeName } from '../trace/channel-roles.js';
import { assertSampleCount } from '../trace/number-list.js';
import { removeRepeatedFixes } from '../trace/select-rows.js';
import { findSpeedFactor } from '../trace/speed.js';
import {
  assertLapCount,
  MAX_CROSSING_DELAY_MS,
  positionReportedLaps,
} from '../trace/stated-laps.js';

const FILE_HEADER_BYTES = 414;
const CHANNEL_RECORD_BYTES = 84;
const MAX_CHANNEL_COUNT = 5000;
const FLOAT_TYPE = 7;
const MAX_RATE_HZ = 100;
const SAMPLES_PER_STEP = 32_768;

export const isMotecLd = (bytes) =>
  bytes.length >= FILE_HEADER_BYTES && createDataView(bytes).getUint32(0, true) === 0x40;

function chooseDecoder(type, width) {
  if (width === 4) {
    return type === FLOAT_TYPE
      ? (view, offset) => view.getFloat32(offset, true)
      : (view, offset) => view.getInt32(offset, true);
  }
  return width === 2 && type !== FLOAT_TYPE ? (view, offset) => view.getInt16(offset, true) : null;
}

function readChannelRecord(source, bytes, index) {
  const view = createDataView(bytes);
  const [shift, multiplier, divisor, exponent] = [24, 26, 28, 30].map((offset) =>
    view.getInt16(offset, true),
  );
  const dataOffset = view.getUint32(8, true);
  const width = view.getUint16(20, true);
  const storedCount = Math.floor((source.sizeBytes - dataOffset) / width);
  return {
    index,
    name: normalizeName(readString(bytes, 32, 32)),
    // Some writers put the unit in the short name.
    unit: normalizeName(readString(bytes, 72, 12) || readString(bytes, 64, 8)),
    source: '',
    nextOffset: view.getUint32(4, true),
    dataOffset,
    width,
    count: Math.min(view.getUint32(12, true), storedCount),
    rateHz: view.getUint16(22, true),
    decode: chooseDecoder(view.getUint16(18, true), width),
    scale: multiplier / divisor / 10 ** exponent,
    shift,
  };
}

function listChannels(source, firstOffset) {
  const channels = [];
  let offset = firstOffset;
  while (offset > 0 && offset + CHANNEL_RECORD_BYTES <= source.sizeBytes) {
    if (channels.length === MAX_CHANNEL_COUNT) {
      throw new DomainError(
        'damaged_file',
        `the channel list exceeds ${MAX_CHANNEL_COUNT} records`,
      );
    }
    const bytes = source.readRange(offset, CHANNEL_RECORD_BYTES);
    channels.push(readChannelRecord(source, bytes, channels.length));
    offset = channels.at(-1).nextOffset;
  }
  return channels.filter(({ decode, rateHz, count }) => decode && rateHz > 0 && count > 0);
}

function createTimes({ count, rateHz }) {
  const stride = Math.ceil(rateHz / MAX_RATE_HZ);
  const length = Math.ceil(count / stride);
  assertSampleCount(length);
  return new Float64Array(length).map((_, index) => Math.round((index * stride * 1000) / rateHz));
}

/** Returns the channel's nearest sample for each of `times`, and NaN after its end. */
function* readValues(source, channel, times, ArrayType = Float32Array) {
  const { dataOffset, width, count, rateHz, decode, scale, shift } = channel;
  const values = new ArrayType(times.length).fill(NaN);
  let view;
  let firstSample = -Infinity;
  for (let index = 0; index < times.length; index += 1) {
    const sample = Math.round((times[index] * rateHz) / 1000);
    if (sample >= count) {
      break;
    }
    if (sample >= firstSample + SAMPLES_PER_STEP) {
      firstSample = sample;
      view = createDataView(
        source.readRange(dataOffset + sample * width, SAMPLES_PER_STEP * width),
      );
      yield;
    }
    values[index] = decode(view, (sample - firstSample) * width) * scale + shift;
  }
  return values;
}

/** Lap Time holds the last completed lap in seconds. Only Lap Number shows two equal laps apart. */
function* readStatedLaps(source, lapTime, lapNumber) {
  const times = createTimes(lapTime);
  const lapSeconds = yield* readValues(source, lapTime, times, Float64Array);
  const lapNumbers = lapNumber && (yield* readValues(source, lapNumber, times));
  const reports = [];
  for (let index = 1; index < times.length; index += 1) {
    const durationMs = Math.round(lapSeconds[index] * 1000);
    const elapsedMs = times[index] - reports.at(-1)?.reportedAtMs;
    const isRepeated =
      lapNumbers?.[index] > lapNumbers?.[index - 1] &&
      Math.abs(elapsedMs - durationMs) <= MAX_CROSSING_DELAY_MS;
    const isChanged = lapSeconds[index] !== lapSeconds[index - 1];
    if (isChanged && elapsedMs <= MAX_CROSSING_DELAY_MS) {
      // The lap number rose just before this time arrived.
      reports.pop();
    }
    if (durationMs > 0 && (isChanged || isRepeated)) {
      assertLapCount(reports.length);
      reports.push({ reportedAtMs: times[index], durationMs });
    }
  }
  return positionReportedLaps(reports);
}

export function* parseMotecLd({ source }) {
  const header = source.readRange(0, FILE_HEADER_BYTES);
  const records = listChannels(source, createDataView(header).getUint32(8, true));
  const latitude = findColumn(records, COLUMN_NAMES.latitude);
  const longitude = latitude && findColumn(records, COLUMN_NAMES.longitude);
  const speed = findColumn(records, COLUMN_NAMES.speed);
  const lapTime = findColumn(records, [/^laptime$/]);
  const lapNumber = findColumn(records, COLUMN_NAMES.lap);
  if (!longitude && !speed) {
    const details = { column: 'position or speed' };
    throw new DomainError('missing_column', 'no channel holds a position or a speed', details);
  }

  const times = createTimes(longitude ?? speed);
  const channels = [];
  for (const candidate of listRoleCandidates(records)) {
    const channelTimes = createTimes(candidate);
    const values = yield* readValues(source, candidate, channelTimes);
    channels.push({ role: candidate.role, times: channelTimes, values });
  }
  const rows = {
    times,
    latitudes: longitude && (yield* readValues(source, latitude, times, Float64Array)),
    longitudes: longitude && (yield* readValues(source, longitude, times, Float64Array)),
    speeds: speed && (yield* readValues(source, speed, times)),
    speedFactor: speed && findSpeedFactor(speed.unit),
    channels,
    statedLaps: lapTime && (yield* readStatedLaps(source, lapTime, lapNumber)),
    driverName: readString(header, 158, 64),
    vehicleName: readString(header, 222, 64),
    trackName: readString(header, 350, 64),
  };
  if (longitude) {
    removeRepeatedFixes(rows);
  }
  return yield* buildLog(rows);
}
