import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { createFakeMedia, setFakeTraits } from '../../dev/networks/client.js';
import { setUpTestServer } from '../support/test-server.js';
import { API_ONLY, CAPTION, createDelivery, HOUR_MS } from './support.js';

const server = setUpTestServer(API_ONLY);
afterEach(() => server.clock.reset());

const SIX_CHUNK_BYTES = 65_000_000;

test("a video carries the author's choices", async () => {
  const options = { allowsComments: true, isCommercial: true, isBrandedContent: true };
  const delivery = await createDelivery(server, 'tiktok', { options });

  await delivery.complete();

  assert.deepEqual((await delivery.listPosts())[0].postInfo, {
    title: CAPTION,
    privacy_level: 'PUBLIC_TO_EVERYONE',
    disable_comment: false,
    disable_duet: true,
    disable_stitch: true,
    brand_content_toggle: true,
    brand_organic_toggle: false,
  });
});

test("a photo's caption is its description", async () => {
  const delivery = await createDelivery(server, 'tiktok', { kind: 'image' });

  await delivery.complete();

  assert.equal((await delivery.listPosts())[0].postInfo.description, CAPTION);
});

test('an interaction that the account has disabled stays off', async () => {
  const setup = { options: { allowsDuet: true }, consent: { traits: { disablesDuet: true } } };
  const delivery = await createDelivery(server, 'tiktok', setup);

  await delivery.complete();

  assert.equal((await delivery.listPosts())[0].postInfo.disable_duet, true);
});

test('an audience that the account no longer offers fails instead of changing', async () => {
  const delivery = await createDelivery(server, 'tiktok');
  await setFakeTraits(server.url, delivery.account, { isPrivate: true });

  await assert.rejects(delivery.complete(), { kind: 'final', code: 'privacy_unavailable' });
});

test('the profile stands in for the link until moderation ends', async () => {
  const delivery = await createDelivery(server, 'tiktok');

  const { url, isUrlProvisional } = await delivery.complete();

  assert.deepEqual([url, isUrlProvisional], [delivery.account.profileUrl, true]);
});

test('an interrupted upload resumes at the reported byte count', async () => {
  const delivery = await createDelivery(server, 'tiktok', { sizeBytes: SIX_CHUNK_BYTES });
  await delivery.injectFault({ type: 'drop', step: 'upload', skip: 2 });

  await delivery.complete(['retry']);

  assert.deepEqual(
    [await delivery.countSteps('create'), await delivery.countSteps('upload')],
    [1, 5],
  );
});

test('an incomplete upload whose URL has expired starts again', async () => {
  const delivery = await createDelivery(server, 'tiktok');
  await delivery.injectFault({ type: 'reset', step: 'publish' });
  await assert.rejects(delivery.advance(), { kind: 'retry' });
  server.clock.advance(1.5 * HOUR_MS);

  await delivery.complete(['retry']);

  assert.deepEqual(
    [await delivery.countSteps('create'), (await delivery.listPosts()).length],
    [2, 1],
  );
});

test('a lost init of a pulled file is an unknown outcome', async () => {
  const delivery = await createDelivery(server, 'tiktok', { kind: 'image' });
  await delivery.injectFault({ type: 'drop', step: 'publish' });

  await assert.rejects(delivery.complete(['retry']), { kind: 'unknown' });
});

test('a video under 360 pixels fails in processing', async () => {
  const bytes = await createFakeMedia('video', { width: 320, height: 180 });
  const delivery = await createDelivery(server, 'tiktok', { bytes });

  await assert.rejects(delivery.complete(), { kind: 'final', code: 'media_rejected' });
});

test('the seventh init of a minute is retried later', async (t) => {
  const delivery = await createDelivery(server, 'tiktok');
  const frozenMs = Date.now();
  t.mock.method(server.clock, 'now', () => frozenMs);
  delivery.saveCheckpoint = async () => {};
  await Promise.all(Array.from({ length: 6 }, delivery.advance));

  await assert.rejects(delivery.advance(), { kind: 'retry', code: 'rate_limited' });
});

test('a refresh records that the account cannot post, and keeps its audiences', async () => {
  const { owner, account } = await createDelivery(server, 'tiktok');
  await setFakeTraits(server.url, account, { isBanned: true });

  const { capabilities } = await owner.call('POST', `/social-accounts/${account.id}/refresh`);

  assert.deepEqual(
    [capabilities.blockCode, capabilities.privacyLevels.length],
    ['account_restricted', 3],
  );
});
