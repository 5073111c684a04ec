// Processes real camera files from SAMPLES_DIRECTORY/media/samples.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import {
  decodeFrame,
  decodePicture,
  describeLogo,
  probeMedia,
  UPRIGHT_LOGO,
} from '../support/decoded-media.js';
import { assertNear, listIntegers, processBytes } from './support.js';

const SAMPLES_DIRECTORY = path.join(process.env.SAMPLES_DIRECTORY, 'media/samples');

// Displayed width, height and duration in seconds.
const VIDEOS = {
  'android_hlg_color_chart.mp4': [1920, 1080, 0.3],
  'android_portrait_data_track_first.mp4': [1080, 1920, 0.1],
  'gopro_max.mp4': [848, 480, 10.51],
  'hdr10_pq.mp4': [1920, 1080, 1.02],
  'iphone_hlg_portrait_edit_list.mp4': [1080, 1920, 2.55],
  'iphone_jellyfish.mov': [640, 360, 2.86],
  'mirrored_matrix.mp4': [720, 1080, 1],
  'pixel7_rotated_180.mp4': [1920, 1080, 1.21],
  'pixel_two_video_tracks.mp4': [768, 1024, 2.1],
};

const PICTURES = {
  'iphone8_portrait.heic': [3024, 4032],
  ...Object.fromEntries(
    listIntegers(1, 9).map((number) => [`Landscape_${number}.jpg`, [1800, 1200]]),
  ),
};

const readSample = (fileName) => readFile(path.join(SAMPLES_DIRECTORY, fileName));

/** Real scenes contain red too, so only the logo's place in the bottom right corner is searched. */
function describeCornerLogo({ width, height, getColor }) {
  const shorterSide = Math.min(width, height);
  const isInCorner = (x, y) => x > width - 0.24 * shorterSide && y > height - 0.14 * shorterSide;
  return describeLogo({
    width,
    height,
    getColor: (x, y) => (isInCorner(x, y) ? getColor(x, y) : [0, 0, 0]),
  });
}

test('every sample has an expectation', async () => {
  const fileNames = (await readdir(SAMPLES_DIRECTORY)).filter((name) => !name.endsWith('.md'));

  assert.deepEqual(fileNames.sort(), Object.keys({ ...VIDEOS, ...PICTURES }).sort());
});

for (const [fileName, [width, height, durationSec]] of Object.entries(VIDEOS)) {
  test(`${fileName} becomes an upright, watermarked SDR video without location`, async () => {
    const { output } = await processBytes(await readSample(fileName));

    const { format, streams, video } = await probeMedia(output);
    assert.deepEqual(
      [video.width, video.height, video.pix_fmt, video.color_transfer, video.side_data_list],
      [width, height, 'yuv420p', 'bt709', undefined],
    );
    assertNear(Number(video.duration), durationSec, 0.04);
    assert.doesNotMatch(JSON.stringify({ format, streams }), /[".]location|"data"/);
    assert.deepEqual(describeCornerLogo(await decodeFrame(output)), UPRIGHT_LOGO);
  });
}

for (const [fileName, size] of Object.entries(PICTURES)) {
  test(`${fileName} becomes an upright, watermarked JPEG without EXIF data`, async () => {
    const { output } = await processBytes(await readSample(fileName));

    const { format, width, height, exif } = await sharp(output).metadata();
    assert.deepEqual([format, width, height, exif], ['jpeg', ...size, undefined]);
    assert.deepEqual(describeCornerLogo(await decodePicture(output)), UPRIGHT_LOGO);
  });
}
