import { getEntity } from '@outlap/domain/entities';
import { listPostDependencies, transitionPost } from '@outlap/domain/posts';
import { insertRecord, selectRecord, updateRecord } from '../sync/record-queries.js';
import { syncHandlers } from './sync-handlers.js';

export const getCurrentTime = ({ clock }) => new Date(clock.now()).toISOString();

async function loadRecords(transaction, post) {
  const recordsByKey = new Map([[`post${post.id}`, post]]);
  for (const { entity, id } of listPostDependencies(post)) {
    recordsByKey.set(entity + id, await selectRecord(transaction, entity, id));
  }
  return (entity, id) => recordsByKey.get(entity + id);
}

/**
 * Runs one of the server's own commands through the state machine, and stores its writes as a sync
 * op would. `transaction` holds the team lock, and has read `post` under it.
 */
export async function runTransition(context, transaction, post, command) {
  const getRecord = await loadRecords(transaction, post);
  const writes = transitionPost(post, command, { now: getCurrentTime(context), getRecord });

  for (const { entity, id, values } of writes) {
    const record = getRecord(entity, id);
    const nextRecord = await (record ? updateRecord : insertRecord)(transaction, entity, {
      ...getEntity(entity).serverFields,
      ...record,
      ...values,
      id,
    });
    await syncHandlers[entity].afterWrite(context, transaction, { record, nextRecord });
  }
}
