import { DomainError } from '@outlap/domain/errors';
import { LAST_SYNC_NAME } from '../selectors/sync';
import { syncFailed, syncSlowed, syncSucceeded } from '../slices/syncSlice';
import { saveLocalValue, selectLocalValue } from './localValues';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { createSessionThunk, ignoreClosedSession } from './sessionThunk';

const SLOW_SYNC_MS = 1500;

/** The cached time changes at most once a minute, so that polling writes almost nothing. */
async function recordSuccess({ dispatch, getState, adapters }) {
  const now = new Date(adapters.clock.now());
  dispatch(syncSucceeded(now.toISOString()));
  const cachedTime = Date.parse(selectLocalValue(getState(), LAST_SYNC_NAME));
  if (Math.floor(cachedTime / 60_000) !== Math.floor(now / 60_000)) {
    await dispatch(saveLocalValue(LAST_SYNC_NAME, now.toISOString()));
  }
}

async function runSyncRound(scope) {
  const { dispatch } = scope;
  const markAsSlow = async () => dispatch(syncSlowed());
  const slowTimer = setTimeout(() => markAsSlow().catch(ignoreClosedSession), SLOW_SYNC_MS);
  try {
    await scope.tasks.cacheLoad;
    await pushQueue(scope);
    await pullChanges(scope);
    await recordSuccess(scope);
    return true;
  } catch (error) {
    if (!(error instanceof DomainError)) {
      console.error(error);
    }
    dispatch(syncFailed(error.code ?? 'internal_error'));
    return false;
  } finally {
    clearTimeout(slowTimer);
  }
}

/**
 * Pushes the queue, pulls, and resolves to whether both succeeded. Rounds never overlap: calls made
 * during one share the next.
 */
export const syncNow = createSessionThunk((scope) => {
  const { tasks } = scope;
  tasks.nextSyncRound ??= Promise.resolve(tasks.syncRound).then(() => {
    tasks.nextSyncRound = undefined;
    tasks.syncRound = runSyncRound(scope).catch(ignoreClosedSession);
    return tasks.syncRound;
  });
  return tasks.nextSyncRound;
});

/** Runs `request(api, ...rest)` and then syncs, so that its effect is on screen when it resolves. */
export const callApiAndSync = createSessionThunk(async ({ api, dispatch }, request, ...rest) => {
  const result = await request(api, ...rest);
  await dispatch(syncNow());
  return result;
});
