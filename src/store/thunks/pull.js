import { fetchChanges } from '../../services/api/sync';
import {
  BLOB_PART_PREFIX,
  BLOB_PREFIX,
  filterNames,
  LOCAL_PREFIX,
} from '../../services/cache/cacheNames';
import { selectHasRecords, selectSignedInMember } from '../selectors/records';
import { localValuesCleared } from '../slices/localSlice';
import { releaseSettledHolds } from './conflicts';
import { storeChanges, storeSnapshot } from './persistence';

/** A member who became a sponsor keeps no track data: no traces, local results or drafts. */
async function purgeOnDemotion({ cache, dispatch, getState }, changes) {
  const member = selectSignedInMember(getState());
  const ownChange = changes.find(({ entity, id }) => entity === 'member' && id === member.id);
  if (ownChange?.record?.role === 'sponsor' && member.role !== 'sponsor') {
    const names = await cache.listNames();
    await cache.removeEntries(filterNames(names, BLOB_PREFIX, BLOB_PART_PREFIX, LOCAL_PREFIX));
    dispatch(localValuesCleared());
  }
}

function storePull(scope, { isSnapshot, changes, cursor }) {
  return scope.runExclusive(async () => {
    if (isSnapshot) {
      await purgeOnDemotion(scope, changes);
      await storeSnapshot(scope, changes, cursor);
    } else {
      await storeChanges(scope, changes, cursor);
    }
    await releaseSettledHolds(scope);
  });
}

/**
 * Fetches every page and stores them together, which writes each partition once. If a later page
 * fails, the earlier ones are kept, unless they are part of a snapshot.
 */
export async function pullChanges(scope) {
  const initialCursor = scope.getState().records.cursor;
  let pull = {
    // Records without a cursor survive from a damaged cache, and may since have been deleted.
    isSnapshot: !initialCursor && selectHasRecords(scope.getState()),
    changes: [],
    cursor: initialCursor,
    hasMore: true,
  };

  try {
    while (pull.hasMore) {
      const page = await fetchChanges(scope.api, pull.cursor);
      pull = {
        ...page,
        isSnapshot: pull.isSnapshot || page.reset,
        changes: page.reset ? page.changes : pull.changes.concat(page.changes),
      };
    }
  } finally {
    if (pull.cursor !== initialCursor && !(pull.isSnapshot && pull.hasMore)) {
      await storePull(scope, pull);
    }
  }
}
