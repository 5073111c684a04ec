import { listSendableOps } from '../services/sync/opQueue';
import { selectTables } from './selectors/records';
import { selectQueue, selectUploads } from './selectors/sync';
import { syncFailed } from './slices/syncSlice';
import { ignoreClosedSession } from './thunks/sessionThunk';
import { syncNow } from './thunks/sync';
import { runUploads } from './thunks/uploads';

const POLL_INTERVAL_MS = 2000;
const MAX_BACKOFF_MS = 30_000;

/** Changes when there is new work for the server, but not when an attempt is only counted. */
function getWorkKey(state) {
  const ops = listSendableOps(selectQueue(state), selectTables(state));
  const uploads = selectUploads(state).filter(
    ({ status }) => !['paused', 'failed'].includes(status),
  );
  return [ops.length, ops.at(-1)?.id, ...uploads.map((upload) => upload.id)].join();
}

/**
 * Syncs at once, on reconnect, on foreground, after an edit, and on a timer that backs off while
 * the server is unreachable. Returns a function that stops it.
 */
export function startSyncScheduler(store, { network, appState }) {
  let timer;
  let failureCount = 0;
  let isStopped = false;
  let lastState = store.getState();

  async function runRound() {
    clearTimeout(timer);
    const isSuccess = await store.dispatch(syncNow()).catch(ignoreClosedSession);
    if (isStopped) {
      return;
    }
    failureCount = isSuccess ? 0 : failureCount + 1;
    if (isSuccess) {
      store.dispatch(runUploads()).catch(ignoreClosedSession);
    }
    clearTimeout(timer);
    if (appState.isActive()) {
      timer = setTimeout(runRound, Math.min(POLL_INTERVAL_MS * 2 ** failureCount, MAX_BACKOFF_MS));
    }
  }

  function handleStateChange() {
    const [previousState, state] = [lastState, store.getState()];
    lastState = state;
    const hasChanged =
      state.queue !== previousState.queue || state.uploads !== previousState.uploads;
    if (hasChanged && getWorkKey(state) !== getWorkKey(previousState)) {
      runRound();
    }
  }

  function handleNetworkChange(isConnected) {
    failureCount = 0;
    return isConnected ? runRound() : store.dispatch(syncFailed('offline'));
  }

  const unsubscribers = [
    store.subscribe(handleStateChange),
    network.addListener(handleNetworkChange),
    appState.addForegroundListener(runRound),
  ];
  runRound();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
