import { isApproved } from '@outlap/domain/posts';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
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
import { LabeledValue } from '../../components/publishing/LabeledValue';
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
import { selectHasSponsorLeft } from '../../store/selectors/posts';
import { listPostActions } from '../../utils/postActions';
import { describePostTime } from '../../utils/postFormat';

function getTimeLabel({ state, publishedAt }) {
  if (!publishedAt) {
    return 'Time';
  }
  return state === 'published' ? 'Published' : 'First live';
}

function renderFooterButton({ label, isDestructive, onPress }, index, buttons) {
  const variant = index === buttons.length - 1 ? 'primary' : 'secondary';
  return (
    <Button
      key={label}
      isFlexible
      variant={isDestructive ? 'danger' : variant}
      label={label}
      onPress={onPress}
    />
  );
}

function PostDetail({ post }) {
  const { showMenu } = useDialogs();
  const sponsor = useRecord('member', post.sponsorMemberId);
  const deliveries = usePostDeliveries(post);
  const hasSponsorLeft = useSelector((state) => selectHasSponsorLeft(state, post));
  const status = usePostStatus(post);
  const [network, setNetwork] = useSelectedNetwork(post.networks);
  const [isRescheduling, setIsRescheduling] = useState(false);
  const playerRef = useRef(null);
  const actions = { ...usePostActions(post), reschedulePost: () => setIsRescheduling(true) };

  const { buttons, menuItems } = listPostActions(post, { deliveries, hasSponsorLeft }, actions);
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
      footer={buttons.length > 0 ? buttons.map(renderFooterButton) : undefined}
      onOpenMenu={() => showMenu(post.title, menuItems)}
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
          <LabeledValue label={getTimeLabel(post)} value={describePostTime(post)} />
          {post.needsApproval && sponsor && (
            <LabeledValue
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
