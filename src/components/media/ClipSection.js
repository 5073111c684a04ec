import { getMarkerSourceRange } from '@outlap/domain/media';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { markLap } from '../../store/thunks/mediaAssets';
import { formatLapTime } from '../../utils/format';
import { Button, Row, SectionLabel } from '../common';
import { ClipExportSheet } from './ClipExportSheet';
import { ClipMarkerList } from './ClipMarkerList';

/** Clip markers with the ways to add one. Without `assetPlayback`, the session has no video yet. */
export function ClipSection({ markers, sessionId, assetPlayback, laps, bestLap, onPlay }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useAdapters();
  const [exportedMarker, setExportedMarker] = useState(null);
  const asset = assetPlayback?.asset;

  function openNewMarker() {
    const params = asset ? { assetId: asset.id, inMs: assetPlayback.getSourceMs() } : { sessionId };
    navigation.navigate('ClipMarker', params);
  }

  function playRange(range) {
    assetPlayback.playSource(range);
    onPlay();
  }

  function openExport(marker) {
    assetPlayback.playback.pause();
    setExportedMarker(marker);
  }

  const [clipBestLap] = useAction(async () => {
    const marker = await dispatch(markLap(bestLap, `Best lap ${formatLapTime(bestLap.timeMs)}`));
    if (asset && getMarkerSourceRange(marker, asset)) {
      openExport(marker);
    } else {
      showToast('Best lap marked');
    }
  });

  return (
    <>
      <SectionLabel label="Clips" icon="bookmarks-outline" />
      <ClipMarkerList
        markers={markers}
        laps={laps}
        assetPlayback={assetPlayback}
        onPlay={playRange}
        onExport={openExport}
      />
      <Row align="stretch">
        <Button
          label="Mark a clip"
          icon="add"
          variant="tinted"
          isCompact
          isFlexible
          onPress={openNewMarker}
        />
        {bestLap && (
          <Button
            label="Clip the best lap"
            variant="tinted"
            isCompact
            isFlexible
            onPress={clipBestLap}
          />
        )}
      </Row>
      {asset && exportedMarker && (
        <ClipExportSheet
          asset={asset}
          marker={exportedMarker}
          onClose={() => setExportedMarker(null)}
        />
      )}
    </>
  );
}
