// The image cache is read only for a source with a URL, so the latest ones are kept across restarts.
import { saveLocalValue, selectLocalValue } from './localValues';
import { createSessionThunk } from './sessionThunk';

const THUMBNAIL_URLS_NAME = 'postThumbnailUrls';
const MAX_STORED_URL_COUNT = 100;

export const selectStoredThumbnailUrl = (state, cacheKey) =>
  selectLocalValue(state, THUMBNAIL_URLS_NAME)?.[cacheKey];

export const storeThumbnailUrl = createSessionThunk((scope, cacheKey, url) =>
  scope.runExclusive(() => {
    const urlsByKey = {
      ...selectLocalValue(scope.getState(), THUMBNAIL_URLS_NAME),
      [cacheKey]: url,
    };
    const entries = Object.entries(urlsByKey).slice(-MAX_STORED_URL_COUNT);
    return scope.dispatch(saveLocalValue(THUMBNAIL_URLS_NAME, Object.fromEntries(entries)));
  }),
);
