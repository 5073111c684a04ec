import { assertPermission } from '@outlap/domain/access';
import { HttpError } from '../../http/errors.js';
import { assertActiveMember } from '../teams/membership.js';
import { selectSignedInMember } from './queries.js';

/** Reads the member on every request, so that a role change or removal takes effect at once. */
async function authenticate({ accessTokens, database }, request) {
  const token = request.headers.authorization.slice('Bearer '.length);
  const member = await selectSignedInMember(database, await accessTokens.verifyToken(token));
  assertActiveMember(member);
  if (!member.signInId) {
    throw new HttpError(401, 'unauthenticated', 'the sign-in of this access token has ended');
  }
  return member;
}

/** Sets `request.member`, and enforces the operation's `x-permission`. */
export function createSecurityHandler(context) {
  return async (request) => {
    try {
      request.member = await authenticate(context, request);
      assertPermission(request.member, request.openapi.schema['x-permission']);
      return true;
    } catch (error) {
      // The validator keeps only an error's status and message; the error handler needs its code.
      request.securityError = error;
      return false;
    }
  };
}
