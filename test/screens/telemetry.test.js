import { act, screen, waitFor } from '@testing-library/react-native';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createLoggerFile,
  createTelemetryFixture,
  stagePickerFile,
  TEXT_FILE,
} from '../support/telemetryFixture';

async function openUploadScreen(fixture = createTelemetryFixture(), screenName = 'data') {
  const pickers = { pickDocuments: jest.fn() };
  const path = `sessions/${fixture.session.id}/${screenName}`;
  const app = await renderApp({ fixture, role: 'member', path, adapters: { pickers } });

  async function chooseFile(loggerFile) {
    pickers.pickDocuments.mockResolvedValue([stagePickerFile(app.device, loggerFile)]);
    await pressButton(/^(Choose file|Add logger file)$/);
  }
  return { ...app, chooseFile };
}

function openWithFile(loggerFile, values) {
  const fixture = createTelemetryFixture();
  fixture.seedFile(fixture.session.id, loggerFile, values);
  return openUploadScreen(fixture);
}

test('a chosen file shows its format and its best lap', async () => {
  const { chooseFile } = await openUploadScreen();

  await chooseFile(createLoggerFile());

  await expectText('Ready');
  expect(screen.getByText(/^AiM XRK/)).toBeOnTheScreen();
  expect(screen.getByText('0:30.000')).toBeOnTheScreen();
});

test('offline, the laps show while the upload waits', async () => {
  const { chooseFile, device } = await openUploadScreen();
  await act(async () => device.adapters.setIsOnline(false));

  await chooseFile(createLoggerFile());

  await expectText('3 timed laps');
  expect(screen.getByText('Will run when online')).toBeOnTheScreen();
});

test('a session’s empty analysis opens the picker and then shows the laps', async () => {
  const { chooseFile } = await openUploadScreen(createTelemetryFixture(), 'analysis');

  await chooseFile(createLoggerFile());

  expect(await screen.findByLabelText('Best · Lap 2: 0:30.000')).toBeOnTheScreen();
});

test('an unknown file says that it is unsupported', async () => {
  const { chooseFile } = await openUploadScreen();

  await chooseFile(TEXT_FILE);

  await expectText('Unsupported logger file');
});

test('a file over 500 MB is refused before it is queued', async () => {
  const { chooseFile, device } = await openUploadScreen();

  await chooseFile({ ...TEXT_FILE, sizeBytes: 500_000_001 });

  await expectText(/over the 500 MB limit/);
  expect(device.listRecords('telemetryFile')).toEqual([]);
});

test('a file without GPS says why there is no map', async () => {
  await openWithFile(createLoggerFile('motecCsv'));

  await expectText(/This file has no GPS positions/);
});

test('a recording from another day asks whether it is the right file', async () => {
  await openWithFile(createLoggerFile('xrk', { startedAt: '2020-03-01T10:00:00Z' }));

  await expectText(/^Recorded on Sun 1 Mar 2020, outside this event/);
});

test('a failed parse can be retried', async () => {
  const failure = { status: 'failed', errorCode: 'parse_failed', error: 'Try again.' };
  await openWithFile(createLoggerFile(), failure);

  await pressButton('Retry');

  await expectText('Ready');
});

test('a file is removed after a confirmation', async () => {
  await openWithFile(createLoggerFile());

  await pressButton('Remove run.xrk');
  await pressButton('Remove file');

  await expectText('Add this run’s data');
});

test('a lap and those after it move to another run', async () => {
  const fixture = createTelemetryFixture();
  const run = fixture.addSession('Practice 2');
  fixture.seedFile(fixture.session.id, createLoggerFile());
  const { team } = await openUploadScreen(fixture);

  await pressButton('Divide laps');
  await pressControl('checkbox', /^Lap 3/);
  await pressButton('Move 2 laps');
  await pressControl('radio', /Practice 2/);

  const listMovedNumbers = () =>
    team
      .listRecords('lap')
      .filter((lap) => lap.sessionId === run.id)
      .map((lap) => lap.number);
  await waitFor(() => expect(listMovedNumbers().sort()).toEqual([3, 4]));
});
