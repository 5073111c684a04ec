import { DomainError } from '@outlap/domain/errors';
import { NETWORKS } from '@outlap/domain/networks';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeWorld, renderApp } from '../support/renderApp';

const DAY_MS = 24 * 3_600_000;
const CHANNEL = { remoteId: 'UC1', displayName: 'Apex TV', handle: 'apextv' };
const PAGES = [
  { remoteId: '1', displayName: 'Apex Racing' },
  { remoteId: '2', displayName: 'Apex Academy' },
  { remoteId: '3', displayName: 'Apex Fans', unavailableReason: 'no_page_access' },
];

/** `account` is a YouTube account to seed, and `choices` is what the network offers. */
async function renderAccounts({
  role,
  account,
  choices = [CHANNEL],
  availability,
  authorize = async () => ({ ticket: 'ticket' }),
} = {}) {
  const world = createFakeWorld();
  const { api, team, seed } = world;
  if (account) {
    seed('socialAccount', { network: 'youtube', ...CHANNEL, ...account });
  }
  api.addRoute('GET', '/networks', () => ({
    body: { configuredNetworks: NETWORKS, isMediaUrlPublic: true, ...availability },
  }));
  api.addRoute('POST', '/social-links', ({ body }) => ({ body: { id: body.network } }));
  api.addRoute('POST', '/social-links/:id/choices', () => ({ body: { choices } }));
  api.addRoute('POST', '/social-links/:network/account', ({ params, body }) => {
    const choice = choices.find(({ remoteId }) => remoteId === body.remoteId);
    return { body: seed('socialAccount', { ...choice, network: params.network }) };
  });
  api.addRoute('DELETE', '/social-accounts/:id', ({ params }) => {
    team.writeRecord('socialAccount', params.id, null);
    return { status: 204 };
  });
  const authBrowser = { getReturnUrl: () => 'outlap://oauth/complete', authorize };
  const app = await renderApp({
    world,
    role,
    path: 'team/social-accounts',
    adapters: { authBrowser },
  });
  return {
    ...app,
    press: async (name) => app.user.press(await screen.findByRole('button', { name })),
  };
}

test('the only account of an authorization is linked at once', async () => {
  const { press } = await renderAccounts();

  await press('Link YouTube');

  expect(await screen.findByText('@apextv')).toBeOnTheScreen();
});

test('closing the consent page links nothing', async () => {
  const authorize = jest.fn(async () => undefined);
  const { press, team } = await renderAccounts({ authorize });

  await press('Link YouTube');

  await waitFor(() => expect(authorize).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Link YouTube' })).toBeEnabled());
  expect(team.listRecords('socialAccount')).toEqual([]);
});

test('the chosen Page is linked', async () => {
  const { press, user, team } = await renderAccounts({ choices: PAGES });
  await press('Link Facebook');

  await user.press(await screen.findByRole('radio', { name: /Apex Academy/ }));
  await press('Link account');

  await screen.findByText('Linked');
  expect(team.listRecords('socialAccount')).toMatchObject([{ remoteId: '2' }]);
});

test('a Page without access cannot be chosen and says how to get it', async () => {
  const { press } = await renderAccounts({ choices: PAGES });

  await press('Link Facebook');

  expect(await screen.findByText(/Ask its admin for Content access/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Apex Fans/ })).toBeNull();
});

test('another account replaces the linked one only after a warning', async () => {
  const account = { remoteId: 'UC0', displayName: 'Old channel', status: 'relink_required' };
  const { press } = await renderAccounts({ account });

  await press('Link YouTube again');

  expect(await screen.findByText('This replaces Old channel.')).toBeOnTheScreen();
});

test("a declined permission is explained in the user's words", async () => {
  const { press, api } = await renderAccounts();
  api.addRoute('POST', '/social-links/:id/choices', () => {
    const details = { network: 'tiktok', reason: 'permission_missing' };
    throw new DomainError('network_failed', 'scopes were declined', details);
  });

  await press('Link TikTok');

  expect(await screen.findByText(/isn’t allowed to post on TikTok/)).toBeOnTheScreen();
});

test('unlinking asks first and removes the account', async () => {
  const { press } = await renderAccounts({ account: {} });
  await press('YouTube options');
  await press('Unlink');
  await screen.findByText('Unlink Apex TV?');

  await press('Unlink');

  expect(await screen.findByRole('button', { name: 'Link YouTube' })).toBeOnTheScreen();
});

test('a link that ends within two weeks asks for renewal', async () => {
  await renderAccounts({ account: { relinkAt: new Date(Date.now() + 5 * DAY_MS).toISOString() } });

  expect(await screen.findByRole('button', { name: 'Link YouTube again' })).toBeOnTheScreen();
});

test('a network that the operator has not configured says so', async () => {
  await renderAccounts({ availability: { configuredNetworks: ['youtube'] } });

  expect(await screen.findByText(/TikTok isn’t set up on this server/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Link TikTok' })).toBeNull();
});

test('a server without a public address limits Instagram to videos', async () => {
  const availability = { isMediaUrlPublic: false };

  await renderAccounts({ account: { network: 'instagram' }, availability });

  expect(await screen.findByText(/^Videos only/)).toBeOnTheScreen();
});

test('a member sees the accounts but cannot link', async () => {
  await renderAccounts({ role: 'member', account: {} });

  expect(await screen.findByText('@apextv')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Link TikTok' })).toBeNull();
});

test('linking is disabled offline', async () => {
  const { device } = await renderAccounts();
  await screen.findByRole('button', { name: 'Link TikTok' });

  await act(async () => {
    device.adapters.setIsOnline(false);
    await device.sync();
  });

  expect(screen.getByRole('button', { name: 'Link TikTok' })).toBeDisabled();
});
