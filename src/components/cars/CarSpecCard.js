import { formatInteger } from '@outlap/domain/units';
import { Card, Column, Divider, Row, Text } from '../common';
import { CarHeading } from './CarHeading';

export function CarSpecCard({ car }) {
  const specs = [
    ['Chassis', car.chassisId],
    ['Year', car.year],
    ['Engine', car.engineCc && `${formatInteger(car.engineCc)} cc`],
  ].filter(([, value]) => value);

  return (
    <Card>
      <CarHeading car={car} />
      {specs.length > 0 && <Divider />}
      {specs.length > 0 && (
        <Row gap="md" align="flex-start" isWrapping style={{ columnGap: 28 }}>
          {specs.map(([label, value]) => (
            <Column key={label} accessible style={{ flexShrink: 1 }}>
              <Text variant="label" color="textMuted">
                {label}
              </Text>
              <Text variant="bodyStrong">{value}</Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}
