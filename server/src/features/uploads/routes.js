import express from 'express';
import { appendChunk, MAX_CHUNK_BYTES } from './service.js';

export function createRouter(context) {
  const router = express.Router();

  router.put('/uploads/:id', express.raw({ limit: MAX_CHUNK_BYTES }), async (request, response) => {
    const chunk = {
      id: request.params.id,
      offset: Number(request.query.offset),
      sha256: request.query.sha256,
      bytes: request.body ?? Buffer.alloc(0),
    };
    response.json(await appendChunk(context, request.member, chunk));
  });

  return router;
}
