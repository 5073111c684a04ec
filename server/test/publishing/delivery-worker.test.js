import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReadyAsset } from '../../dev/media-client.js';
import { createVideo } from '../../dev/media-fixtures.js';
import { injectFault, revokeFakeAccount } from '../../dev/networks/client.js';
import { reviewPost, sendIntent, submitPost, waitForPost } from '../../dev/post-client.js';
import { waitUntil } from '../../dev/wait-until.js';
import { isPublishAttempted, NetworkError } from '../../src/features/networks/service.js';
import { startDeliveryWorker } from '../../src/features/publishing/delivery-worker.js';
import { setUpTestServer } from '../support/test-server.js';
import { createPublishingTeam, deactivateMember, MINUTE_MS } from './publishing-team.js';

const server = setUpTestServer();
const ALL_NETWORKS = ['youtube', 'instagram', 'facebook', 'tiktok'];

/** Replaces the next `publish` call of a team with `run(request, publish)`. */
function interceptPublish(t, { member }, run) {
  const { networks } = server.context;
  const publish = networks.publish.bind(networks);
  let isIntercepted = false;
  t.mock.method(networks, 'publish', (request) => {
    if (isIntercepted || request.teamId !== member.teamId) {
      return publish(request);
    }
    isIntercepted = true;
    return run(request, publish);
  });
}

/** Stops the worker's run until `resume()`, as a dead or paused process would, and lets its lease end. */
function createStall(t) {
  const stall = { isReached: false };
  const resumption = new Promise((resolve) => (stall.resume = resolve));
  t.after(() => stall.resume());
  stall.wait = () => {
    stall.isReached = true;
    return resumption;
  };
  stall.startSecondWorker = async () => {
    await waitUntil(() => stall.isReached);
    const worker = startDeliveryWorker(server.context);
    t.after(() => worker.stop());
    server.clock.advance(2 * MINUTE_MS);
  };
  return stall;
}

const getDelivery = async (client, network = 'facebook') =>
  (await client.listRecords('delivery')).find((delivery) => delivery.network === network);

test('a video goes out once on each of the four networks, with a link', async () => {
  const { author, listLivePosts } = await createPublishingTeam(server, { networks: ALL_NETWORKS });
  const asset = await createReadyAsset(author, await createVideo({ durationSec: 3.5 }));

  await waitForPost(author, await submitPost(author, asset, { networks: ALL_NETWORKS }), {
    state: 'published',
  });

  for (const network of ALL_NETWORKS) {
    assert.equal((await listLivePosts(network)).length, 1, network);
    assert.match((await getDelivery(author, network)).url, new RegExp(`www.${network}.com/`));
  }
});

test('a retry sends only to the network that refused', async () => {
  const networks = ['instagram', 'facebook'];
  const { author, asset, accounts, listLivePosts } = await createPublishingTeam(server, {
    networks,
  });
  await injectFault(server.url, accounts.instagram, { type: 'refuse' });
  const post = await submitPost(author, asset, { networks });
  await waitForPost(author, post, { state: 'failed' });

  await sendIntent(author, post, 'retry');
  await waitForPost(author, post, { state: 'published' });

  const postCounts = await Promise.all(
    networks.map(async (name) => (await listLivePosts(name)).length),
  );
  assert.deepEqual(postCounts, [1, 1]);
});

test('a revoked account fails the post with its reason', async () => {
  const { author, asset, accounts } = await createPublishingTeam(server);
  await revokeFakeAccount(server.url, accounts.facebook);

  await waitForPost(author, await submitPost(author, asset), { state: 'failed' });

  assert.equal((await getDelivery(author)).errorCode, 'link_revoked');
});

test('a dropped answer to the irreversible request is reconciled', async () => {
  const { author, asset, accounts, listLivePosts } = await createPublishingTeam(server);
  await injectFault(server.url, accounts.facebook, { type: 'drop', step: 'publish' });

  await waitForPost(author, await submitPost(author, asset), { state: 'published' });

  assert.equal((await listLivePosts()).length, 1);
});

test('a deferred delivery waits for its time and then goes out', async (t) => {
  const { author, asset } = await createPublishingTeam(server);
  interceptPublish(t, author, () =>
    Promise.reject(
      new NetworkError('defer', 'rate_limited', 'throttled', { retryAfterMs: 5 * MINUTE_MS }),
    ),
  );
  const post = await submitPost(author, asset);
  const retryAt = await waitUntil(async () => (await getDelivery(author))?.retryAt);

  server.clock.advance(5 * MINUTE_MS);

  assert.ok((await waitForPost(author, post, { state: 'published' })).publishedAt >= retryAt);
});

test('a worker that dies just after the post went live causes no second post', async (t) => {
  const { author, asset, listLivePosts } = await createPublishingTeam(server);
  const stall = createStall(t);
  interceptPublish(t, author, (request, publish) =>
    publish({
      ...request,
      async saveCheckpoint(checkpoint, options) {
        if ((await listLivePosts()).length > 0) {
          await stall.wait();
        }
        await request.saveCheckpoint(checkpoint, options);
      },
    }),
  );
  const post = await submitPost(author, asset);

  await stall.startSecondWorker();
  await waitForPost(author, post, { state: 'published' });

  assert.equal((await listLivePosts()).length, 1);
});

test('a worker that resumes after losing its lease cannot post', async (t) => {
  const { author, asset, listLivePosts } = await createPublishingTeam(server);
  const stall = createStall(t);
  let stalledRun;
  interceptPublish(
    t,
    author,
    (request, publish) => (stalledRun = stall.wait().then(() => publish(request))),
  );
  const post = await submitPost(author, asset);
  await stall.startSecondWorker();
  await waitForPost(author, post, { state: 'published' });

  stall.resume();

  await assert.rejects(stalledRun, /has ended/);
  assert.equal((await listLivePosts()).length, 1);
});

test('a sponsor who leaves during the upload stops the post before it goes live', async (t) => {
  const { author, sponsor, asset, listLivePosts } = await createPublishingTeam(server);
  interceptPublish(t, author, async (request, publish) => {
    await deactivateMember(server, sponsor);
    return publish(request);
  });
  const post = await submitPost(author, asset, { sponsor });

  await reviewPost(sponsor, post, 'approve');
  await waitForPost(author, post, { state: 'failed' });

  assert.equal((await getDelivery(author)).errorCode, 'approval_lapsed');
  assert.deepEqual(await listLivePosts(), []);
});

test('stopping a post during its upload keeps it off the network', async (t) => {
  const { author, asset, listLivePosts } = await createPublishingTeam(server);
  interceptPublish(t, author, async (request, publish) => {
    await sendIntent(author, (await author.listRecords('post'))[0], 'stop');
    return publish(request);
  });

  await waitForPost(author, await submitPost(author, asset), { state: 'failed' });

  assert.equal((await getDelivery(author)).errorCode, 'stopped');
  assert.deepEqual(await listLivePosts(), []);
});

test('stopping a post ends the wait of a deferred delivery', async () => {
  const { author, asset, accounts } = await createPublishingTeam(server);
  await injectFault(server.url, accounts.facebook, { type: 'throttle' });
  const post = await submitPost(author, asset);
  await waitUntil(async () => (await getDelivery(author))?.retryAt);

  await sendIntent(author, post, 'stop');

  await waitForPost(author, post, { state: 'failed' });
  assert.equal((await getDelivery(author)).errorCode, 'stopped');
});

test('a stop after the irreversible request still records the live post', async (t) => {
  const { author, asset, accounts } = await createPublishingTeam(server);
  await injectFault(server.url, accounts.facebook, { type: 'drop', step: 'publish' });
  interceptPublish(t, author, (request, publish) =>
    publish(request).finally(async () =>
      sendIntent(author, (await author.listRecords('post'))[0], 'stop'),
    ),
  );

  const post = await waitForPost(author, await submitPost(author, asset), { state: 'published' });

  assert.equal(post.isStopped, true);
});

async function createUnconfirmedPost(t) {
  const team = await createPublishingTeam(server);
  interceptPublish(t, team.author, async ({ saveCheckpoint }) => {
    await saveCheckpoint({ publishAttemptedAtMs: server.clock.now() });
    throw new NetworkError('unknown', 'outcome_unknown', 'the lookup was inconclusive');
  });
  const post = await submitPost(team.author, team.asset);
  await waitForPost(team.author, post, { state: 'failed' });
  t.mock.restoreAll();
  return { ...team, post };
}

function captureCheckpoint(t, author) {
  return new Promise((resolve) =>
    interceptPublish(t, author, async ({ checkpoint }) => {
      resolve(checkpoint);
      return { state: 'published', url: null };
    }),
  );
}

test('the retry of an unconfirmed delivery keeps its checkpoint', async (t) => {
  const { author, post } = await createUnconfirmedPost(t);
  const checkpoint = captureCheckpoint(t, author);

  await sendIntent(author, post, 'retry');

  assert.equal(isPublishAttempted(await checkpoint), true);
});

test('a delivery that a person did not find starts without a checkpoint', async (t) => {
  const { author, post } = await createUnconfirmedPost(t);
  const checkpoint = captureCheckpoint(t, author);

  await sendIntent(author, post, 'confirmMissing', { network: 'facebook' });
  await sendIntent(author, post, 'retry');

  assert.deepEqual(await checkpoint, {});
});

test('a provisional link is replaced once the network has the final one', async (t) => {
  const { author, asset } = await createPublishingTeam(server);
  interceptPublish(t, author, async (request, publish) => {
    await publish(request);
    return { state: 'published', url: 'https://example.com/profile', isUrlProvisional: true };
  });
  await waitForPost(author, await submitPost(author, asset), { state: 'published' });

  server.clock.advance(10 * MINUTE_MS);

  await waitUntil(async () => (await getDelivery(author)).url !== 'https://example.com/profile');
  assert.match((await getDelivery(author)).url, /facebook\.com/);
});
