/**
 * @typedef {import('./api/schema').components['schemas']['Tier']} Tier
 * @typedef {object} Billing
 * @property {() => Promise<Tier>} getTier
 * @property {(tier: Tier) => Promise<Tier>} purchase
 * @property {() => Promise<Tier>} restore
 */

/** @returns {Billing} */
export function createBilling(api) {
  return {
    getTier: async () => (await api.get('/billing/tier')).tier,
    purchase: async (tier) => (await api.post('/billing/purchase', { tier })).tier,
    restore: async () => (await api.post('/billing/restore')).tier,
  };
}
