import { createCircleRecording, writeLoggerFile } from '../../server/dev/logger-files/index.js';
import { simulateLogFile } from '../../server/dev/simulator/index.js';
import { uploadTelemetry } from '../../server/dev/upload-telemetry.js';
import { createWeekend, EVENT, SESSION } from '../../server/test/support/records.js';
import { getButton, openPath, setOffline, test } from '../browser/fixtures.mjs';
import { addLoggerFiles } from '../browser/loggerFiles.mjs';
import { captureScreen } from '../browser/screenshots.mjs';
import { captureState, getAnalysisPath, openTab, scrollToText } from './analysisSupport.mjs';

const SYNC_URL = /\/sync(\?|$)/;
const SIMULATION = { circuit: 'hillcrest', lapCount: 3, weakCorner: 8 };

/** Changes the synced analysis records, since this server has no model server. */
async function overrideAnalyses(page, owner, values) {
  await setOffline(page, true);
  // The app stores a pull only when its cursor has moved.
  await owner.createRecord('event', EVENT);
  await page.route(SYNC_URL, async (route) => {
    const response = await route.fetch({ url: route.request().url().split('?')[0] });
    const json = await response.json();
    for (const { record } of json.changes.filter(({ entity }) => entity === 'analysis')) {
      Object.assign(record, values, { version: Date.now() });
    }
    await route.fulfill({ response, json });
  });
  await setOffline(page, false);
}

async function createSessionWithLongNames(createOwner) {
  const owner = await createOwner({ displayName: 'Maximiliana von Hohenberg-Castellane' });
  const { session, event, car } = await createWeekend(owner);
  await owner.updateRecord('event', event.id, {
    name: 'Campionato Italiano Gran Turismo Endurance, round of the northern lakes',
    track: 'Autodromo Internazionale della Collina e dei Laghi del Nord',
  });
  await owner.updateRecord('session', session.id, {
    name: 'Free practice for bronze drivers only',
    driverMemberId: owner.member.id,
  });
  const { file } = await uploadTelemetry(owner, session.id, simulateLogFile(SIMULATION));
  await owner.updateRecord('trackLayout', file.layoutId, {
    cornerEdit: { type: 'rename', cornerId: '8', name: 'Tornante del Vecchio Mulino di Sopra' },
  });
  await owner.waitForRecord('analysis', session.id, ({ summary }) => summary.includes('Tornante'));
  return { owner, session, event, car, layoutId: file.layoutId };
}

test('empty states', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/analysis');
  await captureState(page, 'No laps yet', 'tab-empty');
  await openPath(page, '/season-comparison');
  await captureState(page, 'Nothing to compare yet', 'season-empty');

  const { session } = await createWeekend(owner);
  await openPath(page, getAnalysisPath(session));
  await captureState(page, 'Add logger file', 'session-empty');

  const payload = { sessionId: session.id, fileName: 'a_0034.xrz', sizeBytes: 3_100_000 };
  await owner.createRecord('telemetryFile', payload);
  await page.reload();
  await captureState(page, 'The laps are on their way', 'session-waiting');
});

test('the free tier', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner({ tier: 'free' }), '/season-comparison');
  await captureState(page, 'Upgrade your plan', 'season-upgrade');
});

test('the first sync loads and fails', async ({ createOwner, openApp }) => {
  const { accessToken, refreshToken, member } = await createOwner();
  const page = await openApp(null);
  await page.route(SYNC_URL, () => {});
  await page.evaluate(
    (credentials) => localStorage.setItem('outlap.credentials', JSON.stringify(credentials)),
    { accessToken, refreshToken, member },
  );
  await openPath(page, '/analysis');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'analysis/tab-loading');
  await setOffline(page, true);
  await captureState(page, 'This needs a connection', 'tab-error');
});

test('a sponsor and a deleted session', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekend(owner);
  const sponsorPage = await openApp(await owner.addMember('sponsor'), getAnalysisPath(session));
  await captureState(sponsorPage, /access/i, 'session-denied');

  await owner.deleteRecord('session', session.id);
  const page = await openApp(owner, getAnalysisPath(session));
  await captureState(page, 'This session isn’t here', 'session-deleted');
});

test('a file without GPS', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekend(owner);
  const bytes = writeLoggerFile('motecCsv', createCircleRecording());
  await uploadTelemetry(owner, session.id, { fileName: 'i2 export.csv', bytes });
  await captureState(await openApp(owner, getAnalysisPath(session)), /^More$/, 'no-gps');
});

test('laps read offline on a new track', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekend(owner);
  const page = await openApp(owner, getAnalysisPath(session));
  await getButton(page, 'Add logger file').waitFor();
  await setOffline(page, true);
  await addLoggerFiles(page, simulateLogFile(SIMULATION));
  await captureState(page, 'Team summary', 'offline');

  await openTab(page, 'Corners');
  await getButton(page, 'Edit corners').click();
  await captureState(page, 'This track is new to the team', 'layout-offline');
});

test('long names, two files and pending edits', async ({ createOwner, openApp }) => {
  const { owner, session, event, car, layoutId } = await createSessionWithLongNames(createOwner);
  const secondRun = { ...SIMULATION, lapCount: 2, seed: 2, startedAt: '2027-05-15T07:20:00Z' };
  await uploadTelemetry(owner, session.id, simulateLogFile(secondRun));
  const race = await owner.createRecord('session', {
    ...SESSION,
    eventId: event.id,
    carId: car.id,
    name: 'Qualifying race for the amateur cup',
  });
  await uploadTelemetry(owner, race.id, simulateLogFile({ ...SIMULATION, seed: 3, pace: 1.01 }));

  const page = await openApp(owner, '/analysis');
  await captureState(page, 'Season comparison', 'tab-long-names');
  await openPath(page, '/season-comparison');
  await captureState(page, 'Best-lap trend', 'season-long-names');
  await openPath(page, `/layouts/${layoutId}`);
  await scrollToText(page, /Tornante/);
  await captureState(page, /Tornante/, 'layout-long-names');
  await openPath(page, `${getAnalysisPath(session)}?tab=corners`);
  await captureState(page, 'Exit speed', 'corners-long-names');

  await openTab(page, 'Laps');
  await setOffline(page, true);
  await getButton(page, /^Lap 4 /).click();
  await getButton(page, /^Exclude this lap/).click();
  await scrollToText(page, /^Hillcrest_/, 'start');
  await captureState(page, 'Excluded', 'laps-pending');
});

test('the states of the AI summary', async ({ createOwner, openApp }) => {
  const { owner, session } = await createSessionWithLongNames(createOwner);
  const page = await openApp(owner, getAnalysisPath(session));
  await getButton(page, 'Show pedals and RPM').waitFor();
  const states = [
    ['failed', { status: 'failed', errorCode: 'model_timeout' }, 'No AI summary'],
    [
      'model',
      { source: 'model', summary: 'Most of the time is in Turn 8, under braking.' },
      'Written by AI',
    ],
    ['pending', { status: 'pending' }, 'Writing…'],
  ];

  for (const [name, values, text] of states) {
    await overrideAnalyses(page, owner, values);
    await captureState(page, text, `summary-${name}`);
  }
  await setOffline(page, true);
  await captureState(page, 'Will run when online', 'summary-offline');
});
