import { useSelector } from 'react-redux';
import { MissingRecordScreen } from '../../components/common';
import { SessionMarkerEditor } from '../../components/media/SessionMarkerEditor';
import { VideoMarkerEditor } from '../../components/media/VideoMarkerEditor';
import { useRecord } from '../../hooks/useRecords';
import { selectMarkerVideo } from '../../store/selectors/media';

export function ClipMarkerScreen({ route }) {
  const { markerId, assetId, sessionId, inMs } = route.params ?? {};
  const marker = useRecord('clipMarker', markerId);
  const markerVideo = useSelector((state) => marker && selectMarkerVideo(state, marker));
  const asset = useRecord('mediaAsset', assetId ?? markerVideo?.id);
  const session = useRecord('session', sessionId ?? marker?.sessionId);

  if ((markerId && !marker) || (!asset && !session)) {
    return <MissingRecordScreen title="Clip" noun="clip" />;
  }
  return asset ? (
    <VideoMarkerEditor key={markerId} asset={asset} marker={marker} startMs={Number(inMs) || 0} />
  ) : (
    <SessionMarkerEditor key={markerId} session={session} marker={marker} />
  );
}
