import { getTikTokDisclosure } from '@outlap/domain/networks';
import { createReasonError } from './tiktok-errors.js';

const MAX_SINGLE_CHUNK_BYTES = 64_000_000;
const CHUNK_BYTES = 10_000_000;

/** The last chunk also takes the remainder. */
export function planChunks(sizeBytes) {
  const chunkBytes = sizeBytes <= MAX_SINGLE_CHUNK_BYTES ? sizeBytes : CHUNK_BYTES;
  return { chunkBytes, chunkCount: Math.floor(sizeBytes / chunkBytes) };
}

/** Fails rather than substitutes when the account no longer offers what the author chose. */
export function createPostInfo({ caption, options, media }, capabilities) {
  if (!capabilities.privacyLevels.includes(options.privacy)) {
    throw createReasonError('privacy_level_option_mismatch');
  }
  if (media.durationSec > capabilities.maxVideoDurationSec) {
    throw createReasonError('duration_check_failed');
  }
  const { isOwnBrand, isBrandedContent } = getTikTokDisclosure(options);
  const postInfo = {
    privacy_level: options.privacy,
    disable_comment: !options.allowsComments || capabilities.isCommentDisabled,
    brand_content_toggle: isBrandedContent,
    brand_organic_toggle: isOwnBrand,
  };
  if (media.kind === 'image') {
    return { ...postInfo, description: caption };
  }
  return {
    ...postInfo,
    title: caption,
    disable_duet: !options.allowsDuet || capabilities.isDuetDisabled,
    disable_stitch: !options.allowsStitch || capabilities.isStitchDisabled,
  };
}

export function createSourceInfo(media, isPull) {
  if (media.kind === 'image') {
    return { source: 'PULL_FROM_URL', photo_images: [media.getUrl()], photo_cover_index: 0 };
  }
  if (isPull) {
    return { source: 'PULL_FROM_URL', video_url: media.getUrl() };
  }
  const { chunkBytes, chunkCount } = planChunks(media.sizeBytes);
  return {
    source: 'FILE_UPLOAD',
    video_size: media.sizeBytes,
    chunk_size: chunkBytes,
    total_chunk_count: chunkCount,
  };
}
