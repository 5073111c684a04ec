import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import cors from 'cors';
import { createConfig } from '../src/config.js';
import { createPasswordHasher } from '../src/features/auth/password-hasher.js';
import { startServer } from '../src/server.js';
import { dropDatabase, generateTemporaryDatabaseUrl, prepareDatabase } from './databases.js';
import { createMailStandIn } from './fake-mailer.js';
import { createNetworkStandIns } from './networks/index.js';

export const DEV_SECRET_KEY = 'development-secret-key-of-outlap-never-for-production';
const MIN_BCRYPT_COST = 4;

/**
 * Each factory takes `{ publicUrl, clock }` and returns what it adds to the server. Every key is
 * optional: `environment` (defaults for variables), `overrides` (context entries), `router`,
 * `stop()`, and `controls` (handles for tests).
 */
const STAND_IN_FACTORIES = [createMailStandIn, createNetworkStandIns];

/** Starts the real server with stand-ins for the mail server and the social networks. */
export async function startDevServer({ environment, overrides, middleware = [], ...appOptions }) {
  const publicUrl = environment.PUBLIC_URL ?? `http://localhost:${environment.PORT}`;
  const standIns = await Promise.all(
    STAND_IN_FACTORIES.map((create) => create({ publicUrl, clock: overrides?.clock })),
  );
  const mergeStandIns = (key) => Object.assign({}, ...standIns.map((standIn) => standIn[key]));

  const config = createConfig({
    SECRET_KEY: DEV_SECRET_KEY,
    PUBLIC_URL: publicUrl,
    ...mergeStandIns('environment'),
    ...environment,
  });
  await prepareDatabase(config.databaseUrl);
  const server = await startServer(config, {
    ...appOptions,
    overrides: { ...mergeStandIns('overrides'), ...overrides },
    middleware: [
      cors({ maxAge: 600 }),
      ...standIns.flatMap(({ router }) => router ?? []),
      ...middleware,
    ],
  });

  async function stop() {
    await server.stop();
    await Promise.all(standIns.map((standIn) => standIn.stop?.()));
  }

  const url = `http://localhost:${config.port}`;
  return { ...server, url, controls: mergeStandIns('controls'), stop };
}

export async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** Starts a dev server on loopback, with a database and storage that `stop` removes again. */
export async function startTemporaryServer({ environment, overrides, ...options } = {}) {
  const databaseUrl = generateTemporaryDatabaseUrl();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'outlap-storage-'));
  const server = await startDevServer({
    ...options,
    environment: {
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      HOST: '127.0.0.1',
      PORT: await findFreePort(),
      LOG_LEVEL: 'error',
      // Beside other test processes, a low priority would starve the encodes that a test waits for.
      FFMPEG_NICENESS: 0,
      ...environment,
    },
    overrides: { passwordHasher: createPasswordHasher(MIN_BCRYPT_COST), ...overrides },
  });

  async function stop() {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true, force: true });
  }

  return { ...server, stop };
}
