import { selectRecord } from '../sync/record-queries.js';
import { startPoller } from './poller.js';
import { selectPostsToCheck, selectPostsWithoutSponsor } from './queries.js';
import { getCurrentTime, runTransition } from './transitions.js';

const CHECK_CONCURRENCY = 4;

/** Under the team lock: claims a due post, flags an overdue one, or sends its reminder. */
function checkPost(context, { teamId, id }) {
  return context.database.runInTeamTransaction(teamId, async (transaction) => {
    const post = await selectRecord(transaction, 'post', id);
    if (post) {
      await runTransition(context, transaction, post, { type: 'check' });
    }
  });
}

/** Tells the team of a departed sponsor now, rather than when their posts are due. */
export async function checkPostsWithoutSponsor(context) {
  for (const post of await selectPostsWithoutSponsor(context.database)) {
    await checkPost(context, post);
  }
}

/** The schedule is the posts' own `nextCheckAt`, so that no edit can leave a stale job behind. */
export function startPostChecker(context, onPostChecked) {
  return startPoller(context, {
    name: 'post-checker',
    concurrency: CHECK_CONCURRENCY,
    takeItems: (limit, excludedIds) =>
      selectPostsToCheck(context.database, { now: getCurrentTime(context), limit, excludedIds }),
    runItem: (post) => checkPost(context, post).then(onPostChecked),
  });
}
