import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getEntity } from '@outlap/domain/entities';
import { DomainError } from '@outlap/domain/errors';
import { LEVEL_WINDOW_MS } from '@outlap/domain/media';
import { assertWithinTierLimit, TIER_LIMITS } from '@outlap/domain/tiers';
import { parseInput } from '@outlap/domain/validation';
import { HttpError } from '../../http/errors.js';
import { selectRecord } from '../sync/record-queries.js';
import { reloadMember, runAsMember } from '../teams/membership.js';
import { beginUpload, completeUpload } from '../uploads/service.js';
import * as queries from './asset-queries.js';
import { cancelRenders, NO_FAILURE, startProcessing } from './processing.js';
import { getAssetKeys } from './storage-keys.js';

const UNFINISHED_UPLOAD_CODES = ['upload_incomplete', 'upload_not_found'];

/** The Upload of a file that has arrived, for a device that lost the response which said so. */
export function describeFinishedUpload(id, sizeBytes) {
  return { uploadUrl: `/uploads/${id}`, sizeBytes, receivedBytes: sizeBytes };
}

export function assertFileSize(sizeBytes, maxFileBytes) {
  if (sizeBytes > maxFileBytes) {
    const message = `sizeBytes ${sizeBytes} exceeds the limit of ${maxFileBytes}`;
    throw new DomainError('file_too_large', message, { maxFileBytes });
  }
}

/** Adds `sizeBytes` to the asset. The team lock keeps concurrent uploads within the quota. */
export async function reserveQuota(transaction, member, asset, sizeBytes) {
  const usedBytes = await queries.selectUsedBytes(transaction);
  assertWithinTierLimit(member.tier, 'mediaBytes', usedBytes + sizeBytes);
  return queries.updateAsset(transaction, asset.id, { sizeBytes: asset.sizeBytes + sizeBytes });
}

export function getMediaLimits({ config, database }, member) {
  return database.runInTeamScope(member.teamId, async (transaction) => {
    const { mediaBytes } = TIER_LIMITS[(await reloadMember(transaction, member)).tier];
    return {
      maxFileBytes: config.maxMediaFileBytes,
      usedBytes: await queries.selectUsedBytes(transaction),
      quotaBytes: Number.isFinite(mediaBytes) ? mediaBytes : null,
    };
  });
}

async function addFile(transaction, member, asset, file) {
  if (asset.clip || file.fileIndex >= asset.fileCount) {
    throw new DomainError('invalid', `mediaAsset ${asset.id} has no fileIndex ${file.fileIndex}`);
  }
  await reserveQuota(transaction, member, asset, file.sizeBytes);
  await queries.updateAsset(transaction, asset.id, { status: 'uploading', ...NO_FAILURE });
  return queries.insertFile(transaction, { ...file, id: randomUUID(), assetId: asset.id });
}

/** Starts or resumes the upload of one of the asset's files. */
export function beginFileUpload(context, member, { assetId, fileIndex = 0, fileName, sizeBytes }) {
  assertFileSize(sizeBytes, context.config.maxMediaFileBytes);
  return runAsMember(context, member, 'media:write', async (transaction, currentMember) => {
    const asset = await queries.selectExistingAsset(transaction, assetId);
    const files = await queries.selectFiles(transaction, asset.id);
    const file =
      files.find((candidate) => candidate.fileIndex === fileIndex) ??
      (await addFile(transaction, currentMember, asset, { fileIndex, fileName, sizeBytes }));
    if (file.sizeBytes !== sizeBytes) {
      throw new DomainError('invalid', `fileIndex ${fileIndex} has sizeBytes ${file.sizeBytes}`);
    }
    if (file.isComplete) {
      return describeFinishedUpload(file.id, sizeBytes);
    }
    const storageKey = getAssetKeys(member.teamId, asset.id).getOriginal(file.id);
    return beginUpload(context, transaction, { id: file.id, storageKey, sizeBytes });
  });
}

/** Returns whether the file has fully arrived. */
async function completeFile(transaction, file) {
  try {
    await completeUpload(transaction, file.id);
  } catch (error) {
    if (UNFINISHED_UPLOAD_CODES.includes(error.code)) {
      return false;
    }
    throw error;
  }
  await queries.markFileComplete(transaction, file.id);
  return true;
}

/** Returns whether all of the asset's files have arrived. It throws when none has. */
async function completeFiles(transaction, asset) {
  let completeCount = 0;
  for (const file of await queries.selectFiles(transaction, asset.id)) {
    if (file.isComplete || (await completeFile(transaction, file))) {
      completeCount += 1;
    }
  }
  if (completeCount === 0) {
    throw new HttpError(409, 'upload_incomplete', `mediaAsset ${asset.id} has no complete file`);
  }
  return completeCount === asset.fileCount;
}

/** Stores `options` and starts processing. A joined asset starts only with its last file. */
export function processAsset(context, member, assetId, { requestId = randomUUID(), ...options }) {
  const values = parseInput(getEntity('mediaAsset').updateSchema, {
    ...options,
    processRequestId: requestId,
  });
  return runAsMember(context, member, 'media:write', async (transaction) => {
    const asset = await queries.selectExistingAsset(transaction, assetId);
    const awaitsUpload = !asset.isUploaded && !asset.clip;
    if (!awaitsUpload && asset.processRequestId === values.processRequestId) {
      return asset;
    }
    const isUploaded = awaitsUpload ? await completeFiles(transaction, asset) : asset.isUploaded;
    const nextAsset = await queries.updateAsset(transaction, asset.id, { ...values, isUploaded });
    return isUploaded || asset.clip ? startProcessing(context, transaction, nextAsset) : nextAsset;
  });
}

export function cancelProcessing(context, member, assetId) {
  return runAsMember(context, member, 'media:write', async (transaction) => {
    const asset = await queries.selectExistingAsset(transaction, assetId);
    if (asset.status !== 'processing') {
      return asset;
    }
    await cancelRenders(context, transaction, asset.id);
    const status = asset.outputId ? 'ready' : 'pending';
    return queries.updateAsset(transaction, asset.id, { status, progress: null });
  });
}

export function getAsset({ database }, member, assetId) {
  return database.runInTeamSnapshot(member.teamId, async (transaction) => {
    const asset = await queries.selectExistingAsset(transaction, assetId);
    const output =
      asset.outputId && (await selectRecord(transaction, 'mediaOutput', asset.outputId));
    return { ...asset, output };
  });
}

export async function readLevels({ storage }, teamId, assetId) {
  return new Int8Array(await readFile(storage.resolvePath(getAssetKeys(teamId, assetId).levels)));
}

export async function getLevels(context, member, assetId) {
  const asset = await getAsset(context, member, assetId);
  if (!asset.source) {
    throw new HttpError(409, 'media_not_ready', `mediaAsset ${assetId} is not inspected yet`);
  }
  const levelsDb = await readLevels(context, member.teamId, asset.id);
  return { windowMs: LEVEL_WINDOW_MS, levelsDb: Array.from(levelsDb) };
}
