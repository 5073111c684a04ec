import { useNavigation } from '@react-navigation/native';
import { usePostStatus } from '../../hooks/usePosts';
import { useRecordsWhere } from '../../hooks/useRecords';
import { SPACING } from '../../theme';
import { describePostTime } from '../../utils/postFormat';
import { Badge, Column, Icon, ListGroup, Row, SectionLabel, Text, Touchable } from '../common';

function AssetPostRow({ post }) {
  const navigation = useNavigation();
  const badge = usePostStatus(post);
  return (
    <Touchable onPress={() => navigation.navigate('PostDetail', { postId: post.id })}>
      <Row gap="md" style={{ paddingVertical: SPACING.md }}>
        <Column isFlexible gap="xs">
          <Text variant="bodyStrong" numberOfLines={1}>
            {post.caption || 'No caption'}
          </Text>
          <Row isWrapping style={{ rowGap: 2 }}>
            <Badge {...badge} />
            <Text variant="secondary" color="textMuted">
              {describePostTime(post)}
            </Text>
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

/** The posts that use an asset, newest first. */
export function AssetPosts({ assetId }) {
  const posts = [...useRecordsWhere('post', 'mediaAssetId', assetId)].sort((a, b) =>
    b.createdAt.localeCompare(a.createdAt),
  );
  return (
    posts.length > 0 && (
      <>
        <SectionLabel label="Posts" icon="paper-plane-outline" />
        <ListGroup>
          {posts.map((post) => (
            <AssetPostRow key={post.id} post={post} />
          ))}
        </ListGroup>
      </>
    )
  );
}
