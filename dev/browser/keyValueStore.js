// AsyncStorage uses localStorage in a browser, whose 5 MB cannot hold a season.
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const store = createStore('outlap', 'cache');

export const keyValueStore = {
  getAllKeys: () => keys(store),
  multiGet: async (storageKeys) =>
    (await getMany(storageKeys, store)).map((value, index) => [storageKeys[index], value ?? null]),
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (storageKeys) => delMany(storageKeys, store),
};
