import { DomainError } from '@outlap/domain/errors';
import { syncFailed, syncSlowed, syncSucceeded } from '../slices/syncSlice';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { createSessionThunk, ignoreClosedSession } from './sessionThunk';

const SLOW_SYNC_MS = 1500;

async function runSyncRound(scope) {
  const { dispatch, adapters } = scope;
  const markAsSlow = async () => dispatch(syncSlowed());
  const slowTimer = setTimeout(() => markAsSlow().catch(ignoreClosedSession), SLOW_SYNC_MS);
  try {
    await pushQueue(scope);
    await pullChanges(scope);
    dispatch(syncSucceeded(new Date(adapters.clock.now()).toISOString()));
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
