// The screens of one asset: playback, silence trimming, clips and alignment.
import { loadArtwork } from '../../server/dev/demo/artwork/cache.js';
import { createPitStopVideo } from '../../server/dev/demo/artwork/index.js';
import { createReadyAsset } from '../../server/dev/media-client.js';
import { createVideo } from '../../server/dev/media-fixtures.js';
import {
  confirmDialog,
  expect,
  getButton,
  getVisibleText,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import {
  createPracticeSession,
  createSessionWithLaps,
  LONG_NAME,
  waitForImage,
  waitForVideo,
} from '../browser/media.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';

const getAssetPath = (asset, suffix = '') => `/media/assets/${asset.id}${suffix}`;

async function chooseMenuItem(page, name) {
  await getButton(page, 'More actions').click();
  await confirmDialog(page, name);
}

async function createLongNamedVideo(owner) {
  const { id: sessionId, eventId } = await createPracticeSession(owner, { eventName: LONG_NAME });
  const fields = { name: LONG_NAME, eventId, sessionId };
  const asset = await createReadyAsset(owner, await loadArtwork(createPitStopVideo), fields);
  const marker = { mediaAssetId: asset.id, label: LONG_NAME, inMs: 1000, outMs: 4000 };
  await owner.createRecord('clipMarker', marker);
  return asset;
}

test('asset', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, getAssetPath(demo.media.onboard));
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
    await chooseMenuItem(page, menuItem);
    await captureScreen(page, `media/asset-${name}`);
    await getButton(page, 'Close').click();
  }
});

test('other kinds of asset', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, getAssetPath(demo.media.gridWalk));
  await waitForVideo(page);
  await captureScreen(page, 'media/asset-portrait');
  await openPath(page, getAssetPath(demo.media.radio));
  await expect(page.getByRole('slider', { name: 'Waveform' })).toBeVisible();
  await captureScreen(page, 'media/asset-audio');
  await openPath(page, getAssetPath(demo.media.podium));
  await waitForImage(page);
  await captureScreen(page, 'media/asset-photo');
  await chooseMenuItem(page, 'Delete');
  await captureScreen(page, 'media/asset-in-use');
});

test('asset with long names, offline and deleted', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const asset = await createLongNamedVideo(owner);
  const page = await openApp(owner, getAssetPath(asset));
  await waitForVideo(page);
  await getButton(page, /Watch with laps/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'media/asset-long-names');

  await setOffline(page, true);
  await page.reload();
  await getButton(page, 'Mark a clip').click();
  await captureWhenVisible(page, 'Playback needs a connection.', 'media/clip-marker-offline');
  await getButton(page, 'Save').click();
  await captureWhenVisible(page, 'Waiting to sync', 'media/asset-pending');
  await getButton(page, /^Export Race 2/).click();
  await captureScreen(page, 'media/clip-export-offline');
  await getButton(page, 'Close').click();
  await getButton(page, /Trim silence/).click();
  await captureWhenVisible(page, 'No waveform yet', 'media/trim-offline');

  await owner.deleteRecord('mediaAsset', asset.id);
  await setOffline(page, false);
  await captureWhenVisible(page, 'This recording isn’t here', 'media/trim-deleted');
  await getButton(page, 'Go back').click();
  await captureWhenVisible(page, 'This file isn’t here', 'media/asset-deleted');
});

test('silence trim', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, getAssetPath(demo.media.briefing, '/trim'));
  await expect(getButton(page, 'Adjust')).toBeVisible();
  await waitForVideo(page);
  await captureScreen(page, 'media/trim');
  await getButton(page, /^Keep/).first().click();
  await getButton(page, 'Adjust').click();
  await page.getByRole('slider', { name: 'Waveform' }).click();
  await captureScreen(page, 'media/trim-adjust');

  const audioPage = await openApp(demo.users.media, getAssetPath(demo.media.radio, '/trim'));
  await expect(getButton(audioPage, 'Adjust')).toBeVisible();
  await captureScreen(audioPage, 'media/trim-audio');
});

test('silence trim while the waveform loads', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, getAssetPath(demo.media.briefing));
  const heldRoute = new Promise((resolve) => page.route('**/levels', resolve));
  await getButton(page, /Trim silence/).click();
  await waitForVideo(page);
  await captureScreen(page, 'media/trim-loading');
  await (await heldRoute).abort();
  await captureWhenVisible(page, 'The waveform couldn’t be loaded', 'media/trim-error');
});

for (const [name, videoOptions, title] of [
  ['no-audio', { hasAudio: false }, 'This video has no audio'],
  ['no-silence', {}, 'Nothing to cut'],
  ['all-silent', { silences: [[0, 4]] }, 'Silent from start to end'],
]) {
  test(`silence trim: ${name}`, async ({ createOwner, openApp }) => {
    const owner = await createOwner();
    const video = await createVideo({ durationSec: 4, ...videoOptions });
    const asset = await createReadyAsset(owner, video, { name: LONG_NAME });
    const page = await openApp(owner, getAssetPath(asset, '/trim'));
    await captureWhenVisible(page, title, `media/trim-${name}`);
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

test('session video without laps', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const asset = await createLongNamedVideo(owner);
  const page = await openApp(owner, `/sessions/${asset.sessionId}/analysis?tab=video`);
  await waitForVideo(page);
  await captureScreen(page, 'media/session-no-laps');
  await openPath(page, getAssetPath(asset, '/align'));
  await captureWhenVisible(page, 'No lap to align with', 'media/alignment-empty');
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

  await owner.deleteRecord('session', session.id);
  await captureWhenVisible(page, 'This clip isn’t here', 'media/clip-marker-deleted');
});
