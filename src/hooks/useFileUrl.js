import { useAdapters } from './useAdapters';

/** Returns the absolute URL of a signed path of the API. Other URLs pass through. */
export function useFileUrl(url) {
  const { apiUrl } = useAdapters();
  return url?.startsWith('/') ? apiUrl + url : (url ?? undefined);
}
