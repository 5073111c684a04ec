import {
  CURSOR_NAME,
  filterNames,
  LOCAL_PREFIX,
  OP_PREFIX,
  PARTITION_PREFIX,
  UPLOAD_PREFIX,
} from './cacheNames';
import { migrateCache } from './migrateCache';

/** Names the local value that reports unreadable entries: `{ lostEditCount }`. */
export const CACHE_DAMAGE_NAME = 'cacheDamage';

// The change log is most of a season's data, and the first screen can do without it.
const HISTORY_PREFIX = `${PARTITION_PREFIX}setupChange/`;

/** Drops the cursor before the unreadable entries, so that the next pull restores the records. */
async function repairCache(cache, unreadableNames) {
  const earlierDamage = await cache.readValue(LOCAL_PREFIX + CACHE_DAMAGE_NAME);
  const lostEditCount = filterNames(unreadableNames, OP_PREFIX, UPLOAD_PREFIX).length;
  const damage = { lostEditCount: lostEditCount + (earlierDamage?.lostEditCount ?? 0) };
  await cache.removeEntries([CURSOR_NAME]);
  await cache.removeEntries(unreadableNames);
  await cache.writeEntries([[LOCAL_PREFIX + CACHE_DAMAGE_NAME, damage]]);
  return damage;
}

async function readAndRepair(cache, names) {
  const { entries, unreadableNames } = await cache.readEntries(names);
  const damage = unreadableNames.length > 0 ? await repairCache(cache, unreadableNames) : undefined;
  return { entries, damage };
}

/** Reads a member's cache. `loadHistory()` reads the partitions that were left for later. */
export async function loadMemberCache(cache) {
  const names = await migrateCache(cache);
  const firstNames = filterNames(
    names.filter((name) => !name.startsWith(HISTORY_PREFIX)),
    ...[CURSOR_NAME, PARTITION_PREFIX, OP_PREFIX, UPLOAD_PREFIX, LOCAL_PREFIX],
  );
  const { entries, damage } = await readAndRepair(cache, firstNames);
  const listEntries = (prefix) => entries.filter(([name]) => name.startsWith(prefix));
  const collectValues = (prefix) =>
    Object.fromEntries(listEntries(prefix).map(([name, v]) => [name.slice(prefix.length), v]));

  return {
    recordEntries: listEntries(PARTITION_PREFIX),
    contents: {
      cursor: damage ? null : (listEntries(CURSOR_NAME)[0]?.[1] ?? null),
      ops: Object.values(collectValues(OP_PREFIX)),
      uploads: collectValues(UPLOAD_PREFIX),
      localValues: {
        ...collectValues(LOCAL_PREFIX),
        ...(damage && { [CACHE_DAMAGE_NAME]: damage }),
      },
    },
    loadHistory: () => readAndRepair(cache, filterNames(names, HISTORY_PREFIX)),
  };
}

export async function countUnsentEntries(cache) {
  return filterNames(await cache.listNames(), OP_PREFIX, UPLOAD_PREFIX).length;
}

/** Erases a member's cache, and the copies of the files that were waiting to upload. */
export async function eraseMemberCache(cache, files) {
  const { entries } = await cache.readEntries(filterNames(await cache.listNames(), UPLOAD_PREFIX));
  await Promise.all(entries.map(([, upload]) => files.remove(upload.storedName)));
  await cache.erase();
}
