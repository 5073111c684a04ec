import { cancelUpload } from '../uploads/service.js';
import { selectExistingAsset, selectFiles } from './asset-queries.js';
import { reserveQuota } from './assets.js';
import { enqueueFileRemoval, startProcessing } from './processing.js';
import { getAssetKeys } from './storage-keys.js';

async function removeAssetFiles(context, transaction, assetId) {
  for (const file of await selectFiles(transaction, assetId)) {
    await cancelUpload(transaction, file.id);
  }
  const { directory } = getAssetKeys(transaction.teamId, assetId);
  await enqueueFileRemoval(context, transaction, [directory]);
}

/** Reserves the clip's share of its source. The real size replaces that once it is known. */
async function startClipExport(context, transaction, member, asset) {
  const { assetId, inMs, outMs } = asset.clip;
  const { sizeBytes, source } = await selectExistingAsset(transaction, assetId);
  const share = Math.min(1, (outMs - inMs) / (source?.durationMs ?? 1));
  await reserveQuota(transaction, member, asset, Math.ceil(sizeBytes * share));
  await startProcessing(context, transaction, asset);
}

export const syncHandlers = {
  mediaAsset: {
    async beforeWrite(context, transaction, { record, nextRecord }) {
      if (!nextRecord) {
        await removeAssetFiles(context, transaction, record.id);
      }
    },

    async afterWrite(context, transaction, { member, record, nextRecord }) {
      const hasOriginal = nextRecord?.isUploaded || nextRecord?.clip;
      if (hasOriginal && !record) {
        await startClipExport(context, transaction, member, nextRecord);
      } else if (hasOriginal && nextRecord.processRequestId !== record.processRequestId) {
        await startProcessing(context, transaction, nextRecord);
      }
    },
  },
};
