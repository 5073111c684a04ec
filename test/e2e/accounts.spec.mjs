import { sendRequest } from '../../server/dev/api-client.js';
import { waitUntil } from '../../server/dev/wait-until.js';
import {
  addVirtualAuthenticator,
  signInThroughScreens,
  signUpThroughScreens,
} from '../browser/accounts.mjs';
import {
  confirmDialog,
  expect,
  getButton,
  getInput,
  getVisibleText,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';

const ROLES = ['owner', 'admin', 'member', 'sponsor'];

async function createUser(createOwner, role, account) {
  return role === 'owner' ? createOwner(account) : (await createOwner()).addMember(role, account);
}

const expectSignedIn = (page) => expect(getButton(page, 'Profile')).toBeVisible();

async function signOut(page) {
  await openPath(page, '/profile');
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
}

async function readResetCode(email) {
  const message = await waitUntil(async () => {
    const { body } = await sendRequest(process.env.API_URL, 'GET', '/dev/mail');
    return body.find(({ to }) => to === email);
  });
  return message.text.match(/[A-Z0-9]{4}-[A-Z0-9]{4}/)[0];
}

test('wrong credentials and an unreachable server show different errors', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const page = await openApp(null);

  await signInThroughScreens(page, { email: owner.email, password: 'wrong password' });
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();

  await setOffline(page, true);
  await signInThroughScreens(page, owner);
  await expect(page.getByText('Can’t reach the server.')).toBeVisible();
});

test('an account made with a passkey signs in with it', async ({ openApp }) => {
  const page = await openApp(null);
  await addVirtualAuthenticator(page);
  await signUpThroughScreens(page, { teamName: 'Keyless Racing', usesPasskey: true });
  await expectSignedIn(page);
  await signOut(page);

  await getButton(page, 'Use a passkey').click();

  await expectSignedIn(page);
});

test('the only way to sign in cannot be removed', async ({ openApp }) => {
  const page = await openApp(null);
  await addVirtualAuthenticator(page);
  await signUpThroughScreens(page, { teamName: 'Keyless Racing', usesPasskey: true });
  await getButton(page, 'Profile').click();
  await getButton(page, 'Passkeys').click();

  await getButton(page, 'Remove passkey').click();
  await confirmDialog(page, 'Remove');

  await expect(page.getByText('This passkey is your only way to sign in.')).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner(), '/profile/passkeys');
  await addVirtualAuthenticator(page);
  await getButton(page, 'Add a passkey').click();
  await getButton(page, 'Remove passkey').click();
  await confirmDialog(page, 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await signOut(page);

  await getButton(page, 'Use a passkey').click();

  await expect(page.getByText('This passkey isn’t linked to an Outlap account.')).toBeVisible();
});

test('a password reset signs this device in and the other one out', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const otherPage = await openApp(owner);
  const page = await openApp(null);

  await getButton(page, 'Forgot password').click();
  await getInput(page, 'Email').fill(owner.email);
  await getButton(page, 'Email me a code').click();
  await getInput(page, 'Code').fill(await readResetCode(owner.email));
  await getInput(page, 'New password').fill('late-apex-2028');
  await getButton(page, 'Set password').click();

  await expectSignedIn(page);
  await expect(otherPage.getByText('Your sign-in has ended.')).toBeVisible();
});

for (const role of ROLES) {
  test(`the ${role} signs in with a changed password`, async ({ createOwner, openApp }) => {
    const user = await createUser(createOwner, role);
    const page = await openApp(user, '/profile/password');
    await getInput(page, 'Current password').fill(user.password);
    await getInput(page, 'New password').fill('late-apex-2028');
    await getButton(page, 'Save password').click();
    await expect(page.getByText('Password saved')).toBeVisible();
    await signOut(page);

    await signInThroughScreens(page, {
      email: ` ${user.email.toUpperCase()}`,
      password: 'late-apex-2028',
    });

    await expectSignedIn(page);
  });

  test(`the ${role} creates a second team and switches back`, async ({ createOwner, openApp }) => {
    const page = await openApp(await createUser(createOwner, role), '/profile');
    await getButton(page, 'Join or create a team').click();
    await page.getByRole('radio', { name: 'Create a team' }).click();
    await getInput(page, 'Team name').fill('Second Team');
    await getInput(page, 'Your name').fill('Mara');
    await getButton(page, 'Create team').click();
    await getButton(page, 'Profile').click();

    await getButton(page, 'Switch to Test Racing').click();

    await getButton(page, 'Profile').click();
    await expect(getButton(page, 'Switch to Second Team')).toBeVisible();
  });
}

for (const role of ROLES.slice(1)) {
  test(`a deleted ${role} becomes “former member” for teammates`, async ({
    createOwner,
    openApp,
  }) => {
    const owner = await createOwner();
    const user = await owner.addMember(role);
    const page = await openApp(user, '/profile');

    await getButton(page, 'Delete my data').click();
    await confirmDialog(page, 'Delete my account');

    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    await owner.waitForRecord(
      'member',
      user.member.id,
      (member) => member.displayName === 'former member',
    );
  });

  test(`the ${role} who leaves their only team is asked to choose another`, async ({
    createOwner,
    openApp,
  }) => {
    const page = await openApp(await createUser(createOwner, role), '/profile');

    await getButton(page, 'Leave this team').click();
    await confirmDialog(page, 'Leave team');

    await expect(getVisibleText(page, 'Choose your team')).toBeVisible();
  });
}
