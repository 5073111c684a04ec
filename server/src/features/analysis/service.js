import { randomUUID } from 'node:crypto';
import { compareSeason, findLayoutId } from '@outlap/domain/analysis';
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
import { selectLayoutSessionIds, selectSessionLaps } from './queries.js';

export const SUMMARY_QUEUE = 'analysis-summary';

export function listLayouts(transaction) {
  return selectRecords(transaction, 'trackLayout');
}

/** Stores a new layout from analyzeLog, and returns its ID. */
export async function insertLayout(transaction, { layout }) {
  return (await insertRecord(transaction, 'trackLayout', { ...layout, id: randomUUID() })).id;
}

/** Returns the layout of a session's `laps`, or undefined. */
export function findLayout(transaction, laps) {
  const layoutId = findLayoutId(laps);
  return layoutId ? selectRecord(transaction, 'trackLayout', layoutId) : undefined;
}

/** Call this in the transaction that changes a session's laps. */
export function requestSummary({ jobQueue }, transaction, sessionId) {
  return jobQueue.enqueue(transaction, SUMMARY_QUEUE, { teamId: transaction.teamId, sessionId });
}

/** Call this in the transaction that changes a layout's corners or its start line. */
export async function requestLayoutSummaries(context, transaction, layoutId) {
  for (const sessionId of await selectLayoutSessionIds(transaction, layoutId)) {
    await requestSummary(context, transaction, sessionId);
  }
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
      await requestSummary(context, transaction, sessionId);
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
