/** @typedef {import('./schema').components['schemas']} Schemas */

// These requests wait for the server's own calls to a network.
const SLOW_REQUEST = { timeout: 90_000 };

/** @returns {Promise<Schemas['NetworkAvailability']>} */
export function getNetworkAvailability(api) {
  return api.get('/networks');
}

/** @returns {Promise<Schemas['SocialLink']>} */
export function beginSocialLink(api, network, returnUrl) {
  return api.post('/social-links', { network, returnUrl });
}

/** @returns {Promise<{ choices: Schemas['SocialLinkChoice'][] }>} */
export function listSocialLinkChoices(api, linkId, ticket) {
  return api.post(`/social-links/${linkId}/choices`, { ticket }, SLOW_REQUEST);
}

/** @returns {Promise<Schemas['SocialAccount']>} */
export function completeSocialLink(api, linkId, remoteId) {
  return api.post(`/social-links/${linkId}/account`, { remoteId }, SLOW_REQUEST);
}

/** @returns {Promise<Schemas['SocialAccount']>} */
export function refreshSocialAccount(api, accountId) {
  return api.post(`/social-accounts/${accountId}/refresh`, undefined, SLOW_REQUEST);
}

export function unlinkSocialAccount(api, accountId) {
  return api.delete(`/social-accounts/${accountId}`, undefined, SLOW_REQUEST);
}
