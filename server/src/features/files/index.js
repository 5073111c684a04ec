import { createRouter } from './routes.js';

export const filesFeature = { createRouter };
