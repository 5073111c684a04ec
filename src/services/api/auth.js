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
