import { formatDuration } from '../../utils/format';
import { Button, Row, Text } from '../common';

/** Steps a playback time, `value`, by whole seconds. */
export function PlaybackTimeField({ value, durationSec, onChange }) {
  const lastSec = Math.floor(durationSec);
  const renderStepButton = (stepSec) => (
    <Button
      isCompact
      isFlexible
      variant="secondary"
      label={`${stepSec < 0 ? '−' : '+'}${Math.abs(stepSec)}`}
      accessibilityLabel={`${Math.abs(stepSec)} s ${stepSec < 0 ? 'earlier' : 'later'}`}
      disabled={value === (stepSec < 0 ? 0 : lastSec)}
      onPress={() => onChange(Math.min(Math.max(value + stepSec, 0), lastSec))}
    />
  );
  return (
    <Row>
      {renderStepButton(-10)}
      {renderStepButton(-1)}
      <Text variant="heading" align="center" style={{ minWidth: 64 }}>
        {formatDuration(value)}
      </Text>
      {renderStepButton(1)}
      {renderStepButton(10)}
    </Row>
  );
}
