import { expect, test } from '../browser/fixtures.mjs';
import { captureScreen } from '../browser/screenshots.mjs';

test('access denied', async ({ createOwner, openApp }) => {
  const sponsor = await (await createOwner()).addMember('sponsor');
  const page = await openApp(sponsor, '/cars');
  await expect(page.getByText('Access denied')).toBeVisible();
  await captureScreen(page, 'shell/access-denied');
});
