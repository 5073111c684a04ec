import { compareSeason } from '@outlap/domain/analysis';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getSeasonComparison } from '../services/api/analysis';
import { selectIsOnline, selectQueue } from '../store/selectors/sync';
import { useApiQuery } from './useApiQuery';

/**
 * Compares `entries` (see selectSessionEntries) with the first of them. The phone's own result
 * shows at once and without coverage. The server has the last word on the tier: its refusal is
 * `tierError`.
 */
export function useSeasonComparison(layout, entries) {
  const canAskServer = useSelector(
    (state) => selectIsOnline(state) && selectQueue(state).length === 0,
  );
  const isUploaded = entries.every(({ laps }) => laps.every((lap) => !lap.isLocal));
  const { error } = useApiQuery(
    canAskServer && isUploaded ? getSeasonComparison : null,
    entries.map(({ session }) => session.id),
  );
  const results = useMemo(
    () =>
      compareSeason(
        layout,
        entries.map(({ session, laps }) => ({ sessionId: session.id, laps })),
      ),
    [layout, entries],
  );
  return { results, tierError: error?.code === 'tier_limit' ? error : null };
}
