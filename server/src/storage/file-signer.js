import { createHmac, timingSafeEqual } from 'node:crypto';
import path from 'node:path';
import { DomainError } from '@outlap/domain/errors';
import { deriveKey } from '../secret-keys.js';

const DEFAULT_LIFETIME_SEC = 3600;

/** Signs expiring file URLs. Native players are not pinned, so they never get the bearer token. */
export function createFileSigner({ config, clock }) {
  const signingKey = deriveKey(config, 'file-urls');
  const signText = (text) => createHmac('sha256', signingKey).update(text).digest('base64url');

  return {
    /**
     * Returns a path relative to the API's address, valid for one to two `lifetimeSec`. It stays
     * the same within each period, so that image caches hit.
     */
    createSignedPath(key, lifetimeSec = DEFAULT_LIFETIME_SEC) {
      const expiresAtSec = (Math.floor(clock.now() / 1000 / lifetimeSec) + 2) * lifetimeSec;
      const claim = `${Buffer.from(key).toString('base64url')}.${expiresAtSec}`;
      return `/files/${claim}.${signText(claim)}/${encodeURIComponent(path.basename(key))}`;
    },

    /** Returns the storage key that `token` names. */
    verifyToken(token) {
      const [encodedKey, expiresAtSec, signature = ''] = token.split('.');
      const expected = Buffer.from(signText(`${encodedKey}.${expiresAtSec}`));
      const actual = Buffer.from(signature);
      const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
      if (!isAuthentic || Number(expiresAtSec) * 1000 < clock.now()) {
        throw new DomainError('forbidden', 'file token is invalid or expired');
      }
      return Buffer.from(encodedKey, 'base64url').toString();
    },
  };
}
