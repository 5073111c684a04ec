import pLimit from 'p-limit';
import { refreshProfile } from './accounts.js';
import { deleteExpiredLinks, selectLinkedAccounts } from './queries.js';

const CHECK_CONCURRENCY = 4;

/** Keeps refresh tokens from expiring unused, and finds a revoked link before a post needs it. */
export async function checkAccounts(context) {
  const accounts = await selectLinkedAccounts(context.database);
  const limit = pLimit(CHECK_CONCURRENCY);
  const checkAccount = (account) =>
    refreshProfile(context, account).catch((error) =>
      context.logger.warn({ err: error, accountId: account.id }, 'social account check failed'),
    );
  await Promise.all(accounts.map((account) => limit(checkAccount, account)));
}

export const jobs = [
  {
    name: 'check-social-accounts',
    cron: '23 1 * * *',
    queueOptions: { expireInSeconds: 6 * 3600 },
    run: checkAccounts,
  },
  {
    name: 'delete-expired-social-links',
    cron: '47 * * * *',
    run: ({ database, clock }) => deleteExpiredLinks(database, new Date(clock.now())),
  },
];
