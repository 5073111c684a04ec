import { shallowEqual, useSelector } from 'react-redux';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import { useUnits } from '../../hooks/useUnits';
import { describeOpTarget } from '../../services/sync/opTarget';
import { selectRecord } from '../../store/selectors/records';
import { listOpContent } from './describeOp';

/** Once the op's record is deleted, only the op's own `target` still describes it. */
function selectOpTarget(state, op) {
  const target = describeOpTarget(op, (entity, id) => selectRecord(state, entity, id));
  return target.subject ? target : (op.target ?? target);
}

/** Returns `{ subject, lines }`: the name of the op's target, and what the user entered. */
export function useOpDescription(op) {
  const { subject, timezone } = useSelector((state) => selectOpTarget(state, op), shallowEqual);
  const options = { units: useUnits(), timezone, setupFormat: useSetupFormat(timezone) };
  return { subject, lines: listOpContent(op, options) };
}
