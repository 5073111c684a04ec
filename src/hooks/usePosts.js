import { useRecords } from './useRecords';

/** Counts the posts that have not gone out yet. */
export function usePublishQueueCount() {
  return useRecords('post').filter((post) => post.state !== 'published').length;
}
