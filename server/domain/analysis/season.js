import { DomainError } from '../errors/index.js';
import { compareCorners } from './corner-stats.js';
import {
  calculateConsistency,
  calculateDeltasMs,
  calculateIdealLapMs,
  findBestLap,
  isLapOnLayout,
} from './lap-stats.js';

export const MAX_COMPARED_SESSION_COUNT = 50;
const DELTA_STEP_COUNT = 200;

/**
 * Compares the best lap of each of `sessions`, which are `{ sessionId, laps }`, with that of the
 * first. Every session needs a valid lap on `layout`.
 */
export function compareSeason(layout, sessions) {
  const entries = sessions.map(({ sessionId, laps: allLaps }) => {
    const laps = allLaps.filter((lap) => isLapOnLayout(layout, lap));
    const bestLap = findBestLap(laps);
    if (!bestLap) {
      throw new DomainError(
        'different_track',
        `session ${sessionId} has no valid lap on layout ${layout?.id}`,
      );
    }
    return { sessionId, laps, bestLap };
  });
  const referenceLap = entries[0].bestLap;

  return entries.map(({ sessionId, laps, bestLap }) => ({
    sessionId,
    bestLapMs: bestLap.timeMs,
    idealLapMs: calculateIdealLapMs(layout, laps),
    deviationMs: calculateConsistency(laps)?.deviationMs ?? null,
    deltaMs: bestLap.timeMs - referenceLap.timeMs,
    deltasMs: calculateDeltasMs(layout, bestLap, referenceLap, DELTA_STEP_COUNT),
    corners: compareCorners(layout, bestLap, referenceLap).map(
      ({ id, number, name, deltaMs, minSpeedDeltaKph }) => ({
        id,
        number,
        name,
        deltaMs,
        minSpeedDeltaKph,
      }),
    ),
  }));
}
