import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectOpenImport } from '../../store/selectors/telemetryFiles';
import { joinParts } from '../../utils/format';
import { Notice } from '../common';
import { getStageBadge } from './importStatus';

function describeImport({ file, upload, result, error, stage, localFraction }) {
  const { label, icon, tone } = getStageBadge(stage);
  if (localFraction !== undefined) {
    const title = `Finding laps on this phone · ${Math.round(localFraction * 100)} %`;
    return { title, message: file.fileName, icon: 'sync-outline', tone: 'primary' };
  }
  if (stage === 'failed') {
    return { title: file.fileName, message: error, icon, tone };
  }
  const percent =
    stage === 'uploading' && upload && (100 * upload.receivedBytes) / upload.sizeBytes;
  const status = percent ? `${label} · ${Math.round(percent)} %` : label;
  // Above the laps that this phone has read, one line is enough.
  if (result.status === 'ready') {
    return { title: joinParts('Logger file', status), icon, tone };
  }
  return { title: status, message: file.fileName, icon, tone };
}

/** Tells of a logger file of the session that is on its way or has failed, and links to it. */
export function TelemetryStatus({ sessionId }) {
  const navigation = useNavigation();
  const fileImport = useSelector((state) => selectOpenImport(state, sessionId), shallowEqual);
  return fileImport ? (
    <Notice
      {...describeImport(fileImport)}
      onPress={() => navigation.navigate('TelemetryUpload', { sessionId })}
    />
  ) : null;
}
