import {
  addSslPinningErrorListener,
  initializeSslPinning,
} from 'react-native-ssl-public-key-pinning';

/** `pins` are base64 SHA-256 hashes of public keys in the API's certificate chain. */
export function createPinning(apiUrl, pins) {
  const { hostname } = new URL(apiUrl);
  return {
    initialize: () => initializeSslPinning({ [hostname]: { publicKeyHashes: pins } }),
    addMismatchListener: (listener) => addSslPinningErrorListener(listener),
  };
}
