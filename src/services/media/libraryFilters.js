import { FAILED_STAGES } from './assetStage';

const STAGES_BY_GROUP = {
  ready: ['ready'],
  active: ['queued', 'uploading', 'awaitingFile', 'starting', 'processing'],
  waiting: ['offline', 'paused', 'unprocessed'],
  failed: FAILED_STAGES,
};

/** A null filter matches every asset. */
export const NO_FILTERS = { eventId: null, kind: null, stageGroup: null };

export function hasActiveFilter(filters) {
  return Object.values(filters).some(Boolean);
}

/** `getStage(asset)` is called only when the filters include a `stageGroup`. */
export function filterAssets(assets, { eventId, kind, stageGroup }, getStage) {
  return assets.filter(
    (asset) =>
      (!eventId || asset.eventId === eventId) &&
      (!kind || asset.kind === kind) &&
      (!stageGroup || STAGES_BY_GROUP[stageGroup].includes(getStage(asset))),
  );
}
