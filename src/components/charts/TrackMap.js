import {
  createProjection,
  getLineProjection,
  listCorners,
  listLinePoints,
} from '@outlap/domain/analysis';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { arrangeMarkers, createViewport, formatPathData, getScreenPose } from './mapGeometry';
import { CornerMarker, CursorDot, PositionDot } from './MapMarkers';
import { useMeasuredWidth } from './useMeasuredWidth';

const PADDING = 22;
const TRACK_WIDTH = 6;
const MAX_LARGE_MARKER_COUNT = 12;
const NO_ITEMS = [];

/** Without a layout, the map is fitted to `paths`. Returns null when there is nothing to draw. */
function createGeometry(layout, paths, width, height) {
  const box = { width, height };
  const positions = paths.flatMap((path) => path.points);
  if (!layout && positions.length === 0) {
    return null;
  }
  const projection = layout
    ? getLineProjection(layout)
    : createProjection(positions[0].latitude, positions[0].longitude);
  const points = layout
    ? listLinePoints(layout, -layout.startM, layout.lengthM - layout.startM)
    : positions.map(projection.toPoint);
  const toScreen = createViewport(points, { ...box, padding: PADDING });

  const trackPoints = points.map(toScreen);
  const corners = layout ? listCorners(layout) : [];
  const markerSize = corners.length > MAX_LARGE_MARKER_COUNT ? 17 : 20;
  const apexes = corners.map((corner) => getScreenPose(layout, corner.apexM, toScreen));
  return {
    projection,
    toScreen,
    trackData: layout && formatPathData(trackPoints),
    corners,
    markerSize,
    markerPoints: arrangeMarkers(apexes, { ...box, trackPoints, size: markerSize }),
  };
}

// Several screens draw one layout at one size, and arranging its markers takes milliseconds.
const getGeometry = weakMapMemoize(createGeometry);

/** Joins all strokes of one color, so that a map has a few native views and not hundreds. */
function groupStrokes({ layout, segments, paths }, { projection, toScreen }) {
  const strokes = [
    ...segments.map(({ startM, endM, color }) => ({
      color,
      points: listLinePoints(layout, startM, endM < startM ? endM + layout.lengthM : endM),
    })),
    ...paths.map(({ points, color }) => ({ color, points: points.map(projection.toPoint) })),
  ];
  const dataByColor = new Map();
  for (const { color, points } of strokes.filter((stroke) => stroke.points.length > 0)) {
    // A single point needs a line to itself to be drawn as a dot.
    const data = formatPathData(
      (points.length > 1 ? points : [...points, ...points]).map(toScreen),
    );
    dataByColor.set(color, (dataByColor.get(color) ?? '') + data);
  }
  return [...dataByColor];
}

function StartLine({ pose: { x, y, angleDeg } }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) rotate(${angleDeg})`} stroke={colors.text} fill="none">
      <Path d="M0 -9V9" strokeWidth={3} strokeDasharray="2.6 2.6" />
      <Path d="M7 -13l4 3l-4 3" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round" />
    </G>
  );
}

/**
 * Draws a layout with its start line and numbered corners. Distances count from the start line.
 * - `segments`: `[{ startM, endM, color }]` along the layout
 * - `paths`: `[{ points: [{ latitude, longitude }], color }]`, which need no layout
 * - `cursorM` marks a distance. A `cursor` from useCursor moves without rendering the map.
 * - `renderOverlay(toMapPoint)` draws over the track. `toMapPoint` takes `{ latitude, longitude }`.
 */
export const TrackMap = memo(function TrackMap({
  layout,
  height = 190,
  segments = NO_ITEMS,
  paths = NO_ITEMS,
  selectedCornerId,
  onSelectCorner,
  cursor,
  cursorM = null,
  renderOverlay,
  accessibilityLabel = 'Track map',
}) {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const geometry = getGeometry(layout, layout ? NO_ITEMS : paths, width, height);
  const strokes = useMemo(
    () => (geometry ? groupStrokes({ layout, segments, paths }, geometry) : []),
    [layout, segments, paths, geometry],
  );
  if (!geometry) {
    return null;
  }
  const { projection, toScreen, trackData, corners, markerPoints, markerSize } = geometry;

  return (
    <View onLayout={handleLayout} style={{ height }}>
      <View accessible role="img" aria-label={accessibilityLabel}>
        <Svg width={width} height={height}>
          <G fill="none" strokeWidth={TRACK_WIDTH} strokeLinecap="round" strokeLinejoin="round">
            {layout && <Path d={trackData} stroke={colors.borderStrong} />}
            {strokes.map(([color, data]) => (
              <Path key={color} d={data} stroke={color} />
            ))}
          </G>
          {layout && <StartLine pose={getScreenPose(layout, 0, toScreen)} />}
        </Svg>
      </View>
      {renderOverlay?.((position) => toScreen(projection.toPoint(position)))}
      {corners.map((corner, index) => (
        <CornerMarker
          key={corner.id}
          corner={corner}
          point={markerPoints[index]}
          size={markerSize}
          isSelected={corner.id === selectedCornerId}
          onSelect={onSelectCorner}
        />
      ))}
      {layout && cursor && <CursorDot layout={layout} cursor={cursor} toScreen={toScreen} />}
      {layout && cursorM !== null && (
        <PositionDot layout={layout} distanceM={cursorM} toScreen={toScreen} />
      )}
    </View>
  );
});
