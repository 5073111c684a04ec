import { getButton, getVisibleText, test } from '../browser/fixtures.mjs';
import { captureState, getAnalysisPath, openTab, scrollToText } from './analysisSupport.mjs';

const getPracticeSession = (demo) => demo.events.live.sessions[2];

test('analysis tab', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.driver, '/analysis');
  await captureState(page, 'Season comparison', 'tab');
  await scrollToText(page, /^Show \d+ runs/);
  await captureState(page, /^Show \d+ runs/, 'tab-earlier-event');
});

test('session analysis', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.driver, getAnalysisPath(getPracticeSession(demo)));
  await captureState(page, /^More$/, 'overview');
  await getButton(page, 'Show top 3').click();
  await captureState(page, 'Show less', 'summary');

  await getButton(page, 'Color the map by speed').click();
  await getButton(page, 'Show pedals and RPM').click();
  await getButton(page, 'Zoom in').click();
  await scrollToText(page, /^Throttle$/);
  await captureState(page, /^Gear$/, 'channels');
  await getButton(page, /^Compared lap/).click();
  await captureState(page, 'Best lap of', 'lap-picker');
  await getButton(page, 'Close').click();

  await openTab(page, 'Laps');
  await captureState(page, 'Consistency', 'laps');
  await openTab(page, 'Corners');
  await captureState(page, 'Exit speed', 'corners');
  await scrollToText(page, 'Best lap by corner');
  await captureState(page, 'Best lap by corner', 'corner-table');
});

test('layout editing', async ({ demo, openApp }) => {
  const [layout] = await demo.users.engineer.listRecords('trackLayout');
  const page = await openApp(demo.users.engineer, `/layouts/${layout.id}`);
  await captureState(page, 'Move the start line', 'layout');

  for (const [item, text, name] of [
    ['Split in two', 'Split here', 'layout-split'],
    ['Rename', 'Save name', 'layout-rename'],
  ]) {
    await getButton(page, 'Turn 6 on the map').click();
    await getButton(page, item).click();
    await captureState(page, text, name);
    await getButton(page, 'Close').click();
    await getVisibleText(page, text).waitFor({ state: 'hidden' });
  }
  await getButton(page, 'Move the start line').click();
  await captureState(page, 'Where it is now', 'layout-start-line');
});

test('season comparison', async ({ demo, openApp }) => {
  const path = `/season-comparison?sessionId=${getPracticeSession(demo).id}`;
  const page = await openApp(demo.users.engineer, path);
  await captureState(page, 'Best-lap trend', 'season');
  await scrollToText(page, 'Corner by corner', 'start');
  await captureState(page, 'Corner by corner', 'season-corners');
  await scrollToText(page, 'Setup differences', 'start');
  await captureState(page, 'Setup differences', 'season-setups');
  await getButton(page, 'Choose sessions').click();
  await captureState(page, /^Compare \d sessions/, 'season-picker');
});
