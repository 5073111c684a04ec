import { createRouter } from './routes.js';

export const healthFeature = { createRouter };
