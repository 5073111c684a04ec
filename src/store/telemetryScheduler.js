import { selectHasRecords, selectRecords, selectRecordsWhere } from './selectors/records';
import { selectIsOnline } from './selectors/sync';
import { selectTelemetryUploads } from './selectors/telemetryFiles';
import { prefetchLapTraces } from './thunks/lapTraces';
import {
  listReplacedResults,
  readQueuedFiles,
  releaseReplacedResults,
  UPLOAD_GRACE_MS,
} from './thunks/localTelemetry';
import { syncNow } from './thunks/sync';

// A parse usually ends well within the regular sync interval, so its result is fetched sooner.
const PARSE_POLL_INTERVAL_MS = 200;
const MAX_PARSE_POLL_COUNT = 25;
// The margin covers a timer that fires a moment before the clock agrees.
const GRACE_TIMER_MS = UPLOAD_GRACE_MS + 50;

const joinIds = (records) => records.map((record) => record.id).join();

const getOwnParsingKey = (state) =>
  joinIds(
    selectRecordsWhere(state, 'telemetryFile', 'status', 'parsing').filter(
      (file) => file.memberId === state.auth.member?.id,
    ),
  );

/**
 * Runs the phone's background work on telemetry: reading queued files, adopting the server's
 * results and caching recent traces. Returns a function that stops it.
 */
export function startTelemetryScheduler(store) {
  const timers = new Set();

  // Each task repeats on the next change or start, so a failure needs no handling of its own.
  const runTask = (createThunk) => store.dispatch(createThunk()).catch(() => {});

  function startTimer(callback, delayMs) {
    const timer = setTimeout(() => {
      timers.delete(timer);
      callback();
    }, delayMs);
    timers.add(timer);
  }

  function readFiles() {
    runTask(readQueuedFiles);
    startTimer(() => runTask(readQueuedFiles), GRACE_TIMER_MS);
  }

  function pollParse(parsingKey, remainingCount = MAX_PARSE_POLL_COUNT) {
    startTimer(() => {
      const state = store.getState();
      if (remainingCount > 0 && selectIsOnline(state) && getOwnParsingKey(state) === parsingKey) {
        runTask(syncNow);
        pollParse(parsingKey, remainingCount - 1);
      }
    }, PARSE_POLL_INTERVAL_MS);
  }

  // Each `run` is called when its key changes to a truthy value.
  const watchers = [
    {
      getKey(state) {
        const uploadIds = joinIds(selectTelemetryUploads(state));
        return uploadIds && `${uploadIds}:${selectIsOnline(state)}`;
      },
      run: readFiles,
    },
    {
      getKey: (state) => selectHasRecords(state) && joinIds(listReplacedResults(state)),
      run: () => runTask(releaseReplacedResults),
    },
    { getKey: getOwnParsingKey, run: pollParse },
    {
      getKey: (state) => selectIsOnline(state) && selectRecords(state, 'lap'),
      run: () => runTask(prefetchLapTraces),
    },
  ];
  const lastKeys = [];

  function handleStateChange() {
    watchers.forEach(({ getKey, run }, index) => {
      const key = getKey(store.getState());
      const hasChanged = key !== lastKeys[index];
      lastKeys[index] = key;
      if (hasChanged && key) {
        run(key);
      }
    });
  }

  const unsubscribe = store.subscribe(handleStateChange);
  handleStateChange();
  return () => {
    unsubscribe();
    timers.forEach((timer) => clearTimeout(timer));
  };
}
