import { LOCAL_PREFIX } from './cacheNames';

// Release 1.0.0 put the base sheet's ID before the name of a gearing candidate.
const VARIANT_PREFIX = `${LOCAL_PREFIX}sheetVariant/`;
const RELEASED_VARIANT_NAME = new RegExp(`^${VARIANT_PREFIX}(.+)#(.+)$`);

/** Of two entries for one candidate, the one on the session's own sheet is the later and wins. */
async function renameVariants(cache, releasedNames) {
  const { entries } = await cache.readEntries(releasedNames);
  const valuesByName = new Map();
  for (const [releasedName, value] of entries) {
    const [, baseSheetId, variantName] = releasedName.match(RELEASED_VARIANT_NAME);
    const name = VARIANT_PREFIX + variantName;
    if (variantName.startsWith(baseSheetId) || !valuesByName.has(name)) {
      valuesByName.set(name, value);
    }
  }
  await cache.writeEntries([...valuesByName]);
  await cache.removeEntries(releasedNames);
}

/** Rewrites the entries of earlier releases, and returns the names that `cache` holds afterwards. */
export async function migrateCache(cache) {
  const names = await cache.listNames();
  const releasedNames = names.filter((name) => RELEASED_VARIANT_NAME.test(name));
  if (releasedNames.length === 0) {
    return names;
  }
  await renameVariants(cache, releasedNames);
  return cache.listNames();
}
