import { createDeviceStorage } from './testAdapters';
import { startDevice } from './testDevice';

/** Writes one key at a time, as iOS does, and stops for good after `faults.writesUntilCrash`. */
function createCrashingStore({ values }, faults) {
  function writeEach(items, write) {
    for (const item of items) {
      faults.writesUntilCrash -= 1;
      if (faults.writesUntilCrash < 0) {
        throw new Error('the process was killed');
      }
      write(item);
    }
  }
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => writeEach(pairs, ([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => writeEach(keys, (key) => values.delete(key)),
  };
}

/** Each request takes the next entry of `faults.network`. A delayed request arrives when told. */
function createFaultyAdapter(deliver, faults, delayedRequests) {
  return async (config) => {
    const fault = faults.network.shift();
    if (fault === 'delayRequest' || fault === 'duplicateRequest') {
      delayedRequests.push(() => deliver(config));
    }
    if (fault === 'partition' || fault === 'delayRequest') {
      throw new Error('Network Error');
    }
    const response = await deliver(config);
    if (fault === 'loseResponse') {
      throw new Error('Network Error');
    }
    return response;
  };
}

/** A real store whose storage, network and clock can be made to fail. */
export async function startFaultyDevice({ credentials, apiUrl, deliver }) {
  const storage = createDeviceStorage();
  const faults = { network: [], writesUntilCrash: Infinity, clockOffsetMs: 0 };
  const delayedRequests = [];
  const options = {
    storage,
    apiUrl,
    keyValueStore: createCrashingStore(storage, faults),
    httpAdapter: createFaultyAdapter(deliver, faults, delayedRequests),
    clock: { now: () => Date.now() + faults.clockOffsetMs },
  };

  const device = {
    faults,
    memberId: credentials.member.id,
    store: await startDevice({ ...options, credentials }),
    hasCrashed: () => faults.writesUntilCrash < 0,
    async restart() {
      faults.writesUntilCrash = Infinity;
      device.store = await startDevice(options);
    },
    async deliverDelayedRequests() {
      for (const deliverRequest of delayedRequests.splice(0)) {
        await deliverRequest();
      }
    },
  };
  await device.store.sync();
  return device;
}
