import { formatDuration } from '../../utils/format';
import { Button, Row, Text } from '../common';

/** Moves a moment of a video by whole seconds. */
export function MomentField({ value, durationSec, onChange }) {
  const lastSec = Math.floor(durationSec);
  const renderStep = (stepSec) => (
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
      {renderStep(-10)}
      {renderStep(-1)}
      <Text variant="heading" align="center" style={{ minWidth: 64 }}>
        {formatDuration(value)}
      </Text>
      {renderStep(1)}
      {renderStep(10)}
    </Row>
  );
}
