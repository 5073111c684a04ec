import { jwtVerify, SignJWT } from 'jose';
import { HttpError } from '../../http/errors.js';
import { deriveKey } from '../../secret-keys.js';

const LIFETIME_SEC = 15 * 60;

export async function createAccessTokens({ config, clock }) {
  const key = await crypto.subtle.importKey(
    'raw',
    deriveKey(config, 'access-tokens'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    signToken({ signInId, memberId, teamId }) {
      return new SignJWT({ signInId, memberId, teamId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(Math.floor(clock.now() / 1000) + LIFETIME_SEC)
        .sign(key);
    },

    async verifyToken(token) {
      try {
        const options = { algorithms: ['HS256'], currentDate: new Date(clock.now()) };
        return (await jwtVerify(token, key, options)).payload;
      } catch {
        throw new HttpError(401, 'unauthenticated', 'the access token is invalid or expired');
      }
    },
  };
}
