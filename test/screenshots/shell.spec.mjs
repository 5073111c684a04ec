import { test } from '../browser/fixtures.mjs';
import { captureWhenVisible } from '../browser/screenshots.mjs';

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
