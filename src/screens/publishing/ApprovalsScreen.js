import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import {
  Badge,
  EmptyState,
  FirstSyncGate,
  ListGroup,
  ListRow,
  Screen,
  ScrollBody,
  SectionLabel,
} from '../../components/common';
import { RenditionThumbnail } from '../../components/publishing/PostMedia';
import { PostRow, ROW_THUMBNAIL_PROPS } from '../../components/publishing/PostRow';
import { RefusedOpNotices } from '../../components/publishing/RefusedOpNotices';
import { ReviewCard } from '../../components/publishing/ReviewCard';
import { WAITING_FOR_CONNECTION } from '../../config/labels';
import { useNow } from '../../hooks/useNow';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { selectPostsToReview } from '../../store/selectors/posts';
import { selectIsOnline, selectIsSyncPending, selectQueue } from '../../store/selectors/sync';
import { formatDateTime, joinParts } from '../../utils/format';
import { describePostTime } from '../../utils/postFormat';
import { formatComment } from '../../utils/postHistory';
import { describeDeadline, isPostOverdue } from '../../utils/postStatus';

const RECENT_DECISION_COUNT = 5;

const getDeadline = (post) => post.scheduledAt ?? post.submittedAt;

/** A post that can still go out on time comes before an overdue one. */
function sortByUrgency(posts, nowMs) {
  const getRank = (post) => Number(isPostOverdue(post, nowMs));
  return [...posts].sort(
    (a, b) => getRank(a) - getRank(b) || getDeadline(a).localeCompare(getDeadline(b)),
  );
}

function WaitingPostRow({ post, nowMs }) {
  const navigation = useNavigation();
  return (
    <PostRow
      post={post}
      thumbnail={<RenditionThumbnail post={post} {...ROW_THUMBNAIL_PROPS} />}
      timeText={describePostTime(post)}
      needsAttention={isPostOverdue(post, nowMs)}
      badge={describeDeadline(post, nowMs)}
      onPress={() => navigation.navigate('SponsorPost', { postId: post.id })}
    />
  );
}

function DecisionRow({ review }) {
  const isOnline = useSelector(selectIsOnline);
  const navigation = useNavigation();
  const post = useRecord('post', review.postId);
  const isApproval = review.decision === 'approve';
  const isLive =
    isApproval && post?.state === 'published' && post.contentVersion === review.contentVersion;
  const isUnsent = review.version === 0 && !isOnline;
  const summary = joinParts(
    isApproval ? 'Approved' : 'Rejected',
    isUnsent ? WAITING_FOR_CONNECTION : formatDateTime(review.decidedAt),
    isLive && 'Live',
  );
  return (
    <ListRow
      icon={isApproval ? 'checkmark' : 'arrow-undo'}
      tone={isApproval ? 'success' : 'danger'}
      title={review.title}
      subtitle={review.comment ? `${summary}\n${formatComment(review)}` : summary}
      onPress={isLive ? () => navigation.navigate('SponsorPost', { postId: post.id }) : undefined}
    />
  );
}

function PastDecisions() {
  const [isExpanded, setIsExpanded] = useState(false);
  const reviews = [...useRecords('postReview')].sort((a, b) =>
    b.decidedAt.localeCompare(a.decidedAt),
  );
  const hasMore = !isExpanded && reviews.length > RECENT_DECISION_COUNT;
  return (
    reviews.length > 0 && (
      <>
        <SectionLabel
          label="Your decisions"
          icon="time-outline"
          {...(hasMore && { detail: 'Show all', onPressDetail: () => setIsExpanded(true) })}
        />
        <ListGroup>
          {(hasMore ? reviews.slice(0, RECENT_DECISION_COUNT) : reviews).map((review) => (
            <DecisionRow key={review.id} review={review} />
          ))}
        </ListGroup>
      </>
    )
  );
}

/** A small phone has room for one badge beside the title, and the tab shows the count too. */
const selectIsSyncBadgeHidden = (state) =>
  selectIsOnline(state) && !selectIsSyncPending(state) && selectQueue(state).length === 0;

export function ApprovalsScreen() {
  const isSyncBadgeHidden = useSelector(selectIsSyncBadgeHidden);
  const nowMs = useNow();
  const posts = sortByUrgency(useSelector(selectPostsToReview, shallowEqual), nowMs);
  // The open card stays in position when a more urgent post arrives, so that no tap lands on another.
  const [openPostId, setOpenPostId] = useState();
  const openPost = posts.find((post) => post.id === openPostId) ?? posts[0];
  if (openPost?.id !== openPostId) {
    setOpenPostId(openPost?.id);
  }

  return (
    <Screen
      title="Approvals"
      accessory={
        openPost && isSyncBadgeHidden && <Badge tone="warning" label={`${posts.length} waiting`} />
      }
    >
      <FirstSyncGate>
        <ScrollBody isRefreshable>
          <RefusedOpNotices />
          {openPost ? (
            <ReviewCard key={openPost.id} post={openPost} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title="Nothing to approve"
              message="When the team asks for your approval, the post appears here."
            />
          )}
          {posts
            .filter((post) => post !== openPost)
            .map((post) => (
              <WaitingPostRow key={post.id} post={post} nowMs={nowMs} />
            ))}
          <PastDecisions />
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
