import { floorToEven } from '@outlap/domain/media';
import { createInputArguments } from './ffmpeg.js';
import { MediaError } from './media-error.js';

const STANDARD_FRAME_RATES = [
  [24000, 1001],
  [24, 1],
  [25, 1],
  [30000, 1001],
  [30, 1],
  [50, 1],
  [60000, 1001],
  [60, 1],
].map(([numerator, denominator]) => ({ numerator, denominator }));

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt'];
const MAX_VIDEO_SIDE = 8192;
const MAX_SD_HEIGHT = 576;
// Audio that outlasts the picture by less than this is encoder padding.
const MAX_AUDIO_OVERHANG_SEC = 0.5;
const STREAM_END_TOLERANCE_SEC = 0.1;
const FILE_END_TOLERANCE_SEC = 0.5;

/** Parses `30000/1001` or `64:45`. Returns undefined for an unknown value such as `0/0`. */
function parseRatio(text = '') {
  const [numerator, denominator] = text.split(/[/:]/).map(Number);
  return numerator > 0 && denominator > 0 ? numerator / denominator : undefined;
}

/** Phones state 120 or 240 as the base rate of a 30 fps clip, so it counts only near the average. */
export function chooseFrameRate(stream) {
  const baseRate = parseRatio(stream.r_frame_rate) ?? 30;
  const averageRate = parseRatio(stream.avg_frame_rate) ?? baseRate;
  const rate = baseRate <= 61 && baseRate <= 1.5 * averageRate ? baseRate : averageRate;
  const getDistance = ({ numerator, denominator }) => Math.abs(numerator / denominator - rate);
  return STANDARD_FRAME_RATES.toSorted((a, b) => getDistance(a) - getDistance(b))[0];
}

async function readHeader(ffmpeg, filePath, options) {
  const probeArguments = ['-show_format', '-show_streams', '-of', 'json'];
  const lines = ffmpeg.readProbeLines(
    [...probeArguments, ...createInputArguments(filePath)],
    options,
  );
  let json = '';
  for await (const line of lines) {
    json += line;
  }
  return JSON.parse(json);
}

/** Measures each stream from its packets, because a header may state no duration or a wrong one. */
async function measureStreams(ffmpeg, filePath, options) {
  const entries = 'packet=stream_index,pts_time,dts_time,duration_time,flags';
  const probeArguments = ['-show_entries', entries, '-of', 'csv=p=0'];
  const lines = ffmpeg.readProbeLines(
    [...probeArguments, ...createInputArguments(filePath)],
    options,
  );
  const measurements = {};
  for await (const line of lines) {
    const [streamIndex, pts, dts, duration, flags] = line.split(',');
    const timeSec = Number(pts === 'N/A' ? dts : pts);
    if (!flags || Number.isNaN(timeSec)) {
      continue;
    }
    measurements[streamIndex] ??= {
      packetCount: 0,
      lastPacketSec: timeSec,
      endSec: timeSec,
      keyframeSec: timeSec,
      maxGopSec: 0,
    };
    const measurement = measurements[streamIndex];
    measurement.packetCount += 1;
    measurement.maxGopSec = Math.max(measurement.maxGopSec, timeSec - measurement.keyframeSec);
    if (flags.includes('K')) {
      measurement.keyframeSec = timeSec;
    }
    // An edit list marks the packets that it hides as discarded.
    if (!flags.includes('D')) {
      measurement.lastPacketSec = Math.max(measurement.lastPacketSec, timeSec);
      measurement.endSec = Math.max(measurement.endSec, timeSec + (Number(duration) || 0));
    }
  }
  return measurements;
}

function getDeclaredEndSec({ start_time: startTime, duration }) {
  return (Number(startTime) || 0) + Number(duration);
}

/** ffmpeg reads a truncated file without an error, and would freeze the missing frames. */
function isTruncated(container, format, streams) {
  if (container === 'matroska') {
    const endSec = Math.max(...streams.map((stream) => stream.endSec));
    return endSec < Number(format.duration) - FILE_END_TOLERANCE_SEC;
  }
  return streams.some(
    (stream) =>
      stream.packetCount < Number(stream.nb_frames) &&
      stream.endSec < getDeclaredEndSec(stream) - STREAM_END_TOLERANCE_SEC,
  );
}

function describeVideo(stream) {
  const displayMatrix = stream.side_data_list?.find((data) => 'rotation' in data);
  const pixelRatio = parseRatio(stream.sample_aspect_ratio) ?? 1;
  const storedWidth = floorToEven(Math.round(stream.width * Math.max(pixelRatio, 1)));
  const storedHeight = floorToEven(Math.round(stream.height / Math.min(pixelRatio, 1)));
  if (Math.max(storedWidth, storedHeight) > MAX_VIDEO_SIDE) {
    const message = `frame ${storedWidth}x${storedHeight} exceeds ${MAX_VIDEO_SIDE} pixels a side`;
    throw new MediaError('video_too_large', message);
  }
  const isSideways = Math.abs(displayMatrix?.rotation ?? 0) % 180 === 90;
  const hdrTransfer = HDR_TRANSFERS.find((name) => name === stream.color_transfer) ?? null;
  const isInterlaced = INTERLACED_FIELD_ORDERS.includes(stream.field_order);
  const isUntagged = (stream.color_space ?? 'unknown') === 'unknown';

  return {
    streamIndex: stream.index,
    width: isSideways ? storedHeight : storedWidth,
    height: isSideways ? storedWidth : storedHeight,
    frameRate: chooseFrameRate(stream),
    packetCount: stream.packetCount,
    hdrTransfer,
    isInterlaced,
    hasDisplayMatrix: Boolean(displayMatrix),
    // Players read an untagged HD picture as BT.709, where ffmpeg would assume BT.601.
    colorMatrix: isUntagged && stream.height > MAX_SD_HEIGHT ? 'bt709' : 'auto',
    isCopyable:
      stream.codec_name === 'h264' &&
      stream.pix_fmt === 'yuv420p' &&
      stream.color_range !== 'pc' &&
      pixelRatio === 1 &&
      !(displayMatrix || hdrTransfer || isInterlaced),
  };
}

function isVideoStream(stream) {
  return stream.codec_type === 'video' && !stream.disposition.attached_pic;
}

/** ffprobe knows a track's sample format only when it has a decoder for it. */
function isDecodableAudioStream(stream) {
  const hasDecoder = (stream.sample_fmt ?? 'unknown') !== 'unknown';
  return stream.codec_type === 'audio' && hasDecoder && stream.channels > 0;
}

function measureEndSec(container, videoStream, audioStreams) {
  const getEndSec = (stream) =>
    container === 'mov'
      ? Math.min(stream.endSec, getDeclaredEndSec(stream) || Infinity)
      : stream.endSec;
  const audioEndSec = Math.max(...audioStreams.map(getEndSec));
  if (!videoStream) {
    return audioEndSec;
  }
  const videoEndSec = getEndSec(videoStream);
  return audioEndSec > videoEndSec + MAX_AUDIO_OVERHANG_SEC ? audioEndSec : videoEndSec;
}

/** Describes a video or audio file. Sizes are upright and in square pixels. */
export async function probeRecording(ffmpeg, filePath, options) {
  const [{ format, streams: declaredStreams }, measurements] = await Promise.all([
    readHeader(ffmpeg, filePath, options),
    measureStreams(ffmpeg, filePath, options),
  ]);
  const container = format.format_name.split(',')[0];
  const streams = declaredStreams.map((stream) => ({
    ...stream,
    ...(measurements[stream.index] ?? { packetCount: 0, endSec: 0 }),
  }));
  const videoStream = streams.find(isVideoStream);
  const audioStreams = streams.filter(isDecodableAudioStream);
  const usedStreams = videoStream ? [videoStream, ...audioStreams] : audioStreams;
  if (usedStreams.length === 0 || (videoStream && !videoStream.codec_name)) {
    throw new MediaError('unsupported_media', `${container} file has no decodable stream`);
  }

  const startSec = Number(format.start_time) || 0;
  const durationSec = measureEndSec(container, videoStream, audioStreams) - startSec;
  const hasNoPicture = videoStream && !(videoStream.width > 0 && videoStream.packetCount > 0);
  if (hasNoPicture || !(durationSec > 0) || isTruncated(container, format, usedStreams)) {
    const message = `${container} file holds ${durationSec} s of the declared ${format.duration} s`;
    throw new MediaError('damaged_media', message);
  }

  return {
    kind: videoStream ? 'video' : 'audio',
    container,
    startSec,
    durationMs: durationSec * 1000,
    // A seek in MPEG-TS lands after the keyframe, so it must start a whole GOP earlier.
    seekMarginSec: container === 'mpegts' ? (videoStream?.maxGopSec ?? 0) + 1 : 0.1,
    video: videoStream
      ? { ...describeVideo(videoStream), lastFrameSec: videoStream.lastPacketSec - startSec }
      : null,
    audioTracks: audioStreams
      .filter((stream) => stream.packetCount > 0)
      .map((stream) => ({
        streamIndex: stream.index,
        codec: stream.codec_name,
        channelCount: stream.channels,
      })),
  };
}
