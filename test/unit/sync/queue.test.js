import { CAR } from '../../../server/test/support/records';
import { selectHeldMergeFields } from '../../../src/store/selectors/sync';
import { getMergeNoticeName, resolveSheetMerge } from '../../../src/store/thunks/conflicts';
import { createRecord, deleteRecord, retryOp, updateRecord } from '../../../src/store/thunks/edits';
import { createSyncFixture } from './syncFixture';

const listStatuses = (device) => device.getState().queue.map((op) => op.status);

/** Leaves the device's change of the front left tire to 1.7 held against a teammate's 1.8. */
async function createHeldMerge() {
  const fixture = createSyncFixture();
  const [device, teammate] = [await fixture.addDevice(), await fixture.addDevice()];
  await fixture.changePressure(device, 1.6, 1.7);
  await fixture.changePressure(teammate, 1.6, 1.8);
  await teammate.sync();
  await device.sync();
  return { ...fixture, device, teammate };
}

test('an offline edit survives a restart', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  await device.dispatch(updateRecord('car', fixture.car.id, { name: 'Spare' }));

  expect((await device.restart()).getRecord('car', fixture.car.id).name).toBe('Spare');
});

test('an unreachable server counts an attempt and keeps the op', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  device.adapters.setIsOnline(false);
  await fixture.changePressure(device, 1.6, 1.7);

  await device.sync();
  await device.sync();

  expect(device.getState().queue).toMatchObject([{ status: 'pending', attempts: 2 }]);
});

test('the last write wins per changed field', async () => {
  const fixture = createSyncFixture();
  const [first, second] = [await fixture.addDevice(), await fixture.addDevice()];
  await first.dispatch(updateRecord('car', fixture.car.id, { name: 'First', number: '1' }));
  await second.dispatch(updateRecord('car', fixture.car.id, { name: 'Second' }));

  await first.sync();
  await second.sync();

  expect(fixture.team.getRecord('car', fixture.car.id)).toMatchObject({
    name: 'Second',
    number: '1',
  });
});

test('changes to different fields of a sheet merge by themselves, with a notice', async () => {
  const fixture = createSyncFixture();
  const [device, teammate] = [await fixture.addDevice(), await fixture.addDevice()];
  await fixture.changePressure(device, 1.6, 1.7, 'fl');
  await fixture.changePressure(teammate, 1.6, 1.8, 'fr');

  await teammate.sync();
  await device.sync();

  expect(fixture.getServerPressures()).toEqual({ fl: 1.7, fr: 1.8 });
  expect(device.getState().local[getMergeNoticeName(fixture.sheet.id)].theirFields).toEqual([
    { path: 'tires.coldPressure.fr', base: 1.6, theirs: 1.8 },
  ]);
});

test('a held merge survives a restart', async () => {
  const { device, sheet } = await createHeldMerge();

  const restartedDevice = await device.restart();

  expect(selectHeldMergeFields(restartedDevice.getState(), sheet.id)).toEqual([
    { path: 'tires.coldPressure.fl', base: 1.6, mine: 1.7, theirs: 1.8, isConflict: true },
  ]);
});

test('other ops go on while a sheet is held', async () => {
  const { device, car, team } = await createHeldMerge();

  await device.dispatch(updateRecord('car', car.id, { name: 'Spare' }));
  await device.sync();

  expect(team.getRecord('car', car.id).name).toBe('Spare');
});

test('deleting a held sheet’s event waits for the merge', async () => {
  const { device, event } = await createHeldMerge();

  await device.dispatch(deleteRecord('event', event.id));
  await device.sync();

  expect(listStatuses(device)).toEqual(['held', 'pending']);
});

test('choosing my value logs it as a change from theirs', async () => {
  const { device, sheet, team } = await createHeldMerge();

  await device.dispatch(resolveSheetMerge(sheet.id, { 'tires.coldPressure.fl': 'mine' }));
  await device.sync();

  expect(
    team.listRecords('setupChange').map(({ oldValue, newValue }) => [oldValue, newValue]),
  ).toEqual([
    [1.6, 1.8],
    [1.8, 1.7],
  ]);
});

test('a refused create is kept, and applies when retried after an upgrade', async () => {
  const fixture = createSyncFixture({ tier: 'plus' });
  const device = await fixture.addDevice();
  const carId = await device.dispatch(createRecord('car', CAR));
  fixture.seed('team', { id: fixture.team.id, tier: 'free' });
  await device.sync();
  const [refusedOp] = device.getState().queue;
  fixture.seed('team', { id: fixture.team.id, tier: 'plus' });
  await device.sync();

  await device.dispatch(retryOp(refusedOp.key));
  await device.sync();

  expect(refusedOp.error.code).toBe('tier_limit');
  expect(fixture.team.getRecord('car', carId).number).toBe('27');
});

test('a 413 halves the batch until it fits', async () => {
  const fixture = createSyncFixture();
  const batchSizes = [];
  const device = await fixture.addDevice({
    httpAdapter(config) {
      const opCount = config.data ? JSON.parse(config.data).ops.length : 0;
      batchSizes.push(opCount);
      return opCount > 2
        ? Promise.resolve({ status: 413, headers: {}, data: '' })
        : fixture.api.httpAdapter(config);
    },
  });
  for (const name of ['A', 'B', 'C', 'D']) {
    await device.dispatch(updateRecord('car', fixture.car.id, { name }));
  }

  await device.sync();

  expect(batchSizes.filter(Boolean)).toEqual([4, 2, 2]);
});

test('an edit during a push is sent afterwards without a conflict', async () => {
  const fixture = createSyncFixture();
  const statuses = [];
  let editDuringPush;
  const device = await fixture.addDevice({
    async httpAdapter(config) {
      const response = await fixture.api.httpAdapter(config);
      statuses.push(response.status);
      await editDuringPush?.();
      editDuringPush = undefined;
      return response;
    },
  });
  await fixture.changePressure(device, 1.6, 1.7);
  editDuringPush = () => fixture.changePressure(device, 1.7, 1.8);

  await device.sync();

  expect(fixture.getServerPressures().fl).toBe(1.8);
  expect(statuses).not.toContain(409);
});

/** Returns a synced device whose pushes still arrive, while its pulls fail. */
async function addDeviceWithoutPulls(fixture) {
  let isPullBlocked = false;
  const httpAdapter = (config) =>
    isPullBlocked && config.method === 'get'
      ? Promise.reject(new Error('Network Error'))
      : fixture.api.httpAdapter(config);
  const device = await fixture.addDevice({ httpAdapter });
  isPullBlocked = true;
  return device;
}

test('an applied op keeps its side effects when the pull after it fails', async () => {
  const fixture = createSyncFixture();
  const device = await addDeviceWithoutPulls(fixture);
  await fixture.changePressure(device, 1.6, 1.7);

  await device.sync();

  expect(device.listRecords('setupChange')).toMatchObject([{ newValue: 1.7, version: 1 }]);
});

test('an applied deletion removes its descendants when the pull after it fails', async () => {
  const fixture = createSyncFixture();
  const device = await addDeviceWithoutPulls(fixture);
  await device.dispatch(deleteRecord('event', fixture.event.id));

  await device.sync();

  expect(device.listRecords('session')).toEqual([]);
});
