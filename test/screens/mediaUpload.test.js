import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chooseMenuItem, expectText, findButton, pressButton } from '../support/interactions';
import { createMediaFixture, createPickerAdapters, setIsOnline } from '../support/mediaFixture';
import { renderApp } from '../support/renderApp';

async function openUploadScreen(fixture, files, { isDenied, role } = {}) {
  const adapters = createPickerAdapters(files, { isDenied });
  const app = await renderApp({ fixture, role, path: 'media/upload', adapters });
  await pressButton('Camera roll');
  return app;
}

test('several files become separate assets, with the watermark on', async () => {
  const fixture = createMediaFixture();
  await openUploadScreen(fixture, [{ name: 'Pit stop.mov' }, { name: 'Podium.HEIC' }]);

  await pressButton(/^Upload 2 files/);

  await waitFor(() =>
    expect(fixture.team.listRecords('mediaAsset')).toMatchObject([
      { name: 'Pit stop', kind: 'video', watermark: true, status: 'ready' },
      { name: 'Podium', kind: 'image', watermark: true, status: 'ready' },
    ]),
  );
});

test('chapters are joined in the order that the user arranges', async () => {
  const fixture = createMediaFixture();
  await openUploadScreen(fixture, [{ name: 'GX02.mp4' }, { name: 'GX01.mp4' }]);

  fireEvent(await screen.findByLabelText('Join into one'), 'valueChange', true);
  await pressButton('Move GX01.mp4 up');
  await pressButton(/^Upload 2 files/);

  await waitFor(() =>
    expect(fixture.team.listRecords('mediaAsset')).toMatchObject([{ isUploaded: true }]),
  );
  const uploads = fixture.media.listUploads(fixture.team.listRecords('mediaAsset')[0]);
  expect(uploads.map(({ bytes }) => bytes.toString().trim())).toEqual(['GX01.mp4', 'GX02.mp4']);
});

test.each([
  [{ name: 'race.mp4', sizeBytes: 500_000_001 }, 'This file is larger than the limit of 500 MB.'],
  [{ name: 'race.mp4', sizeBytes: 0 }, 'This file is empty.'],
  [{ name: 'notes.txt' }, 'This file is not a video, photo or recording that Outlap can read.'],
])('%j is refused before uploading', async (file, expectedMessage) => {
  await openUploadScreen(createMediaFixture(), [file]);

  await expectText(expectedMessage);
  expect(screen.queryByRole('button', { name: /^Upload/ })).toBeNull();
});

test('one tap removes the files that cannot be uploaded', async () => {
  await openUploadScreen(createMediaFixture(), [{ name: 'lap.mp4' }, { name: 'notes.txt' }]);

  await pressButton('Remove 1 file to continue');

  expect(await findButton(/^Upload 1 file/)).toBeEnabled();
});

test('files beyond the storage quota show the upgrade prompt and create nothing', async () => {
  const fixture = createMediaFixture({ tier: 'free' });
  fixture.media.seedReadyAsset({ sizeBytes: 5e9 - 150 });
  const { device } = await openUploadScreen(fixture, [{ name: '1.mp4' }, { name: '2.mp4' }]);

  await pressButton(/^Upload 2 files/);

  await expectText('The Free plan includes 5 GB of media.');
  expect(device.listRecords('mediaAsset')).toHaveLength(1);
});

test('a denied camera roll is explained, and the file picker still works', async () => {
  await openUploadScreen(createMediaFixture(), [{ name: 'lap.mp4' }], {
    isDenied: true,
  });
  await expectText('Outlap can’t see your camera roll');

  await pressButton('Choose from Files');

  await expectText('lap.mp4');
});

test('an upload made offline says that it waits, and runs on reconnect', async () => {
  const { device } = await openUploadScreen(createMediaFixture(), [{ name: 'lap.mp4' }]);
  await setIsOnline(device, false);

  await pressButton(/^Upload 1 file/);
  await screen.findByText('lap');
  expect(screen.getByText('Will run when online')).toBeOnTheScreen();
  await setIsOnline(device, true);

  await expectText('Ready');
});

test('without a team logo, the upload options promise no watermark', async () => {
  await openUploadScreen(createMediaFixture(), [{ name: 'lap.mp4' }], { role: 'member' });

  await expectText('Nothing is watermarked until an admin adds one.');
});

async function openQueuedAsset(fixture) {
  const { device } = await openUploadScreen(fixture, [{ name: 'lap.mp4' }]);
  await setIsOnline(device, false);
  await pressButton(/^Upload 1 file/);
  await pressButton('lap');
  return device;
}

test('options that are changed while a file waits apply to its first processing', async () => {
  const fixture = createMediaFixture();
  const device = await openQueuedAsset(fixture);

  await chooseMenuItem('Processing options');
  fireEvent(await screen.findByLabelText('Trim silence'), 'valueChange', true);
  await pressButton('Save');
  await setIsOnline(device, true);

  await expectText('Nothing to cut');
});

test('a post can be started while its file waits', async () => {
  await openQueuedAsset(createMediaFixture());

  await pressButton('Create post');

  expect(await findButton('Media: lap')).toBeOnTheScreen();
});
