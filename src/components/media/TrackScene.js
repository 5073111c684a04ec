import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { SCENE_COLORS } from '../../theme/mediaColors';

const LEFT_EDGE = 'M-8 94C40 76 84 58 104 45';
const RIGHT_EDGE = 'M158 94C118 72 100 58 109 45';

function VerticalGradient({ id, from, to }) {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={from} />
      <Stop offset="1" stopColor={to} />
    </LinearGradient>
  );
}

/** An onboard view that fills its parent, with light and dark areas to judge a logo against. */
export function TrackScene() {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 160 90"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <VerticalGradient id={`${id}sky`} from={SCENE_COLORS.skyTop} to={SCENE_COLORS.skyBottom} />
        <VerticalGradient
          id={`${id}grass`}
          from={SCENE_COLORS.grassTop}
          to={SCENE_COLORS.grassBottom}
        />
      </Defs>
      <Rect width="160" height="46" fill={`url(#${id}sky)`} />
      <Path d="M0 46V38Q22 30 44 38T92 39T130 36T160 40V46Z" fill={SCENE_COLORS.hills} />
      <Rect y="45" width="160" height="45" fill={`url(#${id}grass)`} />
      <Path d={`${LEFT_EDGE}H109C100 58 118 72 158 94Z`} fill={SCENE_COLORS.asphalt} />
      <Path d={RIGHT_EDGE} fill="none" stroke={SCENE_COLORS.line} strokeWidth="0.5" />
      <Path d={LEFT_EDGE} fill="none" stroke={SCENE_COLORS.line} strokeWidth="2" />
      <Path
        d={LEFT_EDGE}
        fill="none"
        stroke={SCENE_COLORS.kerb}
        strokeWidth="2"
        strokeDasharray="5"
      />
    </Svg>
  );
}
