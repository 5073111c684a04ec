import { displayNameSchema } from '@outlap/domain/accounts';
import { DomainError } from '@outlap/domain/errors';
import { parseInput } from '@outlap/domain/validation';
import { getUser } from '../auth/service.js';
import { startSignIn } from '../auth/sign-ins.js';
import { enterTeam } from '../teams/service.js';
import { selectMemberships } from './queries.js';

export async function getAccount(context, userId) {
  const memberships = await selectMemberships(context.database, userId);
  return { ...(await getUser(context, userId)), memberships };
}

/** Creates or joins a further team, and signs the device in to it. */
export async function addMembership(context, userId, body) {
  await getUser(context, userId);
  const displayName = parseInput(displayNameSchema, body.displayName);
  return context.database.runInSystemTransaction(async (transaction) => {
    const member = await enterTeam(context, transaction, { userId, displayName }, body);
    return startSignIn(context, transaction, member);
  });
}

export function switchMembership(context, userId, memberId) {
  return context.database.runInSystemTransaction(async (transaction) => {
    const member = (await selectMemberships(transaction, userId)).find(({ id }) => id === memberId);
    if (!member) {
      throw new DomainError('not_found', `member ${memberId} is not one of the account's`);
    }
    return startSignIn(context, transaction, member);
  });
}

/** For a user who has just lost a team: `{ credentials }` of another, or `{ accountToken }`. */
export async function continueWithoutTeam(context, userId) {
  const [member] = await selectMemberships(context.database, userId);
  return member
    ? { credentials: await switchMembership(context, userId, member.id) }
    : { accountToken: await context.accountTokens.signToken({ userId }) };
}
