import { Column, Row, Stepper, Text } from '../common';

/** A labelled Stepper within `range`, which is `{ min, max }`. */
export function StepperRow({ label, hint, range, ...stepperProps }) {
  return (
    <Row gap="md">
      <Column isFlexible>
        <Text
          variant="bodyStrong"
          aria-label={`${label}: ${stepperProps.formatValue(stepperProps.value)}`}
        >
          {label}
        </Text>
        {hint && (
          <Text variant="secondary" color="textMuted">
            {hint}
          </Text>
        )}
      </Column>
      <Stepper
        label={label}
        min={range.min}
        max={range.max}
        style={{ minWidth: 152 }}
        {...stepperProps}
      />
    </Row>
  );
}
