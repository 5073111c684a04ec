import { sumDurationsMs } from '@outlap/domain/media';
import { formatCutDuration } from '../utils/mediaFormat';
import { WAITING_FOR_CONNECTION } from './labels';

export const KIND_LABELS = { video: 'Video', image: 'Photo', audio: 'Audio' };

export const KIND_ICONS = {
  video: 'videocam-outline',
  image: 'image-outline',
  audio: 'mic-outline',
};

export const CORNER_LABELS = {
  topLeft: 'Top left',
  topRight: 'Top right',
  bottomLeft: 'Bottom left',
  bottomRight: 'Bottom right',
};

export const FRAMING_LABELS = { original: 'As filmed', '9:16': 'Tall 9:16', '1:1': 'Square 1:1' };

/** Badge props for each stage of getAssetStage. */
export const STAGE_BADGES = {
  offline: { label: WAITING_FOR_CONNECTION, icon: 'cloud-offline-outline', tone: 'neutral' },
  queued: { label: 'Waiting to upload', icon: 'time-outline', tone: 'neutral' },
  uploading: { label: 'Uploading', icon: 'cloud-upload-outline', tone: 'primary' },
  paused: { label: 'Upload paused', icon: 'pause', tone: 'warning' },
  uploadFailed: { label: 'Upload failed', icon: 'alert-circle', tone: 'danger' },
  awaitingFile: { label: 'Not uploaded yet', icon: 'cloud-upload-outline', tone: 'neutral' },
  unprocessed: { label: 'Not processed', icon: 'ellipse-outline', tone: 'warning' },
  starting: { label: 'Starting', icon: 'time-outline', tone: 'primary' },
  processing: { label: 'Processing', icon: 'sparkles-outline', tone: 'primary' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
  ready: { label: 'Ready', icon: 'checkmark', tone: 'success' },
};

const TRIM_OUTCOME_LABELS = {
  off: 'Not trimmed',
  no_audio: 'No audio, so nothing was cut',
  no_silence: 'Nothing to cut',
  all_silent: 'Silent throughout, so nothing was cut',
};

export function describeTrimOutcome({ trimOutcome, cuts, durationSec }) {
  const outputDurationMs = durationSec * 1000;
  const cutDuration = formatCutDuration(outputDurationMs + sumDurationsMs(cuts), outputDurationMs);
  return TRIM_OUTCOME_LABELS[trimOutcome] ?? `${cutDuration} of silence cut`;
}

export function getMarkerName(marker) {
  return marker.label || 'Clip';
}

export function getProcessingTitle(asset) {
  return asset.isUploaded ? 'Process again' : 'Processing options';
}
