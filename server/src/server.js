import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createApp } from './app.js';
import { createDatabase } from './db/database.js';
import { assertDatabaseIsMigrated } from './db/migrations.js';
import { FEATURES } from './features/index.js';
import { createHttpServer, stopHttpServer } from './http/http-server.js';
import { createLogger } from './http/logging.js';
import { createJobQueue } from './jobs/job-queue.js';
import { createMailer } from './mail/mailer.js';
import { StartupError } from './startup-error.js';
import { createFileSigner } from './storage/file-signer.js';
import { createFileStorage } from './storage/file-storage.js';

/** Builds the context that routes, services and jobs receive. `overrides` replace its entries. */
async function createContext(config, overrides) {
  const context = { config, clock: Date, logger: createLogger(config), ...overrides };
  context.database ??= createDatabase(context);
  context.storage ??= createFileStorage(config);
  context.fileSigner ??= createFileSigner(context);
  context.mailer ??= createMailer(context);
  context.syncHandlers = Object.assign({}, ...FEATURES.map((feature) => feature.syncHandlers));
  for (const feature of FEATURES) {
    Object.assign(context, await feature.createDependencies?.(context), overrides);
  }
  const jobDefinitions = FEATURES.flatMap((feature) => feature.jobs ?? []);
  context.jobQueue = await createJobQueue(context, jobDefinitions);
  return context;
}

async function startHttpServer(context, appOptions) {
  const { port, host } = context.config;
  const httpServer = createHttpServer(createApp(context, appOptions));
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on port ${port} (${error.code}). Set another PORT.`);
  }
  return httpServer;
}

/** Starts the API, the job workers or both, as `config.processRole` says. */
export async function startServer(config, { overrides, ...appOptions } = {}) {
  await assertDatabaseIsMigrated(config.databaseUrl);
  await mkdir(config.storageDirectory, { recursive: true });
  const context = await createContext(config, overrides);

  const httpServer =
    config.processRole === 'worker' ? undefined : await startHttpServer(context, appOptions);
  const featureWorkers = [];
  if (config.processRole !== 'api') {
    await context.jobQueue.startWorkers(context);
    featureWorkers.push(...FEATURES.flatMap((feature) => feature.startWorker?.(context) ?? []));
  }

  async function stop() {
    // These stop first, because their last steps still enqueue jobs and serve files.
    await Promise.all(featureWorkers.map((worker) => worker.stop()));
    await Promise.all([httpServer && stopHttpServer(httpServer), context.jobQueue.stop()]);
    await Promise.all(FEATURES.map((feature) => feature.stop?.(context)));
    await context.database.close();
  }

  return { context, port: httpServer?.address().port, stop };
}

/** Lets requests and jobs finish before the process exits. */
export function stopOnSignal(server) {
  let stopPromise;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopPromise ??= server.stop().then(() => process.exit(0))));
  }
}
