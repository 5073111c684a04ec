import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectRecordSyncStatus } from '../../store/selectors/sync';
import { createUseStyles, RADII, SPACING } from '../../theme';
import { getLapStatusLabel } from '../../utils/analysisFormat';
import { formatLapTime, formatSigned, joinParts } from '../../utils/format';
import { Badge, Icon, RecordSyncBadge, Row, Text, Touchable } from '../common';

// The widths of a bold `S9 12.62` and `S10 12.62` at the default text size, and the card's margins.
const SECTOR_WIDTH = 64;
const TWO_DIGIT_SECTOR_WIDTH = 72;
const CARD_INSET = 58;

/** Shows sector times in even rows. A time equal to its `bestTimesMs` is bold and purple. */
export function SectorTimes({ timesMs, bestTimesMs }) {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const sectorWidth = timesMs.length > 9 ? TWO_DIGIT_SECTOR_WIDTH : SECTOR_WIDTH;
  const maxColumnCount = Math.floor((windowWidth - CARD_INSET) / (sectorWidth * fontScale));
  const rowCount = Math.ceil(timesMs.length / Math.max(1, maxColumnCount));
  const width = `${100 / Math.ceil(timesMs.length / rowCount)}%`;
  return (
    <View style={styles.sectors}>
      {timesMs.map((timeMs, index) => {
        const isBest = timeMs === bestTimesMs?.[index];
        return (
          <View key={index} style={[styles.sectorSlot, { width }]}>
            <Text
              variant="caption"
              color={isBest ? 'best' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={[styles.sector, isBest && styles.bestSector]}
            >
              <Text color={isBest ? 'best' : 'textMuted'} style={styles.sectorName}>
                {`S${index + 1} `}
              </Text>
              {(timeMs / 1000).toFixed(2)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function LapRow({ lap, bestLap, sectorTimesMs, bestTimesMs, onPress }) {
  const styles = useStyles();
  const syncStatus = useSelector((state) => selectRecordSyncStatus(state, 'lap', lap.id));
  const status = getLapStatusLabel(lap);
  const isBest = lap === bestLap;
  const time = formatLapTime(lap.timeMs);
  const gap = !status && !isBest && formatSigned((lap.timeMs - bestLap.timeMs) / 1000, 3);
  const timeColor = isBest ? 'best' : 'text';
  const sectorsText = sectorTimesMs?.map((timeMs) => (timeMs / 1000).toFixed(2)).join(', ');

  return (
    <Touchable
      label={joinParts(`Lap ${lap.number}`, time, status || gap || 'Best')}
      accessibilityHint={sectorsText && `Sectors: ${sectorsText}`}
      onPress={() => onPress(lap)}
      style={styles.row}
    >
      <Row>
        <Text variant="secondaryStrong" color="textMuted" style={styles.number}>
          {lap.number}
        </Text>
        <Text
          variant="cardTitle"
          color={status ? 'textMuted' : timeColor}
          style={[styles.time, lap.isExcluded && styles.excluded]}
        >
          {time}
        </Text>
        {isBest && <Badge label="Best" icon="stopwatch" tone="best" />}
        {status && <Badge label={status} tone={lap.invalidReason ? 'warning' : 'neutral'} />}
        {gap && <Text color="textMuted">{gap}</Text>}
        <Icon name="ellipsis-horizontal" size={16} color="textMuted" />
      </Row>
      {sectorTimesMs?.length > 1 && !status && (
        <SectorTimes timesMs={sectorTimesMs} bestTimesMs={bestTimesMs} />
      )}
      {syncStatus && (
        <Row>
          <RecordSyncBadge entity="lap" id={lap.id} />
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    minHeight: 48,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  number: { minWidth: 20, paddingLeft: SPACING.xs },
  time: { flexGrow: 1 },
  excluded: { textDecorationLine: 'line-through' },
  sectors: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  sectorSlot: { alignItems: 'flex-start' },
  sector: { fontWeight: '400', paddingHorizontal: SPACING.xs, paddingVertical: 1, borderRadius: 5 },
  bestSector: { fontWeight: '700', backgroundColor: colors.bestTint },
  sectorName: { fontSize: 10, lineHeight: 16 },
}));
