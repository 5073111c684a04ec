/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Account']>} */
export function fetchAccount(api) {
  return api.get('/account');
}

/** @returns {Promise<Schemas['Credentials']>} */
export function requestMembership(api, body) {
  return api.post('/memberships', body);
}

/** @returns {Promise<Schemas['Credentials']>} */
export function requestFirstMembership(publicApi, body) {
  return publicApi.post('/auth/membership', body);
}

/** @returns {Promise<Schemas['Credentials']>} */
export function requestTeamSwitch(api, memberId) {
  return api.post(`/memberships/${memberId}/sign-in`);
}

export function requestAccountDeletion(api) {
  return api.post('/account/deletion');
}

export function requestTeamlessAccountDeletion(publicApi, accountToken) {
  return publicApi.post('/auth/deletion', { accountToken });
}
