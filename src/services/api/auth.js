/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Credentials']>} */
export function requestSignIn(publicApi, body) {
  return publicApi.post('/auth/login', body);
}

/** @returns {Promise<Schemas['Credentials']>} */
export function requestSignUp(publicApi, body) {
  return publicApi.post('/auth/signup', body);
}

export function requestSignOut(api) {
  return api.post('/auth/logout');
}

export function requestResetCode(publicApi, email) {
  return publicApi.post('/auth/password-reset/code', { email });
}

/** @returns {Promise<Schemas['Credentials']>} */
export function requestPasswordReset(publicApi, body) {
  return publicApi.post('/auth/password-reset', body);
}

export function changePassword(api, body) {
  return api.put('/auth/password', body);
}
