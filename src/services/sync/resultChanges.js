/**
 * Returns the record changes for the server's response to `ops`. They hold everything that the ops
 * showed while they were queued, because the next pull may not arrive.
 */
export function listResultChanges(ops, { results, deletions = [] }) {
  const opChanges = results.flatMap(({ status, record, sideEffects = [] }, index) => {
    const { entity, entityId: id } = ops[index];
    // A delete's result has no record, and neither has one whose record was deleted since.
    const hasChange = record || status === 'applied';
    return hasChange ? [{ entity, id, deleted: !record, record }, ...sideEffects] : [];
  });
  return [...opChanges, ...deletions];
}
