import { Router } from 'express';
import { signIn, signUp } from './service.js';
import { endSignIn, refreshSignIn } from './sign-ins.js';

export function createRouter(context) {
  const router = Router();

  router.post('/auth/signup', async (request, response) => {
    response.status(201).json(await signUp(context, request.body));
  });

  router.post('/auth/login', async (request, response) => {
    response.json(await signIn(context, request.body));
  });

  router.post('/auth/refresh', async (request, response) => {
    response.json(await refreshSignIn(context, request.body.refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    await endSignIn(context, request.member);
    response.status(204).end();
  });

  return router;
}
