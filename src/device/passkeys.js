import { create, get, isSupported } from 'react-native-passkeys';

// Each platform names the user's dismissal of its prompt differently.
const CANCELLATION = /cancel|NotAllowed/i;

async function runCeremony(ceremony, options) {
  try {
    return await ceremony(options);
  } catch (error) {
    if (CANCELLATION.test(`${error.name} ${error.code} ${error.message}`)) {
      return null;
    }
    throw Object.assign(new Error(error.message), { code: 'passkey_unavailable' });
  }
}

/** Both ceremonies take the server's options, and resolve to null when the user cancels. */
export const passkeys = {
  isSupported,
  createCredential: (options) => runCeremony(create, options),
  getCredential: (options) => runCeremony(get, options),
};
