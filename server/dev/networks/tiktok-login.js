import { Router } from 'express';
import { createConsentRouter, isFakeApp, redeemCode } from './consent.js';
import { createEndpointFactory, assertRequest } from './endpoint.js';
import { DAY_MS, HOUR_MS } from './state.js';

export const TIKTOK_API_PATH = '/open.tiktokapis.com/v2';
const ACCESS_LIFETIME_MS = 2 * HOUR_MS;
const REFRESH_LIFETIME_MS = 180 * DAY_MS;
const CONSENT = {
  label: 'TikTok',
  networks: ['tiktok'],
  clientIdParameter: 'client_key',
  scopeSeparator: ',',
};

export const createTikTokError = (status, code) => ({
  status,
  body: { data: {}, error: { code } },
});
export const createTikTokReply = (data) => ({ body: { data, error: { code: 'ok', message: '' } } });
export const getOpenId = (user) => `open-${user.id}`;

export const createTikTokEndpointFactory = (state) =>
  createEndpointFactory(state, {
    refuse: createTikTokError(403, 'spam_risk_user_banned_from_posting'),
    throttle: createTikTokError(403, 'spam_risk_too_many_posts'),
  });

export function authorizeTikTokCall(state, token, ...acceptedScopes) {
  const grant = state.verifyToken(token, 'access');
  assertRequest(grant, createTikTokError(401, 'access_token_invalid'));
  const hasScope = acceptedScopes.some((scope) => grant.scopes.includes(scope));
  assertRequest(hasScope, createTikTokError(401, 'scope_not_authorized'));
  return grant;
}

export function createTikTokLoginFake(state) {
  const createEndpoint = createTikTokEndpointFactory(state);

  /** OAuth errors have status 200, and a refresh token works once. */
  function issueTokens({ parameters }) {
    const isKnownClient = isFakeApp(parameters.client_key, parameters.client_secret);
    assertRequest(isKnownClient, { body: { error: 'invalid_client' } });
    const isRefresh = parameters.grant_type === 'refresh_token';
    const grant = isRefresh
      ? state.verifyToken(parameters.refresh_token, 'refresh')
      : parameters.grant_type === 'authorization_code' && redeemCode(state, parameters);
    assertRequest(grant, { body: { error: 'invalid_grant' } });
    if (isRefresh) {
      state.consumeToken(grant);
    }
    return {
      body: {
        open_id: getOpenId(grant.user),
        scope: grant.scopes.join(','),
        access_token: state.issueToken('access', grant, ACCESS_LIFETIME_MS),
        expires_in: ACCESS_LIFETIME_MS / 1000,
        refresh_token: state.issueToken('refresh', grant, REFRESH_LIFETIME_MS),
        refresh_expires_in: REFRESH_LIFETIME_MS / 1000,
        token_type: 'Bearer',
      },
    };
  }

  function revokeTokens({ parameters }) {
    const grant = state.verifyToken(parameters.token, 'access');
    const isKnownClient = isFakeApp(parameters.client_key, parameters.client_secret);
    assertRequest(grant && isKnownClient, { body: { error: 'invalid_request' } });
    state.revokeTokens(grant.user);
    return {};
  }

  function readUser({ token }) {
    const { name } = authorizeTikTokCall(state, token, 'user.info.basic');
    return createTikTokReply({ user: { display_name: name } });
  }

  return Router({ strict: true })
    .use('/www.tiktok.com/v2/auth/authorize', createConsentRouter(state, CONSENT))
    .post(`${TIKTOK_API_PATH}/oauth/token/`, createEndpoint('token', issueTokens))
    .post(`${TIKTOK_API_PATH}/oauth/revoke/`, createEndpoint('revoke', revokeTokens))
    .get(`${TIKTOK_API_PATH}/user/info/`, createEndpoint('profile', readUser));
}
