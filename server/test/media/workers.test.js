import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import {
  downloadAssetFile,
  uploadAsset,
  waitForAsset,
  waitForProcessing,
} from '../../dev/media-client.js';
import { startServer } from '../../src/server.js';
import { setUpTestServer } from '../support/test-server.js';
import { getEncodedPart } from './stalling-ffmpeg.js';
import { createIndexedVideo, listIntegers, readFrameIndexes, systemFfmpeg } from './support.js';

const WORKER_URL = new URL('./stalling-worker.js', import.meta.url);
const server = setUpTestServer({ environment: { PROCESS_ROLE: 'api' } });

async function startWorker(testContext, run) {
  const config = { ...server.context.config, processRole: 'worker', logLevel: 'silent' };
  const worker = await startServer(config, { overrides: { ffmpeg: { ...systemFfmpeg, run } } });
  testContext.after(() => worker.stop());
}

test('a killed worker costs one part, which another worker process encodes', async (testContext) => {
  const owner = await server.createOwner();
  const { id } = await uploadAsset(owner, await createIndexedVideo({ durationSec: 2 }), {
    split: true,
  });
  const firstWorker = fork(WORKER_URL, [JSON.stringify(server.context.config)], { execArgv: [] });
  testContext.after(() => firstWorker.kill('SIGKILL'));
  await once(firstWorker, 'message');
  await waitForAsset(owner, id, (asset) => asset.progress.completedPartCount === 1);

  firstWorker.kill('SIGKILL');
  const encodedParts = [];
  await startWorker(testContext, (ffmpegArguments, options) => {
    encodedParts.push(getEncodedPart(ffmpegArguments));
    return systemFfmpeg.run(ffmpegArguments, options);
  });

  await waitForProcessing(owner, id);
  assert.deepEqual(encodedParts.filter(Boolean), ['second']);
  assert.deepEqual(await readFrameIndexes(await downloadAssetFile(owner, id)), listIntegers(0, 60));
});

test('a part that is interrupted on every attempt fails the asset', async (testContext) => {
  await startWorker(testContext, (ffmpegArguments, options) =>
    getEncodedPart(ffmpegArguments) === 'second'
      ? Promise.reject(new Error('ffmpeg ended with SIGKILL'))
      : systemFfmpeg.run(ffmpegArguments, options),
  );
  const owner = await server.createOwner();

  const { id } = await uploadAsset(owner, await createIndexedVideo({ durationSec: 1 }), {
    split: true,
  });

  assert.equal(
    (await waitForProcessing(owner, id)).error,
    'Processing stopped unexpectedly. Try again.',
  );
});
