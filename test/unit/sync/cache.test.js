import { createBlobStore } from '../../../src/services/cache/blobStore';
import { openEncryptedCache } from '../../../src/services/cache/encryptedCache';
import { selectCacheDamage } from '../../../src/store/selectors/sync';
import { updateRecord } from '../../../src/store/thunks/edits';
import { createTestAdapters } from '../../support/testAdapters';
import { createSyncFixture } from './syncFixture';

const findKey = (device, part) =>
  [...device.adapters.storage.values.keys()].find((key) => key.includes(part));

async function openScope() {
  const adapters = createTestAdapters({});
  const cache = (await openEncryptedCache(adapters)).openScope('member');
  return { cache, values: adapters.storage.values };
}

test('the key-value store holds no readable record, edit or key', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  await device.dispatch(updateRecord('car', fixture.car.id, { name: 'Secret name' }));
  const { values, secrets } = device.adapters.storage;

  const storedText = [...values].flatMap(([key, value]) => [key, value, atob(value)]).join();

  for (const secret of ['Secret name', 'Lakeside', secrets.get('outlap.cacheKey')]) {
    expect(storedText).not.toContain(secret);
  }
});

test('an entry that is moved to another name is unreadable', async () => {
  const { cache, values } = await openScope();
  await cache.writeEntries([['mine', 1]]);
  values.set('outlap/v1/member/theirs', values.get('outlap/v1/member/mine'));

  expect(await cache.readEntries(['mine', 'theirs'])).toEqual({
    entries: [['mine', 1]],
    unreadableNames: ['theirs'],
  });
});

test.each(['records/car/', 'records/setupChange/'])(
  'a corrupt %s entry is pulled again, and no edit is lost',
  async (part) => {
    const fixture = createSyncFixture();
    const device = await fixture.addDevice();
    await fixture.changePressure(device, 1.6, 1.7);
    await device.sync();
    await fixture.changePressure(device, 1.7, 1.8);
    device.adapters.storage.values.set(findKey(device, part), 'corrupt');

    const restartedDevice = await device.restart();
    await restartedDevice.sync();

    expect(selectCacheDamage(restartedDevice.getState())).toEqual({ lostEditCount: 0 });
    expect(
      ['car', 'setupChange'].map((entity) => restartedDevice.listRecords(entity).length),
    ).toEqual([1, 2]);
  },
);

test('a lost key leads to a new pull, and reports the unsent edits as lost', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  await fixture.changePressure(device, 1.6, 1.7);
  device.adapters.storage.secrets.delete('outlap.cacheKey');

  const restartedDevice = await device.restart();
  await restartedDevice.sync();

  expect(selectCacheDamage(restartedDevice.getState())).toEqual({ lostEditCount: 1 });
  expect(restartedDevice.getRecord('car', fixture.car.id).name).toBe('Cayman GT4');
});

test('a failed write rejects with not_saved and shows no edit', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  device.adapters.keyValueStore.multiSet = () => Promise.reject(new Error('disk full'));

  await expect(
    device.dispatch(updateRecord('car', fixture.car.id, { name: 'Spare' })),
  ).rejects.toMatchObject({ code: 'not_saved' });
  expect(device.getRecord('car', fixture.car.id).name).toBe('Cayman GT4');
});

test('a large blob is split below Android’s row limit and read back whole', async () => {
  const { cache, values } = await openScope();
  const blobs = createBlobStore(cache, Date);
  const trace = '€🏁'.repeat(700_000);

  await blobs.writeBlob('trace', trace);

  expect(Math.max(...[...values.values()].map((value) => value.length))).toBeLessThan(2_000_000);
  expect((await blobs.readBlob('trace')) === trace).toBe(true);
});

test('a blob is evicted after 60 days', async () => {
  const { cache, values } = await openScope();
  await createBlobStore(cache, { now: () => 0 }).writeBlob('trace', [1, 2]);

  await createBlobStore(cache, { now: () => 61 * 24 * 3600_000 }).evictOldBlobs();

  expect(values.size).toBe(0);
});
