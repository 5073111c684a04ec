import { clamp } from '@outlap/domain/analysis';
import { formatQuantity } from '@outlap/domain/units';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useUnits } from '../../hooks/useUnits';
import { SPACING } from '../../theme';
import { IconButton, Row, Text } from '../common';
import { createScrubGesture, createZoomGesture } from './chartGestures';
import { ChartLabel } from './ChartGrid';
import { ChartPanel } from './ChartPanel';
import { AXIS_WIDTH, getRangeDistanceM, getRangeRatio, zoomRange } from './chartScales';
import { useCursorDistanceM } from './cursor';
import { useMeasuredWidth } from './useMeasuredWidth';

const BUTTON_ZOOM_SCALE = 2;
const MIN_LABEL_GAP = 21;
const AXIS_HEIGHT = 13;
const ADJUST_STEP_COUNT = 40;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function CornerAxis({ corners, range, width }) {
  const labels = [];
  for (const corner of corners) {
    const ratio = getRangeRatio(range, corner.apexM);
    const x = Math.min(width - 9, AXIS_WIDTH + ratio * (width - AXIS_WIDTH));
    if (ratio >= 0 && ratio <= 1 && x - (labels.at(-1)?.x ?? 0) >= MIN_LABEL_GAP) {
      labels.push({ x, corner });
    }
  }
  return (
    <Svg aria-hidden width={width} height={AXIS_HEIGHT} style={{ marginTop: -SPACING.xs }}>
      {labels.map(({ x, corner }) => (
        <ChartLabel key={corner.id} x={x} y={AXIS_HEIGHT - 3} textAnchor="middle">
          {`T${corner.number}`}
        </ChartLabel>
      ))}
    </Svg>
  );
}

/** Names the cursor's position. A screen reader moves the cursor with it. */
function CursorPosition({ cursor, corners, range }) {
  const distanceM = useCursorDistanceM(cursor);
  const distance = formatQuantity(distanceM, 'distance', useUnits());
  const corner = corners.find(({ startM, endM }) => distanceM >= startM && distanceM <= endM);
  const text = corner ? `${distance} · Turn ${corner.number}` : distance;

  function handleAction({ nativeEvent: { actionName } }) {
    const step = (actionName === 'increment' ? 1 : -1) / ADJUST_STEP_COUNT;
    cursor.moveTo(getRangeDistanceM(range, clamp(getRangeRatio(range, distanceM) + step, 0, 1)));
  }

  return (
    <View
      accessible
      // iOS has no trait for role="slider".
      accessibilityRole="adjustable"
      aria-label="Chart cursor"
      aria-valuetext={text}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAction}
      style={{ flex: 1 }}
    >
      <Text variant="secondary" color="textMuted" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

/**
 * Stacks `panels` (see ChartPanel) over one distance axis from `startM` to `endM`. One finger moves
 * the shared `cursor`, and two zoom and pan. `accessory` stands beside the zoom buttons.
 */
export function DistanceCharts({ panels, corners, cursor, startM = 0, endM, accessory }) {
  const [width, handleLayout] = useMeasuredWidth();
  const bounds = useMemo(() => ({ startM, endM }), [startM, endM]);
  const [zoom, setZoom] = useState(null);
  const range = zoom?.bounds === bounds ? zoom.range : bounds;
  const isZoomed = range.endM - range.startM < (endM - startM) * 0.999;

  const { toRatio, updateRange, zoomGesture } = useMemo(() => {
    const controls = {
      toRatio: (x) => clamp((x - AXIS_WIDTH) / (width - AXIS_WIDTH), 0, 1),
      updateRange: (getRange) =>
        setZoom((old) => ({
          bounds,
          range: getRange(old?.bounds === bounds ? old.range : bounds),
        })),
    };
    return { ...controls, zoomGesture: createZoomGesture({ ...controls, bounds }) };
  }, [bounds, width]);
  const moveCursor = (x) => cursor.moveTo(getRangeDistanceM(range, toRatio(x)));
  const gesture = Gesture.Simultaneous(zoomGesture, createScrubGesture(moveCursor, 'chart-scrub'));

  const zoomAtCursor = (scale) =>
    updateRange((current) =>
      zoomRange(current, { bounds, scale, anchorM: cursor.getDistanceM(), anchorRatio: 0.5 }),
    );

  return (
    <View onLayout={handleLayout}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={{ gap: SPACING.sm }}>
          {panels.map((panel) => (
            <ChartPanel
              key={panel.key}
              panel={panel}
              cursor={cursor}
              range={range}
              corners={corners}
              width={width}
            />
          ))}
          {corners.length > 0 && <CornerAxis corners={corners} range={range} width={width} />}
        </View>
      </GestureDetector>
      <Row style={{ gap: 0, marginRight: -SPACING.md, marginBottom: -SPACING.sm }}>
        <CursorPosition cursor={cursor} corners={corners} range={range} />
        {accessory}
        <IconButton
          label="Zoom out"
          icon="remove-circle-outline"
          color="textMuted"
          disabled={!isZoomed}
          onPress={() => zoomAtCursor(1 / BUTTON_ZOOM_SCALE)}
        />
        <IconButton
          label="Zoom in"
          icon="add-circle-outline"
          color="textMuted"
          onPress={() => zoomAtCursor(BUTTON_ZOOM_SCALE)}
        />
      </Row>
    </View>
  );
}
