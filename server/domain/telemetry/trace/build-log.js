import { CHANNEL_ROLES } from './channel-roles.js';
import { assertPositionsArePrecise, hasPositions, selectRows } from './select-rows.js';
import { removeTimeSpikes, resampleSeries, scaleValues } from './series.js';
import { deriveSpeeds, inferSpeedFactor } from './speed.js';
import { assertLapCount } from './stated-laps.js';

const SPEED_RANGE = [0, 1000];
const MAX_NAME_LENGTH = 80;
// Lap times are stored as 32-bit milliseconds.
const MAX_LAP_MS = 24 * 60 * 60 * 1000;
// Loggers without a fix report the start of the GPS or Unix epoch.
const UNIX_TIME_RANGE_MS = [Date.UTC(2000, 0, 1), Date.UTC(2100, 0, 1)];

function pickRows(values, rowIndexes) {
  const picked = new Float64Array(rowIndexes.length);
  for (let index = 0; index < picked.length; index += 1) {
    picked[index] = values[rowIndexes[index]];
  }
  return picked;
}

function buildSpeeds({ times, speeds, speedFactor }, samples) {
  const speed =
    speeds && resampleSeries({ times, values: speeds }, samples.t, { range: SPEED_RANGE });
  if (!samples.lat) {
    return speed ? scaleValues(speed.values, speedFactor ?? 1) : new Float32Array(samples.t.length);
  }
  const factor =
    speed?.max > 0 && (speedFactor ?? inferSpeedFactor({ ...samples, speed: speed.values }));
  return factor ? scaleValues(speed.values, factor) : deriveSpeeds(samples);
}

/** Returns the first candidate of `role` that varies, resampled, or null. */
function* buildChannel({ times, channels = [] }, role, targetTimes) {
  for (const candidate of channels.filter((channel) => channel.role === role)) {
    const channel = resampleSeries({ times, ...candidate }, targetTimes, CHANNEL_ROLES[role]);
    yield;
    if (channel && channel.max > channel.min) {
      return channel;
    }
  }
  return null;
}

function listUsableLaps(statedLaps = []) {
  assertLapCount(statedLaps.length);
  let previousEndMs = -Infinity;
  return statedLaps.filter(({ startMs, endMs }) => {
    // Laps that overlap by more than half repeat the same samples.
    const isUsable =
      endMs > startMs && endMs - startMs <= MAX_LAP_MS && (startMs + endMs) / 2 > previousEndMs;
    previousEndMs = isUsable ? endMs : previousEndMs;
    return isUsable;
  });
}

function getStartTime(unixMs) {
  return unixMs >= UNIX_TIME_RANGE_MS[0] && unixMs < UNIX_TIME_RANGE_MS[1] ? unixMs : null;
}

const cleanName = (name) => name?.replace(/\0/g, '').trim().slice(0, MAX_NAME_LENGTH) || null;

/**
 * Turns what a format has read into the log model (see ../index.js). `rows` holds parallel arrays,
 * with NaN for a missing value, and every time is in whole milliseconds on the file's own clock.
 * - `times`, `latitudes?`, `longitudes?`, `speeds?`
 * - `speedFactor?`: the factor to km/h. Without it, the unit is inferred from the positions.
 * - `channels?`: `{ role, values, times? }`, the preferred one of each role first.
 * - `statedLaps?`, `gate?`, `trackName?`, `driverName?`, `vehicleName?`
 * - `unixOffsetMs?`: Unix time minus the file's clock.
 */
export function* buildLog(rows) {
  removeTimeSpikes(rows.times);
  const hasGps = hasPositions(rows);
  yield;
  const rowIndexes = selectRows(rows, hasGps);
  yield;
  const samples = {
    t: pickRows(rows.times, rowIndexes),
    lat: hasGps ? pickRows(rows.latitudes, rowIndexes) : null,
    lon: hasGps ? pickRows(rows.longitudes, rowIndexes) : null,
  };
  if (hasGps) {
    assertPositionsArePrecise(samples);
  }
  yield;
  samples.speed = buildSpeeds(rows, samples);

  const channels = {};
  for (const role of Object.keys(CHANNEL_ROLES)) {
    channels[role] = yield* buildChannel(rows, role, samples.t);
    samples[role] = channels[role]?.values ?? null;
  }

  const statedLaps = listUsableLaps(rows.statedLaps);
  const originMs = Math.min(samples.t[0], statedLaps[0]?.startMs ?? Infinity);
  for (let index = 0; index < samples.t.length; index += 1) {
    samples.t[index] -= originMs;
  }

  return {
    startedAtMs: getStartTime(originMs + (rows.unixOffsetMs ?? NaN)),
    trackName: cleanName(rows.trackName),
    driverName: cleanName(rows.driverName),
    vehicleName: cleanName(rows.vehicleName),
    samples,
    maxRpm: channels.rpm?.max ?? null,
    statedLaps: statedLaps.map(({ startMs, endMs, type = null }) => ({
      startMs: startMs - originMs,
      endMs: endMs - originMs,
      type,
    })),
    gate: rows.gate ?? null,
    finishGate: null,
  };
}
