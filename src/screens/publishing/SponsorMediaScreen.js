import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Card,
  Column,
  EmptyState,
  ListBody,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  Text,
} from '../../components/common';
import { NetworkIconRow } from '../../components/publishing/NetworkIconRow';
import { RenditionThumbnail } from '../../components/publishing/PostMedia';
import { usePostDeliveries } from '../../hooks/usePosts';
import { useRecordsWhere } from '../../hooks/useRecords';
import { SPACING } from '../../theme';
import { formatCount, formatDay } from '../../utils/format';

const COLUMN_COUNT = 2;

function PublishedPostCard({ post }) {
  const navigation = useNavigation();
  const networks = usePostDeliveries(post).map((delivery) => delivery.network);
  return (
    <Card isFlush onPress={() => navigation.navigate('SponsorPost', { postId: post.id })}>
      <RenditionThumbnail post={post} {...(post.media.kind === 'image' && { tag: 'Photo' })} />
      <Column gap="sm" style={{ padding: SPACING.md }}>
        <Column>
          <Text variant="cardTitle" numberOfLines={1}>
            {post.title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {formatDay(post.publishedAt)}
          </Text>
        </Column>
        <NetworkIconRow networks={networks} />
      </Column>
    </Card>
  );
}

function renderCell({ item, index }) {
  const gutterSide = index % COLUMN_COUNT === 0 ? 'paddingRight' : 'paddingLeft';
  return (
    <View style={{ [gutterSide]: SPACING.md / 2 }}>
      <PublishedPostCard post={item} />
    </View>
  );
}

export function SponsorMediaScreen({ navigation }) {
  const posts = [...useRecordsWhere('post', 'state', 'published')].sort((a, b) =>
    b.publishedAt.localeCompare(a.publishedAt),
  );
  const header = posts.length > 0 && (
    <>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title="Delivery report"
          subtitle="The posts you approved, with links"
          onPress={() => navigation.navigate('DeliveryReport')}
        />
      </ListGroup>
      <SectionLabel
        label="Published"
        icon="globe-outline"
        detail={formatCount(posts.length, 'post')}
      />
    </>
  );
  return (
    <Screen title="Media">
      <ListBody
        data={posts}
        numColumns={COLUMN_COUNT}
        header={header || undefined}
        renderItem={renderCell}
        emptyState={
          <EmptyState
            icon="film-outline"
            title="Nothing published yet"
            message="The team’s videos and photos appear here once they are live."
          />
        }
      />
    </Screen>
  );
}
