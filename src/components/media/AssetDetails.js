import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { getMemberName, getSessionName } from '../../config/labels';
import { describeTrimOutcome } from '../../config/mediaLabels';
import { useRecord } from '../../hooks/useRecords';
import { selectWatermarkSettings } from '../../store/selectors/media';
import { formatBytes, formatDateTime, joinParts } from '../../utils/format';
import { ListGroup, ListRow, SectionLabel } from '../common';

function describeWatermark(output, hasTeamLogo) {
  if (output.hasWatermark) {
    return 'Added';
  }
  return hasTeamLogo ? 'Not added' : 'Not added, because the team has no logo yet';
}

/** What processing did to an uploaded asset, and the ways to change it. */
export function AssetResultRows({ asset, onReprocess }) {
  const navigation = useNavigation();
  const output = useRecord('mediaOutput', asset.outputId);
  const hasTeamLogo = useSelector((state) => selectWatermarkSettings(state).logoId !== null);

  return (
    <ListGroup>
      {asset.kind !== 'image' && (
        <ListRow
          icon="cut-outline"
          title="Trim silence"
          subtitle={output && describeTrimOutcome(output)}
          onPress={() => navigation.navigate('MediaTrim', { assetId: asset.id })}
        />
      )}
      {asset.kind !== 'audio' && output && (
        <ListRow
          icon="ribbon-outline"
          tone={output.hasWatermark ? 'primary' : 'neutral'}
          title="Team logo"
          subtitle={describeWatermark(output, hasTeamLogo)}
          onPress={onReprocess}
        />
      )}
    </ListGroup>
  );
}

export function AssetDetails({ asset, onLink }) {
  const navigation = useNavigation();
  const event = useRecord('event', asset.eventId);
  const session = useRecord('session', asset.sessionId);
  const author = useRecord('member', asset.createdBy);
  const { source, fileCount, sizeBytes } = asset;
  const originalSummary = joinParts(
    source?.width && `${source.width} × ${source.height}`,
    asset.isUploaded && formatBytes(sizeBytes),
    fileCount > 1 && `joined from ${fileCount} files`,
  );

  return (
    <>
      <SectionLabel label="Details" icon="information-circle-outline" />
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title={session ? getSessionName(session) : 'Link to a session'}
          subtitle={event?.name}
          onPress={onLink}
        />
        {session && asset.kind === 'video' && !asset.clip && (
          <ListRow
            icon="analytics-outline"
            title="Watch with laps"
            subtitle={asset.alignment ? 'Aligned with the session’s data' : 'Not aligned yet'}
            onPress={() =>
              navigation.navigate('SessionAnalysis', { sessionId: session.id, tab: 'video' })
            }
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
