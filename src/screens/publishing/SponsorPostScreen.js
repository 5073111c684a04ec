import { useSelector } from 'react-redux';
import {
  Badge,
  EmptyState,
  FirstSyncGate,
  Screen,
  ScrollBody,
  SkeletonCards,
} from '../../components/common';
import { DeliveryList } from '../../components/publishing/DeliveryList';
import { LabeledValue } from '../../components/publishing/LabeledValue';
import { RenditionPlayer } from '../../components/publishing/PostMedia';
import { PostPreview, useSelectedNetwork } from '../../components/publishing/PostPreview';
import { RefusedOpNotices } from '../../components/publishing/RefusedOpNotices';
import { ReviewCard } from '../../components/publishing/ReviewCard';
import { usePostDeliveries } from '../../hooks/usePosts';
import { useRecord } from '../../hooks/useRecords';
import { selectPostsToReview } from '../../store/selectors/posts';
import { formatDateTime } from '../../utils/format';

function PublishedPost({ post }) {
  const deliveries = usePostDeliveries(post);
  const networks = deliveries.map((delivery) => delivery.network);
  const [network = post.networks[0], setNetwork] = useSelectedNetwork(networks);
  return (
    <>
      <PostPreview
        post={post}
        network={network}
        networks={networks}
        onSelectNetwork={setNetwork}
        media={<RenditionPlayer post={post} network={network} />}
        accessory={<Badge label="Published" icon="checkmark" tone="success" />}
      >
        {post.approvedAt && (
          <LabeledValue label="You approved it" value={formatDateTime(post.approvedAt)} />
        )}
      </PostPreview>
      <DeliveryList deliveries={deliveries} />
    </>
  );
}

function PostContent({ postId, onClose }) {
  const post = useRecord('post', postId);
  const isAwaitingReview = useSelector((state) =>
    selectPostsToReview(state).some(({ id }) => id === postId),
  );
  // An email's link may name a post that the sync after launch is about to bring.
  const isSyncing = useSelector(({ sync }) => !sync.lastSuccessAt && !sync.errorCode);

  if (isAwaitingReview) {
    return <ReviewCard key={postId} post={post} onDecided={onClose} />;
  }
  if (post?.state === 'published') {
    return <PublishedPost post={post} />;
  }
  return isSyncing ? (
    <SkeletonCards />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      tone="neutral"
      title="This post isn’t waiting for you"
      message="You have decided on it already, or the team has withdrawn it. If it belongs to another of your teams, switch team in your profile."
      action={{ label: 'Go back', variant: 'tinted', onPress: onClose }}
    />
  );
}

/** One post for a sponsor: to decide on, or published. Their emails link here. */
export function SponsorPostScreen({ route, navigation }) {
  const { postId } = route.params;
  const post = useRecord('post', postId);
  return (
    <Screen title={post?.title ?? 'Post'}>
      <FirstSyncGate>
        <ScrollBody isRefreshable>
          <RefusedOpNotices postId={postId} />
          <PostContent postId={postId} onClose={() => navigation.goBack()} />
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
