import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

/** Files under STORAGE_DIRECTORY. A key is a relative path that starts with the team ID. */
export function createFileStorage({ storageDirectory }) {
  function resolvePath(key) {
    const filePath = path.resolve(storageDirectory, key);
    if (!filePath.startsWith(storageDirectory + path.sep)) {
      throw new Error(`storage key ${key} is outside the storage directory`);
    }
    return filePath;
  }

  /** Returns the key's path after creating its directory. */
  async function preparePath(key) {
    const filePath = resolvePath(key);
    await mkdir(path.dirname(filePath), { recursive: true });
    return filePath;
  }

  /** Calls `write(temporaryPath)` and then renames that file, so that no reader sees a part of it. */
  async function writeAtomically(key, write) {
    const filePath = await preparePath(key);
    const temporaryName = `partial-${randomUUID()}${path.extname(key)}`;
    const temporaryPath = path.join(path.dirname(filePath), temporaryName);
    try {
      const result = await write(temporaryPath);
      await rename(temporaryPath, filePath);
      return result;
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  /** Removes a file, or a directory with its contents. */
  function remove(key) {
    return rm(resolvePath(key), { recursive: true, force: true });
  }

  return { resolvePath, preparePath, writeAtomically, remove };
}
