import { createRouter } from './routes.js';
import { removeAbandonedUploads } from './service.js';

export const uploadsFeature = {
  createRouter,
  jobs: [
    {
      name: 'remove-abandoned-uploads',
      cron: '17 * * * *',
      workOptions: { notifyPollingIntervalSeconds: 30 },
      run: removeAbandonedUploads,
    },
  ],
};
