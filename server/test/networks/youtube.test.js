import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { isPublishAttempted } from '../../src/features/networks/service.js';
import { setUpTestServer } from '../support/test-server.js';
import { API_ONLY, CAPTION, createDelivery, DAY_MS, getDefaultMedia } from './support.js';

const server = setUpTestServer(API_ONLY);
afterEach(() => server.clock.reset());

const THREE_CHUNK_BYTES = 33 * 1024 * 1024;

test('a video is published with its bytes, text and choices', async () => {
  const options = { privacy: 'unlisted', isPaidPartnership: true };
  const delivery = await createDelivery(server, 'youtube', { options });

  const result = await delivery.complete();

  const [post] = await delivery.listPosts();
  const sha256 = createHash('sha256')
    .update(await getDefaultMedia('video'))
    .digest('hex');
  assert.deepEqual(result, { state: 'published', remoteId: post.id, url: post.url });
  assert.deepEqual(
    [
      post.title,
      post.caption,
      post.privacy,
      post.isMadeForKids,
      post.isPaidPartnership,
      post.sha256,
    ],
    ['Pole lap', CAPTION, 'unlisted', false, true, sha256],
  );
});

test('an interrupted upload resumes at the offset that YouTube reports', async () => {
  const delivery = await createDelivery(server, 'youtube', { sizeBytes: THREE_CHUNK_BYTES });
  await delivery.injectFault({ type: 'drop', step: 'upload' });

  await delivery.complete(['retry']);

  const steps = (await delivery.listSteps()).slice(2, 7);
  assert.deepEqual(steps, ['create', 'upload', 'progress', 'upload', 'publish']);
});

test('a session that expired before the last chunk starts again', async () => {
  const delivery = await createDelivery(server, 'youtube', { sizeBytes: THREE_CHUNK_BYTES });
  await delivery.injectFault({ type: 'drop', step: 'upload' });
  await assert.rejects(delivery.advance(), { kind: 'retry' });
  server.clock.advance(8 * DAY_MS);

  await delivery.complete(['retry']);

  assert.equal((await delivery.listPosts()).length, 1);
});

test('a session that expired after the last chunk is an unknown outcome', async () => {
  const delivery = await createDelivery(server, 'youtube');
  await delivery.injectFault({ type: 'drop', step: 'publish' });
  await assert.rejects(delivery.advance(), { kind: 'retry' });
  server.clock.advance(8 * DAY_MS);

  await assert.rejects(delivery.complete(), { kind: 'unknown', code: 'outcome_unknown' });
});

test('a rejection during processing is final and allows a new attempt', async () => {
  const consent = { traits: { rejectionReason: 'claim' } };
  const delivery = await createDelivery(server, 'youtube', { consent });

  await assert.rejects(delivery.complete(), { kind: 'final', code: 'copyright_claim' });

  assert.equal(isPublishAttempted(delivery.checkpoint), false);
});

test('a video that YouTube made private is not reported as published', async () => {
  const consent = { traits: { forcesPrivate: true } };
  const delivery = await createDelivery(server, 'youtube', { consent });

  await assert.rejects(delivery.complete(), { kind: 'unknown', code: 'privacy_changed' });
});

test('a missing privacy choice never becomes a public video', async () => {
  const delivery = await createDelivery(server, 'youtube', { options: { privacy: null } });

  await assert.rejects(delivery.complete(), { kind: 'final' });

  assert.deepEqual(await delivery.listPosts(), []);
});

test('an invalid title is a final refusal', async () => {
  const delivery = await createDelivery(server, 'youtube', { options: { title: 'P1 > P2' } });

  await assert.rejects(delivery.complete(), { kind: 'final', code: 'text_rejected' });
});

test('an exhausted quota defers the upload to midnight Pacific Time', async () => {
  const delivery = await createDelivery(server, 'youtube');
  delivery.context.clock = { now: () => Date.parse('2020-05-15T05:00:00Z') };
  await delivery.injectFault({ type: 'throttle' });

  await assert.rejects(delivery.advance(), { kind: 'defer', retryAfterMs: 2 * 3_600_000 });
});

test('an upload URL on another host is refused before any byte is sent', async () => {
  const delivery = await createDelivery(server, 'youtube');
  const location = `${server.url}/dev/networks/www.googleapis.com.example/upload`;
  await delivery.injectFault({ step: 'create', reply: { headers: { location } } });

  await assert.rejects(delivery.advance(), { kind: 'final', code: 'upload_failed' });
});
