import { DomainError } from '@outlap/domain/errors';
import { HttpError } from '../../http/errors.js';
import { generateCode } from '../../random-code.js';
import { runAsMember } from './membership.js';
import * as queries from './queries.js';

const LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const CODE_LENGTH = 12;

export function createInvite(context, member, { role, jobTitle = 'none' }) {
  const expiresAt = new Date(context.clock.now() + LIFETIME_MS);
  const invite = { code: generateCode(CODE_LENGTH), role, jobTitle, expiresAt };
  return runAsMember(context, member, 'team:manage', (transaction) =>
    queries.insertInvite(transaction, invite),
  );
}

export function listInvites({ database, clock }, member) {
  return database.runInTeamScope(member.teamId, (transaction) =>
    queries.selectValidInvites(transaction, new Date(clock.now())),
  );
}

export function revokeInvite(context, member, code) {
  return runAsMember(context, member, 'team:manage', async (transaction) => {
    if (!(await queries.deleteInvite(transaction, code))) {
      throw new DomainError('not_found', 'code is not an invite of this team');
    }
  });
}

/** `queryable` is the database or a system transaction, because the team is not yet known. */
export async function getValidInvite({ clock }, queryable, code) {
  const invite = await queries.selectValidInvite(queryable, { code, now: new Date(clock.now()) });
  if (!invite) {
    throw new HttpError(400, 'invalid_invite', 'inviteCode is unknown, revoked or expired');
  }
  return invite;
}
