import { useNavigation } from '@react-navigation/native';
import { isTimedLap } from '@outlap/domain/analysis';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { DIALECT_LABELS } from '../../config/loggerFormats';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { selectFileLaps, selectSessionLaps } from '../../store/selectors/laps';
import { selectFileImport } from '../../store/selectors/telemetryFiles';
import { removeTelemetryFile, retryParse } from '../../store/thunks/telemetryFiles';
import { pauseUpload, resumeUpload } from '../../store/thunks/uploads';
import { formatBytes, formatCount, formatDateTime, joinParts } from '../../utils/format';
import { Badge, Button, Card, Column, Divider, IconButton, Notice, Row, Text } from '../common';
import { ImportProgress } from './ImportProgress';
import { describeDateMismatch, describeImportNotice, getStageBadge } from './importStatus';
import { LapSummary } from './LapSummary';

const MIN_SHOWN_BYTES = 1000;
const REMOVE_BUTTON_STYLE = { marginTop: -10, marginRight: -10 };

function describeRemoval(file, laps) {
  const isDivided = new Set(laps.map((lap) => lap.sessionId)).size > 1;
  const lapText = `${formatCount(laps.length, 'lap')}${isDivided ? ', those in other runs too,' : ''}`;
  return {
    title: 'Remove this file?',
    message:
      laps.length > 0
        ? `${file.fileName} and its ${lapText} will be deleted for the whole team.`
        : `${file.fileName} will be deleted for the whole team.`,
    confirmLabel: 'Remove file',
    isDestructive: true,
  };
}

/** Returns `{ label, icon, thunk }` for the step that the user can take on the transfer, or null. */
function chooseTransferAction({ file, upload, stage }, hasSessionLaps) {
  // A duplicate is only worth parsing again once its original is gone.
  if (file.status === 'failed' && !(stage === 'duplicate' && hasSessionLaps)) {
    return { label: 'Retry', icon: 'refresh', thunk: retryParse(file.id) };
  }
  if (stage === 'paused' || stage === 'uploadFailed') {
    const [label, icon] = stage === 'paused' ? ['Resume', 'play'] : ['Retry', 'refresh'];
    return { label, icon, thunk: resumeUpload(upload.id) };
  }
  return upload && stage === 'uploading'
    ? { label: 'Pause', icon: 'pause', thunk: pauseUpload(upload.id) }
    : null;
}

export function TelemetryFileCard({ fileId, sessionId, event }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const fileImport = useSelector((state) => selectFileImport(state, fileId), shallowEqual);
  const laps = useSelector((state) => selectFileLaps(state, fileId));
  const sessionLaps = useSelector((state) => selectSessionLaps(state, sessionId));
  const [runThunk, isRunning] = useAction((thunk) => dispatch(thunk));
  const [removeFile] = useAction(async () => {
    if (await askConfirmation(describeRemoval(fileImport.file, laps))) {
      await dispatch(removeTelemetryFile(fileId));
    }
  });
  if (!fileImport) {
    return null;
  }

  const { file, result, stage } = fileImport;
  const badge = getStageBadge(stage);
  const timedLaps = laps.filter(isTimedLap);
  const ownLaps = sessionLaps.filter((lap) => lap.telemetryFileId === fileId && isTimedLap(lap));
  const notice =
    describeImportNotice(fileImport, timedLaps.length > 0) ?? describeDateMismatch(result, event);
  const action = chooseTransferAction(fileImport, sessionLaps.length > 0);
  const isDivisible = laps.length > 1;
  const isSettled = ['ready', 'failed', 'duplicate'].includes(stage);

  return (
    <Card stripe={badge.tone} style={{ gap: 12 }}>
      <Row align="flex-start">
        <Column isFlexible gap="xs">
          <Text variant="cardTitle" numberOfLines={2} ellipsizeMode="middle">
            {file.fileName}
          </Text>
          <Text variant="secondary" color="textMuted">
            {joinParts(
              DIALECT_LABELS[result.dialect],
              formatBytes(Math.max(MIN_SHOWN_BYTES, file.sizeBytes)),
              result.startedAt && formatDateTime(result.startedAt, event?.timezone),
            )}
          </Text>
        </Column>
        <IconButton
          label={`Remove ${file.fileName}`}
          icon="trash-outline"
          color="textMuted"
          size={20}
          style={REMOVE_BUTTON_STYLE}
          onPress={removeFile}
        />
      </Row>
      {timedLaps.length > 0 && (
        <LapSummary
          result={result}
          timedLaps={ownLaps}
          otherLapCount={timedLaps.length - ownLaps.length}
        />
      )}
      {notice && <Notice {...notice} />}
      {!isSettled && <ImportProgress fileImport={fileImport} />}
      <Divider />
      <Row justify="space-between" isWrapping>
        <Badge {...badge} />
        <Row>
          {action && isDivisible && (
            <IconButton
              label={action.label}
              icon={action.icon}
              onPress={() => runThunk(action.thunk)}
            />
          )}
          {action && !isDivisible && (
            <Button
              isCompact
              variant="secondary"
              label={action.label}
              icon={action.icon}
              isLoading={isRunning}
              onPress={() => runThunk(action.thunk)}
            />
          )}
          {isDivisible && (
            <Button
              isCompact
              variant="secondary"
              label="Divide laps"
              icon="git-branch-outline"
              onPress={() => navigation.navigate('TelemetryLaps', { fileId })}
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}
