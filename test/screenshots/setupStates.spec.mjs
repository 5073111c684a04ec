import { hashSignedContent } from '../../server/domain/setup/index.js';
import { createChange, listPassingChanges } from '../../server/test/setups/support.js';
import {
  CAR,
  createPressureChange,
  createWeekend,
  EVENT,
  SESSION,
} from '../../server/test/support/records.js';
import {
  expect,
  getButton,
  getInput,
  getVisibleText,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';
import { chooseMenuItem, createWeekendWithCopy, openTab } from '../browser/setupSheets.mjs';

const LONG_NAME = 'Low downforce with the long fifth gear, as raced at the twenty-four hours';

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
  await captureWhenVisible(page, 'Waiting to sync', 'setups/changes-pending');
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
  const engineer = await owner.addMember('member', { displayName: 'Rina Endo' });
  const page = await openApp(engineer, `/sheets/${sheet.id}`);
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
  await openPath(page, `/sheets/${baseline.id}`);
  await expect(page.getByText('Only an owner or admin')).toBeVisible();
  await captureScreen(page, 'setups/baseline-read-only');
});

test('an offline sign-off', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ displayName: 'Maximiliane Featherstonehaugh' });
  const { sheet } = await createWeekendWithCopy(owner);
  const saveChanges = (changes) => owner.updateRecord('setupSheet', sheet.id, { changes });
  await saveChanges(listPassingChanges().slice(1));
  const page = await openApp(owner, `/sheets/${sheet.id}?section=safety`);
  await page.getByRole('radio', { name: 'Wheel nuts: Pass' }).click();
  await captureScreen(page, 'setups/safety-ready');
  await setOffline(page, true);
  await getButton(page, 'Sign off').click();
  await captureScreen(page, 'setups/safety-confirm');
  await getButton(page, 'Sign off the car').click();
  await captureWhenVisible(page, 'Waiting to sync', 'setups/safety-pending');

  await saveChanges([createChange('safety.harnessExpiry', null, '2027-05-01')]);
  await setOffline(page, false);
  await captureWhenVisible(page, 'Your sign-off was refused', 'setups/safety-refused');
});

test('a first sheet', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { event, session } = await createWeekend(owner);
  const carlessSession = await owner.createRecord('session', { ...SESSION, eventId: event.id });
  const page = await openApp(owner, `/sheets/${carlessSession.id}`);
  await captureWhenVisible(page, 'This session has no car yet', 'setups/start-without-car');
  await openPath(page, `/sheets/${session.id}`);
  await captureWhenVisible(page, 'This car’s first sheet', 'setups/start-first');
  await getButton(page, 'Start sheet').click();
  await captureWhenVisible(page, 'Cold pressure', 'setups/empty');
  await getButton(page, 'Changes').click();
  await captureScreen(page, 'setups/changes-empty');
  await getButton(page, 'Close').click();
  await chooseMenuItem(page, 'Compare with another sheet');
  await captureWhenVisible(page, 'Choose a second sheet', 'setups/compare-empty');
  await openPath(page, `/sheets/${session.id}/merge`);
  await captureWhenVisible(page, 'Nothing to merge', 'setups/merge-empty');
});

test('a sheet that cannot be shown', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { sheet } = await createWeekendWithCopy(owner);
  const page = await openApp(await owner.addMember('member'), '/setup-fields');
  await captureWhenVisible(page, 'Access denied', 'setups/fields-denied');
  await openPath(page, `/sheets/${sheet.id}`);
  await expect(getInput(page, 'Cold pressure FL')).toBeVisible();
  await owner.deleteRecord('session', sheet.id);
  await captureWhenVisible(page, 'This setup sheet isn’t here', 'setups/deleted');

  await page.route(`${process.env.API_URL}/sync*`, () => {});
  await page.reload();
  await captureWhenVisible(page, 'Setup sheet', 'setups/loading');
});

test('a kart with long names', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ displayName: 'Maximiliane Featherstonehaugh' });
  const car = await owner.createRecord('car', {
    number: '188',
    name: 'Championship chassis, senior class',
    vehicleType: 'kart',
  });
  const event = await owner.createRecord('event', { ...EVENT, name: LONG_NAME });
  const name = 'Second qualifying heat, group B';
  const session = await owner.createRecord('session', {
    ...SESSION,
    name,
    eventId: event.id,
    carId: car.id,
  });
  const sections = { tires: { compound: 'Prime option hard, homologated' } };
  await owner.createRecord('setupSheet', {
    carId: car.id,
    name: LONG_NAME,
    isBaseline: true,
    sections,
  });
  const label = 'Seat strut preload behind the engine';
  await owner.createRecord('setupField', { section: 'chassis', label, symbol: 'turns' });
  const page = await openApp(owner, `/sheets/${session.id}`);
  await captureWhenVisible(page, LONG_NAME, 'setups/start-long-names');
  await getButton(page, 'Start sheet').click();
  await getButton(page, /^Compound/).click();
  await getInput(page, 'Compound').fill('Prime option soft, homologated');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'setups/long-names');
  await openTab(page, 'Chassis');
  await getInput(page, label).fill('2.5');
  await captureScreen(page, 'setups/kart-team-field');
  await getButton(page, '2 changes').click();
  await getInput(page, 'Reason (optional)').click();
  await getInput(page, 'Reason (optional)').fill('Hopping through the fast left after the bridge');
  await getButton(page, 'Save changes').click();
  await captureWhenVisible(page, 'Hopping through', 'setups/changes-long-names');
});
