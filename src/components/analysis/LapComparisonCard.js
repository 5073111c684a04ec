import { compareCorners, isLapOnLayout, listCorners } from '@outlap/domain/analysis';
import { useMemo, useState } from 'react';
import { useLapTraces } from '../../hooks/useLapTraces';
import { useUnits } from '../../hooks/useUnits';
import { SPACING, useTheme } from '../../theme';
import { useCursor } from '../charts/cursor';
import { DistanceCharts } from '../charts/DistanceCharts';
import { Button, Card, Icon, Notice, Row, Skeleton, Text, Touchable } from '../common';
import { SpeedMap, TimeLostMap } from './ColoredMaps';
import { LapPicker } from './LapPicker';
import {
  applyLapColors,
  createGearPanel,
  createLapDeltaPanel,
  createPedalPanel,
  createRpmPanel,
  createSpeedPanel,
  hasSeries,
} from './lapPanels';

const MAP_HEIGHT = 156;
const LINK_HIT_SLOP = 13;
const NO_CORNERS = [];

function ComparisonMap({ layout, reference, compared, ...props }) {
  const [isSpeedShown, setIsSpeedShown] = useState(false);
  const deltasMs = useMemo(
    () => compareCorners(layout, compared?.lap, reference.lap).map((corner) => corner.deltaMs),
    [layout, compared, reference],
  );
  const accessory = deltasMs.length > 0 && (
    <Touchable
      label={isSpeedShown ? 'Color the map by time lost' : 'Color the map by speed'}
      hitSlop={LINK_HIT_SLOP}
      onPress={() => setIsSpeedShown(!isSpeedShown)}
    >
      <Row gap="xs">
        <Icon name="swap-horizontal" size={15} color="primary" />
        <Text variant="secondaryStrong" color="primary">
          {isSpeedShown ? 'Time lost' : 'Speed'}
        </Text>
      </Row>
    </Touchable>
  );
  const mapProps = { ...props, layout, accessory, height: MAP_HEIGHT };

  return accessory && !isSpeedShown ? (
    <TimeLostMap deltasMs={deltasMs} {...mapProps} />
  ) : (
    <SpeedMap lap={reference.lap} {...mapProps} />
  );
}

/** Takes the result of useLapSelection, and draws its two laps on a map and in charts. */
export function LapComparisonCard({ layout: sessionLayout, selection, initialCursorM }) {
  const { choices, reference, compared, selectReference, selectCompared } = selection;
  const theme = useTheme();
  const units = useUnits();
  const cursor = useCursor(initialCursorM);
  const [isExpanded, setIsExpanded] = useState(false);
  const { traces, isLoading, error, reload } = useLapTraces([reference.lap, compared?.lap]);
  const [referenceTrace, comparedTrace] = traces;
  const layout = isLapOnLayout(sessionLayout, reference.lap) ? sessionLayout : null;
  const lengthM = layout?.lengthM ?? referenceTrace?.distanceM.at(-1);

  const [mainPanels, extraPanels] = useMemo(() => {
    const track = { layout, lengthM };
    const laps = applyLapColors(
      [
        { ...reference, trace: referenceTrace },
        { ...compared, trace: comparedTrace },
      ],
      theme,
    );
    const pedalPanels = ['throttle', 'brake'].map((name) => createPedalPanel(track, laps, name));
    return [
      [createSpeedPanel(track, laps, units), createLapDeltaPanel(track, laps)].filter(hasSeries),
      [...pedalPanels, createRpmPanel(track, laps), createGearPanel(track, laps)].filter(hasSeries),
    ];
  }, [layout, lengthM, reference, referenceTrace, compared, comparedTrace, theme, units]);

  const expandButton = extraPanels.length > 0 && (
    <Button
      variant="link"
      isCompact
      label={isExpanded ? 'Less' : 'More'}
      accessibilityLabel={isExpanded ? 'Hide pedals and RPM' : 'Show pedals and RPM'}
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  return (
    <Card style={{ gap: SPACING.xs, paddingTop: SPACING.sm }}>
      {layout && (
        <ComparisonMap
          layout={layout}
          reference={reference}
          compared={compared}
          cursor={cursor}
          onSelectCorner={(corner) => cursor.moveTo(corner.apexM)}
        />
      )}
      <Row>
        <LapPicker
          title="Reference lap"
          tone="best"
          choices={choices}
          value={reference}
          onChange={selectReference}
        />
        {compared && (
          <LapPicker
            title="Compared lap"
            tone="primary"
            choices={choices}
            value={compared}
            onChange={selectCompared}
          />
        )}
      </Row>
      {lengthM > 0 && (
        <DistanceCharts
          panels={isExpanded ? [...mainPanels, ...extraPanels] : mainPanels}
          corners={layout ? listCorners(layout) : NO_CORNERS}
          cursor={cursor}
          endM={lengthM}
          accessory={expandButton}
        />
      )}
      {!lengthM && isLoading && <Skeleton height={160} />}
      {error && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={`${layout ? 'Pedals and RPM' : 'The charts'} aren’t on this phone yet. Tap to load them.`}
          onPress={reload}
        />
      )}
    </Card>
  );
}
