import { expect, getButton, openPath, test } from '../browser/fixtures.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';

test('access denied', async ({ createOwner, openApp }) => {
  const sponsor = await (await createOwner()).addMember('sponsor');
  await captureWhenVisible(await openApp(sponsor, '/cars'), 'Access denied', 'shell/access-denied');
});

test('a removed member', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const driver = await owner.addMember('member');
  await owner.call('DELETE', `/members/${driver.member.id}`);
  await captureWhenVisible(await openApp(driver), 'no longer in that team', 'shell/removed');
});

for (const [name, path, apiPath] of [
  ['invites', '/team/invites', '/invites'],
  ['passkeys', '/profile/passkeys', '/passkeys'],
]) {
  test(`${name} while loading`, async ({ createOwner, openApp }) => {
    const page = await openApp(await createOwner());
    await page.route(process.env.API_URL + apiPath, () => {});
    await openPath(page, path);
    await expect(getButton(page, 'Back')).toBeVisible();
    await captureScreen(page, `shell/${name}-loading`);
  });
}

test('a screen that has thrown', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner());
  await page.route(`${process.env.API_URL}/passkeys`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { passkeys: [null] } }),
  );
  await openPath(page, '/profile/passkeys');
  await captureWhenVisible(page, 'This screen ran into a problem', 'shell/screen-failed');
});

test('credentials that cannot be read', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner());
  await page.evaluate(() => localStorage.setItem('outlap.credentials', '{'));
  await page.reload();
  await captureWhenVisible(page, 'Outlap can’t open its data', 'shell/start-failed');
});
