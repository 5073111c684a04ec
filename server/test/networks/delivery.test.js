// What every client shares: tokens, error classes and checkpoints.
import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { NETWORKS } from '@outlap/domain/networks';
import { linkFakeAccount, revokeFakeAccount } from '../../dev/networks/client.js';
import { checkAccounts } from '../../src/features/networks/jobs.js';
import { isPublishAttempted } from '../../src/features/networks/service.js';
import { createNetworkSettings } from '../../src/features/networks/settings.js';
import { createTokenCipher } from '../../src/features/networks/token-cipher.js';
import { setUpTestServer } from '../support/test-server.js';
import { API_ONLY, createDelivery, DAY_MS, HOUR_MS } from './support.js';

const server = setUpTestServer(API_ONLY);
afterEach(() => server.clock.reset());

for (const network of NETWORKS) {
  test(`${network}: a revoked link marks the account`, async () => {
    const delivery = await createDelivery(server, network);
    await revokeFakeAccount(server.url, delivery.account);

    await assert.rejects(delivery.advance(), { kind: 'relink', code: 'link_revoked' });

    assert.equal((await delivery.getAccount()).status, 'relink_required');
  });

  test(`${network}: a refusal is final and leaves nothing to reconcile`, async () => {
    const delivery = await createDelivery(server, network);
    const step = network === 'tiktok' ? 'create' : 'publish';
    await delivery.injectFault({ type: 'refuse', step });

    await assert.rejects(delivery.complete(), { kind: 'final', code: 'account_restricted' });

    assert.equal(isPublishAttempted(delivery.checkpoint), false);
  });

  test(`${network}: throttling defers the delivery`, async () => {
    const delivery = await createDelivery(server, network);
    await delivery.injectFault({ type: 'throttle' });

    await assert.rejects(
      delivery.advance(),
      (error) => error.kind === 'defer' && error.retryAfterMs > 0,
    );
  });

  test(`${network}: a call after success posts nothing`, async () => {
    const delivery = await createDelivery(server, network);
    await delivery.complete();

    await delivery.complete();

    assert.equal((await delivery.listPosts()).length, 1);
  });
}

test('a team without an account gets not_linked', async () => {
  const delivery = await createDelivery(server, 'youtube');
  await delivery.owner.call('DELETE', `/social-accounts/${delivery.account.id}`);

  await assert.rejects(delivery.advance(), { kind: 'relink', code: 'not_linked' });
});

test('a rejected access token is refreshed once', async () => {
  const delivery = await createDelivery(server, 'youtube');
  await delivery.injectFault({ step: 'publish', reply: { status: 401 } });

  await delivery.complete();

  assert.equal((await delivery.listPosts()).length, 1);
});

test("concurrent deliveries use TikTok's refresh token once", async () => {
  const first = await createDelivery(server, 'tiktok');
  const { owner, account } = first;
  const second = await createDelivery(server, 'tiktok', { owner, account });
  server.clock.advance(3 * HOUR_MS);

  await Promise.all([first.complete(), second.complete()]);

  assert.equal(await first.countSteps('token'), 2);
});

test('tokens that a new secret key cannot read ask for a new link', async () => {
  const delivery = await createDelivery(server, 'facebook');
  delivery.context.tokenCipher = createTokenCipher({ secretKey: 'another key' });

  await assert.rejects(delivery.advance(), { kind: 'relink' });
});

test('changed content is uploaded again instead of the prepared upload', async () => {
  const delivery = await createDelivery(server, 'instagram', { caption: 'First draft' });
  await delivery.advance();
  delivery.content.caption = 'Approved text';

  await delivery.complete();

  assert.deepEqual(
    (await delivery.listPosts()).map((post) => post.caption),
    ['Approved text'],
  );
});

test('content that changed after a publish attempt is not sent', async () => {
  const delivery = await createDelivery(server, 'youtube');
  await delivery.injectFault({ type: 'drop', step: 'publish' });
  await assert.rejects(delivery.advance(), { kind: 'retry' });
  delivery.content.caption = 'Edited';

  await assert.rejects(delivery.advance(), { kind: 'unknown' });
});

test('an account that was replaced after a publish attempt gets no post', async () => {
  const delivery = await createDelivery(server, 'youtube');
  await delivery.advance();
  await linkFakeAccount(delivery.owner, 'youtube');

  await assert.rejects(delivery.advance(), { kind: 'unknown' });
});

test('a repeated irreversible request can still be prevented', async () => {
  const delivery = await createDelivery(server, 'youtube');
  await delivery.injectFault({ type: 'reset', step: 'publish' });
  await assert.rejects(delivery.advance(), { kind: 'retry' });
  delivery.saveCheckpoint = async (_values, { isBeforePublish }) => {
    if (isBeforePublish) {
      throw new Error('approval withdrawn');
    }
  };

  await assert.rejects(delivery.advance(), /approval withdrawn/);

  assert.deepEqual(await delivery.listPosts(), []);
});

test('a post that is still processing after a day needs a person', async () => {
  const delivery = await createDelivery(server, 'facebook');
  await delivery.advance();
  server.clock.advance(DAY_MS + HOUR_MS);

  await assert.rejects(delivery.advance(), { kind: 'unknown' });
});

test('the daily check finds a revoked link', async () => {
  const delivery = await createDelivery(server, 'instagram');
  await revokeFakeAccount(server.url, delivery.account);

  await checkAccounts(server.context);

  assert.equal((await delivery.getAccount()).status, 'relink_required');
});

test('the daily check keeps a TikTok link alive past 180 days', async () => {
  const delivery = await createDelivery(server, 'tiktok');
  server.clock.advance(100 * DAY_MS);
  await checkAccounts(server.context);
  server.clock.advance(100 * DAY_MS);

  assert.equal((await delivery.complete()).state, 'published');
});

test('a network needs both of its credentials', () => {
  const config = { publicUrl: 'https://api.example.com', metaAppId: '1', metaAppSecret: 's' };

  const { apps } = createNetworkSettings({ ...config, youtubeClientId: '1' });

  assert.deepEqual(
    NETWORKS.filter((network) => apps[network]),
    ['instagram', 'facebook'],
  );
});
