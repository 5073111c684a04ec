import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { describeLogFailure } from '@outlap/domain/telemetry';
import { storeFailure } from './parse-job.js';
import {
  selectDeletedFiles,
  selectFilesOfChangedLayouts,
  selectFilesParsingSince,
} from './queries.js';
import { getFileDirectoryKey, getTraceDirectoryKey } from './storage-keys.js';

export const REMOVAL_QUEUE = 'telemetry-removal';
const SWEEP_QUEUE = 'telemetry-sweep';

const PARSE_TIMEOUT_MS = 60 * 60 * 1000;
const WORK_OPTIONS = { notifyPollingIntervalSeconds: 30 };

function removeStoredFile({ storage }, { teamId, id }) {
  return storage.remove(getFileDirectoryKey(teamId, id));
}

/** A trace written after `cutoffTime` stays, since a running parse has not stored its laps yet. */
async function removeUnusedTraces({ storage }, { teamId, id, traceKeys }, cutoffTime) {
  const directory = storage.resolvePath(getTraceDirectoryKey(teamId, id));
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    const isUsed = traceKeys.includes(path.parse(fileName).name);
    if (!isUsed && (await stat(filePath)).mtime < cutoffTime) {
      await rm(filePath);
    }
  }
}

/** A file can be deleted while the sweep reads its directory. */
function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

/**
 * Removes the files that a cascade deleted and the traces that a moved start line replaced, and
 * fails the files whose parse job ran out of retries.
 */
export async function sweepFiles(context) {
  const { database, clock } = context;
  for (const file of await selectDeletedFiles(database)) {
    await removeStoredFile(context, file);
  }
  const cutoffTime = new Date(clock.now() - PARSE_TIMEOUT_MS);
  for (const file of await selectFilesOfChangedLayouts(database)) {
    await removeUnusedTraces(context, file, cutoffTime).catch(ignoreMissingFile);
  }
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
