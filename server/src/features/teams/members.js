import { ROLES } from '@outlap/domain/access';
import { DomainError } from '@outlap/domain/errors';
import { HttpError } from '../../http/errors.js';
import { runAsMember } from './membership.js';
import * as queries from './queries.js';

export function assertNotOwner(member) {
  if (member.role === 'owner') {
    throw new HttpError(409, 'is_owner', `member ${member.id} must first transfer ownership`);
  }
}

async function getActiveMember(transaction, memberId) {
  const member = await queries.selectActiveMember(transaction, memberId);
  if (!member) {
    throw new DomainError('not_found', `member ${memberId} does not exist`);
  }
  return member;
}

async function getManagedMember(transaction, memberId) {
  const member = await getActiveMember(transaction, memberId);
  if (member.role === 'owner') {
    throw new DomainError('forbidden', `member ${memberId} is the owner`);
  }
  return member;
}

/** Stops a member from regaining access. An admin has seen every code, others only their own. */
function revokeKnownInvites(transaction, member) {
  return member.role === 'admin'
    ? queries.deleteAllInvites(transaction)
    : queries.deleteInvite(transaction, member.inviteCode);
}

export function changeRole(context, manager, memberId, role) {
  return runAsMember(context, manager, 'team:manage', async (transaction) => {
    const member = await getManagedMember(transaction, memberId);
    await queries.updateRole(transaction, memberId, role);
    const isDemotion = ROLES.indexOf(role) > ROLES.indexOf(member.role);
    if (isDemotion) {
      await revokeKnownInvites(transaction, member);
    }
  });
}

export function removeMember(context, manager, memberId) {
  return runAsMember(context, manager, 'team:manage', async (transaction) => {
    await revokeKnownInvites(transaction, await getManagedMember(transaction, memberId));
    await queries.deactivateMember(transaction, memberId);
  });
}

export function leaveTeam(context, member) {
  return runAsMember(context, member, 'account:use', (transaction, currentMember) => {
    assertNotOwner(currentMember);
    return queries.deactivateMember(transaction, member.id);
  });
}

/** The previous owner becomes an admin. */
export function transferOwnership(context, owner, memberId) {
  return runAsMember(context, owner, 'team:own', async (transaction) => {
    await getActiveMember(transaction, memberId);
    await queries.updateRole(transaction, owner.id, 'admin');
    await queries.updateRole(transaction, memberId, 'owner');
  });
}
