import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createRecording } from '../fakeApi/fakeMedia';
import {
  chooseMenuItem,
  expectText,
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { createMediaWorld, loadPlayer, seedSession } from '../support/mediaWorld';
import { createPublishingWorld } from '../support/publishingWorld';
import { renderApp } from '../support/renderApp';

const openAsset = (world, asset, adapters) =>
  renderApp({ world, path: `media/assets/${asset.id}`, adapters });

test('switching from the trimmed result to the original keeps the moment', async () => {
  const world = createMediaWorld();
  const asset = world.media.seedReadyAsset(
    { trimSilence: true },
    createRecording({ silencesSec: [[20, 30]] }),
  );
  await openAsset(world, asset);
  const resultPlayer = await loadPlayer('/result', 50.24);
  await pressButton('Play Onboard');
  act(() => resultPlayer.advanceTo(30.24));

  await pressControl('radio', 'Original · 1:00');

  expect(await loadPlayer('/original', 60)).toMatchObject({ currentTime: 40, playing: true });
});

test('a playback error offers another attempt', async () => {
  const world = createMediaWorld();
  await openAsset(world, world.media.seedReadyAsset());
  const player = await loadPlayer('/result', 60);

  act(() => player.fail());
  await pressButton('Try again');
  act(() => player.finishLoading(60));

  expect(player.playing).toBe(true);
});

test('renaming an asset syncs its new name', async () => {
  const world = createMediaWorld();
  const asset = world.media.seedReadyAsset();
  await openAsset(world, asset);

  await chooseMenuItem('Rename');
  await fillInput('Name', 'Pole lap');
  await pressButton('Save name');

  await waitFor(() => expect(world.team.getRecord('mediaAsset', asset.id).name).toBe('Pole lap'));
});

test('linking an asset to a session moves its markers there too', async () => {
  const world = createMediaWorld();
  const session = seedSession(world);
  const asset = world.media.seedReadyAsset({ eventId: session.eventId });
  const marker = world.seed('clipMarker', { mediaAssetId: asset.id, inMs: 0, outMs: 5000 });
  await openAsset(world, asset);

  await chooseMenuItem('Link to a session');
  await pressButton('Session: No session');
  await pressControl('radio', /Practice/);
  await pressButton('Save');

  await waitFor(() =>
    expect(world.team.getRecord('clipMarker', marker.id).sessionId).toBe(session.id),
  );
  expect(world.team.getRecord('mediaAsset', asset.id).sessionId).toBe(session.id);
});

test('sharing hands over the result, and never the original', async () => {
  const world = createMediaWorld();
  const asset = world.media.seedReadyAsset({ name: 'Pole lap' });
  const sharing = { shareRemoteFile: jest.fn() };
  await openAsset(world, asset, { sharing });

  await pressButton('Share');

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
  await openAsset(world, world.media.seedReadyAsset());

  await chooseMenuItem('Delete');
  await pressButton('Delete');

  await expectText('No media yet');
});

test('an asset that a pending post uses cannot be deleted', async () => {
  const world = createMediaWorld();
  await openAsset(world, world.media.seedReadyAsset({ isInUse: true }));

  await chooseMenuItem('Delete');

  await expectText('A post is waiting to use this');
});

test('a failed asset shows its reason and can be retried', async () => {
  const error = 'Processing stopped unexpectedly. Try again.';
  const world = createMediaWorld({ failure: { errorCode: 'processing_failed', error } });
  await openAsset(world, world.media.seedReadyAsset({ isUploaded: true }));
  await expectText(error);

  world.media.settings.failure = null;
  await pressButton('Try again');

  expect(await findButton('Share')).toBeOnTheScreen();
});

test('stopped processing can be started again', async () => {
  const world = createMediaWorld();
  const asset = world.seed('mediaAsset', {
    name: 'Race',
    kind: 'video',
    status: 'processing',
    isUploaded: true,
  });
  await openAsset(world, asset);

  await pressButton('Stop processing');
  await pressButton('Process');

  expect(await findButton('Share')).toBeOnTheScreen();
});

test('a result without a watermark says so', async () => {
  const world = createMediaWorld();

  await openAsset(world, world.media.seedReadyAsset({ kind: 'image' }));

  await expectText('Not added, because the team has no logo yet');
});

test('processing again adds a logo that the team uploaded later', async () => {
  const world = createMediaWorld();
  const asset = world.media.seedReadyAsset({ kind: 'image' });
  world.media.storeLogo('logo');
  await openAsset(world, asset);

  await chooseMenuItem('Process again');
  await pressButton('Process');

  await expectText('Added');
});

test('an audio recording cannot be posted', async () => {
  const world = createMediaWorld();

  await openAsset(world, world.media.seedReadyAsset({ kind: 'audio' }));

  await expectText('Share');
  expect(screen.queryByText('Create post')).toBeNull();
});

test('an asset lists its posts with their state', async () => {
  const world = createPublishingWorld();
  world.seedPost();

  await openAsset(world, world.asset);

  expect(await findButton('Four tires in 21.8 seconds')).toHaveTextContent(/With sponsor/);
});

test('a refused delete leads to the post that uses the asset', async () => {
  const world = createPublishingWorld();
  world.seedPost({ state: 'draft', caption: 'A draft' });
  world.seedPost();
  await openAsset(world, world.seed('mediaAsset', { id: world.asset.id, isInUse: true }));

  await chooseMenuItem('Delete');
  await pressButton('Open the post');

  expect(await screen.findAllByText(/Sofia Petrov/)).not.toHaveLength(0);
});

test('an exported clip leads to the video that it was cut from', async () => {
  const world = createMediaWorld();
  const clip = { assetId: world.media.seedReadyAsset().id, inMs: 8000, outMs: 15_000 };
  await openAsset(world, world.media.seedReadyAsset({ name: 'Pass', clip }));

  await pressButton('Cut from Onboard');

  expect(await screen.findByRole('heading', { name: 'Onboard' })).toBeOnTheScreen();
});

test('a video whose logger file was deleted is no longer called aligned', async () => {
  const world = createMediaWorld();
  const alignment = { telemetryFileId: randomUUID(), offsetMs: 0 };

  await openAsset(
    world,
    world.media.seedReadyAsset({ sessionId: seedSession(world).id, alignment }),
  );

  await expectText('Not aligned yet');
});
