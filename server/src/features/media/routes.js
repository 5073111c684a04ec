import { Router } from 'express';
import * as assets from './assets.js';
import * as branding from './branding.js';
import { listAssetUrls } from './urls.js';

export function createRouter(context) {
  const router = Router();

  router.get('/media/limits', async ({ member }, response) => {
    response.json(await assets.getMediaLimits(context, member));
  });
  router.post('/media/upload-url', async ({ member, body }, response) => {
    response.json(await assets.beginFileUpload(context, member, body));
  });
  router.post('/media/urls', async ({ member, body }, response) => {
    response.json(await listAssetUrls(context, member, body.assetIds));
  });

  router.get('/media/logo', async ({ member }, response) => {
    response.json(await branding.getLogo(context, member));
  });
  router.post('/media/logo/upload-url', async ({ member, body }, response) => {
    const upload = { id: body.id.toLowerCase(), sizeBytes: body.sizeBytes };
    response.json(await branding.beginLogoUpload(context, member, upload));
  });
  router.put('/media/logo', async ({ member, body }, response) => {
    response.json(await branding.setLogo(context, member, body.id.toLowerCase()));
  });
  router.delete('/media/logo', async ({ member }, response) => {
    response.json(await branding.removeLogo(context, member));
  });

  router.get('/media/:id', async ({ member, params }, response) => {
    response.json(await assets.getAsset(context, member, params.id));
  });
  router.get('/media/:id/levels', async ({ member, params }, response) => {
    response.json(await assets.getLevels(context, member, params.id));
  });
  router.post('/media/:id/process', async ({ member, params, body }, response) => {
    response.json(await assets.processAsset(context, member, params.id, body));
  });
  router.post('/media/:id/cancel', async ({ member, params }, response) => {
    response.json(await assets.cancelProcessing(context, member, params.id));
  });

  return router;
}
