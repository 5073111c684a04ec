import { hkdfSync } from 'node:crypto';

/** Returns a 32-byte key for one `purpose`, so that no two uses share a key. */
export function deriveKey(config, purpose) {
  return Buffer.from(hkdfSync('sha256', config.secretKey, 'outlap', purpose, 32));
}
