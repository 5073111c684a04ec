import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { usePlayback } from '../../hooks/usePlayback';
import { RADII } from '../../theme';
import { MediaThumbnail } from './MediaThumbnail';
import { getFrameAspectRatio, PlayButton, PlayerView } from './PlayerView';

const FRAME_STYLE = { overflow: 'hidden', borderRadius: RADII.card };

function StartedPlayer({ url, ...viewProps }) {
  const playback = usePlayback(url);
  useEffect(() => playback.play(), [playback]);
  return <PlayerView playback={playback} {...viewProps} />;
}

/**
 * Shows a photo, or plays a video or a recording. `url` is undefined while it is being fetched. The
 * decoder is created on the first tap, because phones have few and a list may show many players.
 */
export function MediaPlayer(props) {
  const { url, kind = 'video', posterUrl, posterCacheKey, durationSec, label, style } = props;
  // A recycled list row gets another URL, and must not start playing it.
  const [started, setStarted] = useState(null);
  const isImage = kind === 'image';

  if (started && !isImage && (started.url ?? url) === url) {
    return <StartedPlayer {...props} />;
  }
  return (
    <View
      style={[FRAME_STYLE, style]}
      {...(isImage && { accessible: true, role: 'img', 'aria-label': label })}
    >
      <MediaThumbnail
        url={(isImage && url) || posterUrl}
        cacheKey={isImage && url ? undefined : posterCacheKey}
        kind={kind}
        durationSec={durationSec}
        aspectRatio={getFrameAspectRatio(kind, props.aspectRatio)}
        contentFit="contain"
      >
        {!isImage && <PlayButton label={`Play ${label}`} onPress={() => setStarted({ url })} />}
      </MediaThumbnail>
    </View>
  );
}
