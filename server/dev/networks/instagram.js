// Traits: hidesContainersFromPage, hidesPublishedStatus.
import { Router } from 'express';
import { ensure } from './endpoint.js';
import {
  authorizeGraphCall,
  createGraphEndpointFactory,
  createGraphError,
  createPostList,
  GRAPH_PATH,
  matchFields,
} from './graph.js';
import { describeImage, describeVideo, downloadFile } from './media.js';
import { createHandle, DAY_MS, deriveUserId, pollProcessing } from './state.js';

const DAILY_POST_LIMIT = 50;
const UNKNOWN_HANDLE_PATTERN = /^unknown/;

const createUploadError = (type) => ({
  status: 400,
  body: { debug_info: { retriable: false, type } },
});

function validateCaption(caption = '') {
  const countMatches = (pattern) => caption.match(pattern)?.length ?? 0;
  ensure(caption.length <= 2200 && countMatches(/#\w/g) <= 30, createGraphError(36004, 2207010));
  ensure(countMatches(/(^|\s)@\w/g) <= 20, createGraphError(100, 2207040));
}

async function fetchImage(state, url) {
  const bytes = await downloadFile(state, url);
  ensure(bytes, createGraphError(9004, 2207052));
  const image = await describeImage(bytes);
  const ratio = image.width / image.height;
  ensure(image.format === 'jpeg', createGraphError(36001, 2207005));
  ensure(image.sizeBytes <= 8 * 1024 * 1024, createGraphError(36000, 2207004));
  ensure(ratio >= 0.8 && ratio <= 1.91, createGraphError(36003, 2207009));
  return image;
}

function isValidReel({ isMoovFirst, hasEditList, durationSec, width, sizeBytes }) {
  const hasValidLength = durationSec >= 3 && durationSec <= 15 * 60;
  return isMoovFirst && !hasEditList && hasValidLength && width <= 1920 && sizeBytes <= 300e6;
}

export function createInstagramFake(state) {
  const containers = new Map();
  const permalinks = new Map();
  const createEndpoint = createGraphEndpointFactory(state);
  const getQuotaKey = (accountId) => `instagram:${accountId}`;

  function authorizeAccount(call, scope = 'instagram_content_publish') {
    const grant = authorizeGraphCall(state, call, scope);
    ensure(grant.instagramId === call.params.id, createGraphError(100, 33));
    return grant;
  }

  function getStatusCode(container) {
    if (container.isPublished && !container.user.traits.hidesPublishedStatus) {
      return 'PUBLISHED';
    }
    if (container.expiresAtMs <= state.clock.now()) {
      return 'EXPIRED';
    }
    if (!container.isProcessed) {
      return 'IN_PROGRESS';
    }
    return container.file.kind === 'image' || isValidReel(container.file) ? 'FINISHED' : 'ERROR';
  }

  function readProfile(call) {
    const { name } = authorizeAccount(call, 'instagram_basic');
    return { body: { id: call.params.id, name, username: createHandle(name) } };
  }

  function discoverBusiness(call) {
    authorizeAccount(call, 'instagram_basic');
    const [, handle] = call.parameters.fields.match(/username\(([\w.]+)\)$/) ?? [];
    ensure(handle && !UNKNOWN_HANDLE_PATTERN.test(handle), createGraphError(110, 2207013));
    return { body: { business_discovery: { id: deriveUserId('Instagram', handle) } } };
  }

  function readLimit(call) {
    const usage = state.countQuotaUsage(getQuotaKey(authorizeAccount(call).instagramId), DAY_MS);
    const config = { quota_total: DAILY_POST_LIMIT, quota_duration: 86_400 };
    return { body: { data: [{ quota_usage: usage, config }] } };
  }

  async function createContainer(call) {
    const { user, instagramId } = authorizeAccount(call);
    const { parameters } = call;
    validateCaption(parameters.caption);
    const isReel = parameters.media_type === 'REELS' && parameters.upload_type === 'resumable';
    ensure(isReel || (parameters.image_url && !parameters.media_type), createGraphError(100));
    const file = isReel ? undefined : await fetchImage(state, parameters.image_url);
    const id = state.createId();
    containers.set(id, {
      user,
      instagramId,
      parameters,
      file,
      expiresAtMs: state.clock.now() + DAY_MS,
    });
    const uri = `${state.getOrigin('rupload.facebook.com')}/ig-api-upload/${call.params.version}/${id}`;
    return { body: isReel ? { id, uri } : { id } };
  }

  function receiveVideo({ token, params, headers, bytes }) {
    const container = containers.get(params.id);
    const isAuthorized =
      headers.authorization?.startsWith('OAuth ') &&
      container &&
      state.verifyToken(token, 'page', 'user')?.user === container.user;
    ensure(isAuthorized, createUploadError('NotAuthorizedError'));
    ensure(headers.offset === '0' && !container.file, createUploadError('OffsetInvalidError'));
    ensure(Number(headers.file_size) === bytes.length, createUploadError('PartialRequestError'));
    container.file = describeVideo(bytes);
    return { body: { success: true, message: 'Upload successful.' } };
  }

  function readContainer(call) {
    const { user, type } = authorizeGraphCall(state, call, 'instagram_basic', ['page', 'user']);
    const container = containers.get(call.params.id);
    const isHidden = type === 'page' && user.traits.hidesContainersFromPage;
    ensure(container?.user === user && !isHidden, createGraphError(100, 33));
    container.isProcessed = Boolean(container.file) && pollProcessing(container);
    const statusCode = getStatusCode(container);
    const status =
      statusCode === 'ERROR'
        ? 'Error: Media upload has failed with error code 2207026'
        : statusCode;
    return { body: { id: call.params.id, status_code: statusCode, status } };
  }

  /** Publishing a container twice makes two posts, which is the worst that Instagram could do. */
  function publishContainer(call) {
    const { instagramId } = authorizeAccount(call);
    const container = containers.get(call.parameters.creation_id);
    ensure(container?.instagramId === instagramId, createGraphError(24, 2207008));
    const statusCode = getStatusCode(container);
    ensure(statusCode !== 'EXPIRED', createGraphError(-2, 2207020));
    ensure(['FINISHED', 'PUBLISHED'].includes(statusCode), createGraphError(9007, 2207027));
    ensure(
      state.consumeQuota(getQuotaKey(instagramId), DAILY_POST_LIMIT, DAY_MS),
      createGraphError(9, 2207042),
    );

    const { file, parameters } = container;
    const id = state.createId();
    const postType = file.kind === 'video' ? 'reel' : 'p';
    const url = `${state.getOrigin('www.instagram.com')}/${postType}/${BigInt(id).toString(36)}/`;
    container.isPublished = true;
    permalinks.set(id, url);
    state.addPost({
      ...file,
      network: 'instagram',
      accountId: instagramId,
      id,
      url,
      caption: parameters.caption,
      isPaidPartnership: parameters.is_paid_partnership === 'true',
      sponsorIds: JSON.parse(parameters.branded_content_sponsor_ids ?? '[]'),
    });
    return { body: { id } };
  }

  function listMedia(call) {
    const { instagramId } = authorizeAccount(call, 'instagram_basic');
    const fieldNames = { textField: 'caption', timeField: 'timestamp' };
    return createPostList(
      state.listPosts('instagram', instagramId),
      call.parameters.limit,
      fieldNames,
    );
  }

  function readPermalink(call) {
    authorizeGraphCall(state, call, 'instagram_basic');
    ensure(permalinks.has(call.params.id), createGraphError(100, 33));
    return { body: { id: call.params.id, permalink: permalinks.get(call.params.id) } };
  }

  const objectPath = `${GRAPH_PATH}/:id`;
  return Router()
    .get(objectPath, matchFields(/^username/), createEndpoint('profile', readProfile))
    .get(
      objectPath,
      matchFields(/^business_discovery/),
      createEndpoint('sponsor', discoverBusiness),
    )
    .get(objectPath, matchFields(/^status_code/), createEndpoint('status', readContainer))
    .get(objectPath, matchFields(/^permalink$/), createEndpoint('permalink', readPermalink))
    .get(`${objectPath}/content_publishing_limit`, createEndpoint('quota', readLimit))
    .get(`${objectPath}/media`, createEndpoint('list', listMedia))
    .post(`${objectPath}/media`, createEndpoint('create', createContainer))
    .post(`${objectPath}/media_publish`, createEndpoint('publish', publishContainer))
    .post(
      '/rupload.facebook.com/ig-api-upload/:version/:id',
      createEndpoint('upload', receiveVideo),
    );
}
