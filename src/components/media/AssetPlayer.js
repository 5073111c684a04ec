import { getMarkerSourceRange } from '@outlap/domain/media';
import { RADII } from '../../theme';
import { MediaPlayer } from './MediaPlayer';
import { MediaThumbnail } from './MediaThumbnail';
import { getFrameAspectRatio, PlayerView } from './PlayerView';

/** Shows the result of useAssetPlayback, with the ranges of `markers` on its timeline. */
export function AssetPlayer({ assetPlayback, markers = [], audioCover }) {
  const { asset, playback, url, urls, isAvailable, isResult, durationSec } = assetPlayback;
  const { kind, source } = asset;
  const aspectRatio = source?.height ? source.width / source.height : undefined;
  const viewProps = {
    kind,
    aspectRatio,
    label: asset.name,
    posterUrl: urls.thumbnailUrl,
    posterCacheKey: urls.thumbnailCacheKey,
  };

  if (!isAvailable) {
    return (
      <MediaThumbnail
        url={urls.thumbnailUrl}
        cacheKey={urls.thumbnailCacheKey}
        kind={kind}
        tag={asset.status === 'failed' ? 'No preview' : 'No preview yet'}
        aspectRatio={getFrameAspectRatio(kind, aspectRatio)}
        contentFit="contain"
        style={{ borderRadius: RADII.card }}
      />
    );
  }
  const markedRanges = markers
    .map((marker) => getMarkerSourceRange(marker, asset))
    .filter(Boolean)
    .map(assetPlayback.toPlayerRange);
  return kind === 'image' ? (
    <MediaPlayer url={url} {...viewProps} />
  ) : (
    <PlayerView
      playback={playback}
      durationSec={durationSec}
      markedRanges={markedRanges}
      audioCover={audioCover}
      hasPosterUntilPlay={isResult}
      onRetry={urls.reloadUrls}
      {...viewProps}
    />
  );
}
