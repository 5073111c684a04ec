import { runAsMember } from '../teams/membership.js';
import * as queries from './queries.js';

/** Records an order for the operator to invoice, and applies its tier. No money is collected. */
export function purchaseTier(context, member, tier) {
  return runAsMember(context, member, 'team:own', async (transaction, owner) => {
    if (owner.tier !== tier) {
      await queries.insertOrder(transaction, tier);
    }
    return queries.updateTier(transaction, tier);
  });
}

export function restoreTier(context, member) {
  return runAsMember(context, member, 'team:own', async (transaction, owner) => {
    const order = await queries.selectLatestOrder(transaction);
    return queries.updateTier(transaction, order?.tier ?? owner.tier);
  });
}
