import { NETWORKS } from '@outlap/domain/networks';
import { Router } from 'express';
import { refreshProfile, unlinkAccount } from './accounts.js';
import { beginLink, completeLink, createReturnUrl, listLinkChoices } from './linking.js';

const UNKNOWN_LINK_TEXT = 'This link has expired. Go back to Outlap and link the account again.';

export function createRouter(context) {
  const router = Router();

  router.get('/networks', (_request, response) => {
    const { apps, isMediaUrlPublic } = context.networkSettings;
    response.json({ configuredNetworks: NETWORKS.filter((name) => apps[name]), isMediaUrlPublic });
  });

  router.post('/social-links', async (request, response) => {
    response.status(201).json(await beginLink(context, request.member, request.body));
  });

  router.get('/oauth/:network/callback', async (request, response) => {
    const returnUrl = await createReturnUrl(context, request.params.network, request.query);
    response.set('Cache-Control', 'no-store');
    if (returnUrl) {
      response.redirect(returnUrl);
    } else {
      response.status(410).type('text').send(UNKNOWN_LINK_TEXT);
    }
  });

  router.post('/social-links/:id/choices', async ({ member, params, body }, response) => {
    response.json({ choices: await listLinkChoices(context, member, params.id, body.ticket) });
  });

  router.post('/social-links/:id/account', async ({ member, params, body }, response) => {
    response.json(await completeLink(context, member, params.id, body.remoteId));
  });

  router.post('/social-accounts/:id/refresh', async ({ member, params }, response) => {
    response.json(await refreshProfile(context, { teamId: member.teamId, id: params.id }));
  });

  router.delete('/social-accounts/:id', async ({ member, params }, response) => {
    await unlinkAccount(context, member, params.id);
    response.status(204).end();
  });

  return router;
}
