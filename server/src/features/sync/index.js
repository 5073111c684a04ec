import { createRouter } from './routes.js';

export const syncFeature = { createRouter };
