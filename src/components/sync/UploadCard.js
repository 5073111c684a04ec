import { useDispatch, useSelector } from 'react-redux';
import { WAITING_FOR_CONNECTION } from '../../config/labels';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { UPLOAD_KINDS } from '../../services/uploads/uploadKinds';
import { selectIsOnline } from '../../store/selectors/sync';
import { cancelUpload, pauseUpload, resumeUpload } from '../../store/thunks/uploads';
import { formatBytes, joinParts } from '../../utils/format';
import { Card, Column, IconButton, Notice, ProgressBar, Row, Text } from '../common';

const STATUS_LABELS = {
  queued: 'Queued',
  uploading: 'Uploading',
  paused: 'Paused',
  failed: 'Failed',
};

const TOGGLE_BUTTONS = {
  queued: { icon: 'pause', label: 'Pause' },
  uploading: { icon: 'pause', label: 'Pause' },
  paused: { icon: 'play', label: 'Resume' },
  failed: { icon: 'refresh', label: 'Retry' },
};

export function UploadCard({ upload }) {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const isOnline = useSelector(selectIsOnline);
  const { id, status, fileName, sizeBytes, receivedBytes } = upload;
  const isStopped = status === 'paused' || status === 'failed';

  const [toggleUpload] = useAction(() => dispatch((isStopped ? resumeUpload : pauseUpload)(id)));
  const [requestCancellation] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Cancel this upload?',
      message: 'To upload the file later, you’ll have to pick it again.',
      confirmLabel: 'Cancel upload',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    return isConfirmed && dispatch(cancelUpload(id));
  });

  return (
    <Card stripe={status === 'failed' ? 'danger' : undefined}>
      <Row gap="xs">
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {fileName}
          </Text>
          <Text variant="secondary" color="textMuted">
            {joinParts(
              UPLOAD_KINDS[upload.kind].label,
              formatBytes(sizeBytes),
              isOnline || isStopped ? STATUS_LABELS[status] : WAITING_FOR_CONNECTION,
            )}
          </Text>
        </Column>
        <IconButton {...TOGGLE_BUTTONS[status]} color="primary" onPress={toggleUpload} />
        <IconButton
          icon="close"
          color="textMuted"
          label="Cancel upload"
          onPress={requestCancellation}
        />
      </Row>
      {status === 'failed' ? (
        <Notice tone="danger" message={getErrorMessage(upload.error)} />
      ) : (
        <ProgressBar label={fileName} fraction={receivedBytes / sizeBytes} />
      )}
    </Card>
  );
}
