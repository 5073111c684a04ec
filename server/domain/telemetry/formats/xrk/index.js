// AiM XRK. AiM publishes no specification; the layouts follow the findings of the libxrk and
// TrackDataAnalysis projects (both MIT).
import { DomainError } from '../../../errors/index.js';
import { readChunks, readString } from '../../byte-source.js';
import { buildLog } from '../../trace/build-log.js';
import { listRoleCandidates } from '../../trace/channel-roles.js';
import { getNumbers } from '../../trace/number-list.js';
import { removeTimeSpikes } from '../../trace/series.js';
import { createDefinitions, isSpeedChannel, readConfiguration } from './channels.js';
import { createReceiver, getGnssRows, GNSS_RECORD_BYTES, readGnssRecord } from './gnss.js';
import { listLaps, readLapRecord } from './laps.js';
import { createHandler, encodeTag, scanChunks } from './scanner.js';

const [GPS, GPS1, CNF, LAP, TRK, RCR, VEH] = 'GPS GPS1 CNF LAP TRK RCR VEH'
  .split(' ')
  .map(encodeTag);
const TRACK_RECORD_BYTES = 44;
const TRACK_DEGREES_PER_UNIT = 1e-7;

function readTrack(bytes, view, start) {
  const lat = view.getInt32(start + 36, true) * TRACK_DEGREES_PER_UNIT;
  const lon = view.getInt32(start + 40, true) * TRACK_DEGREES_PER_UNIT;
  return {
    trackName: readString(bytes, start, 32),
    gate: lat === 0 && lon === 0 ? null : { lat, lon, headingDeg: null, widthM: null },
  };
}

function* readSession(chunks, decodedIndexes) {
  const definitions = createDefinitions(decodedIndexes);
  const receivers = [createReceiver(), createReceiver()];
  const lapsByNumber = new Map();
  const metadata = {};

  function readTag(tag, bytes, view, start, end) {
    const length = end - start;
    if ((tag === GPS || tag === GPS1) && length >= GNSS_RECORD_BYTES) {
      readGnssRecord(receivers[tag === GPS ? 0 : 1], view, start);
    } else if (tag === CNF) {
      readConfiguration(definitions, bytes.subarray(start, end));
    } else if (tag === LAP) {
      readLapRecord(lapsByNumber, view, start, length);
    } else if (tag === TRK && length >= TRACK_RECORD_BYTES) {
      Object.assign(metadata, readTrack(bytes, view, start));
    } else if (tag === RCR || tag === VEH) {
      metadata[tag === RCR ? 'driverName' : 'vehicleName'] = readString(bytes, start, length);
    }
  }

  yield* scanChunks(createHandler(readTag, definitions), chunks);
  return { definitions, receivers, lapsByNumber, metadata };
}

function listDecodedChannels({ channels }) {
  return channels
    .filter((channel) => channel.series?.times.length > 0)
    .map(({ index, name, unit, series }) => {
      const times = getNumbers(series.times);
      removeTimeSpikes(times);
      return { index, name, unit, times, values: getNumbers(series.values) };
    });
}

/** Without a fix, a vehicle speed channel or else any decoded channel supplies the times. */
function getRowsWithoutGnss(channels) {
  const speedChannel = channels.find(isSpeedChannel);
  const timeChannel = speedChannel ?? channels[0];
  if (!timeChannel) {
    throw new DomainError('no_samples', 'the XRK file has no GNSS fix and no usable channel');
  }
  return { times: timeChannel.times, speeds: speedChannel?.values };
}

/** `createChunks()` returns the XRK stream from its start. */
export function* parseXrkStream(createChunks) {
  const decodedIndexes = new Set();
  let session = yield* readSession(createChunks(), decodedIndexes);
  if (session.definitions.hasSkippedSamples) {
    // A later definition gave a useful name to a channel that was not being decoded.
    session = yield* readSession(createChunks(), decodedIndexes);
  }
  const channels = listDecodedChannels(session.definitions);
  yield;
  // Two receivers are meters apart, so only one is used.
  const receiver = session.receivers.find(({ timecodes }) => timecodes.length > 1);

  return yield* buildLog({
    ...(receiver ? getGnssRows(receiver) : getRowsWithoutGnss(channels)),
    ...session.metadata,
    speedFactor: 1,
    channels: listRoleCandidates(channels),
    statedLaps: listLaps(session.lapsByNumber),
  });
}

export const parseXrk = ({ source }) => parseXrkStream(() => readChunks(source));
