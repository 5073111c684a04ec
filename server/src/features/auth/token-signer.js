import { jwtVerify, SignJWT } from 'jose';
import { HttpError } from '../../http/errors.js';
import { deriveKey } from '../../secret-keys.js';

const LIFETIME_SEC = 15 * 60;

/** Signs and verifies 15-minute tokens. Each `purpose` has its own key. */
export async function createTokenSigner({ config, clock }, purpose) {
  const key = await crypto.subtle.importKey(
    'raw',
    deriveKey(config, purpose),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    signToken(claims) {
      return new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(Math.floor(clock.now() / 1000) + LIFETIME_SEC)
        .sign(key);
    },

    async verifyToken(token) {
      try {
        const options = { algorithms: ['HS256'], currentDate: new Date(clock.now()) };
        return (await jwtVerify(token, key, options)).payload;
      } catch {
        throw new HttpError(401, 'unauthenticated', 'the token is invalid or expired');
      }
    },
  };
}
