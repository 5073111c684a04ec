import { useSelector } from 'react-redux';
import { KIND_LABELS } from '../../config/mediaLabels';
import { useAssetUrls } from '../../hooks/useAssetUrls';
import { useQueuedFileUri } from '../../hooks/useQueuedFileUri';
import { selectAssetUploads } from '../../store/selectors/media';
import { formatDuration } from '../../utils/format';
import { MediaThumbnail } from './MediaThumbnail';

/** The thumbnail of an `asset`, which may be deleted. A null `tag` hides its duration or kind. */
export function AssetThumbnail({ asset, ...props }) {
  const { thumbnailUrl, thumbnailCacheKey } = useAssetUrls(asset);
  const [upload] = useSelector((state) => selectAssetUploads(state, asset?.id));
  const queuedUri = useQueuedFileUri(asset?.kind === 'image' ? upload : undefined);
  const url = thumbnailUrl ?? queuedUri;
  // Without a picture, the icon already names the kind.
  const kindTag = url && KIND_LABELS[asset?.kind];
  return (
    <MediaThumbnail
      url={url}
      cacheKey={thumbnailUrl ? thumbnailCacheKey : undefined}
      kind={asset?.kind}
      tag={asset?.durationSec ? formatDuration(asset.durationSec) : kindTag}
      {...props}
    />
  );
}
