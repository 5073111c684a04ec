import {
  addVirtualAuthenticator,
  restartWithFakeBilling,
  signInThroughScreens,
} from '../browser/accounts.mjs';
import {
  confirmDialog,
  getButton,
  getInput,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';

const LONG_TEAM_NAME = 'Scuderia Internazionale Autosport Endurance Racing and Driver Academy';
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';

test('signed-out screens', async ({ openApp }) => {
  const page = await openApp(null);
  await captureWhenVisible(page, 'Everything between two sessions', 'accounts/sign-in');
  await signInThroughScreens(page, { email: 'mara@example.com', password: 'wrong password' });
  await captureWhenVisible(page, 'don’t match', 'accounts/sign-in-refused');
  await setOffline(page, true);
  await getButton(page, 'Sign in').click();
  await captureWhenVisible(page, 'Can’t reach the server', 'accounts/sign-in-offline');
  await setOffline(page, false);

  await getButton(page, 'Create an account').click();
  await captureWhenVisible(page, 'Create your account', 'accounts/sign-up');
  await getButton(page, 'Create account').click();
  await captureWhenVisible(page, 'Enter your name', 'accounts/sign-up-invalid');

  await openPath(page, '/reset-password');
  await getInput(page, 'Email').fill('mara@example.com');
  await getButton(page, 'Email me a code').click();
  await captureWhenVisible(page, 'a code is on its way', 'accounts/reset-password');
});

test('team screens', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.owner, '/team');
  await captureWhenVisible(page, 'Apex 27 Racing', 'accounts/team-owner');
  await openPath(page, '/team/members');
  await captureWhenVisible(page, 'Rina Endo', 'accounts/members');
  await page.getByRole('button', { name: 'Rina Endo' }).click();
  await captureWhenVisible(page, 'Remove from team', 'accounts/member');
  await openPath(page, '/team/invites');
  await captureWhenVisible(page, 'Share', 'accounts/invites');
  await getButton(page, 'New invite code').click();
  await captureWhenVisible(page, 'Create code', 'accounts/new-invite');
  await openPath(page, '/team/subscription');
  await captureWhenVisible(page, 'Current plan', 'accounts/subscription');
  await openPath(page, '/team/delete');
  await captureWhenVisible(page, 'This can’t be undone', 'accounts/delete-team');

  await captureWhenVisible(
    await openApp(demo.users.driver, '/team'),
    'Apex 27 Racing',
    'accounts/team-member',
  );
  await captureWhenVisible(
    await openApp(demo.users.admin, '/team/subscription'),
    'Only the owner',
    'accounts/subscription-admin',
  );
});

test('a new team with long names', async ({ createOwner, openApp }) => {
  const owner = await createOwner({
    tier: 'free',
    teamName: LONG_TEAM_NAME,
    displayName: LONG_NAME,
    email: 'maximiliana@scuderia-internazionale.example.com',
  });
  const page = await openApp(owner);
  await captureWhenVisible(page, 'First steps', 'accounts/first-steps');
  await openPath(page, '/team');
  await captureWhenVisible(page, LONG_TEAM_NAME, 'accounts/team-long-names');
  await setOffline(page, true);
  await getButton(page, 'Rename team').click();
  await captureWhenVisible(page, 'Save name', 'accounts/rename-team');
  await getInput(page, 'Team name').fill(`${LONG_TEAM_NAME} GT`);
  await getButton(page, 'Save name').click();
  await captureWhenVisible(page, 'Waiting to sync', 'accounts/team-pending');
  await setOffline(page, false);
  await openPath(page, '/team/members');
  await captureWhenVisible(page, LONG_NAME, 'accounts/members-long-names');
  await openPath(page, '/profile');
  await captureWhenVisible(page, owner.email, 'accounts/profile-long-names');
  await getButton(page, 'Delete my data').click();
  await captureWhenVisible(page, 'You still own this team', 'accounts/delete-data-owner');
  await openPath(page, '/team/invites');
  await captureWhenVisible(page, 'No open invites', 'accounts/invites-empty');
  await setOffline(page, true);
  await page.reload();
  await captureWhenVisible(page, 'This needs a connection', 'accounts/invites-offline');
  await setOffline(page, false);

  await openPath(page, '/team/subscription');
  await restartWithFakeBilling(page, 'refuse');
  await getButton(page, 'Upgrade to Plus').click();
  await captureWhenVisible(page, 'Place order', 'accounts/subscription-order');
  await confirmDialog(page, 'Place order');
  await captureWhenVisible(page, 'The order was refused', 'accounts/subscription-refused');
});

test('profile screens', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ teamName: 'Apex 27 Racing' });
  const engineer = await owner.addMember('member', {
    displayName: 'Rina Endo',
    jobTitle: 'engineer',
    email: 'rina@example.com',
  });
  const page = await openApp(engineer, '/profile');
  await captureWhenVisible(page, engineer.email, 'accounts/profile');
  await getButton(page, /^Units/).click();
  await captureWhenVisible(page, 'Spring rate', 'accounts/units');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete my data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'accounts/profile-end');
  await getButton(page, 'Delete my data').click();
  await captureWhenVisible(page, 'Delete your data?', 'accounts/delete-data');
  await openPath(page, '/profile/password');
  await captureWhenVisible(page, 'Current password', 'accounts/password');
  await openPath(page, '/profile/add-team');
  await captureWhenVisible(page, 'Invite code', 'accounts/add-team');
  await openPath(page, '/profile/passkeys');
  await captureWhenVisible(page, 'No passkeys yet', 'accounts/passkeys-empty');
  await addVirtualAuthenticator(page);
  await getButton(page, 'Add a passkey').click();
  await captureWhenVisible(page, 'Not used yet', 'accounts/passkeys');

  await openPath(page, '/profile');
  await getButton(page, 'Leave this team').click();
  await confirmDialog(page, 'Leave team');
  await captureWhenVisible(page, 'Choose your team', 'accounts/no-team');
});
