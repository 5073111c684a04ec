import { useNavigation } from '@react-navigation/native';
import { getMemberName, getSessionName } from '../../config/labels';
import { useRecord } from '../../hooks/useRecords';
import { formatBytes, formatDateTime, joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { formatTimeRange } from '../../utils/timecode';
import { ListGroup, ListRow, SectionLabel } from '../common';

function describeLink({ event, session, car }) {
  if (session) {
    const title = joinParts(getSessionName(session), formatCarLabel(car));
    return { title, subtitle: event?.name };
  }
  return event
    ? { title: event.name, subtitle: 'Link to a session' }
    : { title: 'Link to a session' };
}

function describeOriginal({ source, isUploaded, sizeBytes, fileCount }) {
  return joinParts(
    source?.width && `${source.width} × ${source.height}`,
    isUploaded && formatBytes(sizeBytes),
    fileCount > 1 && `${fileCount} files joined`,
  );
}

export function AssetDetails({ asset, onLink }) {
  const navigation = useNavigation();
  const event = useRecord('event', asset.eventId);
  const session = useRecord('session', asset.sessionId);
  const car = useRecord('car', session?.carId);
  const alignedFile = useRecord('telemetryFile', asset.alignment?.telemetryFileId);
  const clipSource = useRecord('mediaAsset', asset.clip?.assetId);
  const author = useRecord('member', asset.createdBy);
  const originalSummary = describeOriginal(asset);

  const openSessionVideo = () =>
    navigation.navigate('SessionAnalysis', {
      sessionId: session.id,
      tab: 'video',
      assetId: asset.id,
    });

  return (
    <>
      <SectionLabel label="Details" icon="information-circle-outline" />
      <ListGroup>
        <ListRow icon="flag-outline" {...describeLink({ event, session, car })} onPress={onLink} />
        {session && asset.kind === 'video' && !asset.clip && (
          <ListRow
            icon="analytics-outline"
            title="Watch with laps"
            subtitle={alignedFile ? 'Aligned with the session’s data' : 'Not aligned yet'}
            onPress={openSessionVideo}
          />
        )}
        {clipSource && (
          <ListRow
            icon="film-outline"
            title={`Cut from ${clipSource.name}`}
            subtitle={formatTimeRange(asset.clip.inMs, asset.clip.outMs)}
            onPress={() => navigation.push('MediaAsset', { assetId: clipSource.id })}
          />
        )}
        {originalSummary !== '' && (
          <ListRow
            icon="document-outline"
            tone="neutral"
            title="Original"
            subtitle={originalSummary}
          />
        )}
        <ListRow
          icon="person-outline"
          tone="neutral"
          title={`Added by ${getMemberName(author)}`}
          subtitle={formatDateTime(asset.createdAt, event?.timezone)}
        />
      </ListGroup>
    </>
  );
}
