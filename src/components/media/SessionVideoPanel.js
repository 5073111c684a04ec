import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useAssetPlayback } from '../../hooks/useAssetPlayback';
import { useRecordsWhere } from '../../hooks/useRecords';
import { useScrollToPlayer } from '../../hooks/useScrollToPlayer';
import { selectSessionBestLap, selectSessionLayout } from '../../store/selectors/analysis';
import { selectSessionLaps } from '../../store/selectors/laps';
import { ChipGroup, ListGroup, ListRow, Notice, ScrollBody, SectionLabel } from '../common';
import { AssetPlayer } from './AssetPlayer';
import { AssetStatus } from './AssetStatus';
import { ClipSection } from './ClipSection';
import { LapPlaybackCard } from './LapPlaybackCard';
import { NoSessionVideoCard } from './NoSessionVideoCard';

/** An aligned video comes first. Exported clips belong to the session too, but are not its footage. */
function listSessionVideos(assets) {
  return assets
    .filter((asset) => asset.kind === 'video' && !asset.clip)
    .sort(
      (a, b) =>
        Boolean(b.alignment) - Boolean(a.alignment) || a.createdAt.localeCompare(b.createdAt),
    );
}

function SessionVideo({ asset, sessionId, clipProps, onUpload }) {
  const navigation = useNavigation();
  const assetPlayback = useAssetPlayback(asset);
  const layout = useSelector((state) => selectSessionLayout(state, sessionId));
  const { laps, bestLap } = clipProps;
  const isAligned = laps.some((lap) => lap.telemetryFileId === asset.alignment?.telemetryFileId);
  const openAlignment = () => navigation.navigate('VideoAlignment', { assetId: asset.id });

  return (
    <>
      <AssetPlayer assetPlayback={assetPlayback} />
      {asset.status !== 'ready' && <AssetStatus asset={asset} />}
      {isAligned && (
        <LapPlaybackCard
          assetPlayback={assetPlayback}
          laps={laps}
          layout={layout}
          bestLap={bestLap}
        />
      )}
      {!isAligned && laps.length > 0 && (
        <Notice
          icon="flag-outline"
          title="Align this video with the laps"
          message="Mark one start-line crossing. Then laps and corners jump to their video."
          onPress={openAlignment}
        />
      )}
      <ClipSection assetPlayback={assetPlayback} {...clipProps} />
      <SectionLabel label="Video" icon="videocam-outline" />
      <ListGroup>
        <ListRow
          icon="film-outline"
          title={asset.name}
          onPress={() => navigation.navigate('MediaAsset', { assetId: asset.id })}
        />
        {isAligned && <ListRow icon="flag-outline" title="Align again" onPress={openAlignment} />}
        <ListRow icon="cloud-upload-outline" title="Upload another video" onPress={onUpload} />
      </ListGroup>
    </>
  );
}

/** The Video tab of Session Analysis. It is the screen's body. */
export function SessionVideoPanel({ sessionId }) {
  const navigation = useNavigation();
  const videos = listSessionVideos(useRecordsWhere('mediaAsset', 'sessionId', sessionId));
  const markers = useRecordsWhere('clipMarker', 'sessionId', sessionId);
  const laps = useSelector((state) => selectSessionLaps(state, sessionId));
  const bestLap = useSelector((state) => selectSessionBestLap(state, sessionId));
  const [selectedId, setSelectedId] = useState(null);
  const asset = videos.find(({ id }) => id === selectedId) ?? videos[0];
  const [scrollRef, scrollToPlayer] = useScrollToPlayer();
  const clipProps = { sessionId, markers, laps, bestLap, onPlay: scrollToPlayer };
  const openUpload = () => navigation.navigate('MediaUpload', { sessionId });

  return (
    <ScrollBody ref={scrollRef} isRefreshable>
      {videos.length > 1 && (
        <ChipGroup
          label="Video"
          options={videos.map(({ id, name }) => ({ value: id, label: name }))}
          value={asset.id}
          onChange={setSelectedId}
        />
      )}
      {asset ? (
        <SessionVideo
          key={asset.id}
          asset={asset}
          sessionId={sessionId}
          clipProps={clipProps}
          onUpload={openUpload}
        />
      ) : (
        <>
          <NoSessionVideoCard sessionId={sessionId} onUpload={openUpload} />
          <ClipSection {...clipProps} />
        </>
      )}
    </ScrollBody>
  );
}
