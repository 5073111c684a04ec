import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { NETWORKS } from '@outlap/domain/networks';
import { authorizeFakeAccount, linkFakeAccount, listFakeSteps } from '../../dev/networks/client.js';
import { setUpTestServer } from '../support/test-server.js';

// Real-looking credentials must change nothing in a dev or test server.
const server = setUpTestServer({
  environment: {
    PROCESS_ROLE: 'api',
    YOUTUBE_CLIENT_ID: 'operator-id',
    YOUTUBE_CLIENT_SECRET: 'operator-secret',
  },
});

const RETURN_URL = 'outlap://oauth/complete';

const beginLink = (client, network, returnUrl = RETURN_URL) =>
  client.request('POST', '/social-links', { network, returnUrl });
const requestChoices = (client, { linkId, ticket }) =>
  client.request('POST', `/social-links/${linkId}/choices`, { ticket });
const refreshAccount = (client, { id }) => client.request('POST', `/social-accounts/${id}/refresh`);
const unlinkAccount = (client, { id }) => client.request('DELETE', `/social-accounts/${id}`);

for (const network of NETWORKS) {
  test(`a linked ${network} account reaches the phones without its tokens`, async () => {
    const owner = await server.createOwner();

    const { id } = await linkFakeAccount(owner, network, { name: 'Kerb Racing' });

    const account = await owner.getRecord('socialAccount', id);
    assert.deepEqual(
      [account.network, account.displayName, account.handle, account.status],
      [network, 'Kerb Racing', 'kerbracing', 'linked'],
    );
    assert.doesNotMatch(JSON.stringify(await owner.pullChanges()), /token|\.ey/i);
  });

  test(`unlinking ${network} deletes the account and revokes its grant`, async () => {
    const owner = await server.createOwner();
    const account = await linkFakeAccount(owner, network);

    await unlinkAccount(owner, account);

    assert.deepEqual(await owner.listRecords('socialAccount'), []);
    assert.equal((await listFakeSteps(server.url, account)).at(-1), 'revoke');
  });

  test(`the dev server sends ${network} sign-ins to its own fake`, async () => {
    const { body } = await beginLink(await server.createOwner(), network);

    assert.ok(body.authorizationUrl.startsWith(`${server.url}/dev/networks/`));
    assert.doesNotMatch(body.authorizationUrl, /operator-id/);
  });
}

test('encrypted tokens do not decrypt for another account', () => {
  const { tokenCipher } = server.context;

  const encryptedTokens = tokenCipher.encrypt({ accessToken: 'secret' }, randomUUID());

  assert.equal(tokenCipher.decrypt(encryptedTokens, randomUUID()), undefined);
});

test('tokens are encrypted in the database', async () => {
  const account = await linkFakeAccount(await server.createOwner(), 'youtube');

  const { encryptedTokens } = await server.context.database.queryOne(
    'SELECT encrypted_tokens FROM social_credentials WHERE account_id = $1',
    [account.id],
  );

  const { accessToken } = server.context.tokenCipher.decrypt(encryptedTokens, account.id);
  assert.equal(Buffer.from(encryptedTokens, 'base64url').includes(accessToken), false);
});

test('a sponsor sees only the name of an account', async () => {
  const owner = await server.createOwner();
  await linkFakeAccount(owner, 'tiktok');

  const [account] = await (await owner.addMember('sponsor')).listRecords('socialAccount');

  assert.deepEqual(Object.keys(account), ['id', 'version', 'network', 'displayName', 'handle']);
});

test('a member can neither link nor unlink', async () => {
  const owner = await server.createOwner();
  const account = await linkFakeAccount(owner, 'youtube');
  const member = await owner.addMember('member');

  assert.equal((await beginLink(member, 'tiktok')).status, 403);
  assert.equal((await unlinkAccount(member, account)).status, 403);
});

test('a sync op cannot write an account', async () => {
  const owner = await server.createOwner();
  const account = await linkFakeAccount(owner, 'youtube');

  const result = await owner.pushOp('delete', 'socialAccount', account.id);

  assert.equal(result.error.code, 'forbidden');
});

test("another team's account is not found", async () => {
  const account = await linkFakeAccount(await server.createOwner(), 'youtube');
  const otherOwner = await server.createOwner();

  assert.equal((await refreshAccount(otherOwner, account)).status, 404);
  assert.equal((await unlinkAccount(otherOwner, account)).status, 404);
});

test('only the member who began a link can redeem its ticket', async () => {
  const owner = await server.createOwner();
  const authorization = await authorizeFakeAccount(owner, 'youtube');

  const response = await requestChoices(await owner.addMember('admin'), authorization);

  assert.equal(response.status, 404);
});

test('a ticket works only for its own link', async () => {
  const { ticket } = await authorizeFakeAccount(await server.createOwner(), 'youtube');
  const otherOwner = await server.createOwner();
  const { body: link } = await beginLink(otherOwner, 'youtube');

  const { body } = await requestChoices(otherOwner, { linkId: link.id, ticket });

  assert.equal(body.error.code, 'link_expired');
});

test('a repeated request for the choices gives the same answer', async () => {
  const owner = await server.createOwner();
  const authorization = await authorizeFakeAccount(owner, 'youtube');
  const first = await requestChoices(owner, authorization);

  const second = await requestChoices(owner, authorization);

  assert.deepEqual([second.status, second.body], [200, first.body]);
});

test('an expired link is refused', async () => {
  const owner = await server.createOwner();
  const authorization = await authorizeFakeAccount(owner, 'youtube');
  await server.context.database.query(
    `UPDATE social_links SET expires_at = expires_at - interval '31 minutes' WHERE id = $1`,
    [authorization.linkId],
  );

  assert.equal((await requestChoices(owner, authorization)).body.error.code, 'link_expired');
});

test('a return address outside the app is refused', async () => {
  const response = await beginLink(await server.createOwner(), 'youtube', 'https://example.com/');

  assert.equal(response.status, 400);
});

test('a callback with an unknown state explains what to do', async () => {
  const { status, body } = await server.request('GET', '/oauth/tiktok/callback?state=1&code=a*b!');

  assert.deepEqual([status, /link the account again/.test(body)], [410, true]);
});

test('declining on the consent page returns to the app without a ticket', async () => {
  const owner = await server.createOwner();

  const { ticket, error } = await authorizeFakeAccount(owner, 'facebook', { decision: 'deny' });

  assert.deepEqual([ticket, error], [undefined, 'declined']);
});

const REQUIRED_SCOPES = {
  youtube: ['https://www.googleapis.com/auth/youtube.upload'],
  instagram: ['instagram_content_publish'],
  facebook: ['pages_manage_posts'],
  tiktok: ['video.publish', 'video.upload'],
};

for (const [network, declinedScopes] of Object.entries(REQUIRED_SCOPES)) {
  test(`${network} is not linked without its posting scope`, async () => {
    const owner = await server.createOwner();
    const authorization = await authorizeFakeAccount(owner, network, { declinedScopes });

    const { body } = await requestChoices(owner, authorization);

    assert.deepEqual(body.error.details, { network, reason: 'permission_missing' });
  });
}

test('a Google account without a channel says so', async () => {
  const owner = await server.createOwner();
  const consent = { traits: { hasNoChannel: true } };

  const { body } = await requestChoices(
    owner,
    await authorizeFakeAccount(owner, 'youtube', consent),
  );

  assert.equal(body.error.details.reason, 'no_channel');
});

test('linking the same account again keeps its record', async () => {
  const owner = await server.createOwner();
  const login = randomUUID();
  const account = await linkFakeAccount(owner, 'youtube', { login });

  const relinkedAccount = await linkFakeAccount(owner, 'youtube', { login });

  assert.equal(relinkedAccount.id, account.id);
  assert.equal((await refreshAccount(owner, account)).status, 200);
});

test('linking another account replaces the first', async () => {
  const owner = await server.createOwner();
  await linkFakeAccount(owner, 'youtube', { name: 'First' });

  await linkFakeAccount(owner, 'youtube', { name: 'Second' });

  const accounts = await owner.listRecords('socialAccount');
  assert.deepEqual(
    accounts.map((account) => account.displayName),
    ['Second'],
  );
});

test('unlinking Facebook keeps the Instagram link of the same user working', async () => {
  const owner = await server.createOwner();
  const login = randomUUID();
  const instagramAccount = await linkFakeAccount(owner, 'instagram', { login });

  await unlinkAccount(owner, await linkFakeAccount(owner, 'facebook', { login }));

  assert.equal((await refreshAccount(owner, instagramAccount)).status, 200);
});

test("unlinking keeps another team's link to the same channel working", async () => {
  const [owner, otherOwner] = await Promise.all([server.createOwner(), server.createOwner()]);
  const login = randomUUID();
  const otherAccount = await linkFakeAccount(otherOwner, 'youtube', { login });

  await unlinkAccount(owner, await linkFakeAccount(owner, 'youtube', { login }));

  assert.equal((await refreshAccount(otherOwner, otherAccount)).status, 200);
});

test('a network without app credentials is reported and cannot be linked', async (t) => {
  const { networkSettings } = server.context;
  const { apps } = networkSettings;
  networkSettings.apps = { youtube: apps.youtube };
  t.after(() => (networkSettings.apps = apps));
  const owner = await server.createOwner();

  assert.deepEqual((await owner.call('GET', '/networks')).configuredNetworks, ['youtube']);
  assert.equal((await beginLink(owner, 'tiktok')).body.error.details.reason, 'not_configured');
});
