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
import { createMediaFixture, loadPlayer, seedSession } from '../support/mediaFixture';
import { createPublishingFixture } from '../support/publishingFixture';
import { renderApp } from '../support/renderApp';

const openAsset = (fixture, asset, adapters) =>
  renderApp({ fixture, path: `media/assets/${asset.id}`, adapters });

test('switching from the trimmed result to the original keeps the moment', async () => {
  const fixture = createMediaFixture();
  const asset = fixture.media.seedReadyAsset(
    { trimSilence: true },
    createRecording({ silencesSec: [[20, 30]] }),
  );
  await openAsset(fixture, asset);
  const resultPlayer = await loadPlayer('/result', 50.24);
  await pressButton('Play Onboard');
  act(() => resultPlayer.advanceTo(30.24));

  await pressControl('radio', 'Original · 1:00');

  expect(await loadPlayer('/original', 60)).toMatchObject({ currentTime: 40, playing: true });
});

test('a playback error offers another attempt', async () => {
  const fixture = createMediaFixture();
  await openAsset(fixture, fixture.media.seedReadyAsset());
  const player = await loadPlayer('/result', 60);

  act(() => player.fail());
  await pressButton('Try again');
  act(() => player.finishLoading(60));

  expect(player.playing).toBe(true);
});

test('renaming an asset syncs its new name', async () => {
  const fixture = createMediaFixture();
  const asset = fixture.media.seedReadyAsset();
  await openAsset(fixture, asset);

  await chooseMenuItem('Rename');
  await fillInput('Name', 'Pole lap');
  await pressButton('Save name');

  await waitFor(() => expect(fixture.team.getRecord('mediaAsset', asset.id).name).toBe('Pole lap'));
});

test('linking an asset to a session moves its markers there too', async () => {
  const fixture = createMediaFixture();
  const session = seedSession(fixture);
  const asset = fixture.media.seedReadyAsset({ eventId: session.eventId });
  const marker = fixture.seed('clipMarker', { mediaAssetId: asset.id, inMs: 0, outMs: 5000 });
  await openAsset(fixture, asset);

  await chooseMenuItem('Link to a session');
  await pressButton('Session: No session');
  await pressControl('radio', /Practice/);
  await pressButton('Save');

  await waitFor(() =>
    expect(fixture.team.getRecord('clipMarker', marker.id).sessionId).toBe(session.id),
  );
  expect(fixture.team.getRecord('mediaAsset', asset.id).sessionId).toBe(session.id);
});

test('sharing hands over the result, and never the original', async () => {
  const fixture = createMediaFixture();
  const asset = fixture.media.seedReadyAsset({ name: 'Pole lap' });
  const sharing = { shareRemoteFile: jest.fn() };
  await openAsset(fixture, asset, { sharing });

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
  const fixture = createMediaFixture();
  await openAsset(fixture, fixture.media.seedReadyAsset());

  await chooseMenuItem('Delete');
  await pressButton('Delete');

  await expectText('No media yet');
});

test('an asset that a pending post uses cannot be deleted', async () => {
  const fixture = createMediaFixture();
  await openAsset(fixture, fixture.media.seedReadyAsset({ isInUse: true }));

  await chooseMenuItem('Delete');

  await expectText('A post is waiting to use this');
});

test('a failed asset shows its reason and can be retried', async () => {
  const error = 'Processing stopped unexpectedly. Try again.';
  const fixture = createMediaFixture({ failure: { errorCode: 'processing_failed', error } });
  await openAsset(fixture, fixture.media.seedReadyAsset({ isUploaded: true }));
  await expectText(error);

  fixture.media.settings.failure = null;
  await pressButton('Try again');

  expect(await findButton('Share')).toBeOnTheScreen();
});

test('stopped processing can be started again', async () => {
  const fixture = createMediaFixture();
  const asset = fixture.seed('mediaAsset', {
    name: 'Race',
    kind: 'video',
    status: 'processing',
    isUploaded: true,
  });
  await openAsset(fixture, asset);

  await pressButton('Stop processing');
  await pressButton('Process');

  expect(await findButton('Share')).toBeOnTheScreen();
});

test('a result without a watermark says so', async () => {
  const fixture = createMediaFixture();

  await openAsset(fixture, fixture.media.seedReadyAsset({ kind: 'image' }));

  await expectText('Not added, because the team has no logo yet');
});

test('processing again adds a logo that the team uploaded later', async () => {
  const fixture = createMediaFixture();
  const asset = fixture.media.seedReadyAsset({ kind: 'image' });
  fixture.media.storeLogo('logo');
  await openAsset(fixture, asset);

  await chooseMenuItem('Process again');
  await pressButton('Process');

  await expectText('Added');
});

test('an audio recording cannot be posted', async () => {
  const fixture = createMediaFixture();

  await openAsset(fixture, fixture.media.seedReadyAsset({ kind: 'audio' }));

  await expectText('Share');
  expect(screen.queryByText('Create post')).toBeNull();
});

test('an asset lists its posts with their state', async () => {
  const fixture = createPublishingFixture();
  fixture.seedPost();

  await openAsset(fixture, fixture.asset);

  expect(await findButton('Four tires in 21.8 seconds')).toHaveTextContent(/With sponsor/);
});

test('a refused delete leads to the post that uses the asset', async () => {
  const fixture = createPublishingFixture();
  fixture.seedPost({ state: 'draft', caption: 'A draft' });
  fixture.seedPost();
  await openAsset(fixture, fixture.seed('mediaAsset', { id: fixture.asset.id, isInUse: true }));

  await chooseMenuItem('Delete');
  await pressButton('Open the post');

  expect(await screen.findAllByText(/Sofia Petrov/)).not.toHaveLength(0);
});

test('an exported clip leads to the video that it was cut from', async () => {
  const fixture = createMediaFixture();
  const clip = { assetId: fixture.media.seedReadyAsset().id, inMs: 8000, outMs: 15_000 };
  await openAsset(fixture, fixture.media.seedReadyAsset({ name: 'Pass', clip }));

  await pressButton('Cut from Onboard');

  expect(await screen.findByRole('heading', { name: 'Onboard' })).toBeOnTheScreen();
});

test('a video whose logger file was deleted is no longer called aligned', async () => {
  const fixture = createMediaFixture();
  const alignment = { telemetryFileId: randomUUID(), offsetMs: 0 };

  await openAsset(
    fixture,
    fixture.media.seedReadyAsset({ sessionId: seedSession(fixture).id, alignment }),
  );

  await expectText('Not aligned yet');
});
