import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRecording } from '../fakeApi/fakeMedia';
import { createMediaWorld, pressButton, seedSession } from '../support/mediaWorld';
import { renderApp } from '../support/renderApp';
import { createDeviceStorage } from '../support/testAdapters';

/** Opens the upload screen on a phone whose pickers return `files`, each `{ name, sizeBytes? }`. */
async function openUploadScreen(world, files, { isDenied = false, role } = {}) {
  const storage = createDeviceStorage();
  const pickedFiles = files.map(({ name, sizeBytes = 100 }) => ({
    uri: `picked://${name}`,
    name,
    sizeBytes,
  }));
  pickedFiles.forEach(({ uri, name }) =>
    storage.pickedFiles.set(uri, Buffer.from(name.padEnd(100))),
  );
  const pickers = {
    pickDocuments: async () => pickedFiles,
    pickFromCameraRoll: async () => ({ isDenied, files: isDenied ? [] : pickedFiles }),
  };
  const app = await renderApp({
    world,
    role,
    path: 'media/upload',
    adapters: { storage, pickers },
  });
  await pressButton(app.user, 'Camera roll');
  return app;
}

test('the library shows the part and the time left of a long video', async () => {
  const world = createMediaWorld();
  const progress = { fraction: 0.6, completedPartCount: 5, partCount: 9, remainingSec: 110 };
  world.seed('mediaAsset', { name: 'Race 1', kind: 'video', status: 'processing', progress });

  await renderApp({ world, path: 'media' });

  expect(await screen.findByText('Part 6 of 9 · 2 min left')).toBeOnTheScreen();
});

test('the library shows how much silence was cut', async () => {
  const world = createMediaWorld();
  world.media.seedReadyAsset({ trimSilence: true }, createRecording({ silencesSec: [[20, 30]] }));

  await renderApp({ world, path: 'media' });

  expect(await screen.findByText('0:10 of silence cut')).toBeOnTheScreen();
});

test('the library shows the storage used against the tier', async () => {
  const world = createMediaWorld({ tier: 'plus' });
  world.media.seedReadyAsset({ sizeBytes: 12.4e9 });

  await renderApp({ world, path: 'media' });

  expect(await screen.findByText('12.4 of 50 GB')).toBeOnTheScreen();
});

test.each([
  ['Photos', 'Podium'],
  ['Failed', 'Broken onboard'],
])('the filter %s leaves only %s', async (filterLabel, expectedName) => {
  const world = createMediaWorld();
  world.media.seedReadyAsset({ name: 'Podium', kind: 'image' });
  world.seed('mediaAsset', { name: 'Broken onboard', kind: 'video', status: 'failed' });
  const { user } = await renderApp({ world, path: 'media' });

  await pressButton(user, 'Filter');
  await user.press(await screen.findByRole('radio', { name: filterLabel }));

  expect(await screen.findByText('1 of 2 · Show all')).toBeOnTheScreen();
  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test('the event filter leaves only the assets of that event', async () => {
  const world = createMediaWorld();
  world.media.seedReadyAsset({ name: 'Pole lap', eventId: seedSession(world).eventId });
  world.media.seedReadyAsset({ name: 'Workshop tour' });
  const { user } = await renderApp({ world, path: 'media' });

  await pressButton(user, 'Filter');
  await pressButton(user, 'Event: All events');
  await user.press(await screen.findByRole('radio', { name: /Round 3/ }));

  expect(await screen.findByText('1 of 2 · Show all')).toBeOnTheScreen();
  expect(screen.getByText('Pole lap')).toBeOnTheScreen();
});

test('several files become separate assets, with the watermark on', async () => {
  const world = createMediaWorld();
  const { user } = await openUploadScreen(world, [
    { name: 'Pit stop.mov' },
    { name: 'Podium.HEIC' },
  ]);

  await pressButton(user, /^Upload 2 files/);

  await waitFor(() =>
    expect(world.team.listRecords('mediaAsset')).toMatchObject([
      { name: 'Pit stop', kind: 'video', watermark: true, status: 'ready' },
      { name: 'Podium', kind: 'image', watermark: true, status: 'ready' },
    ]),
  );
});

test('chapters are joined in the order that the user arranges', async () => {
  const world = createMediaWorld();
  const { user } = await openUploadScreen(world, [{ name: 'GX02.mp4' }, { name: 'GX01.mp4' }]);

  fireEvent(await screen.findByLabelText('Join into one'), 'valueChange', true);
  await pressButton(user, 'Move GX01.mp4 up');
  await pressButton(user, /^Upload 2 files/);

  await waitFor(() =>
    expect(world.team.listRecords('mediaAsset')).toMatchObject([{ isUploaded: true }]),
  );
  const uploads = world.media.listUploads(world.team.listRecords('mediaAsset')[0]);
  expect(uploads.map(({ bytes }) => bytes.toString().trim())).toEqual(['GX01.mp4', 'GX02.mp4']);
});

test.each([
  [{ name: 'race.mp4', sizeBytes: 500_000_001 }, 'This file is larger than the limit of 500 MB.'],
  [{ name: 'race.mp4', sizeBytes: 0 }, 'This file is empty.'],
  [{ name: 'notes.txt' }, 'This file is not a video, photo or recording that Outlap can read.'],
])('%j is refused before uploading', async (file, expectedMessage) => {
  await openUploadScreen(createMediaWorld(), [file]);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove 1 file to continue' })).toBeDisabled();
});

test('files beyond the storage quota show the upgrade prompt and create nothing', async () => {
  const world = createMediaWorld({ tier: 'free' });
  world.media.seedReadyAsset({ sizeBytes: 5e9 - 150 });
  const { user, device } = await openUploadScreen(world, [{ name: '1.mp4' }, { name: '2.mp4' }]);

  await pressButton(user, /^Upload 2 files/);

  expect(await screen.findByText('The Free plan includes 5 GB of media.')).toBeOnTheScreen();
  expect(device.listRecords('mediaAsset')).toHaveLength(1);
});

test('a denied camera roll is explained, and the file picker still works', async () => {
  const { user } = await openUploadScreen(createMediaWorld(), [{ name: 'lap.mp4' }], {
    isDenied: true,
  });
  expect(await screen.findByText('Outlap can’t see your camera roll')).toBeOnTheScreen();

  await pressButton(user, 'Choose from Files');

  expect(await screen.findByText('lap.mp4')).toBeOnTheScreen();
});

test('an upload made offline says that it waits, and runs on reconnect', async () => {
  const { user, device } = await openUploadScreen(createMediaWorld(), [{ name: 'lap.mp4' }]);
  act(() => device.adapters.setIsOnline(false));

  await pressButton(user, /^Upload 1 file/);
  await screen.findByText('lap');
  expect(screen.getByText('Will run when online')).toBeOnTheScreen();
  act(() => device.adapters.setIsOnline(true));

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('without a team logo, the upload options promise no watermark', async () => {
  await openUploadScreen(createMediaWorld(), [{ name: 'lap.mp4' }], { role: 'member' });

  expect(
    await screen.findByText('Nothing is watermarked until an admin adds one.'),
  ).toBeOnTheScreen();
});
