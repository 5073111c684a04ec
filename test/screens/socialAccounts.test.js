import { DomainError } from '@outlap/domain/errors';
import { NETWORKS } from '@outlap/domain/networks';
import { act, screen, waitFor } from '@testing-library/react-native';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { createFakeFixture, renderApp } from '../support/renderApp';

const DAY_MS = 24 * 3_600_000;
const CHANNEL = { remoteId: 'UC1', displayName: 'Apex TV', handle: 'apextv' };
const PAGES = [
  { remoteId: '1', displayName: 'Apex Racing' },
  { remoteId: '2', displayName: 'Apex Academy' },
  { remoteId: '3', displayName: 'Apex Fans', unavailableReason: 'no_page_access' },
];

/** `account` and `posts` are seeded for YouTube, and `choices` is what the network offers. */
async function renderAccounts({
  role,
  account,
  posts = [],
  choices = [CHANNEL],
  availability,
  authorize = async () => ({ ticket: 'ticket' }),
} = {}) {
  const fixture = createFakeFixture();
  const { api, team, seed } = fixture;
  if (account) {
    seed('socialAccount', { network: 'youtube', ...CHANNEL, ...account });
  }
  posts.forEach((post) => seed('post', { networks: ['youtube'], state: 'scheduled', ...post }));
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
  return renderApp({ fixture, role, path: 'team/social-accounts', adapters: { authBrowser } });
}

test('the only account of an authorization is linked at once', async () => {
  await renderAccounts();

  await pressButton('Link YouTube');

  await expectText('@apextv');
});

test('closing the consent page links nothing', async () => {
  const authorize = jest.fn(async () => undefined);
  const { team } = await renderAccounts({ authorize });

  await pressButton('Link YouTube');

  await waitFor(() => expect(authorize).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Link YouTube' })).toBeEnabled());
  expect(team.listRecords('socialAccount')).toEqual([]);
});

test('the chosen Page is linked', async () => {
  const { team } = await renderAccounts({ choices: PAGES });
  await pressButton('Link Facebook');

  await pressControl('radio', /Apex Academy/);
  await pressButton('Link account');

  await screen.findByText('Linked');
  expect(team.listRecords('socialAccount')).toMatchObject([{ remoteId: '2' }]);
});

test('a Page without access cannot be chosen and says how to get it', async () => {
  await renderAccounts({ choices: PAGES });

  await pressButton('Link Facebook');

  await expectText(/Ask its admin for Content access/);
  expect(screen.queryByRole('radio', { name: /Apex Fans/ })).toBeNull();
});

test('replacing an account first says what happens to the waiting posts', async () => {
  const account = { remoteId: 'UC0', displayName: 'Old channel', status: 'relink_required' };
  await renderAccounts({ account, posts: [{ needsApproval: true }, {}, {}] });

  await pressButton('Link YouTube again');

  await expectText(
    'This replaces Old channel. 1 sponsored post will need approval for the new account. 2 posts without a sponsor will go to it.',
  );
});

test("a declined permission is explained in the user's words", async () => {
  const { api } = await renderAccounts();
  api.addRoute('POST', '/social-links/:id/choices', () => {
    const details = { network: 'tiktok', reason: 'permission_missing' };
    throw new DomainError('network_failed', 'scopes were declined', details);
  });

  await pressButton('Link TikTok');

  await expectText(/isn’t allowed to post on TikTok/);
});

test('unlinking asks first and removes the account', async () => {
  await renderAccounts({ account: {} });
  await pressButton('YouTube options');
  await pressButton('Unlink');
  await screen.findByText('Unlink Apex TV?');

  await pressButton('Unlink');

  expect(await screen.findByRole('button', { name: 'Link YouTube' })).toBeOnTheScreen();
});

test('a link that ends within two weeks asks for renewal', async () => {
  await renderAccounts({ account: { relinkAt: new Date(Date.now() + 5 * DAY_MS).toISOString() } });

  expect(await screen.findByRole('button', { name: 'Link YouTube again' })).toBeOnTheScreen();
});

test('a network that the operator has not configured says so', async () => {
  await renderAccounts({ availability: { configuredNetworks: ['youtube'] } });

  await expectText(/TikTok isn’t set up on this server/);
  expect(screen.queryByRole('button', { name: 'Link TikTok' })).toBeNull();
});

test('a server without a public address limits Instagram to videos', async () => {
  const availability = { isMediaUrlPublic: false };

  await renderAccounts({ account: { network: 'instagram' }, availability });

  await expectText(/^Videos only/);
});

test('a member sees the accounts but cannot link', async () => {
  await renderAccounts({ role: 'member', account: {} });

  await expectText('@apextv');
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
