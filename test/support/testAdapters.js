import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import { createBilling } from '../../src/services/billing';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** The format of device/cipher.js on Node's crypto, because Jest's expo-crypto is an empty mock. */
const nodeCipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  importKey: async (encodedKey) => Buffer.from(encodedKey, 'base64'),
  async encrypt(text, key, additionalText) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(Buffer.from(additionalText));
    const parts = [iv, cipher.update(text), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },
  async decrypt(ciphertext, key, additionalText) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, IV_BYTES));
    decipher.setAAD(Buffer.from(additionalText)).setAuthTag(bytes.subarray(-TAG_BYTES));
    const data = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
    return Buffer.concat([data, decipher.final()]).toString();
  },
  hashSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};

/** What survives a restart of the app. `pickedFiles` maps a picker's URI to its bytes. */
export function createDeviceStorage() {
  return { secrets: new Map(), values: new Map(), files: new Map(), pickedFiles: new Map() };
}

/** Adapters over `storage`. `setIsOnline` switches the connection, and `toasts` collects notices. */
export function createTestAdapters({ storage = createDeviceStorage(), httpAdapter, ...overrides }) {
  const { secrets, values, files, pickedFiles } = storage;
  const networkListeners = new Set();
  const toasts = [];
  let isOnline = true;

  return {
    storage,
    toasts,
    setIsOnline(value) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
    apiUrl: 'http://api.test',
    httpAdapter: (config) =>
      isOnline ? httpAdapter(config) : Promise.reject(new Error('Network Error')),
    clock: Date,
    createId: randomUUID,
    linkPrefixes: ['outlap://'],
    cipher: nodeCipher,
    createBilling,
    acquireWakeLock: () => () => {},
    showToast: (message) => toasts.push(message),
    secureStore: {
      getItem: async (name) => secrets.get(name) ?? null,
      setItem: async (name, value) => secrets.set(name, value),
      removeItem: async (name) => secrets.delete(name),
    },
    keyValueStore: {
      getAllKeys: async () => [...values.keys()],
      multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
      multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
      multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    },
    files: {
      copyToAppStorage: async (uri, name) => files.set(name, Uint8Array.from(pickedFiles.get(uri))),
      readRange: async (name, offset, length) => files.get(name).slice(offset, offset + length),
      getUri: async (name) => `file:///${name}`,
      remove: async (name) => files.delete(name),
    },
    network: {
      addListener(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    notifications: {
      reminders: [],
      hasPermission: async () => true,
      requestPermission: async () => true,
      getLaunchPath: () => undefined,
      addOpenListener: () => () => {},
      async replaceReminders(reminders) {
        this.reminders = reminders;
      },
    },
    appState: { isActive: () => true, addForegroundListener: () => () => {} },
    ...overrides,
  };
}
