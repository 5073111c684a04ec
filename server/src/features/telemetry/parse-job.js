import { randomUUID } from 'node:crypto';
import {
  createLapId,
  describeLogFailure,
  findDuplicateFile,
  matchLaps,
} from '@outlap/domain/telemetry';
import { insertLayout, listLayouts, requestSummaries } from '../analysis/service.js';
import { selectRecord, updateRecord } from '../sync/record-queries.js';
import { PARSER_THREAD_COUNT } from './parser-pool.js';
import * as queries from './queries.js';
import { PARSE_QUEUE } from './service.js';
import { getFileDirectoryKey } from './storage-keys.js';

/** A ready file is parsed again when its layout's start line moves. */
async function selectParsableFile(transaction, fileId) {
  const file = await selectRecord(transaction, 'telemetryFile', fileId);
  return file?.status === 'parsing' || file?.status === 'ready' ? file : undefined;
}

/** A ready file keeps the laps that it has. */
export async function storeFailure(transaction, fileId, failure) {
  const file = await selectRecord(transaction, 'telemetryFile', fileId);
  if (file?.status === 'parsing') {
    await updateRecord(transaction, 'telemetryFile', { ...file, ...failure, status: 'failed' });
  }
}

/** Is true when a duplicate of the new layout may exist by now, or the matched one's line has moved. */
async function isResultOutdated(transaction, { layout, isNewLayout }, usedLayouts) {
  if (isNewLayout) {
    return (await listLayouts(transaction)).length > usedLayouts.length;
  }
  const currentLayout = layout && (await selectRecord(transaction, 'trackLayout', layout.id));
  return currentLayout?.startM !== layout?.startM;
}

async function findDuplicateFailure(transaction, file) {
  const duplicate = findDuplicateFile(file, {
    files: await queries.selectFilesByFingerprint(transaction, file.fingerprint),
    sessionLaps: await queries.selectSessionLapFiles(transaction, file.sessionId),
  });
  const { format, dialect } = file;
  const error = { code: 'duplicate_file', details: duplicate };
  return duplicate && { format, dialect, ...describeLogFailure(error) };
}

/** A lap keeps its ID, its run and its exclusion when the file is parsed again. */
function createLapRecords(file, laps, previousLaps) {
  const createId = (lap) => (file.lapCount === 0 ? createLapId(file.id, lap.number) : randomUUID());
  return matchLaps(laps, previousLaps).map(({ lap, previousLap, isSameLap }) => ({
    ...lap,
    id: isSameLap ? previousLap.id : createId(lap),
    sessionId: previousLap?.sessionId ?? file.sessionId,
    isExcluded: isSameLap && previousLap.isExcluded,
  }));
}

async function storeLaps(context, transaction, file, { fileValues, layout, isNewLayout, laps }) {
  const layoutId = isNewLayout ? await insertLayout(transaction, layout) : (layout?.id ?? null);
  const previousLaps = await queries.selectFileLaps(transaction, file.id);
  const lapRecords = createLapRecords(file, laps, previousLaps).map((lap) => ({
    ...lap,
    layoutId,
  }));
  await queries.replaceFileLaps(transaction, file.id, lapRecords);
  const readyFile = { ...file, ...fileValues, layoutId, status: 'ready' };
  await updateRecord(transaction, 'telemetryFile', readyFile);
  await requestSummaries(context, transaction, [...previousLaps, ...lapRecords]);
}

/** Returns `stored`, `deleted`, or `outdated` when the file must be analyzed again. */
async function storeResult(context, transaction, { fileId, layouts }, result) {
  const file = await selectRecord(transaction, 'telemetryFile', fileId);
  if (!file) {
    return 'deleted';
  }
  const failure =
    result.failure ??
    (file.status !== 'ready' &&
      (await findDuplicateFailure(transaction, { ...file, ...result.fileValues })));
  if (failure) {
    await storeFailure(transaction, fileId, failure);
  } else if (await isResultOutdated(transaction, result, layouts)) {
    return 'outdated';
  } else {
    await storeLaps(context, transaction, file, result);
  }
  return 'stored';
}

async function runParser({ telemetryParser, logger }, task) {
  try {
    return await telemetryParser.parseFile(task);
  } catch (error) {
    logger.error({ err: error, fileId: task.fileId }, 'telemetry parser failed');
    return { failure: describeLogFailure({ code: 'parse_failed' }) };
  }
}

async function parseFile(context, { teamId, fileId }) {
  const { database, storage } = context;
  const layouts = await database.runInTeamScope(
    teamId,
    async (scope) => (await selectParsableFile(scope, fileId)) && listLayouts(scope),
  );
  if (!layouts) {
    return;
  }
  const task = { teamId, fileId, layouts };
  const result = await runParser(context, task);
  const outcome = await database
    .runInTeamTransaction(teamId, (transaction) => storeResult(context, transaction, task, result))
    .catch((error) => (error.code === 'team_deleted' ? 'deleted' : Promise.reject(error)));

  if (outcome === 'deleted') {
    // The parser may have written traces after the deletion removed the directory.
    await storage.remove(getFileDirectoryKey(teamId, fileId));
  } else if (outcome === 'outdated') {
    await parseFile(context, { teamId, fileId });
  }
}

export const parseJob = {
  name: PARSE_QUEUE,
  run: parseFile,
  workOptions: { localConcurrency: PARSER_THREAD_COUNT },
};
