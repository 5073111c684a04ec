const KART_SCALE = { gateHalfWidthM: 10, searchWindowM: 12, smoothingM: 4, cornerGapM: 10 };
const CAR_SCALE = { gateHalfWidthM: 25, searchWindowM: 30, smoothingM: 10, cornerGapM: 30 };

const MAX_KART_LENGTH_M = 1800;
const MAX_KART_DIAGONAL_M = 550;

/** Returns the tolerances that suit a track of `lengthM`. */
export const getScaleByLength = (lengthM) =>
  lengthM <= MAX_KART_LENGTH_M ? KART_SCALE : CAR_SCALE;

/** The same before a lap is known, from the diagonal of the track's bounding box. */
export const getScaleByDiagonal = (diagonalM) =>
  diagonalM <= MAX_KART_DIAGONAL_M ? KART_SCALE : CAR_SCALE;
