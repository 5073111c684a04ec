import { getEntity } from '@outlap/domain/entities';
import { sumMediaBytes } from '@outlap/domain/media';
import { TIER_LIMITS } from '@outlap/domain/tiers';
import { useRecords } from '../../hooks/useRecords';
import { formatBytes } from '../../utils/format';
import { Card, Column, ProgressBar, Row, Text } from '../common';

function UsageRow({ label, used, limit, formatValue = String }) {
  const isLimited = limit !== Infinity;
  const isFull = used >= limit;
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="secondaryStrong" color={isFull ? 'warning' : 'textMuted'}>
          {isLimited
            ? `${formatValue(used)} of ${formatValue(limit)}`
            : `${formatValue(used)} · no limit`}
        </Text>
      </Row>
      {isLimited && (
        <ProgressBar label={label} fraction={used / limit} color={isFull ? 'warning' : 'action'} />
      )}
    </Column>
  );
}

export function UsageCard({ tier }) {
  const limits = TIER_LIMITS[tier];
  const carCount = useRecords('car').filter(getEntity('car').isCounted).length;
  const eventCount = useRecords('event').length;
  const mediaBytes = sumMediaBytes(useRecords('mediaAsset'));
  return (
    <Card>
      <UsageRow label="Cars" used={carCount} limit={limits.cars} />
      <UsageRow label="Events" used={eventCount} limit={limits.events} />
      <UsageRow
        label="Media"
        used={mediaBytes}
        limit={limits.mediaBytes}
        formatValue={formatBytes}
      />
    </Card>
  );
}
