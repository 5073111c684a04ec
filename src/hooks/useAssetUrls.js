import { useDispatch, useSelector } from 'react-redux';
import { ASSET_URLS_NAME } from '../store/selectors/media';
import { selectLocalValue } from '../store/thunks/localValues';
import { getAssetContentKey, refreshAssetUrls } from '../store/thunks/mediaFiles';
import { useAction } from './useAction';
import { useAdapters } from './useAdapters';
import { useBackgroundRefresh } from './useBackgroundRefresh';

/**
 * Returns `{ thumbnailUrl, thumbnailCacheKey, proxyUrl, outputUrl, reloadUrls }`. A URL is missing
 * until its file exists and has been signed. `asset` may be undefined.
 */
export function useAssetUrls(asset) {
  const dispatch = useDispatch();
  const { clock } = useAdapters();
  const contentKey = asset && getAssetContentKey(asset);
  const selectUrls = (state) => selectLocalValue(state, ASSET_URLS_NAME)?.[asset?.id];
  const urls = useSelector(selectUrls);
  const isExpired = useSelector((state) => Date.parse(selectUrls(state)?.expiresAt) <= clock.now());
  const isStale = Boolean(asset?.source) && (urls?.contentKey !== contentKey || isExpired);

  useBackgroundRefresh(isStale ? refreshAssetUrls : null, asset?.id, contentKey);
  const [reloadUrls] = useAction(() => dispatch(refreshAssetUrls(asset.id, contentKey)));

  return {
    thumbnailUrl: urls?.thumbnailUrl,
    thumbnailCacheKey: urls && `thumbnail/${asset.id}/${urls.outputId}`,
    proxyUrl: urls?.proxyUrl,
    outputUrl: urls?.outputId === asset?.outputId ? urls?.outputUrl : undefined,
    reloadUrls,
  };
}
