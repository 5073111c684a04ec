import { getNetworkOptions, getRenditionSpec, NETWORK_LABELS } from '@outlap/domain/networks';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePostRendition } from '../../hooks/usePostRendition';
import { useRecord } from '../../hooks/useRecords';
import { selectIsOnline } from '../../store/selectors/sync';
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

function getFrame(post, network) {
  if (!post.media || !network) {
    return { aspectRatio: 16 / 9 };
  }
  const options = getNetworkOptions(post.networkOptions, network);
  const { width, height, fit } = getRenditionSpec(network, post.media, options);
  return { aspectRatio: width / height, fit };
}

/** Centers a tall picture on a plain background, so that its own edges and bars can be told apart. */
function CenteredFrame({ aspectRatio, children }) {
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
    <CenteredFrame aspectRatio={aspectRatio}>
      <AssetThumbnail
        asset={asset}
        aspectRatio={aspectRatio}
        contentFit={fit === 'pad' ? 'contain' : 'cover'}
      />
    </CenteredFrame>
  );
}

function MediaNotice(noticeProps) {
  return (
    <View style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.md }}>
      <Notice tone="neutral" {...noticeProps} />
    </View>
  );
}

/** Plays the file that `network` receives. Other props go to the MediaPlayer. */
export function RenditionPlayer({ post, network, ...playerProps }) {
  const rendition = usePostRendition(post, network);
  const isOnline = useSelector(selectIsOnline);
  const { aspectRatio } = getFrame(post, network);
  const { kind, durationSec } = post.media;

  if (rendition.isDeleted) {
    return <MediaNotice icon="trash-outline" message="The team has deleted this media." />;
  }
  return (
    <>
      <View>
        <MediaPlayer
          url={rendition.url}
          posterUrl={rendition.thumbnailUrl}
          posterCacheKey={rendition.thumbnailCacheKey}
          kind={kind}
          durationSec={durationSec}
          aspectRatio={aspectRatio}
          label={`${post.title} for ${NETWORK_LABELS[network]}`}
          onRetry={rendition.reload}
          style={{ borderRadius: 0 }}
          {...playerProps}
        />
        <LetterboxMask kind={kind} aspectRatio={aspectRatio} />
      </View>
      {rendition.hasFailed && isOnline && (
        <MediaNotice
          icon="alert-circle-outline"
          message="The media couldn’t be loaded. Tap to try again."
          onPress={rendition.reload}
        />
      )}
      {rendition.hasFailed && !isOnline && (
        <MediaNotice
          icon="cloud-offline-outline"
          message={`The full ${kind === 'image' ? 'photo' : 'video'} loads when you are back online.`}
        />
      )}
    </>
  );
}

/** For sponsors, who have no asset records. Other props go to the MediaThumbnail. */
export function RenditionThumbnail({ post, ...thumbnailProps }) {
  const { thumbnailUrl, thumbnailCacheKey } = usePostRendition(post, post.networks[0]);
  return (
    <MediaThumbnail
      url={thumbnailUrl}
      cacheKey={thumbnailCacheKey}
      kind={post.media.kind}
      durationSec={post.media.durationSec}
      {...thumbnailProps}
    />
  );
}
