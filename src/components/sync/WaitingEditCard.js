import { useRecord } from '../../hooks/useRecords';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import { formatCount, formatDateTime, joinParts } from '../../utils/format';
import { Card, Column, IconCircle, Row, Text } from '../common';
import { getOpSubject, getOpTitle, listOpContent } from './describeOp';

export function WaitingEditCard({ op }) {
  const subject = getOpSubject(op, useRecord(op.entity, op.entityId));
  const setupFormat = useSetupFormat();
  const lines = op.op === 'update' || !subject ? listOpContent(op, setupFormat) : [];
  const summary = joinParts(subject, ...lines.map(({ label, text }) => `${label}: ${text}`));
  return (
    <Card>
      <Row gap="md">
        <IconCircle name="time-outline" tone="warning" />
        <Column isFlexible>
          <Text variant="bodyStrong">{getOpTitle(op)}</Text>
          {summary ? (
            <Text variant="secondary" numberOfLines={2}>
              {summary}
            </Text>
          ) : null}
          <Text variant="secondary" color="textMuted">
            {joinParts(
              formatDateTime(op.queuedAt),
              op.attempts > 0 && formatCount(op.attempts, 'attempt'),
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
