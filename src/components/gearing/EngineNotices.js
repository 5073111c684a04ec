import { inspectLoggedEngine } from '@outlap/domain/gearing';
import { formatInteger, formatQuantity } from '@outlap/domain/units';
import { useMemo } from 'react';
import { useUnits } from '../../hooks/useUnits';
import { formatCount } from '../../utils/format';
import { Notice } from '../common';

/** What the logged rpm says about the gearing that ran. */
export function EngineNotices({ drivenLap, fittedGearing, onCorrectCircumference }) {
  const units = useUnits();
  const engine = useMemo(
    () => inspectLoggedEngine(drivenLap, fittedGearing),
    [drivenLap, fittedGearing],
  );
  if (!engine) {
    return null;
  }
  const { isMismatch, correctedCircumferenceM, isOnLimiter, downshiftOverRevRpms } = engine;

  return (
    <>
      {isMismatch && (
        <Notice
          tone="warning"
          title="The sheet’s ratios don’t fit the logged rpm"
          message="Check the ratios, final drive and tire circumference of this session’s sheet."
        />
      )}
      {correctedCircumferenceM !== null && (
        <Notice
          title={`Use a tire circumference of ${formatQuantity(correctedCircumferenceM, 'circumference', units)}`}
          message="Logged rpm is off by the same factor in every gear."
          onPress={() => onCorrectCircumference(Number(correctedCircumferenceM.toFixed(3)))}
        />
      )}
      {isOnLimiter && (
        <Notice
          tone="warning"
          title="The car sat on the limiter"
          message="With longer gearing it would go faster than recorded, so leave extra margin."
        />
      )}
      {downshiftOverRevRpms.length > 0 && (
        <Notice
          tone="danger"
          title={`${formatCount(downshiftOverRevRpms.length, 'downshift')} over-revved the engine`}
          message={`The logger recorded ${downshiftOverRevRpms.map(formatInteger).join(', ')} rpm on this lap.`}
        />
      )}
    </>
  );
}
