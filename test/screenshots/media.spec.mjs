import { randomBytes } from 'node:crypto';
import { createReadyAsset, uploadAsset, waitForProcessing } from '../../server/dev/media-client.js';
import { createPhoto, createVideo } from '../../server/dev/media-fixtures.js';
import {
  confirmDialog,
  expect,
  getButton,
  getVisibleText,
  pickFiles,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import {
  createPracticeSession,
  createSessionWithLaps,
  holdLaterChunks,
  overrideAssets,
  toPickedFile,
} from '../browser/media.mjs';
import { captureScreen } from '../browser/screenshots.mjs';

const LONG_NAME = 'Race 2 onboard from the last row of the grid to the podium, in the rain';

const openAsset = (openApp, user, asset, suffix = '') =>
  openApp(user, `/media/assets/${asset.id}${suffix}`);
const waitForImage = (page) =>
  page.waitForFunction(() => [...document.images].some((image) => image.naturalWidth > 0));
const waitForVideo = (page) =>
  page.waitForFunction(() => [...document.querySelectorAll('video')].at(-1)?.readyState >= 3);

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

test('asset', async ({ demo, openApp }) => {
  const page = await openAsset(openApp, demo.users.media, demo.media.onboard);
  await waitForVideo(page);
  await captureScreen(page, 'media/asset');
  await getButton(page, /^Export Late brake/).click();
  await page.getByRole('radio', { name: 'Tall 9:16' }).click();
  await captureScreen(page, 'media/clip-export');
  await getButton(page, 'Close').click();
  await getButton(page, /^Edit Late brake/).click();
  await waitForVideo(page);
  await captureScreen(page, 'media/clip-marker');
  await getButton(page, 'Back').click();
  await getVisibleText(page, /^Added by/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'media/asset-details');
  for (const [menuItem, name] of [
    ['Rename', 'rename'],
    ['Link to a session', 'link'],
    ['Process again', 'reprocess'],
  ]) {
    await getButton(page, 'More actions').click();
    await confirmDialog(page, menuItem);
    await captureScreen(page, `media/asset-${name}`);
    await getButton(page, 'Close').click();
  }
});

test('other kinds of asset', async ({ demo, openApp }) => {
  for (const [key, name] of [
    ['podium', 'photo'],
    ['gridWalk', 'portrait'],
    ['radio', 'audio'],
  ]) {
    const page = await openAsset(openApp, demo.users.media, demo.media[key]);
    await (name === 'photo' ? waitForImage(page) : waitForVideo(page));
    await captureScreen(page, `media/asset-${name}`);
    await page.close();
  }
});

test('silence trim', async ({ demo, openApp }) => {
  const page = await openAsset(openApp, demo.users.media, demo.media.briefing, '/trim');
  await expect(getButton(page, 'Adjust')).toBeVisible();
  await waitForVideo(page);
  await captureScreen(page, 'media/trim');
  await getButton(page, /^Keep/).first().click();
  await getButton(page, 'Adjust').click();
  await page.getByRole('slider', { name: 'Waveform' }).click();
  await captureScreen(page, 'media/trim-adjust');

  const audioPage = await openAsset(openApp, demo.users.media, demo.media.radio, '/trim');
  await expect(getButton(audioPage, 'Adjust')).toBeVisible();
  await captureScreen(audioPage, 'media/trim-audio');
});

for (const [name, videoOptions, title] of [
  ['no-audio', { hasAudio: false }, 'This video has no audio'],
  ['no-silence', {}, 'Nothing to cut'],
  ['all-silent', { silences: [[0, 4]] }, 'Silent from start to end'],
]) {
  test(`silence trim: ${name}`, async ({ createOwner, openApp }) => {
    const owner = await createOwner();
    const asset = await createReadyAsset(
      owner,
      await createVideo({ durationSec: 4, ...videoOptions }),
      { name: LONG_NAME },
    );
    const page = await openAsset(openApp, owner, asset, '/trim');
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `media/trim-${name}`);
  });
}

test('session video', async ({ demo, openApp }) => {
  const { sessionId } = demo.media.onboard;
  const page = await openApp(demo.users.driver, `/sessions/${sessionId}/analysis?tab=video`);
  await waitForVideo(page);
  await getButton(page, 'Turn 3 on the map').click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'media/session-video');
  await getButton(page, 'Align again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'media/session-clips');
  await getButton(page, 'Align again').click();
  await waitForVideo(page);
  await captureScreen(page, 'media/alignment');
});

test('session without a video', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createSessionWithLaps(owner);
  const page = await openApp(owner, `/sessions/${session.id}/analysis?tab=video`);
  await getButton(page, 'Clip the best lap').click();
  await expect(getButton(page, /^Edit Best lap/)).toBeVisible();
  await captureScreen(page, 'media/session-no-video');
  await getButton(page, /^Edit Best lap/).click();
  await page.getByLabel('Time in').fill('2:00');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'media/clip-marker-no-video');
});

test('upload', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ tier: 'free' });
  await createPracticeSession(owner);
  const page = await openApp(owner, '/media');
  await expect(page.getByText('No media yet')).toBeVisible();
  await captureScreen(page, 'media/library-empty');
  await getButton(page, 'Upload').click();
  await captureScreen(page, 'media/upload-empty');
  await page.evaluate(() => (globalThis.OUTLAP_DENY_CAMERA_ROLL = true));
  await getButton(page, 'Camera roll').click();
  await captureScreen(page, 'media/upload-denied');

  await getButton(page, 'Back').click();
  await getButton(page, 'Upload').click();
  await pickFiles(page, () => getButton(page, 'Files').click(), [
    toPickedFile('GX010023.MP4', randomBytes(2e6)),
    toPickedFile('GX020023.MP4', randomBytes(1.4e6)),
    toPickedFile(`${LONG_NAME}.txt`, randomBytes(10), 'text/plain'),
  ]);
  await captureScreen(page, 'media/upload-refused');
  await getButton(page, /^Remove Race 2/).click();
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

test('processing states', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ tier: 'free' });
  const video = await createVideo();
  const race = await createReadyAsset(owner, video, { name: LONG_NAME });
  const stopped = await createReadyAsset(owner, video, { name: 'Warm-up' });
  const broken = await uploadAsset(owner, Buffer.from('not a video'), { name: 'Pit stop' });
  await waitForProcessing(owner, broken.id);
  await owner.createRecord('mediaAsset', { name: 'Team radio', kind: 'audio' });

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
  await expect(page.getByText('Not processed')).toBeVisible();
  await waitForImage(page);
  await captureScreen(page, 'media/library-processing');
  await setOffline(page, true);
  await getButton(page, 'Upload').click();
  await pickFiles(
    page,
    () => getButton(page, 'Files').click(),
    toPickedFile('Podium.jpg', await createPhoto(), 'image/jpeg'),
  );
  await captureScreen(page, 'media/upload-offline');
  await getButton(page, /^Upload 1 file/).click();
  await expect(getButton(page, /Podium/)).toBeVisible();
  await captureScreen(page, 'media/library-states');

  await setOffline(page, false);
  await getButton(page, /Pit stop/).click();
  await captureScreen(page, 'media/asset-failed');
  await getButton(page, 'Back').click();
  await getButton(page, /Race 2 onboard/).click();
  await captureScreen(page, 'media/asset-processing');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('team logo', async ({ demo, createOwner, openApp }) => {
  const page = await openApp(demo.users.owner, '/team/logo');
  await waitForImage(page);
  await captureScreen(page, 'media/logo');

  const emptyPage = await openApp(await createOwner(), '/team/logo');
  await expect(emptyPage.getByText('No team logo yet')).toBeVisible();
  await captureScreen(emptyPage, 'media/logo-empty');
});
