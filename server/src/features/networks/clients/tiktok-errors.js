import { createOutageError, NetworkError } from '../network-error.js';

const DEFER_MS = 3 * 3_600_000;

// [kind, code] by the `error.code` of a response or the `fail_reason` of a post.
const ERROR_CLASSES = {
  access_token_invalid: ['relink', 'link_revoked'],
  auth_removed: ['relink', 'link_revoked'],
  scope_not_authorized: ['relink', 'permission_missing'],
  rate_limit_exceeded: ['retry', 'rate_limited'],
  internal: ['retry', 'upload_failed'],
  video_pull_failed: ['retry', 'media_fetch_failed'],
  photo_pull_failed: ['retry', 'media_fetch_failed'],
  spam_risk_too_many_posts: ['defer', 'daily_limit'],
  reached_active_user_cap: ['defer', 'daily_limit'],
  spam_risk_too_many_pending_share: ['defer', 'inbox_full'],
  spam_risk_user_banned_from_posting: ['final', 'account_restricted'],
  unaudited_client_can_only_post_to_private_accounts: ['final', 'app_not_audited'],
  url_ownership_unverified: ['final', 'media_url_unverified'],
  privacy_level_option_mismatch: ['final', 'privacy_unavailable'],
  invalid_file_upload: ['final', 'media_rejected'],
  file_format_check_failed: ['final', 'media_rejected'],
  frame_rate_check_failed: ['final', 'media_rejected'],
  picture_size_check_failed: ['final', 'media_rejected'],
  duration_check_failed: ['final', 'duration_rejected'],
  spam_risk: ['final', 'policy_violation'],
  spam_risk_text: ['final', 'text_rejected'],
};

export function createReasonError(reason) {
  const [kind, code] = ERROR_CLASSES[reason] ?? ['final', 'refused'];
  const retryAfterMs = kind === 'defer' ? DEFER_MS : undefined;
  return new NetworkError(kind, code, `TikTok reported ${reason}`, { retryAfterMs });
}

/** TikTok also reports errors with status 200. */
export function assertSuccess({ status, body }) {
  const reason = body.error?.code;
  if (reason === 'ok') {
    return;
  }
  if (status === 429) {
    throw createReasonError('rate_limit_exceeded');
  }
  const isOutage = status >= 500 || !reason || reason === 'internal_error';
  throw isOutage ? createOutageError(`TikTok returned ${status}`) : createReasonError(reason);
}
