import { StyleSheet, View } from 'react-native';
import { KIND_ICONS } from '../../config/mediaLabels';
import { useFileUrl } from '../../hooks/useFileUrl';
import { createUseStyles, RADII, SPACING } from '../../theme';
import { formatDuration } from '../../utils/format';
import { Icon, Text } from '../common';
import { RemoteImage } from './RemoteImage';

function MediaTag({ label }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text variant="caption" color="onAction">
        {label}
      </Text>
    </View>
  );
}

/**
 * A still picture, or the icon of `kind` while there is none. A `cacheKey` that names the content
 * keeps the picture available offline, after its signed `url` has changed.
 */
export function MediaThumbnail({
  url,
  cacheKey,
  kind = 'video',
  durationSec,
  tag = durationSec ? formatDuration(durationSec) : undefined,
  aspectRatio = 16 / 9,
  contentFit = 'cover',
  style,
  children,
}) {
  const styles = useStyles();
  const uri = useFileUrl(url);
  const isAudio = kind === 'audio';
  return (
    <View style={[styles.frame, isAudio && styles.audio, { aspectRatio }, style]}>
      <Icon name={KIND_ICONS[kind]} size={28} color={isAudio ? 'primary' : 'textMuted'} />
      {uri && (
        <RemoteImage
          source={{ uri, cacheKey }}
          recyclingKey={cacheKey ?? uri}
          contentFit={contentFit}
          style={[StyleSheet.absoluteFill, contentFit === 'contain' && styles.letterbox]}
        />
      )}
      {tag && <MediaTag label={tag} />}
      {children}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  audio: { backgroundColor: colors.primaryTint },
  letterbox: { backgroundColor: colors.mediaBackground },
  tag: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.small,
    backgroundColor: colors.mediaScrim,
  },
}));
