import { selectRecordsByIds } from '../sync/record-queries.js';
import { getAssetKeys, getOutputKeys } from './storage-keys.js';

// A player keeps reading one URL, so it must outlast a full race.
const URL_LIFETIME_SEC = 4 * 60 * 60;

function describeAssetUrls(context, teamId, { id, kind, source, hasProxy, outputId }) {
  const keys = getAssetKeys(teamId, id);
  const signKey = (key) => context.fileSigner.createSignedPath(key, URL_LIFETIME_SEC);
  const proxyUrl = hasProxy ? signKey(keys.getProxy(kind)) : null;
  const sourceThumbnailUrls = { video: source && signKey(keys.thumbnail), image: proxyUrl };
  const outputKeys = outputId && getOutputKeys(teamId, { id: outputId, assetId: id, kind });
  const outputThumbnailUrl = outputKeys && kind !== 'audio' ? signKey(outputKeys.thumbnail) : null;
  return {
    id,
    thumbnailUrl: outputThumbnailUrl ?? sourceThumbnailUrls[kind] ?? null,
    proxyUrl,
    outputId,
    outputUrl: outputKeys && signKey(outputKeys.file),
  };
}

/** IDs that the team does not have are left out. */
export async function listAssetUrls(context, { teamId }, assetIds) {
  const expiresAt = new Date(context.clock.now() + URL_LIFETIME_SEC * 1000).toISOString();
  const assets = await context.database.runInTeamScope(teamId, (transaction) =>
    selectRecordsByIds(transaction, 'mediaAsset', assetIds),
  );
  return { expiresAt, assets: assets.map((asset) => describeAssetUrls(context, teamId, asset)) };
}
