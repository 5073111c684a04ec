import { MAX_ON_PHONE_FILE_BYTES } from '@outlap/domain/telemetry';
import moment from 'moment-timezone';
import { WAITING_FOR_CONNECTION } from '../../config/labels';
import { getErrorMessage } from '../../config/messages';
import { formatBytes, formatDate } from '../../utils/format';

const STAGE_BADGES = {
  queued: { label: 'Queued', icon: 'time-outline', tone: 'warning' },
  offline: { label: WAITING_FOR_CONNECTION, icon: 'cloud-offline-outline', tone: 'warning' },
  uploading: { label: 'Uploading', icon: 'cloud-upload-outline', tone: 'primary' },
  paused: { label: 'Paused', icon: 'pause-circle-outline', tone: 'warning' },
  uploadFailed: { label: 'Upload failed', icon: 'alert-circle', tone: 'danger' },
  parsing: { label: 'Finding laps', icon: 'sync-outline', tone: 'primary' },
  ready: { label: 'Ready', icon: 'checkmark-circle', tone: 'success' },
  duplicate: { label: 'Duplicate', icon: 'copy-outline', tone: 'neutral' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
};

export const getStageBadge = (stage) => STAGE_BADGES[stage];

function describeResultNotice({ hasGps, layoutId }, hasTimedLaps) {
  if (!hasTimedLaps) {
    return {
      tone: 'warning',
      title: 'No full lap in this file',
      message: hasGps
        ? 'The car never crossed the same line twice. Check that this is the right recording.'
        : 'It has no GPS positions and no lap markers. Export it with one of the two.',
    };
  }
  if (!hasGps) {
    const message = 'This file has no GPS positions. Its lap times are the logger’s own.';
    return { tone: 'neutral', icon: 'map-outline', title: 'No track map', message };
  }
  const message = 'No lap of this file has GPS positions all the way round.';
  return layoutId ? null : { tone: 'neutral', icon: 'map-outline', title: 'No track map', message };
}

/** Returns the Notice props that explain a file's state, or null. `fileImport` is selectFileImport's. */
export function describeImportNotice({ file, upload, result, error, stage }, hasTimedLaps) {
  const errorCode = file.errorCode ?? result.errorCode;
  if (stage === 'failed' && errorCode === 'unsupported_file') {
    const message = 'Export the session from your logger’s software as CSV or VBO, and add that.';
    return { tone: 'danger', title: error, message };
  }
  if (stage === 'failed' || stage === 'duplicate') {
    return { tone: stage === 'failed' ? 'danger' : 'neutral', message: error };
  }
  if (stage === 'uploadFailed') {
    return { tone: 'danger', message: getErrorMessage(upload.error) };
  }
  if (result.status === 'ready') {
    return describeResultNotice(result, hasTimedLaps);
  }
  if (stage === 'offline' && upload?.sizeBytes > MAX_ON_PHONE_FILE_BYTES) {
    const limit = formatBytes(MAX_ON_PHONE_FILE_BYTES);
    return { tone: 'neutral', message: `Files over ${limit} give their laps once uploaded.` };
  }
  return null;
}

/** Returns the Notice props for a recording from outside the event's days, or null. */
export function describeDateMismatch({ startedAt }, event) {
  if (!startedAt || !event) {
    return null;
  }
  const date = moment.tz(startedAt, event.timezone).format('YYYY-MM-DD');
  const message = `Recorded on ${formatDate(date)}, outside this event. Check that it is the right file.`;
  return date < event.startDate || date > event.endDate ? { tone: 'warning', message } : null;
}
