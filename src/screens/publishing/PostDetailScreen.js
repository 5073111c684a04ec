import { isApproved, isMissingTime, isSubmitted, mayBeLive } from '@outlap/domain/posts';
import { useRef, useState } from 'react';
import {
  Badge,
  Button,
  Divider,
  MissingRecordScreen,
  Screen,
  ScrollBody,
  SectionLabel,
} from '../../components/common';
import { DeliveryList } from '../../components/publishing/DeliveryList';
import { FactRow } from '../../components/publishing/FactRow';
import { PostHistory } from '../../components/publishing/PostHistory';
import { FramingPreview, RenditionPlayer } from '../../components/publishing/PostMedia';
import { PostNotice } from '../../components/publishing/PostNotice';
import { PostPreview, useSelectedNetwork } from '../../components/publishing/PostPreview';
import { RefusedOpNotices } from '../../components/publishing/RefusedOpNotices';
import { RescheduleSheet } from '../../components/publishing/RescheduleSheet';
import { getMemberName } from '../../config/labels';
import { useDialogs } from '../../hooks/useDialogs';
import { usePostActions } from '../../hooks/usePostActions';
import { usePostDeliveries, usePostStatus } from '../../hooks/usePosts';
import { useRecord } from '../../hooks/useRecords';
import { describePostTime } from '../../utils/postFormat';

const createAction = (label, icon, onPress, isDestructive) => ({
  label,
  icon,
  onPress,
  isDestructive,
});

function listFailedPostActions(deliveries, actions) {
  const failedNetworks = deliveries.filter((d) => d.state === 'failed').map((d) => d.network);
  const retry = createAction(
    failedNetworks.length > 0 ? 'Retry' : 'Check again',
    'refresh',
    actions.retryPost,
  );
  if (!deliveries.some(mayBeLive)) {
    return {
      buttons: [createAction('Edit', undefined, actions.editFailedPost), retry],
      menuItems: [createAction('Delete', 'trash-outline', actions.deletePost, true)],
    };
  }
  const canSkip = deliveries.every((d) => d.state !== 'unconfirmed');
  const copyPost = () => actions.duplicatePost(failedNetworks);
  return {
    buttons: [
      canSkip && createAction('Skip', undefined, () => actions.skipNetworks(failedNetworks)),
      retry,
    ],
    menuItems: [
      failedNetworks.length > 0 &&
        createAction('Edit a copy for the failed networks', 'create-outline', copyPost),
    ],
  };
}

/** Returns the footer's `buttons`, the main one last, and the `menuItems` of a post's state. */
function listActions(post, deliveries, actions) {
  const edit = createAction('Edit', 'create-outline', actions.editPost);
  const reschedule = createAction('Reschedule', 'calendar-outline', actions.reschedulePost);
  const publishNow = createAction('Publish now', 'paper-plane-outline', actions.publishNow);
  const withdraw = createAction('Withdraw', 'arrow-undo-outline', actions.withdrawPost, true);

  if (post.state === 'draft') {
    return {
      buttons: [{ ...edit, label: 'Edit and submit' }],
      menuItems: [createAction('Delete', 'trash-outline', actions.deletePost, true)],
    };
  }
  if (isMissingTime(post)) {
    return {
      buttons: [{ ...reschedule, label: 'Pick a time' }, publishNow],
      menuItems: [edit, withdraw],
    };
  }
  if (isSubmitted(post)) {
    return { buttons: [edit, reschedule], menuItems: [publishNow, withdraw] };
  }
  return post.state === 'failed'
    ? listFailedPostActions(deliveries, actions)
    : { buttons: [], menuItems: [] };
}

function PostDetail({ post }) {
  const { showMenu } = useDialogs();
  const sponsor = useRecord('member', post.sponsorMemberId);
  const deliveries = usePostDeliveries(post);
  const status = usePostStatus(post);
  const [network, setNetwork] = useSelectedNetwork(post.networks);
  const [isRescheduling, setIsRescheduling] = useState(false);
  const playerRef = useRef(null);
  const actions = { ...usePostActions(post), reschedulePost: () => setIsRescheduling(true) };

  const { buttons, menuItems } = listActions(post, deliveries, actions);
  const duplicate = createAction('Duplicate', 'copy-outline', () => actions.duplicatePost());
  const footerButtons = buttons
    .filter(Boolean)
    .map(({ label, onPress }, index, { length }) => (
      <Button
        key={label}
        isFlexible
        variant={index === length - 1 ? 'primary' : 'secondary'}
        label={label}
        onPress={onPress}
      />
    ));
  const canPlayComment = post.isMediaReady && post.rejectAtSec !== null;
  const playComment = () => playerRef.current?.playFrom(post.rejectAtSec);
  const media = post.isMediaReady ? (
    <RenditionPlayer ref={playerRef} post={post} network={network} />
  ) : (
    <FramingPreview post={post} network={network} />
  );

  return (
    <Screen
      title={post.title}
      subtitle="Post"
      footer={footerButtons.length > 0 ? footerButtons : undefined}
      onOpenMenu={() => showMenu(post.title, [duplicate, ...menuItems])}
    >
      <ScrollBody isRefreshable>
        <RefusedOpNotices postId={post.id} />
        <PostNotice post={post} onPress={canPlayComment ? playComment : undefined} />
        {deliveries.length > 0 && (
          <DeliveryList deliveries={deliveries} timezone={post.timezone} actions={actions} />
        )}
        <PostPreview
          post={post}
          network={network}
          onSelectNetwork={setNetwork}
          media={media}
          accessory={<Badge {...status} />}
        >
          <Divider />
          <FactRow label={post.publishedAt ? 'Published' : 'Time'} value={describePostTime(post)} />
          {post.needsApproval && sponsor && (
            <FactRow
              label={isApproved(post) ? 'Approved by' : 'Approver'}
              value={getMemberName(sponsor)}
            />
          )}
        </PostPreview>
        <SectionLabel label="History" icon="time-outline" />
        <PostHistory post={post} />
      </ScrollBody>
      {isRescheduling && <RescheduleSheet post={post} onClose={() => setIsRescheduling(false)} />}
    </Screen>
  );
}

export function PostDetailScreen({ route }) {
  const post = useRecord('post', route.params.postId);
  return post ? (
    <PostDetail key={post.id} post={post} />
  ) : (
    <MissingRecordScreen title="Post" noun="post" />
  );
}
