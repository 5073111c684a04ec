import { accountFeature } from './account/index.js';
import { analysisFeature } from './analysis/index.js';
import { authFeature } from './auth/index.js';
import { billingFeature } from './billing/index.js';
import { filesFeature } from './files/index.js';
import { healthFeature } from './health/index.js';
import { mediaFeature } from './media/index.js';
import { networksFeature } from './networks/index.js';
import { passkeysFeature } from './passkeys/index.js';
import { privacyFeature } from './privacy/index.js';
import { publishingFeature } from './publishing/index.js';
import { syncFeature } from './sync/index.js';
import { teamsFeature } from './teams/index.js';
import { telemetryFeature } from './telemetry/index.js';
import { uploadsFeature } from './uploads/index.js';

/**
 * Each feature declares what it adds to the server. Every key is optional.
 * - `environment`: zod schemas of its environment variables, which become `config` keys.
 * - `createDependencies(context)`: entries to add to the context. `stop(context)` releases them.
 * - `createRouter(context)`: its Express router.
 * - `jobs`: its job definitions (see jobs/job-queue.js).
 * - `startWorker(context)`: starts a loop of its own in worker processes, and returns `{ stop }`.
 * - `syncHandlers`: hooks by entity name (see sync/writes.js).
 */
export const FEATURES = [
  // Nearly every request is a sync, and each router before it costs a turn of the event loop.
  syncFeature,
  healthFeature,
  authFeature,
  passkeysFeature,
  accountFeature,
  teamsFeature,
  billingFeature,
  uploadsFeature,
  filesFeature,
  telemetryFeature,
  analysisFeature,
  mediaFeature,
  networksFeature,
  publishingFeature,
  privacyFeature,
];
