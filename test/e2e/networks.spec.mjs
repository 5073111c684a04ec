import { linkFakeAccount, revokeFakeAccount } from '../../server/dev/networks/client.js';
import { expect, getVisibleText, test } from '../browser/fixtures.mjs';
import { linkInBrowser } from '../browser/socialAccounts.mjs';

const PATH = '/team/social-accounts';

test('an owner links YouTube on its consent page', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, PATH);

  await linkInBrowser(page, 'Link YouTube', 'Hairpin TV');

  await expect(getVisibleText(page, '@hairpintv')).toBeVisible();
  expect(await owner.listRecords('socialAccount')).toMatchObject([
    { network: 'youtube', displayName: 'Hairpin TV', status: 'linked' },
  ]);
});

test('an owner chooses one of several Facebook Pages', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, PATH);
  await linkInBrowser(page, 'Link Facebook', 'Kerb Racing');

  await page.getByRole('radio', { name: /Kerb Racing Academy/ }).click();
  await page.getByRole('button', { name: 'Link account' }).click();

  await expect(getVisibleText(page, 'Linked', { exact: true })).toBeVisible();
  expect(await owner.listRecords('socialAccount')).toMatchObject([
    { displayName: 'Kerb Racing Academy' },
  ]);
});

test('a revoked link is found and linked again', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const name = `Team ${owner.member.teamId}`;
  const account = await linkFakeAccount(owner, 'tiktok', { name, login: name });
  await revokeFakeAccount(owner.baseUrl, account);
  const page = await openApp(owner, PATH);
  await page.getByRole('button', { name: 'TikTok options' }).click();
  await page.getByRole('button', { name: 'Check the link' }).click();
  await page.getByRole('button', { name: 'OK', exact: true }).click();

  await linkInBrowser(page, 'Link TikTok again', name);

  await expect(getVisibleText(page, 'Linked', { exact: true })).toBeVisible();
});
