import { DomainError } from '@outlap/domain/errors';
import { screen } from '@testing-library/react-native';
import { expectText, fillInput, findButton, pressButton } from '../support/interactions';
import { createFakeFixture, renderApp } from '../support/renderApp';

const INVITE_PATH = 'sign-up?inviteCode=ABCD-EFGH';

/** Signs in against a login route that answers with `handleLogin(fixture)`. */
async function signIn(handleLogin, path) {
  const fixture = createFakeFixture();
  fixture.api.addRoute('POST', '/auth/login', async () => handleLogin(fixture), { isPublic: true });
  await renderApp({ fixture, role: null, path });
  await fillInput('Email', 'mara@example.com');
  await fillInput('Password', 'flying-lap');
  await pressButton('Sign in');
}

test('wrong credentials show an inline error', async () => {
  await signIn(() => Promise.reject(new DomainError('invalid_credentials', 'password is wrong')));

  await expectText('That email and password don’t match.');
});

test('an account without a team is asked to choose one', async () => {
  const error = new DomainError('no_team', 'no team', { accountToken: 'token' });

  await signIn(() => Promise.reject(error));

  await expectText('Choose your team');
});

test('a link that needs a sign-in opens after it', async () => {
  await signIn(({ api, team }) => ({ body: api.addMember(team, { role: 'owner' }) }), 'team');

  await expectText('Export team data');
});

test('Forgot password keeps the typed email', async () => {
  await renderApp({ role: null });
  await fillInput('Email', 'mara@example.com');

  await pressButton('Forgot password');

  await expectText('Reset your password');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mara@example.com');
});

test.each([
  ['signed-out', null],
  ['signed-in', 'owner'],
  ['signed-in sponsor', 'sponsor'],
])('an invite link fills in its code for a %s user', async (_description, role) => {
  await renderApp({ role, path: INVITE_PATH });

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD-EFGH');
});

test('an invite link does not open again after the sign-up that used it', async () => {
  await renderApp({ role: null, path: INVITE_PATH });
  await fillInput('Your name', 'Mara');
  await fillInput('Email', 'mara@example.com');
  await fillInput('Password', 'flying-lap');

  await pressButton('Create account');

  expect(await findButton('Profile')).toBeOnTheScreen();
});
