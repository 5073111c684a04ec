import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { waitUntil } from '../../../server/dev/wait-until';
import { createAppStore } from '../../../src/store';
import { startApp } from '../../../src/store/thunks/session';
import { syncNow } from '../../../src/store/thunks/sync';
import { createSyncFixture } from './syncFixture';

// The capacities of a partition of sheets and of changes.
const SHEET_CAPACITY = 8;
const CHANGE_CAPACITY = 128;

const sortById = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

function seedRecords(fixture, count, entity, values) {
  return Array.from({ length: count }, () => fixture.seed(entity, values));
}

/** Returns the length of all the text that saving and syncing one edit writes to the cache. */
async function measureWrittenLength(sizeFactor) {
  const fixture = createSyncFixture();
  const { car, sheet } = fixture;
  seedRecords(fixture, sizeFactor * SHEET_CAPACITY, 'setupSheet', { carId: car.id });
  seedRecords(fixture, sizeFactor * CHANGE_CAPACITY + 1, 'setupChange', { sheetId: sheet.id });
  const device = await fixture.addDevice();
  const multiSet = jest.spyOn(device.adapters.keyValueStore, 'multiSet');

  await fixture.changePressure(device, 1.6, 1.7);
  await device.sync();

  return multiSet.mock.calls
    .flatMap(([pairs]) => pairs)
    .filter(([key]) => /\/(op|records)\//.test(key))
    .reduce((length, [, value]) => length + value.length, 0);
}

test('an edit writes as much with 100 times the records cached', async () => {
  expect(await measureWrittenLength(100)).toBe(await measureWrittenLength(1));
});

test('new records continue the last partition after a restart', async () => {
  const fixture = createSyncFixture();
  const device = await (await fixture.addDevice()).restart();
  fixture.seed('setupSheet', { carId: fixture.car.id });

  await device.sync();

  const keys = [...device.adapters.storage.values.keys()];
  expect(keys.filter((key) => key.includes('records/setupSheet/'))).toHaveLength(1);
});

/** Restarts a device that has cached one change, and leaves the read of its change log pending. */
async function startWithPendingHistory(fixture) {
  fixture.seed('setupChange', { sheetId: fixture.sheet.id });
  const { adapters } = await fixture.addDevice();
  const { multiGet } = adapters.keyValueStore;
  let finishHistoryRead;
  adapters.keyValueStore.multiGet = async (keys) => {
    if (keys.some((key) => key.includes('records/setupChange/'))) {
      await new Promise((resolve) => (finishHistoryRead = resolve));
    }
    return multiGet(keys);
  };
  const store = createAppStore(adapters);
  store.dispatch(startApp());
  await waitUntil(() => finishHistoryRead);
  return { store, finishHistoryRead };
}

test('an edit is saved while the change log is still being read', async () => {
  const fixture = createSyncFixture();
  const { store } = await startWithPendingHistory(fixture);

  await fixture.changePressure(store, 1.6, 1.7);

  expect(store.getState().queue).toHaveLength(1);
});

test('a sync waits until the change log has been read', async () => {
  const fixture = createSyncFixture();
  const { store, finishHistoryRead } = await startWithPendingHistory(fixture);
  await fixture.changePressure(store, 1.6, 1.7);

  const syncPromise = store.dispatch(syncNow());
  await setTimeout(50);
  const pressureDuringRead = fixture.getServerPressures().fl;
  finishHistoryRead();
  await syncPromise;

  expect([pressureDuringRead, fixture.getServerPressures().fl]).toEqual([1.6, 1.7]);
});

/** Syncs with a store that writes one key at a time, and fails after `writeCount` keys. */
async function syncUntilDiskIsFull(device, writeCount) {
  const { keyValueStore, storage } = device.adapters;
  let remainingCount = writeCount;
  const multiSet = jest.spyOn(keyValueStore, 'multiSet').mockImplementation(async (pairs) => {
    for (const [key, value] of pairs) {
      if (remainingCount === 0) {
        throw new Error('disk full');
      }
      remainingCount -= 1;
      storage.values.set(key, value);
    }
  });
  await device.sync();
  multiSet.mockRestore();
}

test('a tombstone removes a record that a failed sync wrote to the cache', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  const { id } = fixture.seed('setupSheet', { carId: fixture.car.id });
  await syncUntilDiskIsFull(device, 1);
  fixture.team.writeRecord('setupSheet', id, null);

  await device.sync();

  expect((await device.restart()).getRecord('setupSheet', id)).toBeUndefined();
});

const stepArbitrary = fc.record({
  createCount: fc.nat(2 * SHEET_CAPACITY),
  updatedIndexes: fc.array(fc.nat(), { maxLength: 3 }),
  deletedIndexes: fc.array(fc.nat(), { maxLength: 3 }),
  writeCount: fc.oneof(fc.nat(4), fc.constant(Infinity)),
  isRestarted: fc.boolean(),
});

async function checkSteps(steps) {
  const fixture = createSyncFixture();
  const { team, car } = fixture;
  const listSheets = () => team.listRecords('setupSheet');
  const getSheetId = (index) => listSheets()[index % listSheets().length].id;
  let device = await fixture.addDevice();

  for (const { createCount, updatedIndexes, deletedIndexes, writeCount, isRestarted } of steps) {
    seedRecords(fixture, createCount + deletedIndexes.length, 'setupSheet', { carId: car.id });
    updatedIndexes.forEach((index) => team.writeRecord('setupSheet', getSheetId(index), {}));
    deletedIndexes.forEach((index) => team.writeRecord('setupSheet', getSheetId(index), null));
    await syncUntilDiskIsFull(device, writeCount);
    device = isRestarted ? await device.restart() : device;
  }
  await device.sync();

  const cachedSheets = (await device.restart()).listRecords('setupSheet');
  expect(sortById(cachedSheets)).toEqual(sortById(listSheets()));
}

test('the cache holds the server’s records after any failed writes and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 2, maxLength: 8 });

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 1, numRuns: 200 });
}, 60_000);
