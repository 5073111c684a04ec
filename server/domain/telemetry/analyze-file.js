import { v5 as createUuidV5 } from 'uuid';
import { analyzeLog } from '../analysis/index.js';
import { parseLog } from './parse-log.js';
import { CHANNEL_ROLES } from './trace/channel-roles.js';

/** Is equal for two files of one recording, such as an XRK file and its XRZ archive. */
function getFingerprint({ t, lat, speed }) {
  let speedSum = 0;
  for (let index = 0; index < speed.length; index += 1) {
    speedSum += Math.round(speed[index] * 100);
  }
  const firstLatitude = lat ? Math.round(lat[0] * 1e6) : 0;
  return [t.length, t[t.length - 1], speedSum, firstLatitude].join(':');
}

/**
 * Parses a byte source and finds its laps, in steps. The server and the phone both run this.
 * Returns analyzeLog's result, with the `log` and the `fileValues` of its telemetryFile record.
 */
export function* analyzeFile(source, layouts) {
  const log = yield* parseLog(source);
  const analysis = yield* analyzeLog(log, { layouts });
  const fileValues = {
    format: log.format,
    dialect: log.dialect,
    fingerprint: getFingerprint(log.samples),
    startedAt: log.startedAtMs === null ? null : new Date(log.startedAtMs).toISOString(),
    hasGps: log.samples.lat !== null,
    channels: Object.keys(CHANNEL_ROLES).filter((role) => log.samples[role]),
    lapCount: analysis.laps.length,
  };
  return { ...analysis, log, fileValues };
}

/** The phone and the server give a lap the same ID, so a selected lap survives the replacement. */
export const createLapId = (telemetryFileId, number) =>
  createUuidV5(`lap/${telemetryFileId}/${number}`, createUuidV5.URL);
