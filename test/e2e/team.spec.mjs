import { restartWithFakeBilling, signUpThroughScreens } from '../browser/accounts.mjs';
import {
  confirmDialog,
  expect,
  getButton,
  getInput,
  getVisibleText,
  test,
} from '../browser/fixtures.mjs';

const openMember = (page, name) => page.getByRole('button', { name }).click();

test('a code from an admin lets a driver join', async ({ createOwner, openApp }) => {
  const adminPage = await openApp(await (await createOwner()).addMember('admin'), '/team/invites');
  await getButton(adminPage, 'New invite code').click();
  await adminPage.getByRole('radio', { name: 'Driver' }).click();
  await getButton(adminPage, 'Create code').click();
  await expect(adminPage.getByText('Member · Driver')).toBeVisible();
  const inviteCode = await adminPage
    .getByText(/^\w{4}-\w{4}-\w{4}$/)
    .first()
    .textContent();

  const page = await openApp(null);
  await signUpThroughScreens(page, { inviteCode });

  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByText('Member · Driver')).toBeVisible();
});

test('a revoked code leaves the list', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  await owner.call('POST', '/invites', { role: 'sponsor' });
  const page = await openApp(owner, '/team/invites');

  await page.getByRole('button', { name: /^Revoke/ }).click();
  await confirmDialog(page, 'Revoke');

  await expect(page.getByText('No open invites')).toBeVisible();
});

test('a member who becomes a sponsor loses the open screen', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const memberPage = await openApp(await owner.addMember('member'), '/cars');
  const page = await openApp(owner, '/team/members');

  await openMember(page, 'Test member');
  await page.getByRole('radio', { name: 'Sponsor' }).click();
  await confirmDialog(page, 'Change role');

  await expect(getVisibleText(memberPage, 'Access denied')).toBeVisible();
});

test('a removed member is signed out and told why', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const memberPage = await openApp(await owner.addMember('member'));
  const page = await openApp(owner, '/team/members');

  await openMember(page, 'Test member');
  await getButton(page, 'Remove from team').click();
  await confirmDialog(page, 'Remove');

  await expect(memberPage.getByText('You are no longer in that team')).toBeVisible();
});

test('the owner hands the team to an admin', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  await owner.addMember('admin');
  const page = await openApp(owner, '/team/members');

  await openMember(page, 'Test admin');
  await getButton(page, 'Make owner').click();
  await confirmDialog(page, 'Transfer ownership');

  await expect(page.getByRole('button', { name: /Test admin.*Owner/ })).toBeVisible();
});

test('an admin downloads the export', async ({ createOwner, openApp }) => {
  const page = await openApp(await (await createOwner()).addMember('admin'), '/team');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export team data' }).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^outlap-export-.*\.zip$/);
});

test('the owner deletes the team and then the account', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner(), '/team/delete');
  await getInput(page, 'Team name').fill('Test Racing');
  await getButton(page, 'Delete for everyone').click();

  await expect(page.getByText('Choose your team')).toBeVisible();
  await getButton(page, 'Delete my data').click();
  await confirmDialog(page, 'Delete my account');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
});

for (const [behavior, expectedText] of [
  ['free', 'Your team is on Plus'],
  ['refuse', 'The order was refused.'],
  ['timeout', 'Can’t reach the server.'],
]) {
  test(`an order with the fake Billing set to ${behavior} shows its outcome`, async ({
    createOwner,
    openApp,
  }) => {
    const page = await openApp(await createOwner({ tier: 'free' }), '/team/subscription');
    await restartWithFakeBilling(page, behavior);

    await getButton(page, 'Upgrade to Plus').click();
    await confirmDialog(page, 'Place order');

    await expect(page.getByText(expectedText)).toBeVisible();
  });
}
