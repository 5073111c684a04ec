import {
  DEFAULT_MAX_MEDIA_FILE_BYTES,
  DEFAULT_WATERMARK,
  getMarkerSourceRange,
} from '@outlap/domain/media';
import { createSelector } from '@reduxjs/toolkit';
import { getAssetStage } from '../../services/media/assetStage';
import { filterAssets } from '../../services/media/libraryFilters';
import { selectRecord, selectRecords, selectRecordsWhere } from './records';
import { selectIsOnline, selectQueue, selectUploads } from './sync';

export const ASSET_URLS_NAME = 'mediaUrls';
export const MAX_FILE_BYTES_NAME = 'maxMediaFileBytes';
export const TEAM_LOGO_NAME = 'teamLogo';

const NO_UPLOADS = [];
const UNSAVED_WATERMARK = { ...DEFAULT_WATERMARK, logoId: null };

const selectUploadsByAssetId = createSelector([selectUploads], (uploads) => {
  const uploadsByAssetId = new Map();
  for (const upload of uploads.filter(({ kind }) => kind === 'media')) {
    uploadsByAssetId.set(upload.recordId, [
      ...(uploadsByAssetId.get(upload.recordId) ?? []),
      upload,
    ]);
  }
  return uploadsByAssetId;
});

const selectRequestedAssetIds = createSelector([selectQueue], (ops) => {
  const requests = ops.filter(
    ({ entity, status, payload }) =>
      entity === 'mediaAsset' &&
      status === 'pending' &&
      (payload?.processRequestId || payload?.clip),
  );
  return new Set(requests.map((op) => op.entityId));
});

export function selectAssetUploads(state, assetId) {
  return selectUploadsByAssetId(state).get(assetId) ?? NO_UPLOADS;
}

export function selectAssetStage(state, asset) {
  return getAssetStage({
    asset,
    uploads: selectAssetUploads(state, asset.id),
    hasQueuedRequest: selectRequestedAssetIds(state).has(asset.id),
    isOnline: selectIsOnline(state),
  });
}

export function selectFilteredAssets(state, filters) {
  const getStage = (asset) => selectAssetStage(state, asset);
  return filterAssets(selectRecords(state, 'mediaAsset'), filters, getStage);
}

/** An aligned video comes first. Exported clips belong to the session too, but are not its footage. */
export function selectSessionVideos(state, sessionId) {
  return selectRecordsWhere(state, 'mediaAsset', 'sessionId', sessionId)
    .filter((asset) => asset.kind === 'video' && !asset.clip)
    .sort(
      (a, b) =>
        Boolean(b.alignment) - Boolean(a.alignment) || a.createdAt.localeCompare(b.createdAt),
    );
}

/** Returns the marker's own video, or else the first video of its session that contains it. */
export function selectMarkerVideo(state, marker) {
  return marker.mediaAssetId
    ? selectRecord(state, 'mediaAsset', marker.mediaAssetId)
    : selectSessionVideos(state, marker.sessionId).find((video) =>
        getMarkerSourceRange(marker, video),
      );
}

/** Includes the files that still wait on this phone, which the server has not counted yet. */
export const selectUsedMediaBytes = createSelector(
  [(state) => selectRecords(state, 'mediaAsset'), selectUploadsByAssetId],
  (assets, uploadsByAssetId) =>
    assets.reduce(
      (usedBytes, { id, sizeBytes }) =>
        usedBytes + (uploadsByAssetId.get(id)?.[0].params.totalBytes ?? sizeBytes),
      0,
    ),
);

export function selectMaxFileBytes(state) {
  return state.local[MAX_FILE_BYTES_NAME] ?? DEFAULT_MAX_MEDIA_FILE_BYTES;
}

export function selectWatermarkSettings(state) {
  return selectRecord(state, 'watermarkSettings', state.auth.member?.teamId) ?? UNSAVED_WATERMARK;
}

export function selectLogoUpload(state) {
  return selectUploads(state).find((upload) => upload.kind === 'logo');
}
