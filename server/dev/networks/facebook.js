import { assertRequest } from './endpoint.js';
import { createGraphApi, createGraphError } from './graph.js';
import { createVideoReceiver, describeImage } from './media.js';
import { createHandle, DAY_MS, pollProcessing } from './state.js';

const API = {
  network: 'facebook',
  accountIdField: 'pageId',
  readScope: 'pages_read_engagement',
  textField: 'message',
  timeField: 'created_time',
};
const CHUNK_BYTES = 5 * 1024 * 1024;
const IMAGE_FORMATS = ['jpeg', 'png', 'gif', 'tiff'];
const STEPS_BY_PHASE = { start: 'create', transfer: 'upload', finish: 'publish' };

const readFilePart = async (part) => Buffer.from((await part?.arrayBuffer?.()) ?? []);

function getOffsets({ receiver: { receivedBytes }, sizeBytes }) {
  const endOffset = Math.min(receivedBytes + CHUNK_BYTES, sizeBytes);
  return { start_offset: String(receivedBytes), end_offset: String(endOffset) };
}

function findFailureCode({ isMp4, width, height, durationSec }) {
  const ratio = width / height;
  if (!isMp4 || durationSec > 4 * 3600) {
    return 6000;
  }
  return ratio < 9 / 16 || ratio > 16 / 9 ? 1363040 : undefined;
}

function getVideoStatus(video) {
  const createStatus = (
    videoStatus,
    processingPhase,
    publishingPhase = { status: 'not_started' },
  ) => ({
    video_status: videoStatus,
    processing_phase: processingPhase,
    publishing_phase: publishingPhase,
  });
  if (!video.isFinished) {
    return createStatus(video.file ? 'upload_complete' : 'uploading', { status: 'not_started' });
  }
  if (!pollProcessing(video)) {
    return createStatus('processing', { status: 'in_progress' });
  }
  return video.failureCode
    ? createStatus('processing', { status: 'error', errors: [{ code: video.failureCode }] })
    : createStatus(
        'ready',
        { status: 'complete' },
        { status: 'complete', publish_status: 'published' },
      );
}

export function createFacebookFake(state) {
  const videosBySessionId = new Map();
  const objects = new Map();
  const api = createGraphApi(state, API);
  const siteOrigin = state.getOrigin('www.facebook.com');

  const authorizeWrite = (call) => api.authorizeAccount(call, 'pages_manage_posts');

  function addPost(object, id, caption, sponsorId) {
    assertRequest(/^\d*$/.test(sponsorId ?? ''), createGraphError(100));
    state.addPost({
      ...object.file,
      network: 'facebook',
      accountId: object.pageId,
      id,
      url: siteOrigin + object.permalink,
      caption,
      isPaidPartnership: Boolean(sponsorId),
      sponsorIds: sponsorId ? [sponsorId] : [],
    });
  }

  function readPage(call) {
    const { pageId, name } = api.authorizeAccount(call);
    return { body: { id: pageId, name, username: createHandle(name) } };
  }

  function startUpload(pageId, { file_size: fileSize }) {
    assertRequest(Number(fileSize) > 0, createGraphError(382));
    const id = state.createId();
    const sessionId = state.createId();
    const permalink = `/reel/${id}/`;
    const video = {
      id,
      pageId,
      permalink,
      sizeBytes: Number(fileSize),
      receiver: createVideoReceiver(),
    };
    objects.set(id, video);
    videosBySessionId.set(sessionId, video);
    return { body: { upload_session_id: sessionId, video_id: id, ...getOffsets(video) } };
  }

  async function receiveChunk(video, parameters) {
    const bytes = await readFilePart(parameters.video_file_chunk);
    const offsets = getOffsets(video);
    const isExpected =
      !video.file &&
      parameters.start_offset === offsets.start_offset &&
      bytes.length === offsets.end_offset - offsets.start_offset;
    assertRequest(isExpected, createGraphError(6001, 1363037, { error_data: offsets }));
    video.receiver.append(bytes);
    if (video.receiver.receivedBytes === video.sizeBytes) {
      video.file = video.receiver.finish();
    }
    return { body: getOffsets(video) };
  }

  /** Finishing twice makes two posts, which is the worst that Facebook could do. */
  function finishUpload(video, { description, sponsor_id: sponsorId }) {
    assertRequest(video.file, createGraphError(6001));
    video.failureCode = findFailureCode(video.file);
    if (!video.failureCode) {
      addPost(video, video.id, description, sponsorId);
    }
    video.isFinished = true;
    return { body: { success: true } };
  }

  function handleVideoPhase(call) {
    const { pageId } = authorizeWrite(call);
    const { parameters } = call;
    if (parameters.upload_phase === 'start') {
      return startUpload(pageId, parameters);
    }
    const video = videosBySessionId.get(parameters.upload_session_id);
    assertRequest(
      video?.pageId === pageId && STEPS_BY_PHASE[parameters.upload_phase],
      createGraphError(100),
    );
    return (parameters.upload_phase === 'transfer' ? receiveChunk : finishUpload)(
      video,
      parameters,
    );
  }

  async function receivePhoto(call) {
    const { pageId } = authorizeWrite(call);
    assertRequest(call.parameters.published === 'false', createGraphError(100));
    const file = await describeImage(await readFilePart(call.parameters.source));
    assertRequest(
      IMAGE_FORMATS.includes(file.format) && file.sizeBytes <= 4e6,
      createGraphError(100, 1366046),
    );
    const id = state.createId();
    objects.set(id, { pageId, file, expiresAtMs: state.clock.now() + DAY_MS });
    return { body: { id } };
  }

  function createFeedPost(call) {
    const { pageId } = authorizeWrite(call);
    const { message, attached_media: attachedMedia, sponsor_id: sponsorId } = call.parameters;
    const photo = objects.get(JSON.parse(attachedMedia)[0].media_fbid);
    assertRequest(
      photo?.pageId === pageId && photo.expiresAtMs > state.clock.now(),
      createGraphError(100),
    );
    assertRequest(!photo.permalink, createGraphError(100, 1366051));
    const previousPost = state.hasQuotas && state.listPosts('facebook', pageId).at(-1);
    const isRepeated =
      previousPost?.caption === message && previousPost.sha256 === photo.file.sha256;
    assertRequest(!isRepeated, createGraphError(506));

    const postId = state.createId();
    const id = `${pageId}_${postId}`;
    photo.permalink = `/${pageId}/posts/${postId}`;
    objects.set(id, photo);
    addPost(photo, id, message, sponsorId);
    return { body: { id } };
  }

  function readObject(call) {
    const { pageId } = api.authorizeRead(call);
    const object = objects.get(call.params.id);
    assertRequest(object?.pageId === pageId, createGraphError(100, 33));
    const status = object.receiver && getVideoStatus(object);
    return { body: { id: call.params.id, status, permalink_url: object.permalink } };
  }

  const getPhaseStep = ({ parameters }) => STEPS_BY_PHASE[parameters.upload_phase];
  api.addFieldsRoute(/^id,name/, 'profile', readPage);
  api.addFieldsRoute(/^status,/, 'status', readObject);
  api.addFieldsRoute(/^permalink_url$/, 'permalink', readObject);
  api.addEdgeRoute('get', 'published_posts', 'list', api.listPosts);
  api.addEdgeRoute('post', 'photos', 'upload', receivePhoto);
  api.addEdgeRoute('post', 'feed', 'publish', createFeedPost);
  return api.router.post(
    '/graph-video.facebook.com/:version/:id/videos',
    api.createEndpoint(getPhaseStep, handleVideoPhase),
  );
}
