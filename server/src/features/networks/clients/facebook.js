// Facebook Pages. A video goes live with its `finish` phase, and a photo with its feed post.
import { FormData } from 'undici';
import { readFileRange, requireField } from '../http.js';
import { createOutageError, NetworkError } from '../network-error.js';
import { createProcessingError, getSubcode } from './meta-errors.js';
import { createMetaApi, filterAttemptPosts, findUniqueMatch } from './meta.js';

const SCOPES = ['pages_manage_posts'];
const WRONG_OFFSET = 1363037;
const RECENT_POST_COUNT = 25;
const PHASE_NAMES = ['uploading_phase', 'processing_phase', 'publishing_phase'];

async function createMultipart(fields, fileFieldName, fileRange, type) {
  const multipart = new FormData();
  Object.entries(fields).forEach(([name, value]) => multipart.set(name, value));
  const buffers = await readFileRange(fileRange).toArray();
  multipart.set(fileFieldName, new Blob(buffers, { type }), fileFieldName);
  return multipart;
}

/** Facebook sends offsets as strings. */
function readOffsets(body) {
  return {
    start: Number(requireField(body?.start_offset, 'start_offset')),
    end: Number(requireField(body.end_offset, 'end_offset')),
  };
}

function getSponsorId({ isPaidPartnership, sponsorPageId }) {
  return isPaidPartnership && sponsorPageId ? sponsorPageId : undefined;
}

/** The upload just succeeded with the same scope, so a permission error concerns the sponsor tag. */
function sendPost(checkpoint, form, send) {
  return checkpoint.sendIrreversibleRequest(send).catch((error) => {
    const isSponsorRefused = form.sponsor_id && error.code === 'permission_missing';
    throw isSponsorRefused ? new NetworkError('final', 'sponsor_rejected', error.message) : error;
  });
}

function findVideoFailure(status) {
  const failedPhase = PHASE_NAMES.map((name) => status[name]).find(
    (phase) => phase?.status === 'error' || phase?.publish_status === 'error',
  );
  if (['upload_failed', 'expired'].includes(status.video_status)) {
    return new NetworkError('retry', 'upload_failed', `video_status is ${status.video_status}`);
  }
  const hasFailed = failedPhase || status.video_status === 'error';
  return hasFailed ? createProcessingError(failedPhase?.errors?.[0]?.code) : undefined;
}

export function createFacebookClient(context, app) {
  const meta = createMetaApi(context, app, SCOPES);
  const siteOrigin = context.networkSettings.getOrigin('www.facebook.com');

  const createProfile = ({ id, name, username }) => ({
    remoteId: requireField(id, 'id'),
    displayName: name,
    handle: username ?? null,
    profileUrl: `${siteOrigin}/${id}`,
    capabilities: {},
  });

  /** A permalink can be a relative path. */
  function createResult(remoteId, permalink) {
    const url = permalink?.startsWith('/') ? siteOrigin + permalink : permalink;
    return { state: 'published', remoteId, url: url ?? null };
  }

  async function listAccounts(authorization) {
    const { pages, grantId, userToken } = await meta.authorizePages(authorization);
    return pages.map(({ pageToken, ...page }) =>
      pageToken
        ? { profile: createProfile(page), grantId, tokens: { pageToken, userToken } }
        : { profile: createProfile(page), unavailableReason: 'no_page_access' },
    );
  }

  function sendVideoPhase({ remoteId, tokens }, content) {
    const options = { hostname: 'graph-video.facebook.com', ...content };
    return meta.callGraph(tokens.pageToken, 'POST', `${remoteId}/videos`, options);
  }

  /** Returns the range that Facebook expects next, also when it already has this one. */
  async function transferChunk(account, { path }, { sessionId, range }) {
    const fields = {
      upload_phase: 'transfer',
      upload_session_id: sessionId,
      start_offset: range.start,
    };
    const multipart = await createMultipart(fields, 'video_file_chunk', { path, ...range });
    const body = await sendVideoPhase(account, { multipart }).catch((error) =>
      getSubcode(error) === WRONG_OFFSET ? error.cause.error_data : Promise.reject(error),
    );
    const nextRange = readOffsets(body);
    if (nextRange.start === range.start && nextRange.end === range.end) {
      throw createOutageError(`the upload did not advance from offset ${range.start}`);
    }
    return nextRange;
  }

  async function uploadVideo(account, { media }, checkpoint) {
    if (!checkpoint.values.sessionId) {
      const form = { upload_phase: 'start', file_size: media.sizeBytes };
      const session = await sendVideoPhase(account, { form });
      await checkpoint.save({
        sessionId: requireField(session.upload_session_id, 'upload_session_id'),
        videoId: requireField(session.video_id, 'video_id'),
        range: readOffsets(session),
      });
    }
    while (checkpoint.values.range.start < checkpoint.values.range.end) {
      await checkpoint.save({ range: await transferChunk(account, media, checkpoint.values) });
    }
  }

  async function finishVideo(account, { caption, options }, checkpoint) {
    const form = {
      upload_phase: 'finish',
      upload_session_id: checkpoint.values.sessionId,
      description: caption,
      sponsor_id: getSponsorId(options),
    };
    const body = await sendPost(checkpoint, form, () => sendVideoPhase(account, { form }));
    if (!body.success) {
      throw createOutageError('the finish phase did not report success');
    }
    await checkpoint.save({ isFinished: true });
  }

  async function publishVideo(account, post, checkpoint) {
    if (!checkpoint.isAttempted) {
      await uploadVideo(account, post, checkpoint);
      await finishVideo(account, post, checkpoint);
    }
    const { videoId, isFinished } = checkpoint.values;
    const video = await meta.readFields(account.tokens.pageToken, videoId, 'status,permalink_url');
    const status = requireField(video.status, 'status');
    const failure = findVideoFailure(status);
    if (failure) {
      await checkpoint.reset();
      throw failure;
    }
    if (['complete', 'completed'].includes(status.publishing_phase?.status)) {
      return createResult(videoId, video.permalink_url);
    }
    // The finish request was lost. Repeating it addresses the same video, so it adds no second one.
    if (!isFinished && ['uploading', 'upload_complete'].includes(status.video_status)) {
      await finishVideo(account, post, checkpoint);
    }
    return { state: 'processing' };
  }

  async function uploadPhoto({ remoteId, tokens }, { path, sizeBytes }) {
    const fileRange = { path, start: 0, end: sizeBytes };
    const multipart = await createMultipart(
      { published: false },
      'source',
      fileRange,
      'image/jpeg',
    );
    const photo = await meta.callGraph(tokens.pageToken, 'POST', `${remoteId}/photos`, {
      multipart,
    });
    return requireField(photo.id, 'id');
  }

  async function findAttemptPostId({ remoteId, tokens }, caption, checkpoint) {
    const path = `${remoteId}/published_posts`;
    const query = { limit: RECENT_POST_COUNT };
    const { data } = await meta.readFields(
      tokens.pageToken,
      path,
      'id,message,created_time',
      query,
    );
    const posts = requireField(data, 'data').map(({ id, message, created_time: createdAt }) => ({
      id,
      text: message,
      createdAt,
    }));
    return findUniqueMatch(filterAttemptPosts(posts, caption, checkpoint), caption)?.id;
  }

  async function createFeedPost({ remoteId, tokens }, { caption, options }, checkpoint) {
    const form = {
      message: caption,
      attached_media: JSON.stringify([{ media_fbid: checkpoint.values.photoId }]),
      sponsor_id: getSponsorId(options),
    };
    const { id } = await sendPost(checkpoint, form, () =>
      meta.callGraph(tokens.pageToken, 'POST', `${remoteId}/feed`, { form }),
    );
    return requireField(id, 'id');
  }

  async function publishPhoto(account, post, checkpoint) {
    // Facebook deletes an unpublished photo after a day, so only an attempted one is reused.
    if (!checkpoint.isAttempted) {
      await checkpoint.save({ photoId: await uploadPhoto(account, post.media) });
      await checkpoint.save({ postId: await createFeedPost(account, post, checkpoint) });
    } else if (!checkpoint.values.postId) {
      const foundId = await findAttemptPostId(account, post.caption, checkpoint);
      await checkpoint.save({
        postId: foundId ?? (await createFeedPost(account, post, checkpoint)),
      });
    }
    const { postId } = checkpoint.values;
    const permalink = await meta.readPermalink(account.tokens.pageToken, postId, 'permalink_url');
    return createResult(postId, permalink);
  }

  return {
    createAuthorizationUrl: meta.createAuthorizationUrl,
    listAccounts,
    readProfile: async ({ remoteId, tokens }) =>
      createProfile(await meta.readFields(tokens.pageToken, remoteId, 'id,name,username')),
    revokeTokens: meta.revokeTokens,
    publish: (account, post, checkpoint) =>
      (post.media.kind === 'video' ? publishVideo : publishPhoto)(account, post, checkpoint),
  };
}
