import { createRouter } from './routes.js';

export const accountFeature = { createRouter };
