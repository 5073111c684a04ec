import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/selectors/sync';
import { loadLapTrace } from '../store/thunks/lapTraces';

const describeRequest = (lap) =>
  lap?.traceKey ? { telemetryFileId: lap.telemetryFileId, traceKey: lap.traceKey } : null;

/**
 * Returns `{ traces, isLoading, error, reload }`. `traces` has the order of `laps`, with undefined
 * for a missing lap, a lap without samples and a trace that has not loaded. A trace that failed
 * loads again when the connection returns.
 */
export function useLapTraces(laps) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState({ tracesByKey: {} });
  const requestsKey = JSON.stringify(laps.map(describeRequest));
  const requests = useMemo(() => JSON.parse(requestsKey), [requestsKey]);

  useEffect(() => {
    let isCurrent = true;
    const tracesByKey = {};
    let error;
    const loadTrace = (request) =>
      dispatch(loadLapTrace(request)).then(
        (trace) => (tracesByKey[request.traceKey] = trace),
        (cause) => (error = cause),
      );
    const promises = requests.filter(Boolean).map(loadTrace);
    if (promises.length > 0) {
      Promise.all(promises).then(() => isCurrent && setResult({ requests, tracesByKey, error }));
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, requests, isOnline, reloadCount]);

  const traces = useMemo(
    () => requests.map((request) => result.tracesByKey[request?.traceKey]),
    [requests, result],
  );
  const error = result.requests === requests ? result.error : undefined;
  return {
    traces,
    isLoading: !error && requests.some((request, index) => request && !traces[index]),
    error,
    reload() {
      setResult(({ tracesByKey }) => ({ tracesByKey }));
      setReloadCount((count) => count + 1);
    },
  };
}
