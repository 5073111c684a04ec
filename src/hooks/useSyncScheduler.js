import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { startSyncScheduler } from '../store/syncScheduler';
import { useAdapters } from './useAdapters';

export function useSyncScheduler() {
  const store = useStore();
  const adapters = useAdapters();
  useEffect(() => startSyncScheduler(store, adapters), [store, adapters]);
}
