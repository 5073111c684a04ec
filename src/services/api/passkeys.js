/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Signs in with a passkey or, with `account`, signs up with a new one.
 * @returns {Promise<Schemas['Credentials'] | null>} null when the user cancels
 */
export async function requestPasskeySignIn(publicApi, passkeys, { account, preferredMemberId }) {
  const { challengeId, options } = await publicApi.post('/auth/passkey/options', { account });
  const response = await (account ? passkeys.createCredential : passkeys.getCredential)(options);
  return (
    response &&
    publicApi.post('/auth/passkey', { challengeId, response, account, preferredMemberId })
  );
}

export async function addPasskey(api, passkeys) {
  const { challengeId, options } = await api.post('/passkey-options');
  const response = await passkeys.createCredential(options);
  if (response) {
    await api.post('/passkeys', { challengeId, response });
  }
}

/** @returns {Promise<Schemas['Passkey'][]>} */
export async function fetchPasskeys(api) {
  return (await api.get('/passkeys')).passkeys;
}

export function removePasskey(api, id) {
  return api.delete(`/passkeys/${id}`);
}
