const RATIOS_BY_FRAMING = { '9:16': { width: 9, height: 16 }, '1:1': { width: 1, height: 1 } };
const STANDARD_CLIP_WIDTHS = [360, 720, 1080];

export const CLIP_FRAMINGS = ['original', ...Object.keys(RATIOS_BY_FRAMING)];

/** H.264 with 4:2:0 chroma needs even dimensions. */
export function floorToEven(value) {
  return Math.max(2, Math.floor(value / 2) * 2);
}

export function scaleSize({ width, height }, scale) {
  return {
    width: floorToEven(Math.round(width * scale)),
    height: floorToEven(Math.round(height * scale)),
  };
}

/** Returns `size`, reduced so that its longer side is at most `maxSide`. */
export function limitSize({ width, height }, maxSide) {
  const scale = maxSide / Math.max(width, height);
  return scale < 1 ? scaleSize({ width, height }, scale) : { width, height };
}

/** Returns the largest size with the ratio of `size` that fits inside `bounds`. */
export function fitSize(size, bounds) {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** Returns the largest centered `{ left, top, width, height }` of `frame` with the framing's ratio. */
export function calculateCrop(frame, framing) {
  const { width, height } =
    framing === 'original' ? frame : fitSize(RATIOS_BY_FRAMING[framing], frame);
  return {
    left: Math.floor((frame.width - width) / 2),
    top: Math.floor((frame.height - height) / 2),
    width,
    height,
  };
}

/** A reframed clip gets the smallest standard size that keeps the detail of its crop. */
export function calculateClipSize(frame, framing) {
  const crop = calculateCrop(frame, framing);
  if (framing === 'original') {
    return { width: crop.width, height: crop.height };
  }
  const width =
    STANDARD_CLIP_WIDTHS.find((candidate) => candidate >= crop.width) ??
    Math.max(...STANDARD_CLIP_WIDTHS);
  const ratio = RATIOS_BY_FRAMING[framing];
  return scaleSize(ratio, width / ratio.width);
}
