import { simulateLogFile } from '../../server/dev/simulator/index.js';
import { uploadTelemetry } from '../../server/dev/upload-telemetry.js';
import { createWeekend, EVENT } from '../../server/test/support/records.js';
import {
  expect,
  getButton,
  getVisibleText,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import { captureScreen } from '../browser/screenshots.mjs';

const getAnalysisPath = (session) => `/sessions/${session.id}/analysis`;
const getPracticeSession = (demo) => demo.events.live.sessions[2];
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

const scrollTo = (page, text, block = 'start') =>
  getVisibleText(page, text)
    .first()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);

/** Changes the synced analysis records, since this server has no model server. */
async function overrideAnalyses(page, owner, values) {
  await setOffline(page, true);
  // The app stores a pull only when its cursor has moved.
  await owner.createRecord('event', EVENT);
  await page.route(/\/sync(\?|$)/, async (route) => {
    const response = await route.fetch({ url: route.request().url().split('?')[0] });
    const json = await response.json();
    for (const { record } of json.changes.filter(({ entity }) => entity === 'analysis')) {
      Object.assign(record, values, { version: Date.now() });
    }
    await route.fulfill({ response, json });
  });
  await setOffline(page, false);
}

async function createSessionWithLaps(owner) {
  const { session, event } = await createWeekend(owner);
  const logFile = simulateLogFile({ circuit: 'hillcrest', lapCount: 4, weakCorner: 8 });
  const { laps } = await uploadTelemetry(owner, session.id, logFile);
  await owner.waitForRecord('analysis', session.id, Boolean);
  return { session, event, layoutId: laps[1].layoutId };
}

test('analysis tab', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.driver, '/analysis');
  await expect(page.getByText('Season comparison')).toBeVisible();
  await captureScreen(page, 'analysis/tab');
});

test('session analysis', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.driver, getAnalysisPath(getPracticeSession(demo)));
  await expect(page.getByRole('button', { name: 'Show pedals and RPM' })).toBeVisible();
  await captureScreen(page, 'analysis/overview');
  await scrollTo(page, 'Driver summary', 'center');
  await captureScreen(page, 'analysis/summary');

  await getButton(page, 'Color the map by speed').click();
  await getButton(page, 'Show pedals and RPM').click();
  await getButton(page, 'Zoom in').click();
  await scrollTo(page, 'Delta', 'center');
  await captureScreen(page, 'analysis/channels');

  await openTab(page, 'Laps');
  await captureScreen(page, 'analysis/laps');
  await openTab(page, 'Corners');
  await captureScreen(page, 'analysis/corners');
  await scrollTo(page, 'Best lap by corner', 'center');
  await captureScreen(page, 'analysis/corner-table');
});

test('layout editing', async ({ demo, openApp }) => {
  const [layout] = await demo.users.engineer.listRecords('trackLayout');
  const page = await openApp(demo.users.engineer, `/layouts/${layout.id}`);
  await expect(page.getByRole('button', { name: 'Move the start line' })).toBeVisible();
  await captureScreen(page, 'analysis/layout');
  await getButton(page, 'Turn 6 on the map').click();
  await getButton(page, 'Split in two').click();
  await captureScreen(page, 'analysis/layout-split');
  await getButton(page, 'Close').click();
  await getButton(page, 'Move the start line').click();
  await captureScreen(page, 'analysis/layout-start-line');
});

test('season comparison', async ({ demo, openApp }) => {
  const path = `/season-comparison?sessionId=${getPracticeSession(demo).id}`;
  const page = await openApp(demo.users.engineer, path);
  await expect(page.getByText('Best-lap trend')).toBeVisible();
  await captureScreen(page, 'analysis/season');
  await scrollTo(page, 'Corner by corner');
  await captureScreen(page, 'analysis/season-corners');
  await getButton(page, 'Choose sessions').click();
  await captureScreen(page, 'analysis/season-picker');
});

test('empty states and the free tier', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ tier: 'free' });
  const page = await openApp(owner, '/analysis');
  await expect(page.getByText('No laps yet')).toBeVisible();
  await captureScreen(page, 'analysis/tab-empty');

  const { session } = await createWeekend(owner);
  await openPath(page, getAnalysisPath(session));
  await expect(page.getByRole('button', { name: 'Upload data' })).toBeVisible();
  await captureScreen(page, 'analysis/session-empty');

  await openPath(page, '/season-comparison');
  await expect(page.getByText('Upgrade your plan')).toBeVisible();
  await captureScreen(page, 'analysis/season-upgrade');
});

test('summary states with long names', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session, event, layoutId } = await createSessionWithLaps(owner);
  await owner.updateRecord('event', event.id, {
    track: 'Autodromo Internazionale della Collina e dei Laghi del Nord',
  });
  await owner.updateRecord('session', session.id, {
    name: 'Free practice for bronze drivers only',
  });
  await owner.updateRecord('trackLayout', layoutId, {
    cornerEdit: { type: 'rename', cornerId: '8', name: 'Tornante del Vecchio Mulino di Sopra' },
  });
  await owner.waitForRecord('analysis', session.id, ({ summary }) => summary.includes('Tornante'));
  const page = await openApp(owner, getAnalysisPath(session));
  await expect(page.getByText('Driver summary')).toBeVisible();
  const states = [
    ['pending', { status: 'pending' }, 'Writing the AI summary…'],
    ['failed', { status: 'failed', errorCode: 'model_timeout' }, 'No AI summary'],
    ['model', { source: 'model', summary: 'Fake model text about Turn 8.' }, 'Written by AI'],
  ];

  for (const [name, values, text] of states) {
    await overrideAnalyses(page, owner, values);
    await scrollTo(page, text, 'center');
    await captureScreen(page, `analysis/summary-${name}`);
  }
  await overrideAnalyses(page, owner, { status: 'pending' });
  await scrollTo(page, 'Writing the AI summary…', 'center');
  await setOffline(page, true);
  await scrollTo(page, 'Will run when online', 'center');
  await captureScreen(page, 'analysis/summary-offline');
});
