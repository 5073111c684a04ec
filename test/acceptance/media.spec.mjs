import { downloadAssetFile, uploadLogo } from '../../server/dev/media-client.js';
import {
  createLogo,
  createRotatedVideo,
  createSilenceVideo,
} from '../../server/dev/media-fixtures.js';
import {
  decodeFrame,
  describeLogo,
  isPictureUpright,
  probeMedia,
} from '../../server/test/support/decoded-media.js';
import { expect, getButton, pickFiles, test } from '../browser/fixtures.mjs';
import { toPickedFile } from '../browser/media.mjs';

const PROCESSING_TIMEOUT_MS = 120_000;

async function pickVideo(page, bytes) {
  await getButton(page, 'Upload media').click();
  await pickFiles(page, () => getButton(page, 'Files').click(), toPickedFile('Onboard.mp4', bytes));
}

/** Uploads the picked video, waits until its card shows `resultText`, and returns the output. */
async function processPickedVideo(page, owner, resultText) {
  await getButton(page, /^Upload 1 file/).click();
  await expect(getButton(page, resultText)).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
  const [asset] = await owner.listRecords('mediaAsset');
  return downloadAssetFile(owner, asset.id);
}

test('Rotated video watermark', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  await uploadLogo(owner, await createLogo());
  const rotatedVideo = await createRotatedVideo({ width: 360, height: 640 });
  expect((await probeMedia(rotatedVideo)).video).toMatchObject({ width: 640, height: 360 });
  const page = await openApp(owner, '/media');
  await pickVideo(page, rotatedVideo);

  const output = await processPickedVideo(page, owner, /Onboard.*Ready/);

  expect((await probeMedia(output)).video).toMatchObject({ width: 360, height: 640 });
  const frame = await decodeFrame(output, 0.5);
  expect(isPictureUpright(frame)).toBe(true);
  expect(describeLogo(frame)).toEqual({ corner: 'bottomRight', isUpright: true });
});

test('Silence trimming', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/media');
  await pickVideo(page, await createSilenceVideo());
  await page.getByRole('switch', { name: 'Trim silence' }).click();

  const output = await processPickedVideo(page, owner, /0:50.*Onboard.*silence cut/);

  // 0.1 s of the 10 s silence stays on each side of the cut.
  const { video, audio } = await probeMedia(output);
  expect(Number(video.duration)).toBeCloseTo(50.2, 1);
  expect(Number(audio.duration)).toBeCloseTo(50.2, 1);
});
