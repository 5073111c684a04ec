import { getNetworkOptions } from '@outlap/domain/networks';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { WAITING_FOR_CONNECTION } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useNow } from '../../hooks/useNow';
import { useRecordsWhere } from '../../hooks/useRecords';
import { selectIsOnline } from '../../store/selectors/sync';
import { reviewPost } from '../../store/thunks/posts';
import { joinParts } from '../../utils/format';
import {
  describeContentChanges,
  describeDeadline,
  describePostTime,
  formatNetworkList,
  isPostOverdue,
  listRenditionFacts,
} from '../../utils/postFormat';
import { Badge, Button, Notice, Row } from '../common';
import { FactRow } from './FactRow';
import { RenditionPlayer } from './PostMedia';
import { PostPreview, useSelectedNetwork } from './PostPreview';
import { RejectSheet } from './RejectSheet';

/** A tap shows the earlier comment and caption, which would push the decision off a small screen. */
function ChangeNotice({ post }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const reviews = useRecordsWhere('postReview', 'postId', post.id);
  const [lastReview] = [...reviews].sort((a, b) => b.decidedAt.localeCompare(a.decidedAt));
  if (!lastReview) {
    return null;
  }
  const changes = describeContentChanges(lastReview.content, post) || 'nothing';
  const since = lastReview.decision === 'reject' ? 'your comment' : 'you approved it';
  const lines = [
    lastReview.comment && `You wrote: “${lastReview.comment}”`,
    lastReview.content.caption !== post.caption &&
      `Caption before: “${lastReview.content.caption}”`,
  ].filter(Boolean);
  return (
    <Notice
      icon="git-compare-outline"
      title={`Version ${reviews.length + 1}. ${changes[0].toUpperCase()}${changes.slice(1)} changed since ${since}.`}
      message={isExpanded ? lines.join('\n') : undefined}
      onPress={lines.length > 0 ? () => setIsExpanded(!isExpanded) : undefined}
    />
  );
}

/** Names the networks whose picture differs from the one on show, and leads to the first. */
function DifferenceNotice({ post, network, onSelectNetwork }) {
  const describePicture = (name) =>
    listRenditionFacts(name, post.media, getNetworkOptions(post.networkOptions, name)).join();
  const otherNetworks = post.networks.filter(
    (name) => describePicture(name) !== describePicture(network),
  );
  return (
    otherNetworks.length > 0 && (
      <Notice
        tone="neutral"
        icon="crop-outline"
        message={`Looks different on ${formatNetworkList(otherNetworks)}`}
        onPress={() => onSelectNetwork(otherNetworks[0])}
      />
    )
  );
}

function describeApproval(post, nowMs) {
  const networks = formatNetworkList(post.networks);
  if (post.isPublishNow) {
    return `It goes out on ${networks} right away.`;
  }
  return post.scheduledAt && !isPostOverdue(post, nowMs)
    ? `It goes out on ${networks}, planned for ${describePostTime(post)}.`
    : `The team will pick a new time for it on ${networks}.`;
}

/** A post that waits for the signed-in sponsor. Give it the post's ID as its key. */
export function ReviewCard({ post, onDecided }) {
  const dispatch = useDispatch();
  const { showToast } = useAdapters();
  const { askConfirmation } = useDialogs();
  const nowMs = useNow();
  const isOnline = useSelector(selectIsOnline);
  const [network, setNetwork] = useSelectedNetwork(post.networks);
  // The post as it was when the sheet opened: a rejection must name the version that it is about.
  const [rejectedPost, setRejectedPost] = useState(null);
  const playerTimeRef = useRef(0);

  async function saveDecision(seenPost, decision, fields) {
    await dispatch(reviewPost(seenPost, decision, fields));
    const outcome = decision === 'approve' ? 'Approved' : 'Sent back to the team';
    showToast(joinParts(outcome, !isOnline && WAITING_FOR_CONNECTION));
    onDecided?.();
  }

  const [approvePost, isApproving] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Approve “${post.title}”?`,
      message: `${describeApproval(post, nowMs)} Any change to it comes back to you first.`,
      icon: 'checkmark-circle-outline',
      tone: 'success',
      confirmLabel: 'Approve post',
    });
    if (isConfirmed) {
      await saveDecision(post, 'approve');
    }
  });

  const [rejectPost, isRejecting] = useAction((fields) => {
    setRejectedPost(null);
    return saveDecision(rejectedPost, 'reject', fields);
  });

  const trackTime = (timeSec) => (playerTimeRef.current = timeSec);

  return (
    <PostPreview
      post={post}
      network={network}
      onSelectNetwork={setNetwork}
      media={<RenditionPlayer post={post} network={network} onTimeChange={trackTime} />}
      accessory={<Badge {...describeDeadline(post, nowMs)} />}
    >
      <ChangeNotice post={post} />
      <DifferenceNotice post={post} network={network} onSelectNetwork={setNetwork} />
      <FactRow
        label={isPostOverdue(post, nowMs) ? 'Was due' : 'Goes live'}
        value={describePostTime(post)}
      />
      <Row>
        <Button
          isFlexible
          variant="secondary"
          label="Reject"
          onPress={() => setRejectedPost(post)}
        />
        <Button
          isFlexible
          icon="checkmark"
          label="Approve"
          disabled={isApproving}
          onPress={approvePost}
        />
      </Row>
      <RejectSheet
        post={post}
        isOpen={rejectedPost !== null}
        isSaving={isRejecting}
        getPlayerTimeSec={() => playerTimeRef.current}
        onReject={rejectPost}
        onClose={() => setRejectedPost(null)}
      />
    </PostPreview>
  );
}
