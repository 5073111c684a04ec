import { CAR } from '../../server/test/support/records.js';
import { expect, getVisibleText, test } from '../browser/fixtures.mjs';

test('Free tier car limit', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ tier: 'free' });
  await owner.createRecord('car', CAR);
  const page = await openApp(owner, '/cars');
  await expect(getVisibleText(page, CAR.name)).toBeVisible();

  await page.getByRole('button', { name: 'Add car' }).click();

  const prompt = page.getByRole('dialog', { name: 'Upgrade your plan' });
  await expect(prompt).toContainText('The Free plan includes 1 car.');
  await expect(prompt.getByRole('button', { name: 'See plans' })).toBeVisible();
  expect(await owner.listRecords('car')).toHaveLength(1);
});
