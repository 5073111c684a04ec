import { calculateFuelUsedLiters } from '@outlap/domain/setup';
import { formatQuantity } from '@outlap/domain/units';
import { useSelector } from 'react-redux';
import { useUnits } from '../../../hooks/useUnits';
import { selectSessionLaps } from '../../../store/selectors/laps';
import { formatCount } from '../../../utils/format';
import { Row, StatTile } from '../../common';
import { useDerivedValue, useSheetEditor } from '../SheetEditorContext';

/** The figure per lap counts every logged lap, out and in laps included. */
export function FuelSummary() {
  const units = useUnits();
  const { sheetId } = useSheetEditor();
  const usedLiters = useDerivedValue(calculateFuelUsedLiters);
  const lapCount = useSelector((state) => selectSessionLaps(state, sheetId).length);
  return (
    usedLiters !== null && (
      <Row>
        <StatTile tone="primary" label="Used" value={formatQuantity(usedLiters, 'volume', units)} />
        {lapCount > 0 && (
          <StatTile
            tone="primary"
            label={`Per lap · ${formatCount(lapCount, 'lap')}`}
            value={formatQuantity(usedLiters / lapCount, 'volume', units, 2)}
          />
        )}
      </Row>
    )
  );
}
