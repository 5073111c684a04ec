// Starts and stops an asset's renders. Each function runs under the team lock.
import { randomUUID } from 'node:crypto';
import { MEDIA_FAILURE_MESSAGES } from '@outlap/domain/media';
import { updateAsset } from './asset-queries.js';
import { QUEUE_NAMES } from './queue-names.js';
import * as queries from './render-queries.js';
import { getAssetKeys } from './storage-keys.js';

export const NO_FAILURE = { errorCode: null, error: null };

export function describeFailure(errorCode) {
  return { errorCode, error: MEDIA_FAILURE_MESSAGES[errorCode] };
}

/** Removes the files once `transaction` has committed. */
export function enqueueFileRemoval({ jobQueue }, transaction, storageKeys) {
  return jobQueue.enqueue(transaction, QUEUE_NAMES.removeFiles, { storageKeys });
}

/** The render's ID also becomes the ID of what it makes. */
export async function startRender({ jobQueue }, transaction, render) {
  const { id = randomUUID(), assetId, purpose, request = {} } = render;
  await queries.insertRender(transaction, { id, assetId, purpose, request });
  const jobData = { teamId: transaction.teamId, assetId, renderId: id };
  await jobQueue.enqueue(transaction, QUEUE_NAMES.planRender, jobData);
}

export async function startMissingProxy(context, transaction, asset) {
  const isMissing =
    asset.source &&
    !asset.hasProxy &&
    !(await queries.selectRenderByPurpose(transaction, asset.id, 'proxy'));
  if (isMissing) {
    await startRender(context, transaction, { assetId: asset.id, purpose: 'proxy' });
  }
}

/** Running tasks notice within a progress interval that their render is gone, and stop. */
export async function cancelRenders(context, transaction, assetId) {
  const renders = await queries.deleteRendersByPurpose(transaction, assetId, ['output', 'clip']);
  if (renders.length > 0) {
    const { getWorkspace } = getAssetKeys(transaction.teamId, assetId);
    const workspaceKeys = renders.map((render) => getWorkspace(render.id));
    await enqueueFileRemoval(context, transaction, workspaceKeys);
  }
}

/** Processes the asset from its original with its present options, in place of any earlier run. */
export async function startProcessing(context, transaction, asset) {
  const { watermark, trimSilence, split, silenceThresholdDb, minSilenceMs, keptSilenceTimesMs } =
    asset;
  await cancelRenders(context, transaction, asset.id);
  await startRender(context, transaction, {
    assetId: asset.id,
    ...(asset.isUploaded
      ? {
          purpose: 'output',
          request: {
            watermark,
            trimSilence,
            split,
            silenceThresholdDb,
            minSilenceMs,
            keptSilenceTimesMs,
          },
        }
      : { purpose: 'clip', request: asset.clip }),
  });
  await startMissingProxy(context, transaction, asset);
  return updateAsset(transaction, asset.id, {
    status: 'processing',
    progress: null,
    ...NO_FAILURE,
  });
}
