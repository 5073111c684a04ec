import { View } from 'react-native';
import { createUseStyles, MIN_TOUCH_SIZE } from '../../theme';
import { Text, Touchable } from '../common';
import { useCursorDistanceM } from './cursor';
import { getScreenPose } from './mapGeometry';

const DOT_SIZE = 14;

const centerOn = ({ x, y }, size) => ({
  position: 'absolute',
  left: x - size / 2,
  top: y - size / 2,
  width: size,
  height: size,
});

export function CornerMarker({ corner, point, size, isSelected, onSelect }) {
  const styles = useStyles();
  const badge = (
    <View style={[styles.badge, isSelected && styles.selected, centerOn(point, size)]}>
      <Text
        allowFontScaling={false}
        color={isSelected ? 'onAction' : 'text'}
        style={{ fontSize: size / 2 + 0.5, lineHeight: size - 4, fontWeight: '700' }}
      >
        {corner.number}
      </Text>
    </View>
  );
  if (!onSelect) {
    return badge;
  }
  return (
    <>
      {badge}
      <Touchable
        hasHaptics
        label={`Turn ${corner.number} on the map`}
        aria-selected={isSelected}
        hitSlop={(MIN_TOUCH_SIZE - size) / 2}
        onPress={() => onSelect(corner)}
        style={centerOn(point, size)}
      />
    </>
  );
}

export function PositionDot({ layout, distanceM, toScreen }) {
  const styles = useStyles();
  const point = getScreenPose(layout, distanceM, toScreen);
  return <View testID="map-cursor" style={[styles.dot, centerOn(point, DOT_SIZE)]} />;
}

export function CursorDot({ cursor, ...props }) {
  return <PositionDot distanceM={useCursorDistanceM(cursor)} {...props} />;
}

const useStyles = createUseStyles((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  dot: {
    pointerEvents: 'none',
    borderRadius: DOT_SIZE,
    borderWidth: 2.5,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
