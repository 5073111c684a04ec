import { Router } from 'express';
import { renderConsentPage } from './pages.js';
import { deriveUserId, FAKE_APP, MINUTE_MS } from './state.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/**
 * A provider's authorization page. The form's `name` becomes the account's name, and identifies
 * the user unless a script also posts `login`. `traits` is JSON.
 */
export function createConsentRouter(state, { label, networks, clientIdParameter, scopeSeparator }) {
  const redirectUris = networks.map((network) => `${state.publicUrl}/oauth/${network}/callback`);

  function validateRequest({ query }, response, next) {
    const isValid =
      query[clientIdParameter] === FAKE_APP.clientId &&
      query.response_type === 'code' &&
      redirectUris.includes(query.redirect_uri) &&
      Boolean(query.state && query.scope);
    return isValid ? next() : response.status(400).send('Invalid authorization request');
  }

  function showPage({ query }, response) {
    response.send(renderConsentPage(label, query.scope.split(scopeSeparator)));
  }

  function handleDecision({ query, body }, response) {
    const form = new URLSearchParams(body.toString());
    const url = new URL(query.redirect_uri);
    url.searchParams.set('state', query.state);
    if (form.get('decision') === 'allow') {
      const user = state.getUser(deriveUserId(label, form.get('login') ?? form.get('name')));
      Object.assign(user.traits, JSON.parse(form.get('traits')));
      const grant = {
        user,
        name: form.get('name'),
        scopes: query.scope.split(scopeSeparator).filter((scope) => form.has('scope', scope)),
        redirectUri: query.redirect_uri,
        isOffline: query.access_type === 'offline',
      };
      url.searchParams.set('code', state.issueToken('code', grant, CODE_LIFETIME_MS));
    } else {
      url.searchParams.set('error', 'access_denied');
    }
    response.redirect(url.href);
  }

  return Router().get('/', validateRequest, showPage).post('/', validateRequest, handleDecision);
}

/** Returns the grant of a code, which works once and only with its redirect URI. */
export function redeemCode(state, { code, redirect_uri: redirectUri }) {
  const grant = state.verifyToken(code, 'code');
  if (!grant || grant.redirectUri !== redirectUri) {
    return undefined;
  }
  state.consumeToken(grant);
  return { user: grant.user, name: grant.name, scopes: grant.scopes, isOffline: grant.isOffline };
}

export function isFakeApp(clientId, clientSecret) {
  return clientId === FAKE_APP.clientId && clientSecret === FAKE_APP.clientSecret;
}
