import { useSelector } from 'react-redux';
import { getMemberName } from '../../config/labels';
import { STAGE_BADGES } from '../../config/mediaLabels';
import { getErrorMessage } from '../../config/messages';
import { useRecord } from '../../hooks/useRecords';
import { getUploadProgress } from '../../services/media/assetStage';
import { selectAssetUploads } from '../../store/selectors/media';
import { formatBytes } from '../../utils/format';
import { describeProcessingProgress } from '../../utils/mediaFormat';
import { Button, Card, Column, IconCircle, ProgressBar, Row, Text } from '../common';

function describeUpload({ stage, uploads, actions }) {
  const { sentBytes, totalBytes, fraction } = getUploadProgress(uploads);
  const cancelButton = { label: 'Cancel upload', onPress: actions.confirmCancelUpload };
  const mainButton = {
    uploadFailed: { label: 'Try again', icon: 'refresh', onPress: actions.resumeUpload },
    paused: { label: 'Resume', icon: 'play', onPress: actions.resumeUpload },
  }[stage] ?? { label: 'Pause', icon: 'pause', onPress: actions.pauseUpload };
  const buttons = [cancelButton, { ...mainButton, variant: 'tinted' }];

  if (stage === 'uploadFailed') {
    return { message: getErrorMessage(uploads.find((upload) => upload.error).error), buttons };
  }
  const message =
    sentBytes > 0
      ? `${formatBytes(sentBytes)} of ${formatBytes(totalBytes)}`
      : `${formatBytes(totalBytes)}, saved on this phone`;
  return { message, fraction, buttons };
}

function describeProcessing({ stage, asset, author, actions }) {
  const createProcessButton = (label) => ({
    label,
    variant: 'tinted',
    onPress: actions.startProcessing,
  });
  const canProcess = asset.isUploaded || asset.clip;
  const descriptions = {
    offline: { message: 'Your request is saved on this phone.' },
    starting: { message: 'Sending your request to the server.' },
    awaitingFile: {
      message: `The file comes from the phone of ${getMemberName(author)}, while Outlap is open there.`,
    },
    processing: {
      message: describeProcessingProgress(asset.progress),
      fraction: asset.progress?.fraction ?? 0,
      buttons: [{ label: 'Stop processing', onPress: actions.stopProcessing }],
    },
    unprocessed: { message: 'Processing was stopped.', buttons: [createProcessButton('Process')] },
    failed: {
      message: asset.error,
      buttons: [
        !asset.outputId && { label: 'Delete', onPress: actions.confirmDelete },
        canProcess && createProcessButton('Try again'),
      ].filter(Boolean),
    },
  };
  return descriptions[stage];
}

/** What an asset that is not ready is doing, with the `actions` of useAssetActions that apply. */
export function AssetStageCard({ asset, stage, actions }) {
  const uploads = useSelector((state) => selectAssetUploads(state, asset.id));
  const author = useRecord('member', asset.createdBy);
  const { label, icon, tone } = STAGE_BADGES[stage];
  const describeStage = uploads.length > 0 ? describeUpload : describeProcessing;
  const { message, fraction, buttons } = describeStage({ stage, asset, uploads, author, actions });

  return (
    <Card stripe={tone === 'danger' ? tone : undefined}>
      <Row gap="md">
        <IconCircle name={icon} tone={tone} />
        <Column isFlexible>
          <Text variant="cardTitle" aria-live="polite">
            {label}
          </Text>
          <Text variant="secondary" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      {fraction !== undefined && <ProgressBar label={label} fraction={fraction} />}
      {buttons && (
        <Row>
          {buttons.map((button) => (
            <Button key={button.label} variant="secondary" isCompact isFlexible {...button} />
          ))}
        </Row>
      )}
    </Card>
  );
}
