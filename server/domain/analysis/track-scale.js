// Tolerances in meters for a model-car track, a kart track and a full-size circuit.
const SCALES = [
  { maxLengthM: 400, gateHalfWidthM: 5, searchWindowM: 9, smoothingM: 2, cornerGapM: 4 },
  { maxLengthM: 1800, gateHalfWidthM: 10, searchWindowM: 12, smoothingM: 4, cornerGapM: 10 },
  { maxLengthM: Infinity, gateHalfWidthM: 25, searchWindowM: 30, smoothingM: 10, cornerGapM: 30 },
];

const LENGTH_PER_DIAGONAL = 3.3;

/** Returns the tolerances that suit a track of `lengthM`. */
export const getScaleByLength = (lengthM) =>
  SCALES.find((scale) => lengthM <= scale.maxLengthM) ?? SCALES.at(-1);

/** The same before a lap is known, from the diagonal of the track's bounding box. */
export const getScaleByDiagonal = (diagonalM) => getScaleByLength(diagonalM * LENGTH_PER_DIAGONAL);
