import { Router } from 'express';
import { beginFileUpload, findTraceStorageKey, processFile, retryFile } from './service.js';

export function createRouter(context) {
  const router = Router();

  router.post('/telemetry/upload', async (request, response) => {
    response.json(await beginFileUpload(context, request.member, request.body));
  });

  router.post('/telemetry/:id/process', async (request, response) => {
    response.json(await processFile(context, request.member, request.params.id));
  });

  router.post('/telemetry/:id/retry', async (request, response) => {
    response.json(await retryFile(context, request.member, request.params.id));
  });

  router.get('/telemetry/:id/traces/:traceKey', async (request, response) => {
    const { id: fileId, traceKey } = request.params;
    const key = await findTraceStorageKey(context, request.member, { fileId, traceKey });
    // The phone keeps traces in its encrypted cache, not in the HTTP cache.
    const headers = { 'Cache-Control': 'no-store' };
    response.sendFile(key, { root: context.config.storageDirectory, headers });
  });

  return router;
}
