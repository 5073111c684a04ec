import { cancelAssetProcessing } from '../../services/api/media';
import { selectRecord, selectRecordsWhere } from '../selectors/records';
import { createRecord, saveEdits, updateRecord } from './edits';
import { createSessionThunk } from './sessionThunk';
import { syncNow } from './sync';

/** Processes the original again with `options`. It is an op, so offline it waits in the queue. */
export const requestProcessing = createSessionThunk(({ dispatch, adapters }, assetId, options) =>
  dispatch(
    updateRecord('mediaAsset', assetId, { ...options, processRequestId: adapters.createId() }),
  ),
);

export const cancelProcessing = createSessionThunk(async ({ api, dispatch }, assetId) => {
  await cancelAssetProcessing(api, assetId);
  await dispatch(syncNow());
});

/**
 * Writing a marker's `mediaAssetId` again moves it to the asset's new session. The alignment is
 * cleared, because it belongs to the previous session's laps.
 */
export const linkAsset = createSessionThunk(
  ({ dispatch, getState }, asset, { eventId, sessionId }) => {
    const isSameSession = sessionId === asset.sessionId;
    const markers = isSameSession
      ? []
      : selectRecordsWhere(getState(), 'clipMarker', 'mediaAssetId', asset.id);
    const payload = { eventId, sessionId, ...(!isSameSession && { alignment: null }) };
    return dispatch(
      saveEdits([
        { entity: 'mediaAsset', op: 'update', entityId: asset.id, payload },
        ...markers.map(({ id }) => ({
          entity: 'clipMarker',
          op: 'update',
          entityId: id,
          payload: { mediaAssetId: asset.id },
        })),
      ]),
    );
  },
);

/** Resolves to the ID of a new asset that the server cuts from `clip`'s source asset. */
export const exportClip = createSessionThunk(
  ({ dispatch, getState }, { name, watermark, clip }) => {
    const { eventId, sessionId } = selectRecord(getState(), 'mediaAsset', clip.assetId);
    return dispatch(
      createRecord('mediaAsset', { name, kind: 'video', eventId, sessionId, watermark, clip }),
    );
  },
);

/** Resolves to the marker of `lap`, in log time, and creates it unless the session has it already. */
export const markLap = createSessionThunk(async ({ dispatch, getState }, lap, label) => {
  const range = {
    telemetryFileId: lap.telemetryFileId,
    inMs: Math.max(0, Math.round(lap.startMs)),
    outMs: Math.round(lap.startMs + lap.timeMs),
  };
  const markers = selectRecordsWhere(getState(), 'clipMarker', 'sessionId', lap.sessionId);
  const markerId =
    markers.find((marker) => Object.keys(range).every((field) => marker[field] === range[field]))
      ?.id ??
    (await dispatch(createRecord('clipMarker', { ...range, sessionId: lap.sessionId, label })));
  return selectRecord(getState(), 'clipMarker', markerId);
});
