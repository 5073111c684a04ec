import { describeLogFailure } from '@outlap/domain/telemetry';
import { storeFailure } from './parse-job.js';
import { selectDeletedFiles, selectFilesParsingSince } from './queries.js';
import { getFileDirectoryKey } from './storage-keys.js';

export const REMOVAL_QUEUE = 'telemetry-removal';
export const SWEEP_QUEUE = 'telemetry-sweep';

const PARSE_TIMEOUT_MS = 60 * 60 * 1000;
const WORK_OPTIONS = { notifyPollingIntervalSeconds: 30 };

function removeStoredFile({ storage }, { teamId, id }) {
  return storage.remove(getFileDirectoryKey(teamId, id));
}

/** Covers the files that a cascade deleted, and those whose parse job ran out of retries. */
async function sweepFiles(context) {
  const { database, clock } = context;
  for (const file of await selectDeletedFiles(database)) {
    await removeStoredFile(context, file);
  }
  const cutoffTime = new Date(clock.now() - PARSE_TIMEOUT_MS);
  for (const { teamId, id } of await selectFilesParsingSince(database, cutoffTime)) {
    await database.runInTeamTransaction(teamId, (transaction) =>
      storeFailure(transaction, id, describeLogFailure({ code: 'parse_failed' })),
    );
  }
}

export const storageJobs = [
  { name: REMOVAL_QUEUE, run: removeStoredFile, workOptions: WORK_OPTIONS },
  { name: SWEEP_QUEUE, run: sweepFiles, cron: '37 * * * *', workOptions: WORK_OPTIONS },
];
