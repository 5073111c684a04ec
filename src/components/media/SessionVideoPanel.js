import { useNavigation, useRoute } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { useAddLoggerFiles } from '../../hooks/useAddLoggerFiles';
import { useAssetPlayback } from '../../hooks/useAssetPlayback';
import { useRecordsWhere } from '../../hooks/useRecords';
import { useScrollToPlayer } from '../../hooks/useScrollToPlayer';
import { listAlignableLaps } from '../../services/media/lapTimeline';
import { selectSessionBestLap, selectSessionLayout } from '../../store/selectors/analysis';
import { selectSessionLaps } from '../../store/selectors/laps';
import { selectSessionVideos } from '../../store/selectors/media';
import { ChipGroup, ListGroup, ListRow, Notice, ScrollBody, SectionLabel } from '../common';
import { AssetPlayer } from './AssetPlayer';
import { AssetStatus } from './AssetStatus';
import { ClipSection } from './ClipSection';
import { LapPlaybackCard } from './LapPlaybackCard';
import { NoSessionVideoCard } from './NoSessionVideoCard';

function SessionVideo({ asset, sessionId, clipProps, onUpload }) {
  const navigation = useNavigation();
  const assetPlayback = useAssetPlayback(asset);
  const layout = useSelector((state) => selectSessionLayout(state, sessionId));
  const [addLoggerFiles] = useAddLoggerFiles(sessionId);
  const hasLoggerFile = useRecordsWhere('telemetryFile', 'sessionId', sessionId).length > 0;
  const { markers, laps, bestLap } = clipProps;
  const isAligned = laps.some((lap) => lap.telemetryFileId === asset.alignment?.telemetryFileId);
  const openAlignment = () => navigation.navigate('VideoAlignment', { assetId: asset.id });

  return (
    <>
      <AssetPlayer assetPlayback={assetPlayback} markers={markers} />
      {asset.status !== 'ready' && <AssetStatus asset={asset} />}
      {isAligned && (
        <LapPlaybackCard
          assetPlayback={assetPlayback}
          laps={laps}
          layout={layout}
          bestLap={bestLap}
        />
      )}
      {!isAligned && listAlignableLaps(laps).length > 0 && (
        <Notice
          icon="flag-outline"
          title="Align this video with the laps"
          message="Mark one start-line crossing. Then laps and corners jump to their video."
          onPress={openAlignment}
        />
      )}
      {laps.length === 0 && !hasLoggerFile && (
        <Notice
          icon="analytics-outline"
          title="Add the logger file"
          message="With its laps, this video jumps to any lap or corner."
          onPress={addLoggerFiles}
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

/** The Video tab of Session Analysis. It is the screen's body, and shows the route's `assetId`. */
export function SessionVideoPanel({ sessionId }) {
  const navigation = useNavigation();
  const videos = useSelector((state) => selectSessionVideos(state, sessionId), shallowEqual);
  const markers = useRecordsWhere('clipMarker', 'sessionId', sessionId);
  const laps = useSelector((state) => selectSessionLaps(state, sessionId));
  const bestLap = useSelector((state) => selectSessionBestLap(state, sessionId));
  const selectedId = useRoute().params.assetId;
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
          onChange={(assetId) => navigation.setParams({ assetId })}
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
