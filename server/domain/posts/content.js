/** What a sponsor approves. A change to any of these fields raises the post's `contentVersion`. */
export const CONTENT_FIELDS = ['outputId', 'caption', 'networks', 'networkOptions'];

/** Compares JSON values. Key order is ignored, because PostgreSQL's jsonb does not keep it. */
export function isSameValue(a, b) {
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') {
    return (a ?? null) === (b ?? null);
  }
  return Object.keys({ ...a, ...b }).every((key) => isSameValue(a[key], b[key]));
}

export function getContent(post) {
  return Object.fromEntries(CONTENT_FIELDS.map((field) => [field, post[field]]));
}

/** Returns the CONTENT_FIELDS that differ between two posts or content snapshots. */
export function listContentChanges(before, after) {
  return CONTENT_FIELDS.filter((field) => !isSameValue(before[field], after[field]));
}
