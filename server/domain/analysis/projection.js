import { wrapSigned } from './numeric.js';

export const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = 6_371_000 * RADIANS_PER_DEGREE;

/** Maps positions to meters east (`x`) and north (`y`) of an origin, and back. */
export function createProjection(originLatitude, originLongitude) {
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos(originLatitude * RADIANS_PER_DEGREE);
  const toX = (longitude) => wrapSigned(longitude - originLongitude, 360) * metersPerLongitude;
  const toY = (latitude) => (latitude - originLatitude) * METERS_PER_DEGREE;

  return {
    toPoint: ({ latitude, longitude }) => ({ x: toX(longitude), y: toY(latitude) }),
    toPath: ({ latitude, longitude }) => ({ x: longitude.map(toX), y: latitude.map(toY) }),
    toPosition: ({ x, y }) => ({
      latitude: originLatitude + y / METERS_PER_DEGREE,
      longitude: wrapSigned(originLongitude + x / metersPerLongitude, 360),
    }),
  };
}

/** Returns the cumulative length of a path `{ x, y }` at each of its points. */
export function measurePath({ x, y }) {
  const distancesM = new Float64Array(x.length);
  for (let index = 1; index < x.length; index += 1) {
    const stepM = Math.hypot(x[index] - x[index - 1], y[index] - y[index - 1]);
    distancesM[index] = distancesM[index - 1] + stepM;
  }
  return distancesM;
}
