import { expect, getButton, getInput, openPath, test } from '../browser/fixtures.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';
import { chooseMenuItem, downloadSheetPdf, openTab } from '../browser/setupSheets.mjs';

const findSession = (demo, name, carIndex = 0) =>
  demo.events.live.sessions.find(
    (session) => session.name === name && session.carId === demo.cars[carIndex].id,
  );

test('setup sheet', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.admin, `/sheets/${findSession(demo, 'Qualifying').id}`);
  await expect(getInput(page, 'Cold pressure FL')).toBeVisible();
  await expect(getButton(page, /^Sync status/)).toBeHidden();
  await captureScreen(page, 'setups/tires');
  await page.getByText(/the hot target/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'setups/pressure-suggestion');
  for (const name of ['Build', 'Chassis', 'Gearing', 'Suspension', 'Scales', 'Safety']) {
    await openTab(page, name);
    await captureScreen(page, `setups/${name.toLowerCase()}`);
  }
  await getInput(page, 'Wheel nut torque').scrollIntoViewIfNeeded();
  await captureScreen(page, 'setups/safety-dates');
});

test('setup sheet panels', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.admin, `/sheets/${findSession(demo, 'Qualifying').id}`);
  await openTab(page, 'Scales');
  await getInput(page, 'Fuel when weighed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'setups/weigh-in');
  await getButton(page, /^Weighed:/).click();
  await captureScreen(page, 'setups/weigh-in-time');
  await getButton(page, 'Close').click();
  await openTab(page, 'Gearing');
  await page.getByText('Speed at the rev limit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'setups/gear-speeds');
  await getButton(page, '7 changes').click();
  await captureScreen(page, 'setups/changes');
  await openTab(page, 'History');
  await captureScreen(page, 'setups/history');
  await getButton(page, 'Close').click();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'setups/menu');
  await getButton(page, 'Compare with another sheet').click();
  await captureScreen(page, 'setups/compare');
});

test('a sheet after its run', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.admin, `/sheets/${findSession(demo, 'Practice 2').id}`);
  await expect(getInput(page, 'Hot pressure FL')).toBeVisible();
  await expect(getButton(page, /^Sync status/)).toBeHidden();
  await captureScreen(page, 'setups/tire-readings');
  await getButton(page, /^Compound/).click();
  await captureScreen(page, 'setups/tire-set');
  await getButton(page, 'Done').click();
  await openTab(page, 'Build');
  await captureScreen(page, 'setups/fuel');
  await openTab(page, 'Safety');
  await captureScreen(page, 'setups/safety-signed');
  await chooseMenuItem(page, 'Copy to another car or session');
  await captureScreen(page, 'setups/copy');
  await getButton(page, 'Close').click();
  await chooseMenuItem(page, 'Units');
  await captureScreen(page, 'setups/units');
  await getButton(page, 'Close').click();
  await chooseMenuItem(page, 'Mark as baseline');
  await captureScreen(page, 'setups/new-baseline');
  await openPath(page, '/setup-fields');
  await captureWhenVisible(page, 'Engine serial', 'setups/fields');
  await getButton(page, 'Add a field').click();
  await captureScreen(page, 'setups/new-field');
  await openPath(page, `/sheets/${findSession(demo, 'Qualifying', 1).id}`);
  await expect(getButton(page, 'Start sheet')).toBeVisible();
  await captureScreen(page, 'setups/start');
});

test('setup PDF', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.admin, `/sheets/${findSession(demo, 'Qualifying').id}`);
  await downloadSheetPdf(page, 'screenshots/setups/sheet.pdf');
});
