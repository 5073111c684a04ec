import { z } from 'zod';
import { createRouter } from './routes.js';
import { summaryJob } from './summary-job.js';

export const analysisFeature = {
  environment: {
    LLM_BASE_URL: z
      .url({ protocol: /^https?$/ })
      .transform((url) => url.replace(/\/$/, ''))
      .optional(),
    LLM_MODEL: z.string().optional(),
    LLM_API_KEY: z.string().optional(),
    LLM_TIMEOUT_MS: z.coerce.number().int().min(1).max(600_000).default(60_000),
  },
  createRouter,
  jobs: [summaryJob],
};
