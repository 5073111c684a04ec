import { MAX_CLIP_DURATION_MS, MEDIA_FAILURE_MESSAGES } from '@outlap/domain/media';
import { formatBytes } from '../../utils/format';

// `storage_full` has general wording.
const { storage_full, ...failureMessages } = MEDIA_FAILURE_MESSAGES;

export const mediaMessages = {
  ...failureMessages,
  media_file_empty: 'This file is empty.',
  media_file_too_large: ({ maxFileBytes }) =>
    `This file is larger than the limit of ${formatBytes(maxFileBytes)}.`,
  media_not_uploaded: 'The marker is saved. Export it once the video has been uploaded.',
  media_not_ready: 'The server hasn’t read this file yet. Try again in a moment.',
  invalid_time_range: 'Time out must be after time in.',
  clip_too_long: `A clip can be at most ${MAX_CLIP_DURATION_MS / 60_000} minutes long.`,
};
