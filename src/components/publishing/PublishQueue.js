import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { usePostDeliveries, usePostStatus } from '../../hooks/usePosts';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { selectNeedsAttention } from '../../store/selectors/posts';
import { selectRecords } from '../../store/selectors/records';
import { SPACING } from '../../theme';
import { describePostTime } from '../../utils/postFormat';
import { listQueueRows } from '../../utils/postSections';
import { ChipTabs, EmptyState, ListBody, SectionLabel } from '../common';
import { AssetThumbnail } from '../media/AssetThumbnail';
import { PostRow, ROW_THUMBNAIL_PROPS } from './PostRow';

const DAY_LABEL_INTERVAL_MS = 60_000;

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'draft', label: 'Drafts', emptyTitle: 'No drafts' },
  { value: 'awaiting_approval', label: 'With sponsor', emptyTitle: 'Nothing is with a sponsor' },
  { value: 'scheduled', label: 'Scheduled', emptyTitle: 'Nothing is scheduled' },
  { value: 'published', label: 'Published', emptyTitle: 'Nothing published yet' },
  { value: 'failed', label: 'Failed', emptyTitle: 'No failed posts' },
];

const getFilterValue = (post) => (post.state === 'publishing' ? 'scheduled' : post.state);

function selectAttentionIds(state) {
  return selectRecords(state, 'post')
    .filter((post) => selectNeedsAttention(state, post))
    .map((post) => post.id);
}

function QueuedPostRow({ post }) {
  const navigation = useNavigation();
  const asset = useRecord('mediaAsset', post.mediaAssetId);
  const deliveries = usePostDeliveries(post);
  const hasTime = Boolean(post.publishedAt ?? post.scheduledAt) || post.isPublishNow;
  return (
    <PostRow
      post={post}
      deliveries={deliveries}
      thumbnail={<AssetThumbnail asset={asset} {...ROW_THUMBNAIL_PROPS} />}
      timeText={hasTime && describePostTime(post)}
      badge={usePostStatus(post)}
      needsAttention={useSelector((state) => selectNeedsAttention(state, post))}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
    />
  );
}

function renderRow({ item }) {
  return item.type === 'post' ? (
    <QueuedPostRow post={item.post} />
  ) : (
    <SectionLabel label={item.label} icon={item.icon} />
  );
}

export function PublishQueue() {
  const navigation = useNavigation();
  const posts = useRecords('post');
  const attentionIds = useSelector(selectAttentionIds, shallowEqual);
  const nowMs = useNow(DAY_LABEL_INTERVAL_MS);
  const [filter, setFilter] = useState('all');
  const rows = useMemo(() => {
    const matches = posts.filter((post) => filter === 'all' || getFilterValue(post) === filter);
    return listQueueRows(matches, { attentionIds, nowMs });
  }, [posts, filter, attentionIds, nowMs]);

  if (posts.length === 0) {
    const message =
      'Send a clip or photo to your networks, with a sponsor’s approval if it needs one.';
    const emptyState = (
      <EmptyState
        icon="paper-plane-outline"
        title="No posts yet"
        message={message}
        action={{
          label: 'New post',
          icon: 'add',
          onPress: () => navigation.navigate('PostComposer'),
        }}
      />
    );
    return <ListBody data={rows} emptyState={emptyState} />;
  }

  const header = (
    <View style={{ marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm }}>
      <ChipTabs options={FILTERS} value={filter} onChange={setFilter} />
    </View>
  );
  const { emptyTitle } = FILTERS.find(({ value }) => value === filter);
  return (
    <ListBody
      data={rows}
      header={header}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      emptyState={<EmptyState icon="funnel-outline" tone="neutral" title={emptyTitle} />}
    />
  );
}
