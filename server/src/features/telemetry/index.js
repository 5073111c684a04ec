import { parseJob } from './parse-job.js';
import { createParserPool } from './parser-pool.js';
import { createRouter } from './routes.js';
import { storageJobs } from './storage-jobs.js';
import { syncHandlers } from './sync-handlers.js';

export const telemetryFeature = {
  createDependencies: (context) => ({ telemetryParser: createParserPool(context) }),
  stop: ({ telemetryParser }) => telemetryParser.stop(),
  createRouter,
  jobs: [parseJob, ...storageJobs],
  syncHandlers,
};
