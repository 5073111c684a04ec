import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/selectors/sync';

const RETRY_DELAY_MS = 10_000;

/**
 * Dispatches `refresh(...refreshArguments)` while online, again when the JSON arguments change, and
 * again after a failure. The screen shows cached data meanwhile. A null `refresh` does nothing.
 */
export function useBackgroundRefresh(refresh, ...refreshArguments) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const argumentsKey = JSON.stringify(refreshArguments);

  useEffect(() => {
    if (!refresh || !isOnline) {
      return undefined;
    }
    let isCurrent = true;
    let retryTimer;
    function runRefresh() {
      dispatch(refresh(...JSON.parse(argumentsKey))).catch(() => {
        retryTimer = isCurrent ? setTimeout(runRefresh, RETRY_DELAY_MS) : undefined;
      });
    }
    runRefresh();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [dispatch, refresh, argumentsKey, isOnline]);
}
