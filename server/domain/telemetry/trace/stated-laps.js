import { DomainError } from '../../errors/index.js';

const MAX_LAP_COUNT = 5000;
// A lap number that lasts for one row marks a lap's start, and says nothing about its end.
const MAX_MARKER_MS = 1000;
/** How long after a crossing a logger can report it. */
export const MAX_CROSSING_DELAY_MS = 2000;

export function assertLapCount(lapCount) {
  if (lapCount > MAX_LAP_COUNT) {
    throw new DomainError('too_many_samples', `the file states over ${MAX_LAP_COUNT} laps`);
  }
}

/**
 * Returns the laps between changes of a lap number column. Lap 0 and NaN lie outside the timed laps.
 * The file's first and last segment are incomplete, so neither is a timed lap.
 */
export function listLapsByNumber(times, lapNumbers) {
  const segments = [];
  let currentNumber = NaN;
  for (let index = 0; index < times.length; index += 1) {
    const number = lapNumbers[index] || 0;
    if (number === currentNumber || Number.isNaN(times[index])) {
      continue;
    }
    // A lap that resumes after cells without a value is still one lap.
    if (currentNumber === 0 && segments[segments.length - 2]?.number === number) {
      segments.pop();
    } else {
      assertLapCount(segments.length);
      segments.push({ number, startMs: times[index] });
    }
    currentNumber = number;
  }
  return segments
    .map((segment, index) => ({ ...segment, endMs: segments[index + 1]?.startMs }))
    .slice(1, -1)
    .filter(({ number, startMs, endMs }) => number > 0 && endMs - startMs > MAX_MARKER_MS);
}

function positionChain(chain) {
  let elapsedMs = 0;
  let startMs = Infinity;
  const offsets = chain.map(({ reportedAtMs, durationMs }) => {
    elapsedMs += durationMs;
    startMs = Math.min(startMs, reportedAtMs - elapsedMs);
    return elapsedMs;
  });
  return chain.map(({ durationMs, type }, index) => ({
    startMs: startMs + offsets[index] - durationMs,
    endMs: startMs + offsets[index],
    type,
  }));
}

/**
 * Positions laps whose `durationMs` is exact but whose end is only known to precede `reportedAtMs`,
 * the next sample. Consecutive laps are joined, and the report with the least delay fixes them all.
 */
export function positionReportedLaps(reports) {
  const chains = [];
  reports.forEach((report, index) => {
    const intervalMs = report.reportedAtMs - reports[index - 1]?.reportedAtMs;
    if (Math.abs(intervalMs - report.durationMs) <= MAX_CROSSING_DELAY_MS) {
      chains.at(-1).push(report);
    } else {
      chains.push([report]);
    }
  });
  return chains.flatMap(positionChain);
}
