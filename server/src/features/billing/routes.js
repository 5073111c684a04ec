import { Router } from 'express';
import { purchaseTier, restoreTier } from './service.js';

export function createRouter(context) {
  const router = Router();

  router.get('/billing/tier', (request, response) => {
    response.json({ tier: request.member.tier });
  });

  router.post('/billing/purchase', async (request, response) => {
    response.json(await purchaseTier(context, request.member, request.body.tier));
  });

  router.post('/billing/restore', async (request, response) => {
    response.json(await restoreTier(context, request.member));
  });

  return router;
}
