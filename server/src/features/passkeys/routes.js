import { Router } from 'express';
import { getAddressKey, limitFailures, limitRequests } from '../../http/rate-limits.js';
import { createAndroidAssociation, createAppleAssociation } from './relying-party.js';
import * as service from './service.js';

export function createRouter(context) {
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json(createAppleAssociation(context.config));
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(createAndroidAssociation(context.config));
  });

  const optionLimits = [limitFailures(300, getAddressKey), limitRequests(3000, getAddressKey)];
  router.post('/auth/passkey/options', optionLimits, async (request, response) => {
    response.json(await service.beginPasskeySignIn(context, request.body));
  });

  router.post('/auth/passkey', limitFailures(300, getAddressKey), async (request, response) => {
    response.json(await service.finishPasskeySignIn(context, request.body));
  });

  router.get('/passkeys', async (request, response) => {
    response.json({ passkeys: await service.listPasskeys(context, request.member) });
  });

  router.post('/passkey-options', async (request, response) => {
    response.json(await service.beginAddingPasskey(context, request.member));
  });

  router.post('/passkeys', async (request, response) => {
    await service.finishAddingPasskey(context, request.member, request.body);
    response.status(204).end();
  });

  router.delete('/passkeys/:id', async (request, response) => {
    await service.removePasskey(context, request.member, request.params.id);
    response.status(204).end();
  });

  return router;
}
