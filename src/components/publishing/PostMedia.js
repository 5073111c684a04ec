import { getNetworkOptions, getRenditionSpec, NETWORK_LABELS } from '@outlap/domain/networks';
import { View } from 'react-native';
import { usePostRenditions } from '../../hooks/usePosts';
import { useRecord } from '../../hooks/useRecords';
import { SPACING, useTheme } from '../../theme';
import { Notice } from '../common';
import { AssetThumbnail } from '../media/AssetThumbnail';
import { MediaPlayer } from '../media/MediaPlayer';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { getFrameAspectRatio } from '../media/PlayerView';

const MAX_FRAME_HEIGHT = 320;
const MASK_STYLE = {
  position: 'absolute',
  top: 0,
  width: '100%',
  flexDirection: 'row',
  pointerEvents: 'none',
};

const getCacheKey = (post, network) => `post/${post.id}/${post.contentVersion}/${network}`;

function getFrame(post, network) {
  if (!post.media || !network) {
    return { aspectRatio: 16 / 9 };
  }
  const options = getNetworkOptions(post.networkOptions, network);
  const { width, height, fit } = getRenditionSpec(network, post.media, options);
  return { aspectRatio: width / height, fit };
}

/** Centers a tall picture on a plain ground, so that its own edges and bars can be told apart. */
function Stage({ aspectRatio, children }) {
  const { colors } = useTheme();
  const maxWidth = aspectRatio > 1 ? undefined : MAX_FRAME_HEIGHT * aspectRatio;
  return (
    <View style={{ alignItems: 'center', backgroundColor: colors.fill }}>
      <View style={{ width: '100%', maxWidth }}>{children}</View>
    </View>
  );
}

/** Covers the black sides that the player adds, which would pass for bars of the file itself. */
function LetterboxMask({ kind, aspectRatio }) {
  const { colors } = useTheme();
  const frameAspectRatio = getFrameAspectRatio(kind, aspectRatio);
  const sideStyle = { flex: 1, backgroundColor: colors.fill };
  return (
    frameAspectRatio > aspectRatio && (
      <View style={[MASK_STYLE, { aspectRatio: frameAspectRatio }]}>
        <View style={sideStyle} />
        <View style={{ width: `${(100 * aspectRatio) / frameAspectRatio}%` }} />
        <View style={sideStyle} />
      </View>
    )
  );
}

/** A still of the asset in the framing of `network`, for a post whose files are not made yet. */
export function FramingPreview({ post, network }) {
  const asset = useRecord('mediaAsset', post.mediaAssetId);
  const { aspectRatio, fit } = getFrame(post, network);
  return (
    <Stage aspectRatio={aspectRatio}>
      <AssetThumbnail
        asset={asset}
        aspectRatio={aspectRatio}
        contentFit={fit === 'pad' ? 'contain' : 'cover'}
      />
    </Stage>
  );
}

/** Plays the very file that `network` receives. Other props go to the MediaPlayer. */
export function RenditionPlayer({ post, network, ...playerProps }) {
  const { renditions, error, reload } = usePostRenditions(post);
  const rendition = renditions?.find((entry) => entry.network === network);
  const { aspectRatio } = getFrame(post, network);

  if (renditions && !rendition) {
    return (
      <View style={{ padding: SPACING.md, paddingBottom: 0 }}>
        <Notice tone="neutral" icon="trash-outline" message="The team has deleted this media." />
      </View>
    );
  }
  return (
    <>
      <View>
        <MediaPlayer
          url={rendition?.url}
          posterUrl={rendition?.thumbnailUrl}
          posterCacheKey={getCacheKey(post, network)}
          kind={post.media.kind}
          durationSec={post.media.durationSec}
          aspectRatio={aspectRatio}
          label={`${post.title} for ${NETWORK_LABELS[network]}`}
          onRetry={reload}
          style={{ borderRadius: 0 }}
          {...playerProps}
        />
        <LetterboxMask kind={post.media.kind} aspectRatio={aspectRatio} />
      </View>
      {error && !rendition && (
        <View style={{ padding: SPACING.md, paddingBottom: 0 }}>
          <Notice
            tone="neutral"
            icon="cloud-offline-outline"
            message="The media couldn’t be loaded. Check your connection, then tap to try again."
            onPress={reload}
          />
        </View>
      )}
    </>
  );
}

/** For sponsors, who have no asset records. Other props go to the MediaThumbnail. */
export function RenditionThumbnail({ post, ...thumbnailProps }) {
  const [rendition] = usePostRenditions(post).renditions ?? [];
  return (
    <MediaThumbnail
      url={rendition?.thumbnailUrl}
      cacheKey={getCacheKey(post, post.networks[0])}
      kind={post.media.kind}
      durationSec={post.media.durationSec}
      {...thumbnailProps}
    />
  );
}
