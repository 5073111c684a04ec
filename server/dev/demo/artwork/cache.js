// Drawing the videos takes seconds, so the files are kept until the drawing code changes.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createFileStorage } from '../../../src/storage/file-storage.js';

const SOURCE_DIRECTORY = new URL('./', import.meta.url);
const CACHE_DIRECTORY = new URL('../../../node_modules/.cache/outlap-demo', import.meta.url);

function hashSources() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(SOURCE_DIRECTORY)) {
    hash.update(readFileSync(new URL(fileName, SOURCE_DIRECTORY)));
  }
  return hash.digest('hex');
}

/** Returns the bytes that `createFile()` resolves to, from the cache when they are there. */
export async function loadArtwork(createFile) {
  const cache = createFileStorage({ storageDirectory: fileURLToPath(CACHE_DIRECTORY) });
  const key = `${hashSources()}/${createFile.name}`;
  if (!existsSync(cache.resolvePath(key))) {
    await cache.writeAtomically(key, async (path) => writeFile(path, await createFile()));
  }
  return readFile(cache.resolvePath(key));
}
