const METERS_PER_DEGREE = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the meters east and north from the first position to the second. */
export function getOffsetM(fromLat, fromLon, toLat, toLon) {
  return {
    east: (toLon - fromLon) * METERS_PER_DEGREE * Math.cos(fromLat * RADIANS_PER_DEGREE),
    north: (toLat - fromLat) * METERS_PER_DEGREE,
  };
}

export function getDistanceM(fromLat, fromLon, toLat, toLon) {
  const { east, north } = getOffsetM(fromLat, fromLon, toLat, toLon);
  return Math.sqrt(east * east + north * north);
}

/** Returns degrees clockwise from north, from 0 up to 360. */
export function getHeadingDeg({ east, north }) {
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
