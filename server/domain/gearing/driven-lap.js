// A driven lap is what the simulation needs from a trace. It is prepared once, for every candidate.

const MAX_GAP_MS = 2000;
const MIN_PROMINENCE_KPH = 3;

function hasFix({ latitude, longitude }, index) {
  const isFinitePosition = Number.isFinite(latitude[index]) && Number.isFinite(longitude[index]);
  return isFinitePosition && (latitude[index] !== 0 || longitude[index] !== 0);
}

/** Returns `{ peakIndex, minimumIndex }` for each fall in speed of at least MIN_PROMINENCE_KPH. */
function listSlowdowns(speedKph) {
  const slowdowns = [];
  let peakIndex = 0;
  let slowdown = null;
  for (let index = 1; index < speedKph.length; index += 1) {
    const speed = speedKph[index];
    if (!slowdown) {
      if (speed >= speedKph[peakIndex]) {
        peakIndex = index;
      } else if (speedKph[peakIndex] - speed >= MIN_PROMINENCE_KPH) {
        slowdown = { peakIndex, minimumIndex: index };
        slowdowns.push(slowdown);
      }
    } else if (speed < speedKph[slowdown.minimumIndex]) {
      slowdown.minimumIndex = index;
    } else if (speed - speedKph[slowdown.minimumIndex] >= MIN_PROMINENCE_KPH) {
      slowdown = null;
      peakIndex = index;
    }
  }
  return slowdowns;
}

/** A corner whose `endM` is below its `startM` runs across the start line. */
function isInCorner({ startM, endM }, distanceM) {
  return startM <= endM
    ? distanceM >= startM && distanceM <= endM
    : distanceM >= startM || distanceM <= endM;
}

/** Returns `{ number, index }` of the slowest sample of each corner that the lap passes. */
function listApexes({ distanceM, speedKph }, corners) {
  return corners.flatMap((corner) => {
    let apexIndex = -1;
    distanceM.forEach((distance, index) => {
      if (isInCorner(corner, distance) && (apexIndex < 0 || speedKph[index] < speedKph[apexIndex])) {
        apexIndex = index;
      }
    });
    return apexIndex < 0 ? [] : { number: corner.number, index: apexIndex };
  });
}

/**
 * `trace` has the columns `timeMs`, `distanceM` and `speedKph`, and optionally `latitude`,
 * `longitude`, `rpm` and `gear`. Points without a fix are skipped, and `startsStretch` marks the
 * point after them or after a gap. `corners` are `{ number, startM, endM }` in the trace's distance.
 */
export function prepareDrivenLap(trace, corners = []) {
  const indexes = Array.from(trace.speedKph, (_speed, index) => index).filter(
    (index) => !trace.latitude || hasFix(trace, index),
  );
  const pickColumn = (column) => (column ? indexes.map((index) => column[index]) : null);
  const [timeMs, distanceM, speedKph] = [trace.timeMs, trace.distanceM, trace.speedKph].map(
    pickColumn,
  );
  return {
    timeMs,
    distanceM,
    speedKph,
    rpm: pickColumn(trace.rpm),
    gear: pickColumn(trace.gear),
    points: trace.latitude
      ? indexes.map((index) => ({
          latitude: trace.latitude[index],
          longitude: trace.longitude[index],
        }))
      : null,
    startsStretch: indexes.map(
      (traceIndex, index) =>
        traceIndex - 1 !== indexes[index - 1] || timeMs[index] - timeMs[index - 1] > MAX_GAP_MS,
    ),
    isCornering: distanceM.map((distance) => corners.some((corner) => isInCorner(corner, distance))),
    topSpeedKph: speedKph.reduce((top, speed) => Math.max(top, speed), 0),
    slowdowns: listSlowdowns(speedKph),
    apexes: listApexes({ distanceM, speedKph }, corners),
  };
}
