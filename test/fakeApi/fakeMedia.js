import { createHash } from 'node:crypto';
import { DomainError } from '@outlap/domain/errors';
import {
  DEFAULT_MAX_MEDIA_FILE_BYTES,
  LEVEL_WINDOW_MS,
  planTrim,
  sumMediaBytes,
} from '@outlap/domain/media';
import { assertWithinTierLimit, TIER_LIMITS } from '@outlap/domain/tiers';

const SOURCE = { width: 1920, height: 1080, frameRate: { numerator: 25, denominator: 1 } };
const URL_LIFETIME_MS = 60 * 60 * 1000;
const LOGO_DATA_URL = 'data:image/png;base64,bG9nbw==';

/**
 * Describes what the fake "decodes" from a file: `{ source, levelsDb }`. It is `loudDb` loud, except
 * in `silencesSec`, which are `[startSec, endSec]` pairs.
 */
export function createRecording({
  durationSec = 60,
  silencesSec = [],
  loudDb = -12,
  quietDb = -70,
  hasAudio = true,
} = {}) {
  const windowCount = hasAudio ? (durationSec * 1000) / LEVEL_WINDOW_MS : 0;
  const isSilent = (timeSec) =>
    silencesSec.some(([startSec, endSec]) => timeSec >= startSec && timeSec < endSec);
  return {
    source: { ...SOURCE, durationMs: durationSec * 1000, hasAudio },
    levelsDb: Array.from({ length: windowCount }, (_value, index) =>
      isSilent((index * LEVEL_WINDOW_MS) / 1000) ? quietDb : loudDb,
    ),
  };
}

const createHttpError = (status, code, message) =>
  Object.assign(new DomainError(code, message), { status });

/**
 * Adds the media routes to a fixture's fake API. An asset moves from pending through processing to
 * ready on a timer of `processingMs`, or fails with `failure`, which is `{ errorCode, error }`.
 * Tests may change the returned `settings` at any time.
 */
export function addFakeMedia({ api, team, seed }, initialSettings) {
  const settings = {
    processingMs: 20,
    maxFileBytes: DEFAULT_MAX_MEDIA_FILE_BYTES,
    failure: null,
    levelsErrorCode: null,
    ...initialSettings,
  };
  const uploadsById = new Map();
  const recordingsByAssetId = new Map();
  const timersByAssetId = new Map();
  const handledRequestIds = new Set();

  const getRecording = (assetId) => recordingsByAssetId.get(assetId) ?? createRecording();
  const getLogoId = () => team.getRecord('watermarkSettings', team.id)?.logoId ?? null;
  const updateAsset = (id, values) => seed('mediaAsset', { id, ...values });

  function getAsset(id) {
    const asset = team.getRecord('mediaAsset', id);
    if (!asset) {
      throw new DomainError('not_found', `mediaAsset ${id} does not exist`);
    }
    return asset;
  }

  function finishProcessing(asset) {
    if (settings.failure) {
      return updateAsset(asset.id, { status: 'failed', progress: null, ...settings.failure });
    }
    const { source, levelsDb } = getRecording(asset.id);
    const plan = asset.trimSilence ? planTrim({ levelsDb, source, options: asset }) : undefined;
    const durationSec =
      asset.kind === 'image' ? null : (plan?.outputDurationMs ?? source.durationMs) / 1000;
    const output = seed('mediaOutput', {
      assetId: asset.id,
      kind: asset.kind,
      width: source.width,
      height: source.height,
      durationSec,
      hasWatermark: asset.watermark && asset.kind !== 'audio' && getLogoId() !== null,
      cuts: plan?.cuts ?? [],
      trimOutcome: plan?.outcome ?? 'off',
    });
    return updateAsset(asset.id, {
      status: 'ready',
      progress: null,
      isUploaded: true,
      hasProxy: true,
      outputId: output.id,
      source,
      durationSec,
    });
  }

  function startProcessing(id, requestId) {
    if (handledRequestIds.has(requestId)) {
      return;
    }
    handledRequestIds.add(requestId);
    const progress = { fraction: 0, completedPartCount: 0, partCount: 1, remainingSec: null };
    updateAsset(id, {
      status: 'processing',
      isUploaded: true,
      errorCode: null,
      error: null,
      progress,
    });
    clearTimeout(timersByAssetId.get(id));
    const handleTimeout = () => team.getRecord('mediaAsset', id) && finishProcessing(getAsset(id));
    timersByAssetId.set(id, setTimeout(handleTimeout, settings.processingMs).unref());
  }

  function beginUpload(id, sizeBytes) {
    if (!uploadsById.has(id)) {
      uploadsById.set(id, { sizeBytes, bytes: Buffer.alloc(0), offsets: [] });
    }
    return {
      uploadUrl: `/media-uploads/${id}`,
      sizeBytes,
      receivedBytes: uploadsById.get(id).bytes.length,
    };
  }

  /** Returns `{ sizeBytes, bytes, offsets }` of each file that has begun, in the order of joining. */
  function listUploads({ id, fileCount }) {
    return Array.from({ length: fileCount }, (_value, index) =>
      uploadsById.get(`${id}.${index}`),
    ).filter(Boolean);
  }

  // The server starts processing when an op asks for it.
  const { pushOps } = team;
  team.pushOps = (member, ops) => {
    const response = pushOps(member, ops);
    response.results.forEach(({ status }, index) => {
      const { entity, entityId, payload } = ops[index];
      const requestId = payload?.processRequestId ?? (payload?.clip && entityId);
      const asset = entity === 'mediaAsset' && team.getRecord(entity, entityId);
      if (status === 'applied' && requestId && (asset?.isUploaded || asset?.clip)) {
        startProcessing(entityId, requestId);
      }
    });
    return response;
  };

  api.addRoute('GET', '/media/:id', ({ params }) => {
    const asset = getAsset(params.id);
    return { body: { ...asset, output: team.getRecord('mediaOutput', asset.outputId) ?? null } };
  });
  api.addRoute('GET', '/media/limits', () => ({
    body: {
      maxFileBytes: settings.maxFileBytes,
      usedBytes: sumMediaBytes(team.listRecords('mediaAsset')),
      quotaBytes: TIER_LIMITS[team.getRecord('team', team.id).tier].mediaBytes,
    },
  }));
  api.addRoute('POST', '/media/upload-url', ({ body: { assetId, fileIndex, sizeBytes } }) => {
    const asset = getAsset(assetId);
    const uploadId = `${assetId}.${fileIndex}`;
    if (sizeBytes > settings.maxFileBytes) {
      throw createHttpError(413, 'file_too_large', `sizeBytes ${sizeBytes} exceeds the limit`);
    }
    if (!uploadsById.has(uploadId)) {
      const usedBytes = sumMediaBytes(team.listRecords('mediaAsset'));
      assertWithinTierLimit(
        team.getRecord('team', team.id).tier,
        'mediaBytes',
        usedBytes + sizeBytes,
      );
      updateAsset(assetId, { status: 'uploading', sizeBytes: asset.sizeBytes + sizeBytes });
    }
    return { body: beginUpload(uploadId, sizeBytes) };
  });
  api.addRoute('PUT', '/media-uploads/:id', ({ params, query, body }) => {
    const upload = uploadsById.get(params.id);
    const chunk = Buffer.from(body);
    if (createHash('sha256').update(chunk).digest('hex') !== query.sha256) {
      throw createHttpError(400, 'checksum_mismatch', `the chunk at ${query.offset} is corrupt`);
    }
    if (query.offset !== upload.bytes.length) {
      throw createHttpError(409, 'offset_mismatch', `offset ${query.offset} is not confirmed`);
    }
    upload.bytes = Buffer.concat([upload.bytes, chunk]);
    upload.offsets.push(query.offset);
    return { body: beginUpload(params.id, upload.sizeBytes) };
  });
  api.addRoute('POST', '/media/:id/process', ({ params, body }) => {
    const asset = getAsset(params.id);
    const finishedUploads = listUploads(asset).filter(
      ({ bytes, sizeBytes }) => bytes.length === sizeBytes,
    );
    if (asset.isUploaded || finishedUploads.length === asset.fileCount) {
      startProcessing(asset.id, body.requestId);
    }
    return { body: getAsset(asset.id) };
  });
  api.addRoute('POST', '/media/:id/cancel', ({ params: { id } }) => {
    clearTimeout(timersByAssetId.get(id));
    return {
      body: updateAsset(id, {
        status: getAsset(id).outputId ? 'ready' : 'pending',
        progress: null,
      }),
    };
  });
  api.addRoute('GET', '/media/:id/levels', ({ params }) => {
    if (settings.levelsErrorCode) {
      throw createHttpError(409, settings.levelsErrorCode, `mediaAsset ${params.id} has no levels`);
    }
    return { body: { windowMs: LEVEL_WINDOW_MS, levelsDb: getRecording(params.id).levelsDb } };
  });
  api.addRoute('POST', '/media/urls', ({ body }) => {
    const assets = body.assetIds.map((id) => team.getRecord('mediaAsset', id)).filter(Boolean);
    const describeUrls = ({ id, kind, source, hasProxy, outputId }) => ({
      id,
      outputId,
      thumbnailUrl: source && kind !== 'audio' ? `/files/${id}/thumbnail` : null,
      proxyUrl: hasProxy ? `/files/${id}/original` : null,
      outputUrl: outputId && `/files/${outputId}/result`,
    });
    return {
      body: { expiresAt: new Date(Date.now() + URL_LIFETIME_MS), assets: assets.map(describeUrls) },
    };
  });

  const storeLogo = (logoId) =>
    seed('watermarkSettings', { id: team.id, logoId, logoWidth: 400, logoHeight: 100 });
  api.addRoute('POST', '/media/logo/upload-url', ({ body }) => ({
    body: beginUpload(body.id, body.sizeBytes),
  }));
  api.addRoute('PUT', '/media/logo', ({ body }) => ({ body: storeLogo(body.id) }));
  api.addRoute('DELETE', '/media/logo', () => ({ body: storeLogo(null) }));
  api.addRoute('GET', '/media/logo', () => {
    const logoId = getLogoId();
    return { body: { logoId, url: logoId && '/files/logo', dataUrl: logoId && LOGO_DATA_URL } };
  });

  /** Stores an asset that has been uploaded and processed, and returns it. */
  function seedReadyAsset(values, recording = createRecording()) {
    const asset = seed('mediaAsset', { name: 'Onboard', kind: 'video', sizeBytes: 1e6, ...values });
    recordingsByAssetId.set(asset.id, recording);
    return finishProcessing(asset);
  }

  return { settings, listUploads, seedReadyAsset, storeLogo };
}
