import { interpolateAtIndex, listCorners } from '@outlap/domain/analysis';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecord } from '../../hooks/useRecords';
import { selectSheetDifferences } from '../../store/selectors/setups';
import { useTheme } from '../../theme';
import { SERIES_COLORS } from '../../theme/chartColors';
import { formatDeltaSec } from '../../utils/analysisFormat';
import { formatLapTime } from '../../utils/format';
import { useCursor } from '../charts/cursor';
import { DistanceCharts } from '../charts/DistanceCharts';
import { LapTimeChart } from '../charts/LapTimeChart';
import {
  Card,
  Column,
  Divider,
  ListGroup,
  ListRow,
  SectionLabel,
  SelectField,
  Text,
} from '../common';
import { SetupDiffList } from '../setup/SetupDiffList';
import { TimeLostMap } from './ColoredMaps';
import { CornerDeltaBars } from './CornerDeltaBars';
import { createDeltaPanel } from './lapPanels';
import { formatEntryDay, getEntrySubtitle, getEntryTitle } from './sessionEntries';

const DELTA_CHART_HEIGHT = 120;

function ColorDot({ color }) {
  return <View style={{ width: 12, height: 12, borderRadius: 6, backgroundColor: color }} />;
}

function SessionRow({ row, isReference, onPress }) {
  const deltaColor = row.deltaMs < 0 ? 'success' : 'danger';
  return (
    <ListRow
      leading={<ColorDot color={row.color} />}
      title={getEntryTitle(row)}
      subtitle={getEntrySubtitle(row)}
      onPress={onPress}
      trailing={
        <Column align="flex-end">
          <Text variant="cardTitle">{formatLapTime(row.bestLapMs)}</Text>
          <Text variant="secondary" color={isReference ? 'textMuted' : deltaColor}>
            {isReference ? 'Reference' : formatDeltaSec(row.deltaMs, 3)}
          </Text>
        </Column>
      }
    />
  );
}

function SetupDifferences({ reference, other }) {
  const ids = [reference.sessionId, other.sessionId];
  const changes = useSelector((state) => selectSheetDifferences(state, ...ids));
  const sheets = [useRecord('setupSheet', ids[0]), useRecord('setupSheet', ids[1])];
  const rowWithoutSheet = [reference, other].find((_, index) => !sheets[index]);
  const emptyMessage = rowWithoutSheet
    ? `${getEntryTitle(rowWithoutSheet)} has no setup sheet.`
    : 'Both sessions ran the same setup.';
  return (
    <Card>
      <SetupDiffList changes={changes} emptyMessage={emptyMessage} isComparison />
    </Card>
  );
}

/** Shows the `results` of compareSeason for its `entries`. The first of each is the reference. */
export function SeasonResults({ layout, entries, results, onChoose, onSetReference, onOpen }) {
  const { colors, scheme } = useTheme();
  const { showMenu } = useDialogs();
  const cursor = useCursor(layout.lengthM);
  const [focusedId, setFocusedId] = useState(null);
  const rows = useMemo(() => {
    const palette = SERIES_COLORS[scheme];
    return results.map((result, index) => ({
      ...entries[index],
      ...result,
      color:
        index === 0 ? colors.textMuted : palette[(results.length - 1 - index) % palette.length],
    }));
  }, [entries, results, colors, scheme]);
  const [reference] = rows;
  const focused = rows.slice(1).find((row) => row.sessionId === focusedId) ?? rows.at(-1);
  const rowsByTime = [...rows].sort((a, b) => a.session.gridTime.localeCompare(b.session.gridTime));

  const deltasMs = useMemo(() => focused.corners.map((corner) => corner.deltaMs), [focused]);
  const panels = useMemo(() => {
    // The focused session is drawn last, on top.
    const series = [...rows.slice(1).filter((row) => row !== focused), focused].map((row) => ({
      key: row.sessionId,
      label: getEntryTitle(row),
      color: row.color,
      getValue: (distanceM) =>
        interpolateAtIndex(row.deltasMs, (distanceM / layout.lengthM) * (row.deltasMs.length - 1)) /
        1000,
    }));
    return [createDeltaPanel(series, DELTA_CHART_HEIGHT)];
  }, [rows, focused, layout]);

  const openRow = (row) =>
    showMenu(getEntryTitle(row), [
      row !== reference && {
        label: 'Use as the reference',
        icon: 'locate-outline',
        onPress: () => onSetReference(row.sessionId),
      },
      {
        label: 'Open its analysis',
        icon: 'analytics-outline',
        onPress: () => onOpen(row.sessionId),
      },
    ]);

  return (
    <>
      <SectionLabel label="Best laps" detail="Choose sessions" onPressDetail={onChoose} />
      <ListGroup>
        {rowsByTime.map((row) => (
          <SessionRow
            key={row.sessionId}
            row={row}
            isReference={row === reference}
            onPress={() => openRow(row)}
          />
        ))}
      </ListGroup>
      <Card>
        <Text variant="label" color="textMuted">
          Best-lap trend
        </Text>
        <LapTimeChart
          accessibilityLabel="Best lap of each session, in date order"
          points={rowsByTime.map((row) => ({
            key: row.sessionId,
            label: formatEntryDay(row),
            timeMs: row.bestLapMs,
            color: row.color,
          }))}
        />
        <Divider />
        <DistanceCharts
          panels={panels}
          corners={listCorners(layout)}
          cursor={cursor}
          endM={layout.lengthM}
        />
      </Card>
      <SectionLabel label="Corner by corner" />
      <Card>
        <SelectField
          label={`Against ${getEntryTitle(reference)}`}
          value={focused.sessionId}
          onChange={setFocusedId}
          options={rows.slice(1).map((row) => ({
            value: row.sessionId,
            label: getEntryTitle(row),
            subtitle: getEntrySubtitle(row),
            leading: <ColorDot color={row.color} />,
          }))}
        />
        <TimeLostMap layout={layout} deltasMs={deltasMs} cursor={cursor} height={170} />
        <CornerDeltaBars corners={focused.corners} />
      </Card>
      <SectionLabel label="Setup differences" />
      <SetupDifferences reference={reference} other={focused} />
    </>
  );
}
