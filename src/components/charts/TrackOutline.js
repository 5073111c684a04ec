import { listLinePoints } from '@outlap/domain/analysis';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { createViewport, formatPathData } from './mapGeometry';

const STROKE_WIDTH = 2;

const getPathData = weakMapMemoize((layout, size) => {
  const points = listLinePoints(layout, -layout.startM, layout.lengthM - layout.startM);
  const toScreen = createViewport(points, { width: size, height: size, padding: STROKE_WIDTH });
  return formatPathData(points.map(toScreen));
});

/** A layout as a square icon. `color` is a key of the theme's colors. */
export const TrackOutline = memo(function TrackOutline({ layout, size = 48, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size}>
      <Path
        d={getPathData(layout, size)}
        fill="none"
        stroke={colors[color] ?? color}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
