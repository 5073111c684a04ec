import { createAppStore } from '../../src/store';
import { selectRecord, selectRecords } from '../../src/store/selectors/records';
import { openSession, startApp } from '../../src/store/thunks/session';
import { syncNow } from '../../src/store/thunks/sync';
import { createTestAdapters } from './testAdapters';

/** A real store without screens. It syncs only when told. `credentials` sign it in. */
export async function startDevice({ credentials, ...adapterOptions }) {
  const adapters = createTestAdapters(adapterOptions);
  const store = createAppStore(adapters);
  await store.dispatch(startApp());
  if (credentials) {
    await store.dispatch(openSession(credentials));
  }

  return {
    ...store,
    adapters,
    sync: () => store.dispatch(syncNow()),
    getRecord: (entity, id) => selectRecord(store.getState(), entity, id),
    listRecords: (entity) => selectRecords(store.getState(), entity),
    /** Returns a new process on the same storage. */
    restart: () => startDevice({ ...adapterOptions, storage: adapters.storage }),
  };
}
