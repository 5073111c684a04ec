import { getFinalDrive, getSprocketTeeth, listGearSpeeds } from '@outlap/domain/setup';
import { formatDecimal, formatInteger, formatQuantity } from '@outlap/domain/units';
import { useUnits } from '../../../hooks/useUnits';
import { joinParts } from '../../../utils/format';
import { Card, Column, Notice, ProgressBar, Row, Text } from '../../common';
import { useDerivedValue } from '../SheetEditorContext';

export function GearSpeeds() {
  const units = useUnits();
  const gears = useDerivedValue(listGearSpeeds);
  if (!gears?.length) {
    return (
      <Notice
        tone="neutral"
        message="Enter the final drive, rev limit and tire circumference to see the speed in each gear."
      />
    );
  }
  const topSpeedKph = Math.max(...gears.map((gear) => gear.speedKph));
  const misorderedGear = gears.find((gear, index) => gear.speedKph <= gears[index - 1]?.speedKph);

  return (
    <>
      {misorderedGear && (
        <Notice
          tone="warning"
          message={`Gear ${misorderedGear.gearNumber} should have a smaller ratio than the gear before it.`}
        />
      )}
      <Card>
        <Text role="heading" variant="cardTitle">
          Speed at the rev limit
        </Text>
        {gears.map(({ gearNumber, overallRatio, speedKph, rpmAfterUpshift }) => (
          <Column key={gearNumber} gap="xs">
            <Row>
              <Text variant="bodyStrong">{gearNumber}</Text>
              <Text variant="secondary" color="textMuted" style={{ flex: 1 }}>
                {joinParts(
                  `${formatDecimal(overallRatio, 2)} overall`,
                  rpmAfterUpshift && `drops to ${formatInteger(rpmAfterUpshift)} rpm`,
                )}
              </Text>
              <Text variant="bodyStrong">{formatQuantity(speedKph, 'speed', units, 1)}</Text>
            </Row>
            <ProgressBar label={`Speed in gear ${gearNumber}`} fraction={speedKph / topSpeedKph} />
          </Column>
        ))}
      </Card>
    </>
  );
}

export function SprocketRatio() {
  const finalDrive = useDerivedValue(
    (getValue) => getSprocketTeeth(getValue) && getFinalDrive(getValue),
  );
  return (
    finalDrive && (
      <Notice message={`The sprockets give a final drive of ${formatDecimal(finalDrive, 3)}.`} />
    )
  );
}
