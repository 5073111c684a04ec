import { selectRecordsByIds } from '../sync/record-queries.js';
import { getAssetKeys, getOutputKeys } from './storage-keys.js';

// A player keeps reading one URL, so it must outlast a full race.
const URL_LIFETIME_SEC = 4 * 60 * 60;

/** Returns signed paths of an output `{ id, assetId, kind }`. The caller checks who may see it. */
export function getOutputUrls({ fileSigner }, teamId, output) {
  const keys = getOutputKeys(teamId, output);
  const signKey = (key) => fileSigner.createSignedPath(key, URL_LIFETIME_SEC);
  return {
    url: signKey(keys.file),
    thumbnailUrl: output.kind === 'audio' ? null : signKey(keys.thumbnail),
  };
}

function describeAssetUrls(context, teamId, { id, kind, source, hasProxy, outputId }) {
  const keys = getAssetKeys(teamId, id);
  const signKey = (key) => context.fileSigner.createSignedPath(key, URL_LIFETIME_SEC);
  const proxyUrl = hasProxy ? signKey(keys.getProxy(kind)) : null;
  const sourceThumbnailUrls = { video: source && signKey(keys.thumbnail), image: proxyUrl };
  const outputUrls =
    outputId && getOutputUrls(context, teamId, { id: outputId, assetId: id, kind });
  return {
    id,
    thumbnailUrl: outputUrls?.thumbnailUrl ?? sourceThumbnailUrls[kind] ?? null,
    proxyUrl,
    outputId,
    outputUrl: outputUrls?.url ?? null,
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
