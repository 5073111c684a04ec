import { DomainError } from '../errors/index.js';
import { findDialect } from './dialects.js';

export const DETECTION_BYTES = 128 * 1024;

/** Returns `{ format, dialect }`, or null for an unknown file. It reads at most DETECTION_BYTES. */
export function detectFormat(source) {
  const match = findDialect(source);
  return match && { format: match.format, dialect: match.dialect };
}

/**
 * Parses a byte source in short steps: a generator that returns the log.
 * - `format`, `dialect`, `trackName`, `driverName`, `vehicleName`, `maxRpm`
 * - `startedAtMs`: the Unix time of `t` = 0, or null when the file states none.
 * - `samples`: parallel typed arrays. `t` is in whole, strictly increasing milliseconds and `speed`
 *   in km/h. `lat` and `lon` are null without GPS. `rpm`, `brake`, `throttle` and `gear` keep the
 *   logger's scale, and are null when not logged. Every value is finite.
 * - `statedLaps`: `{ startMs, endMs, type: 'out' | 'in' | null }`, as the logger timed them.
 * - `gate`, `finishGate`: `{ lat, lon, headingDeg | null, widthM | null }`, or null.
 */
export function* parseLog(source) {
  const match = findDialect(source);
  if (!match) {
    throw new DomainError('unsupported_file', 'the content matches no supported logger format');
  }
  return { format: match.format, dialect: match.dialect, ...(yield* match.parse()) };
}
