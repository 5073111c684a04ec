const CREDENTIALS_NAME = 'outlap.credentials';

/** Returns `{ accessToken, refreshToken, member }`, or null when nobody is signed in. */
export async function readCredentials(secureStore) {
  return JSON.parse(await secureStore.getItem(CREDENTIALS_NAME));
}

/** One entry of about 600 bytes, so that the tokens and their member change together. */
export function writeCredentials(secureStore, { accessToken, refreshToken, member }) {
  return secureStore.setItem(
    CREDENTIALS_NAME,
    JSON.stringify({ accessToken, refreshToken, member }),
  );
}

export function removeCredentials(secureStore) {
  return secureStore.removeItem(CREDENTIALS_NAME);
}
