/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SyncPage']>} */
export function fetchChanges(api, cursor) {
  return api.get('/sync', { params: { since: cursor ?? undefined } });
}

/** @returns {Promise<Schemas['SyncResults']>} */
export function sendOps(api, queuedOps) {
  const ops = queuedOps.map(({ id, entity, entityId, op, baseVersion, payload }) => ({
    id,
    entity,
    entityId,
    op,
    baseVersion,
    payload,
  }));
  return api.post('/sync/ops', { ops }, { acceptedStatus: 409 });
}
