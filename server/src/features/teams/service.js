import { randomInt, randomUUID } from 'node:crypto';
import { HttpError } from '../../http/errors.js';
import { runAsMember } from './membership.js';
import * as queries from './queries.js';

const INVITE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const INVITE_CODE_LENGTH = 12;
// Without 0, O, 1, I and L, which are confused when a code is read aloud or retyped.
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function generateInviteCode() {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

/** Creates a team inside a system transaction, and returns its owner. */
export async function createTeam(transaction, { userId, displayName, teamName }) {
  const teamId = randomUUID();
  await transaction.lockTeam(teamId);
  await queries.insertTeam(transaction, { id: teamId, name: teamName });
  const owner = { teamId, userId, displayName, role: 'owner', jobTitle: 'none' };
  return queries.insertMember(transaction, owner);
}

/** Adds the user to the invite's team inside a system transaction, and returns the member. */
export async function joinTeam({ clock }, transaction, { userId, displayName, inviteCode }) {
  const now = new Date(clock.now());
  const invite = await queries.selectValidInvite(transaction, { code: inviteCode, now });
  if (!invite) {
    throw new HttpError(400, 'invalid_invite', 'inviteCode is unknown, revoked or expired');
  }
  await transaction.lockTeam(invite.teamId);
  return queries.insertMember(transaction, { ...invite, userId, displayName });
}

export function createInvite(context, member, { role, jobTitle = 'none' }) {
  const expiresAt = new Date(context.clock.now() + INVITE_LIFETIME_MS);
  return runAsMember(context, member, 'team:manage', (transaction) =>
    queries.insertInvite(transaction, { code: generateInviteCode(), role, jobTitle, expiresAt }),
  );
}
