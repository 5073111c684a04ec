import { SPACING } from '../../theme';
import { Card, Column, Row, Skeleton } from '../common';

const ROW_COUNT = 3;

function AssetCardSkeleton() {
  return (
    <Column isFlexible>
      <Card isFlush>
        <Skeleton height="auto" style={{ aspectRatio: 16 / 9, borderRadius: 0 }} />
        <Column gap="sm" style={{ paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md }}>
          <Skeleton width="75%" />
          <Skeleton width="45%" />
        </Column>
      </Card>
    </Column>
  );
}

export function LibrarySkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      <Skeleton width="35%" />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md">
          <AssetCardSkeleton />
          <AssetCardSkeleton />
        </Row>
      ))}
    </Column>
  );
}
