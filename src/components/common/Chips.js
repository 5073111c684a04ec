import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// How much of the previous tab stays visible beside the selected one.
const SCROLL_MARGIN = 96;

/** `isPlain` drops the fill of an unselected chip. */
export function Chip({
  label,
  icon,
  isSelected = false,
  isPlain = false,
  role = 'radio',
  ...props
}) {
  const styles = useStyles();
  const idleColor = isPlain ? 'textMuted' : 'text';
  const color = isSelected ? 'onAction' : idleColor;
  const state = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable hasHaptics role={role} label={label} style={styles.target} {...state} {...props}>
      <View style={[styles.chip, !isPlain && styles.filled, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A scrolling row of tabs. `options` are `{ value, label, icon? }`. */
export function ChipTabs({ options, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [layoutsByValue, setLayoutsByValue] = useState({});
  const { width } = useWindowDimensions();
  const { x: selectedOffset = 0, width: selectedWidth } = layoutsByValue[value] ?? {};

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset, selectedWidth, width]);

  const recordLayout = (optionValue, layout) =>
    setLayoutsByValue((layouts) => ({ ...layouts, [optionValue]: layout }));

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabScroller}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          isPlain
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={(event) => recordLayout(option.value, event.nativeEvent.layout)}
        />
      ))}
    </ScrollView>
  );
}

/** One choice among a few, in wrapping rows. */
export function ChipGroup({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  filled: { backgroundColor: colors.fill, borderColor: colors.border },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  label: { fontSize: 14, flexShrink: 1 },
  tabScroller: { flexGrow: 0, flexShrink: 0 },
  tabs: { paddingHorizontal: SPACING.md, paddingVertical: 6, gap: 2 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
}));
