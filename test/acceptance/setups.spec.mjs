import { expect, getButton, getInput, getVisibleText, test } from '../browser/fixtures.mjs';
import { createWeekendWithBaseline } from '../browser/setupSheets.mjs';

test('New sheet copies its baseline', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekendWithBaseline(owner);
  const page = await openApp(owner, `/sheets/${session.id}`);

  await page.getByRole('radio', { name: /Dry baseline/ }).click();
  await getButton(page, 'Start sheet').click();
  await expect(getInput(page, 'Cold pressure FL')).toHaveValue('1.60');
  await getInput(page, 'Cold pressure FL').clear();
  await getInput(page, 'Cold pressure FL').pressSequentially('1.7');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'was 1.60')).toHaveCount(1);
  await expect
    .poll(() => owner.listRecords('setupChange'))
    .toMatchObject([{ path: 'tires.coldPressure.fl', oldValue: 1.6, newValue: 1.7 }]);
});
