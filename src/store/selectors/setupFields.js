import { toTeamField } from '@outlap/domain/setup';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { createComparator } from '../../utils/sorting';
import { selectRecords } from './records';

const getTeamField = weakMapMemoize(toTeamField);

export const selectTeamFields = createSelector(
  [(state) => selectRecords(state, 'setupField')],
  (records) =>
    [...records].sort(createComparator('createdAt', 'id')).map((record) => getTeamField(record)),
);

export const selectHiddenFieldPaths = createSelector(
  [(state) => selectRecords(state, 'setupFieldVisibility')],
  (records) => records.filter((record) => record.isHidden).map((record) => record.path),
);
