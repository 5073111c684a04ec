import { DomainError } from '@outlap/domain/errors';
import { Mutex } from 'async-mutex';

const FORMAT_VERSION = 1;
const CACHE_KEY_NAME = 'outlap.cacheKey';

async function loadCacheKey({ secureStore, cipher }) {
  let encodedKey = await secureStore.getItem(CACHE_KEY_NAME);
  if (!encodedKey) {
    encodedKey = await cipher.generateKey();
    await secureStore.setItem(CACHE_KEY_NAME, encodedKey);
  }
  return cipher.importKey(encodedKey);
}

/**
 * JSON values by name, for one member or for the device. The storage key is the AES-GCM additional
 * data, so an entry cannot be moved to another name or member. One entry is written atomically.
 */
function createCacheScope({ keyValueStore, cipher }, cacheKey, scopeName) {
  const prefix = `outlap/v${FORMAT_VERSION}/${scopeName}/`;
  const writeMutex = new Mutex();
  let isClosed = false;

  function runWrite(write) {
    return writeMutex.runExclusive(async () => {
      if (isClosed) {
        throw new DomainError('session_closed', `cache scope ${scopeName} is closed`);
      }
      try {
        await write();
      } catch (error) {
        throw new DomainError('not_saved', `the cache write failed: ${error.message}`);
      }
    });
  }

  async function encryptEntry([name, value]) {
    const storageKey = prefix + name;
    return [storageKey, await cipher.encrypt(JSON.stringify(value), cacheKey, storageKey)];
  }

  async function listNames() {
    const storageKeys = await keyValueStore.getAllKeys();
    return storageKeys.filter((key) => key.startsWith(prefix)).map((k) => k.slice(prefix.length));
  }

  /** Returns the readable `[name, value]` entries, and the names that fail authentication. */
  async function readEntries(names) {
    const storedPairs = await keyValueStore.multiGet(names.map((name) => prefix + name));
    const entries = [];
    const unreadableNames = [];
    await Promise.all(
      storedPairs
        .filter(([, ciphertext]) => ciphertext !== null)
        .map(async ([storageKey, ciphertext]) => {
          const name = storageKey.slice(prefix.length);
          try {
            entries.push([
              name,
              JSON.parse(await cipher.decrypt(ciphertext, cacheKey, storageKey)),
            ]);
          } catch {
            unreadableNames.push(name);
          }
        }),
    );
    return { entries, unreadableNames };
  }

  async function removeKeys(names) {
    if (names.length > 0) {
      await keyValueStore.multiRemove(names.map((name) => prefix + name));
    }
  }

  return {
    listNames,
    readEntries,
    readValue: async (name) => (await readEntries([name])).entries[0]?.[1],
    writeEntries: (entries) =>
      runWrite(async () => {
        if (entries.length > 0) {
          await keyValueStore.multiSet(await Promise.all(entries.map(encryptEntry)));
        }
      }),
    removeEntries: (names) => runWrite(() => removeKeys(names)),

    /** Refuses further writes, and resolves once the current one has ended. */
    close() {
      isClosed = true;
      return writeMutex.waitForUnlock();
    },
    erase: () => writeMutex.runExclusive(async () => removeKeys(await listNames())),
  };
}

export async function openEncryptedCache(adapters) {
  const cacheKey = await loadCacheKey(adapters);
  return { openScope: (scopeName) => createCacheScope(adapters, cacheKey, scopeName) };
}
