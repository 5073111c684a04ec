/** The entries of a member's cache scope. */
export const CURSOR_NAME = 'cursor';
export const PARTITION_PREFIX = 'records/';
export const OP_PREFIX = 'op/';
export const UPLOAD_PREFIX = 'upload/';
export const LOCAL_PREFIX = 'local/';
export const BLOB_PREFIX = 'blob/';
export const BLOB_PART_PREFIX = 'blobPart/';

export function filterNames(names, ...prefixes) {
  return names.filter((name) => prefixes.some((prefix) => name.startsWith(prefix)));
}
