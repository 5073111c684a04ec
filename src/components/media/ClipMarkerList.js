import { getMarkerSourceRange } from '@outlap/domain/media';
import { useNavigation } from '@react-navigation/native';
import { getMarkerName } from '../../config/mediaLabels';
import { findLapAt } from '../../services/media/lapTimeline';
import { SPACING } from '../../theme';
import { joinParts } from '../../utils/format';
import { formatTimeRange } from '../../utils/timecode';
import {
  Button,
  Icon,
  IconButton,
  ListGroup,
  RecordSyncBadge,
  Row,
  Text,
  Touchable,
} from '../common';

/** Says why a marker has no range in `asset`. */
function describeMissingRange(marker, asset) {
  if (!asset) {
    return 'no video yet';
  }
  if (marker.mediaAssetId && marker.mediaAssetId !== asset.id) {
    return 'in another video';
  }
  return marker.telemetryFileId && !asset.alignment ? 'video not aligned' : 'not in this video';
}

function describeMarkerWithoutRange(marker, { asset, laps }) {
  const lap = findLapAt(laps, marker.telemetryFileId, marker.inMs);
  const originMs = Math.round(lap?.startMs ?? 0);
  return joinParts(
    lap && `Lap ${lap.number}`,
    formatTimeRange(marker.inMs - originMs, marker.outMs - originMs),
    describeMissingRange(marker, asset),
  );
}

function MarkerRow({ marker, range, laps, assetPlayback, onPlay, onExport }) {
  const navigation = useNavigation();
  const asset = assetPlayback?.asset;
  const name = getMarkerName(marker);
  const editParams = { markerId: marker.id, ...(range && { assetId: asset.id }) };

  return (
    <Row gap={null} style={{ marginLeft: -SPACING.md }}>
      {range ? (
        <IconButton
          label={`Play ${name}`}
          icon="play-circle-outline"
          size={26}
          color="primary"
          disabled={!assetPlayback.isAvailable}
          onPress={() => onPlay(range)}
        />
      ) : (
        <Icon name="bookmark-outline" color="textMuted" style={{ padding: SPACING.md }} />
      )}
      <Touchable
        label={`Edit ${name}`}
        onPress={() => navigation.navigate('ClipMarker', editParams)}
        style={{ flex: 1, paddingVertical: 10, paddingRight: SPACING.sm }}
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Row isWrapping style={{ rowGap: 2 }}>
          <Text variant="secondary" color="textMuted">
            {range
              ? formatTimeRange(range.inMs, range.outMs)
              : describeMarkerWithoutRange(marker, { asset, laps })}
          </Text>
          <RecordSyncBadge entity="clipMarker" id={marker.id} />
        </Row>
      </Touchable>
      {range && (
        <Button
          label="Export"
          accessibilityLabel={`Export ${name}`}
          variant="link"
          isCompact
          onPress={() => onExport(marker)}
        />
      )}
    </Row>
  );
}

/** Lists `markers` in time order. Those in the video of `assetPlayback` can be played and exported. */
export function ClipMarkerList({ markers, laps = [], assetPlayback, onPlay, onExport }) {
  const rows = markers
    .map((marker) => ({
      marker,
      range: assetPlayback && getMarkerSourceRange(marker, assetPlayback.asset),
    }))
    .sort((a, b) => (a.range ?? a.marker).inMs - (b.range ?? b.marker).inMs);

  if (rows.length === 0) {
    return (
      <Text variant="secondary" color="textMuted">
        Mark a moment to find it again, or to export it as a short video for a post.
      </Text>
    );
  }
  return (
    <ListGroup>
      {rows.map((row) => (
        <MarkerRow
          key={row.marker.id}
          laps={laps}
          assetPlayback={assetPlayback}
          onPlay={onPlay}
          onExport={onExport}
          {...row}
        />
      ))}
    </ListGroup>
  );
}
