// Traits: hidesContainersFromPage, hidesPublishedStatus.
import { assertRequest } from './endpoint.js';
import { createGraphApi, createGraphError } from './graph.js';
import { describeImage, describeVideo, downloadFile } from './media.js';
import { createHandle, DAY_MS, deriveUserId, pollProcessing } from './state.js';

const API = {
  network: 'instagram',
  accountIdField: 'instagramId',
  readScope: 'instagram_basic',
  textField: 'caption',
  timeField: 'timestamp',
};
const DAILY_POST_LIMIT = 50;
const UNKNOWN_HANDLE_PATTERN = /^unknown/;

const createUploadError = (type) => ({
  status: 400,
  body: { debug_info: { retriable: false, type } },
});

function validateCaption(caption = '') {
  const countMatches = (pattern) => caption.match(pattern)?.length ?? 0;
  assertRequest(
    caption.length <= 2200 && countMatches(/#\w/g) <= 30,
    createGraphError(36004, 2207010),
  );
  assertRequest(countMatches(/(^|\s)@\w/g) <= 20, createGraphError(100, 2207040));
}

async function fetchImage(state, url) {
  const bytes = await downloadFile(state, url);
  assertRequest(bytes, createGraphError(9004, 2207052));
  const image = await describeImage(bytes);
  const ratio = image.width / image.height;
  assertRequest(image.format === 'jpeg', createGraphError(36001, 2207005));
  assertRequest(image.sizeBytes <= 8 * 1024 * 1024, createGraphError(36000, 2207004));
  assertRequest(ratio >= 0.8 && ratio <= 1.91, createGraphError(36003, 2207009));
  return image;
}

function isValidReel({ isMoovFirst, hasEditList, durationSec, width, sizeBytes }) {
  const hasValidLength = durationSec >= 3 && durationSec <= 15 * 60;
  return isMoovFirst && !hasEditList && hasValidLength && width <= 1920 && sizeBytes <= 300e6;
}

export function createInstagramFake(state) {
  const containers = new Map();
  const permalinks = new Map();
  const api = createGraphApi(state, API);
  const getQuotaKey = (accountId) => `instagram:${accountId}`;

  const authorizeWrite = (call) => api.authorizeAccount(call, 'instagram_content_publish');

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
    const { name } = api.authorizeAccount(call);
    return { body: { id: call.params.id, name, username: createHandle(name) } };
  }

  function discoverBusiness(call) {
    api.authorizeAccount(call);
    const [, handle] = call.parameters.fields.match(/username\(([\w.]+)\)$/) ?? [];
    assertRequest(handle && !UNKNOWN_HANDLE_PATTERN.test(handle), createGraphError(110, 2207013));
    return { body: { business_discovery: { id: deriveUserId('Instagram', handle) } } };
  }

  function readLimit(call) {
    const usage = state.countQuotaUsage(getQuotaKey(authorizeWrite(call).instagramId), DAY_MS);
    const config = { quota_total: DAILY_POST_LIMIT, quota_duration: 86_400 };
    return { body: { data: [{ quota_usage: usage, config }] } };
  }

  async function createContainer(call) {
    const { user, instagramId } = authorizeWrite(call);
    const { parameters } = call;
    validateCaption(parameters.caption);
    const isReel = parameters.media_type === 'REELS' && parameters.upload_type === 'resumable';
    assertRequest(
      isReel || (parameters.image_url && !parameters.media_type),
      createGraphError(100),
    );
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
    assertRequest(isAuthorized, createUploadError('NotAuthorizedError'));
    assertRequest(
      headers.offset === '0' && !container.file,
      createUploadError('OffsetInvalidError'),
    );
    assertRequest(
      Number(headers.file_size) === bytes.length,
      createUploadError('PartialRequestError'),
    );
    container.file = describeVideo(bytes);
    return { body: { success: true, message: 'Upload successful.' } };
  }

  function readContainer(call) {
    const { user, type } = api.authorizeRead(call, ['page', 'user']);
    const container = containers.get(call.params.id);
    const isHidden = type === 'page' && user.traits.hidesContainersFromPage;
    assertRequest(container?.user === user && !isHidden, createGraphError(100, 33));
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
    const { instagramId } = authorizeWrite(call);
    const container = containers.get(call.parameters.creation_id);
    assertRequest(container?.instagramId === instagramId, createGraphError(24, 2207008));
    const statusCode = getStatusCode(container);
    assertRequest(statusCode !== 'EXPIRED', createGraphError(-2, 2207020));
    assertRequest(['FINISHED', 'PUBLISHED'].includes(statusCode), createGraphError(9007, 2207027));
    assertRequest(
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

  function readPermalink(call) {
    api.authorizeRead(call);
    assertRequest(permalinks.has(call.params.id), createGraphError(100, 33));
    return { body: { id: call.params.id, permalink: permalinks.get(call.params.id) } };
  }

  api.addFieldsRoute(/^username/, 'profile', readProfile);
  api.addFieldsRoute(/^business_discovery/, 'sponsor', discoverBusiness);
  api.addFieldsRoute(/^status_code/, 'status', readContainer);
  api.addFieldsRoute(/^permalink$/, 'permalink', readPermalink);
  api.addEdgeRoute('get', 'content_publishing_limit', 'quota', readLimit);
  api.addEdgeRoute('get', 'media', 'list', api.listPosts);
  api.addEdgeRoute('post', 'media', 'create', createContainer);
  api.addEdgeRoute('post', 'media_publish', 'publish', publishContainer);
  return api.router.post(
    '/rupload.facebook.com/ig-api-upload/:version/:id',
    api.createEndpoint('upload', receiveVideo),
  );
}
