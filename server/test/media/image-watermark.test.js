import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createPhoto, drawTestPicture } from '../../dev/media-fixtures.js';
import {
  decodePicture,
  describeLogo,
  isPictureUpright,
  isSimilarColor,
  UPRIGHT_LOGO,
} from '../support/decoded-media.js';
import { processBytes } from './support.js';

// How a camera stores an upright picture under each EXIF orientation: mirrored first, then turned.
const STORED_POSES = {
  1: { isMirrored: false, angle: 0 },
  2: { isMirrored: true, angle: 0 },
  3: { isMirrored: false, angle: 180 },
  4: { isMirrored: true, angle: 180 },
  5: { isMirrored: true, angle: 270 },
  6: { isMirrored: false, angle: 270 },
  7: { isMirrored: true, angle: 90 },
  8: { isMirrored: false, angle: 90 },
};

async function createOrientedPicture(orientation, format) {
  const { isMirrored, angle } = STORED_POSES[orientation];
  const mirroredPicture = await drawTestPicture().flop(isMirrored).png().toBuffer();
  const storedPicture = await sharp(mirroredPicture).rotate(angle).toBuffer();
  return sharp(storedPicture).withMetadata({ orientation }).toFormat(format).toBuffer();
}

const CASES = [
  ...Object.keys(STORED_POSES).map((orientation) => [Number(orientation), 'jpeg']),
  [6, 'png'],
  [5, 'webp'],
];

for (const [orientation, format] of CASES) {
  test(`a ${format} with EXIF orientation ${orientation} comes out upright with an upright logo`, async () => {
    const { output } = await processBytes(await createOrientedPicture(orientation, format));

    const picture = await decodePicture(output);
    assert.deepEqual([picture.width, picture.height], [320, 240]);
    assert.ok(isPictureUpright(picture));
    assert.deepEqual(describeLogo(picture), UPRIGHT_LOGO);
  });
}

test('the output carries no EXIF data, so no location or orientation', async () => {
  const gps = { GPSLatitudeRef: 'N', GPSLatitude: '50/1 20/1 8/1' };
  const photo = await drawTestPicture().withExif({ IFD3: gps }).jpeg().toBuffer();

  const { output } = await processBytes(photo, { hasLogo: false });

  assert.equal((await sharp(output).metadata()).exif, undefined);
});

test('a Display P3 photo keeps its colors in sRGB', async () => {
  const photo = await drawTestPicture().withIccProfile('p3').jpeg({ quality: 95 }).toBuffer();

  const picture = await decodePicture((await processBytes(photo)).output);

  assert.ok(isSimilarColor(picture.getColor(80, 60), [40, 160, 60], 8));
});

test('a grayscale photo gets a logo in color', async () => {
  const photo = await drawTestPicture().toColourspace('b-w').jpeg().toBuffer();

  const picture = await decodePicture((await processBytes(photo)).output);

  assert.deepEqual(describeLogo(picture), UPRIGHT_LOGO);
});

test('a truncated photo fails as damaged', async () => {
  const photo = await createPhoto({ width: 1600, height: 1200 });

  await assert.rejects(processBytes(photo.subarray(0, photo.length / 2)), {
    code: 'damaged_media',
  });
});

test('a photo that declares more than 200 megapixels is refused before it is decoded', async () => {
  const photo = await createPhoto();
  const sizeOffset = photo.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  photo.writeUInt16BE(20_000, sizeOffset);
  photo.writeUInt16BE(20_000, sizeOffset + 2);

  await assert.rejects(processBytes(photo), { code: 'image_too_large' });
});
