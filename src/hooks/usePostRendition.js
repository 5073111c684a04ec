import { useSelector } from 'react-redux';
import { fetchPostRenditions } from '../services/api/posts';
import { selectStoredThumbnailUrl, storeThumbnailUrl } from '../store/thunks/postThumbnails';
import { useApiQuery } from './useApiQuery';
import { useBackgroundRefresh } from './useBackgroundRefresh';

/**
 * Loads the file that `network` receives. The URLs are always those of `post.contentVersion`, so
 * that nobody approves one version while looking at another.
 */
export function usePostRendition(post, network) {
  const hasFiles = post.isMediaReady || Boolean(post.publishedAt);
  // The request ignores `contentVersion`, which only makes the query load again after an edit.
  const { data, error, reload } = useApiQuery(
    hasFiles ? fetchPostRenditions : null,
    post.id,
    post.contentVersion,
  );
  const isCurrent = data?.contentVersion === post.contentVersion;
  const rendition = isCurrent ? data.renditions.find((entry) => entry.network === network) : null;

  const thumbnailCacheKey = `post/${post.id}/${post.contentVersion}/${network}`;
  const storedUrl = useSelector((state) => selectStoredThumbnailUrl(state, thumbnailCacheKey));
  const shouldStoreUrl = Boolean(rendition) && !storedUrl;
  useBackgroundRefresh(
    shouldStoreUrl ? storeThumbnailUrl : null,
    thumbnailCacheKey,
    rendition?.thumbnailUrl,
  );

  return {
    url: rendition?.url,
    thumbnailUrl: rendition?.thumbnailUrl ?? (error && storedUrl),
    thumbnailCacheKey,
    isDeleted: isCurrent && !rendition,
    hasFailed: Boolean(error) && !rendition,
    reload,
  };
}
