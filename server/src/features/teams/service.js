import { randomUUID } from 'node:crypto';
import { getTeamChoiceSchema } from '@outlap/domain/accounts';
import { parseInput } from '@outlap/domain/validation';
import { HttpError } from '../../http/errors.js';
import { getValidInvite } from './invites.js';
import * as queries from './queries.js';

async function createTeam(transaction, user, name) {
  const teamId = randomUUID();
  await transaction.lockTeam(teamId);
  await queries.insertTeam(transaction, { id: teamId, name });
  return queries.upsertMember(transaction, { ...user, teamId, role: 'owner', jobTitle: 'none' });
}

async function joinTeam(context, transaction, user, inviteCode) {
  await transaction.lockTeam((await getValidInvite(context, transaction, inviteCode)).teamId);
  // The invite may have been revoked while this transaction waited for the lock.
  const invite = await getValidInvite(context, transaction, inviteCode);
  const member = await queries.upsertMember(transaction, { ...user, ...invite, inviteCode });
  if (!member) {
    throw new HttpError(409, 'already_member', `the user already belongs to team ${invite.teamId}`);
  }
  return member;
}

/**
 * Inside a system transaction, makes `user` (`{ userId, displayName }`) the owner of the new team
 * `teamChoice.teamName`, or a member of the team of `teamChoice.inviteCode`. Returns the member.
 */
export function enterTeam(context, transaction, user, teamChoice) {
  const { teamName, inviteCode } = parseInput(getTeamChoiceSchema(teamChoice), teamChoice);
  return inviteCode
    ? joinTeam(context, transaction, user, inviteCode)
    : createTeam(transaction, user, teamName);
}
