import {
  calculateRakeMm,
  calculateWeights,
  getFinalDrive,
  listGearSpeeds,
} from '@outlap/domain/setup';
import { formatDecimal, formatInteger, formatQuantity } from '@outlap/domain/units';
import { useUnits } from '../../../hooks/useUnits';
import { selectStaleWeightCause } from '../../../store/selectors/sheetHints';
import { joinParts } from '../../../utils/format';
import { Card, Column, Notice, ProgressBar, Row, StatTile, Text } from '../../common';
import { useDerivedValue, useFieldValue, useSheetEditor } from '../SheetEditorContext';

const formatPercent = (percent) => `${formatDecimal(percent, 2)} %`;

export function RakeSummary() {
  const units = useUnits();
  const rakeMm = useDerivedValue(calculateRakeMm);
  if (rakeMm === null) {
    return null;
  }
  const direction = rakeMm !== 0 && (rakeMm > 0 ? 'nose down' : 'nose up');
  return (
    <Row>
      <StatTile
        tone="primary"
        label={joinParts('Rake', direction)}
        value={formatQuantity(rakeMm, 'length', units)}
      />
    </Row>
  );
}

export function WeightSummary() {
  const units = useUnits();
  const { sheetId } = useSheetEditor();
  const weights = useDerivedValue(calculateWeights);
  const targetCrossPercent = useFieldValue('scales.targetCrossPercent');
  const staleCause = useDerivedValue((getValue, state) => {
    const weighedAt = getValue('scales.weighedAt');
    return weighedAt && selectStaleWeightCause(state, sheetId, weighedAt);
  });
  if (!weights) {
    return null;
  }
  const isUnderweight = weights.underweightKg > 0;
  const target = targetCrossPercent !== null && `target ${targetCrossPercent}`;

  return (
    <Column gap="sm">
      <Row>
        <StatTile
          tone={isUnderweight ? 'danger' : 'primary'}
          label="Total"
          value={formatQuantity(weights.totalKg, 'mass', units).replace('.0 ', ' ')}
        />
        <StatTile
          tone="primary"
          label={joinParts('Cross', target)}
          value={formatPercent(weights.crossPercent)}
        />
      </Row>
      <Row>
        <StatTile label="Front" value={formatPercent(weights.frontPercent)} />
        <StatTile label="Left" value={formatPercent(weights.leftPercent)} />
      </Row>
      {isUnderweight && (
        <Notice
          tone="danger"
          title={`${formatQuantity(weights.underweightKg, 'mass', units)} under the class minimum`}
        />
      )}
      {staleCause && (
        <Notice
          tone="warning"
          title="These weights may be out of date"
          message={`${staleCause} changed after the car was weighed.`}
        />
      )}
    </Column>
  );
}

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
                  rpmAfterUpshift && `drops to ${formatInteger(rpmAfterUpshift)}`,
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
    (getValue) =>
      getValue('gearing.driveTeeth') > 0 &&
      getValue('gearing.drivenTeeth') > 0 &&
      getFinalDrive(getValue),
  );
  return (
    finalDrive && (
      <Notice message={`The sprockets give a final drive of ${formatDecimal(finalDrive, 3)}.`} />
    )
  );
}
