// Instagram content publishing. A container is invisible until `media_publish`.
import { requireField, requireUploadUrl, sendRequest } from '../http.js';
import { createUnknownOutcomeError, NetworkError } from '../network-error.js';
import { createProcessingError, getSubcode } from './meta-errors.js';
import { createMetaApi, filterAttemptPosts, findUniqueMatch } from './meta.js';

const SCOPES = ['instagram_basic', 'instagram_content_publish'];
const UPLOAD_HOSTNAME_PATTERN = /rupload\.facebook\.com/;
const QUOTA_RECHECK_MS = 3_600_000;
const RECENT_POST_COUNT = 25;
const MAX_NOT_FOUND_COUNT = 2;

const OBJECT_UNREADABLE = 33;
const CONTAINER_NOT_FOUND = 2207008;
const CONTAINER_EXPIRED = 2207020;
const CONTAINER_NOT_READY = 2207027;
const SUSPECTED_SPAM = 2207051;
const UNUSABLE_CONTAINER_SUBCODES = [2207006, CONTAINER_EXPIRED, 2207053];

export function createInstagramClient(context, app) {
  const meta = createMetaApi(context, app, SCOPES);
  const siteOrigin = context.networkSettings.getOrigin('www.instagram.com');

  async function readProfile({ remoteId, tokens }) {
    const { username, name } = await meta.readFields(tokens.pageToken, remoteId, 'username,name');
    return {
      remoteId,
      displayName: name || requireField(username, 'username'),
      handle: username,
      profileUrl: `${siteOrigin}/${username}/`,
      capabilities: {},
    };
  }

  async function listAccounts(authorization) {
    const { pages, grantId, userToken, userTokenExpiresAtMs } =
      await meta.authorizePages(authorization);

    async function createChoice({ id, name, pageToken, instagram_business_account: instagram }) {
      if (!pageToken || !instagram) {
        const unavailableReason = pageToken ? 'no_instagram_account' : 'no_page_access';
        return { profile: { remoteId: id, displayName: name, handle: null }, unavailableReason };
      }
      const tokens = { pageToken, userToken, linkExpiresAtMs: userTokenExpiresAtMs };
      return { profile: await readProfile({ remoteId: instagram.id, tokens }), grantId, tokens };
    }

    return Promise.all(pages.map(createChoice));
  }

  async function assertQuotaAvailable({ remoteId, tokens }) {
    const path = `${remoteId}/content_publishing_limit`;
    const [limit] =
      (await meta.readFields(tokens.pageToken, path, 'quota_usage,config')).data ?? [];
    if (limit?.quota_usage >= limit?.config?.quota_total) {
      const message = `quota_usage is ${limit.quota_usage}`;
      throw new NetworkError('defer', 'daily_limit', message, { retryAfterMs: QUOTA_RECHECK_MS });
    }
  }

  async function findSponsorId({ remoteId, tokens }, handle) {
    const fields = `business_discovery.username(${handle.replace(/^@/, '')})`;
    try {
      const body = await meta.readFields(tokens.pageToken, remoteId, fields);
      return requireField(body.business_discovery?.id, 'business_discovery.id');
    } catch (error) {
      // A missing scope for this one lookup must not mark a working link as broken.
      const isRefused = error.kind === 'final' || error.code === 'permission_missing';
      throw isRefused ? new NetworkError('final', 'sponsor_rejected', error.message) : error;
    }
  }

  async function uploadVideo({ tokens }, uri, { path, sizeBytes }) {
    const url = requireUploadUrl(context, uri, UPLOAD_HOSTNAME_PATTERN);
    const { status, body } = await sendRequest(context, 'POST', url, {
      headers: {
        authorization: `OAuth ${tokens.pageToken}`,
        offset: '0',
        file_size: `${sizeBytes}`,
      },
      fileRange: { path, start: 0, end: sizeBytes },
    });
    if (!body.success) {
      const { type, retriable } = body.debug_info ?? {};
      const message = `the upload returned ${status} ${type ?? ''}`;
      throw type === 'ProcessingFailedError' && !retriable
        ? new NetworkError('final', 'media_rejected', message)
        : new NetworkError('retry', 'upload_failed', message);
    }
  }

  /** Returns the ID of a container that has its media. An interrupted one is simply abandoned. */
  async function createContainer(account, { caption, options, media }) {
    const isVideo = media.kind === 'video';
    const source = isVideo
      ? { media_type: 'REELS', upload_type: 'resumable', share_to_feed: true }
      : { image_url: media.getUrl() };
    await assertQuotaAvailable(account);
    const hasSponsor = options.isPaidPartnership && options.sponsorHandle;
    const sponsorId = hasSponsor && (await findSponsorId(account, options.sponsorHandle));
    const form = {
      ...source,
      caption,
      ...(options.isPaidPartnership && { is_paid_partnership: true }),
      ...(sponsorId && { branded_content_sponsor_ids: JSON.stringify([sponsorId]) }),
    };
    const path = `${account.remoteId}/media`;
    const container = await meta.callGraph(account.tokens.pageToken, 'POST', path, { form });
    if (isVideo) {
      await uploadVideo(account, container.uri, media);
    }
    return requireField(container.id, 'id');
  }

  /** Instagram sometimes lets only the user's token read a container. */
  async function readContainer({ tokens }, containerId) {
    const readStatus = (token) => meta.readFields(token, containerId, 'status_code,status');
    return readStatus(tokens.pageToken).catch((error) =>
      getSubcode(error) === OBJECT_UNREADABLE
        ? readStatus(tokens.userToken)
        : Promise.reject(error),
    );
  }

  async function listRecentPosts({ remoteId, tokens }) {
    const query = { limit: RECENT_POST_COUNT };
    const path = `${remoteId}/media`;
    const { data } = await meta.readFields(tokens.pageToken, path, 'id,caption,timestamp', query);
    return requireField(data, 'data').map(({ id, caption, timestamp }) => ({
      id,
      text: caption,
      createdAt: timestamp,
    }));
  }

  /** Marks the checkpoint as published when the earlier attempt succeeded. */
  async function reconcileAttempt(account, { caption }, checkpoint, statusCode) {
    const matches = filterAttemptPosts(await listRecentPosts(account), caption, checkpoint);
    if (statusCode === 'PUBLISHED') {
      const mediaId = matches.length === 1 ? matches[0].id : null;
      return checkpoint.save({ isPublished: true, mediaId });
    }
    const uniqueMatch = findUniqueMatch(matches, caption);
    if (uniqueMatch) {
      return checkpoint.save({ isPublished: true, mediaId: uniqueMatch.id });
    }
    if (checkpoint.values.isSpamSuspected || !['FINISHED', 'IN_PROGRESS'].includes(statusCode)) {
      throw createUnknownOutcomeError(`the container is ${statusCode} and no recent post matches`);
    }
  }

  async function recordPublishFailure(checkpoint, subcode) {
    const notFoundCount = (checkpoint.values.notFoundCount ?? 0) + 1;
    const isContainerLost =
      UNUSABLE_CONTAINER_SUBCODES.includes(subcode) ||
      (subcode === CONTAINER_NOT_FOUND && notFoundCount > MAX_NOT_FOUND_COUNT);
    if (subcode === SUSPECTED_SPAM) {
      await checkpoint.save({ isSpamSuspected: true });
    } else if (isContainerLost && !checkpoint.isAttempted) {
      await checkpoint.reset();
    } else if (subcode === CONTAINER_NOT_FOUND) {
      await checkpoint.save({ notFoundCount });
    }
  }

  async function publishContainer({ remoteId, tokens }, checkpoint) {
    const form = { creation_id: checkpoint.values.containerId };
    try {
      const { id } = await checkpoint.sendIrreversibleRequest(() =>
        meta.callGraph(tokens.pageToken, 'POST', `${remoteId}/media_publish`, { form }),
      );
      await checkpoint.save({ isPublished: true, mediaId: requireField(id, 'id') });
    } catch (error) {
      if (getSubcode(error) !== CONTAINER_NOT_READY) {
        await recordPublishFailure(checkpoint, getSubcode(error));
        throw error;
      }
    }
  }

  async function advanceContainer(account, post, checkpoint) {
    if (!checkpoint.values.containerId) {
      await checkpoint.save({ containerId: await createContainer(account, post) });
    }
    const { status_code: statusCode, status } = await readContainer(
      account,
      checkpoint.values.containerId,
    );
    if (checkpoint.isAttempted) {
      await reconcileAttempt(account, post, checkpoint, statusCode);
    } else if (statusCode === 'PUBLISHED') {
      // Instagram published the container although it refused the request.
      await checkpoint.save({
        isPublished: true,
        mediaId: null,
        publishAttemptedAtMs: context.clock.now(),
      });
    }
    if (checkpoint.values.isPublished) {
      return;
    }
    if (statusCode === 'FINISHED') {
      await publishContainer(account, checkpoint);
    } else if (statusCode === 'ERROR' || statusCode === 'EXPIRED') {
      await checkpoint.reset();
      const subcode = statusCode === 'EXPIRED' ? CONTAINER_EXPIRED : Number(status?.match(/\d{7}/));
      throw createProcessingError(subcode);
    }
  }

  async function publish(account, post, checkpoint) {
    if (!checkpoint.values.isPublished) {
      await advanceContainer(account, post, checkpoint);
    }
    const { isPublished, mediaId } = checkpoint.values;
    if (!isPublished) {
      return { state: 'processing' };
    }
    const url =
      mediaId && (await meta.readPermalink(account.tokens.pageToken, mediaId, 'permalink'));
    return { state: 'published', remoteId: mediaId, url: url ?? null };
  }

  const { createAuthorizationUrl, revokeTokens } = meta;
  return { createAuthorizationUrl, listAccounts, readProfile, revokeTokens, publish };
}
