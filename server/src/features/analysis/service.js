import { randomUUID } from 'node:crypto';
import { compareSeason, findLayoutId, numberSessionLaps } from '@outlap/domain/analysis';
import { DomainError } from '@outlap/domain/errors';
import { assertTierFeature } from '@outlap/domain/tiers';
import {
  insertRecord,
  selectRecord,
  selectRecords,
  selectRecordsByIds,
  updateRecord,
} from '../sync/record-queries.js';
import { runAsMember } from '../teams/membership.js';
import { selectLayoutSessions, selectSessionLaps } from './queries.js';

export const SUMMARY_QUEUE = 'analysis-summary';

export function listLayouts(transaction) {
  return selectRecords(transaction, 'trackLayout');
}

/** Stores a new layout from analyzeLog, and returns its ID. */
export async function insertLayout(transaction, layout) {
  return (await insertRecord(transaction, 'trackLayout', { ...layout, id: randomUUID() })).id;
}

/** Returns the layout of a session's `laps`, or undefined. */
export function findLayout(transaction, laps) {
  const layoutId = findLayoutId(laps);
  return layoutId ? selectRecord(transaction, 'trackLayout', layoutId) : undefined;
}

/** Returns the session's laps in driving order, with the numbers that the phone shows. */
export async function listNumberedLaps(transaction, sessionId) {
  const laps = await selectSessionLaps(transaction, [sessionId]);
  const fileIds = [...new Set(laps.map((lap) => lap.telemetryFileId))];
  const files = await selectRecordsByIds(transaction, 'telemetryFile', fileIds);
  const getFile = (fileId) => files.find(({ id }) => id === fileId);
  return numberSessionLaps(laps, getFile).map(({ lap, number }) => ({ ...lap, number }));
}

/** Queues a summary for each distinct `sessionId` of `rows`, in the transaction that changes laps. */
export async function requestSummaries({ jobQueue }, transaction, rows) {
  for (const sessionId of new Set(rows.map((row) => row.sessionId))) {
    await jobQueue.enqueue(transaction, SUMMARY_QUEUE, { teamId: transaction.teamId, sessionId });
  }
}

/** Call this in the transaction that changes a layout's corners. */
export async function requestLayoutSummaries(context, transaction, layoutId) {
  await requestSummaries(context, transaction, await selectLayoutSessions(transaction, layoutId));
}

/** Asks the model again for a summary that failed. Any other summary stays as it is. */
export function retrySummary(context, member, sessionId) {
  return runAsMember(context, member, 'track:write', async (transaction) => {
    const analysis = await selectRecord(transaction, 'analysis', sessionId);
    if (!analysis) {
      throw new DomainError('not_found', `session ${sessionId} has no analysis`);
    }
    if (analysis.status === 'failed') {
      await updateRecord(transaction, 'analysis', {
        ...analysis,
        status: 'pending',
        errorCode: null,
      });
      await requestSummaries(context, transaction, [analysis]);
    }
  });
}

/** Compares each session's best lap with that of the first of `sessionIds`. */
export function getSeasonComparison({ database }, member, sessionIds) {
  assertTierFeature(member.tier, 'seasonComparison');
  return database.runInTeamSnapshot(member.teamId, async (transaction) => {
    const sessions = await selectRecordsByIds(transaction, 'session', sessionIds);
    const missingId = sessionIds.find((id) => !sessions.some((session) => session.id === id));
    if (missingId) {
      throw new DomainError('not_found', `session ${missingId} does not exist`);
    }
    const laps = await selectSessionLaps(transaction, sessionIds);
    const entries = sessionIds.map((sessionId) => ({
      sessionId,
      laps: laps.filter((lap) => lap.sessionId === sessionId),
    }));
    const layout = await findLayout(transaction, entries[0].laps);
    return { sessions: compareSeason(layout, entries), layoutId: layout.id };
  });
}
