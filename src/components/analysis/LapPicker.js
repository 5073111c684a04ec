import { useState } from 'react';
import { View } from 'react-native';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';
import { formatLapTime } from '../../utils/format';
import { Icon, SelectSheet, Text, Touchable } from '../common';

/** A pill in the lap's chart color. `choices` and `value` are `{ lap, label, detail? }`. */
export function LapPicker({ title, tone, choices, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const text = `${value.label} · ${formatLapTime(value.lap.timeMs)}`;
  const options = choices.map(({ lap, label, detail }) => ({
    value: lap.id,
    label: `${label} · ${formatLapTime(lap.timeMs)}`,
    subtitle: detail,
  }));

  return (
    <>
      <Touchable label={`${title}: ${text}`} onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Text variant="caption" color={tone} numberOfLines={1} style={styles.text}>
            {text}
          </Text>
          <Icon name="chevron-down" size={12} color={tone} />
        </View>
      </Touchable>
      <SelectSheet
        title={title}
        options={options}
        value={value.lap.id}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createUseStyles(() => ({
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
  text: { flexShrink: 1 },
}));
