const getOverlapMs = (a, b) =>
  Math.min(a.startMs + a.timeMs, b.startMs + b.timeMs) - Math.max(a.startMs, b.startMs);

/** Returns the one of `laps` that shares the most time with `lap`, or undefined. */
function findOverlappingLap(laps, lap) {
  return laps.reduce(
    (best, other) =>
      getOverlapMs(other, lap) > (best ? getOverlapMs(best, lap) : 0) ? other : best,
    undefined,
  );
}

/**
 * Pairs each of `laps` with the earlier analysis's lap that it continues, as `{ lap, previousLap,
 * isSameLap }`. Numbers shift when the start line moves, so laps are matched by time. A previous
 * lap has at most one successor with `isSameLap`.
 */
export function matchLaps(laps, previousLaps) {
  return laps.map((lap) => {
    const previousLap = findOverlappingLap(previousLaps, lap);
    const isSameLap = Boolean(previousLap) && findOverlappingLap(laps, previousLap) === lap;
    return { lap, previousLap, isSameLap };
  });
}

/** Returns another ready file of the same recording that already gives laps to `file`'s session. */
export function findDuplicateFile(file, { files, sessionLaps }) {
  const isInSession = ({ id, sessionId }) =>
    sessionId === file.sessionId || sessionLaps.some((lap) => lap.telemetryFileId === id);
  return files.find(
    (other) =>
      other.id !== file.id &&
      other.status === 'ready' &&
      other.fingerprint === file.fingerprint &&
      isInSession(other),
  );
}
