// Traits: isPrivate, isBanned, isClientUnaudited, isDomainUnverified, disablesDuet, failReason.
import { Router } from 'express';
import { assertRequest } from './endpoint.js';
import {
  createVideoReceiver,
  describeImage,
  describeVideo,
  downloadFile,
  isOwnUrl,
} from './media.js';
import { createHandle, DAY_MS, HOUR_MS, MINUTE_MS, pollProcessing } from './state.js';
import {
  authorizeTikTokCall,
  createTikTokEndpointFactory,
  createTikTokError,
  createTikTokReply,
  getOpenId,
  TIKTOK_API_PATH,
} from './tiktok-login.js';

const MB = 1e6;
const MAX_DURATION_SEC = 600;
const DAILY_POST_LIMIT = 15;
const INVALID_PARAMS = createTikTokError(400, 'invalid_params');

const listPrivacyLevels = ({ traits }) => [
  traits.isPrivate ? 'FOLLOWER_OF_CREATOR' : 'PUBLIC_TO_EVERYONE',
  'MUTUAL_FOLLOW_FRIENDS',
  'SELF_ONLY',
];

function isValidChunkPlan({ video_size: size, chunk_size: chunkSize, total_chunk_count: count }) {
  if (size < 5 * MB) {
    return size > 0 && chunkSize === size && count === 1;
  }
  const hasValidCount = count === Math.floor(size / chunkSize) && count >= (size > 64 * MB ? 2 : 1);
  return hasValidCount && count <= 1000 && chunkSize >= 5 * MB && chunkSize <= 64 * MB;
}

function validatePostInfo(user, postInfo = {}) {
  const { privacy_level: privacy, title = '', description = '' } = postInfo;
  const toggles = [postInfo.brand_content_toggle, postInfo.brand_organic_toggle];
  assertRequest(
    toggles.every((toggle) => typeof toggle === 'boolean') && title.length <= 2200,
    INVALID_PARAMS,
  );
  assertRequest(description.length <= 4000, INVALID_PARAMS);
  assertRequest(!(postInfo.brand_content_toggle && privacy === 'SELF_ONLY'), INVALID_PARAMS);
  assertRequest(
    listPrivacyLevels(user).includes(privacy),
    createTikTokError(403, 'privacy_level_option_mismatch'),
  );
  assertRequest(
    !user.traits.isClientUnaudited || (user.traits.isPrivate && privacy === 'SELF_ONLY'),
    createTikTokError(403, 'unaudited_client_can_only_post_to_private_accounts'),
  );
}

function findFailReason({ kind, format, isMp4, width, height, durationSec, sizeBytes }) {
  const shortSide = Math.min(width, height);
  if (kind === 'image' ? !['jpeg', 'webp'].includes(format) || sizeBytes > 20 * MB : !isMp4) {
    return 'file_format_check_failed';
  }
  if (kind === 'image' ? shortSide > 1080 : shortSide < 360 || Math.max(width, height) > 4096) {
    return 'picture_size_check_failed';
  }
  return durationSec < 3 || durationSec > MAX_DURATION_SEC ? 'duration_check_failed' : undefined;
}

function parseContentRange(headers) {
  const [, first, last, total] =
    headers['content-range']?.match(/^bytes (\d+)-(\d+)\/(\d+)$/) ?? [];
  return { start: Number(first), end: Number(last) + 1, total: Number(total) };
}

const getInitStep = ({ parameters }) =>
  parameters.source_info?.source === 'PULL_FROM_URL' ? 'publish' : 'create';

function getUploadStep({ headers }) {
  const { end, total } = parseContentRange(headers);
  return end === total ? 'publish' : 'upload';
}

export function createTikTokFake(state) {
  const submissions = new Map();
  const createEndpoint = createTikTokEndpointFactory(state);

  function limitRate(user, name, limit) {
    const isAllowed = state.consumeQuota(`tiktok:${name}:${user.id}`, limit, MINUTE_MS);
    assertRequest(isAllowed, createTikTokError(429, 'rate_limit_exceeded'));
  }

  /** Creator info reports these errors with status 200, and an init with 403. */
  function assertCanPost(user, status) {
    const postCount = state.countQuotaUsage(`tiktok:posts:${user.id}`, DAY_MS);
    assertRequest(
      !user.traits.isBanned,
      createTikTokError(status, 'spam_risk_user_banned_from_posting'),
    );
    assertRequest(
      postCount < DAILY_POST_LIMIT,
      createTikTokError(status, 'spam_risk_too_many_posts'),
    );
  }

  function queryCreator({ token }) {
    const { user, name } = authorizeTikTokCall(state, token, 'video.publish');
    limitRate(user, 'creator', 20);
    assertCanPost(user, 200);
    return createTikTokReply({
      creator_username: createHandle(name),
      creator_nickname: name,
      privacy_level_options: listPrivacyLevels(user),
      comment_disabled: false,
      duet_disabled: Boolean(user.traits.disablesDuet),
      stitch_disabled: false,
      max_video_post_duration_sec: MAX_DURATION_SEC,
    });
  }

  function completeSubmission(submission, file) {
    const { user, name, postInfo = {}, isDirect } = submission;
    submission.isComplete = true;
    submission.failReason = user.traits.failReason ?? findFailReason(file);
    if (submission.failReason) {
      return;
    }
    submission.postId = state.createId();
    state.consumeQuota(`tiktok:posts:${user.id}`, DAILY_POST_LIMIT, DAY_MS);
    const postPath = `@${createHandle(name)}/${file.kind === 'image' ? 'photo' : 'video'}`;
    state.addPost({
      ...file,
      network: 'tiktok',
      accountId: getOpenId(user),
      id: submission.postId,
      url: `${state.getOrigin('www.tiktok.com')}/${postPath}/${submission.postId}`,
      caption: postInfo.title ?? postInfo.description ?? '',
      privacy: postInfo.privacy_level,
      isPaidPartnership: postInfo.brand_content_toggle,
      isInboxDraft: !isDirect,
      postInfo,
    });
  }

  async function pullFile(submission, { video_url: videoUrl, photo_images: photoUrls }) {
    const url = videoUrl ?? photoUrls?.[0];
    const isVerified = isOwnUrl(state, url) && !submission.user.traits.isDomainUnverified;
    assertRequest(isVerified, createTikTokError(403, 'url_ownership_unverified'));
    const bytes = await downloadFile(state, url);
    if (bytes) {
      completeSubmission(submission, await (videoUrl ? describeVideo : describeImage)(bytes));
    } else {
      const failReason = videoUrl ? 'video_pull_failed' : 'photo_pull_failed';
      Object.assign(submission, { isComplete: true, failReason });
    }
  }

  async function initializePost({ token, parameters }, isDirect) {
    const scope = isDirect ? 'video.publish' : 'video.upload';
    const { user, name } = authorizeTikTokCall(state, token, scope);
    const { post_info: postInfo, source_info: source } = parameters;
    limitRate(user, 'init', 6);
    assertCanPost(user, 403);
    if (isDirect) {
      validatePostInfo(user, postInfo);
    } else {
      const isAllowed = state.consumeQuota(`tiktok:drafts:${user.id}`, 5, DAY_MS);
      assertRequest(isAllowed, createTikTokError(403, 'spam_risk_too_many_pending_share'));
    }
    const id = `v_pub~${state.createId()}`;
    const submission = { user, name, postInfo, source, isDirect };
    submissions.set(id, submission);
    if (source.source === 'PULL_FROM_URL') {
      await pullFile(submission, source);
      return createTikTokReply({ publish_id: id });
    }
    assertRequest(source.source === 'FILE_UPLOAD' && isValidChunkPlan(source), INVALID_PARAMS);
    submission.receiver = createVideoReceiver();
    const uploadToken = state.issueToken('upload', { user, publishId: id }, HOUR_MS);
    const uploadUrl = `${state.getOrigin('open-upload.tiktokapis.com')}/video/?upload_token=${uploadToken}`;
    return createTikTokReply({ publish_id: id, upload_url: uploadUrl });
  }

  function initializePhoto(call) {
    const { media_type: mediaType, post_mode: mode, source_info: source } = call.parameters;
    const isValidMode = ['DIRECT_POST', 'MEDIA_UPLOAD'].includes(mode);
    assertRequest(
      mediaType === 'PHOTO' && isValidMode && source?.source === 'PULL_FROM_URL',
      INVALID_PARAMS,
    );
    return initializePost(call, mode === 'DIRECT_POST');
  }

  function receiveChunk({ token, parameters, headers, bytes }) {
    const grant = state.verifyToken(parameters.upload_token, 'upload');
    assertRequest(grant, { status: 403 });
    const submission = submissions.get(grant.publishId);
    assertRequest(submission, { status: 404 });
    const { receiver, source } = submission;
    const { start, end, total } = parseContentRange(headers);
    assertRequest(!token && headers['content-type'] === 'video/mp4', { status: 400 });
    assertRequest(start === receiver.receivedBytes, { status: 416 });
    const isLast = start === (source.total_chunk_count - 1) * source.chunk_size;
    const expectedEnd = isLast ? source.video_size : start + source.chunk_size;
    const isExpected = total === source.video_size && end === expectedEnd;
    assertRequest(isExpected && bytes.length === end - start, { status: 400 });
    receiver.append(bytes);
    if (isLast) {
      completeSubmission(submission, receiver.finish());
    }
    return {
      status: isLast ? 201 : 206,
      headers: { 'content-range': `bytes 0-${end - 1}/${total}` },
    };
  }

  function fetchStatus({ token, parameters }) {
    const { user } = authorizeTikTokCall(state, token, 'video.publish', 'video.upload');
    limitRate(user, 'status', 30);
    const submission = submissions.get(parameters.publish_id);
    assertRequest(submission?.user === user, createTikTokError(400, 'invalid_publish_id'));
    const { receiver, failReason, isDirect, postInfo, postId } = submission;
    if (!submission.isComplete || !pollProcessing(submission)) {
      return receiver
        ? createTikTokReply({ status: 'PROCESSING_UPLOAD', uploaded_bytes: receiver.receivedBytes })
        : createTikTokReply({ status: 'PROCESSING_DOWNLOAD' });
    }
    if (failReason || !isDirect) {
      const status = failReason ? 'FAILED' : 'SEND_TO_USER_INBOX';
      return createTikTokReply({ status, fail_reason: failReason });
    }
    // Moderation ends one poll later. The ID is an int64 number, which JSON.stringify cannot write.
    const isPublic = postInfo.privacy_level === 'PUBLIC_TO_EVERYONE' && submission.pollCount > 3;
    const data = `{"status":"PUBLISH_COMPLETE","publicaly_available_post_id":[${isPublic ? postId : ''}]}`;
    return {
      headers: { 'content-type': 'application/json' },
      body: `{"data":${data},"error":{"code":"ok"}}`,
    };
  }

  const postingPath = `${TIKTOK_API_PATH}/post/publish`;
  const createVideoInit = (isDirect) =>
    createEndpoint(getInitStep, (call) => initializePost(call, isDirect));
  return Router({ strict: true })
    .post(`${postingPath}/creator_info/query/`, createEndpoint('creator', queryCreator))
    .post(`${postingPath}/video/init/`, createVideoInit(true))
    .post(`${postingPath}/inbox/video/init/`, createVideoInit(false))
    .post(`${postingPath}/content/init/`, createEndpoint('publish', initializePhoto))
    .post(`${postingPath}/status/fetch/`, createEndpoint('status', fetchStatus))
    .put('/open-upload.tiktokapis.com/video/', createEndpoint(getUploadStep, receiveChunk));
}
