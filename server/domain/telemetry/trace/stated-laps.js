/** How long after a crossing a logger can report it. */
export const MAX_CROSSING_DELAY_MS = 2000;

/**
 * Returns the laps between changes of a lap number column. Lap 0 and NaN lie outside the timed laps.
 * The file's first and last stretch are incomplete, so neither is a timed lap.
 */
export function listLapsByNumber(times, lapNumbers) {
  const laps = [];
  let current;
  for (let index = 0; index < times.length; index += 1) {
    const number = lapNumbers[index] || 0;
    if (Number.isNaN(times[index]) || number === current?.number) {
      continue;
    }
    if (current?.number > 0 && !current.isFirst) {
      laps.push({ startMs: current.startMs, endMs: times[index] });
    }
    current = { number, startMs: times[index], isFirst: !current };
  }
  return laps;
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
 * the next sample. Consecutive laps are joined, and the promptest report fixes them all.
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
