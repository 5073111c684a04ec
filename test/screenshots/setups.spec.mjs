import { hashSignedContent } from '../../server/domain/setup/index.js';
import { createChange, listPassingChanges } from '../../server/test/setups/support.js';
import { CAR, createPressureChange } from '../../server/test/support/records.js';
import {
  expect,
  getButton,
  getInput,
  getVisibleText,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import { captureScreen } from '../browser/screenshots.mjs';
import { createWeekendWithCopy, downloadSheetPdf } from '../browser/setupSheets.mjs';

const findSession = (demo, name, carIndex = 0) =>
  demo.events.live.sessions.find(
    (session) => session.name === name && session.carId === demo.cars[carIndex].id,
  );

const openTab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

async function chooseMenuItem(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

test('setup sheet', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.admin, `/sheets/${findSession(demo, 'Qualifying').id}`);
  await expect(getInput(page, 'Cold pressure FL')).toBeVisible();
  await captureScreen(page, 'setups/tires');
  await page.getByText('For the hot target').scrollIntoViewIfNeeded();
  await captureScreen(page, 'setups/pressure-suggestion');
  for (const name of ['Build', 'Chassis', 'Gearing', 'Suspension', 'Scales', 'Safety']) {
    await openTab(page, name);
    await captureScreen(page, `setups/${name.toLowerCase()}`);
  }
  await getInput(page, 'Wheel nut torque').scrollIntoViewIfNeeded();
  await captureScreen(page, 'setups/safety-dates');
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
  await captureScreen(page, 'setups/tire-readings');
  await openTab(page, 'Safety');
  await captureScreen(page, 'setups/safety-signed');
  await chooseMenuItem(page, 'Units');
  await captureScreen(page, 'setups/units');
  await getButton(page, 'Close').click();
  await chooseMenuItem(page, 'Mark as baseline');
  await captureScreen(page, 'setups/new-baseline');
  await page.goto(`${process.env.APP_URL}/setup-fields`);
  await expect(page.getByText('Engine serial')).toBeVisible();
  await captureScreen(page, 'setups/fields');
  await getButton(page, 'Add a field').click();
  await captureScreen(page, 'setups/new-field');
  await page.goto(`${process.env.APP_URL}/sheets/${findSession(demo, 'Qualifying', 1).id}`);
  await expect(getButton(page, 'Start sheet')).toBeVisible();
  await captureScreen(page, 'setups/start');
});

test('setup PDF', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.admin, `/sheets/${findSession(demo, 'Qualifying').id}`);
  await downloadSheetPdf(page, 'screenshots/setups/sheet.pdf');
});

test('setup merge and warnings', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ displayName: 'Maximiliane Featherstonehaugh' });
  const { sheet } = await createWeekendWithCopy(owner);
  const engineer = await owner.addMember('member', { displayName: 'Rina Endo' });
  const page = await openApp(engineer, `/sheets/${sheet.id}`);
  await expect(getInput(page, 'Cold pressure FL')).toBeVisible();
  await setOffline(page, true);
  await getInput(page, 'Cold pressure FL').fill('1.7');
  await getInput(page, 'Cold pressure FR').fill('17');
  await getInput(page, 'Cold pressure RL').fill('1.5.');
  await getInput(page, 'Hot pressure RR').focus();
  await captureScreen(page, 'setups/warnings');
  await getInput(page, 'Cold pressure RL').fill('1.5');
  await getButton(page, '3 changes').click();
  await captureScreen(page, 'setups/changes-unsaved');
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Close').click();

  const changes = [createPressureChange(1.6, 1.65), createPressureChange(1.6, 1.65, 'fr')];
  await owner.updateRecord('setupSheet', sheet.id, { changes });
  await setOffline(page, false);
  await expect(page.getByText('You and a teammate changed')).toBeVisible();
  await captureScreen(page, 'setups/merge-notice');
  await getVisibleText(page, 'You and a teammate changed').click();
  await page.getByRole('radio', { name: /Cold pressure FL, yours/ }).click();
  await captureScreen(page, 'setups/merge');
});

test('setup notices', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ displayName: 'Maximiliane Featherstonehaugh' });
  const { sheet, baseline } = await createWeekendWithCopy(owner);
  const saveChanges = (...changes) => owner.updateRecord('setupSheet', sheet.id, { changes });
  const contentHash = hashSignedContent(await saveChanges(...listPassingChanges()));
  await owner.createRecord('safetySignOff', { sheetId: sheet.id, contentHash });
  const page = await openApp(await owner.addMember('member'), `/sheets/${sheet.id}`);
  await expect(getInput(page, 'Cold pressure FL')).toBeVisible();

  await setOffline(page, true);
  await getButton(page, 'Increase Cold pressure FL').click();
  await getButton(page, 'Save').click();
  await saveChanges(createChange('chassis.brakeBias', null, 57));
  await setOffline(page, false);
  await page.getByText('Safety sign-off voided').click();
  await page.getByRole('radio', { name: 'Wheel nuts: Fail' }).click();
  await captureScreen(page, 'setups/safety-voided');
  await page.getByText('Merged with a teammate’s changes').click();
  await captureScreen(page, 'setups/merged');
  await getButton(page, 'Got it').click();

  const otherCar = await owner.createRecord('car', { ...CAR, number: '72' });
  await owner.updateRecord('session', sheet.id, { carId: otherCar.id });
  await page.getByText('This sheet was written for').click();
  await captureScreen(page, 'setups/car-changed');
  await page.goto(`${process.env.APP_URL}/sheets/${baseline.id}`);
  await expect(page.getByText('Only an owner or admin')).toBeVisible();
  await captureScreen(page, 'setups/baseline-read-only');
});
