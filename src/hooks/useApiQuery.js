import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/selectors/sync';
import { callApi } from '../store/thunks/sessionThunk';

/**
 * Loads data that is not synced, by calling `request(api, ...requestArguments)`. It loads again
 * when the JSON arguments change and when the connection returns. A null `request` loads nothing.
 * Returns `{ data, error, isLoading, reload }`.
 */
export function useApiQuery(request, ...requestArguments) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState({});
  const queryKey = JSON.stringify(requestArguments);

  useEffect(() => {
    let isCurrent = request !== null;
    const handleError = (error) =>
      setResult((previous) => ({
        ...(previous.queryKey === queryKey && previous),
        queryKey,
        error,
      }));
    if (isCurrent) {
      dispatch(callApi(request, ...JSON.parse(queryKey))).then(
        (data) => isCurrent && setResult({ queryKey, data }),
        (error) => isCurrent && handleError(error),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, request, queryKey, isOnline, reloadCount]);

  const { data, error } = request && result.queryKey === queryKey ? result : {};
  return {
    data,
    error,
    isLoading: request !== null && data === undefined && !error,
    reload: () => setReloadCount((count) => count + 1),
  };
}
