import { ENTITIES, projectRecord } from '@outlap/domain/entities';
import { DomainError } from '@outlap/domain/errors';
import { applyOp, evaluateOp, listDescendants, parseOp } from '@outlap/domain/sync';

/** One team's records in memory, with the server's versions, revisions, tombstones and replay. */
export function createFakeTeam(teamId, clock) {
  const rowsByKey = new Map();
  const outcomesByKey = new Map();
  let revision = 0;

  const getRow = (entity, id) => rowsByKey.get(`${entity}/${id}`);
  const getRecord = (entity, id) => getRow(entity, id)?.record ?? undefined;
  const listRecords = (entity) =>
    [...rowsByKey.values()]
      .filter((row) => row.entity === entity && row.record)
      .map((row) => row.record);
  const listRecordsWhere = (entity, field, value) =>
    listRecords(entity).filter((record) => record[field] === value);

  /** Stores `values` as the record's next version. Null deletes it with its descendants. */
  function writeRecord(entity, id, values) {
    const descendants = values ? [] : listDescendants(entity, id, listRecordsWhere);
    const version = (getRecord(entity, id)?.version ?? 0) + 1;
    const record = values && { ...getRecord(entity, id), ...values, id, version };
    revision += 1;
    for (const link of [{ entity, id }, ...descendants]) {
      rowsByKey.set(`${link.entity}/${link.id}`, { ...link, record, revision });
    }
    return record;
  }

  function assertNotReferenced({ entity, entityId }) {
    const isReferenced = ENTITIES.some(({ name, references }) =>
      Object.entries(references).some(
        ([field, target]) =>
          target === entity && listRecordsWhere(name, field, entityId).length > 0,
      ),
    );
    // The other references are cleared by the server's foreign keys.
    if (entity === 'car' && isReferenced) {
      throw new DomainError('in_use', `${entity} ${entityId} is referenced`);
    }
  }

  function attemptOp(rawOp, member, ownVersions) {
    const context = {
      member,
      tier: getRecord('team', teamId).tier,
      now: new Date(clock.now()).toISOString(),
      getRecord,
      listRecords,
      isDeleted: (entity, id) => getRow(entity, id)?.record === null,
    };
    try {
      const op = parseOp(rawOp, member);
      const decision = evaluateOp(op, context, ownVersions);
      if (decision === 'conflict') {
        return { status: 'conflict' };
      }
      if (op.op === 'delete') {
        assertNotReferenced(op);
      }
      const writes = decision === 'apply' ? applyOp(op, context) : [];
      const [record] = writes.map((write) => writeRecord(write.entity, write.id, write.record));
      return { status: 'applied', version: record?.version, sideEffectWrites: writes.slice(1) };
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      return { status: 'rejected', error: error.toJSON() };
    }
  }

  function getVisibleRecord(member, entity, id) {
    const record = getRecord(entity, id);
    return record ? projectRecord(entity, record, member) : null;
  }

  function pushOps(member, ops) {
    const results = [];
    const initialRevision = revision;
    const listDeletions = () =>
      [...rowsByKey.values()]
        .filter((row) => row.revision > initialRevision && row.record === null)
        .map(({ entity, id }) => ({ entity, id, deleted: true, record: null }));
    for (const op of ops) {
      const ownVersions = new Set(
        results
          .filter(
            (_result, index) =>
              ops[index].entityId === op.entityId && ops[index].entity === op.entity,
          )
          .map((result) => result.version),
      );
      const outcomeKey = `${member.id}/${op.id}`;
      const outcome = outcomesByKey.get(outcomeKey) ?? attemptOp(op, member, ownVersions);
      const record = getVisibleRecord(member, op.entity, op.entityId) ?? undefined;
      if (outcome.status === 'conflict') {
        return { results, deletions: listDeletions(), conflict: { id: op.id, record } };
      }
      outcomesByKey.set(outcomeKey, outcome);
      const { sideEffectWrites = [], ...result } = outcome;
      const sideEffects = sideEffectWrites.map(({ entity, id }) => {
        const sideEffect = getVisibleRecord(member, entity, id);
        return { entity, id, deleted: !sideEffect, record: sideEffect };
      });
      results.push({ id: op.id, ...result, record, sideEffects });
    }
    return { results, deletions: listDeletions() };
  }

  function pullChanges(member, since) {
    const cursor = `${member.role}.${revision}`;
    if (since === cursor) {
      return { cursor, hasMore: false, reset: false, changes: [] };
    }
    const [cursorRole, cursorRevision] = (since ?? `${member.role}.0`).split('.');
    const reset = member.role === 'sponsor' || cursorRole !== member.role;
    const changes = [...rowsByKey.values()]
      .filter((row) => reset || row.revision > Number(cursorRevision))
      .map(({ entity, id, record }) => ({
        entity,
        id,
        deleted: record === null,
        record: record && projectRecord(entity, record, member),
      }))
      .filter((change) => change.record || member.role !== 'sponsor');
    return { cursor, hasMore: false, reset, changes };
  }

  return { id: teamId, getRecord, listRecords, writeRecord, pushOps, pullChanges };
}
