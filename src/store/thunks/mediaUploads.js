import { DomainError } from '@outlap/domain/errors';
import { MAX_LOGO_BYTES } from '@outlap/domain/media';
import { assertWithinTierLimit } from '@outlap/domain/tiers';
import { deleteLogo, getMediaLimits } from '../../services/api/media';
import { detectFileKind, findFileError, sumFileBytes } from '../../services/media/pickedFiles';
import {
  MAX_FILE_BYTES_NAME,
  selectAssetUploads,
  selectLogoUpload,
  selectMaxFileBytes,
  selectUsedMediaBytes,
} from '../selectors/media';
import { selectTeam } from '../selectors/records';
import { createRecord } from './edits';
import { saveLocalValue } from './localValues';
import { createSessionThunk } from './sessionThunk';
import { syncNow } from './sync';
import {
  cancelUpload,
  deleteRecordWithUploads,
  enqueueUpload,
  pauseUpload,
  resumeUpload,
} from './uploads';

/** Remembers the server's file size limit, so that a file is also refused in time while offline. */
export const refreshMediaLimits = createSessionThunk(async ({ api, dispatch }) => {
  const { maxFileBytes } = await getMediaLimits(api);
  await dispatch(saveLocalValue(MAX_FILE_BYTES_NAME, maxFileBytes));
});

function createAssetUploadsThunk(uploadThunk) {
  return createSessionThunk(({ dispatch, getState }, assetId) =>
    Promise.all(selectAssetUploads(getState(), assetId).map(({ id }) => dispatch(uploadThunk(id)))),
  );
}

export const pauseAssetUploads = createAssetUploadsThunk(pauseUpload);
export const resumeAssetUploads = createAssetUploadsThunk(resumeUpload);

export const deleteAsset = (assetId) => deleteRecordWithUploads('mediaAsset', assetId);

/** Throws `tier_limit` unless the team's storage has room for `files`. */
export const assertStorageAvailable = createSessionThunk(({ getState }, files) => {
  const requestedBytes = selectUsedMediaBytes(getState()) + sumFileBytes(files);
  assertWithinTierLimit(selectTeam(getState()).tier, 'mediaBytes', requestedBytes);
});

/** Creates one asset with `fields` from `files`, which are joined in order, and resolves to its ID. */
export const uploadAsset = createSessionThunk(async ({ dispatch, getState }, files, fields) => {
  const maxFileBytes = selectMaxFileBytes(getState());
  const fileError = files.map((file) => findFileError(file, maxFileBytes)).find(Boolean);
  if (fileError) {
    throw fileError;
  }
  await dispatch(assertStorageAvailable(files));

  const payload = { ...fields, kind: detectFileKind(files[0]), fileCount: files.length };
  const assetId = await dispatch(createRecord('mediaAsset', payload));
  const target = { kind: 'media', entity: 'mediaAsset', recordId: assetId };
  const totalBytes = sumFileBytes(files);
  try {
    for (const [fileIndex, file] of files.entries()) {
      await dispatch(enqueueUpload({ ...target, file, params: { fileIndex, totalBytes } }));
    }
  } catch (error) {
    // Without all of its files, the asset could never finish.
    await dispatch(deleteAsset(assetId));
    throw error;
  }
  return assetId;
});

/** Queues `file` as the team's logo, in place of a logo that is still queued. */
export const uploadLogo = createSessionThunk(async ({ dispatch, getState }, file) => {
  if (detectFileKind(file) !== 'image') {
    throw new DomainError('invalid_logo', `${file.name} has type ${file.mimeType}`);
  }
  const fileError = findFileError(file, MAX_LOGO_BYTES);
  if (fileError) {
    throw fileError;
  }
  const previousUpload = selectLogoUpload(getState());
  if (previousUpload) {
    await dispatch(cancelUpload(previousUpload.id));
  }
  const recordId = selectTeam(getState()).id;
  await dispatch(enqueueUpload({ kind: 'logo', entity: 'watermarkSettings', recordId, file }));
});

export const removeLogo = createSessionThunk(async ({ api, dispatch }) => {
  await deleteLogo(api);
  await dispatch(syncNow());
});
