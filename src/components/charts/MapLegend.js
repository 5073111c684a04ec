import { View } from 'react-native';
import { RADII } from '../../theme';
import { Row, Text } from '../common';

const SWATCH_HEIGHT = 5;

/** A color scale from `startLabel` to `endLabel`. It is centered unless an `accessory` shares the row. */
export function MapLegend({ colors, startLabel, endLabel, accessory }) {
  return (
    <Row justify={accessory ? 'space-between' : 'center'}>
      <Row
        accessible
        aria-label={`Map colors from ${startLabel} to ${endLabel}`}
        style={{ gap: 6, flexShrink: 1 }}
      >
        <Text variant="caption" color="textMuted">
          {startLabel}
        </Text>
        <Row
          style={{ gap: 0, width: 56, flexShrink: 1, borderRadius: RADII.pill, overflow: 'hidden' }}
        >
          {colors.map((color) => (
            <View key={color} style={{ flex: 1, height: SWATCH_HEIGHT, backgroundColor: color }} />
          ))}
        </Row>
        <Text variant="caption" color="textMuted">
          {endLabel}
        </Text>
      </Row>
      {accessory}
    </Row>
  );
}
