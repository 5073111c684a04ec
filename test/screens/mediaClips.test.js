import { analyzeLog, runSteps } from '@outlap/domain/analysis';
import { act, screen, waitFor } from '@testing-library/react-native';
import { simulateLog } from '../../server/dev/simulator';
import { createRecording } from '../fakeApi/fakeMedia';
import { expectText, fillInput, pressButton, pressControl } from '../support/interactions';
import { createMediaFixture, loadPlayer, seedSession } from '../support/mediaFixture';
import { renderApp } from '../support/renderApp';

const VIDEO_DURATION_SEC = 400;
// Lap 1 is the out lap, and lap 3 is the best.
const LAP_TIMES_MS = [100_000, 93_000, 92_000, 110_000];
const analysis = runSteps(
  analyzeLog(simulateLog({ circuit: 'lakeside', lapCount: 2 }), { layouts: [] }),
);

/** The laps start at 0, 100, 193 and 285 s of the log. An aligned video starts 10 s before it. */
function createSessionFixture({ hasVideo = true, isAligned = true } = {}) {
  const fixture = createMediaFixture();
  const { id: sessionId, eventId } = seedSession(fixture);
  const { id: layoutId } = fixture.seed('trackLayout', analysis.layout);
  const { id: telemetryFileId } = fixture.seed('telemetryFile', {
    sessionId,
    layoutId,
    fileName: 'run.vbo',
    status: 'ready',
  });
  let startMs = 0;
  analysis.laps.forEach(({ trace, ...lap }, index) => {
    const timeMs = LAP_TIMES_MS[index];
    fixture.seed('lap', { ...lap, sessionId, telemetryFileId, layoutId, startMs, timeMs });
    startMs += timeMs;
  });
  const alignment = isAligned ? { telemetryFileId, offsetMs: 10_000 } : null;
  const asset =
    hasVideo &&
    fixture.media.seedReadyAsset(
      { sessionId, eventId, alignment },
      createRecording({ durationSec: VIDEO_DURATION_SEC, hasAudio: false }),
    );
  return { ...fixture, sessionId, telemetryFileId, asset };
}

const openVideoTab = (fixture) =>
  renderApp({ fixture, path: `sessions/${fixture.sessionId}/analysis?tab=video` });
const loadOriginal = () => loadPlayer('/original', VIDEO_DURATION_SEC);
const expectMarkers = (fixture, expectedMarkers) =>
  waitFor(() => expect(fixture.team.listRecords('clipMarker')).toMatchObject(expectedMarkers));

test('a marker set while the trimmed result plays is stored in source time', async () => {
  const fixture = createMediaFixture();
  const asset = fixture.media.seedReadyAsset(
    { trimSilence: true },
    createRecording({ silencesSec: [[20, 30]] }),
  );
  await renderApp({ fixture, path: `media/assets/${asset.id}` });
  const resultPlayer = await loadPlayer('/result', 50.24);
  act(() => resultPlayer.advanceTo(30.24));

  await pressButton('Mark a clip');
  const originalPlayer = await loadPlayer('/original', 60);
  act(() => originalPlayer.advanceTo(44.5));
  await pressButton('End here');
  await pressButton('Save');

  await expectMarkers(fixture, [{ mediaAssetId: asset.id, inMs: 40_000, outMs: 44_500 }]);
});

test('a marker plays the same moment in the trimmed result', async () => {
  const fixture = createMediaFixture();
  const asset = fixture.media.seedReadyAsset(
    { trimSilence: true },
    createRecording({ silencesSec: [[20, 30]] }),
  );
  fixture.seed('clipMarker', {
    mediaAssetId: asset.id,
    inMs: 40_000,
    outMs: 45_000,
    label: 'Pass',
  });
  await renderApp({ fixture, path: `media/assets/${asset.id}` });
  const player = await loadPlayer('/result', 50.24);

  await pressButton('Play Pass');

  expect(player.currentTime).toBe(30.24);
});

test.each([
  ['0:00', 'Must be after time in'],
  ['soon', 'Enter a time such as 1:32.4'],
  ['2:00', 'The video ends at 1:00.0'],
])('the time out "%s" is refused beside its field', async (timeOut, expectedMessage) => {
  const fixture = createMediaFixture();
  await renderApp({
    fixture,
    path: `media/clip?assetId=${fixture.media.seedReadyAsset().id}`,
  });

  await fillInput('Time out', timeOut);
  await pressButton('Save');

  await expectText(expectedMessage);
});

test('before a video exists, a marker is set within a lap', async () => {
  const fixture = createSessionFixture({ hasVideo: false });
  await openVideoTab(fixture);

  await pressButton('Mark a clip');
  await pressButton('Lap: No lap');
  await pressControl('radio', /Lap 2/);
  await fillInput('Time in', '0:30');
  await fillInput('Time out', '0:42');
  await pressButton('Save');

  await expectText('Lap 2 · 0:30 – 0:42 · no video yet');
  await expectMarkers(fixture, [
    { telemetryFileId: fixture.telemetryFileId, inMs: 130_000, outMs: 142_000 },
  ]);
});

test('a video from the library is linked to a session that has none', async () => {
  const fixture = createSessionFixture({ hasVideo: false });
  fixture.media.seedReadyAsset({ name: 'GX010023' });
  await openVideoTab(fixture);

  await pressButton('From the library');
  await pressControl('radio', /GX010023/);

  await expectText('Align this video with the laps');
});

test("changing only a marker's label keeps its exact times", async () => {
  const fixture = createSessionFixture();
  const { sessionId, telemetryFileId } = fixture;
  fixture.seed('clipMarker', {
    sessionId,
    telemetryFileId,
    inMs: 130_017,
    outMs: 142_042,
    label: 'Spin',
  });
  await openVideoTab(fixture);

  await pressButton('Edit Spin');
  await fillInput('Label', 'Save of the day');
  await pressButton('Save');

  await expectMarkers(fixture, [{ label: 'Save of the day', mediaAssetId: null, inMs: 130_017 }]);
});

test('marking one start-line crossing aligns the video', async () => {
  const fixture = createSessionFixture({ isAligned: false });
  await renderApp({ fixture, path: `media/assets/${fixture.asset.id}/align` });
  const player = await loadOriginal();
  act(() => player.advanceTo(112));

  await pressButton('Forward one frame');
  await pressButton('Lap 2 starts here');

  await waitFor(() =>
    expect(fixture.team.getRecord('mediaAsset', fixture.asset.id).alignment).toEqual({
      telemetryFileId: fixture.telemetryFileId,
      offsetMs: 12_040,
    }),
  );
});

test('a lap jumps to its video', async () => {
  await openVideoTab(createSessionFixture());
  const player = await loadOriginal();

  await pressControl('tab', 'Lap 3');

  expect(player).toMatchObject({ currentTime: 203, playing: true });
});

test('a corner jumps to its video within the lap that is playing', async () => {
  await openVideoTab(createSessionFixture());
  const player = await loadOriginal();
  await pressControl('tab', 'Lap 2');

  await pressButton('Turn 3 on the map');

  expect(player.currentTime).toBeGreaterThan(115);
  expect(player.currentTime).toBeLessThan(160);
});

test('the lap and its time follow playback', async () => {
  await openVideoTab(createSessionFixture());
  const player = await loadOriginal();

  act(() => player.advanceTo(245.5));

  expect(screen.getByLabelText('Time in lap 3: 0:42.5')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Lap 3' })).toBeSelected();
});

test('the best lap is exported as a tall, watermarked clip', async () => {
  const fixture = createSessionFixture();
  await openVideoTab(fixture);

  await pressButton('Clip the best lap');
  await pressControl('radio', 'Tall 9:16');
  await pressButton('Export only');

  await waitFor(() =>
    expect(fixture.team.listRecords('mediaAsset')[1]).toMatchObject({
      name: 'Best lap 1:32.000',
      watermark: true,
      clip: { assetId: fixture.asset.id, inMs: 203_000, outMs: 295_000, framing: '9:16' },
    }),
  );
});

test('clipping the best lap twice keeps one marker', async () => {
  const { device } = await openVideoTab(createSessionFixture({ hasVideo: false }));

  await pressButton('Clip the best lap');
  await screen.findByText('Best lap 1:32.000');
  await pressButton('Clip the best lap');

  await waitFor(() => expect(device.adapters.toasts).toHaveLength(2));
  expect(device.listRecords('clipMarker')).toHaveLength(1);
});

test('"Watch with laps" shows that video, when its session has several', async () => {
  const fixture = createSessionFixture();
  const { id } = fixture.media.seedReadyAsset({
    name: 'Rear camera',
    sessionId: fixture.sessionId,
  });
  await renderApp({ fixture, path: `media/assets/${id}` });

  await pressButton(/Watch with laps/);

  expect(await screen.findByRole('radio', { name: 'Rear camera' })).toBeChecked();
});

test('a link to a marker in log time opens it in the aligned video', async () => {
  const fixture = createSessionFixture();
  const { sessionId, telemetryFileId } = fixture;
  const { id } = fixture.seed('clipMarker', { sessionId, telemetryFileId, inMs: 0, outMs: 5000 });

  await renderApp({ fixture, path: `media/clip?markerId=${id}` });

  expect((await loadOriginal()).currentTime).toBe(10);
});

test('a confirmed delete removes the marker', async () => {
  const fixture = createSessionFixture();
  fixture.seed('clipMarker', { sessionId: fixture.sessionId, inMs: 0, outMs: 5000, label: 'Spin' });
  await openVideoTab(fixture);

  await pressButton('Edit Spin');
  await pressButton('Delete clip');
  await pressButton('Delete');

  await expectMarkers(fixture, []);
});

test('exporting a marker that runs past the end of the video says what is left out', async () => {
  const fixture = createSessionFixture();
  const { sessionId } = fixture;
  fixture.seed('clipMarker', { sessionId, inMs: 390_000, outMs: 430_000, label: 'In lap' });
  await openVideoTab(fixture);

  await pressButton('Export In lap');

  await expectText('0:30 of this clip is outside the video, and is left out.');
});
