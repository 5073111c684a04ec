import { requestLayoutSummaries, requestSummaries } from '../analysis/service.js';
import { cancelUpload } from '../uploads/service.js';
import { selectFileLaps, selectFileSharingSessions, selectLayoutFiles } from './queries.js';
import { enqueueParse } from './service.js';
import { REMOVAL_QUEUE } from './storage-jobs.js';

// A new upload has priority over the files that a moved start line sends to the parser again.
const REPARSE_JOB_OPTIONS = { priority: -1 };

/** The laps of a deleted run pass to another session of their file (see reassign_divided_laps). */
async function refreshSharingSessions(context, transaction, { record, nextRecord }) {
  if (!nextRecord) {
    const rows = await selectFileSharingSessions(transaction, record.id);
    await requestSummaries(context, transaction, rows);
  }
}

async function releaseDeletedFile(context, transaction, { record, nextRecord }) {
  if (nextRecord) {
    return;
  }
  const { id } = record;
  await cancelUpload(transaction, id);
  await requestSummaries(context, transaction, await selectFileLaps(transaction, id));
  await context.jobQueue.enqueue(transaction, REMOVAL_QUEUE, { teamId: transaction.teamId, id });
}

/** Corner statistics are computed on read, so only a moved start line changes the laps. */
async function applyLayoutEdit(context, transaction, { record, nextRecord }) {
  if (nextRecord.startM !== record.startM) {
    for (const file of await selectLayoutFiles(transaction, record.id)) {
      await enqueueParse(context, transaction, file.id, REPARSE_JOB_OPTIONS);
    }
  } else {
    await requestLayoutSummaries(context, transaction, record.id);
  }
}

export const syncHandlers = {
  session: { beforeWrite: refreshSharingSessions },
  telemetryFile: { beforeWrite: releaseDeletedFile },
  lap: {
    afterWrite: (context, transaction, { record, nextRecord }) =>
      requestSummaries(context, transaction, [record, nextRecord]),
  },
  trackLayout: { afterWrite: applyLayoutEdit },
};
