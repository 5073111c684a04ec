import { createHash, randomBytes } from 'node:crypto';
import { idSchema } from '@outlap/domain/validation';
import { HttpError } from '../../http/errors.js';
import { assertActiveMember } from '../teams/membership.js';
import * as queries from './queries.js';

const REFRESH_TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

function createInvalidTokenError() {
  return new HttpError(401, 'unauthenticated', 'refreshToken is invalid or expired');
}

async function issueTokens(context, transaction, { member, signInId, predecessorHash }) {
  // The member ID lets a device learn that its membership ended, after its tokens were deleted.
  const refreshToken = `${member.id}.${randomBytes(32).toString('base64url')}`;
  await queries.insertRefreshToken(transaction, {
    tokenHash: hashToken(refreshToken),
    signInId,
    predecessorHash,
    expiresAt: new Date(context.clock.now() + REFRESH_TOKEN_LIFETIME_MS),
  });
  const { id, teamId, role } = member;
  const accessToken = await context.accessTokens.signToken({ signInId, memberId: id, teamId });
  return { accessToken, refreshToken, member: { id, teamId, role } };
}

/** Signs one device in as `member`, inside a system transaction. */
export async function startSignIn(context, transaction, member) {
  const signIn = await queries.insertSignIn(transaction, member.id);
  return issueTokens(context, transaction, { member, signInId: signIn.id });
}

/** Signs an authenticated user in to one of their teams, or throws `no_team` with a token. */
export async function signInUser(context, userId, preferredMemberId) {
  const member = await queries.selectDefaultMember(context.database, { userId, preferredMemberId });
  if (!member) {
    const accountToken = await context.accountTokens.signToken({ userId });
    throw new HttpError(403, 'no_team', 'the account belongs to no team', { accountToken });
  }
  return context.database.runInSystemTransaction((transaction) =>
    startSignIn(context, transaction, member),
  );
}

/** A refresh token stays valid until a successor is used, so a lost response signs nobody out. */
export function refreshSignIn(context, refreshToken) {
  const memberId = idSchema.safeParse(refreshToken.split('.')[0]).data;
  if (!memberId) {
    throw createInvalidTokenError();
  }
  return context.database.runInSystemTransaction(async (transaction) => {
    const member = await queries.selectMemberById(transaction, memberId);
    assertActiveMember(member);

    const tokenHash = hashToken(refreshToken);
    const now = new Date(context.clock.now());
    const signIn = await queries.lockSignInOfRefreshToken(transaction, { tokenHash, now });
    if (!signIn) {
      throw createInvalidTokenError();
    }
    await queries.deleteSupersededRefreshTokens(transaction, { signInId: signIn.id, tokenHash });
    return issueTokens(context, transaction, {
      member,
      signInId: signIn.id,
      predecessorHash: tokenHash,
    });
  });
}

export function endSignIn({ database }, member) {
  return queries.deleteSignIn(database, member.signInId);
}
