// A [laptiming] line holds two points, whose order and meaning depend on the writer. VBOX and
// RaceChrono write longitude first: the gate's center, and a point before it on the track. RaceBox
// writes latitude first: the two ends of the gate. The trace tells which one a file holds.
import { parseDecimal } from '../text/numbers.js';
import { getDistanceM, getHeadingDeg, getOffsetM } from '../trace/geometry.js';

const MAX_GATE_DISTANCE_M = 100;
const MIN_PASS_SPEED_KPH = 10;
const MIN_PASS_RADIUS_M = 10;

const getDistanceBetween = (from, to) => getDistanceM(from.lat, from.lon, to.lat, to.lon);

/** Returns the sum of the movements near `point`, whose direction is that of most passes. */
function measureTravel({ lat, lon, speed }, point) {
  const distances = lat.map((value, index) =>
    speed[index] < MIN_PASS_SPEED_KPH
      ? Infinity
      : getDistanceM(point.lat, point.lon, value, lon[index]),
  );
  const nearestM = distances.reduce((min, distanceM) => Math.min(min, distanceM));
  if (nearestM > MAX_GATE_DISTANCE_M) {
    return null;
  }
  const travel = { east: 0, north: 0 };
  for (let index = 1; index < lat.length; index += 1) {
    if (distances[index] <= nearestM + MIN_PASS_RADIUS_M) {
      const step = getOffsetM(lat[index - 1], lon[index - 1], lat[index], lon[index]);
      travel.east += step.east;
      travel.north += step.north;
    }
  }
  return travel;
}

function readPoints(line, samples, scale) {
  const numbers = line.split(/\s+/).slice(1, 5).map(parseDecimal);
  const createPoint = (latIndex, lonIndex) => ({
    lat: numbers[latIndex] * scale.lat,
    lon: numbers[lonIndex] * scale.lon,
  });
  const middleIndex = samples.t.length >> 1;
  const getDistanceToTrace = ([point]) =>
    getDistanceBetween({ lat: samples.lat[middleIndex], lon: samples.lon[middleIndex] }, point);
  const orders = [
    [createPoint(1, 0), createPoint(3, 2)],
    [createPoint(0, 1), createPoint(2, 3)],
  ];
  return numbers.length === 4 && numbers.every(Number.isFinite)
    ? orders.sort((a, b) => getDistanceToTrace(a) - getDistanceToTrace(b))[0]
    : [];
}

function readGate(line, samples, scale) {
  const [first, second] = line ? readPoints(line, samples, scale) : [];
  const travel = first && measureTravel(samples, first);
  if (!travel) {
    return null;
  }
  const axis = getOffsetM(second.lat, second.lon, first.lat, first.lon);
  const along = axis.east * travel.east + axis.north * travel.north;
  const across = axis.north * travel.east - axis.east * travel.north;
  if (Math.abs(along) >= Math.abs(across)) {
    return { ...first, headingDeg: getHeadingDeg(along > 0 ? axis : travel), widthM: null };
  }
  const sign = Math.sign(across);
  return {
    lat: (first.lat + second.lat) / 2,
    lon: (first.lon + second.lon) / 2,
    headingDeg: getHeadingDeg({ east: axis.north * sign, north: -axis.east * sign }),
    widthM: getDistanceBetween(first, second),
  };
}

/** Returns `{ gate, finishGate }`. A gate that the trace never passes belongs to another track. */
export function* readGates(lines, samples, scale) {
  if (!samples.lat) {
    return {};
  }
  const findLine = (pattern) => lines.find((line) => pattern.test(line));
  const gate = readGate(findLine(/^start\s/i), samples, scale);
  yield;
  const finishGate = gate && readGate(findLine(/^finish\s/i), samples, scale);
  const isSeparate = finishGate && getDistanceBetween(gate, finishGate) > MIN_PASS_RADIUS_M;
  return { gate, finishGate: isSeparate ? finishGate : null };
}
