// A series is `{ times, values }` as the file holds it: NaN marks a missing time or value, and
// times can repeat or step back.

const MAX_TIME_SPIKE_MS = 30_000;

/** Blanks each single time far ahead of its neighbors, which would otherwise hide all later ones. */
export function removeTimeSpikes(times) {
  let earlierTime = -Infinity;
  let candidateIndex = -1;
  let candidateTime = -Infinity;
  for (let index = 0; index < times.length; index += 1) {
    const time = times[index];
    if (Number.isNaN(time)) {
      continue;
    }
    if (candidateTime - time > MAX_TIME_SPIKE_MS && time >= earlierTime) {
      times[candidateIndex] = NaN;
    } else {
      earlierTime = candidateTime;
    }
    candidateIndex = index;
    candidateTime = time;
  }
}

/**
 * Returns `{ values, min, max }`: the series at `targetTimes`, with its first and last value held
 * beyond its ends, and its extremes at its own rate. Returns null when no value lies in `range`.
 */
export function resampleSeries({ times, values }, targetTimes, { range, isStepped = false }) {
  const [lowerLimit, upperLimit] = range;
  const targetCount = targetTimes.length;
  const result = new Float32Array(targetCount);
  let targetIndex = 0;
  let previousTime = -Infinity;
  let previousValue = NaN;
  let min = Infinity;
  let max = -Infinity;

  for (let index = 0; index < times.length; index += 1) {
    const time = times[index];
    const value = values[index];
    if (!(time > previousTime && value >= lowerLimit && value <= upperLimit)) {
      continue;
    }
    for (; targetIndex < targetCount && targetTimes[targetIndex] <= time; targetIndex += 1) {
      const targetTime = targetTimes[targetIndex];
      if (targetTime === time || previousTime === -Infinity) {
        result[targetIndex] = value;
      } else {
        const fraction = isStepped ? 0 : (targetTime - previousTime) / (time - previousTime);
        result[targetIndex] = previousValue + (value - previousValue) * fraction;
      }
    }
    min = value < min ? value : min;
    max = value > max ? value : max;
    previousTime = time;
    previousValue = value;
  }
  return max >= min ? { values: result.fill(previousValue, targetIndex), min, max } : null;
}

/** Multiplies `values` by `factor` in place. */
export function scaleValues(values, factor) {
  for (let index = 0; index < values.length; index += 1) {
    values[index] *= factor;
  }
  return values;
}
