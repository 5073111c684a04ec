import { clamp, findMinBy, getExtent, getLinePoint } from '@outlap/domain/analysis';

const ROTATION_COUNT = 36;
const ROTATION_SAMPLE_COUNT = 100;
const PREFERRED_ASPECT_RATIO = 2.1;
// North stays up unless turning the map makes it this much larger.
const NORTH_UP_BONUS = 1.12;
const MARKER_DIRECTION_COUNT = 12;

const rotatePoint = ({ x, y }, angle) => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

function measureBounds(points, angle) {
  const rotatedPoints = points.map((point) => rotatePoint(point, angle));
  const [x, y] = ['x', 'y'].map((axis) => getExtent(rotatedPoints.map((point) => point[axis])));
  return {
    width: Math.max(1, x.max - x.min),
    height: Math.max(1, y.max - y.min),
    centerX: (x.min + x.max) / 2,
    centerY: (y.min + y.max) / 2,
  };
}

/** Depends only on the track, so that it has the same orientation on every screen. */
function chooseRotation(points) {
  const stride = Math.ceil(points.length / ROTATION_SAMPLE_COUNT);
  const sample = points.filter((_, index) => index % stride === 0);
  const angles = Array.from(
    { length: ROTATION_COUNT },
    (_, index) => (index / ROTATION_COUNT - 0.5) * Math.PI,
  );
  return findMinBy(angles, (angle) => {
    const { width, height } = measureBounds(sample, angle);
    return Math.max(width / PREFERRED_ASPECT_RATIO, height) / (angle === 0 ? NORTH_UP_BONUS : 1);
  });
}

/** Returns a function from meters to the screen that fits `points` into the box. */
export function createViewport(points, { width, height, padding }) {
  const angle = chooseRotation(points);
  const bounds = measureBounds(points, angle);
  const scale = Math.min(
    (width - 2 * padding) / bounds.width,
    (height - 2 * padding) / bounds.height,
  );
  return function toScreen(point) {
    const { x, y } = rotatePoint(point, angle);
    return {
      x: width / 2 + (x - bounds.centerX) * scale,
      y: height / 2 - (y - bounds.centerY) * scale,
    };
  };
}

export function formatPathData(points) {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns the screen position at `distanceM`, and the direction of travel in degrees. */
export function getScreenPose(layout, distanceM, toScreen) {
  const { x, y, directionX, directionY } = getLinePoint(layout, distanceM);
  const point = toScreen({ x, y });
  const ahead = toScreen({ x: x + directionX, y: y + directionY });
  return { ...point, angleDeg: (Math.atan2(ahead.y - point.y, ahead.x - point.x) * 180) / Math.PI };
}

const measureGap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Puts a marker of `size` beside each apex, clear of the track, the box's edge and the others. */
export function arrangeMarkers(apexes, { trackPoints, size, width, height }) {
  const radius = size / 2;
  const clearance = radius + 5;
  const markers = [];

  for (const apex of apexes) {
    const nearbyPoints = trackPoints.filter((point) => measureGap(point, apex) < 4 * clearance);
    const candidates = [clearance, clearance * 1.7].flatMap((offset) =>
      Array.from({ length: MARKER_DIRECTION_COUNT }, (_, index) => {
        const angle = (2 * Math.PI * index) / MARKER_DIRECTION_COUNT;
        return {
          x: clamp(apex.x + offset * Math.cos(angle), radius, width - radius),
          y: clamp(apex.y + offset * Math.sin(angle), radius, height - radius),
        };
      }),
    );
    const getOverlap = (candidate, others, minGap) =>
      others.reduce(
        (overlap, other) => Math.max(overlap, minGap - measureGap(candidate, other)),
        0,
      );
    markers.push(
      findMinBy(candidates, (candidate) => {
        const apexGap = measureGap(candidate, apex);
        return (
          4 * getOverlap(candidate, markers, size + 1) +
          2 * getOverlap(candidate, nearbyPoints, clearance) +
          getOverlap(candidate, apexes, apexGap + 4) +
          apexGap / 2
        );
      }),
    );
  }
  return markers;
}
