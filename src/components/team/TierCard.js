import { BYTES_PER_GB, hasTierFeature, TIER_LIMITS } from '@outlap/domain/tiers';
import { TIER_LABELS } from '../../config/labels';
import { formatCount } from '../../utils/format';
import { Badge, Card, Column, Icon, Row, Text } from '../common';

function listFeatures(tier) {
  const { cars, events, mediaBytes } = TIER_LIMITS[tier];
  const describeCount = (limit, noun) =>
    limit === Infinity ? `Unlimited ${noun}s` : formatCount(limit, noun);
  const describeFeature = (feature, label) =>
    hasTierFeature(tier, feature)
      ? { label }
      : { label: `No ${label.toLowerCase()}`, isMissing: true };
  return [
    { label: describeCount(cars, 'car') },
    { label: describeCount(events, 'event') },
    {
      label:
        mediaBytes === Infinity ? 'Unlimited media' : `${mediaBytes / BYTES_PER_GB} GB of media`,
    },
    describeFeature('scheduledPublishing', 'Scheduled publishing'),
    describeFeature('seasonComparison', 'Season comparison'),
  ];
}

export function TierCard({ tier, isCurrent, children }) {
  return (
    <Card stripe={isCurrent ? 'success' : undefined}>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {TIER_LABELS[tier]}
        </Text>
        {isCurrent && <Badge tone="success" icon="checkmark" label="Current plan" />}
      </Row>
      <Column gap="xs">
        {listFeatures(tier).map(({ label, isMissing }) => (
          <Row key={label}>
            <Icon
              name={isMissing ? 'remove' : 'checkmark'}
              size={17}
              color={isMissing ? 'textMuted' : 'success'}
            />
            <Text color={isMissing ? 'textMuted' : 'text'} style={{ flex: 1 }}>
              {label}
            </Text>
          </Row>
        ))}
      </Column>
      {children}
    </Card>
  );
}
