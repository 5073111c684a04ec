import { formatPathValue, getPathLabel } from '@outlap/domain/setup';
import { shallowEqual, useSelector } from 'react-redux';
import { selectTeamFields } from '../store/selectors/setupFields';
import { useUnits } from './useUnits';

/** Returns `getLabel(path)` and `formatValue(path, value, options)`, with the team's own fields. */
export function useSetupFormat(timezone) {
  const units = useUnits();
  const teamFields = useSelector(selectTeamFields, shallowEqual);
  return {
    getLabel: (path) => getPathLabel(path, teamFields),
    formatValue: (path, value, options) =>
      formatPathValue(path, value, units, { teamFields, timezone, emptyText: 'empty', ...options }),
  };
}
