import { formatCount, formatDateTime, joinParts } from '../../utils/format';
import { Card, Column, IconCircle, Row, Text } from '../common';
import { formatContentLine, getOpTitle } from './describeOp';
import { useOpDescription } from './useOpDescription';

/** Returns one op with the combined effect of `ops`, for display only. */
function combineOps(ops) {
  const lastOp = ops.at(-1);
  if (lastOp.op === 'delete') {
    return lastOp;
  }
  const payloads = ops.map((op) => op.payload);
  const changes = payloads.flatMap((payload) => payload.changes ?? []);
  return { ...ops[0], payload: Object.assign({}, ...payloads, { changes }) };
}

/** Shows the pending `ops` of one record, oldest first. */
export function WaitingEditCard({ ops }) {
  const op = combineOps(ops);
  const { subject, lines } = useOpDescription(op);
  const content = joinParts(...lines.filter(({ text }) => text !== subject).map(formatContentLine));
  return (
    <Card>
      <Row gap="md">
        <IconCircle name="time-outline" tone="warning" />
        <Column isFlexible>
          <Text variant="bodyStrong">{getOpTitle(op)}</Text>
          {subject ? (
            <Text variant="secondaryStrong" numberOfLines={1}>
              {subject}
            </Text>
          ) : null}
          {content ? (
            <Text variant="secondary" numberOfLines={2}>
              {content}
            </Text>
          ) : null}
          <Text variant="secondary" color="textMuted">
            {joinParts(
              formatDateTime(ops.at(-1).queuedAt),
              ops.length > 1 && formatCount(ops.length, 'edit'),
              op.attempts > 0 && formatCount(op.attempts, 'attempt'),
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
