import { Router } from 'express';
import { pullChanges } from './pull.js';
import { pushOps } from './push.js';

export function createRouter(context) {
  const router = Router();

  router.get('/sync', async (request, response) => {
    response.json(await pullChanges(context, request.member, request.query.since));
  });

  router.post('/sync/ops', async (request, response) => {
    const { conflict, ...body } = await pushOps(context, request.member, request.body.ops);
    if (!conflict) {
      return response.json(body);
    }
    const error = { code: 'conflict', message: `op ${conflict.id} is based on an older record` };
    response.status(409).json({ ...body, error, conflict });
  });

  return router;
}
