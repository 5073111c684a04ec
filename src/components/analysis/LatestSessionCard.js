import { useNavigation } from '@react-navigation/native';
import { writeAdvice } from '@outlap/domain/analysis';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useUnits } from '../../hooks/useUnits';
import { selectSessionBestLap, selectSessionFindings } from '../../store/selectors/analysis';
import { createUseStyles, RADII, SPACING } from '../../theme';
import { formatLapTime, joinParts } from '../../utils/format';
import { TrackOutline } from '../charts/TrackOutline';
import { Column, Row, Text, Touchable } from '../common';
import { getEntrySubtitle } from './sessionEntries';

const MIN_WIDE_WIDTH = 360;

/** The best lap of one entry of selectSessionEntries, and the corner with most to gain. */
export function LatestSessionCard({ entry }) {
  const { session, layout } = entry;
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const isNarrow = useWindowDimensions().width < MIN_WIDE_WIDTH;
  const bestLap = useSelector((state) => selectSessionBestLap(state, session.id));
  const [finding] = useSelector((state) => selectSessionFindings(state, session.id));

  return (
    <Touchable
      onPress={() => navigation.navigate('SessionAnalysis', { sessionId: session.id })}
      style={styles.card}
    >
      <Row>
        <Column isFlexible>
          <Text variant="label" color="onAction" numberOfLines={1}>
            {joinParts('Latest', getSessionName(session))}
          </Text>
          <Text variant="display" color="onAction" numberOfLines={1} adjustsFontSizeToFit>
            {formatLapTime(bestLap.timeMs)}
          </Text>
          <Text variant="secondaryStrong" color="onAction" numberOfLines={1}>
            {joinParts(getEntrySubtitle(entry), `Lap ${bestLap.number}`)}
          </Text>
        </Column>
        {layout && <TrackOutline layout={layout} size={isNarrow ? 52 : 72} color="onAction" />}
      </Row>
      {finding && (
        <Column style={styles.finding}>
          <Text variant="secondaryStrong" color="onAction">
            {`${finding.timeLostSec.toFixed(2)} s to gain in Turn ${finding.cornerNumber}`}
          </Text>
          <Text variant="secondary" color="onAction">
            {writeAdvice(finding, units)}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.action,
  },
  finding: { padding: SPACING.md, borderRadius: RADII.input, backgroundColor: colors.onActionTint },
}));
