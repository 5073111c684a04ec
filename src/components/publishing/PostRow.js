import { RADII, SPACING } from '../../theme';
import { Badge, Card, Column, Row, Text } from '../common';

export const ROW_THUMBNAIL_PROPS = {
  aspectRatio: 72 / 60,
  tag: null,
  style: { width: 72, borderRadius: RADII.input },
};

/** A post in a list. A danger `badge` also stripes the card. `detail` stands left of the badge. */
export function PostRow({ thumbnail, title, subtitle, detail, badge, onPress }) {
  return (
    <Card
      stripe={badge.tone === 'danger' ? 'danger' : undefined}
      onPress={onPress}
      style={{ paddingHorizontal: SPACING.md, paddingVertical: SPACING.md }}
    >
      <Row gap="md">
        {thumbnail}
        <Column isFlexible gap="xs">
          <Column>
            <Text variant="cardTitle" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="secondary" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          </Column>
          <Row justify="space-between" isWrapping gap="xs">
            {detail}
            <Badge {...badge} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
