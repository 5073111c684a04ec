import { analyzeLog, runSteps } from '@outlap/domain/analysis';
import { act, screen, waitFor } from '@testing-library/react-native';
import { simulateLog } from '../../server/dev/simulator';
import { createRecording } from '../fakeApi/fakeMedia';
import { createMediaWorld, loadPlayer, pressButton, seedSession } from '../support/mediaWorld';
import { renderApp } from '../support/renderApp';

const VIDEO_DURATION_SEC = 400;
// Lap 1 is the out lap, and lap 3 is the best.
const LAP_TIMES_MS = [100_000, 93_000, 92_000, 110_000];
const analysis = runSteps(
  analyzeLog(simulateLog({ circuit: 'lakeside', lapCount: 2 }), { layouts: [] }),
);

/** The laps start at 0, 100, 193 and 285 s of the log. An aligned video starts 10 s before it. */
function createSessionWorld({ hasVideo = true, isAligned = true } = {}) {
  const world = createMediaWorld();
  const { id: sessionId, eventId } = seedSession(world);
  const { id: layoutId } = world.seed('trackLayout', analysis.layout);
  const { id: telemetryFileId } = world.seed('telemetryFile', {
    sessionId,
    layoutId,
    fileName: 'run.vbo',
    status: 'ready',
  });
  let startMs = 0;
  analysis.laps.forEach(({ trace, ...lap }, index) => {
    const timeMs = LAP_TIMES_MS[index];
    world.seed('lap', { ...lap, sessionId, telemetryFileId, layoutId, startMs, timeMs });
    startMs += timeMs;
  });
  const alignment = isAligned ? { telemetryFileId, offsetMs: 10_000 } : null;
  const asset =
    hasVideo &&
    world.media.seedReadyAsset(
      { sessionId, eventId, alignment },
      createRecording({ durationSec: VIDEO_DURATION_SEC, hasAudio: false }),
    );
  return { ...world, sessionId, telemetryFileId, asset };
}

const openVideoTab = (world) =>
  renderApp({ world, path: `sessions/${world.sessionId}/analysis?tab=video` });
const loadOriginal = () => loadPlayer('/original', VIDEO_DURATION_SEC);
const expectMarkers = (world, expectedMarkers) =>
  waitFor(() => expect(world.team.listRecords('clipMarker')).toMatchObject(expectedMarkers));

test('a marker set while the trimmed result plays is stored in source time', async () => {
  const world = createMediaWorld();
  const asset = world.media.seedReadyAsset(
    { trimSilence: true },
    createRecording({ silencesSec: [[20, 30]] }),
  );
  const { user } = await renderApp({ world, path: `media/assets/${asset.id}` });
  const resultPlayer = await loadPlayer('/result', 50.24);
  act(() => resultPlayer.advanceTo(30.24));

  await pressButton(user, 'Mark a clip');
  const originalPlayer = await loadPlayer('/original', 60);
  act(() => originalPlayer.advanceTo(44.5));
  await pressButton(user, 'End here');
  await pressButton(user, 'Save');

  await expectMarkers(world, [{ mediaAssetId: asset.id, inMs: 40_000, outMs: 44_500 }]);
});

test('a marker plays the same moment in the trimmed result', async () => {
  const world = createMediaWorld();
  const asset = world.media.seedReadyAsset(
    { trimSilence: true },
    createRecording({ silencesSec: [[20, 30]] }),
  );
  world.seed('clipMarker', { mediaAssetId: asset.id, inMs: 40_000, outMs: 45_000, label: 'Pass' });
  const { user } = await renderApp({ world, path: `media/assets/${asset.id}` });
  const player = await loadPlayer('/result', 50.24);

  await pressButton(user, 'Play Pass');

  expect(player.currentTime).toBe(30.24);
});

test.each([
  ['0:00', 'Must be after time in'],
  ['soon', 'Enter a time such as 1:32.4'],
  ['2:00', 'The video ends at 1:00.0'],
])('the time out "%s" is refused beside its field', async (timeOut, expectedMessage) => {
  const world = createMediaWorld();
  const { user } = await renderApp({
    world,
    path: `media/clip?assetId=${world.media.seedReadyAsset().id}`,
  });

  await user.paste(await screen.findByLabelText('Time out'), timeOut);
  await pressButton(user, 'Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('before a video exists, a marker is set within a lap', async () => {
  const world = createSessionWorld({ hasVideo: false });
  const { user } = await openVideoTab(world);

  await pressButton(user, 'Mark a clip');
  await pressButton(user, 'Lap: No lap');
  await user.press(await screen.findByRole('radio', { name: /Lap 2/ }));
  await user.paste(screen.getByLabelText('Time in'), '0:30');
  await user.paste(screen.getByLabelText('Time out'), '0:42');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Lap 2 · 0:30 – 0:42 · no video yet')).toBeOnTheScreen();
  await expectMarkers(world, [
    { telemetryFileId: world.telemetryFileId, inMs: 130_000, outMs: 142_000 },
  ]);
});

test('a video from the library is linked to a session that has none', async () => {
  const world = createSessionWorld({ hasVideo: false });
  world.media.seedReadyAsset({ name: 'GX010023' });
  const { user } = await openVideoTab(world);

  await pressButton(user, 'From the library');
  await user.press(await screen.findByRole('radio', { name: /GX010023/ }));

  expect(await screen.findByText('Align this video with the laps')).toBeOnTheScreen();
});

test("changing only a marker's label keeps its exact times", async () => {
  const world = createSessionWorld();
  const { sessionId, telemetryFileId } = world;
  world.seed('clipMarker', {
    sessionId,
    telemetryFileId,
    inMs: 130_017,
    outMs: 142_042,
    label: 'Spin',
  });
  const { user } = await openVideoTab(world);

  await pressButton(user, 'Edit Spin');
  await user.paste(await screen.findByLabelText('Label'), 'Save of the day');
  await pressButton(user, 'Save');

  await expectMarkers(world, [{ label: 'Save of the day', mediaAssetId: null, inMs: 130_017 }]);
});

test('marking one start-line crossing aligns the video', async () => {
  const world = createSessionWorld({ isAligned: false });
  const { user } = await renderApp({ world, path: `media/assets/${world.asset.id}/align` });
  const player = await loadOriginal();
  act(() => player.advanceTo(112));

  await pressButton(user, 'Forward one frame');
  await pressButton(user, 'Lap 2 starts here');

  await waitFor(() =>
    expect(world.team.getRecord('mediaAsset', world.asset.id).alignment).toEqual({
      telemetryFileId: world.telemetryFileId,
      offsetMs: 12_040,
    }),
  );
});

test('a lap jumps to its video', async () => {
  const { user } = await openVideoTab(createSessionWorld());
  const player = await loadOriginal();

  await user.press(screen.getByRole('tab', { name: 'Lap 3' }));

  expect(player).toMatchObject({ currentTime: 203, playing: true });
});

test('a corner jumps to its video within the lap that is playing', async () => {
  const { user } = await openVideoTab(createSessionWorld());
  const player = await loadOriginal();
  await user.press(screen.getByRole('tab', { name: 'Lap 2' }));

  await pressButton(user, 'Turn 3 on the map');

  expect(player.currentTime).toBeGreaterThan(115);
  expect(player.currentTime).toBeLessThan(160);
});

test('the lap and its time follow playback', async () => {
  await openVideoTab(createSessionWorld());
  const player = await loadOriginal();

  act(() => player.advanceTo(245.5));

  expect(screen.getByLabelText('Time in lap 3: 0:42.5')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Lap 3' })).toBeSelected();
});

test('the best lap is exported as a tall, watermarked clip', async () => {
  const world = createSessionWorld();
  const { user } = await openVideoTab(world);

  await pressButton(user, 'Clip the best lap');
  await user.press(await screen.findByRole('radio', { name: 'Tall 9:16' }));
  await pressButton(user, 'Export only');

  await waitFor(() =>
    expect(world.team.listRecords('mediaAsset')[1]).toMatchObject({
      name: 'Best lap 1:32.000',
      watermark: true,
      clip: { assetId: world.asset.id, inMs: 203_000, outMs: 295_000, framing: '9:16' },
    }),
  );
});

test('clipping the best lap twice keeps one marker', async () => {
  const { user, device } = await openVideoTab(createSessionWorld({ hasVideo: false }));

  await pressButton(user, 'Clip the best lap');
  await screen.findByText('Best lap 1:32.000');
  await pressButton(user, 'Clip the best lap');

  await waitFor(() => expect(device.adapters.toasts).toHaveLength(2));
  expect(device.listRecords('clipMarker')).toHaveLength(1);
});
