const SIZES_BY_FRAMING = {
  '9:16': { width: 1080, height: 1920 },
  '1:1': { width: 1080, height: 1080 },
  '4:5': { width: 1080, height: 1350 },
};

export const FRAMINGS = ['original', ...Object.keys(SIZES_BY_FRAMING)];
export const CLIP_FRAMINGS = ['original', '9:16', '1:1'];

// The range that every social network accepts.
const MIN_VIDEO_SIDE = 360;
const MAX_SHORTER_SIDE = 1080;
const MAX_LONGER_SIDE = 1920;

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

/** Returns the largest centered `{ left, top, width, height }` of `frame` with the framing's ratio. */
export function calculateCrop(frame, framing) {
  const target = SIZES_BY_FRAMING[framing];
  const { width, height } = target
    ? scaleSize(target, Math.min(frame.width / target.width, frame.height / target.height))
    : frame;
  return {
    left: Math.floor((frame.width - width) / 2),
    top: Math.floor((frame.height - height) / 2),
    width,
    height,
  };
}

/** Returns the `{ width, height }` at which `output` is sent to a social network. */
export function calculateRenditionSize(output, framing) {
  if (framing !== 'original') {
    return SIZES_BY_FRAMING[framing];
  }
  const shorterSide = Math.min(output.width, output.height);
  const longerSide = Math.max(output.width, output.height);
  const preferredScale = output.kind === 'video' ? Math.max(1, MIN_VIDEO_SIDE / shorterSide) : 1;
  return scaleSize(
    output,
    Math.min(preferredScale, MAX_SHORTER_SIDE / shorterSide, MAX_LONGER_SIDE / longerSide),
  );
}
