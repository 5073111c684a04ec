/** Why processing failed, by error code, in the user's words. */
export const MEDIA_FAILURE_MESSAGES = {
  unsupported_media: 'This file is not a video, photo or recording that Outlap can read.',
  damaged_media: 'This file is damaged or incomplete. Copy it from the camera again.',
  image_too_large: 'This picture is larger than 200 megapixels. Export a smaller one.',
  image_too_small: 'This picture is too small to carry the team logo.',
  video_too_large: 'This video is larger than 8K. Export a smaller one.',
  media_too_long: 'This recording is longer than 25 hours. Upload it in shorter pieces.',
  incompatible_files: 'Only videos, or only audio recordings, can be joined into one.',
  hdr_unsupported: 'The server cannot convert this HDR video. Export it as SDR and upload that.',
  invalid_logo: 'The logo must be a PNG, JPEG, WebP or HEIC picture.',
  clip_source_deleted: 'The video that this clip comes from was deleted.',
  clip_out_of_range: 'This clip starts after the end of the video.',
  upload_abandoned: 'The upload stopped for more than 7 days. Upload the file again.',
  storage_full: 'The server has run out of space. Try again later.',
  processing_failed: 'Processing stopped unexpectedly. Try again.',
};
