import { Router } from 'express';
import { getAddressKey, getUserKey, limitFailures } from '../../http/rate-limits.js';
import { leaveTeam } from '../teams/members.js';
import { addMembership, continueWithoutTeam, getAccount, switchMembership } from './service.js';

export function createRouter(context) {
  const router = Router();

  router.get('/account', async ({ member }, response) => {
    response.json(await getAccount(context, member.userId));
  });

  router.post('/memberships', limitFailures(10, getUserKey), async ({ member, body }, response) => {
    response.status(201).json(await addMembership(context, member.userId, body));
  });

  router.post('/memberships/:id/sign-in', async ({ member, params }, response) => {
    response.json(await switchMembership(context, member.userId, params.id));
  });

  router.post('/team/departure', async ({ member }, response) => {
    await leaveTeam(context, member);
    response.json(await continueWithoutTeam(context, member.userId));
  });

  router.post('/auth/membership', limitFailures(300, getAddressKey), async ({ body }, response) => {
    const { userId } = await context.accountTokens.verifyToken(body.accountToken);
    response.status(201).json(await addMembership(context, userId, body));
  });

  return router;
}
