import { randomBytes } from 'node:crypto';
import { createReadyAsset, uploadLogo, waitForProcessing } from '../../server/dev/media-client.js';
import {
  createAudio,
  createLogo,
  createPhoto,
  createVideo,
} from '../../server/dev/media-fixtures.js';
import { waitUntil } from '../../server/dev/wait-until.js';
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
  createSessionWithLaps,
  holdLaterChunks,
  readVideoState,
  toPickedFile,
  waitForImage,
  waitForVideo,
} from '../browser/media.mjs';

const CHUNK_BYTES = 1024 * 1024;
const TWO_SILENCES = {
  durationSec: 14,
  silences: [
    [2, 5],
    [8, 12],
  ],
};

/** A short video in three chunks. Players skip the MP4 `free` box that pads it. */
async function createPaddedVideo() {
  const box = randomBytes(2.5 * CHUNK_BYTES);
  box.writeUInt32BE(box.length);
  box.write('free', 4);
  return Buffer.concat([await createVideo({ durationSec: 2 }), box]);
}

async function pickMedia(page, files) {
  await getButton(page, 'Upload media').click();
  await pickFiles(page, () => getButton(page, 'Files').click(), files);
}

async function uploadMedia(page, files) {
  await pickMedia(page, files);
  await getButton(page, /^Upload \d/).click();
}

const pollVideoTime = (page) => expect.poll(async () => (await readVideoState(page)).currentTime);

test('a logo and a video are uploaded, and the watermarked result plays', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/team/logo');
  await pickFiles(
    page,
    () => getButton(page, 'Files').click(),
    toPickedFile('logo.png', await createLogo(), 'image/png'),
  );
  await expect(getButton(page, 'Remove logo')).toBeVisible();

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Media' }).click();
  await uploadMedia(page, toPickedFile('Pit stop.mp4', await createVideo({ durationSec: 3 })));
  await getButton(page, /Pit stop.*Ready/).click();
  await expect(getVisibleText(page, 'Added', { exact: true })).toBeVisible();

  await getButton(page, 'Play Pit stop').click();

  await pollVideoTime(page).toBeGreaterThan(0.5);
  expect((await readVideoState(page)).videoWidth).toBe(160);
});

test('an upload resumes after a lost connection and an app restart', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/media');
  const confirmedOffsets = [];
  page.on('response', (response) => {
    if (response.request().method() === 'PUT' && response.ok()) {
      confirmedOffsets.push(Number(new URL(response.url()).searchParams.get('offset')));
    }
  });
  const laterChunks = /\/uploads\/.*offset=[1-9]/;
  await page.route(laterChunks, (route) => route.abort('connectionreset'));
  const lostChunk = page.waitForEvent('requestfailed', (request) =>
    laterChunks.test(request.url()),
  );
  await uploadMedia(page, toPickedFile('Race 1.mp4', await createPaddedVideo()));
  await lostChunk;

  await setOffline(page, true);
  await page.unroute(laterChunks);
  await page.reload();
  await expect(getButton(page, /Race 1.*Will run when online/)).toBeVisible();
  await setOffline(page, false);

  await expect(getButton(page, /Race 1.*Ready/)).toBeVisible();
  expect(confirmedOffsets).toEqual([0, CHUNK_BYTES, 2 * CHUNK_BYTES]);
});

test('a paused upload stays paused after a restart, and finishes when resumed', async ({
  createOwner,
  openApp,
}) => {
  const page = await openApp(await createOwner(), '/media');
  const chunks = await holdLaterChunks(page);
  await uploadMedia(page, toPickedFile('Race 1.mp4', await createPaddedVideo()));
  await chunks.held;

  await getButton(page, /Race 1/).click();
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  chunks.release();
  await page.reload();
  await getButton(page, 'Resume').click();

  await expect(getButton(page, 'Share')).toBeVisible();
});

test('a cancelled upload frees its storage', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/media');
  const chunks = await holdLaterChunks(page);
  await uploadMedia(page, toPickedFile('Race 1.mp4', await createPaddedVideo()));
  await chunks.held;

  await getButton(page, /Race 1/).click();
  await getButton(page, 'Cancel upload').click();
  await confirmDialog(page, 'Cancel upload');
  await expect(getVisibleText(page, 'No media yet')).toBeVisible();
  chunks.release();

  await expect.poll(async () => (await owner.call('GET', '/media/limits')).usedBytes).toBe(0);
});

test('two chapters are joined into one video', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner(), '/media');
  await pickMedia(page, [
    toPickedFile('GX010023.mp4', await createVideo({ durationSec: 2 })),
    toPickedFile('GX020023.mp4', await createVideo({ durationSec: 3 })),
  ]);

  await page.getByRole('switch', { name: 'Join into one' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Race 1');
  await getButton(page, /^Upload 2 files/).click();

  await expect(getButton(page, /0:05.*Race 1.*Ready/)).toBeVisible();
});

test('a broken file fails with its reason, beside a photo that succeeds', async ({
  createOwner,
  openApp,
}) => {
  const page = await openApp(await createOwner(), '/media');

  await uploadMedia(page, [
    toPickedFile('Broken.mp4', Buffer.from('not a video')),
    toPickedFile('Podium.jpg', await createPhoto(), 'image/jpeg'),
  ]);

  await expect(getButton(page, /Podium.*Ready/)).toBeVisible();
  await getButton(page, /Broken.*Failed/).click();
  await expect(getVisibleText(page, /^This file is/)).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
});

test('a thumbnail that failed to load offline appears on reconnect', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  await createReadyAsset(owner, await createPhoto(), { kind: 'image' });
  const page = await openApp(owner, '/media');
  await waitForImage(page);
  await setOffline(page, true);
  const failedRequest = page.waitForEvent(
    'requestfailed',
    (request) => request.resourceType() === 'image',
  );
  await page.reload();
  await failedRequest;
  await expect(getButton(page, 'Sync status: Offline')).toBeVisible();

  await setOffline(page, false);

  await waitForImage(page);
});

test('a trim chosen offline waits, and then gives the previewed length', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const asset = await createReadyAsset(owner, await createVideo(TWO_SILENCES));
  const page = await openApp(owner, `/media/assets/${asset.id}`);
  await getButton(page, /Trim silence/).click();
  await getButton(page, 'Keep 0:02 – 0:05').click();
  await expect(page.getByLabel('0:14 before, 0:10 after')).toBeVisible();

  await setOffline(page, true);
  await getButton(page, 'Process').click();
  await expect(getVisibleText(page, 'Your request is saved on this phone.')).toBeVisible();
  await setOffline(page, false);

  await expect(getVisibleText(page, '0:04 of silence cut')).toBeVisible();
  await expect.poll(async () => (await readVideoState(page)).duration).toBeCloseTo(10.2, 0);
});

test('listening to a silence of an audio briefing stops after it', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const asset = await createReadyAsset(
    owner,
    await createAudio({ durationSec: 30, silences: [[3, 5.2]] }),
    { kind: 'audio' },
  );
  const page = await openApp(owner, `/media/assets/${asset.id}/trim`);
  await waitForVideo(page);

  await getButton(page, 'Listen to 0:03 – 0:05').click();

  await pollVideoTime(page).toBeGreaterThan(6);
  await expect.poll(async () => (await readVideoState(page)).paused).toBe(true);
  expect((await readVideoState(page)).currentTime).toBeLessThan(20);
});

test('a tap on the waveform seeks the video', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const asset = await createReadyAsset(owner, await createVideo(TWO_SILENCES));
  const page = await openApp(owner, `/media/assets/${asset.id}/trim`);
  await waitForVideo(page);

  await page.getByRole('slider', { name: 'Waveform' }).click();

  await pollVideoTime(page).toBeCloseTo(7, 0);
});

test('a video is aligned, and its best lap goes to the composer as a square clip', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  await uploadLogo(owner, await createLogo());
  const { session, laps } = await createSessionWithLaps(owner);
  const [bestLap] = laps
    .filter(({ type }) => type === 'flying')
    .sort((a, b) => a.timeMs - b.timeMs);
  const lapName = `Lap ${bestLap.number}`;
  // It ends 3 s into the best lap, which keeps the export short.
  const video = await createVideo({ durationSec: 4 });
  await createReadyAsset(owner, video, { sessionId: session.id, eventId: session.eventId });
  const page = await openApp(owner, `/sessions/${session.id}/analysis?tab=video`);

  await getButton(page, /Align this video/).click();
  await getButton(page, 'Forward one second').click();
  await page.getByRole('tab', { name: lapName }).click();
  await getButton(page, `${lapName} starts here`).click();
  await page.getByRole('tab', { name: lapName }).click();
  await expect(page.getByLabel(`Time in lap ${bestLap.number}: 0:03.0`)).toBeVisible();

  await getButton(page, 'Clip the best lap').click();
  await page.getByRole('radio', { name: 'Square 1:1' }).click();
  await getButton(page, 'Export and post').click();
  await expect(page.getByRole('textbox', { name: /Caption/ })).toBeVisible();

  const { id } = await waitUntil(async () =>
    (await owner.listRecords('mediaAsset')).find((asset) => asset.clip),
  );
  const { output } = await waitForProcessing(owner, id);
  expect(output).toMatchObject({ hasWatermark: true, width: output.height });
  expect(output.durationSec).toBeCloseTo(3, 0);
});
