// Fails each request of each client in turn, and counts the posts.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { disableFakeQuotas } from '../../dev/networks/client.js';
import { waitUntil } from '../../dev/wait-until.js';
import { isPublishAttempted } from '../../src/features/networks/service.js';
import { setUpTestServer } from '../support/test-server.js';
import { API_ONLY, createDelivery } from './support.js';

const server = setUpTestServer(API_ONLY);

// `hasLookup` is false where the network cannot say whether an unanswered request was executed.
const FLOWS = [
  { name: 'YouTube video', network: 'youtube', hasLookup: true },
  { name: 'Instagram video', network: 'instagram', hasLookup: true },
  { name: 'Instagram image', network: 'instagram', kind: 'image', hasLookup: true },
  { name: 'Facebook video', network: 'facebook', hasLookup: true },
  { name: 'Facebook image', network: 'facebook', kind: 'image', hasLookup: true },
  { name: 'TikTok upload', network: 'tiktok', hasLookup: true },
  { name: 'TikTok inbox', network: 'tiktok', options: { mode: 'inbox' }, hasLookup: true },
  { name: 'TikTok pull', network: 'tiktok', config: { tiktokVideoTransfer: 'pull' } },
  { name: 'TikTok image', network: 'tiktok', kind: 'image' },
];
const LOST_RESPONSE_FAULTS = ['error', 'drop'];
const ALL_ERROR_KINDS = ['retry', 'defer', 'final', 'crash'];

class Crash extends Error {
  kind = 'crash';
}

for (const flow of FLOWS) {
  describe(flow.name, () => {
    let owner;
    let steps;
    let saveCount = 0;
    const createFlowDelivery = () => createDelivery(server, flow.network, { ...flow, owner });

    /** Runs to the end as a user who always presses Retry, and checks the number of posts. */
    async function assertOnePost(delivery, description) {
      const result = await delivery.complete(ALL_ERROR_KINDS).catch((error) => error);
      const postCount = (await delivery.listPosts()).length;
      if (result.kind === 'unknown' && !flow.hasLookup) {
        assert.ok(postCount <= 1, `${description} gave ${postCount} posts`);
      } else {
        assert.ok(result.state, `${description} ended with ${result.stack}`);
        assert.equal(postCount, 1, description);
      }
    }

    before(async () => {
      await disableFakeQuotas(server.url);
      owner = await server.createOwner();
      const delivery = await createFlowDelivery();
      const linkStepCount = (await delivery.listSteps()).length;
      const { saveCheckpoint } = delivery;
      delivery.saveCheckpoint = (values) => {
        saveCount += 1;
        return saveCheckpoint(values);
      };
      await delivery.complete();
      steps = (await delivery.listSteps()).slice(linkStepCount);
      assert.ok(steps.includes('publish'));
    });

    for (const type of [...LOST_RESPONSE_FAULTS, 'throttle']) {
      test(`the fault "${type}" at any request posts once`, async () => {
        for (const [skip, step] of steps.entries()) {
          const delivery = await createFlowDelivery();
          await delivery.injectFault({ type, skip });

          await assertOnePost(delivery, `request ${skip} (${step})`);
        }
      });
    }

    test('a refusal at any request, followed by a retry, posts once', async () => {
      for (const [skip, step] of steps.entries()) {
        const delivery = await createFlowDelivery();
        await delivery.injectFault({ type: 'refuse', skip });

        await delivery.complete([...ALL_ERROR_KINDS, 'unknown']);

        assert.equal((await delivery.listPosts()).length, 1, `request ${skip} (${step})`);
      }
    });

    for (const isCommitted of [false, true]) {
      test(`a crash ${isCommitted ? 'after' : 'before'} any checkpoint posts once`, async () => {
        for (let crashIndex = 0; crashIndex < saveCount; crashIndex += 1) {
          const delivery = await createFlowDelivery();
          const { saveCheckpoint } = delivery;
          let saveIndex = -1;
          delivery.saveCheckpoint = async (values) => {
            saveIndex += 1;
            if (saveIndex !== crashIndex || isCommitted) {
              await saveCheckpoint(values);
            }
            if (saveIndex === crashIndex) {
              throw new Crash();
            }
          };

          await assertOnePost(delivery, `checkpoint ${crashIndex}`);
        }
      });
    }

    for (const type of ['hang', 'hangAfter']) {
      test(`a timeout ("${type}") of the irreversible request posts once`, async () => {
        const delivery = await createFlowDelivery();
        const { config } = delivery.context;
        const { networkTimeoutMs } = config;
        const { saveCheckpoint } = delivery;
        // Only the request that hangs gets the short timeout.
        delivery.saveCheckpoint = (values) => {
          config.networkTimeoutMs = isPublishAttempted(values) ? 200 : networkTimeoutMs;
          return saveCheckpoint(values);
        };
        await delivery.injectFault({ type, step: 'publish' });
        await assert.rejects(delivery.complete(), { kind: 'retry', code: 'unreachable' });
        await waitUntil(() => delivery.countSteps('publish'));
        config.networkTimeoutMs = networkTimeoutMs;
        delivery.saveCheckpoint = saveCheckpoint;

        await assertOnePost(delivery, type);
      });
    }

    test('a checkpoint that refuses the attempt prevents the post', async () => {
      const delivery = await createFlowDelivery();
      const { saveCheckpoint } = delivery;
      delivery.saveCheckpoint = (values) =>
        isPublishAttempted(values) ? Promise.reject(new Crash()) : saveCheckpoint(values);

      await assert.rejects(delivery.complete(), Crash);

      assert.deepEqual(await delivery.listPosts(), []);
    });
  });
}
