import { NETWORKS } from '@outlap/domain/networks';
import { useSelector } from 'react-redux';
import { fetchPostRenditions } from '../services/api/posts';
import { selectHasSponsorLeft, selectIsPostWaitingForConnection } from '../store/selectors/posts';
import { describePostStatus } from '../utils/postFormat';
import { useApiQuery } from './useApiQuery';
import { useNow } from './useNow';
import { useRecords, useRecordsWhere } from './useRecords';

/** Counts the posts that have not gone out yet. */
export function usePublishQueueCount() {
  return useRecords('post').filter((post) => post.state !== 'published').length;
}

/** Returns Badge props for the state of `post` as the crew sees it. */
export function usePostStatus(post) {
  const nowMs = useNow();
  const hasSponsorLeft = useSelector((state) => selectHasSponsorLeft(state, post));
  const isWaitingForConnection = useSelector((state) =>
    selectIsPostWaitingForConnection(state, post.id),
  );
  return describePostStatus(post, { nowMs, hasSponsorLeft, isWaitingForConnection });
}

/** A post that went back to draft leaves the deliveries of its last attempt out. */
export function usePostDeliveries(post) {
  const deliveries = useRecordsWhere('delivery', 'postId', post.id);
  const networks = ['publishing', 'failed', 'published'].includes(post.state) ? post.networks : [];
  return NETWORKS.filter((network) => networks.includes(network)).flatMap(
    (network) => deliveries.find((delivery) => delivery.network === network) ?? [],
  );
}

/**
 * Loads the files that the networks receive. `renditions` is undefined until they are those of
 * `post.contentVersion`, so that nobody approves one version while looking at another.
 */
export function usePostRenditions(post) {
  const hasFiles = post.isMediaReady || Boolean(post.publishedAt);
  // The request ignores `contentVersion`, which only makes the query load again after an edit.
  const { data, error, reload } = useApiQuery(
    hasFiles ? fetchPostRenditions : null,
    post.id,
    post.contentVersion,
  );
  const renditions = data?.contentVersion === post.contentVersion ? data.renditions : undefined;
  return { renditions, error, reload };
}
