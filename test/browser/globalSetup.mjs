import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { seedDemoTeam } from '../../server/dev/demo/index.js';
import { startTemporaryServer } from '../../server/dev/dev-server.js';

const BUILD_DIRECTORY = path.resolve('dev/dist');

function buildPreview() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync('npx', ['expo', 'export', '--no-minify', '--platform', 'web'], { cwd: 'dev', env });
}

async function servePreview() {
  const previewServer = express()
    .use(express.static(BUILD_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  return previewServer;
}

/** Seeds the demo team for the first test that asks. DEMO_STEPS limits it to the named steps. */
function createDemoRouter() {
  let demoPromise;
  return express.Router().get('/test/demo', async (_request, response) => {
    demoPromise ??= seedDemoTeam(process.env.API_URL, process.env.DEMO_STEPS?.split(','));
    response.json(await demoPromise);
  });
}

/** Builds the browser preview, unless REUSE_BUILD is set, and starts it with a real server. */
export default async function setUpBrowserTests() {
  if (!process.env.REUSE_BUILD) {
    buildPreview();
  }
  const previewServer = await servePreview();
  process.env.APP_URL = `http://localhost:${previewServer.address().port}`;
  const apiServer = await startTemporaryServer({
    environment: { PASSKEY_ORIGINS: process.env.APP_URL },
    middleware: [createDemoRouter()],
  });
  process.env.API_URL = apiServer.url;

  return async function tearDownBrowserTests() {
    previewServer.close();
    await apiServer.stop();
  };
}
