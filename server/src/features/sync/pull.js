import { ENTITIES, projectRecord } from '@outlap/domain/entities';
import { reloadMember } from '../teams/membership.js';
import { decodeCursor, encodeCursor, getEpoch, getRevisionStart } from './cursor.js';
import { selectRevisionsAfter } from './queries.js';
import { selectRecords, selectRecordsByIds } from './record-queries.js';

const PAGE_SIZE = 2000;

async function listChanges(transaction, revisionRows) {
  const recordsByKey = new Map();
  for (const entity of new Set(revisionRows.map((row) => row.entity))) {
    const ids = revisionRows.filter((row) => row.entity === entity).map((row) => row.id);
    for (const record of await selectRecordsByIds(transaction, entity, ids)) {
      recordsByKey.set(entity + record.id, record);
    }
  }
  return revisionRows.map(({ entity, id, isDeleted }) => ({
    entity,
    id,
    deleted: isDeleted,
    record: recordsByKey.get(entity + id) ?? null,
  }));
}

/** A sponsor gets their whole view each time, because records leave it without being deleted. */
async function listSponsorSnapshot(transaction, sponsor) {
  const changes = [];
  for (const { name } of ENTITIES.filter((entity) => entity.projectForSponsor)) {
    for (const storedRecord of await selectRecords(transaction, name)) {
      const record = projectRecord(name, storedRecord, sponsor);
      if (record) {
        changes.push({ entity: name, id: record.id, deleted: false, record });
      }
    }
  }
  return changes;
}

function isCursorValid(cursor, member) {
  return cursor?.epoch === getEpoch(member) && cursor.revision <= member.teamRevision + 1;
}

async function readPage(transaction, member, cursor) {
  const endCursor = encodeCursor(member, getRevisionStart(member.teamRevision + 1));
  if (member.role === 'sponsor') {
    const changes = await listSponsorSnapshot(transaction, member);
    return { cursor: endCursor, hasMore: false, reset: true, changes };
  }

  const reset = cursor !== undefined && !isCursorValid(cursor, member);
  const position = cursor && !reset ? cursor : getRevisionStart(0);
  const revisionRows = await selectRevisionsAfter(transaction, position, PAGE_SIZE + 1);
  const hasMore = revisionRows.length > PAGE_SIZE;
  const pageRows = revisionRows.slice(0, PAGE_SIZE);
  return {
    cursor: hasMore ? encodeCursor(member, pageRows.at(-1)) : endCursor,
    hasMore,
    reset,
    changes: await listChanges(transaction, pageRows),
  };
}

export async function pullChanges({ database }, member, since) {
  const cursor = since ? decodeCursor(since) : undefined;
  // Most polls find nothing new, and authentication has already read the team's revision.
  if (isCursorValid(cursor, member) && cursor.revision > member.teamRevision) {
    return { cursor: since, hasMore: false, reset: false, changes: [] };
  }
  return database.runInTeamSnapshot(member.teamId, async (transaction) =>
    readPage(transaction, await reloadMember(transaction, member), cursor),
  );
}
