import { listFirstSessionPerCar } from '@outlap/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useSignedInMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { selectOpenItemCount } from '../../store/selectors/actionItems';
import { selectChangeCount, selectSheet } from '../../store/selectors/setups';
import { selectSafetyState } from '../../store/selectors/sheetSafety';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';
import { formatCount, formatDay, formatTime, joinParts } from '../../utils/format';
import { formatCarLabel, formatCountdown } from '../../utils/scheduleFormat';
import { CarNumber, Column, Icon, Row, Text, Touchable } from '../common';

const MAX_LARGE_COUNTDOWN_LENGTH = 8;

const SAFETY_BADGES = {
  signed: { label: 'Safety signed', icon: 'shield-checkmark' },
  unsigned: { label: 'Safety not signed', icon: 'alert-circle' },
  voided: { label: 'Sign-off voided', icon: 'alert-circle' },
};

function describeSetup(state, sessionId) {
  if (!selectSheet(state, sessionId)) {
    return 'No setup yet';
  }
  const changeCount = selectChangeCount(state, sessionId);
  return changeCount === 0 ? 'Setup unchanged' : formatCount(changeCount, 'setup change');
}

function CarReadiness({ session, nowMs, onPress }) {
  const styles = useStyles();
  const car = useRecord('car', session.carId);
  const setupText = useSelector((state) => describeSetup(state, session.id));
  const safety = SAFETY_BADGES[useSelector((state) => selectSafetyState(state, session.id))];
  const openItemCount = useSelector((state) => selectOpenItemCount(state, session.id, nowMs));
  const openItemText = openItemCount > 0 && `${formatCount(openItemCount, 'job')} open`;

  return (
    <Touchable
      label={joinParts(formatCarLabel(car), setupText, openItemText, safety.label)}
      onPress={onPress}
      style={styles.carRow}
    >
      <CarNumber number={car?.number} isOnAction />
      <Row isWrapping justify="space-between" style={styles.carStatus}>
        <Column>
          <Text variant="bodyStrong" color="onAction">
            {setupText}
          </Text>
          {openItemText && (
            <Text variant="secondary" color="onAction">
              {openItemText}
            </Text>
          )}
        </Column>
        <Row gap="xs" style={styles.safetyBadge}>
          <Icon name={safety.icon} size={13} color="onAction" />
          <Text variant="caption" color="onAction">
            {safety.label}
          </Text>
        </Row>
      </Row>
    </Touchable>
  );
}

/** Counts down to `slot`. A car's row opens its sheet, and the countdown the member's own or the first. */
export function NextSessionCard({ slot, nowMs }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const member = useSignedInMember();
  const event = useRecord('event', slot.eventId);
  if (!event) {
    return null;
  }
  const carSessions = listFirstSessionPerCar(slot.sessions);
  const mainSession =
    carSessions.find(({ driverMemberId }) => driverMemberId === member?.id) ?? carSessions[0];
  const openSheet = (session) => navigation.navigate('SetupSheet', { sheetId: session.id });
  const openMainSession = () =>
    mainSession
      ? openSheet(mainSession)
      : navigation.navigate('EventDetail', { eventId: event.id });

  const countdown = formatCountdown(slot, event.timezone, nowMs);
  const time = formatTime(slot.gridTime, event.timezone);
  const day = formatDay(slot.gridTime, event.timezone);

  return (
    <View style={styles.card}>
      <Touchable
        label={`Next on track: ${getSessionName(slot)} in ${countdown}, at ${time}`}
        onPress={openMainSession}
      >
        <Text variant="label" color="onAction" numberOfLines={2}>
          Next on track · {getSessionName(slot)}
        </Text>
        <Row justify="space-between" isWrapping style={{ rowGap: 0 }}>
          <Text
            variant={countdown.length > MAX_LARGE_COUNTDOWN_LENGTH ? 'tile' : 'display'}
            color="onAction"
          >
            {countdown}
          </Text>
          <Column align="flex-end">
            <Text variant="heading" color="onAction">
              {time}
            </Text>
            <Text variant="secondary" color="onAction">
              {day === formatDay(nowMs, event.timezone) ? 'track time' : day}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {carSessions.map((session) => (
        <CarReadiness
          key={session.id}
          session={session}
          nowMs={nowMs}
          onPress={() => openSheet(session)}
        />
      ))}
      {!mainSession && <Text color="onAction">No car is assigned yet.</Text>}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: 20,
    backgroundColor: colors.action,
  },
  carRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  carStatus: { flex: 1, rowGap: SPACING.xs, paddingVertical: SPACING.xs },
  safetyBadge: {
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.onActionTint,
  },
}));
