import { LIMITS } from './limits.js';

const PORTRAIT_RATIOS = { video: 9 / 16, image: 4 / 5 };
const REFRAMED_SHORT_SIDE = 1080;

// H.264 with 4:2:0 chroma needs even dimensions.
const roundToEven = (value) => Math.max(2, Math.round(value / 2) * 2);

/** Returns the largest size of `ratio` whose shorter side is at most `shortSide`. */
function fitSize(ratio, shortSide, limits) {
  const { maxWidth = Infinity, maxLongSide = Infinity, maxShortSide = Infinity } = limits;
  const maxHeight = Math.min(
    Math.min(shortSide, maxShortSide) / Math.min(ratio, 1),
    maxLongSide / Math.max(ratio, 1),
    maxWidth / ratio,
  );
  const width = roundToEven(maxHeight * ratio);
  const height = roundToEven(maxHeight);
  // Rounding must not push the ratio past the network's limit.
  if (width / height > limits.maxRatio) {
    return { width, height: height + 2 };
  }
  return { width, height: width / height < limits.minRatio ? height - 2 : height };
}

/**
 * Returns the file that `network` receives for `media`: its size in pixels, how the picture fits
 * that size (`none`, `pad` or `crop`), whether it may carry the team's logo, and its byte limit.
 */
export function getRenditionSpec(network, media, { framing, fit }) {
  const limits = LIMITS[network][media.kind] ?? {};
  const { minRatio = 0, maxRatio = Infinity, minShortSide = 0, maxBytes } = limits;
  const sourceRatio = media.width / media.height;
  const ratios = { original: sourceRatio, portrait: PORTRAIT_RATIOS[media.kind], square: 1 };
  const ratio = Math.min(Math.max(ratios[framing], minRatio), maxRatio);
  const isReframed = ratio !== sourceRatio;
  const shortSide = Math.min(
    media.width,
    media.height,
    isReframed ? REFRAMED_SHORT_SIDE : Infinity,
  );

  return {
    ...fitSize(ratio, Math.max(shortSide, minShortSide), limits),
    fit: isReframed ? fit : 'none',
    hasLogo: network !== 'tiktok',
    maxBytes,
  };
}
