import { createWeekendWithSheet } from '../../server/test/support/records.js';
import { expect, getVisibleText, test } from '../browser/fixtures.mjs';
import { signUpThroughScreens } from '../browser/accounts.mjs';

test('Fresh install creates a team', async ({ openApp }) => {
  const page = await openApp(null);

  await signUpThroughScreens(page, { teamName: 'Apex 27 Racing' });

  await expect(page.getByText('No events yet – create your first race weekend')).toBeVisible();
  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(getVisibleText(page, 'Owner', { exact: true })).toBeVisible();
});

test('Sponsor restrictions', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  await createWeekendWithSheet(owner);
  const sponsor = await owner.addMember('sponsor');

  const page = await openApp(sponsor, '/cars');

  await expect(page.getByText('Access denied')).toBeVisible();
  expect(await sponsor.listRecords('car')).toEqual([]);
});

test('Team isolation', async ({ createOwner, openApp }) => {
  const memberOfA = await (await createOwner()).addMember('admin');
  const { event } = await createWeekendWithSheet(await createOwner());

  const page = await openApp(memberOfA, `/events/${event.id}`);
  const result = await memberOfA.pushOp('update', 'event', event.id, { name: 'Mine' }, 0);

  await expect(page.getByText('This event isn’t here')).toBeVisible();
  expect([result.error.code, result.record]).toEqual(['not_found', undefined]);
  expect(await memberOfA.listRecords('event')).toEqual([]);
});
