// Each fixture is a phone's storage as that release wrote it. It never changes: a release with a
// new format keeps reading it, and adds a fixture of its own.
import { selectCacheDamage, selectUploads } from '../../src/store/selectors/sync';
import { saveLocalValue } from '../../src/store/thunks/localValues';
import { storeChanges } from '../../src/store/thunks/persistence';
import { createSessionThunk } from '../../src/store/thunks/sessionThunk';
import storageOfRelease100 from '../fixtures/cache-1.0.0.json';
import storageOfRelease120 from '../fixtures/cache-1.2.0.json';
import { createDeviceStorage } from '../support/testAdapters';
import { startDevice } from '../support/testDevice';

function openReleasedCache(releasedStorage = storageOfRelease100) {
  const storage = {
    ...createDeviceStorage(),
    secrets: new Map(Object.entries(releasedStorage.secrets)),
    values: new Map(Object.entries(releasedStorage.values)),
  };
  return startDevice({ storage });
}

test('the member is still signed in, and no entry is unreadable', async () => {
  const state = (await openReleasedCache()).getState();

  expect(state.auth.status).toBe('signedIn');
  expect(selectCacheDamage(state)).toBeUndefined();
});

test('the records show with the queued edits on top', async () => {
  const device = await openReleasedCache();

  expect(device.listRecords('car')).toMatchObject([{ number: '27', name: 'Spare' }]);
  expect(device.listRecords('setupSheet')[0].sections.tires.coldPressure.fl).toBe(1.7);
});

test('the queue keeps its order and its held and refused ops', async () => {
  const { queue } = (await openReleasedCache()).getState();

  expect(queue.map(({ entity, status }) => [entity, status])).toEqual([
    ['setupSheet', 'held'],
    ['event', 'rejected'],
    ['car', 'pending'],
    ['mediaAsset', 'pending'],
  ]);
});

test('the waiting upload, the local values and the preferences are kept', async () => {
  const state = (await openReleasedCache()).getState();

  expect(selectUploads(state)).toMatchObject([{ fileName: 'pit-stop.mp4', status: 'queued' }]);
  expect(state.local['firstSteps/isHidden']).toBe(true);
  expect(state.preferences.theme).toBe('dark');
});

test('the records of release 1.2.0 show with the queued edits on top', async () => {
  const device = await openReleasedCache(storageOfRelease120);

  expect(device.listRecords('car')).toMatchObject([{ number: '27' }]);
  expect(device.listRecords('setupChange')).toMatchObject([{ oldValue: 1.6, newValue: 1.7 }]);
  expect(device.getState().queue).toMatchObject([{ op: 'delete', target: { subject: 'Spare' } }]);
});

test('records that are stored later join the released ones', async () => {
  const device = await openReleasedCache();
  const [car] = device.listRecords('car');
  const changes = [
    { entity: 'car', id: car.id, record: { ...car, number: '7', version: car.version + 1 } },
    { entity: 'car', id: 'new', record: { ...car, id: 'new', number: '8' } },
  ];

  await device.dispatch(createSessionThunk(storeChanges)(changes));

  const cars = (await device.restart()).listRecords('car');
  expect(cars.map(({ number }) => number).sort()).toEqual(['7', '8']);
});

/** Returns the candidate A of `session` after a restart, given its drafts by base sheet ID. */
async function reopenCandidate(draftsBySheetId) {
  const device = await openReleasedCache();
  for (const [sheetId, draft] of Object.entries(draftsBySheetId)) {
    await device.dispatch(saveLocalValue(`sheetVariant/${sheetId}#session/A`, draft));
  }
  return (await device.restart()).getState().local['sheetVariant/session/A'];
}

test('a gearing candidate on another session’s sheet is kept', async () => {
  expect(await reopenCandidate({ earlier: { reason: 'Long' } })).toEqual({ reason: 'Long' });
});

test('a gearing candidate on the session’s own sheet replaces an earlier one', async () => {
  const drafts = { session: { reason: 'Short' }, earlier: { reason: 'Long' } };

  expect(await reopenCandidate(drafts)).toEqual({ reason: 'Short' });
});
