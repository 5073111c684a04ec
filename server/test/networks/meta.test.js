import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import sharp from 'sharp';
import { createFakeMedia } from '../../dev/networks/client.js';
import { createGraphError } from '../../dev/networks/graph.js';
import { setUpTestServer } from '../support/test-server.js';
import { API_ONLY, CAPTION, createDelivery, DAY_MS, HOUR_MS } from './support.js';

const server = setUpTestServer(API_ONLY);
afterEach(() => server.clock.reset());

for (const network of ['instagram', 'facebook']) {
  for (const kind of ['video', 'image']) {
    test(`${network}: the ${kind} is published with its caption and link`, async () => {
      const delivery = await createDelivery(server, network, { kind });

      const result = await delivery.complete();

      const [post] = await delivery.listPosts();
      assert.deepEqual([post.kind, post.caption], [kind, CAPTION]);
      assert.deepEqual(result, { state: 'published', remoteId: post.id, url: post.url });
    });
  }

  test(`${network}: a failed permalink read does not fail the post`, async () => {
    const delivery = await createDelivery(server, network, { kind: 'image' });
    await delivery.injectFault({ type: 'error', step: 'permalink' });

    const { state, url } = await delivery.complete();

    assert.deepEqual([state, url], ['published', null]);
  });
}

test('throttling waits as long as the usage header says', async () => {
  const delivery = await createDelivery(server, 'facebook');
  await delivery.injectFault({ type: 'throttle' });

  await assert.rejects(delivery.advance(), { kind: 'defer', retryAfterMs: 20 * 60_000 });
});

test('instagram: a paid partnership tags the sponsor', async () => {
  const options = { isPaidPartnership: true, sponsorHandle: '@voltline' };
  const delivery = await createDelivery(server, 'instagram', { options });

  await delivery.complete();

  const [post] = await delivery.listPosts();
  assert.deepEqual([post.isPaidPartnership, post.sponsorIds.length], [true, 1]);
});

test('instagram: an unknown sponsor stops the post', async () => {
  const options = { isPaidPartnership: true, sponsorHandle: 'unknown_brand' };
  const delivery = await createDelivery(server, 'instagram', { options });

  await assert.rejects(delivery.complete(), { kind: 'final', code: 'sponsor_rejected' });
});

const REFUSED_INSTAGRAM_MEDIA = {
  'a 9:16 image': ['image', () => createFakeMedia('image', { width: 360, height: 640 })],
  'a PNG': [
    'image',
    async () =>
      sharp(await createFakeMedia('image'))
        .png()
        .toBuffer(),
  ],
  'a two-second Reel': ['video', () => createFakeMedia('video', { durationSec: 2 })],
};

for (const [name, [kind, createBytes]] of Object.entries(REFUSED_INSTAGRAM_MEDIA)) {
  test(`instagram: ${name} is refused`, async () => {
    const delivery = await createDelivery(server, 'instagram', {
      kind,
      bytes: await createBytes(),
    });

    await assert.rejects(delivery.complete(), { kind: 'final', code: 'media_rejected' });
  });
}

test('instagram: 31 hashtags are refused', async () => {
  const delivery = await createDelivery(server, 'instagram', { caption: '#gt4 '.repeat(31) });

  await assert.rejects(delivery.complete(), { kind: 'final', code: 'text_rejected' });
});

test('instagram: a used-up publishing limit defers before any upload', async () => {
  const delivery = await createDelivery(server, 'instagram');
  const body = { data: [{ quota_usage: 100, config: { quota_total: 100 } }] };
  await delivery.injectFault({ step: 'quota', reply: { body } });

  await assert.rejects(delivery.advance(), { kind: 'defer', code: 'daily_limit' });

  assert.equal(await delivery.countSteps('create'), 0);
});

test("instagram: a container that the Page's token cannot read is read as the user", async () => {
  const consent = { traits: { hidesContainersFromPage: true } };
  const delivery = await createDelivery(server, 'instagram', { consent });

  assert.equal((await delivery.complete()).state, 'published');
});

test('instagram: an expired container is replaced', async () => {
  const delivery = await createDelivery(server, 'instagram');
  await delivery.advance();
  server.clock.advance(DAY_MS + HOUR_MS);

  await delivery.complete(['retry']);

  assert.equal(await delivery.countSteps('create'), 2);
});

test('instagram: a container that is not found three times is replaced', async () => {
  const delivery = await createDelivery(server, 'instagram');
  await delivery.injectFault({ step: 'publish', count: 3, reply: createGraphError(24, 2207008) });

  await delivery.complete(['retry']);

  assert.equal(await delivery.countSteps('create'), 2);
});

test("instagram: the account says when the user's 60-day token ends", async () => {
  const { account } = await createDelivery(server, 'instagram');

  assert.equal(Math.round((Date.parse(account.relinkAt) - Date.now()) / DAY_MS), 60);
});

test('facebook: a paid partnership adds the disclosure line and the sponsor', async () => {
  const options = { isPaidPartnership: true, sponsorPageId: '123', disclosureText: 'Ad: Voltline' };
  const delivery = await createDelivery(server, 'facebook', { caption: 'Pole', options });

  await delivery.complete();

  const [post] = await delivery.listPosts();
  assert.deepEqual([post.caption, post.sponsorIds], ['Pole\n\nAd: Voltline', ['123']]);
});

test('facebook: a refused sponsor tag does not end the link', async () => {
  const options = { isPaidPartnership: true, sponsorPageId: '123' };
  const delivery = await createDelivery(server, 'facebook', { options });
  await delivery.injectFault({ step: 'publish', reply: createGraphError(200) });

  await assert.rejects(delivery.complete(), { kind: 'final', code: 'sponsor_rejected' });
});

test('facebook: an interrupted upload continues at the offset that Facebook names', async () => {
  const delivery = await createDelivery(server, 'facebook', { sizeBytes: 12_000_000 });
  await delivery.injectFault({ type: 'drop', step: 'upload', skip: 1 });

  await delivery.complete(['retry']);

  const [post] = await delivery.listPosts();
  assert.deepEqual([post.sizeBytes, await delivery.countSteps('create')], [12_000_000, 1]);
});

test('facebook: an accepted video that fails in processing is not reported as live', async () => {
  const bytes = await createFakeMedia('video', { width: 800, height: 200 });
  const delivery = await createDelivery(server, 'facebook', { bytes });

  await assert.rejects(delivery.complete(), { kind: 'final', code: 'media_rejected' });
});

test('facebook: a lost photo post that the list does not show yet needs a person', async () => {
  const delivery = await createDelivery(server, 'facebook', { kind: 'image' });
  await delivery.injectFault({ type: 'drop', step: 'publish' });
  await delivery.injectFault({ step: 'list', reply: { body: { data: [] } } });

  await assert.rejects(delivery.complete(['retry']), { kind: 'unknown' });

  assert.equal((await delivery.listPosts()).length, 1);
});
