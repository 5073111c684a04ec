import { useMemo } from 'react';
import { useRecords } from './useRecords';

/** Returns the team's accounts by network. A network that is not linked has no entry. */
export function useSocialAccounts() {
  const accounts = useRecords('socialAccount');
  return useMemo(
    () => Object.fromEntries(accounts.map((account) => [account.network, account])),
    [accounts],
  );
}
