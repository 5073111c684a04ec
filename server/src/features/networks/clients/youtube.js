// YouTube Data API v3. The last chunk of a resumable upload publishes the video.
import { LIMITS, YOUTUBE_LONG_UPLOAD_SEC } from '@outlap/domain/networks';
import moment from 'moment-timezone';
import { encodeParameters, requireField, requireUploadUrl, sendRequest } from '../http.js';
import { createOutageError, createUnknownOutcomeError, NetworkError } from '../network-error.js';
import { assertScopes, requestTokens } from '../oauth.js';

const SCOPES = [
  'https://www.googleapis.com/auth/youtube.upload',
  'https://www.googleapis.com/auth/youtube.readonly',
];
const UPLOAD_HOSTNAME_PATTERN = /(www|youtube)\.googleapis\.com/;
// A chunk must be a multiple of 256 KiB.
const CHUNK_BYTES = 16 * 1024 * 1024;
const SPORTS_CATEGORY_ID = '17';
const QUOTA_TIMEZONE = 'America/Los_Angeles';
const DAY_MS = 24 * 3_600_000;

// By the reason of an API error, a processing failure or a rejection.
const REFUSAL_CODES = {
  youtubeSignupRequired: 'no_channel',
  invalidTitle: 'text_rejected',
  invalidDescription: 'text_rejected',
  forbiddenPrivacySetting: 'privacy_unavailable',
  forbidden: 'account_restricted',
  authenticatedUserAccountSuspended: 'account_restricted',
  uploaderAccountClosed: 'account_restricted',
  uploaderAccountSuspended: 'account_restricted',
  claim: 'copyright_claim',
  copyright: 'copyright_claim',
  trademark: 'copyright_claim',
  duplicate: 'duplicate_post',
  inappropriate: 'policy_violation',
  legal: 'policy_violation',
  termsOfUse: 'policy_violation',
  length: 'duration_rejected',
};

function createApiError({ status, body, text }, nowMs) {
  const reason = body.error?.errors?.[0]?.reason;
  const message = `YouTube returned ${status} ${reason ?? ''}`;
  if (status >= 500 || status < 400) {
    return createOutageError(message);
  }
  if (/quotaExceeded|dailyLimitExceeded|defaultVideoInsertPerDayPerProject/.test(text)) {
    const resetMs = moment.tz(nowMs, QUOTA_TIMEZONE).add(1, 'day').startOf('day').valueOf();
    return new NetworkError('defer', 'daily_limit', message, { retryAfterMs: resetMs - nowMs });
  }
  if (reason === 'uploadLimitExceeded') {
    return new NetworkError('defer', 'daily_limit', message, { retryAfterMs: DAY_MS });
  }
  if (status === 429 || reason === 'rateLimitExceeded') {
    return new NetworkError('retry', 'rate_limited', message);
  }
  if (reason === 'insufficientPermissions') {
    return new NetworkError('relink', 'permission_missing', message);
  }
  if (status === 401 && reason !== 'youtubeSignupRequired') {
    return new NetworkError('relink', 'link_revoked', message);
  }
  return new NetworkError('final', REFUSAL_CODES[reason] ?? 'refused', message);
}

export function createYouTubeClient(context, { clientId, clientSecret }) {
  const { getOrigin } = context.networkSettings;
  const apiOrigin = getOrigin('www.googleapis.com');
  const oauthOrigin = getOrigin('oauth2.googleapis.com');
  const siteOrigin = getOrigin('www.youtube.com');

  async function callApi({ tokens }, method, url, { expectedStatuses = [200], ...options }) {
    const headers = { authorization: `Bearer ${tokens.accessToken}`, ...options.headers };
    const response = await sendRequest(context, method, url, { ...options, headers });
    if (!expectedStatuses.includes(response.status)) {
      throw createApiError(response, context.clock.now());
    }
    return response;
  }

  function requestGrant(form) {
    const credentials = { client_id: clientId, client_secret: clientSecret };
    return requestTokens(context, `${oauthOrigin}/token`, { ...credentials, ...form });
  }

  function createAuthorizationUrl({ redirectUri, state }) {
    const query = encodeParameters({
      client_id: clientId,
      redirect_uri: redirectUri,
      response_type: 'code',
      scope: SCOPES.join(' '),
      state,
      access_type: 'offline',
      prompt: 'consent select_account',
    });
    return `${getOrigin('accounts.google.com')}/o/oauth2/v2/auth?${query}`;
  }

  async function readProfile(account) {
    const { body } = await callApi(account, 'GET', `${apiOrigin}/youtube/v3/channels`, {
      query: { part: 'snippet,status', mine: true },
    });
    const channel = body.items?.[0];
    if (!channel) {
      throw new NetworkError('final', 'no_channel', 'channels.list returned no channel');
    }
    const allowsLongUploads = channel.status?.longUploadsStatus === 'allowed';
    return {
      remoteId: channel.id,
      displayName: channel.snippet.title,
      handle: channel.snippet.customUrl?.replace(/^@/, '') ?? null,
      profileUrl: `${siteOrigin}/channel/${channel.id}`,
      capabilities: {
        maxVideoDurationSec: allowsLongUploads
          ? YOUTUBE_LONG_UPLOAD_SEC
          : LIMITS.youtube.video.maxDurationSec,
      },
    };
  }

  /** The user picks the channel on Google's consent page, so there is one choice. */
  async function listAccounts({ redirectUri, code }) {
    const form = { grant_type: 'authorization_code', code, redirect_uri: redirectUri };
    const tokens = await requestGrant(form);
    assertScopes(tokens.scopes, SCOPES);
    const profile = await readProfile({ tokens });
    return [{ profile, grantId: `google:${profile.remoteId}`, tokens }];
  }

  async function createUploadSession(account, { caption, options, media }) {
    const { headers } = await callApi(account, 'POST', `${apiOrigin}/upload/youtube/v3/videos`, {
      query: { uploadType: 'resumable', part: 'snippet,status,paidProductPlacementDetails' },
      headers: {
        'x-upload-content-length': String(media.sizeBytes),
        'x-upload-content-type': 'video/mp4',
      },
      json: {
        snippet: { title: options.title, description: caption, categoryId: SPORTS_CATEGORY_ID },
        status: { privacyStatus: options.privacy, selfDeclaredMadeForKids: options.isMadeForKids },
        paidProductPlacementDetails: { hasPaidProductPlacement: options.isPaidPartnership },
      },
    });
    return requireUploadUrl(context, headers.location, UPLOAD_HOSTNAME_PATTERN);
  }

  /** Sends `fileRange`, or only asks for progress without one. Returns `{ offset }` or `{ videoId }`. */
  async function putUpload(account, checkpoint, media, fileRange) {
    const range = fileRange ? `${fileRange.start}-${fileRange.end - 1}` : '*';
    const { status, headers, body } = await callApi(account, 'PUT', checkpoint.values.uploadUrl, {
      expectedStatuses: [200, 201, 308, 404],
      headers: {
        'content-type': 'video/mp4',
        'content-range': `bytes ${range}/${media.sizeBytes}`,
      },
      fileRange,
    });
    if (status === 404 && checkpoint.isAttempted) {
      throw createUnknownOutcomeError('the upload session expired after its last chunk was sent');
    }
    if (status === 404) {
      await checkpoint.reset();
      throw new NetworkError('retry', 'upload_failed', 'the upload session expired');
    }
    if (status === 308) {
      return { offset: headers.range ? Number(headers.range.split('-')[1]) + 1 : 0 };
    }
    return { videoId: requireField(body.id, 'id') };
  }

  async function uploadVideo(account, post, checkpoint) {
    const { media } = post;
    let progress = { offset: 0 };
    if (checkpoint.values.uploadUrl) {
      progress = await putUpload(account, checkpoint, media);
    } else {
      await checkpoint.save({ uploadUrl: await createUploadSession(account, post) });
    }
    while (!progress.videoId) {
      const start = progress.offset;
      const end = Math.min(start + CHUNK_BYTES, media.sizeBytes);
      const sendChunk = () =>
        putUpload(account, checkpoint, media, { path: media.path, start, end });
      progress = await (end === media.sizeBytes
        ? checkpoint.sendIrreversibleRequest(sendChunk)
        : sendChunk());
      if (progress.offset <= start || progress.offset >= media.sizeBytes) {
        throw createOutageError(`the upload is at offset ${progress.offset} after a chunk`);
      }
      await checkpoint.save(progress);
    }
    if (!checkpoint.values.videoId) {
      await checkpoint.save(progress);
    }
  }

  async function publish(account, post, checkpoint) {
    // YouTube makes a video public when privacyStatus is missing.
    if (!post.options.privacy) {
      throw new NetworkError('final', 'privacy_unavailable', 'options.privacy is not set');
    }
    if (!checkpoint.values.videoId) {
      await uploadVideo(account, post, checkpoint);
    }
    const { videoId } = checkpoint.values;
    const { body } = await callApi(account, 'GET', `${apiOrigin}/youtube/v3/videos`, {
      query: { part: 'status', id: videoId },
    });
    const status = body.items?.[0]?.status ?? { uploadStatus: 'uploaded' };
    if (['failed', 'rejected', 'deleted'].includes(status.uploadStatus)) {
      const reason = status.rejectionReason ?? status.failureReason;
      const message = `video ${videoId} is ${status.uploadStatus}: ${reason}`;
      await checkpoint.reset();
      throw new NetworkError('final', REFUSAL_CODES[reason] ?? 'media_rejected', message);
    }
    if (status.uploadStatus !== 'processed') {
      return { state: 'processing' };
    }
    if (status.privacyStatus !== post.options.privacy) {
      const message = `video ${videoId} is ${status.privacyStatus}, not ${post.options.privacy}`;
      throw new NetworkError('unknown', 'privacy_changed', message);
    }
    return { state: 'published', remoteId: videoId, url: `${siteOrigin}/watch?v=${videoId}` };
  }

  return {
    createAuthorizationUrl,
    listAccounts,
    readProfile,
    refreshTokens: ({ refreshToken }) =>
      requestGrant({ grant_type: 'refresh_token', refresh_token: refreshToken }),
    revokeTokens: ({ refreshToken }) =>
      sendRequest(context, 'POST', `${oauthOrigin}/revoke`, { form: { token: refreshToken } }),
    publish,
  };
}
