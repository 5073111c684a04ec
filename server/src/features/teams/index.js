import { createRouter } from './routes.js';

export const teamsFeature = { createRouter };
