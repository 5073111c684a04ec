import { Router } from 'express';
import { createInvite } from './service.js';

export function createRouter(context) {
  const router = Router();

  router.post('/invites', async (request, response) => {
    response.status(201).json(await createInvite(context, request.member, request.body));
  });

  return router;
}
