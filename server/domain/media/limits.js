export const DEFAULT_MAX_MEDIA_FILE_BYTES = 500_000_000;
export const MAX_LOGO_BYTES = 20_000_000;
export const MAX_JOINED_FILE_COUNT = 20;
export const MAX_MEDIA_DURATION_MS = 25 * 60 * 60 * 1000;
export const MAX_CLIP_DURATION_MS = 15 * 60 * 1000;

/** Returns the bytes that count against the tier: the originals, without derived files. */
export function sumMediaBytes(assets) {
  return assets.reduce((totalBytes, asset) => totalBytes + asset.sizeBytes, 0);
}
