export const WATERMARK_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];
export const WATERMARK_SIZE_PERCENT = { min: 6, max: 30 };
export const WATERMARK_OPACITY_PERCENT = { min: 20, max: 100 };
export const DEFAULT_WATERMARK = { corner: 'bottomRight', sizePercent: 14, opacityPercent: 100 };

const MARGIN_RATIO = 0.035;
// With the margin, this keeps a logo of any shape inside its quarter of the frame.
const MAX_SIDE_RATIO = 0.45;

/** Chroma is stored per 2 x 2 pixels, so an odd position or size would blur the logo's colors. */
const roundToEven = (value) => Math.max(2, Math.round(value / 2) * 2);

/**
 * Returns `{ left, top, width, height }` of the logo in an upright frame. The logo covers the area
 * of a square of `sizePercent` of the frame's shorter side, so all shapes look equally large.
 */
export function calculateLogoRectangle(frame, { corner, sizePercent, logoWidth, logoHeight }) {
  const shorterSide = Math.min(frame.width, frame.height);
  const scale = Math.min(
    (shorterSide * sizePercent) / 100 / Math.sqrt(logoWidth * logoHeight),
    (frame.width * MAX_SIDE_RATIO) / logoWidth,
    (frame.height * MAX_SIDE_RATIO) / logoHeight,
  );
  const width = roundToEven(logoWidth * scale);
  const height = roundToEven(logoHeight * scale);
  const margin = roundToEven(shorterSide * MARGIN_RATIO);
  return {
    left: corner.endsWith('Left') ? margin : frame.width - width - margin,
    top: corner.startsWith('top') ? margin : frame.height - height - margin,
    width,
    height,
  };
}
