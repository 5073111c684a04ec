import { getAssetUrls, getAudioLevels, getLogo } from '../../services/api/media';
import { ASSET_URLS_NAME, TEAM_LOGO_NAME } from '../selectors/media';
import { saveLocalValue, selectLocalValue } from './localValues';
import { createSessionThunk } from './sessionThunk';

const MAX_ASSETS_PER_REQUEST = 200;
// The latest URLs are kept across restarts, because they find thumbnails in the image cache offline.
const MAX_STORED_ASSET_COUNT = 200;

const FILE_TYPES = {
  video: { extension: 'mp4', mimeType: 'video/mp4' },
  image: { extension: 'jpg', mimeType: 'image/jpeg' },
  audio: { extension: 'm4a', mimeType: 'audio/mp4' },
};

/** Changes whenever the asset gains or replaces a file. */
export function getAssetContentKey({ outputId, hasProxy, source }) {
  return [outputId, hasProxy, Boolean(source)].join('/');
}

async function fetchAssetUrls({ api, dispatch, getState }, contentKeysById) {
  const assetIds = [...contentKeysById.keys()].slice(-MAX_ASSETS_PER_REQUEST);
  const { assets, expiresAt } = await getAssetUrls(api, assetIds);
  const olderEntries = Object.entries(selectLocalValue(getState(), ASSET_URLS_NAME) ?? {}).filter(
    ([id]) => !contentKeysById.has(id),
  );
  const newEntries = assets.map(({ id, ...urls }) => [
    id,
    { ...urls, expiresAt, contentKey: contentKeysById.get(id) },
  ]);
  const entries = [...olderEntries, ...newEntries].slice(-MAX_STORED_ASSET_COUNT);
  await dispatch(saveLocalValue(ASSET_URLS_NAME, Object.fromEntries(entries)));
}

/** Stores the signed URLs of an asset. Calls made while a request is running share the next one. */
export const refreshAssetUrls = createSessionThunk((scope, assetId, contentKey) => {
  const { tasks } = scope;
  if (!tasks.nextUrlBatch) {
    const contentKeysById = new Map();
    const promise = Promise.resolve(tasks.urlRequest).then(() => {
      tasks.nextUrlBatch = undefined;
      return fetchAssetUrls(scope, contentKeysById);
    });
    tasks.nextUrlBatch = { contentKeysById, promise };
    // The next batch only waits for this one. Its callers receive the failure.
    tasks.urlRequest = promise.catch(() => {});
  }
  tasks.nextUrlBatch.contentKeysById.set(assetId, contentKey);
  return tasks.nextUrlBatch.promise;
});

/** Opens the share sheet with the asset's latest result. */
export const shareAsset = createSessionThunk(async ({ api, adapters }, asset) => {
  const { assets } = await getAssetUrls(api, [asset.id]);
  const { extension, mimeType } = FILE_TYPES[asset.kind];
  await adapters.sharing.shareRemoteFile({
    url: adapters.apiUrl + assets[0].outputUrl,
    fileName: `${asset.name}.${extension}`,
    mimeType,
  });
});

/** Resolves to the level envelope of the original. It never changes, so it is cached. */
export const loadAudioLevels = createSessionThunk(async ({ api, blobs }, assetId) => {
  const blobName = `audioLevels/${assetId}`;
  const cachedLevelsDb = await blobs.readBlob(blobName);
  if (cachedLevelsDb) {
    return cachedLevelsDb;
  }
  const { levelsDb } = await getAudioLevels(api, assetId);
  await blobs.writeBlob(blobName, levelsDb);
  return levelsDb;
});

export const refreshTeamLogo = createSessionThunk(async ({ api, dispatch }) => {
  const { logoId, dataUrl } = await getLogo(api);
  await dispatch(saveLocalValue(TEAM_LOGO_NAME, { logoId, dataUrl }));
});
