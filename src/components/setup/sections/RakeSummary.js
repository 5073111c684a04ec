import { calculateRakeMm } from '@outlap/domain/setup';
import { formatQuantity } from '@outlap/domain/units';
import { useUnits } from '../../../hooks/useUnits';
import { joinParts } from '../../../utils/format';
import { Row, StatTile } from '../../common';
import { useDerivedValue } from '../SheetEditorContext';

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
