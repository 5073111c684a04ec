import { Router } from 'express';
import { getUserKey, limitRequests } from '../../http/rate-limits.js';
import { continueWithoutTeam } from '../account/service.js';
import { deleteAccount } from './account-deletion.js';
import { exportTeam } from './export.js';
import { deleteTeam } from './team-deletion.js';

export function createRouter(context) {
  const router = Router();

  router.post('/account/deletion', async ({ member }, response) => {
    await deleteAccount(context, member.userId);
    response.status(204).end();
  });

  router.post('/auth/deletion', async ({ body }, response) => {
    const { userId } = await context.accountTokens.verifyToken(body.accountToken);
    await deleteAccount(context, userId);
    response.status(204).end();
  });

  router.post('/team/deletion', async ({ member, body }, response) => {
    await deleteTeam(context, member, body.teamName);
    response.json(await continueWithoutTeam(context, member.userId));
  });

  router.post('/team/export', limitRequests(10, getUserKey), async ({ member }, response) => {
    response.status(201).json(await exportTeam(context, member));
  });

  return router;
}
