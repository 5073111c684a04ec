import { findMinBy } from './numeric.js';
import { getLinePoint, getLineProjection, normalizeDistanceM } from './reference-line.js';

const cornersByLayout = new WeakMap();

/**
 * Returns the corners in driving order, numbered from 1, with the position of each apex. Distances
 * count from the start line, so a corner on the line starts below 0 or ends past the lap's length.
 */
export function listCorners(layout) {
  if (!cornersByLayout.has(layout)) {
    const projection = getLineProjection(layout);
    const corners = layout.corners
      .map((corner) => {
        const apexM = normalizeDistanceM(layout, corner.apexM - layout.startM);
        const shiftM = apexM - corner.apexM;
        const position = projection.toPosition(getLinePoint(layout, apexM));
        const [startM, endM] = [corner.startM + shiftM, corner.endM + shiftM];
        return { ...corner, ...position, startM, apexM, endM };
      })
      .sort((a, b) => a.apexM - b.apexM)
      .map((corner, index) => ({ ...corner, number: index + 1 }));
    cornersByLayout.set(layout, corners);
  }
  return cornersByLayout.get(layout);
}

/** Returns the corner whose range passes nearest to `position`, or null without corners. */
export function findCornerAt(layout, position) {
  const { x, y } = getLineProjection(layout).toPoint(position);
  const measureOffsetM = (distanceM) => {
    const point = getLinePoint(layout, distanceM);
    return Math.hypot(point.x - x, point.y - y);
  };
  // The inner points find a corner that has absorbed the position's own corner in a merge.
  const innerRatios = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
  return findMinBy(listCorners(layout), ({ startM, apexM, endM }) => {
    const innerM = innerRatios.map((ratio) => startM + (endM - startM) * ratio);
    return Math.min(...[apexM, ...innerM].map(measureOffsetM));
  });
}

function listSpeedPeaksM(layout) {
  return layout.sectorStartsM
    .map((lineM) => normalizeDistanceM(layout, lineM - layout.startM))
    .sort((a, b) => a - b);
}

const createRanges = (boundariesM) =>
  boundariesM.slice(1).map((endM, index) => ({ startM: boundariesM[index], endM }));

/** Returns the sectors `{ startM, endM }`. The start line replaces the peak of its own straight. */
export function listSectors(layout) {
  const corners = listCorners(layout);
  const peaksM = listSpeedPeaksM(layout).filter(
    (peakM) => peakM > corners[0]?.apexM && peakM < corners.at(-1).apexM,
  );
  return createRanges([0, ...peaksM, layout.lengthM]);
}

/** Divides the whole lap among the corners, so that each has its braking zone and its exit. */
export function listCornerZones(layout) {
  const corners = listCorners(layout);
  const peaksM = listSpeedPeaksM(layout);
  const boundariesM = corners.slice(1).map((corner, index) => {
    const previous = corners[index];
    const peakM = peaksM.find((value) => value > previous.apexM && value < corner.apexM);
    return peakM ?? (previous.endM + corner.startM) / 2;
  });
  return corners.length > 0 ? createRanges([0, ...boundariesM, layout.lengthM]) : [];
}

/** The same without the run to the first braking zone, whose speed comes from the lap before. */
export function listPassZones(layout) {
  const firstApexM = listCorners(layout)[0]?.apexM;
  const startM = Math.max(0, ...listSpeedPeaksM(layout).filter((peakM) => peakM < firstApexM));
  return listCornerZones(layout).map((zone, index) => (index === 0 ? { ...zone, startM } : zone));
}
