import { requestLayoutSummaries, requestSummary } from '../analysis/service.js';
import { cancelUpload } from '../uploads/service.js';
import { selectFileLaps, selectLayoutFiles } from './queries.js';
import { enqueueParse } from './service.js';
import { REMOVAL_QUEUE } from './storage-jobs.js';

// A new upload goes before a season's worth of files that are only cut again.
const RECUT_JOB_OPTIONS = { priority: -1 };

async function requestSummaries(context, transaction, laps) {
  for (const sessionId of new Set(laps.map((lap) => lap.sessionId))) {
    await requestSummary(context, transaction, sessionId);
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
      await enqueueParse(context, transaction, file.id, RECUT_JOB_OPTIONS);
    }
  } else {
    await requestLayoutSummaries(context, transaction, record.id);
  }
}

export const syncHandlers = {
  telemetryFile: { beforeWrite: releaseDeletedFile },
  lap: {
    afterWrite: (context, transaction, { record, nextRecord }) =>
      requestSummaries(context, transaction, [record, nextRecord]),
  },
  trackLayout: { afterWrite: applyLayoutEdit },
};
