// Traits: hasNoChannel, omitsRefreshToken, refreshLifetimeSec, allowsLongUploads, forcesPrivate,
// rejectionReason.
import { Router } from 'express';
import { createConsentRouter, isFakeApp, redeemCode } from './consent.js';
import { createEndpointFactory, assertRequest } from './endpoint.js';
import { createVideoReceiver } from './media.js';
import { createHandle, DAY_MS, HOUR_MS, pollProcessing } from './state.js';

const UPLOAD_PATH = '/upload/youtube/v3/videos';
const CHUNK_UNIT_BYTES = 262_144;
const CONSENT = {
  label: 'Google',
  networks: ['youtube'],
  clientIdParameter: 'client_id',
  scopeSeparator: ' ',
};

const createError = (status, reason) => ({
  status,
  body: { error: { code: status, message: reason, errors: [{ domain: 'youtube', reason }] } },
});
const createOAuthError = (status, error) => ({ status, body: { error } });
const getChannelId = (user) => `UC${user.id}`;

function parseContentRange(headers) {
  const [, first, last, total] =
    headers['content-range']?.match(/^bytes (?:\*|(\d+)-(\d+))\/(\d+)$/) ?? [];
  return { isQuery: !first, start: Number(first), end: Number(last) + 1, total: Number(total) };
}

function getUploadStep({ headers }) {
  const { isQuery, end, total } = parseContentRange(headers);
  if (isQuery) {
    return 'progress';
  }
  return end === total ? 'publish' : 'upload';
}

function validateMetadata({ part, uploadType, snippet, status, ...otherParts }) {
  const partNames = ['snippet', 'status', ...Object.keys(otherParts)];
  assertRequest(uploadType === 'resumable', createError(400, 'badRequest'));
  assertRequest(
    partNames.every((name) => part.split(',').includes(name)),
    createError(400, 'unexpectedPart'),
  );
  const { title = '', description = '' } = snippet;
  assertRequest(/^[^<>]{1,100}$/.test(title), createError(400, 'invalidTitle'));
  assertRequest(
    !/[<>]/.test(description) && Buffer.byteLength(description) <= 5000,
    createError(400, 'invalidDescription'),
  );
  assertRequest(
    ['public', 'unlisted', 'private', undefined].includes(status.privacyStatus),
    createError(400, 'invalidVideoMetadata'),
  );
}

function getFailure({ traits }, file) {
  if (!file.isMp4) {
    return { uploadStatus: 'failed', failureReason: 'invalidFile' };
  }
  const isTooLong = file.durationSec > (traits.allowsLongUploads ? 12 * 3600 : 15 * 60);
  const rejectionReason = isTooLong ? 'length' : traits.rejectionReason;
  return rejectionReason && { uploadStatus: 'rejected', rejectionReason };
}

export function createYouTubeFake(state) {
  const sessions = new Map();
  const videos = new Map();
  const createEndpoint = createEndpointFactory(state, {
    refuse: createError(403, 'forbidden'),
    throttle: createError(403, 'quotaExceeded'),
  });

  function authorizeCall(token, scopeName) {
    const grant = state.verifyToken(token, 'access');
    assertRequest(grant, createError(401, 'authError'));
    assertRequest(
      grant.scopes.includes(`https://www.googleapis.com/auth/youtube.${scopeName}`),
      createError(403, 'insufficientPermissions'),
    );
    return grant;
  }

  function issueTokens({ parameters }) {
    const isRefresh = parameters.grant_type === 'refresh_token';
    assertRequest(
      isFakeApp(parameters.client_id, parameters.client_secret),
      createOAuthError(401, 'invalid_client'),
    );
    const grant = isRefresh
      ? state.verifyToken(parameters.refresh_token, 'refresh')
      : parameters.grant_type === 'authorization_code' && redeemCode(state, parameters);
    assertRequest(grant, createOAuthError(400, 'invalid_grant'));
    const { omitsRefreshToken, refreshLifetimeSec } = grant.user.traits;
    const hasRefreshToken = !isRefresh && grant.isOffline && !omitsRefreshToken;
    return {
      body: {
        access_token: state.issueToken('access', grant, HOUR_MS),
        expires_in: 3600,
        scope: grant.scopes.join(' '),
        token_type: 'Bearer',
        ...(hasRefreshToken && {
          refresh_token: state.issueToken('refresh', grant, refreshLifetimeSec * 1000),
          refresh_token_expires_in: refreshLifetimeSec,
        }),
      },
    };
  }

  function revokeTokens({ parameters }) {
    const grant = state.verifyToken(parameters.token, 'access', 'refresh');
    assertRequest(grant, createOAuthError(400, 'invalid_token'));
    state.revokeTokens(grant.user);
    return { body: {} };
  }

  function listChannels({ token }) {
    const { user, name } = authorizeCall(token, 'readonly');
    const channel = {
      id: getChannelId(user),
      snippet: { title: name, customUrl: `@${createHandle(name)}` },
      status: { longUploadsStatus: user.traits.allowsLongUploads ? 'allowed' : 'eligible' },
    };
    return { body: user.traits.hasNoChannel ? {} : { items: [channel] } };
  }

  function createSession({ token, parameters, headers }) {
    const { user } = authorizeCall(token, 'upload');
    assertRequest(state.consumeQuota('youtube', 100, DAY_MS), createError(403, 'quotaExceeded'));
    validateMetadata(parameters);
    const sizeBytes = Number(headers['x-upload-content-length']);
    const isVideo = headers['x-upload-content-type']?.startsWith('video/');
    assertRequest(sizeBytes > 0 && isVideo, createError(400, 'mediaBodyRequired'));

    const id = state.createId();
    sessions.set(id, {
      user,
      metadata: parameters,
      sizeBytes,
      receiver: createVideoReceiver(),
      expiresAtMs: state.clock.now() + 7 * DAY_MS,
    });
    const location = `${state.getOrigin('www.googleapis.com')}${UPLOAD_PATH}?upload_id=${id}`;
    return { headers: { location } };
  }

  function createVideo({ user, metadata, receiver }) {
    const id = BigInt(state.createId()).toString(36);
    const file = receiver.finish();
    const privacy = user.traits.forcesPrivate
      ? 'private'
      : (metadata.status.privacyStatus ?? 'public');
    const failure = getFailure(user, file);
    videos.set(id, { privacy, failure });
    if (!failure) {
      state.addPost({
        ...file,
        network: 'youtube',
        accountId: getChannelId(user),
        id,
        url: `${state.getOrigin('www.youtube.com')}/watch?v=${id}`,
        title: metadata.snippet.title,
        caption: metadata.snippet.description,
        privacy,
        isMadeForKids: metadata.status.selfDeclaredMadeForKids,
        isPaidPartnership: metadata.paidProductPlacementDetails?.hasPaidProductPlacement,
      });
    }
    return id;
  }

  function receiveChunk({ token, parameters, headers, bytes }) {
    const { user } = authorizeCall(token, 'upload');
    const session = sessions.get(parameters.upload_id);
    const isOpen = session?.user === user && session.expiresAtMs > state.clock.now();
    assertRequest(isOpen, createError(404, 'notFound'));
    const { receiver, sizeBytes } = session;
    const { isQuery, start, end, total } = parseContentRange(headers);
    assertRequest(total === sizeBytes, createError(400, 'badContent'));

    if (!isQuery && !session.videoId) {
      const isAligned = end === total || bytes.length % CHUNK_UNIT_BYTES === 0;
      const isNextChunk = start === receiver.receivedBytes && end === start + bytes.length;
      assertRequest(isAligned && isNextChunk && end <= total, createError(400, 'badContent'));
      receiver.append(bytes);
      session.videoId = end === total ? createVideo(session) : undefined;
    }
    if (session.videoId) {
      return { status: 201, body: { id: session.videoId } };
    }
    const { receivedBytes } = receiver;
    return {
      status: 308,
      headers: receivedBytes > 0 ? { range: `bytes=0-${receivedBytes - 1}` } : {},
    };
  }

  function listVideos({ token, parameters: { id } }) {
    authorizeCall(token, 'readonly');
    const video = videos.get(id);
    const isProcessed = video && pollProcessing(video);
    // A new video is missing from the first answer.
    if (!video || video.pollCount === 1) {
      return { body: { items: [] } };
    }
    const outcome = isProcessed
      ? video.failure || { uploadStatus: 'processed' }
      : { uploadStatus: 'uploaded' };
    return { body: { items: [{ id, status: { privacyStatus: video.privacy, ...outcome } }] } };
  }

  return Router()
    .use('/accounts.google.com/o/oauth2/v2/auth', createConsentRouter(state, CONSENT))
    .post('/oauth2.googleapis.com/token', createEndpoint('token', issueTokens))
    .post('/oauth2.googleapis.com/revoke', createEndpoint('revoke', revokeTokens))
    .get('/www.googleapis.com/youtube/v3/channels', createEndpoint('profile', listChannels))
    .post(`/www.googleapis.com${UPLOAD_PATH}`, createEndpoint('create', createSession))
    .put(`/www.googleapis.com${UPLOAD_PATH}`, createEndpoint(getUploadStep, receiveChunk))
    .get('/www.googleapis.com/youtube/v3/videos', createEndpoint('status', listVideos));
}
