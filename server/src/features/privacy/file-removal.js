export const REMOVE_FILES_QUEUE = 'remove-expired-files';

export function removeFiles({ storage }, { storageKey }) {
  return storage.remove(storageKey);
}
