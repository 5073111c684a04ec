import { DomainError } from '@outlap/domain/errors';
import { screen } from '@testing-library/react-native';
import { updateRecord } from '../../src/store/thunks/edits';
import { createFakeWorld, renderApp } from '../support/renderApp';

const pressButton = async (user, name) => user.press(await screen.findByRole('button', { name }));

function createAccountWorld(options) {
  const world = createFakeWorld(options);
  const account = { email: 'mara@example.com', hasPassword: true, memberships: [] };
  world.api.addRoute('GET', '/account', () => ({ body: account }));
  world.api.addRoute('GET', '/invites', () => ({ body: { invites: [] } }));
  world.api.addRoute('GET', '/passkeys', () => ({ body: { passkeys: [] } }));
  return world;
}

async function signInWithRefusal(error) {
  const world = createFakeWorld();
  world.api.addRoute('POST', '/auth/login', () => Promise.reject(error), { isPublic: true });
  const { user } = await renderApp({ world, role: null });
  await user.paste(await screen.findByLabelText('Email'), 'mara@example.com');
  await user.paste(screen.getByLabelText('Password'), 'flying-lap');
  await pressButton(user, 'Sign in');
}

test.each([
  ['team', 'Export team data'],
  ['team/members', 'Test owner (you)'],
  ['team/invites', 'No open invites'],
  ['team/subscription', 'Current plan'],
  ['team/delete', 'This can’t be undone'],
  ['profile', 'mara@example.com'],
  ['profile/password', 'Change password'],
  ['profile/passkeys', 'No passkeys yet'],
  ['profile/add-team', 'Join team'],
])('%s opens for the owner', async (path, expectedText) => {
  await renderApp({ world: createAccountWorld(), path });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Reset password opens when signed out', async () => {
  await renderApp({ role: null, path: 'reset-password' });

  expect(await screen.findByText('Reset your password')).toBeOnTheScreen();
});

test('an invite link fills in its code', async () => {
  await renderApp({ role: null, path: 'sign-up?inviteCode=ABCD-EFGH' });

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD-EFGH');
});

test('wrong credentials show an inline error', async () => {
  await signInWithRefusal(new DomainError('invalid_credentials', 'password is wrong'));

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
});

test('an account without a team is asked to choose one', async () => {
  await signInWithRefusal(new DomainError('no_team', 'no team', { accountToken: 'token' }));

  expect(await screen.findByText('Choose your team')).toBeOnTheScreen();
});

test('a member’s Team screen has no management rows', async () => {
  await renderApp({ role: 'member', path: 'team' });

  await screen.findByText('Test member (you)');
  expect(screen.queryByText(/Invite codes|Subscription|Export team data|Delete team/)).toBeNull();
});

test('an admin is told whom to ask about the plan', async () => {
  const world = createFakeWorld({ tier: 'free' });
  world.api.addMember(world.team, { role: 'owner', displayName: 'Mara' });

  await renderApp({ world, role: 'admin', path: 'team/subscription' });

  expect(
    await screen.findByText('Only the owner can change the plan. Ask Mara.'),
  ).toBeOnTheScreen();
});

test('the first steps tick themselves off', async () => {
  const world = createFakeWorld();
  world.seed('car', { number: '27', name: 'Cayman' });

  await renderApp({ world });

  expect(await screen.findByText('First steps · 1 of 5')).toBeOnTheScreen();
});

test('sign-out says how much work is unsent', async () => {
  const { device, member, user } = await renderApp({ path: 'profile' });
  await screen.findByText('Sign out');
  device.adapters.setIsOnline(false);
  await device.dispatch(updateRecord('member', member.id, { displayName: 'Mara' }));

  await pressButton(user, 'Sign out');

  expect(
    await screen.findByText('1 change hasn’t reached the server and will be lost.'),
  ).toBeOnTheScreen();
});
