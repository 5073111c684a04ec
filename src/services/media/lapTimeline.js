// Where laps and corners lie in an aligned video. It reads lap profiles, which are always synced,
// so it works without the laps' traces.
import {
  getElapsedMs,
  getLapDistanceM,
  getLayoutDistanceM,
  getSpeedKph,
  interpolateAtKey,
} from '@outlap/domain/analysis';
import { mapLogToSourceMs } from '@outlap/domain/media';

// A corner's video starts early enough to show the braking.
const CORNER_LEAD_MS = 2000;
const POSITION_STEP_COUNT = 400;

/** Returns the lap of `telemetryFileId` that runs at `logMs`, or undefined. */
export function findLapAt(laps, telemetryFileId, logMs) {
  return laps.findLast(
    (lap) =>
      lap.telemetryFileId === telemetryFileId &&
      logMs >= Math.floor(lap.startMs) &&
      logMs < lap.startMs + lap.timeMs,
  );
}

/** An out lap starts in the pits, and not on the line. */
export function listAlignableLaps(laps) {
  return laps.filter((lap) => lap.type !== 'out');
}

/** Returns the laps of which the aligned `asset` shows at least a part. */
export function listLapsInVideo(laps, { alignment, source }) {
  return laps.filter((lap) => {
    const startMs = mapLogToSourceMs(alignment, lap.startMs);
    return (
      lap.telemetryFileId === alignment.telemetryFileId &&
      startMs + lap.timeMs > 0 &&
      startMs < (source?.durationMs ?? Infinity)
    );
  });
}

/** A logger may start its laps at another line than the layout's, so both count from the lap's. */
function getLapElapsedMs(layout, lap, lapDistanceM) {
  const lapStartM = getLayoutDistanceM(layout, lap, 0);
  return getElapsedMs(layout, lap, lapStartM + lapDistanceM) - getElapsedMs(layout, lap, lapStartM);
}

/** Returns the source time at which `lap` approaches `corner`, which may lie outside the video. */
export function getCornerSourceMs({ layout, lap, corner, alignment }) {
  const elapsedMs = getLapElapsedMs(layout, lap, getLapDistanceM(layout, lap, corner.startM));
  return mapLogToSourceMs(alignment, lap.startMs + Math.max(0, elapsedMs - CORNER_LEAD_MS));
}

/** Returns a function from the time since the lap's start to `{ distanceM, speedKph }`. */
export function createLapLocator(layout, lap) {
  const lapDistancesM = Array.from(
    { length: POSITION_STEP_COUNT + 1 },
    (_value, index) => (layout.lengthM * index) / POSITION_STEP_COUNT,
  );
  const elapsedTimesMs = lapDistancesM.map((distanceM) => getLapElapsedMs(layout, lap, distanceM));

  return function locateCar(elapsedMs) {
    const lapDistanceM = interpolateAtKey(elapsedTimesMs, lapDistancesM, elapsedMs);
    const distanceM = getLayoutDistanceM(layout, lap, lapDistanceM);
    return { distanceM, speedKph: getSpeedKph(layout, lap, distanceM) };
  };
}
