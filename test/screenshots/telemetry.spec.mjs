import { createCircleRecording, writeLoggerFile } from '../../server/dev/logger-files/index.js';
import { simulateLogFile } from '../../server/dev/simulator/index.js';
import { uploadTelemetry } from '../../server/dev/upload-telemetry.js';
import { createWeekend } from '../../server/test/support/records.js';
import { getButton, openPath, setOffline, test } from '../browser/fixtures.mjs';
import { addLoggerFiles } from '../browser/loggerFiles.mjs';
import { captureWhenVisible } from '../browser/screenshots.mjs';

const LONG_NAME = 'CMD_Cayman GT4_Lakeside Circuit GP_Generic testing_a_0033 (copy 2).vbo';

async function createSession(createOwner) {
  const owner = await createOwner({ displayName: 'Rina Endo' });
  const { session } = await createWeekend(owner);
  return { owner, session, path: `/sessions/${session.id}/data` };
}

const captureState = (page, text, name) => captureWhenVisible(page, text, `telemetry/${name}`);

test('a file from the picker to its laps', async ({ createOwner, openApp }) => {
  const { owner, session, path } = await createSession(createOwner);
  await owner.updateRecord('session', session.id, { driverMemberId: owner.member.id });
  await owner.addMember('member', { displayName: 'Ines Varga', jobTitle: 'driver' });
  const page = await openApp(owner, path);
  await captureState(page, 'Add this run’s data', 'empty');

  await setOffline(page, true);
  await addLoggerFiles(page, { ...simulateLogFile({ sampleRateHz: 25 }), fileName: LONG_NAME });
  await captureState(page, 'Read on this phone', 'offline');

  // The second chunk is held, so that the upload stays in progress.
  const chunkPattern = /\/uploads\/.*offset=[1-9]/;
  const heldRoutes = [];
  await page.route(chunkPattern, (route) => heldRoutes.push(route));
  await setOffline(page, false);
  await captureState(page, /^1 MB of/, 'uploading');
  await getButton(page, 'Pause').click();
  await captureState(page, 'Paused', 'paused');
  await heldRoutes[0].continue();
  await page.unroute(chunkPattern);
  await getButton(page, 'Resume').click();
  await captureState(page, 'Ready', 'ready');

  await getButton(page, 'Divide laps').click();
  await page.getByRole('checkbox', { name: /^Lap 4/ }).click();
  await captureState(page, 'Move 7 laps', 'divide');
  await getButton(page, 'Move 7 laps').click();
  await captureState(page, 'New run', 'divide-runs');
});

test('files that fail', async ({ createOwner, openApp }) => {
  const { owner, session, path } = await createSession(createOwner);
  const roundedRows = Array.from({ length: 50 }, (_, index) => `1,47.5${index}11,11.2${index}11`);
  const roundedText = ['time,lat,lon', ...roundedRows].join('\n');
  await uploadTelemetry(owner, session.id, {
    fileName: 'stint.csv',
    bytes: Buffer.from(roundedText),
  });
  await uploadTelemetry(owner, session.id, {
    fileName: 'notes.txt',
    bytes: Buffer.from('1.6 bar'),
  });

  await captureState(await openApp(owner, path), 'Unsupported logger file', 'failed');
});

test('a file without GPS, a duplicate and a teammate’s upload', async ({
  createOwner,
  openApp,
}) => {
  const { owner, session, path } = await createSession(createOwner);
  const bytes = writeLoggerFile('motecCsv', createCircleRecording());
  await uploadTelemetry(owner, session.id, { fileName: 'i2 export.csv', bytes });
  await uploadTelemetry(owner, session.id, { fileName: 'i2 export (1).csv', bytes });
  const driver = await owner.addMember('member', { displayName: 'Luca Dorn' });
  const payload = { sessionId: session.id, fileName: 'a_0034.xrz', sizeBytes: 3_100_000 };
  await driver.createRecord('telemetryFile', payload);

  await captureState(await openApp(owner, path), 'No track map', 'several');
});

test('a refused file, and a file that a teammate removed', async ({ createOwner, openApp }) => {
  const { owner, session, path } = await createSession(createOwner);
  const page = await openApp(owner, path);
  await addLoggerFiles(page, { fileName: LONG_NAME, bytes: Buffer.alloc(0) });
  await captureState(page, 'This file can’t be added', 'refused');

  const { file } = await uploadTelemetry(owner, session.id, simulateLogFile({ lapCount: 1 }));
  await owner.deleteRecord('telemetryFile', file.id);
  await openPath(page, `/logger-files/${file.id}`);
  await captureState(page, 'This file isn’t here', 'divide-deleted');
});
