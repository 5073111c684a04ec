import { RADII, SPACING } from '../../theme';
import { Badge, Card, Column, Row, Text } from '../common';
import { NetworkIconRow } from './NetworkIconRow';

export const ROW_THUMBNAIL_PROPS = {
  aspectRatio: 72 / 60,
  tag: null,
  style: { width: 72, borderRadius: RADII.input },
};

/** A post in a list. `needsAttention` stripes the card in the tone of `badge`. */
export function PostRow({ post, deliveries, thumbnail, timeText, badge, needsAttention, onPress }) {
  return (
    <Card
      stripe={needsAttention ? badge.tone : undefined}
      onPress={onPress}
      style={{ paddingHorizontal: SPACING.md, paddingVertical: SPACING.md, gap: SPACING.sm }}
    >
      <Row gap="md">
        {thumbnail}
        <Column isFlexible>
          <Text variant="cardTitle" numberOfLines={1}>
            {post.title}
          </Text>
          {post.caption ? (
            <Text variant="secondary" numberOfLines={timeText ? 1 : 2}>
              {post.caption}
            </Text>
          ) : null}
          {timeText ? (
            <Text variant="secondary" color="textMuted" numberOfLines={1}>
              {timeText}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Row justify="space-between">
        <NetworkIconRow networks={post.networks} deliveries={deliveries} />
        <Badge {...badge} />
      </Row>
    </Card>
  );
}
