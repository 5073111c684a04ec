// A span is a lap's `{ startMs, endMs, type }` on the clock of the log.
import { findCrossingTimes, getFileGate, MIN_LAP_TIME_MS, proposeGates } from './gates.js';
import { findFloorIndex, findMinBy, getQuantile, interpolateAtKey } from './numeric.js';
import { MAX_GAP_MS } from './samples.js';

const STOP_SPEED_KPH = 5;
const MIN_STOP_DURATION_MS = 5000;
const MIN_PARTIAL_LAP_M = 100;
// A stop this close to the line, as a share of the lap, is in the pit lane and affects both laps.
const PIT_AREA_RATIO = 0.08;
const MAX_PIT_SPEED_KPH = 85;
const MAX_PIT_SPEED_RATIO = 0.5;

const getDistanceM = (samples, timeMs) =>
  interpolateAtKey(samples.timeMs, samples.distanceM, timeMs);

/** Adds what the samples say about a span. `isCovered` is false when they hold only part of it. */
function describeSpan(samples, span) {
  const { startMs, endMs } = span;
  const { timeMs, speedKph, distanceM, intervalMs } = samples;
  const startM = getDistanceM(samples, startMs);
  const drivenM = getDistanceM(samples, endMs) - startM;
  const stopRatios = [];
  let hasGap = false;
  let movingAtMs = startMs;

  const lastIndex = Math.min(timeMs.length - 1, findFloorIndex(timeMs, endMs - 1) + 1);
  for (let index = findFloorIndex(timeMs, startMs) + 1; index <= lastIndex; index += 1) {
    const overlapMs = Math.min(endMs, timeMs[index]) - Math.max(startMs, timeMs[index - 1]);
    hasGap ||= overlapMs > MAX_GAP_MS;
    if (speedKph[index] >= STOP_SPEED_KPH) {
      movingAtMs = timeMs[index];
    } else if (Math.min(endMs, timeMs[index]) - movingAtMs >= MIN_STOP_DURATION_MS) {
      stopRatios.push(drivenM > 0 ? (distanceM[index] - startM) / drivenM : 0);
      movingAtMs = Infinity;
    }
  }
  const isCovered = startMs >= timeMs[0] - intervalMs && endMs <= timeMs.at(-1) + intervalMs;
  return { ...span, drivenM, hasGap, isCovered, stopRatios };
}

function addPartialSpans(samples, spans) {
  const [firstMs, lastMs] = [samples.timeMs[0], samples.timeMs.at(-1)];
  if (spans.length === 0) {
    return [{ startMs: firstMs, endMs: lastMs, type: 'out' }];
  }
  const isLongEnough = ({ startMs, endMs }) =>
    endMs - startMs >= MIN_LAP_TIME_MS &&
    getDistanceM(samples, endMs) - getDistanceM(samples, startMs) >= MIN_PARTIAL_LAP_M;
  const outSpan = { startMs: firstMs, endMs: spans[0].startMs, type: 'out', isPartial: true };
  const inSpan = { startMs: spans.at(-1).endMs, endMs: lastMs, type: 'in', isPartial: true };
  return [...[outSpan].filter(isLongEnough), ...spans, ...[inSpan].filter(isLongEnough)];
}

/** A span without a type runs from line to line. Its stops and pit lane passages give it one. */
function classifySpans(samples, spans) {
  const getSpeedKph = (timeMs) => interpolateAtKey(samples.timeMs, samples.speedKph, timeMs);
  const lineSpeedsKph = spans
    .filter((span) => !span.type && span.isCovered)
    .flatMap(({ startMs, endMs }) => [getSpeedKph(startMs), getSpeedKph(endMs)]);
  const pitSpeedKph = Math.min(
    MAX_PIT_SPEED_KPH,
    getQuantile(lineSpeedsKph, 0.75) * MAX_PIT_SPEED_RATIO,
  );
  const isPitPassage = (before, after) =>
    before?.isCovered &&
    after?.isCovered &&
    after.startMs - before.endMs <= MAX_GAP_MS &&
    (getSpeedKph(after.startMs) < pitSpeedKph ||
      (!before.type && before.stopRatios.at(-1) > 1 - PIT_AREA_RATIO) ||
      (!after.type && after.stopRatios[0] < PIT_AREA_RATIO));

  function getType(span, index) {
    if (isPitPassage(spans[index - 1], span) || span.stopRatios[0] < 0.5) {
      return 'out';
    }
    return isPitPassage(span, spans[index + 1]) || span.stopRatios.length > 0 ? 'in' : 'flying';
  }

  return spans.map((span, index) => ({
    ...span,
    type: span.type ?? getType(span, index),
    isLineToLine: !span.type,
  }));
}

/** Completes timed spans with the out lap and the in lap, and describes and classifies them all. */
export function completeSpans(samples, timedSpans) {
  const spans = addPartialSpans(samples, timedSpans).map((span) => describeSpan(samples, span));
  // Where the line crosses the pit lane, what lies beyond it is no second out lap or in lap.
  return classifySpans(samples, spans).filter((span, index, all) => {
    const neighbor = all[span.type === 'out' ? index + 1 : index - 1];
    return !span.isPartial || neighbor?.type !== span.type;
  });
}

/** Cuts laps at `gate`, or runs from `gate` to `finishGate` on a point-to-point course. */
export function cutSpans(samples, gate, finishGate) {
  const startTimes = findCrossingTimes(samples, gate);
  const finishTimes = finishGate ? findCrossingTimes(samples, finishGate) : startTimes;
  return startTimes
    .map((startMs) => ({ startMs, endMs: finishTimes.find((timeMs) => timeMs > startMs) }))
    .filter(({ endMs }, index) => endMs <= (startTimes[index + 1] ?? Infinity));
}

/** Returns the file's own timed spans: those that it states, or else those of its gate. */
export function findFileSpans(samples, { statedLaps, gate, finishGate }) {
  if (statedLaps.length > 0 || !gate || !samples.projection) {
    return statedLaps;
  }
  const finish = finishGate && getFileGate(finishGate, samples);
  return cutSpans(samples, getFileGate(gate, samples), finish);
}

/** Returns the spans of the proposed gate that gives the most laps. */
export function* findProposedSpans(samples) {
  const candidates = [];
  for (const gate of proposeGates(samples)) {
    candidates.push(cutSpans(samples, gate));
    yield;
  }
  // One lap more is usually only a gate that the out lap or the in lap passes too.
  const maxCount = findMinBy(candidates, (spans) => -spans.length).length;
  return candidates.find((spans) => spans.length >= Math.max(1, maxCount - 1)) ?? [];
}
