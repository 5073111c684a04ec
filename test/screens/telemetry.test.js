import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/mediaWorld';
import { renderApp } from '../support/renderApp';
import {
  createLoggerFile,
  createTelemetryWorld,
  offerFile,
  TEXT_FILE,
} from '../support/telemetryWorld';

async function openUploadScreen(world = createTelemetryWorld()) {
  const pickers = { pickDocuments: jest.fn() };
  const path = `sessions/${world.session.id}/data`;
  const app = await renderApp({ world, role: 'member', path, adapters: { pickers } });

  async function chooseFile(loggerFile) {
    pickers.pickDocuments.mockResolvedValue([offerFile(app.device, loggerFile)]);
    await pressButton(app.user, 'Choose file');
  }
  return { ...app, chooseFile };
}

function openWithFile(loggerFile, values) {
  const world = createTelemetryWorld();
  world.seedFile(world.session.id, loggerFile, values);
  return openUploadScreen(world);
}

test('a chosen file shows its format and its best lap', async () => {
  const { chooseFile } = await openUploadScreen();

  await chooseFile(createLoggerFile());

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
  expect(screen.getByText(/^AiM XRK/)).toBeOnTheScreen();
  expect(screen.getByText('0:30.000')).toBeOnTheScreen();
});

test('offline, the laps show while the upload waits', async () => {
  const { chooseFile, device } = await openUploadScreen();
  act(() => device.adapters.setIsOnline(false));

  await chooseFile(createLoggerFile());

  expect(await screen.findByText('3 timed laps')).toBeOnTheScreen();
  expect(screen.getByText('Will run when online')).toBeOnTheScreen();
});

test('an unknown file says that it is unsupported', async () => {
  const { chooseFile } = await openUploadScreen();

  await chooseFile(TEXT_FILE);

  expect(await screen.findByText('Unsupported logger file')).toBeOnTheScreen();
});

test('a file over 500 MB is refused before it is queued', async () => {
  const { chooseFile, device } = await openUploadScreen();

  await chooseFile({ ...TEXT_FILE, sizeBytes: 500_000_001 });

  expect(await screen.findByText(/over the 500 MB limit/)).toBeOnTheScreen();
  expect(device.listRecords('telemetryFile')).toEqual([]);
});

test('a file without GPS says why there is no map', async () => {
  await openWithFile(createLoggerFile('motecCsv'));

  expect(await screen.findByText(/This file has no GPS positions/)).toBeOnTheScreen();
});

test('a failed parse can be retried', async () => {
  const failure = { status: 'failed', errorCode: 'parse_failed', error: 'Try again.' };
  const { user } = await openWithFile(createLoggerFile(), failure);

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('a file is removed after a confirmation', async () => {
  const { user } = await openWithFile(createLoggerFile());

  await pressButton(user, 'Remove run.xrk');
  await pressButton(user, 'Remove file');

  expect(await screen.findByText('Add this run’s data')).toBeOnTheScreen();
});

test('a lap and those after it move to another run', async () => {
  const world = createTelemetryWorld();
  const run = world.addSession('Practice 2');
  world.seedFile(world.session.id, createLoggerFile());
  const { user, team } = await openUploadScreen(world);

  await pressButton(user, 'Divide laps');
  await user.press(await screen.findByText('Lap 3'));
  await pressButton(user, 'Move 2 laps');
  await user.press(await screen.findByText('Practice 2'));

  const listMovedNumbers = () =>
    team
      .listRecords('lap')
      .filter((lap) => lap.sessionId === run.id)
      .map((lap) => lap.number);
  await waitFor(() => expect(listMovedNumbers().sort()).toEqual([3, 4]));
});
