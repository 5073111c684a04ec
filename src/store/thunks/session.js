import { Mutex } from 'async-mutex';
import { createMemberApi } from '../../services/api/apiClient';
import { createBlobStore } from '../../services/cache/blobStore';
import {
  readCredentials,
  removeCredentials,
  writeCredentials,
} from '../../services/cache/credentials';
import { openEncryptedCache } from '../../services/cache/encryptedCache';
import {
  CACHE_DAMAGE_NAME,
  eraseMemberCache,
  loadMemberCache,
} from '../../services/cache/loadMemberCache';
import { createRecordPartitions } from '../../services/cache/recordPartitions';
import { applyRecordChanges } from '../../services/sync/recordTables';
import { selectTables } from '../selectors/records';
import { sessionClosed, sessionOpened, startFailed } from '../slices/authSlice';
import { localValueChanged } from '../slices/localSlice';
import { tablesStored } from '../slices/recordsSlice';
import { loadPreferences, savePreferences } from './preferences';
import { createSessionThunk, ignoreClosedSession } from './sessionThunk';

/**
 * Returns to Sign-in. Unless `shouldErase` is set, the member's cache and queue stay on the device
 * for their next sign-in. `reason` and `accountToken` go to the auth state.
 */
export function closeSession({ shouldErase, ...authState }) {
  return async (dispatch, _getState, services) => {
    const { session, adapters } = services;

    async function endSession() {
      await session.cache.close();
      if (shouldErase) {
        await eraseMemberCache(session.cache, adapters.files);
      }
      await removeCredentials(adapters.secureStore);
    }

    // The user's request and a background sync can both learn that the membership has ended.
    if (session) {
      services.session = undefined;
      services.closePromise = endSession();
    }
    try {
      await services.closePromise;
    } finally {
      dispatch(sessionClosed(authState));
    }
  };
}

function createSession(dispatch, services, credentials) {
  const { adapters, sendRequest, encryptedCache } = services;
  const cache = encryptedCache.openScope(credentials.member.id);
  const mutex = new Mutex();
  const isCurrent = () => services.session === session;

  const session = {
    cache,
    partitions: createRecordPartitions(),
    blobs: createBlobStore(cache, adapters.clock),
    // Serializes every read-modify-write of the records, the queue and the uploads.
    runExclusive: (callback) => mutex.runExclusive(callback),
    // The state of running background work.
    tasks: {},
    api: createMemberApi({
      sendRequest,
      credentials,
      onRefreshed: (tokens) => isCurrent() && writeCredentials(adapters.secureStore, tokens),
      onSignInEnded: ({ code }) =>
        isCurrent() &&
        dispatch(closeSession({ shouldErase: code === 'membership_ended', reason: code })),
    }),
  };
  return session;
}

/** Edits can be saved meanwhile. Sync waits, because it writes the partitions that this reads. */
const finishLoading = createSessionThunk(async (scope, loadHistory) => {
  const { dispatch, getState, partitions } = scope;
  const { entries, damage } = await loadHistory();
  const tables = applyRecordChanges(selectTables(getState()), partitions.loadEntries(entries));
  dispatch(tablesStored({ tables, cursor: damage ? null : undefined }));
  if (damage) {
    dispatch(localValueChanged({ name: CACHE_DAMAGE_NAME, value: damage }));
  }
});

function resumeSession(credentials) {
  return async (dispatch, _getState, services) => {
    const session = createSession(dispatch, services, credentials);
    const { recordEntries, contents, loadHistory } = await loadMemberCache(session.cache);
    const tables = applyRecordChanges({}, session.partitions.loadEntries(recordEntries));
    services.session = session;
    session.tasks.cacheLoad = dispatch(finishLoading(loadHistory));
    dispatch(sessionOpened({ member: credentials.member, tables, ...contents }));
    await session.tasks.cacheLoad.then(session.blobs.evictOldBlobs).catch(ignoreClosedSession);
  };
}

/** Signs this device in with the API's Credentials. A previous member's cache and queue stay. */
export function openSession(credentials) {
  return async (dispatch, _getState, services) => {
    const previousSession = services.session;
    services.session = undefined;
    await previousSession?.cache.close();
    await writeCredentials(services.adapters.secureStore, credentials);
    await dispatch(savePreferences({ lastMemberId: credentials.member.id }));
    await dispatch(resumeSession(credentials));
  };
}

/** Opens the cached data of the signed-in member. It needs no network and no valid token. */
export function startApp() {
  return async (dispatch, _getState, services) => {
    try {
      services.encryptedCache = await openEncryptedCache(services.adapters);
      services.deviceCache = services.encryptedCache.openScope('device');
      await dispatch(loadPreferences());
      const credentials = await readCredentials(services.adapters.secureStore);
      await dispatch(credentials ? resumeSession(credentials) : sessionClosed());
    } catch {
      // The keystore or the storage is unavailable. Nothing is erased, and the user can retry.
      services.session = undefined;
      dispatch(startFailed());
    }
  };
}
