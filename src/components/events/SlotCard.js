import { getSessionStatus, MS_PER_MINUTE } from '@outlap/domain/schedule';
import { Fragment } from 'react';
import { getSessionName } from '../../config/labels';
import { SPACING } from '../../theme';
import { formatTime, formatTimeSpan } from '../../utils/format';
import { formatCountdown } from '../../utils/scheduleFormat';
import { Badge, Card, Divider, IconButton, Row, Text } from '../common';
import { DoubleBookingNotices } from './DoubleBookingNotices';
import { SessionEntry } from './SessionEntry';

const STRIPES_BY_STATUS = { finished: 'success', running: 'best', upcoming: 'primary' };

function SlotTiming({ slot, timezone, status, isNext, nowMs }) {
  if (status === 'running') {
    return <Badge label="On track" icon="radio-button-on" tone="best" />;
  }
  if (isNext) {
    const countdown = formatCountdown(slot, timezone, nowMs);
    return <Badge label={`in ${countdown}`} icon="time-outline" tone="warning" />;
  }
  return (
    <Text variant="secondary" color="textMuted">
      {formatTimeSpan(slot.durationMin * MS_PER_MINUTE)}
    </Text>
  );
}

/** A timetable slot with each of its cars. Without `onOpenSlotMenu`, it has no menu button. */
export function SlotCard({ slot, timezone, nowMs, isNext, onOpenSlotMenu, onOpenSessionMenu }) {
  const status = getSessionStatus(slot, nowMs);
  return (
    <Card
      stripe={isNext ? 'warning' : STRIPES_BY_STATUS[status]}
      style={{ gap: 0, paddingTop: SPACING.xs, paddingBottom: 2 }}
    >
      <Row style={{ minHeight: 52 }}>
        <Text variant="heading">{formatTime(slot.gridTime, timezone)}</Text>
        <Row isWrapping justify="space-between" style={{ flex: 1, rowGap: 2, paddingVertical: 6 }}>
          <Text role="heading" variant="cardTitle" style={{ flexShrink: 1 }}>
            {getSessionName(slot)}
          </Text>
          <SlotTiming
            slot={slot}
            timezone={timezone}
            status={status}
            isNext={isNext}
            nowMs={nowMs}
          />
        </Row>
        {onOpenSlotMenu && (
          <IconButton
            label={`Options for ${getSessionName(slot)}`}
            icon="ellipsis-horizontal"
            size={20}
            color="textMuted"
            onPress={onOpenSlotMenu}
            style={{ marginLeft: -SPACING.sm, marginRight: -SPACING.md }}
          />
        )}
      </Row>
      {status !== 'finished' && (
        <DoubleBookingNotices sessions={slot.sessions} style={{ marginBottom: SPACING.md }} />
      )}
      {slot.sessions.map((session) => (
        <Fragment key={session.id}>
          <Divider />
          <SessionEntry session={session} onOpenMenu={() => onOpenSessionMenu(session)} />
        </Fragment>
      ))}
    </Card>
  );
}
