import { clamp } from '@outlap/domain/analysis';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAction } from '../../hooks/useAction';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, useTheme } from '../../theme';
import { createScrubGesture } from '../charts/chartGestures';
import { TrackMap } from '../charts/TrackMap';
import { useMeasuredWidth } from '../charts/useMeasuredWidth';
import { Button, Sheet, Stepper, Text } from '../common';

const THUMB_SIZE = 26;
const STEP_M = 2;

/** The stepper below it serves screen readers. */
function Slider({ value, min, max, onChange }) {
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  const travel = width - THUMB_SIZE;
  const gesture = createScrubGesture(
    (x) => onChange(Math.round(min + (max - min) * clamp((x - THUMB_SIZE / 2) / travel, 0, 1))),
    'position-scrub',
  );
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} onLayout={handleLayout} style={styles.slider}>
        <View style={styles.rail} />
        <View style={[styles.thumb, { left: (travel * (value - min)) / (max - min || 1) }]} />
      </View>
    </GestureDetector>
  );
}

/** Picks a whole number of meters from `min` to `max` past `originM` on the layout. */
export function PositionSheet({
  title,
  message,
  layout,
  highlight,
  originM = 0,
  initialValue,
  min,
  max,
  formatValue,
  confirmLabel,
  onSave,
  onClose,
}) {
  const { colors } = useTheme();
  const [value, setValue] = useState(initialValue);
  const [segments] = useState(() => (highlight ? [{ ...highlight, color: colors.primary }] : []));
  const [savePosition, isSaving] = useAction(async () => {
    await onSave(value);
    onClose();
  });
  const control = { value, min, max, onChange: setValue };

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <Button isFlexible label={confirmLabel} isLoading={isSaving} onPress={savePosition} />
      }
    >
      <Text variant="secondary" color="textMuted">
        {message}
      </Text>
      <TrackMap height={160} layout={layout} segments={segments} cursorM={originM + value} />
      <Slider {...control} />
      <Stepper {...control} label="position" step={STEP_M} formatValue={formatValue} />
    </Sheet>
  );
}

const useStyles = createUseStyles((colors) => ({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  rail: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.action,
  },
}));
