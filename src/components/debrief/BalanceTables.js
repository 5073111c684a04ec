import { findMainComplaint, PHASES, summarizeBalance } from '@outlap/domain/debrief';
import { View } from 'react-native';
import {
  PHASE_LABELS,
  SPEED_CLASS_LABELS,
  TENDENCY_LABELS,
  TENDENCY_TONES,
} from '../../config/debriefLabels';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, useTheme } from '../../theme';
import { formatCornerTitle } from '../../utils/analysisFormat';
import {
  formatBalance,
  formatComplaint,
  formatPhaseSummary,
  formatRatingDetails,
  getTendency,
} from '../../utils/debriefFormat';
import { joinParts } from '../../utils/format';
import { Card, Column, Notice, Row, Text, Touchable } from '../common';

const SHORT_TENDENCY_LABELS = { ...TENDENCY_LABELS, understeer: 'Under', oversteer: 'Over' };

function BalanceCell({ tendency, text, detail }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TENDENCY_TONES[tendency] ?? 'neutral';
  return (
    <View style={[styles.cell, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="caption" color={tone} align="center">
        {tendency ? [SHORT_TENDENCY_LABELS[tendency], text].filter(Boolean).join(' ') : '–'}
      </Text>
      {detail ? (
        <Text variant="caption" color={tone} align="center" style={{ fontWeight: '400' }}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

function TableRow({ label, children }) {
  const styles = useStyles();
  return (
    <Row gap="xs" align="stretch">
      <Text variant="secondaryStrong" style={styles.rowLabel}>
        {label}
      </Text>
      {children}
    </Row>
  );
}

function PhaseHeader() {
  return (
    <TableRow label=" ">
      {PHASES.map((phase) => (
        <Text key={phase} variant="label" color="textMuted" align="center" style={{ flex: 1 }}>
          {PHASE_LABELS[phase]}
        </Text>
      ))}
    </TableRow>
  );
}

const describePhases = (describePhase) =>
  PHASES.map((phase) => `${PHASE_LABELS[phase]} ${describePhase(phase) ?? 'not rated'}`).join(', ');

/** The balance by phase and by slow, medium and fast corners, with the strongest complaint. */
export function BalanceSummary({ corners }) {
  const rows = summarizeBalance(corners);
  const complaint = findMainComplaint(corners);
  return (
    rows.length > 0 && (
      <Card>
        <Column gap="xs">
          <PhaseHeader />
          {rows.map((row) => {
            const label = SPEED_CLASS_LABELS[row.speedClass];
            const description = describePhases((phase) => TENDENCY_LABELS[row[phase]?.tendency]);
            return (
              <View key={label} accessible aria-label={`${label} corners: ${description}`}>
                <TableRow label={label}>
                  {PHASES.map((phase) => (
                    <BalanceCell key={phase} {...(row[phase] && formatPhaseSummary(row[phase]))} />
                  ))}
                </TableRow>
              </View>
            );
          })}
        </Column>
        {complaint && <Notice icon="bulb-outline" message={formatComplaint(complaint)} />}
      </Card>
    )
  );
}

/** One row per corner of `corners`. */
export function CornerBalanceTable({ corners, onSelectCorner }) {
  const styles = useStyles();
  return (
    <Card style={{ gap: 2 }}>
      <PhaseHeader />
      {corners.map((corner) => {
        const getBalance = (phase) => corner.rating[`${phase}Balance`];
        const details = formatRatingDetails(corner.rating);
        const description = describePhases((phase) =>
          getBalance(phase) === null ? undefined : formatBalance(getBalance(phase)),
        );
        return (
          <Touchable
            key={corner.number}
            label={joinParts(formatCornerTitle(corner), description, details)}
            onPress={() => onSelectCorner(corner)}
            style={styles.cornerRow}
          >
            <TableRow label={`Turn ${corner.number}`}>
              {PHASES.map((phase) => (
                <BalanceCell
                  key={phase}
                  tendency={getBalance(phase) === null ? undefined : getTendency(getBalance(phase))}
                  text={Math.abs(getBalance(phase))}
                />
              ))}
            </TableRow>
            {details ? (
              <Text variant="secondary" color="textMuted" style={styles.details}>
                {details}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </Card>
  );
}

const ROW_LABEL_WIDTH = 54;

const useStyles = createUseStyles(() => ({
  rowLabel: { width: ROW_LABEL_WIDTH, alignSelf: 'center' },
  cell: {
    flex: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: RADII.small,
  },
  cornerRow: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 2 },
  details: { marginLeft: ROW_LABEL_WIDTH + 4, marginBottom: 4 },
}));
