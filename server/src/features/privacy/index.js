import { ERASE_MEMBER_QUEUE, eraseMember } from './account-deletion.js';
import { REMOVE_FILES_QUEUE, removeFiles } from './file-removal.js';
import { createRouter } from './routes.js';
import { ERASE_TEAM_QUEUE, eraseTeamRemains } from './team-deletion.js';

// With backoff, these retries span about a week.
const queueOptions = { retryLimit: 20 };

export const privacyFeature = {
  createRouter,
  jobs: [
    { name: ERASE_MEMBER_QUEUE, queueOptions, run: eraseMember },
    { name: ERASE_TEAM_QUEUE, queueOptions, run: eraseTeamRemains },
    { name: REMOVE_FILES_QUEUE, queueOptions, run: removeFiles },
  ],
};
