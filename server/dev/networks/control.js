// Lets tests, also those in another process, inspect and steer the fakes. client.js calls it.
import express, { Router } from 'express';
import { findUserId } from './state.js';

export function createControlRouter(state) {
  const router = Router().use(express.json());
  const getUser = ({ params }) => state.getUser(findUserId(params.accountId));

  router.get('/posts', ({ query: { network, accountId } }, response) => {
    response.json(accountId ? state.listPosts(network, accountId) : state.posts);
  });

  router.delete('/quotas', (_request, response) => {
    state.hasQuotas = false;
    response.json({});
  });

  router.get('/accounts/:accountId/steps', (request, response) => {
    response.json(getUser(request).steps);
  });

  router.post('/accounts/:accountId/faults', (request, response) => {
    getUser(request).faults.push({ skip: 0, count: 1, ...request.body });
    response.json({});
  });

  router.patch('/accounts/:accountId/traits', (request, response) => {
    response.json(Object.assign(getUser(request).traits, request.body));
  });

  router.delete('/accounts/:accountId/tokens', (request, response) => {
    state.revokeTokens(getUser(request));
    response.json({});
  });

  return router;
}
