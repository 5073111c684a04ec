import { Router } from 'express';
import { getSeasonComparison, retrySummary } from './service.js';

export function createRouter(context) {
  const router = Router();

  router.post('/analyses/season-comparison', async (request, response) => {
    const sessionIds = request.body.sessionIds.map((id) => id.toLowerCase());
    response.json(await getSeasonComparison(context, request.member, sessionIds));
  });

  router.post('/analyses/:id/retry', async (request, response) => {
    await retrySummary(context, request.member, request.params.id);
    response.status(204).end();
  });

  return router;
}
