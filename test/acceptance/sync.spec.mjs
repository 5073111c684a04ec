import {
  expect,
  getButton,
  getInput,
  getVisibleText,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import { createWeekendWithCopy } from '../browser/setupSheets.mjs';

test('Offline edits sync on reconnect', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { sheet } = await createWeekendWithCopy(owner);
  const page = await openApp(owner, `/sheets/${sheet.id}`);
  await expect(getInput(page, 'Cold pressure FL')).toHaveValue('1.60');
  await setOffline(page, true);

  await getInput(page, 'Cold pressure FL').fill('1.7');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Sync status: Offline · 1')).toBeVisible();
  await openPath(page, '/events');
  await getButton(page, 'Create event').click();
  await getInput(page, 'Name').fill('Summer test');
  await getInput(page, 'Track').fill('Hillcrest Raceway');
  await getButton(page, 'Save event').click();
  await expect(getButton(page, 'Sync status: Offline · 2')).toBeVisible();
  expect(await owner.listRecords('event')).toHaveLength(1);

  const secondPage = await openApp(await owner.addMember('member'), `/sheets/${sheet.id}`);
  await expect(getInput(secondPage, 'Cold pressure FL')).toHaveValue('1.60');
  await setOffline(page, false);

  await expect(getInput(secondPage, 'Cold pressure FL')).toHaveValue('1.70');
  await openPath(secondPage, '/events');
  await expect(getVisibleText(secondPage, 'Summer test')).toBeVisible();
});
