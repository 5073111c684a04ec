import { isValidLap } from '@outlap/domain/analysis';
import { decodeTrace, encodeTrace } from '@outlap/domain/telemetry';
import { isTransientError } from '../../services/api/httpClient';
import { fetchLapTrace } from '../../services/api/telemetry';
import { selectSessionEntries } from '../selectors/analysisEntries';
import { createSessionThunk } from './sessionThunk';

const MAX_DECODED_TRACE_COUNT = 40;
const RECENT_SESSION_MS = 4 * 24 * 60 * 60 * 1000;
// An endurance race has hundreds of laps. The slower ones load on demand.
const MAX_PREFETCHED_LAPS_PER_SESSION = 30;

const getBlobName = (traceKey) => `trace/${traceKey}`;

/** Stores a trace that this phone computed. Its key is the one that the server will give it. */
export async function storeLocalTrace({ blobs, adapters }, trace) {
  const encodedTrace = encodeTrace(trace);
  const bytes = new TextEncoder().encode(JSON.stringify(encodedTrace));
  const traceKey = await adapters.cipher.hashSha256(bytes);
  await blobs.writeBlob(getBlobName(traceKey), encodedTrace);
  return traceKey;
}

async function downloadTrace({ api, blobs }, lap) {
  const encodedTrace = await fetchLapTrace(api, lap);
  // With the phone's storage full, the trace can still be shown.
  await blobs.writeBlob(getBlobName(lap.traceKey), encodedTrace).catch(() => {});
  return encodedTrace;
}

async function readTrace(scope, lap) {
  const cachedTrace = await scope.blobs.readBlob(getBlobName(lap.traceKey));
  return decodeTrace(cachedTrace ?? (await downloadTrace(scope, lap)));
}

/** Resolves to the trace of a lap that has a `traceKey`, from memory, the cache or the server. */
export const loadLapTrace = createSessionThunk((scope, lap) => {
  const { traceKey } = lap;
  const promises = (scope.tasks.tracePromises ??= new Map());
  const promise = promises.get(traceKey) ?? readTrace(scope, lap);
  // A Map keeps insertion order, so its first key is the least recently used.
  promises.delete(traceKey);
  promises.set(traceKey, promise);
  if (promises.size > MAX_DECODED_TRACE_COUNT) {
    promises.delete(promises.keys().next().value);
  }
  promise.catch(() => promises.delete(traceKey));
  return promise;
});

/** Lists the laps of the last few days, and the best lap of earlier sessions at the same tracks. */
function listLapsToPrefetch(state, nowMs) {
  const sessions = selectSessionEntries(state)
    .filter(({ laps }) => laps.length > 0)
    .reverse()
    .map(({ session, laps }) => ({
      isRecent: nowMs - Date.parse(session.gridTime) < RECENT_SESSION_MS,
      laps: laps
        .filter((lap) => lap.traceKey && !lap.isLocal)
        .sort((a, b) => isValidLap(b) - isValidLap(a) || a.timeMs - b.timeMs),
    }));
  const recentLaps = sessions
    .filter(({ isRecent }) => isRecent)
    .flatMap(({ laps }) => laps.slice(0, MAX_PREFETCHED_LAPS_PER_SESSION));
  const layoutIds = new Set(recentLaps.map((lap) => lap.layoutId).filter(Boolean));
  const bestLaps = sessions.flatMap(({ laps }) => laps.slice(0, 1));
  return [...bestLaps.filter((lap) => layoutIds.has(lap.layoutId)), ...recentLaps];
}

async function prefetchTrace(scope, lap) {
  const checkedKeys = (scope.tasks.prefetchedTraceKeys ??= new Set());
  if (checkedKeys.has(lap.traceKey)) {
    return;
  }
  if (!(await scope.blobs.hasBlob(getBlobName(lap.traceKey)))) {
    // A lap that the server refuses must not hold up the others.
    await downloadTrace(scope, lap).catch(
      (error) => isTransientError(error) && Promise.reject(error),
    );
  }
  checkedKeys.add(lap.traceKey);
}

/** Caches the traces that the team is likely to open without coverage. It stops when offline. */
export const prefetchLapTraces = createSessionThunk((scope) => {
  const { tasks, getState, adapters } = scope;
  async function prefetchAll() {
    for (const lap of listLapsToPrefetch(getState(), adapters.clock.now())) {
      await prefetchTrace(scope, lap);
    }
  }
  // A failure only means that a trace loads later, on demand.
  tasks.tracePrefetch = Promise.resolve(tasks.tracePrefetch)
    .then(prefetchAll)
    .catch(() => {});
  return tasks.tracePrefetch;
});
