import { useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFileUrl } from '../../hooks/useFileUrl';
import { usePlayback } from '../../hooks/usePlayback';
import { RADII } from '../../theme';
import { MediaThumbnail } from './MediaThumbnail';
import { getFrameAspectRatio, PlayButton, PlayerView } from './PlayerView';
import { RemoteImage } from './RemoteImage';

const FRAME_STYLE = { overflow: 'hidden', borderRadius: RADII.card };

/** It lies over the poster, which is cached and so still shows offline. */
function FullImage({ url }) {
  const uri = useFileUrl(url);
  return (
    uri && <RemoteImage source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />
  );
}

function StartedPlayer({ url, request, onTimeChange, ...viewProps }) {
  const playback = usePlayback(url);
  useEffect(() => playback.playRange({ startSec: request.startSec }), [playback, request]);
  useEffect(
    () => playback.subscribe(() => onTimeChange?.(playback.getState().timeSec)),
    [playback, onTimeChange],
  );
  return <PlayerView playback={playback} {...viewProps} />;
}

/**
 * Shows a photo, or plays a video or a recording. `url` is undefined while it is being fetched. The
 * decoder is created on the first tap, because phones have few and a list may show many players.
 * `ref.current.playFrom(timeSec)` jumps to a moment, and `onTimeChange(timeSec)` follows playback.
 */
export function MediaPlayer({ ref, ...props }) {
  const { url, kind = 'video', posterUrl, posterCacheKey, durationSec, label, style } = props;
  const [request, setRequest] = useState(null);
  const isImage = kind === 'image';
  // A recycled list row shows other content, which must not start playing.
  const contentName = posterCacheKey ?? label;
  const playFrom = (startSec) => setRequest({ contentName, startSec });
  useImperativeHandle(ref, () => ({ playFrom }));

  if (request && request.contentName === contentName && !isImage) {
    return <StartedPlayer request={request} {...props} />;
  }
  return (
    <View
      style={[FRAME_STYLE, style]}
      {...(isImage && { accessible: true, role: 'img', 'aria-label': label })}
    >
      <MediaThumbnail
        url={posterUrl}
        cacheKey={posterCacheKey}
        kind={kind}
        durationSec={durationSec}
        aspectRatio={getFrameAspectRatio(kind, props.aspectRatio)}
        contentFit="contain"
      >
        {isImage ? (
          <FullImage url={url} />
        ) : (
          <PlayButton label={`Play ${label}`} onPress={() => playFrom(0)} />
        )}
      </MediaThumbnail>
    </View>
  );
}
