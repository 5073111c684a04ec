// Ways in which publishing tools have failed their users on these networks.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, test } from 'node:test';
import { describeNetworkError, getNetworkOptions } from '@outlap/domain/networks';
import { authorizeFakeAccount, linkFakeAccount } from '../../dev/networks/client.js';
import { createGraphError } from '../../dev/networks/graph.js';
import { planChunks } from '../../src/features/networks/clients/tiktok-requests.js';
import { createNetworkSettings } from '../../src/features/networks/settings.js';
import { setUpTestServer } from '../support/test-server.js';
import { API_ONLY, createDelivery, DAY_MS, HOUR_MS } from './support.js';

const server = setUpTestServer(API_ONLY);
afterEach(() => server.clock.reset());

const SUSPECTED_SPAM = createGraphError(4, 2207051);

describe('duplicate posts', () => {
  test('a YouTube job that is rerun after losing a poll does not upload again', async () => {
    const delivery = await createDelivery(server, 'youtube');
    await delivery.injectFault({ type: 'reset', step: 'status', count: 3 });

    await delivery.complete(['retry']);

    assert.equal(await delivery.countSteps('publish'), 1);
  });

  test('an Instagram spam error on a post that went live counts as published', async () => {
    const consent = { traits: { hidesPublishedStatus: true } };
    const delivery = await createDelivery(server, 'instagram', { consent });
    await delivery.injectFault({ step: 'publish', reply: SUSPECTED_SPAM, isHandled: true });

    const { url } = await delivery.complete(['retry']);

    assert.deepEqual(
      (await delivery.listPosts()).map((post) => post.url),
      [url],
    );
  });

  test('an Instagram spam error without a matching post asks a person', async () => {
    const delivery = await createDelivery(server, 'instagram');
    await delivery.injectFault({ step: 'publish', reply: SUSPECTED_SPAM });

    await assert.rejects(delivery.complete(['retry']), { kind: 'unknown' });

    assert.equal(await delivery.countSteps('publish'), 1);
  });

  test('a TikTok retry after the upload does not init again', async () => {
    const delivery = await createDelivery(server, 'tiktok');
    await delivery.injectFault({ type: 'drop', step: 'publish' });

    await delivery.complete(['retry']);

    assert.equal(await delivery.countSteps('create'), 1);
  });

  test('an Instagram container that is not ready yet is published later, not replaced', async () => {
    const delivery = await createDelivery(server, 'instagram');
    await delivery.injectFault({ step: 'publish', reply: createGraphError(9007, 2207027) });

    await delivery.complete();

    assert.deepEqual(
      [await delivery.countSteps('create'), (await delivery.listPosts()).length],
      [1, 1],
    );
  });
});

describe('wrong links', () => {
  async function recoverAfterNewerPost(newerCaption) {
    const delivery = await createDelivery(server, 'instagram', { caption: 'Pole' });
    await delivery.injectFault({ type: 'drop', step: 'publish' });
    await assert.rejects(delivery.complete(), { kind: 'retry' });
    const { owner, account } = delivery;
    const newer = await createDelivery(server, 'instagram', {
      owner,
      account,
      caption: newerCaption,
    });
    await newer.complete();
    return { result: await delivery.complete(), posts: await delivery.listPosts() };
  }

  test("Instagram recovery links its own post, not the account's newest", async () => {
    const { result, posts } = await recoverAfterNewerPost('Podium');

    assert.equal(result.url, posts[0].url);
  });

  test('Instagram recovery stores no link when two posts match', async () => {
    const { result } = await recoverAfterNewerPost('Pole');

    assert.deepEqual(result, { state: 'published', remoteId: null, url: null });
  });

  test('a TikTok post ID above 2^53 keeps every digit', async () => {
    const delivery = await createDelivery(server, 'tiktok');
    await delivery.complete();

    const { remoteId, url } = await delivery.advance();

    const [post] = await delivery.listPosts();
    assert.deepEqual([remoteId, url], [post.id, post.url]);
    assert.notEqual(String(Number(remoteId)), remoteId);
  });

  test('a Facebook post has an absolute link that a visitor can check while logged out', async () => {
    const delivery = await createDelivery(server, 'facebook', { caption: 'Lights out' });

    const { url } = await delivery.complete();

    assert.match(await (await fetch(url)).text(), /Lights out/);
  });
});

describe('expired tokens', () => {
  test("TikTok's two-hour token is refreshed before it is used", async () => {
    const delivery = await createDelivery(server, 'tiktok');
    const linkStepCount = (await delivery.listSteps()).length;
    server.clock.advance(2 * HOUR_MS);

    await delivery.complete();

    assert.equal((await delivery.listSteps())[linkStepCount], 'token');
  });

  test('a relink without a refresh token keeps the stored one', async () => {
    const login = randomUUID();
    const delivery = await createDelivery(server, 'youtube', { consent: { login } });
    await linkFakeAccount(delivery.owner, 'youtube', {
      login,
      traits: { omitsRefreshToken: true },
    });
    server.clock.advance(2 * HOUR_MS);

    assert.equal((await delivery.complete()).state, 'published');
  });

  test('a first link without a refresh token is refused', async () => {
    const consent = { traits: { omitsRefreshToken: true } };

    await assert.rejects(createDelivery(server, 'youtube', { consent }), /permission_missing/);
  });

  test('an outage during a refresh does not ask for a new link', async () => {
    const delivery = await createDelivery(server, 'youtube');
    await delivery.injectFault({ type: 'error', step: 'token' });
    server.clock.advance(2 * HOUR_MS);

    await assert.rejects(delivery.advance(), { kind: 'retry' });

    server.clock.reset();
    assert.equal((await delivery.getAccount()).status, 'linked');
  });

  test("a Google app in Testing shows the link's end, and then asks for a new one", async () => {
    const consent = { traits: { refreshLifetimeSec: (7 * DAY_MS) / 1000 } };
    const delivery = await createDelivery(server, 'youtube', { consent });
    assert.equal(Math.round((Date.parse(delivery.account.relinkAt) - Date.now()) / DAY_MS), 7);

    server.clock.advance(8 * DAY_MS);

    await assert.rejects(delivery.advance(), { kind: 'relink' });
  });
});

describe('media that a network cannot fetch', () => {
  const IS_PUBLIC_BY_URL = {
    'https://api.example.com': true,
    'http://api.example.com': false,
    'https://localhost:4000': false,
    'https://192.168.1.20': false,
    'https://[::1]': false,
    'https://outlap.local': false,
  };

  for (const [publicUrl, isPublic] of Object.entries(IS_PUBLIC_BY_URL)) {
    test(`${publicUrl} is ${isPublic ? '' : 'not '}a public media address`, () => {
      assert.equal(createNetworkSettings({ publicUrl }).isMediaUrlPublic, isPublic);
    });
  }

  test('a photo fails at once on a server without a public address', async () => {
    const settings = { isMediaUrlPublic: false };
    const delivery = await createDelivery(server, 'instagram', { kind: 'image', settings });

    await assert.rejects(delivery.advance(), { kind: 'final', code: 'media_url_not_public' });
  });

  test('a failed download names the network and the server', async () => {
    const config = { publicUrl: `${server.url}/wrong-prefix` };
    const delivery = await createDelivery(server, 'instagram', { kind: 'image', config });

    const { code } = await delivery.advance().catch((error) => error);

    assert.match(
      describeNetworkError({ network: 'instagram', code }),
      /^Instagram couldn’t download the file from your Outlap server/,
    );
  });

  test('a domain that TikTok has not verified is named as the cause', async () => {
    const consent = { traits: { isDomainUnverified: true } };
    const delivery = await createDelivery(server, 'tiktok', { kind: 'image', consent });

    await assert.rejects(delivery.advance(), { kind: 'final', code: 'media_url_unverified' });
  });
});

describe('TikTok chunk sizes', () => {
  const PLANS_BY_SIZE = [
    [4_999_999, { chunkBytes: 4_999_999, chunkCount: 1 }],
    [5_000_001, { chunkBytes: 5_000_001, chunkCount: 1 }],
    [64_000_000, { chunkBytes: 64_000_000, chunkCount: 1 }],
    [64_000_001, { chunkBytes: 10_000_000, chunkCount: 6 }],
    [128_000_001, { chunkBytes: 10_000_000, chunkCount: 12 }],
  ];

  for (const [sizeBytes, expectedPlan] of PLANS_BY_SIZE) {
    test(`${sizeBytes} bytes arrive in ${expectedPlan.chunkCount} chunks`, async () => {
      const delivery = await createDelivery(server, 'tiktok', { sizeBytes });

      await delivery.complete();

      assert.deepEqual(planChunks(sizeBytes), expectedPlan);
      assert.equal((await delivery.listPosts())[0].sizeBytes, sizeBytes);
    });
  }
});

describe('app review', () => {
  test("none of TikTok's audience, interaction and disclosure choices is preset", () => {
    const { framing, fit, mode, privacy, ...toggles } = getNetworkOptions({}, 'tiktok');

    assert.deepEqual([privacy, Object.values(toggles).some(Boolean)], [null, false]);
  });

  test('an unaudited TikTok app is told to use the inbox, which works', async () => {
    const consent = { traits: { isClientUnaudited: true } };
    const delivery = await createDelivery(server, 'tiktok', { consent });
    await assert.rejects(delivery.advance(), { kind: 'final', code: 'app_not_audited' });

    delivery.content.options.mode = 'inbox';

    assert.deepEqual(await delivery.complete(), { state: 'inbox' });
  });
});

describe('Pages that cannot be used', () => {
  async function listChoices(owner, network) {
    const { linkId, ticket } = await authorizeFakeAccount(owner, network);
    return { linkId, ...(await owner.call('POST', `/social-links/${linkId}/choices`, { ticket })) };
  }

  test('each one is listed with its reason', async () => {
    const { choices } = await listChoices(await server.createOwner(), 'instagram');

    assert.deepEqual(
      choices.map((choice) => choice.unavailableReason),
      [null, 'no_instagram_account', 'no_page_access'],
    );
  });

  test('a Page without a token cannot be linked', async () => {
    const owner = await server.createOwner();
    const { linkId, choices } = await listChoices(owner, 'facebook');
    const { remoteId } = choices.find((choice) => choice.unavailableReason);

    const response = await owner.request('POST', `/social-links/${linkId}/account`, { remoteId });

    assert.equal(response.status, 400);
  });
});
