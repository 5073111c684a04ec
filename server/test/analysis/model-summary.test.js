import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { startFakeModelServer } from '../../dev/model-server/index.js';
import { setUpTestServer } from '../support/test-server.js';
import { createSessionWithLaps, waitForAnalysis } from './api-support.js';

const modelServer = await startFakeModelServer();
after(() => modelServer.stop());

async function createTeamWithSession(server, behavior) {
  modelServer.setBehavior(behavior);
  const owner = await server.createOwner();
  return { owner, ...(await createSessionWithLaps(owner)) };
}

describe('with a model server', () => {
  const server = setUpTestServer({
    environment: { LLM_BASE_URL: modelServer.url, LLM_MODEL: 'fake', LLM_API_KEY: 'test-key' },
  });

  test("a grounded text is stored as the model's", async () => {
    const { owner, sessionId } = await createTeamWithSession(server, 'grounded');

    const analysis = await waitForAnalysis(owner, sessionId);

    assert.equal(analysis.source, 'model');
    assert.match(analysis.summary, /^Fake model text: Turn 7/);
  });

  test('the request names the configured model and key', async () => {
    const { owner, sessionId } = await createTeamWithSession(server, 'grounded');

    await waitForAnalysis(owner, sessionId);

    const { body, authorization } = modelServer.requests.at(-1);
    assert.deepEqual([body.model, authorization], ['fake', 'Bearer test-key']);
  });

  const ERROR_CODES = {
    inventedNumber: 'model_ungrounded',
    unavailable: 'model_unavailable',
    malformed: 'model_unavailable',
  };

  for (const [behavior, errorCode] of Object.entries(ERROR_CODES)) {
    test(`the behavior ${behavior} keeps the rule-based summary`, async () => {
      const { owner, sessionId } = await createTeamWithSession(server, behavior);

      const analysis = await waitForAnalysis(owner, sessionId, 'failed');

      assert.deepEqual([analysis.errorCode, analysis.source], [errorCode, 'rules']);
      assert.match(analysis.summary, /^Turn 7 costs/);
    });
  }

  test('a retry replaces a failed summary', async () => {
    const { owner, sessionId } = await createTeamWithSession(server, 'unavailable');
    await waitForAnalysis(owner, sessionId, 'failed');
    modelServer.setBehavior('grounded');

    await owner.call('POST', `/analyses/${sessionId}/retry`);

    assert.equal((await waitForAnalysis(owner, sessionId)).source, 'model');
  });
});

describe('with a short timeout', () => {
  const server = setUpTestServer({
    environment: { LLM_BASE_URL: modelServer.url, LLM_TIMEOUT_MS: 50 },
  });

  test('a model that never answers fails with a timeout', async () => {
    const { owner, sessionId } = await createTeamWithSession(server, 'unresponsive');

    assert.equal((await waitForAnalysis(owner, sessionId, 'failed')).errorCode, 'model_timeout');
  });
});
