import { calculateLogoRectangle } from '@outlap/domain/media';
import { openImage, runImageOperation } from './image-decoder.js';
import { createOverlay } from './logo.js';
import { MediaError } from './media-error.js';

// The later values serve only a picture that would exceed its byte limit.
const JPEG_QUALITIES = [90, 80, 65, 50];
const SHARP_FITS = { crop: 'cover', none: 'fill', pad: 'contain' };
const MIN_WATERMARKED_SIDE = 8;

async function composePicture(file, { frame, fit, watermark, logo }) {
  const image = (await openImage(file))
    .flatten({ background: 'white' })
    .resize({ ...frame, fit: SHARP_FITS[fit] });
  if (!watermark) {
    return image;
  }
  if (Math.min(frame.width, frame.height) < MIN_WATERMARKED_SIDE) {
    const message = `picture ${frame.width}x${frame.height} has no room for a logo`;
    throw new MediaError('image_too_small', message);
  }
  const { left, top, ...size } = calculateLogoRectangle(frame, watermark);
  const input = await createOverlay(logo, size, watermark).toBuffer();
  return image.composite([{ input, left, top }]);
}

/** Writes the picture that `recipe` describes, as JPEG unless `format` names another. */
export async function encodeImage(file, recipe, outputPath, format = 'jpeg') {
  const { maxBytes = Infinity } = recipe;
  const image = await composePicture(file, recipe);
  for (const quality of JPEG_QUALITIES) {
    const formatOptions = format === 'png' ? {} : { quality };
    const { size } = await runImageOperation(() =>
      image.toFormat(format, formatOptions).toFile(outputPath),
    );
    if (size <= maxBytes) {
      return;
    }
  }
  throw new MediaError('processing_failed', `the picture does not fit maxBytes ${maxBytes}`);
}
