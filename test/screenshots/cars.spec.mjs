import { CAR } from '../../server/test/support/records.js';
import {
  getButton,
  getInput,
  getVisibleText,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';

test('cars', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.admin, '/cars');
  await captureWhenVisible(page, 'Cayman GT4', 'cars/list');
  await getVisibleText(page, 'Cayman GT4').first().click();
  await captureWhenVisible(page, 'Setup history', 'cars/detail');
  await getVisibleText(page, 'Practice 1').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'cars/detail-history');
  await getButton(page, 'More actions').click();
  await getButton(page, /Edit car/).click();
  await getButton(page, 'Pick model from the catalog').click();
  await captureWhenVisible(page, 'Build spec', 'cars/form');
});

test('a first car with a long name, added offline', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner({ tier: 'free' }), '/cars');
  await captureWhenVisible(page, 'No cars yet', 'cars/empty');
  await setOffline(page, true);
  await getButton(page, 'Add car').click();
  await getButton(page, 'Save car').click();
  await captureWhenVisible(page, 'Enter the car number', 'cars/form-errors');
  await getInput(page, 'Number').fill('911X');
  await getInput(page, 'Name').fill(
    'The endurance car with the long-tail bodywork and the night lights',
  );
  await getButton(page, 'Save car').click();
  await captureWhenVisible(page, 'Waiting to sync', 'cars/long-pending');
  await getButton(page, 'Add car').click();
  await captureWhenVisible(page, 'Upgrade your plan', 'cars/limit');
  await getButton(page, 'Not now').click();
  await getVisibleText(page, 'The endurance car').click();
  await captureWhenVisible(page, 'Setup history', 'cars/long-detail');
});

test('a retired car, and a deleted one', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const car = await owner.createRecord('car', { ...CAR, isRetired: true });
  const page = await openApp(owner, `/cars/${car.id}`);
  await captureWhenVisible(page, 'This car is retired', 'cars/retired');
  await owner.deleteRecord('car', car.id);
  await openPath(page, `/cars/${car.id}`);
  await captureWhenVisible(page, 'isn’t here', 'cars/deleted');
});
