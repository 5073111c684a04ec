import { toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
} from 'expo-crypto';

const KEY_BITS = 256;
const encodeText = (text) => new TextEncoder().encode(text);

/** AES-256-GCM. A ciphertext is base64 of a fresh 12-byte IV, the data and the 16-byte tag. */
export const cipher = {
  generateKey: async () => (await AESEncryptionKey.generate(KEY_BITS)).encoded('base64'),
  importKey: (encodedKey) => AESEncryptionKey.import(encodedKey, 'base64'),

  async encrypt(text, key, additionalText) {
    const options = { additionalData: encodeText(additionalText) };
    return (await aesEncryptAsync(encodeText(text), key, options)).combined('base64');
  },

  async decrypt(ciphertext, key, additionalText) {
    // Android's fromCombined takes only bytes.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    const options = { additionalData: encodeText(additionalText) };
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, key, options));
  },

  async hashSha256(bytes) {
    const hashBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hashBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
