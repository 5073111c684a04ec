import sharp from 'sharp';
import { openImage, probeImage } from './image-decoder.js';
import { MediaError } from './media-error.js';

const MAX_LOGO_SIDE = 2048;
const PREVIEW_SIDE = 480;

const createBounds = (side) => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

/** Returns an uploaded picture as `{ logo, logoWidth, logoHeight }`, where `logo` is a PNG. */
export async function normalizeLogo(path) {
  try {
    const probe = await probeImage(path);
    if (!probe) {
      throw new Error('the file has no known image signature');
    }
    const image = await openImage({ path, probe });
    const { data, info } = await image
      .resize(createBounds(MAX_LOGO_SIDE))
      .ensureAlpha()
      .png()
      .toBuffer({ resolveWithObject: true });
    return { logo: data, logoWidth: info.width, logoHeight: info.height };
  } catch (error) {
    throw new MediaError('invalid_logo', `cannot read the logo: ${error.message}`);
  }
}

export function createLogoPreview(logo) {
  return sharp(logo).resize(createBounds(PREVIEW_SIDE)).png().toBuffer();
}

/** Returns a sharp pipeline of the logo at its final size and opacity. */
export function createOverlay(logo, { width, height }, { opacityPercent }) {
  const opacityMask = {
    create: {
      width,
      height,
      channels: 4,
      background: { r: 0, g: 0, b: 0, alpha: opacityPercent / 100 },
    },
  };
  return sharp(logo)
    .resize({ width, height, fit: 'fill' })
    .composite([{ input: opacityMask, blend: 'dest-in' }])
    .png();
}
