import { startSyncScheduler } from '../../../src/store/syncScheduler';
import { createSyncFixture } from './syncFixture';

let stopScheduler;
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

async function startScheduledDevice(options) {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice(options);
  stopScheduler = startSyncScheduler(device, device.adapters);
  await jest.advanceTimersByTimeAsync(0);
  const renameCarOnServer = () => fixture.seed('car', { id: fixture.car.id, name: 'Theirs' });
  return {
    ...fixture,
    device,
    renameCarOnServer,
    getCarName: () => device.getRecord('car', fixture.car.id).name,
  };
}

test('an edit is sent at once', async () => {
  const { device, changePressure, getServerPressures } = await startScheduledDevice();

  await changePressure(device, 1.6, 1.7);
  await jest.advanceTimersByTimeAsync(0);

  expect(getServerPressures().fl).toBe(1.7);
});

test('a teammate’s edit arrives with the next poll, after 2 s', async () => {
  const { renameCarOnServer, getCarName } = await startScheduledDevice();
  renameCarOnServer();

  await jest.advanceTimersByTimeAsync(2000);

  expect(getCarName()).toBe('Theirs');
});

test('a reconnect syncs at once, whatever the backoff', async () => {
  const { device, changePressure, getServerPressures } = await startScheduledDevice();
  device.adapters.setIsOnline(false);
  await changePressure(device, 1.6, 1.7);
  await jest.advanceTimersByTimeAsync(100_000);

  device.adapters.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getServerPressures().fl).toBe(1.7);
});

test('the app syncs on its return to the foreground, and not in the background', async () => {
  let enterForeground;
  const appState = {
    isActive: () => false,
    addForegroundListener(listener) {
      enterForeground = listener;
      return () => {};
    },
  };
  const { renameCarOnServer, getCarName } = await startScheduledDevice({ appState });
  renameCarOnServer();
  await jest.advanceTimersByTimeAsync(60_000);
  const nameInBackground = getCarName();

  await enterForeground();

  expect([nameInBackground, getCarName()]).toEqual(['Cayman GT4', 'Theirs']);
});

test('a slow call marks the sync as pending', async () => {
  const { api, device } = await startScheduledDevice();
  api.addRoute('GET', '/sync', () => new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(4000);

  expect(device.getState().sync.isSlow).toBe(true);
});
