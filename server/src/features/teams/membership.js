import { assertPermission } from '@outlap/domain/access';
import { HttpError } from '../../http/errors.js';
import { selectMembership } from './queries.js';

export function assertActiveMember(member) {
  if (!member?.isActive) {
    throw new HttpError(401, 'membership_ended', 'the member no longer belongs to the team');
  }
}

/** Returns `member` with the role and tier that `transaction` sees. */
export async function reloadMember(transaction, member) {
  const membership = await selectMembership(transaction, member.id);
  assertActiveMember(membership);
  return { ...member, ...membership };
}

/**
 * Runs `callback(transaction, currentMember)` under the team lock. The role is read again there,
 * so that a request cannot outrun a demotion.
 */
export function runAsMember({ database }, member, permission, callback) {
  return database.runInTeamTransaction(member.teamId, async (transaction) => {
    const currentMember = await reloadMember(transaction, member);
    assertPermission(currentMember, permission);
    return callback(transaction, currentMember);
  });
}
