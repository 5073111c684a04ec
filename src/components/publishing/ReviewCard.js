import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { WAITING_FOR_CONNECTION } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useNow } from '../../hooks/useNow';
import { selectIsOnline } from '../../store/selectors/sync';
import { reviewPost } from '../../store/thunks/posts';
import { joinParts } from '../../utils/format';
import { describePostTime, formatNetworkList } from '../../utils/postFormat';
import { describeDeadline, isPostOverdue } from '../../utils/postStatus';
import { Badge, Button, Row } from '../common';
import { LabeledValue } from './LabeledValue';
import { RenditionPlayer } from './PostMedia';
import { PostPreview, useSelectedNetwork } from './PostPreview';
import { RejectSheet } from './RejectSheet';
import { ChangeNotice, DifferenceNotice } from './ReviewNotices';

function describeApproval(post, nowMs) {
  const networks = formatNetworkList(post.networks);
  if (post.isPublishNow) {
    return `It goes out on ${networks} right away.`;
  }
  return post.scheduledAt && !isPostOverdue(post, nowMs)
    ? `It goes out on ${networks}, planned for ${describePostTime(post)}.`
    : `It goes out on ${networks} once the team picks a new time.`;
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

  const recordPlayerTime = (timeSec) => (playerTimeRef.current = timeSec);

  return (
    <PostPreview
      post={post}
      network={network}
      onSelectNetwork={setNetwork}
      media={<RenditionPlayer post={post} network={network} onTimeChange={recordPlayerTime} />}
      accessory={<Badge {...describeDeadline(post, nowMs)} />}
    >
      <ChangeNotice post={post} />
      <DifferenceNotice post={post} network={network} onSelectNetwork={setNetwork} />
      <LabeledValue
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
