import { createInputArguments } from './ffmpeg.js';

export const SAMPLE_RATE = 48_000;
const BYTES_PER_VALUE = 2;

function createTrackFilter({ streamIndex, channelCount }, { zeroSec, outputChannelCount }) {
  const filters = [
    `asetpts=PTS-(${zeroSec})/TB`,
    // Fills gaps and a late start with silence, so that a sample's index is its time.
    `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.01:first_pts=0`,
  ];
  if (channelCount !== outputChannelCount) {
    // The default conversion would lower a mono track by 3 dB.
    filters.push(channelCount === 1 ? 'pan=stereo|c0=c0|c1=c0' : 'aformat=channel_layouts=stereo');
  }
  return `[0:${streamIndex}]${filters.join(',')}[track${streamIndex}]`;
}

function createDecoderArguments({ path, probe }, { startSec, sampleCount, channelCount }) {
  const { audioTracks } = probe;
  const trackOptions = { zeroSec: probe.startSec + startSec, outputChannelCount: channelCount };
  const trackLabels = audioTracks.map((track) => `[track${track.streamIndex}]`).join('');
  const mixFilter = audioTracks.length > 1 ? `amix=inputs=${audioTracks.length}:normalize=0,` : '';
  const graph = [
    ...audioTracks.map((track) => createTrackFilter(track, trackOptions)),
    `${trackLabels}${mixFilter}atrim=end_sample=${sampleCount}[out]`,
  ];
  // The extra second lets the decoder settle before the first sample that is used.
  const seekSec = startSec - probe.seekMarginSec - 1;
  return [
    '-copyts',
    ...(seekSec > 0 ? ['-noaccurate_seek', '-ss', seekSec] : []),
    ...createInputArguments(path),
    ...['-filter_complex', graph.join(';'), '-map', '[out]'],
    ...['-ac', channelCount, '-flush_packets', 0, '-f', 's16le', 'pipe:1'],
  ];
}

/**
 * Yields exactly `sampleCount` samples of the file's mixed tracks from `startSec`, as interleaved
 * Int16Arrays. Missing audio is silence. `channelCount` is 2, or that of the file's only track.
 */
export async function* decodeAudio(ffmpeg, file, range, options) {
  const { sampleCount, channelCount } = range;
  const bytesPerSample = channelCount * BYTES_PER_VALUE;
  let remainingCount = sampleCount;

  if (file.probe.audioTracks.length > 0) {
    let pendingBytes = Buffer.alloc(0);
    for await (const chunk of ffmpeg.readOutput(createDecoderArguments(file, range), options)) {
      const bytes = Buffer.concat([pendingBytes, chunk]);
      const count = Math.min(remainingCount, Math.floor(bytes.length / bytesPerSample));
      pendingBytes = bytes.subarray(count * bytesPerSample);
      remainingCount -= count;
      yield new Int16Array(bytes.buffer, bytes.byteOffset, count * channelCount);
    }
  }
  for (; remainingCount > 0; remainingCount -= SAMPLE_RATE) {
    yield new Int16Array(Math.min(remainingCount, SAMPLE_RATE) * channelCount);
  }
}
