import { DomainError } from '@outlap/domain/errors';
import { TIERS } from '@outlap/domain/tiers';

const TIMEOUT_MS = 1500;

/**
 * A Billing that never reaches the server. `behavior` is a tier to report, `refuse` or `timeout`.
 * It changes only what the Subscription screen shows: the server keeps enforcing its own tier.
 */
export function createFakeBilling(behavior) {
  let tier = TIERS.includes(behavior) ? behavior : 'free';

  async function submitOrder(orderedTier) {
    if (behavior === 'refuse') {
      throw new DomainError('purchase_refused', 'the fake Billing refuses every order');
    }
    if (behavior === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
      throw new DomainError('offline', `no response within ${TIMEOUT_MS} ms`);
    }
    tier = orderedTier;
    return tier;
  }

  return { getTier: async () => tier, purchase: submitOrder, restore: () => submitOrder(tier) };
}
