import { z } from 'zod';
import { handleAccountWrite } from './account-changes.js';
import { startDeliveryWorker } from './delivery-worker.js';
import { sendPostEmail } from './emails.js';
import { PREPARE_POST_JOB, SEND_POST_EMAIL_JOB } from './job-names.js';
import { checkPostsWithoutSponsor, startPostChecker } from './post-checker.js';
import { prepareRenditions } from './renditions.js';
import { createRouter } from './routes.js';
import { syncHandlers } from './sync-handlers.js';

const PERSISTENT_RETRY = { retryLimit: 12, retryDelayMax: 600 };

export const publishingFeature = {
  environment: { PUBLISHING_CONCURRENCY: z.coerce.number().int().min(1).default(32) },
  createRouter,
  syncHandlers: { ...syncHandlers, socialAccount: { afterWrite: handleAccountWrite } },
  jobs: [
    {
      name: PREPARE_POST_JOB,
      queueOptions: PERSISTENT_RETRY,
      workOptions: { batchSize: 5 },
      run: prepareRenditions,
    },
    { name: SEND_POST_EMAIL_JOB, queueOptions: PERSISTENT_RETRY, run: sendPostEmail },
    {
      name: 'check-posts-without-sponsor',
      cron: '* * * * *',
      workOptions: { notifyPollingIntervalSeconds: 30 },
      run: checkPostsWithoutSponsor,
    },
  ],

  startWorker(context) {
    const deliveryWorker = startDeliveryWorker(context);
    const postChecker = startPostChecker(context, deliveryWorker.pollNow);
    return { stop: () => Promise.all([postChecker.stop(), deliveryWorker.stop()]) };
  },
};
