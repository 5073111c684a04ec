import { Router } from 'express';
import {
  getAddressKey,
  getEmailKey,
  getUserKey,
  limitFailures,
  limitRequests,
} from '../../http/rate-limits.js';
import { changePassword, requestPasswordReset, resetPassword } from './passwords.js';
import { signIn, signUp } from './service.js';
import { endSignIn, refreshSignIn } from './sign-ins.js';

/** The narrowest limit comes first, so that one locked-out user uses up nobody else's attempts. */
function createBruteForceLimits() {
  return [
    limitFailures(10, (request) => `${getAddressKey(request)} ${getEmailKey(request)}`),
    limitFailures(100, getEmailKey),
    limitFailures(300, getAddressKey),
  ];
}

export function createRouter(context) {
  const router = Router();

  router.post('/auth/signup', createBruteForceLimits(), async (request, response) => {
    response.status(201).json(await signUp(context, request.body));
  });

  router.post('/auth/login', createBruteForceLimits(), async (request, response) => {
    response.json(await signIn(context, request.body));
  });

  router.post('/auth/refresh', async (request, response) => {
    response.json(await refreshSignIn(context, request.body.refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    await endSignIn(context, request.member);
    response.status(204).end();
  });

  router.put('/auth/password', limitFailures(10, getUserKey), async (request, response) => {
    await changePassword(context, request.member, request.body);
    response.status(204).end();
  });

  const mailLimits = [limitRequests(5, getEmailKey), limitRequests(100, getAddressKey)];
  router.post('/auth/password-reset/code', mailLimits, async (request, response) => {
    await requestPasswordReset(context, request.body.email);
    response.status(204).end();
  });

  router.post('/auth/password-reset', createBruteForceLimits(), async (request, response) => {
    response.json(await resetPassword(context, request.body));
  });

  return router;
}
