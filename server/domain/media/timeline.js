// Source time counts from the start of the original. Output time counts in the trimmed result.
// `cuts` are the removed `{ startMs, endMs }` ranges in source time, in order and disjoint.

/** Returns the position of `timeMs` in frames, with its fraction. */
export function convertMsToFrames(timeMs, { numerator, denominator }) {
  return (timeMs * numerator) / (denominator * 1000);
}

export function convertFramesToMs(frameCount, { numerator, denominator }) {
  return (frameCount * denominator * 1000) / numerator;
}

export function sumDurationsMs(ranges) {
  return ranges.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}

/** A time inside a cut maps to the moment at which playback continues. */
export function mapSourceToOutputMs(cuts, sourceMs) {
  const removedMs = cuts
    .filter((cut) => cut.startMs < sourceMs)
    .reduce((totalMs, cut) => totalMs + Math.min(cut.endMs, sourceMs) - cut.startMs, 0);
  return sourceMs - removedMs;
}

export function mapOutputToSourceMs(cuts, outputMs) {
  return cuts.reduce(
    (sourceMs, cut) => (cut.startMs <= sourceMs ? sourceMs + cut.endMs - cut.startMs : sourceMs),
    outputMs,
  );
}
