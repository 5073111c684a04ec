import {
  selectLocalLayouts,
  selectLocalResults,
  selectSessionLaps,
} from '../../src/store/selectors/laps';
import { selectFileImport } from '../../src/store/selectors/telemetryFiles';
import { deleteRecord } from '../../src/store/thunks/edits';
import { updateLaps } from '../../src/store/thunks/laps';
import { loadLapTrace, prefetchLapTraces } from '../../src/store/thunks/lapTraces';
import { readQueuedFiles, releaseReplacedResults } from '../../src/store/thunks/localTelemetry';
import { addTelemetryFile, removeTelemetryFile } from '../../src/store/thunks/telemetryFiles';
import { cancelUpload, runUploads } from '../../src/store/thunks/uploads';
import {
  createLoggerFile,
  createTelemetryFixture,
  stagePickerFile,
  TEXT_FILE,
} from '../support/telemetryFixture';
import { startDevice } from '../support/testDevice';

async function startPhone(fixture = createTelemetryFixture(), adapters) {
  const credentials = fixture.api.addMember(fixture.team, { role: 'admin' });
  const device = await startDevice({
    credentials,
    httpAdapter: fixture.api.httpAdapter,
    ...adapters,
  });
  await device.sync();

  return {
    ...fixture,
    device,
    listLaps: (sessionId = fixture.session.id) => selectSessionLaps(device.getState(), sessionId),
    getImport: (fileId) => selectFileImport(device.getState(), fileId),
    async setIsOnline(isOnline) {
      device.adapters.setIsOnline(isOnline);
      await device.sync();
    },
    async addFile(loggerFile = createLoggerFile()) {
      const pickedFile = stagePickerFile(device, loggerFile);
      const fileId = await device.dispatch(addTelemetryFile(fixture.session.id, pickedFile));
      await device.dispatch(readQueuedFiles());
      return fileId;
    },
  };
}

async function startOfflinePhone() {
  const phone = await startPhone();
  await phone.setIsOnline(false);
  return phone;
}

async function uploadQueuedFiles({ device, setIsOnline }) {
  await setIsOnline(true);
  await device.dispatch(runUploads());
  await device.sync();
  await device.dispatch(releaseReplacedResults());
  await device.sync();
}

/** Reads a file offline, and moves its last two laps to a second `run`. */
async function divideLapsOffline() {
  const phone = await startPhone();
  const run = phone.addSession('Second run');
  await phone.device.sync();
  await phone.setIsOnline(false);
  await phone.addFile();
  await phone.device.dispatch(updateLaps(phone.listLaps().slice(2), { sessionId: run.id }));
  return { phone, run };
}

const listTimes = (laps) => laps.map((lap) => lap.timeMs);

test('an offline phone finds the laps itself', async () => {
  const phone = await startOfflinePhone();

  await phone.addFile();

  expect(listTimes(phone.listLaps())).toEqual([10_000, 30_000, 30_000, 30_000]);
});

test('an online phone leaves a new file to the server', async () => {
  const phone = await startPhone(undefined, { clock: { now: () => 1.8e12 } });

  const fileId = await phone.addFile();

  expect(phone.getImport(fileId).result).toMatchObject({ status: 'detected', dialect: 'xrk' });
});

test('a phone whose upload is slow finds the laps itself', async () => {
  let nowMs = 1.8e12;
  const phone = await startPhone(undefined, { clock: { now: () => nowMs } });
  await phone.addFile();

  nowMs += 3000;
  await phone.device.dispatch(readQueuedFiles());

  expect(phone.listLaps()).toHaveLength(4);
});

test('local laps and their traces survive a restart', async () => {
  const phone = await startOfflinePhone();
  await phone.addFile();

  const device = await phone.device.restart();

  const [, lap] = selectSessionLaps(device.getState(), phone.session.id);
  expect((await device.dispatch(loadLapTrace(lap))).speedKph).toHaveLength(301);
});

test('two offline files of one track share a layout', async () => {
  const phone = await startOfflinePhone();

  await phone.addFile(createLoggerFile('xrk'));
  await phone.addFile(createLoggerFile('harrysCsv'));

  expect(phone.listLaps()).toHaveLength(7);
  expect(selectLocalLayouts(phone.device.getState())).toHaveLength(1);
});

test('the laps of a second file continue the numbers of the first', async () => {
  const phone = await startOfflinePhone();

  await phone.addFile(createLoggerFile('xrk'));
  await phone.addFile(createLoggerFile('harrysCsv'));

  expect(phone.listLaps().map((lap) => lap.number)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test('the same file twice adds no laps while offline', async () => {
  const phone = await startOfflinePhone();
  await phone.addFile();

  const fileId = await phone.addFile();

  expect([phone.getImport(fileId).stage, phone.listLaps().length]).toEqual(['duplicate', 4]);
});

test('an unknown file is reported while offline', async () => {
  const phone = await startOfflinePhone();

  const fileId = await phone.addFile(TEXT_FILE);

  expect(phone.getImport(fileId)).toMatchObject({
    stage: 'failed',
    error: 'Unsupported logger file',
  });
});

test('a file over 50 MB waits for the server', async () => {
  const phone = await startOfflinePhone();

  const fileId = await phone.addFile({ ...createLoggerFile(), sizeBytes: 50_000_001 });

  expect(phone.getImport(fileId)).toMatchObject({
    stage: 'offline',
    result: { status: 'deferred' },
  });
});

test('the server’s laps replace the phone’s under the same IDs', async () => {
  const phone = await startOfflinePhone();
  await phone.addFile();
  const localIds = phone.listLaps().map((lap) => lap.id);

  await uploadQueuedFiles(phone);

  expect(
    phone
      .listLaps()
      .filter((lap) => !lap.isLocal)
      .map((lap) => lap.id),
  ).toEqual(localIds);
  expect(selectLocalResults(phone.device.getState())).toEqual([]);
});

test('an exclusion made offline reaches the server’s lap', async () => {
  const phone = await startOfflinePhone();
  await phone.addFile();
  const lap = phone.listLaps()[2];
  await phone.device.dispatch(updateLaps([lap], { isExcluded: true }));

  await uploadQueuedFiles(phone);

  expect(phone.team.getRecord('lap', lap.id).isExcluded).toBe(true);
});

test('laps divided offline stay divided on the server', async () => {
  const { phone, run } = await divideLapsOffline();

  await uploadQueuedFiles(phone);

  expect(phone.listLaps(run.id).map((lap) => [lap.number, lap.isLocal])).toEqual([
    [3, undefined],
    [4, undefined],
  ]);
});

test('local laps of a deleted run return to the session of their file', async () => {
  const { phone, run } = await divideLapsOffline();

  await phone.device.dispatch(deleteRecord('session', run.id));

  expect(phone.listLaps()).toHaveLength(4);
});

test('removing a queued file removes its laps and its copy', async () => {
  const phone = await startOfflinePhone();
  const fileId = await phone.addFile();

  await phone.device.dispatch(removeTelemetryFile(fileId));

  expect([phone.listLaps(), phone.device.adapters.storage.files.size]).toEqual([[], 0]);
});

test('cancelling a file’s upload removes its record', async () => {
  const phone = await startOfflinePhone();
  const fileId = await phone.addFile();

  await phone.device.dispatch(cancelUpload(phone.getImport(fileId).upload.id));

  expect(phone.getImport(fileId)).toBeUndefined();
});

test('a teammate’s recent laps have their traces without coverage', async () => {
  const fixture = createTelemetryFixture();
  fixture.seedFile(fixture.session.id, createLoggerFile());
  const phone = await startPhone(fixture);

  await phone.device.dispatch(prefetchLapTraces());
  await phone.setIsOnline(false);

  const trace = await phone.device.dispatch(loadLapTrace(phone.listLaps()[3]));
  expect(trace.timeMs[300]).toBe(30_000);
});

test('a session’s laps keep their identity when another session gets laps', async () => {
  const fixture = createTelemetryFixture();
  fixture.seedFile(fixture.session.id, createLoggerFile());
  const phone = await startPhone(fixture);
  const laps = phone.listLaps();

  fixture.seedFile(fixture.addSession('Practice 2').id, createLoggerFile());
  await phone.device.sync();

  expect(phone.listLaps()).toBe(laps);
});
