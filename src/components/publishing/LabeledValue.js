import { Row, Text } from '../common';

export function LabeledValue({ label, value }) {
  return (
    <Row justify="space-between" gap="lg">
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong" align="right" style={{ flex: 1 }}>
        {value}
      </Text>
    </Row>
  );
}
