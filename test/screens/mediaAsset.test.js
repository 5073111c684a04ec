import { act, screen, waitFor } from '@testing-library/react-native';
import { createRecording } from '../fakeApi/fakeMedia';
import { createMediaWorld, loadPlayer, pressButton, seedSession } from '../support/mediaWorld';
import { renderApp } from '../support/renderApp';

const openAsset = (world, asset, adapters) =>
  renderApp({ world, path: `media/assets/${asset.id}`, adapters });

async function chooseMenuItem(user, name) {
  await pressButton(user, 'More actions');
  await pressButton(user, name);
}

test('switching from the trimmed result to the original keeps the moment', async () => {
  const world = createMediaWorld();
  const asset = world.media.seedReadyAsset(
    { trimSilence: true },
    createRecording({ silencesSec: [[20, 30]] }),
  );
  const { user } = await openAsset(world, asset);
  const resultPlayer = await loadPlayer('/result', 50.24);
  await pressButton(user, 'Play Onboard');
  act(() => resultPlayer.advanceTo(30.24));

  await user.press(screen.getByRole('radio', { name: 'Original · 1:00' }));

  expect(await loadPlayer('/original', 60)).toMatchObject({ currentTime: 40, playing: true });
});

test('a playback error offers another attempt', async () => {
  const world = createMediaWorld();
  const { user } = await openAsset(world, world.media.seedReadyAsset());
  const player = await loadPlayer('/result', 60);

  act(() => player.fail());
  await pressButton(user, 'Try again');
  act(() => player.finishLoading(60));

  expect(player.playing).toBe(true);
});

test('renaming an asset syncs its new name', async () => {
  const world = createMediaWorld();
  const asset = world.media.seedReadyAsset();
  const { user } = await openAsset(world, asset);

  await chooseMenuItem(user, 'Rename');
  await user.paste(await screen.findByLabelText('Name'), 'Pole lap');
  await pressButton(user, 'Save');

  await waitFor(() => expect(world.team.getRecord('mediaAsset', asset.id).name).toBe('Pole lap'));
});

test('linking an asset to a session moves its markers there too', async () => {
  const world = createMediaWorld();
  const session = seedSession(world);
  const asset = world.media.seedReadyAsset({ eventId: session.eventId });
  const marker = world.seed('clipMarker', { mediaAssetId: asset.id, inMs: 0, outMs: 5000 });
  const { user } = await openAsset(world, asset);

  await chooseMenuItem(user, 'Link to a session');
  await pressButton(user, 'Session: No session');
  await user.press(await screen.findByRole('radio', { name: /Practice/ }));
  await pressButton(user, 'Save');

  await waitFor(() =>
    expect(world.team.getRecord('clipMarker', marker.id).sessionId).toBe(session.id),
  );
  expect(world.team.getRecord('mediaAsset', asset.id).sessionId).toBe(session.id);
});

test('sharing hands over the result, and never the original', async () => {
  const world = createMediaWorld();
  const asset = world.media.seedReadyAsset({ name: 'Pole lap' });
  const sharing = { shareRemoteFile: jest.fn() };
  const { user } = await openAsset(world, asset, { sharing });

  await pressButton(user, 'Share');

  await waitFor(() =>
    expect(sharing.shareRemoteFile).toHaveBeenCalledWith({
      url: `http://api.test/files/${asset.outputId}/result`,
      fileName: 'Pole lap.mp4',
      mimeType: 'video/mp4',
    }),
  );
});

test('a confirmed delete removes the asset', async () => {
  const world = createMediaWorld();
  const { user } = await openAsset(world, world.media.seedReadyAsset());

  await chooseMenuItem(user, 'Delete');
  await pressButton(user, 'Delete');

  expect(await screen.findByText('No media yet')).toBeOnTheScreen();
});

test('an asset that a pending post uses cannot be deleted', async () => {
  const world = createMediaWorld();
  const { user } = await openAsset(world, world.media.seedReadyAsset({ isInUse: true }));

  await chooseMenuItem(user, 'Delete');

  expect(await screen.findByText('A post is waiting to use this')).toBeOnTheScreen();
});

test('a failed asset shows its reason and can be retried', async () => {
  const error = 'Processing stopped unexpectedly. Try again.';
  const world = createMediaWorld({ failure: { errorCode: 'processing_failed', error } });
  const { user } = await openAsset(world, world.media.seedReadyAsset({ isUploaded: true }));
  expect(await screen.findByText(error)).toBeOnTheScreen();

  world.media.settings.failure = null;
  await pressButton(user, 'Try again');

  expect(await screen.findByText('Create post')).toBeOnTheScreen();
});

test('stopped processing can be started again', async () => {
  const world = createMediaWorld();
  const asset = world.seed('mediaAsset', {
    name: 'Race',
    kind: 'video',
    status: 'processing',
    isUploaded: true,
  });
  const { user } = await openAsset(world, asset);

  await pressButton(user, 'Stop processing');
  await pressButton(user, 'Process');

  expect(await screen.findByText('Create post')).toBeOnTheScreen();
});

test('a result without a watermark says so', async () => {
  const world = createMediaWorld();

  await openAsset(world, world.media.seedReadyAsset({ kind: 'image' }));

  expect(await screen.findByText('Not added, because the team has no logo yet')).toBeOnTheScreen();
});

test('processing again adds a logo that the team uploaded later', async () => {
  const world = createMediaWorld();
  const asset = world.media.seedReadyAsset({ kind: 'image' });
  world.media.storeLogo('logo');
  const { user } = await openAsset(world, asset);

  await chooseMenuItem(user, 'Process again');
  await pressButton(user, 'Process');

  expect(await screen.findByText('Added')).toBeOnTheScreen();
});

test('an audio recording cannot be posted', async () => {
  const world = createMediaWorld();

  await openAsset(world, world.media.seedReadyAsset({ kind: 'audio' }));

  expect(await screen.findByText('Share')).toBeOnTheScreen();
  expect(screen.queryByText('Create post')).toBeNull();
});
