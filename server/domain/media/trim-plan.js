import { detectSilences, LEVEL_WINDOW_MS } from './silence.js';
import { convertFramesToMs, convertMsToFrames, sumDurationsMs } from './timeline.js';

// Kept on each side of a cut, so that the quiet start and end of a word survive.
const PADDING_MS = 100;

const containsTime = ({ startMs, endMs }, timeMs) => timeMs >= startMs && timeMs < endMs;

/** Microseconds keep the rounding errors of hundreds of cuts far below one frame. */
const roundToMicroseconds = (timeMs) => Math.round(timeMs * 1000) / 1000;

/** Returns the whole frames that trimming removes from `silence`. The file's ends get no padding. */
function createCut(silence, { durationMs, frameRate }) {
  const snapToFrame = (timeMs, round) =>
    roundToMicroseconds(convertFramesToMs(round(convertMsToFrames(timeMs, frameRate)), frameRate));
  return {
    startMs: silence.startMs === 0 ? 0 : snapToFrame(silence.startMs + PADDING_MS, Math.ceil),
    endMs:
      silence.endMs === durationMs
        ? durationMs
        : snapToFrame(silence.endMs - PADDING_MS, Math.floor),
  };
}

function listSilences(levelsDb, source, options) {
  const envelopeEndMs = levelsDb.length * LEVEL_WINDOW_MS;
  return detectSilences(levelsDb, options)
    .map(({ startMs, endMs }) => ({
      startMs,
      endMs: endMs === envelopeEndMs ? source.durationMs : endMs,
    }))
    .map((silence) => ({
      ...silence,
      isKept: options.keptSilenceTimesMs.some((timeMs) => containsTime(silence, timeMs)),
      cut: createCut(silence, source),
    }));
}

function createPlan(source, outcome, silences = [], cuts = []) {
  return {
    outcome,
    silences,
    cuts,
    sourceDurationMs: source.durationMs,
    outputDurationMs: source.durationMs - sumDurationsMs(cuts),
  };
}

/**
 * Decides what silence trimming removes. The phone previews this plan and the server renders it.
 * `source` is `{ durationMs, frameRate, hasAudio }`, and `options` is
 * `{ silenceThresholdDb, minSilenceMs, keptSilenceTimesMs }`. The outcome is `trimmed`, `no_audio`,
 * `no_silence` or `all_silent`; only the first has cuts.
 */
export function planTrim({ levelsDb, source, options }) {
  if (!source.hasAudio) {
    return createPlan(source, 'no_audio');
  }
  if (levelsDb.every((levelDb) => levelDb < options.silenceThresholdDb)) {
    return createPlan(source, 'all_silent');
  }
  const silences = listSilences(levelsDb, source, options);
  const cuts = silences.filter((silence) => !silence.isKept).map((silence) => silence.cut);
  return createPlan(source, cuts.length > 0 ? 'trimmed' : 'no_silence', silences, cuts);
}

/** A silence is remembered by its midpoint, so the choice survives a change of the threshold. */
export function toggleKeptSilence(keptSilenceTimesMs, silence) {
  const otherTimesMs = keptSilenceTimesMs.filter((timeMs) => !containsTime(silence, timeMs));
  const wasKept = otherTimesMs.length < keptSilenceTimesMs.length;
  const midpointMs = Math.round((silence.startMs + silence.endMs) / 2);
  return wasKept ? otherTimesMs : [...otherTimesMs, midpointMs];
}
