import { SPACING } from '../../theme';
import { Column, Row, Text } from '../common';

/** `answers` are `{ label, text }`, shown in two columns. */
export function AnswerGrid({ answers }) {
  return (
    <Row isWrapping align="flex-start" style={{ rowGap: SPACING.md, columnGap: 0 }}>
      {answers.map(({ label, text }) => (
        <Column key={label} accessible style={{ width: '50%', paddingRight: SPACING.sm }}>
          <Text variant="secondary" color="textMuted">
            {label}
          </Text>
          <Text variant="cardTitle">{text}</Text>
        </Column>
      ))}
    </Row>
  );
}
