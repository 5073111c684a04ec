// The library and uploads. mediaAssets.spec.mjs has the screens of one asset.
import { randomBytes } from 'node:crypto';
import { loadArtwork } from '../../server/dev/demo/artwork/cache.js';
import * as artwork from '../../server/dev/demo/artwork/index.js';
import { createReadyAsset, uploadAsset, waitForProcessing } from '../../server/dev/media-client.js';
import { expect, getButton, openPath, pickFiles, setOffline, test } from '../browser/fixtures.mjs';
import {
  createPracticeSession,
  holdLaterChunks,
  LONG_NAME,
  overrideAssets,
  toPickedFile,
  waitForImage,
} from '../browser/media.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';

const PULL_PATTERN = /\/sync(\?|$)/;

const pickFromFiles = (page, files) =>
  pickFiles(page, () => getButton(page, 'Files').click(), files);

const pickPhoto = async (page) =>
  pickFromFiles(
    page,
    toPickedFile('Podium.jpg', await loadArtwork(artwork.createPodiumPhoto), 'image/jpeg'),
  );

test('library', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, '/media');
  await waitForImage(page);
  await captureScreen(page, 'media/library');
  await getButton(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Failed' }).click();
  await captureScreen(page, 'media/library-filter');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'media/library-no-match');
});

test('library before the first sync', async ({ createOwner, openApp }) => {
  const { accessToken, refreshToken, member } = await createOwner();
  const page = await openApp(null);
  await page.route(PULL_PATTERN, () => {});
  await page.evaluate(
    (credentials) => localStorage.setItem('outlap.credentials', JSON.stringify(credentials)),
    { accessToken, refreshToken, member },
  );
  await openPath(page, '/media');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'media/library-loading');
  await setOffline(page, true);
  await captureWhenVisible(page, 'This needs a connection', 'media/library-error');
});

test('library as a sponsor', async ({ createOwner, openApp }) => {
  const page = await openApp(await (await createOwner()).addMember('sponsor'), '/media/upload');
  await captureWhenVisible(page, 'Access denied', 'media/upload-access-denied');
});

test('upload', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ tier: 'free' });
  await createPracticeSession(owner);
  const page = await openApp(owner, '/media');
  await captureWhenVisible(page, 'No media yet', 'media/library-empty');
  await getButton(page, 'Upload media').click();
  await captureScreen(page, 'media/upload-empty');
  await page.evaluate(() => (globalThis.OUTLAP_DENY_CAMERA_ROLL = true));
  await getButton(page, 'Camera roll').click();
  await captureScreen(page, 'media/upload-denied');

  await getButton(page, 'Back').click();
  await getButton(page, 'Upload media').click();
  await pickFromFiles(page, [
    toPickedFile('GX010023.MP4', randomBytes(2e6)),
    toPickedFile('GX020023.MP4', randomBytes(1.4e6)),
    toPickedFile(`${LONG_NAME}.txt`, randomBytes(10), 'text/plain'),
  ]);
  await captureScreen(page, 'media/upload-refused');
  await getButton(page, 'Remove 1 file to continue').click();
  await page.getByRole('switch', { name: 'Join into one' }).click();
  await captureScreen(page, 'media/upload-joined');

  const chunks = await holdLaterChunks(page);
  await getButton(page, /^Upload 2 files/).click();
  await chunks.held;
  await captureScreen(page, 'media/library-uploading');
  await getButton(page, /GX010023/).click();
  await captureScreen(page, 'media/asset-uploading');
  await setOffline(page, true);
  await captureScreen(page, 'media/asset-offline');
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'media/asset-paused');
});

test('upload that the server refuses', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ tier: 'free' });
  const page = await openApp(owner, '/media/upload');
  await expect(getButton(page, 'Files')).toBeVisible();
  await setOffline(page, true);
  await pickPhoto(page);
  await captureScreen(page, 'media/upload-offline');
  await getButton(page, /^Upload 1 file/).click();

  // A teammate's uploads take the whole quota in the meantime.
  const { id } = await owner.createRecord('mediaAsset', {
    name: 'Race 1',
    kind: 'video',
    fileCount: 10,
  });
  for (let fileIndex = 0; fileIndex < 10; fileIndex += 1) {
    const file = { assetId: id, fileIndex, fileName: 'chapter.mp4', sizeBytes: 5e8 };
    await owner.call('POST', '/media/upload-url', file);
  }
  await setOffline(page, false);
  await captureWhenVisible(page, 'Upload failed', 'media/library-full');
  await getButton(page, /Podium/).click();
  await captureScreen(page, 'media/asset-upload-failed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Upload').click();
  await pickPhoto(page);
  await getButton(page, /^Upload 1 file/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'media/upload-tier-limit');
});

test('processing states', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ tier: 'free' });
  const { eventId } = await createPracticeSession(owner, { eventName: LONG_NAME });
  const createVideoAsset = async (createFile, name) =>
    createReadyAsset(owner, await loadArtwork(createFile), { name, eventId });
  const broken = await uploadAsset(owner, randomBytes(2e5), { name: 'Warm-up', eventId });
  await waitForProcessing(owner, broken.id);
  await owner.createRecord('mediaAsset', { name: 'Team radio', kind: 'audio', eventId });
  const stopped = await createVideoAsset(artwork.createPitStopVideo, 'Pit stop');
  const race = await createVideoAsset(artwork.createOnboardVideo, LONG_NAME);

  const page = await openApp(owner);
  const progress = { fraction: 0.62, completedPartCount: 5, partCount: 9, remainingSec: 110 };
  await overrideAssets(page, owner, {
    [race.id]: {
      status: 'processing',
      outputId: null,
      durationSec: 2530,
      sizeBytes: 4.6e9,
      progress,
      version: 99,
    },
    [stopped.id]: { status: 'pending', outputId: null, version: 99 },
  });

  await page.getByRole('tab', { name: 'Media' }).click();
  await waitForImage(page);
  await captureWhenVisible(page, 'Not processed', 'media/library-processing');
  await getButton(page, /Warm-up/).click();
  await captureScreen(page, 'media/asset-failed');
  await getButton(page, 'Back').click();
  await getButton(page, /^42:10/).click();
  await captureScreen(page, 'media/asset-processing');

  await getButton(page, 'Back').click();
  await setOffline(page, true);
  await getButton(page, 'Upload').click();
  await pickPhoto(page);
  await getButton(page, /^Upload 1 file/).click();
  await expect(getButton(page, /Podium/)).toBeVisible();
  await captureScreen(page, 'media/library-offline');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('team logo', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.owner, '/team/logo');
  await waitForImage(page);
  await captureScreen(page, 'media/logo');
});

test('first team logo', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner(), '/team/logo');
  await captureWhenVisible(page, 'No team logo yet', 'media/logo-empty');
  await pickFromFiles(page, toPickedFile('logo.png', randomBytes(100), 'image/png'));
  await captureWhenVisible(page, 'This logo wasn’t accepted', 'media/logo-refused');
  await setOffline(page, true);
  await pickFromFiles(page, toPickedFile('logo.png', await artwork.createTeamLogo(), 'image/png'));
  await waitForImage(page);
  await captureScreen(page, 'media/logo-offline');
});
