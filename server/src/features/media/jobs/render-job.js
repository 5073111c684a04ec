import { selectRecord } from '../../sync/record-queries.js';
import { MediaError } from '../pipeline/media-error.js';
import { deleteRender, selectRender } from '../render-queries.js';
import { getAssetKeys } from '../storage-keys.js';
import { PURPOSES } from './purposes.js';
import { openWorkspace } from './workspace.js';

/** A clip is cut from another asset's original. */
export function getSourceAssetId({ purpose, request, assetId }) {
  return purpose === 'clip' ? request.assetId : assetId;
}

function loadRender({ database }, { teamId, renderId }) {
  return database.runInTeamScope(teamId, (transaction) => selectRender(transaction, renderId));
}

/** Removes what a job wrote for a render or an asset that has ended in the meantime. */
async function removeOrphanedFiles({ database, storage }, { teamId, assetId, renderId }) {
  const keys = getAssetKeys(teamId, assetId);
  const orphanedKey = await database.runInTeamSnapshot(teamId, async (transaction) => {
    if (!(await selectRecord(transaction, 'mediaAsset', assetId))) {
      return keys.directory;
    }
    return (await selectRender(transaction, renderId)) ? null : keys.getWorkspace(renderId);
  });
  if (orphanedKey) {
    await storage.remove(orphanedKey);
  }
}

function storeFailure({ database }, { teamId, renderId }, errorCode) {
  return database.runInTeamTransaction(teamId, async (transaction) => {
    const render = await deleteRender(transaction, renderId);
    if (render) {
      await PURPOSES[render.purpose].storeFailure?.(transaction, render, errorCode);
    }
  });
}

/** Ends a render whose job has used up its retries. */
export async function failRender(context, jobData) {
  await storeFailure(context, jobData, 'processing_failed');
  await removeOrphanedFiles(context, jobData);
}

async function handleStepError(context, jobData, error) {
  if (!(await loadRender(context, jobData))) {
    return;
  }
  const isDiskFull = ['ENOSPC', 'EDQUOT'].includes(error.code);
  if (!(error instanceof MediaError) && !isDiskFull) {
    throw error;
  }
  context.logger.warn({ err: error, renderId: jobData.renderId }, 'media render failed');
  await storeFailure(context, jobData, isDiskFull ? 'storage_full' : error.code);
}

/**
 * Returns the job that calls `runStep(context, render, { jobData, signal })` unless the render has
 * ended. A MediaError fails the render at once. Any other error leaves the job to be retried.
 */
export function createRenderJob(runStep) {
  return async (context, jobData, { signal }) => {
    const render = await loadRender(context, jobData);
    try {
      if (render) {
        const workspace = openWorkspace(context, render);
        await runStep(context, { ...render, workspace }, { jobData, signal });
      }
    } catch (error) {
      await handleStepError(context, jobData, error);
    }
    await removeOrphanedFiles(context, jobData);
  };
}
