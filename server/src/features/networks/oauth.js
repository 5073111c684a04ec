// The standard OAuth 2.0 token endpoint, which Google and TikTok share.
import { requireField, sendRequest } from './http.js';
import { createOutageError, NetworkError } from './network-error.js';

const CLIENT_ERROR_NAMES = ['invalid_client', 'unauthorized_client'];

function createTokenError({ status, body }) {
  const message = `the token endpoint returned ${status} ${body.error ?? ''}`;
  if (body.error === 'invalid_grant') {
    return new NetworkError('relink', 'link_revoked', message);
  }
  return CLIENT_ERROR_NAMES.includes(body.error)
    ? new NetworkError('final', 'not_configured', message)
    : createOutageError(message);
}

/** Returns only the values that the response holds, so that a merge never erases a stored one. */
export async function requestTokens(context, url, form) {
  const response = await sendRequest(context, 'POST', url, { form });
  const { body } = response;
  if (response.status !== 200 || body.error) {
    throw createTokenError(response);
  }
  const getExpiryMs = (lifetimeSec) => context.clock.now() + lifetimeSec * 1000;
  const refreshLifetimeSec = body.refresh_expires_in ?? body.refresh_token_expires_in;
  return {
    accessToken: requireField(body.access_token, 'access_token'),
    accessExpiresAtMs: getExpiryMs(requireField(body.expires_in, 'expires_in')),
    ...(body.refresh_token && { refreshToken: body.refresh_token, linkExpiresAtMs: null }),
    ...(refreshLifetimeSec && { linkExpiresAtMs: getExpiryMs(refreshLifetimeSec) }),
    ...(body.scope && { scopes: body.scope.split(/[ ,]/) }),
    ...(body.open_id && { openId: body.open_id }),
  };
}

export function assertScopes(grantedScopes, requiredScopes) {
  const missingScopes = requiredScopes.filter((scope) => !grantedScopes?.includes(scope));
  if (missingScopes.length > 0) {
    throw new NetworkError('relink', 'permission_missing', `scopes ${missingScopes} were declined`);
  }
}
