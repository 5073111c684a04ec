// A level envelope, `levelsDb`, holds the RMS level of the loudest channel for each window of the
// recording, in whole dBFS, rounded down.

export const LEVEL_WINDOW_MS = 20;
export const MIN_LEVEL_DB = -96;
export const SILENCE_THRESHOLD_DB = { min: -60, max: -10, default: -40 };
export const MIN_SILENCE_MS = { min: 500, max: 10_000, default: 2000 };

const WAVEFORM_FLOOR_DB = -60;

/** Returns each run of windows below the threshold that lasts long enough, as `{ startMs, endMs }`. */
export function detectSilences(levelsDb, { silenceThresholdDb, minSilenceMs }) {
  // A gap that starts inside a window covers one whole window less than its duration.
  const minWindowCount = Math.ceil(minSilenceMs / LEVEL_WINDOW_MS) - 1;
  const silences = [];
  let startIndex = 0;
  for (let index = 0; index <= levelsDb.length; index += 1) {
    if (index === levelsDb.length || levelsDb[index] >= silenceThresholdDb) {
      if (index - startIndex >= minWindowCount) {
        silences.push({ startMs: startIndex * LEVEL_WINDOW_MS, endMs: index * LEVEL_WINDOW_MS });
      }
      startIndex = index + 1;
    }
  }
  return silences;
}

/** Returns the envelope of what remains after `cuts`, which are in order and disjoint. */
export function removeCutLevels(levelsDb, cuts) {
  const toIndex = (timeMs) => Math.round(timeMs / LEVEL_WINDOW_MS);
  const startIndexes = [0, ...cuts.map((cut) => toIndex(cut.endMs))];
  const endIndexes = [...cuts.map((cut) => toIndex(cut.startMs)), levelsDb.length];
  return startIndexes.flatMap((startIndex, index) => levelsDb.slice(startIndex, endIndexes[index]));
}

/** Returns `barCount` heights from 0 to 1, each the mean level of an equal share of the windows. */
export function createWaveform(levelsDb, barCount) {
  return Array.from({ length: levelsDb.length === 0 ? 0 : barCount }, (_value, barIndex) => {
    const startIndex = Math.floor((barIndex * levelsDb.length) / barCount);
    const endIndex = Math.ceil(((barIndex + 1) * levelsDb.length) / barCount);
    let heightSum = 0;
    for (let index = startIndex; index < endIndex; index += 1) {
      heightSum += Math.max(0, 1 - levelsDb[index] / WAVEFORM_FLOOR_DB);
    }
    return heightSum / (endIndex - startIndex);
  });
}
