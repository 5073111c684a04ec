import { startDevice } from '../../support/testDevice';
import { createSyncFixture } from './syncFixture';

async function syncThrough(options) {
  const fixture = createSyncFixture();
  const device = await startDevice({
    credentials: fixture.api.addMember(fixture.team, { role: 'admin' }),
    ...options,
  });
  await device.sync();
  return device.getState().sync.errorCode;
}

/** `scheduleEvent(emit)` decides when the native mismatch event follows the failed request. */
function createMismatch(scheduleEvent) {
  let emit;
  return {
    pinning: { initialize: async () => {}, addMismatchListener: (listener) => (emit = listener) },
    async httpAdapter() {
      scheduleEvent(emit);
      throw new Error('Network Error');
    },
  };
}

test('a pin mismatch that is reported before the request fails is not offline', async () => {
  expect(await syncThrough(createMismatch((emit) => emit()))).toBe('insecure_connection');
});

test('a pin mismatch that is reported after the request fails is not offline', async () => {
  expect(await syncThrough(createMismatch((emit) => setImmediate(emit)))).toBe(
    'insecure_connection',
  );
});

test('a network error without a mismatch is offline', async () => {
  expect(await syncThrough(createMismatch(() => {}))).toBe('offline');
});

test('no request is sent when pinning cannot start', async () => {
  const httpAdapter = jest.fn();
  const pinning = {
    initialize: () => Promise.reject(new Error('not linked')),
    addMismatchListener() {},
  };

  expect(await syncThrough({ pinning, httpAdapter })).toBe('insecure_connection');
  expect(httpAdapter).not.toHaveBeenCalled();
});

test('a captive portal’s page counts as offline', async () => {
  const portalPage = {
    status: 200,
    headers: { 'content-type': 'text/html' },
    data: '<h1>Wi-Fi</h1>',
  };

  expect(await syncThrough({ httpAdapter: async () => portalPage })).toBe('offline');
});
