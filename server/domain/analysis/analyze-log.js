import { alignTrace } from './alignment.js';
import { detectCorners } from './corner-detection.js';
import { getLayoutGate, MIN_LAP_TIME_MS } from './gates.js';
import { completeSpans, cutSpans, findFileSpans, findProposedSpans } from './lap-spans.js';
import { listRepresentativeLaps } from './lap-stats.js';
import { findMinBy, getExtent, getMedian, roundToTenth } from './numeric.js';
import { createProfile } from './profile.js';
import { createReferenceLine } from './reference-line.js';
import { prepareSamples } from './samples.js';
import { extractTrace } from './trace.js';

const MIN_LAYOUT_LENGTH_M = 100;
const MAX_LAYOUT_LENGTH_M = 70_000;
const MAX_REFERENCE_LENGTH_ERROR = 0.02;
const MATCH_LAP_COUNT = 3;
const DETECTION_LAP_COUNT = 9;
// A matching lap stays within this share of the gate's half-width from the reference line.
const MAX_OFFSET_RATIO = 0.8;
// Without positions, a lap is false when it is this much shorter than the median one.
const MIN_DISTANCE_RATIO = 0.95;
const MIN_TIME_RATIO = 0.75;

const getDurationMs = (span) => span.endMs - span.startMs;
const isFlying = (span) => span.type === 'flying' && getDurationMs(span) >= MIN_LAP_TIME_MS;

/** Returns the whole flying laps of the usual length, the fastest first. */
function listReferenceSpans(spans) {
  const wholeSpans = spans.filter(
    (span) =>
      isFlying(span) &&
      span.isCovered &&
      !span.hasGap &&
      span.drivenM >= MIN_LAYOUT_LENGTH_M &&
      span.drivenM <= MAX_LAYOUT_LENGTH_M,
  );
  const listSimilarSpans = ({ drivenM }) =>
    wholeSpans.filter((span) => Math.abs(span.drivenM / drivenM - 1) <= MAX_REFERENCE_LENGTH_ERROR);
  // Between equally common lengths the longer wins, because a false crossing shortens a lap.
  const usualSpan = findMinBy(
    wholeSpans,
    (span) => -listSimilarSpans(span).length - span.drivenM / MAX_LAYOUT_LENGTH_M,
  );
  return usualSpan
    ? listSimilarSpans(usualSpan).sort((a, b) => getDurationMs(a) - getDurationMs(b))
    : [];
}

/** Returns how far the nearest of the fastest laps deviates from `layout`. */
function measureOffsetM(samples, spans, layout) {
  const offsetsM = listReferenceSpans(spans)
    .slice(0, MATCH_LAP_COUNT)
    .map((span) => alignTrace(layout, extractTrace(samples, span))?.offsetM ?? Infinity);
  return Math.min(...offsetsM);
}

/** Returns the layout that fits the log by position, direction and length, with its spans. */
function* matchLayout({ samples, log, fileSpans }, layouts) {
  const matches = [];
  for (const layout of layouts) {
    const gate = getLayoutGate(layout, samples);
    if (Math.hypot(gate.x, gate.y) <= MAX_LAYOUT_LENGTH_M) {
      const isTimedByFile = log.statedLaps.length > 0 || !layout.isClosed;
      const spans = completeSpans(samples, isTimedByFile ? fileSpans : cutSpans(samples, gate));
      const offsetM = measureOffsetM(samples, spans, layout);
      if (offsetM <= gate.halfWidthM * MAX_OFFSET_RATIO) {
        matches.push({ layout, spans, offsetM });
      }
      yield;
    }
  }
  return findMinBy(matches, (match) => match.offsetM);
}

/** Without a layout, only the other laps of the file can show that one is too short. */
function createShortLapTest(spans) {
  const flyingSpans = spans.filter(isFlying);
  const medianTimeMs = getMedian(flyingSpans.map(getDurationMs));
  const coveredSpans = flyingSpans.filter((span) => span.isCovered);
  const medianDrivenM = getMedian(coveredSpans.map((span) => span.drivenM));
  return (span) =>
    !isFlying(span) ||
    (span.isCovered && medianDrivenM > 0
      ? span.drivenM < medianDrivenM * MIN_DISTANCE_RATIO
      : getDurationMs(span) < medianTimeMs * MIN_TIME_RATIO);
}

function createLap(samples, span, { layout, isTooShort }) {
  const trace = extractTrace(samples, span);
  const lap = {
    type: span.type,
    startMs: span.startMs,
    timeMs: getDurationMs(span),
    isTimedPitLap:
      span.type !== 'flying' && span.isLineToLine && getDurationMs(span) >= MIN_LAP_TIME_MS,
    invalidReason: null,
    maxSpeedKph: trace && roundToTenth(getExtent(trace.speedKph).max),
    profile: null,
    trace,
  };
  if (span.type !== 'flying') {
    return lap;
  }
  if (span.hasGap) {
    return { ...lap, invalidReason: 'gap' };
  }
  if (!layout || !trace || !span.isCovered) {
    return { ...lap, invalidReason: isTooShort(span) ? 'length' : null };
  }
  const alignment = alignTrace(layout, trace);
  if (!alignment) {
    return { ...lap, invalidReason: 'length' };
  }
  const alignedLap = { ...lap, trace: { ...trace, distanceM: alignment.distanceM } };
  const profile = createProfile({ ...alignedLap, startM: alignment.startM }, samples);
  return { ...alignedLap, profile };
}

function* createLaps(samples, spans, layout) {
  const isTooShort = createShortLapTest(spans);
  const laps = [];
  for (const span of spans) {
    laps.push({ number: laps.length + 1, ...createLap(samples, span, { layout, isTooShort }) });
    yield;
  }
  return laps;
}

/** Derives a layout from the fastest whole lap. Its corners are detected once, here. */
function* analyzeNewTrack({ samples, log, fileSpans }) {
  const needsGate = fileSpans.length === 0 && samples.projection;
  const spans = completeSpans(samples, needsGate ? yield* findProposedSpans(samples) : fileSpans);
  const [referenceSpan] = samples.projection ? listReferenceSpans(spans) : [];
  const line = referenceSpan ? createReferenceLine(extractTrace(samples, referenceSpan)) : null;
  const isUsable = line?.lengthM >= MIN_LAYOUT_LENGTH_M;
  yield;

  const laps = yield* createLaps(samples, spans, isUsable ? line : null);
  const detectionLaps = listRepresentativeLaps(laps.filter((lap) => lap.profile))
    .sort((a, b) => a.timeMs - b.timeMs)
    .slice(0, DETECTION_LAP_COUNT);
  if (detectionLaps.length === 0) {
    const unalignedLaps = isUsable ? yield* createLaps(samples, spans, null) : laps;
    return { layout: null, isNewLayout: false, laps: unalignedLaps };
  }
  const features = yield* detectCorners(line, detectionLaps);
  return { layout: { name: log.trackName ?? '', ...line, ...features }, isNewLayout: true, laps };
}

/**
 * Finds the laps of a parsed log, and the layout that they follow: one of `layouts`, a new one
 * without an ID, or null. It yields between short steps, so that a phone can pause it.
 */
export function* analyzeLog(log, { layouts = [] } = {}) {
  const samples = yield* prepareSamples(log);
  const input = { samples, log, fileSpans: findFileSpans(samples, log) };
  yield;
  const match = samples.projection && (yield* matchLayout(input, layouts));
  if (!match) {
    return yield* analyzeNewTrack(input);
  }
  const laps = yield* createLaps(samples, match.spans, match.layout);
  return { layout: match.layout, isNewLayout: false, laps };
}
