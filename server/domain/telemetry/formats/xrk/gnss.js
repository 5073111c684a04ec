// A GPS or GPS1 message holds a timecode and the payload of a u-blox NAV-SOL message.
import { RADIANS_PER_DEGREE } from '../../trace/geometry.js';
import { appendNumber, createNumberList, getMedian, getNumbers } from '../../trace/number-list.js';

export const GNSS_RECORD_BYTES = 56;

const MIN_FIX_TYPE = 2;
const WEEK_MS = 604_800_000;
const GPS_EPOCH_UNIX_MS = 315_964_800_000;
const LEAP_SECONDS_MS = 18_000;
const KPH_PER_CM_PER_SEC = 0.036;
const MAX_CLOCK_DEVIATION_MS = 30_000;
const CLOCK_SAMPLE_COUNT = 255;

// The WGS 84 ellipsoid, in centimeters as the records are.
const MAJOR_AXIS = 637_813_700;
const MINOR_AXIS = 635_675_231.4245;
const ECCENTRICITY_SQUARED = 1 - MINOR_AXIS ** 2 / MAJOR_AXIS ** 2;
const SECOND_ECCENTRICITY_SQUARED = MAJOR_AXIS ** 2 / MINOR_AXIS ** 2 - 1;

/** Bowring's formula. */
function getLatitudeDeg(x, y, z) {
  const axisDistance = Math.sqrt(x * x + y * y);
  const opposite = z * MAJOR_AXIS;
  const adjacent = axisDistance * MINOR_AXIS;
  const hypotenuse = Math.sqrt(opposite * opposite + adjacent * adjacent);
  const sine = opposite / hypotenuse;
  const cosine = adjacent / hypotenuse;
  const latitude = Math.atan2(
    z + SECOND_ECCENTRICITY_SQUARED * MINOR_AXIS * sine * sine * sine,
    axisDistance - ECCENTRICITY_SQUARED * MAJOR_AXIS * cosine * cosine * cosine,
  );
  return latitude / RADIANS_PER_DEGREE;
}

export function createReceiver() {
  return {
    timecodes: createNumberList(),
    gpsTimes: createNumberList(),
    latitudes: createNumberList(),
    longitudes: createNumberList(),
    speeds: createNumberList(Float32Array),
  };
}

export function readGnssRecord(receiver, view, start) {
  const x = view.getInt32(start + 16, true);
  const y = view.getInt32(start + 20, true);
  const z = view.getInt32(start + 24, true);
  if (view.getUint8(start + 14) < MIN_FIX_TYPE || (x === 0 && y === 0 && z === 0)) {
    return;
  }
  const velocityX = view.getInt32(start + 32, true);
  const velocityY = view.getInt32(start + 36, true);
  const velocityZ = view.getInt32(start + 40, true);
  const speed = Math.sqrt(velocityX * velocityX + velocityY * velocityY + velocityZ * velocityZ);
  const gpsMs = view.getUint16(start + 12, true) * WEEK_MS + view.getUint32(start + 4, true);

  appendNumber(receiver.timecodes, view.getInt32(start, true));
  appendNumber(receiver.gpsTimes, gpsMs);
  appendNumber(receiver.latitudes, getLatitudeDeg(x, y, z));
  appendNumber(receiver.longitudes, Math.atan2(y, x) / RADIANS_PER_DEGREE);
  appendNumber(receiver.speeds, speed * KPH_PER_CM_PER_SEC);
}

/** Returns the receiver's rows for buildLog. Timecodes with corrupt upper bits are repaired. */
export function getGnssRows(receiver) {
  const times = getNumbers(receiver.timecodes);
  const gpsTimes = getNumbers(receiver.gpsTimes);
  const clockOffsetMs = getMedian(
    Array.from({ length: CLOCK_SAMPLE_COUNT }, (_, sampleIndex) => {
      const index = Math.floor((sampleIndex * times.length) / CLOCK_SAMPLE_COUNT);
      return times[index] - gpsTimes[index];
    }),
  );
  // A receiver that reports no time of its own cannot correct the logger's.
  const hasGpsClock = gpsTimes[0] !== gpsTimes[gpsTimes.length - 1];
  for (let index = 0; hasGpsClock && index < times.length; index += 1) {
    const expectedTime = gpsTimes[index] + clockOffsetMs;
    if (Math.abs(times[index] - expectedTime) > MAX_CLOCK_DEVIATION_MS) {
      times[index] = expectedTime;
    }
  }
  return {
    times,
    latitudes: getNumbers(receiver.latitudes),
    longitudes: getNumbers(receiver.longitudes),
    speeds: getNumbers(receiver.speeds),
    unixOffsetMs: GPS_EPOCH_UNIX_MS - LEAP_SECONDS_MS - clockOffsetMs,
  };
}
