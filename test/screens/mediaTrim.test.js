import { act, screen, waitFor } from '@testing-library/react-native';
import { createRecording } from '../fakeApi/fakeMedia';
import { expectText, pressButton } from '../support/interactions';
import { createMediaFixture, loadPlayer } from '../support/mediaFixture';
import { renderApp } from '../support/renderApp';

const TWO_SILENCES = {
  silencesSec: [
    [10, 13],
    [20, 30],
  ],
};

async function openTrimScreen(recordingOptions, assetValues) {
  const fixture = createMediaFixture();
  const asset = fixture.media.seedReadyAsset(assetValues, createRecording(recordingOptions));
  return { ...(await renderApp({ fixture, path: `media/assets/${asset.id}/trim` })), asset };
}

test('it shows the length before and after, and each silence', async () => {
  await openTrimScreen(TWO_SILENCES);

  await expectText('2 silences · 0:13');
  expect(screen.getByLabelText('1:00 before, 0:47 after')).toBeOnTheScreen();
  expect(screen.getByText('0:20 – 0:30')).toBeOnTheScreen();
});

test('a kept silence stays in the processed result', async () => {
  const { team, asset } = await openTrimScreen(TWO_SILENCES);

  await pressButton('Keep 0:20 – 0:30');
  expect(screen.getByLabelText('1:00 before, 0:57 after')).toBeOnTheScreen();
  await pressButton('Process');

  await waitFor(() =>
    expect(team.getRecord('mediaAsset', asset.id).durationSec).toBeCloseTo(57.2, 1),
  );
});

test('listening plays a silence with a second of sound before it', async () => {
  await openTrimScreen(TWO_SILENCES);
  const player = await loadPlayer('/original', 60);

  await pressButton('Listen to 0:20 – 0:30');

  expect(player).toMatchObject({ currentTime: 19, playing: true });
});

test('playback previews the result by skipping the cuts', async () => {
  await openTrimScreen(TWO_SILENCES);
  const player = await loadPlayer('/original', 60);
  await screen.findByText('2 silences · 0:13');

  await pressButton('Play Onboard');
  act(() => player.advanceTo(20.2));

  expect(player.currentTime).toBe(29.88);
});

test('a higher threshold finds the pauses in loud in-car audio', async () => {
  await openTrimScreen({ ...TWO_SILENCES, quietDb: -39 });
  await expectText('Nothing to cut');

  await pressButton('Increase Threshold');

  expect(screen.getByText('2 silences · 0:13')).toBeOnTheScreen();
});

test('a longer minimum length leaves short pauses alone', async () => {
  await openTrimScreen(TWO_SILENCES, { minSilenceMs: 3000 });

  await pressButton('Adjust');
  await pressButton('Increase Minimum length');

  expect(screen.getByText('1 silence · 0:10')).toBeOnTheScreen();
});

test.each([
  [{ hasAudio: false }, 'This video has no audio'],
  [{ silencesSec: [[0, 60]] }, 'Silent from start to end'],
  [{ silencesSec: [[20, 21.9]] }, 'Nothing to cut'],
])('the recording %j says "%s"', async (recordingOptions, expectedTitle) => {
  await openTrimScreen(recordingOptions);

  await expectText(expectedTitle);
});

test('an audio briefing can be trimmed, and offers no logo', async () => {
  await openTrimScreen(TWO_SILENCES, { kind: 'audio' });

  await expectText('2 silences · 0:13');
  expect(screen.queryByText(/logo/i)).toBeNull();
});

test('leaving with unprocessed choices asks first', async () => {
  await openTrimScreen(TWO_SILENCES);

  await pressButton('Keep 0:20 – 0:30');
  await pressButton('Back');

  await expectText('Discard your changes?');
});

test('a waveform that fails to load can be requested again', async () => {
  const fixture = createMediaFixture({ levelsErrorCode: 'media_not_ready' });
  await renderApp({ fixture, path: `media/assets/${fixture.media.seedReadyAsset().id}/trim` });
  await expectText('The waveform couldn’t be loaded');

  fixture.media.settings.levelsErrorCode = null;
  await pressButton('Try again');

  await expectText('Nothing to cut');
});
