import { DEFAULT_MAX_MEDIA_FILE_BYTES } from '@outlap/domain/media';
import { z } from 'zod';
import { jobs } from './jobs/index.js';
import { createFfmpeg } from './pipeline/ffmpeg.js';
import { createRouter } from './routes.js';
import { syncHandlers } from './sync-handlers.js';

export const mediaFeature = {
  environment: {
    MAX_MEDIA_FILE_BYTES: z.coerce.number().int().min(1).default(DEFAULT_MAX_MEDIA_FILE_BYTES),
    FFMPEG_NICENESS: z.coerce.number().int().min(0).max(19).default(10),
  },
  async createDependencies({ config }) {
    const isWorker = config.processRole !== 'api';
    return isWorker ? { ffmpeg: await createFfmpeg({ niceness: config.ffmpegNiceness }) } : {};
  },
  createRouter,
  jobs,
  syncHandlers,
};
