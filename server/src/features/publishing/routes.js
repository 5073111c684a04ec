import { Router } from 'express';
import { getPostRenditions } from './service.js';

export function createRouter(context) {
  return Router().get('/posts/:id/renditions', async (request, response) => {
    response.json(await getPostRenditions(context, request.member, request.params.id));
  });
}
