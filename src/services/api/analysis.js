/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * The first of `sessionIds` is the reference.
 * @returns {Promise<Schemas['SeasonComparison']>}
 */
export function getSeasonComparison(api, sessionIds) {
  return api.post('/analyses/season-comparison', { sessionIds });
}

/** @returns {Promise<void>} */
export function retrySummary(api, sessionId) {
  return api.post(`/analyses/${sessionId}/retry`);
}
