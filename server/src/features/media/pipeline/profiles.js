// Lookahead gives the superfast preset the quality per byte of slower presets at a third of the time.
// At this preset, B-frames and weighted prediction take a quarter of the time and save no bytes.
const FAST_PARAMETERS = ['mbtree=1', 'rc-lookahead=10', 'bframes=0', 'weightp=0'];

/**
 * Encoder settings by the purpose of a render. `maxBitsPerPixel` bounds the size of noisy footage.
 * `allowsRemux` lets a source that needs no change be copied instead of encoded.
 */
export const PROFILES = {
  output: {
    crf: 22,
    x264Parameters: FAST_PARAMETERS,
    maxBitsPerPixel: 0.2,
    audioBitRate: 128_000,
    allowsRemux: true,
  },
  // Frequent keyframes make scrubbing quick.
  proxy: {
    crf: 26,
    x264Parameters: FAST_PARAMETERS,
    maxBitsPerPixel: 0.1,
    audioBitRate: 96_000,
    gopSec: 2,
    allowsRemux: true,
  },
  // A clip's original is encoded again for each of its outputs, so it keeps more detail.
  clip: { crf: 16, x264Parameters: [], maxBitsPerPixel: 0.5, audioBitRate: 256_000 },
  // Social networks refuse edit lists, without which B-frames would delay the picture.
  rendition: {
    crf: 21,
    x264Parameters: [...FAST_PARAMETERS, 'scenecut=0'],
    maxBitsPerPixel: 0.2,
    maxBitRate: 20_000_000,
    audioBitRate: 128_000,
    gopSec: 2,
    isSocial: true,
  },
};
