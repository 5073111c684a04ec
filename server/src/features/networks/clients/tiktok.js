// TikTok Content Posting API. An upload goes live with its last chunk, and a pull with its init.
import { encodeParameters, requireField, requireUploadUrl, sendRequest } from '../http.js';
import { createOutageError, createUnknownOutcomeError, NetworkError } from '../network-error.js';
import { assertScopes, requestTokens } from '../oauth.js';
import { assertSuccess, createReasonError } from './tiktok-errors.js';
import { createPostInfo, createSourceInfo, planChunks } from './tiktok-requests.js';

const PROFILE_SCOPE = 'user.info.basic';
const DIRECT_SCOPE = 'video.publish';
const INBOX_SCOPE = 'video.upload';
const UPLOAD_HOSTNAME_PATTERN = /[\w.-]+\.tiktokapis\.(com|us|eu)/;
const POSTING_BLOCK_CODES = ['daily_limit', 'account_restricted'];
// The ID is an int64 JSON number, which JSON.parse would round. The spelling is TikTok's.
const POST_ID_PATTERN = /"publicaly_available_post_id"\s*:\s*\[\s*"?(\d+)/;

export function createTikTokClient(context, { clientId, clientSecret }) {
  const { tiktokDirectPost, tiktokVideoTransfer } = context.config;
  const apiUrl = `${context.networkSettings.getOrigin('open.tiktokapis.com')}/v2`;
  const siteOrigin = context.networkSettings.getOrigin('www.tiktok.com');
  const credentials = { client_key: clientId, client_secret: clientSecret };

  const requestGrant = (form) =>
    requestTokens(context, `${apiUrl}/oauth/token/`, { ...credentials, ...form });

  const refreshTokens = ({ refreshToken }) =>
    requestGrant({ grant_type: 'refresh_token', refresh_token: refreshToken });

  /** Revoking takes an access token, and the stored one has usually expired. */
  async function revokeTokens(tokens) {
    const form = { ...credentials, token: (await refreshTokens(tokens)).accessToken };
    await sendRequest(context, 'POST', `${apiUrl}/oauth/revoke/`, { form });
  }

  async function callApi({ tokens }, method, path, options) {
    const headers = { authorization: `Bearer ${tokens.accessToken}` };
    const response = await sendRequest(context, method, `${apiUrl}/${path}/`, {
      ...options,
      headers,
    });
    assertSuccess(response);
    return { data: requireField(response.body.data, 'data'), text: response.text };
  }

  const callPostingApi = (account, path, json = {}) =>
    callApi(account, 'POST', `post/publish/${path}`, { json });

  function createAuthorizationUrl({ redirectUri, state }) {
    const query = encodeParameters({
      client_key: clientId,
      response_type: 'code',
      scope: [PROFILE_SCOPE, INBOX_SCOPE, ...(tiktokDirectPost ? [DIRECT_SCOPE] : [])].join(','),
      redirect_uri: redirectUri,
      state,
    });
    return `${siteOrigin}/v2/auth/authorize/?${query}`;
  }

  async function queryCreator(account) {
    const { data } = await callPostingApi(account, 'creator_info/query');
    const capabilities = {
      privacyLevels: requireField(data.privacy_level_options, 'privacy_level_options'),
      maxVideoDurationSec: data.max_video_post_duration_sec,
      isCommentDisabled: data.comment_disabled,
      isDuetDisabled: data.duet_disabled,
      isStitchDisabled: data.stitch_disabled,
    };
    return { handle: data.creator_username, capabilities };
  }

  function describePostingBlock(error) {
    if (!POSTING_BLOCK_CODES.includes(error.code)) {
      throw error;
    }
    return { capabilities: { blockCode: error.code } };
  }

  async function readProfile(account) {
    const { scopes, openId } = account.tokens;
    const canPostDirectly = tiktokDirectPost && scopes.includes(DIRECT_SCOPE);
    const { data } = await callApi(account, 'GET', 'user/info', {
      query: { fields: 'display_name' },
    });
    const creator = canPostDirectly ? await queryCreator(account).catch(describePostingBlock) : {};
    const handle = creator.handle ?? account.handle ?? null;
    return {
      remoteId: requireField(openId, 'open_id'),
      displayName: requireField(data.user?.display_name, 'display_name'),
      handle,
      profileUrl: `${siteOrigin}/${handle ? `@${handle}` : ''}`,
      capabilities: {
        canPostDirectly,
        canSendToInbox: scopes.includes(INBOX_SCOPE),
        blockCode: null,
        ...creator.capabilities,
      },
    };
  }

  /** One authorization is one account. Either posting scope is enough. */
  async function listAccounts({ redirectUri, code }) {
    const form = { grant_type: 'authorization_code', code, redirect_uri: redirectUri };
    const tokens = await requestGrant(form);
    const postingScope = tokens.scopes?.includes(DIRECT_SCOPE) ? DIRECT_SCOPE : INBOX_SCOPE;
    assertScopes(tokens.scopes, [PROFILE_SCOPE, postingScope]);
    const profile = await readProfile({ tokens });
    return [{ profile, grantId: `tiktok:${profile.remoteId}`, tokens }];
  }

  async function initializePost(account, post, checkpoint) {
    const isImage = post.media.kind === 'image';
    const isPull = isImage || tiktokVideoTransfer === 'pull';
    const isDirect = post.options.mode === 'direct';
    const json = { source_info: createSourceInfo(post.media, isPull) };
    const creator = isDirect ? await queryCreator(account) : account;
    if (isDirect) {
      json.post_info = createPostInfo(post, creator.capabilities);
    }
    if (isImage) {
      json.media_type = 'PHOTO';
      json.post_mode = isDirect ? 'DIRECT_POST' : 'MEDIA_UPLOAD';
      json.post_info ??= { description: post.caption };
    }
    const videoPath = isDirect ? 'video/init' : 'inbox/video/init';
    const sendInit = () => callPostingApi(account, isImage ? 'content/init' : videoPath, json);
    const { data } = await (isPull ? checkpoint.sendIrreversibleRequest(sendInit) : sendInit());
    await checkpoint.save({
      publishId: requireField(data.publish_id, 'publish_id'),
      uploadUrl: isPull
        ? null
        : requireUploadUrl(context, data.upload_url, UPLOAD_HOSTNAME_PATTERN),
      handle: creator.handle,
    });
  }

  async function putChunk(checkpoint, { path, sizeBytes }, start, end) {
    const { status } = await sendRequest(context, 'PUT', checkpoint.values.uploadUrl, {
      headers: {
        'content-type': 'video/mp4',
        'content-range': `bytes ${start}-${end - 1}/${sizeBytes}`,
      },
      fileRange: { path, start, end },
    });
    if (status === 403 || status === 404) {
      // The upload URL has expired with bytes missing, so this upload can never go live.
      await checkpoint.reset();
      throw new NetworkError('retry', 'upload_failed', `the upload URL returned ${status}`);
    }
    if (status === 400) {
      throw new NetworkError('final', 'media_rejected', `the chunk at offset ${start} is invalid`);
    }
    if (status !== 201 && status !== 206) {
      throw createOutageError(`the chunk at offset ${start} returned ${status}`);
    }
  }

  async function uploadVideo(checkpoint, media, uploadedBytes) {
    const { chunkBytes, chunkCount } = planChunks(media.sizeBytes);
    const lastStart = (chunkCount - 1) * chunkBytes;
    for (
      let start = uploadedBytes - (uploadedBytes % chunkBytes);
      start < lastStart;
      start += chunkBytes
    ) {
      await putChunk(checkpoint, media, start, start + chunkBytes);
      await checkpoint.save({ uploadedBytes: start + chunkBytes });
    }
    await checkpoint.sendIrreversibleRequest(() =>
      putChunk(checkpoint, media, lastStart, media.sizeBytes),
    );
    await checkpoint.save({ uploadUrl: null });
  }

  /** The post ID appears after moderation, and never for a post that is not public. */
  function createPublishedResult(account, { media }, { handle }, postId) {
    if (!postId || !handle) {
      const result = { remoteId: postId ?? null, url: account.profileUrl };
      return { state: 'published', ...result, isUrlProvisional: !postId };
    }
    const postType = media.kind === 'image' ? 'photo' : 'video';
    return {
      state: 'published',
      remoteId: postId,
      url: `${siteOrigin}/@${handle}/${postType}/${postId}`,
    };
  }

  async function publish(account, post, checkpoint) {
    if (!checkpoint.values.publishId) {
      if (checkpoint.isAttempted) {
        throw createUnknownOutcomeError('the init response was lost, and TikTok has no lookup');
      }
      await initializePost(account, post, checkpoint);
      if (checkpoint.values.uploadUrl) {
        await uploadVideo(checkpoint, post.media, 0);
      }
    }
    const { publishId, uploadUrl } = checkpoint.values;
    const { data, text } = await callPostingApi(account, 'status/fetch', { publish_id: publishId });
    if (data.status === 'FAILED') {
      await checkpoint.reset();
      throw createReasonError(data.fail_reason);
    }
    if (data.status === 'PUBLISH_COMPLETE') {
      return createPublishedResult(
        account,
        post,
        checkpoint.values,
        text.match(POST_ID_PATTERN)?.[1],
      );
    }
    if (data.status === 'SEND_TO_USER_INBOX') {
      return { state: 'inbox' };
    }
    // After the last chunk was sent, only an explicit count proves that bytes are missing.
    const uploadedBytes = data.uploaded_bytes ?? (checkpoint.isAttempted ? Infinity : 0);
    if (uploadUrl && uploadedBytes < post.media.sizeBytes) {
      await uploadVideo(checkpoint, post.media, uploadedBytes);
    }
    return { state: 'processing' };
  }

  return {
    createAuthorizationUrl,
    listAccounts,
    readProfile,
    refreshTokens,
    revokeTokens,
    publish,
  };
}
