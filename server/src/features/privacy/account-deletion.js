import { FORMER_MEMBER_NAME } from '@outlap/domain/accounts';
import { assertNotOwner } from '../teams/members.js';
import { getExportDirectoryKey } from './export.js';
import * as queries from './queries.js';

export const ERASE_MEMBER_QUEUE = 'erase-member';

/** Deletes the account and its credentials at once, and queues the erasure in each of its teams. */
export function deleteAccount({ database, jobQueue }, userId) {
  return database.runInSystemTransaction(async (transaction) => {
    for (const { id: memberId, teamId } of await queries.selectMembersOfUser(transaction, userId)) {
      await transaction.lockTeam(teamId);
      const member = await queries.selectRole(transaction, memberId);
      if (member) {
        assertNotOwner(member);
        await queries.detachMember(transaction, memberId);
        await jobQueue.enqueue(transaction, ERASE_MEMBER_QUEUE, { teamId, memberId });
      }
    }
    await queries.deleteUser(transaction, userId);
  });
}

/**
 * Leaves an anonymous placeholder for the member, so that their records keep an author. It syncs
 * like any change, which replaces the name in teammates' caches.
 */
export async function eraseMember({ database, storage }, { teamId, memberId }) {
  await database.runInTeamTransaction(teamId, async (transaction) => {
    await queries.anonymizeMember(transaction, { memberId, displayName: FORMER_MEMBER_NAME });
    await queries.deleteOpResults(transaction, memberId);
  });
  await storage.remove(getExportDirectoryKey(teamId));
}
