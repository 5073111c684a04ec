import { planDelay } from '@outlap/domain/schedule';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { delaySessions } from '../../store/thunks/schedule';
import { formatCount, formatSigned, formatTime } from '../../utils/format';
import { Button, Column, Row, SegmentedControl, Sheet, Stepper, Text } from '../common';

const DEFAULT_DELAY_MIN = 15;
const MAX_DELAY_MIN = 600;
const PRESET_OPTIONS = [5, 10, 15, 30, 60].map((value) => ({ value, label: `+${value}` }));

/** Moves `firstSlot` and the later `slots` of its day. */
export function DelaySheet({ event, slots, firstSlot, onClose }) {
  const dispatch = useDispatch();
  const { showToast } = useAdapters();
  const [delayMin, setDelayMin] = useState(DEFAULT_DELAY_MIN);
  const { timezone } = event;
  const delay = { fromGridTime: firstSlot.gridTime, delayMin };
  const moves = planDelay(slots, { ...delay, timezone });

  const [applyDelay, isSaving] = useAction(async () => {
    await dispatch(delaySessions(event, delay));
    showToast(`${formatCount(moves.length, 'session')} moved`);
    onClose();
  });

  return (
    <Sheet
      isOpen
      title="Delay the rest of the day"
      onClose={onClose}
      footer={
        <Button
          isFlexible
          label={delayMin < 0 ? `Bring forward by ${-delayMin} min` : `Delay by ${delayMin} min`}
          disabled={delayMin === 0}
          isLoading={isSaving}
          onPress={applyDelay}
        />
      }
    >
      <Stepper
        label="delay"
        value={delayMin}
        min={-MAX_DELAY_MIN}
        max={MAX_DELAY_MIN}
        formatValue={(value) => `${formatSigned(value)} min`}
        onChange={setDelayMin}
      />
      <SegmentedControl
        label="Minutes"
        options={PRESET_OPTIONS}
        value={delayMin}
        onChange={setDelayMin}
      />
      <Column gap="md">
        {moves.map(({ id, gridTime }) => {
          const slot = slots.find((other) => other.id === id);
          return (
            <Row key={id}>
              <Text variant="bodyStrong" numberOfLines={1} style={{ flex: 1 }}>
                {getSessionName(slot)}
              </Text>
              <Text color="textMuted">{formatTime(slot.gridTime, timezone)} →</Text>
              <Text variant="bodyStrong" color="warning">
                {formatTime(gridTime, timezone)}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Sheet>
  );
}
