export { analyzeLog } from './analyze-log.js';
export { compareCorners, getCornerStats, summarizeCorners } from './corner-stats.js';
export { findCornerAt, listCorners, listCornerZones, listSectors } from './corners.js';
export { extractFindings, getFindingsKey } from './findings.js';
export {
  calculateConsistency,
  calculateDeltasMs,
  calculateIdealLapMs,
  findBestLap,
  findLayoutId,
  getBestSectorTimesMs,
  getSectorTimesMs,
  isLapOnLayout,
  isTimedLap,
  isValidLap,
  listRepresentativeLaps,
} from './lap-stats.js';
export {
  applyCornerEdit,
  MAX_CORNER_NAME_LENGTH,
  findNextCorner,
  MIN_CORNER_LENGTH_M,
} from './layout-edits.js';
export { clamp, findMinBy, getExtent, interpolateAtIndex, interpolateAtKey } from './numeric.js';
export { getElapsedMs, getLapDistanceM, getLayoutDistanceM, getSpeedKph } from './profile.js';
export { createProjection } from './projection.js';
export {
  getLinePoint,
  getLineProjection,
  listLinePoints,
  normalizeDistanceM,
} from './reference-line.js';
export { runSteps } from './run-steps.js';
export { compareSeason, MAX_COMPARED_SESSION_COUNT } from './season.js';
export { numberSessionLaps } from './session-laps.js';
export { getCornerLabel, isSummaryGrounded, writeAdvice, writeSummary } from './summary.js';
