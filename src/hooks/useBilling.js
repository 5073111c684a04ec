import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { callApiAndSync } from '../store/thunks/sync';
import { useAdapters } from './useAdapters';
import { useApiQuery } from './useApiQuery';
import { useTeam } from './useMember';

/** `tier` is the cached one until Billing answers. Both orders resolve to the resulting tier. */
export function useBilling() {
  const dispatch = useDispatch();
  const { createBilling } = useAdapters();
  const syncedTier = useTeam()?.tier;
  const fetchTier = useCallback((api) => createBilling(api).getTier(), [createBilling]);
  const { data, reload } = useApiQuery(fetchTier, syncedTier);

  // An order that timed out may still have been placed, so the tier is read again either way.
  const submitOrder = (sendOrder) =>
    dispatch(callApiAndSync((api) => sendOrder(createBilling(api)))).finally(reload);

  return {
    tier: data ?? syncedTier,
    purchaseTier: (tier) => submitOrder((billing) => billing.purchase(tier)),
    restoreTier: () => submitOrder((billing) => billing.restore()),
  };
}
