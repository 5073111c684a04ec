import { listCorners } from './corners.js';
import { wrapSigned } from './numeric.js';
import { getLinePoint } from './reference-line.js';

export const MIN_CORNER_LENGTH_M = 6;
export const MAX_CORNER_NAME_LENGTH = 40;
const ANGLE_STEP_M = 4;

/** Returns the signed angle that the line turns through in a stored range. Left is positive. */
function measureTurnAngle(layout, startM, endM) {
  const getHeading = (lineM) => {
    const { directionX, directionY } = getLinePoint(layout, lineM - layout.startM);
    return Math.atan2(directionY, directionX);
  };
  let angle = 0;
  for (let lineM = startM; lineM < endM; lineM += ANGLE_STEP_M) {
    const nextM = Math.min(endM, lineM + ANGLE_STEP_M);
    angle += wrapSigned(getHeading(nextM) - getHeading(lineM), 2 * Math.PI);
  }
  return angle;
}

const findCorner = (layout, id) => layout.corners.find((corner) => corner.id === id);

function renameCorner(layout, { cornerId, name }) {
  return layout.corners.map((corner) => (corner.id === cornerId ? { ...corner, name } : corner));
}

/** The merged corner keeps the first one's ID, and the apex of the one that turns further. */
function mergeCorners(layout, { cornerId, nextCornerId }) {
  const first = findCorner(layout, cornerId);
  const stored = findCorner(layout, nextCornerId);
  const shiftM = stored.apexM < first.apexM ? layout.lengthM : 0;
  const second = { ...stored, apexM: stored.apexM + shiftM, endM: stored.endM + shiftM };
  const getAngle = ({ startM, endM }) => Math.abs(measureTurnAngle(layout, startM, endM));
  const { apexM, direction } = getAngle(stored) > getAngle(first) ? second : first;
  const merged = { ...first, name: first.name || second.name, direction, apexM, endM: second.endM };
  return layout.corners
    .filter((corner) => corner !== stored)
    .map((corner) => (corner === first ? merged : corner));
}

/** The half that holds the apex keeps it, so that notes stay with that half. */
function splitCorner(layout, { cornerId, newCornerId, offsetM }) {
  const original = findCorner(layout, cornerId);
  const splitM = original.startM + offsetM;
  const halves = [
    { startM: original.startM, endM: splitM },
    { startM: splitM, endM: original.endM },
  ].map(({ startM, endM }, index) => {
    const hasApex = index === (original.apexM < splitM ? 0 : 1);
    const marginM = (endM - startM) / 5;
    return {
      id: hasApex ? cornerId : newCornerId,
      name: hasApex ? original.name : '',
      direction: measureTurnAngle(layout, startM, endM) > 0 ? 'left' : 'right',
      startM,
      apexM: hasApex
        ? Math.min(endM - marginM, Math.max(startM + marginM, original.apexM))
        : (startM + endM) / 2,
      endM,
    };
  });
  return layout.corners.flatMap((corner) => (corner === original ? halves : corner));
}

/** Returns the corner that follows `cornerId` in driving order, or undefined. */
export function findNextCorner(layout, cornerId) {
  const corners = listCorners(layout);
  const index = corners.findIndex((corner) => corner.id === cornerId);
  return index < 0 ? undefined : corners[index + 1];
}

/** Is false when the corners have changed so that `edit` no longer applies. */
export function isCornerEditPossible(layout, edit) {
  const corner = findCorner(layout, edit.cornerId);
  if (corner && edit.type === 'merge') {
    return findNextCorner(layout, corner.id)?.id === edit.nextCornerId;
  }
  if (corner && edit.type === 'split') {
    const shorterHalfM = Math.min(edit.offsetM, corner.endM - corner.startM - edit.offsetM);
    return shorterHalfM >= MIN_CORNER_LENGTH_M && !findCorner(layout, edit.newCornerId);
  }
  return Boolean(corner);
}

const EDITORS = { rename: renameCorner, merge: mergeCorners, split: splitCorner };

/** Returns the layout's corners after `edit`, or unchanged when it is not possible. */
export function applyCornerEdit(layout, edit) {
  return isCornerEditPossible(layout, edit) ? EDITORS[edit.type](layout, edit) : layout.corners;
}
