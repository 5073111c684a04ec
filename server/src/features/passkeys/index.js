import { z } from 'zod';
import { createRouter } from './routes.js';

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

export const passkeysFeature = {
  environment: {
    APPLE_APP_IDS: listSchema,
    ANDROID_PACKAGE_NAME: z.string().default('app.outlap'),
    ANDROID_CERT_FINGERPRINTS: listSchema,
    PASSKEY_ORIGINS: listSchema,
  },
  createRouter,
};
