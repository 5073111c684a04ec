import { hasTierFeature, TIER_LIMITS } from '@outlap/domain/tiers';
import { TIER_LABELS } from '../../config/labels';
import { createUseStyles, SPACING } from '../../theme';
import { formatBytes, formatCount, joinParts } from '../../utils/format';
import { Badge, Card, Column, Icon, Row, Text } from '../common';

const FEATURE_LABELS = {
  scheduledPublishing: 'Scheduled publishing',
  seasonComparison: 'Season comparison',
};

function describeLimits({ cars, events, mediaBytes }) {
  if (cars === Infinity && events === Infinity && mediaBytes === Infinity) {
    return 'Unlimited cars, events and media';
  }
  return joinParts(
    formatCount(cars, 'car'),
    events === Infinity ? 'Unlimited events' : formatCount(events, 'event'),
    `${formatBytes(mediaBytes)} of media`,
  );
}

function FeatureRow({ label, isIncluded }) {
  return (
    <Row gap="xs">
      <Icon
        name={isIncluded ? 'checkmark' : 'remove'}
        size={15}
        color={isIncluded ? 'success' : 'textMuted'}
      />
      <Text variant="secondary" color="textMuted" style={{ flex: 1 }}>
        {isIncluded ? label : `No ${label.toLowerCase()}`}
      </Text>
    </Row>
  );
}

/** With `onSelect`, the card is a radio button. */
export function TierCard({ tier, isCurrent, isSelected, onSelect }) {
  const styles = useStyles();
  const radioProps = onSelect && {
    role: 'radio',
    'aria-checked': isSelected,
    hasHaptics: true,
    onPress: onSelect,
  };
  return (
    <Card style={[styles.card, isSelected && styles.selected]} {...radioProps}>
      <Row>
        {onSelect && (
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={22}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        )}
        <Text variant="heading" style={{ flex: 1 }}>
          {TIER_LABELS[tier]}
        </Text>
        {isCurrent && <Badge tone="success" icon="checkmark" label="Current plan" />}
      </Row>
      <Column gap="xs">
        <Text variant="secondaryStrong">{describeLimits(TIER_LIMITS[tier])}</Text>
        {Object.entries(FEATURE_LABELS).map(([feature, label]) => (
          <FeatureRow key={feature} label={label} isIncluded={hasTierFeature(tier, feature)} />
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { gap: SPACING.sm, borderWidth: 1.5 },
  selected: { borderColor: colors.primary },
}));
