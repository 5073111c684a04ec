import { Mutex } from 'async-mutex';
import { getLocalResultName, selectLocalResult } from '../selectors/laps';
import { selectRecord } from '../selectors/records';
import { saveEdits } from './edits';
import { saveLocalValue } from './localValues';
import { createSessionThunk } from './sessionThunk';

/** Serializes the read-modify-write of local results. */
export function runWithLocalResults({ tasks }, callback) {
  tasks.localResultMutex ??= new Mutex();
  return tasks.localResultMutex.runExclusive(callback);
}

/**
 * Writes `{ isExcluded }` or `{ sessionId }` to `laps`. An edit of the phone's own lap stays in its
 * local result, and passes to the server's lap when that arrives.
 */
export const updateLaps = createSessionThunk((scope, laps, values) =>
  runWithLocalResults(scope, async () => {
    const { dispatch, getState } = scope;
    const lapIds = new Set(laps.map((lap) => lap.id));
    for (const fileId of new Set(laps.map((lap) => lap.telemetryFileId))) {
      const result = selectLocalResult(getState(), fileId);
      if (result?.laps) {
        const nextLaps = result.laps.map((lap) =>
          lapIds.has(lap.id) ? { ...lap, ...values } : lap,
        );
        await dispatch(saveLocalValue(getLocalResultName(fileId), { ...result, laps: nextLaps }));
      }
    }
    const edits = laps
      .filter((lap) => !lap.isLocal || selectRecord(getState(), 'lap', lap.id))
      .map((lap) => ({ entity: 'lap', op: 'update', entityId: lap.id, payload: values }));
    await dispatch(saveEdits(edits));
  }),
);
