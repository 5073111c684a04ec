import { useSelector } from 'react-redux';
import { selectHasSponsorLeft, selectIsPostWaitingForConnection } from '../store/selectors/posts';
import { describePostStatus } from '../utils/postStatus';
import { useNow } from './useNow';
import { useRecordsWhere } from './useRecords';

/** Returns Badge props for the state of `post` as the crew sees it. */
export function usePostStatus(post) {
  const deliveries = usePostDeliveries(post);
  const nowMs = useNow();
  const hasSponsorLeft = useSelector((state) => selectHasSponsorLeft(state, post));
  const isWaitingForConnection = useSelector((state) =>
    selectIsPostWaitingForConnection(state, post.id),
  );
  return describePostStatus(post, { deliveries, nowMs, hasSponsorLeft, isWaitingForConnection });
}

/** A post that went back to draft leaves the deliveries of its last attempt out. */
export function usePostDeliveries(post) {
  const deliveries = useRecordsWhere('delivery', 'postId', post.id);
  const networks = ['publishing', 'failed', 'published'].includes(post.state) ? post.networks : [];
  return networks.flatMap(
    (network) => deliveries.find((delivery) => delivery.network === network) ?? [],
  );
}
