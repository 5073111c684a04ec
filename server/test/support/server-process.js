import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  dropDatabase,
  generateTemporaryDatabaseUrl,
  prepareDatabase,
} from '../../dev/databases.js';
import { DEV_SECRET_KEY, findFreePort } from '../../dev/dev-server.js';
import { waitUntil } from '../../dev/wait-until.js';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** A migrated database and a storage directory, on which processes of the production entry run. */
export async function createDeployment() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const environment = {
    DATABASE_URL: generateTemporaryDatabaseUrl(),
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'outlap-storage-')),
    SECRET_KEY: DEV_SECRET_KEY,
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: String(port),
  };
  await prepareDatabase(environment.DATABASE_URL);
  const stopFunctions = [];

  /** Resolves once the process has started, to `{ getLog, stop(signal) }`. */
  async function startProcess(overrides) {
    const env = { PATH: process.env.PATH, ...environment, ...overrides };
    const child = spawn(process.execPath, [MAIN_PATH], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exitPromise = once(child, 'exit');
    let log = '';
    child.stdout.on('data', (chunk) => (log = (log + chunk).slice(-100_000)));

    async function stop(signal = 'SIGKILL') {
      child.kill(signal);
      return (await exitPromise)[0];
    }

    stopFunctions.push(stop);
    await waitUntil(() => log.includes('server started'));
    return { getLog: () => log, stop };
  }

  async function remove() {
    await Promise.all(stopFunctions.map((stop) => stop()));
    await dropDatabase(environment.DATABASE_URL);
    await rm(environment.STORAGE_DIRECTORY, { recursive: true, force: true });
  }

  return { url, environment, startProcess, remove };
}
