import { BLOB_PART_PREFIX, BLOB_PREFIX, filterNames } from './cacheNames';

// Android cannot read a row above about 2 MB. UTF-8 and base64 can make a character 4 bytes.
const PART_LENGTH = 400_000;
const MAX_AGE_MS = 60 * 24 * 60 * 60 * 1000;

function listPartNames(name, partCount) {
  return Array.from({ length: partCount }, (_, index) => `${BLOB_PART_PREFIX}${name}/${index}`);
}

/**
 * Large values that can be fetched or computed again, such as lap traces. They are read on demand
 * and evicted by age. A name stands for one content, so include a version in it.
 */
export function createBlobStore(cache, clock) {
  async function writeBlob(name, value) {
    const text = JSON.stringify(value);
    const partCount = Math.ceil(text.length / PART_LENGTH);
    await cache.writeEntries(
      listPartNames(name, partCount).map((partName, index) => [
        partName,
        text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
      ]),
    );
    await cache.writeEntries([[BLOB_PREFIX + name, { partCount, writtenAt: clock.now() }]]);
  }

  /** Returns undefined when the blob is missing, incomplete or unreadable. */
  async function readBlob(name) {
    const manifest = await cache.readValue(BLOB_PREFIX + name);
    if (!manifest) {
      return undefined;
    }
    const partNames = listPartNames(name, manifest.partCount);
    const parts = new Map((await cache.readEntries(partNames)).entries);
    return parts.size === partNames.length
      ? JSON.parse(partNames.map((partName) => parts.get(partName)).join(''))
      : undefined;
  }

  const hasBlob = async (name) => Boolean(await cache.readValue(BLOB_PREFIX + name));

  async function evictOldBlobs() {
    const { entries } = await cache.readEntries(filterNames(await cache.listNames(), BLOB_PREFIX));
    const expiredNames = entries
      .filter(([, manifest]) => clock.now() - manifest.writtenAt > MAX_AGE_MS)
      .flatMap(([name, { partCount }]) => [
        ...listPartNames(name.slice(BLOB_PREFIX.length), partCount),
        name,
      ]);
    await cache.removeEntries(expiredNames);
  }

  return { writeBlob, readBlob, hasBlob, evictOldBlobs };
}
