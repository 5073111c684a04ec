import { calculateWeights, getCatalogField } from '@outlap/domain/setup';
import { formatDecimal, formatQuantity } from '@outlap/domain/units';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useUnits } from '../../../hooks/useUnits';
import { selectStaleWeightCause } from '../../../store/selectors/sheetHints';
import { joinParts } from '../../../utils/format';
import { Column, Notice, Row, StatTile } from '../../common';
import { TimestampSheet } from '../fields/TimestampSheet';
import { useDerivedValue, useFieldValue, useSheetEditor } from '../SheetEditorContext';

const WEIGHED_AT = getCatalogField('scales.weighedAt');

const formatPercent = (percent) => `${formatDecimal(percent, 2)} %`;

function StaleWeightNotice() {
  const { sheetId, isEditable } = useSheetEditor();
  const cause = useSelector((state) => selectStaleWeightCause(state, sheetId));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {cause && (
        <Notice
          tone="warning"
          title="These weights may be out of date"
          message={`${cause} changed after the car was weighed.${isEditable ? ' If it has been weighed since, enter when.' : ''}`}
          onPress={isEditable ? () => setIsOpen(true) : undefined}
        />
      )}
      {isOpen && <TimestampSheet field={WEIGHED_AT} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function WeightSummary() {
  const units = useUnits();
  const weights = useDerivedValue(calculateWeights);
  const targetCrossPercent = useFieldValue('scales.targetCrossPercent');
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
      <StaleWeightNotice />
    </Column>
  );
}
