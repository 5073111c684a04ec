import { Router } from 'express';
import { createInvite, listInvites, revokeInvite } from './invites.js';
import { changeRole, removeMember, transferOwnership } from './members.js';

export function createRouter(context) {
  const router = Router();

  router.get('/invites', async ({ member }, response) => {
    response.json({ invites: await listInvites(context, member) });
  });

  router.post('/invites', async ({ member, body }, response) => {
    response.status(201).json(await createInvite(context, member, body));
  });

  router.delete('/invites/:code', async ({ member, params }, response) => {
    await revokeInvite(context, member, params.code);
    response.status(204).end();
  });

  router.delete('/members/:id', async ({ member, params }, response) => {
    await removeMember(context, member, params.id);
    response.status(204).end();
  });

  router.put('/members/:id/role', async ({ member, params, body }, response) => {
    await changeRole(context, member, params.id, body.role);
    response.status(204).end();
  });

  router.post('/members/:id/ownership', async ({ member, params }, response) => {
    await transferOwnership(context, member, params.id);
    response.status(204).end();
  });

  return router;
}
