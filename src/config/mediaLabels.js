import { sumDurationsMs } from '@outlap/domain/media';
import { formatDuration } from '../utils/format';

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

const TRIM_OUTCOME_LABELS = {
  off: 'Not trimmed',
  no_audio: 'No audio, so nothing was cut',
  no_silence: 'Nothing to cut',
  all_silent: 'Silent throughout, so nothing was cut',
};

export function describeTrimOutcome({ trimOutcome, cuts }) {
  return (
    TRIM_OUTCOME_LABELS[trimOutcome] ??
    `${formatDuration(sumDurationsMs(cuts) / 1000)} of silence cut`
  );
}

export function getMarkerName(marker) {
  return marker.label || 'Clip';
}
