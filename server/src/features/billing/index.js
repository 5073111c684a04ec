import { createRouter } from './routes.js';

export const billingFeature = { createRouter };
