import { HttpError } from '../../http/errors.js';
import { runAsMember } from '../teams/membership.js';
import * as queries from './queries.js';

export const ERASE_TEAM_QUEUE = 'erase-team-remains';
// An encode that was running at the deletion may still write a file, so the job runs twice.
const ERASURE_DELAYS_SEC = [0, 3 * 3600];

export function deleteTeam(context, owner, typedName) {
  return runAsMember(context, owner, 'team:own', async (transaction) => {
    const { name } = await queries.selectTeamName(transaction);
    if (typedName.trim() !== name) {
      throw new HttpError(400, 'wrong_team_name', 'teamName is not the name of the team');
    }
    await queries.deleteTeamRows(transaction);
    for (const startAfter of ERASURE_DELAYS_SEC) {
      const data = { deletedTeamId: owner.teamId };
      await context.jobQueue.enqueue(transaction, ERASE_TEAM_QUEUE, data, { startAfter });
    }
  });
}

export async function eraseTeamRemains({ jobQueue, storage }, { deletedTeamId }) {
  await jobQueue.deleteJobs({ teamId: deletedTeamId });
  await storage.remove(deletedTeamId);
}
