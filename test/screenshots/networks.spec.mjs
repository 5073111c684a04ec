import { linkFakeAccount, revokeFakeAccount } from '../../server/dev/networks/client.js';
import { submitPost } from '../../server/dev/post-client.js';
import { expect, getVisibleText, setOffline, test } from '../browser/fixtures.mjs';
import { preparePublishing } from '../browser/publishingTeam.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';
import { linkInBrowser } from '../browser/socialAccounts.mjs';

const PATH = '/team/social-accounts';
const LONG_NAME = 'Scuderia Internazionale Endurance and Sprint Motorsport';

test('no account, then choosing one', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner(), PATH);
  await expect(page.getByRole('button', { name: 'Link TikTok' })).toBeVisible();
  await captureScreen(page, 'networks/empty');

  await linkInBrowser(page, 'Link Instagram', 'Apex 27 Racing');
  await expect(page.getByRole('button', { name: 'Link account' })).toBeVisible();
  await captureScreen(page, 'networks/choice');
});

test('linked accounts, their menu and unlinking', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  for (const network of ['youtube', 'instagram', 'facebook', 'tiktok']) {
    await linkFakeAccount(owner, network);
  }
  const page = await openApp(owner, PATH);
  const menuButton = page.getByRole('button', { name: 'YouTube options' });
  await expect(menuButton).toBeVisible();
  await captureScreen(page, 'networks/linked');

  await menuButton.click();
  await captureScreen(page, 'networks/menu');

  await page.getByRole('button', { name: 'Unlink' }).click();
  await captureScreen(page, 'networks/unlink');
});

test('replacing an account', async ({ createOwner, openApp }) => {
  const { owner, sponsor, asset } = await preparePublishing(await createOwner());
  await submitPost(owner, asset, { sponsor });
  const page = await openApp(owner, PATH);
  await page.getByRole('button', { name: 'Facebook options' }).click();

  await linkInBrowser(page, 'Change account', 'Kerb Racing');
  await captureWhenVisible(page, 'This replaces', 'networks/replace');
});

test('links that need attention', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  await linkFakeAccount(owner, 'youtube', { traits: { refreshLifetimeSec: 7 * 24 * 3600 } });
  await linkFakeAccount(owner, 'tiktok', { declinedScopes: ['video.publish'] });
  const account = await linkFakeAccount(owner, 'instagram', { name: LONG_NAME });
  await revokeFakeAccount(owner.baseUrl, account);
  await owner.request('POST', `/social-accounts/${account.id}/refresh`);

  const page = await openApp(owner, PATH);
  await expect(getVisibleText(page, 'Link ended')).toBeVisible();
  await captureScreen(page, 'networks/attention');

  await setOffline(page, true);
  await expect(getVisibleText(page, 'need a connection')).toBeVisible();
  await captureScreen(page, 'networks/offline');
});

test('a member on a server with two networks', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  await linkFakeAccount(owner, 'youtube');
  const page = await openApp(await owner.addMember('member'), PATH);
  const json = { configuredNetworks: ['youtube', 'tiktok'], isMediaUrlPublic: true };
  await page.route(`${owner.baseUrl}/networks`, (route) => route.fulfill({ json }));
  await page.reload();

  await expect(getVisibleText(page, 'Not set up')).toHaveCount(2);
  await captureScreen(page, 'networks/member');
});
