import { sortSessions } from '@outlap/domain/schedule';
import { selectRecord, selectRecordsWhere } from '../../store/selectors/records';
import {
  selectCarBaselines,
  selectPreviousSheet,
  selectSheet,
  selectSheetName,
  selectTrackSessions,
} from '../../store/selectors/setups';
import { formatDay } from '../../utils/format';
import { compareLabels, selectSheetOption } from './sheetOptions';

const EMPTY_OPTION = {
  value: null,
  label: 'Empty sheet',
  subtitle: 'Fill in every value yourself',
};

/** Returns each other car's latest sheet of the event up to the session, and their baselines. */
function selectOtherCarOptions(state, session) {
  const eventSessions = sortSessions(
    selectRecordsWhere(state, 'session', 'eventId', session.eventId),
  )
    .filter(({ id, gridTime }) => gridTime <= session.gridTime && selectSheet(state, id))
    .reverse();
  const latestSessions = eventSessions.filter(
    ({ carId }, index) => eventSessions.findIndex((other) => other.carId === carId) === index,
  );
  const baselines = selectRecordsWhere(state, 'setupSheet', 'isBaseline', true);
  return [latestSessions, baselines].flatMap((records) =>
    records
      .filter(({ carId }) => carId && carId !== session.carId)
      .filter(({ carId }) => !selectRecord(state, 'car', carId)?.isRetired)
      .map(({ id }) => selectSheetOption(state, id))
      .sort(compareLabels),
  );
}

/** Returns `{ label, options }` groups of the sheets to start from. The first option is the default. */
export function selectSourceGroups(state, session) {
  const previousSheet = selectPreviousSheet(state, session.id);
  const lastVisit = selectTrackSessions(state, session.id).find(
    ({ id, eventId }) =>
      eventId !== session.eventId && selectSheet(state, id)?.carId === session.carId,
  );
  const lastVisitSheet = selectSheet(state, lastVisit?.id);
  const listOwnOptions = (sheet) =>
    sheet
      ? [{ ...selectSheetOption(state, sheet.id), label: selectSheetName(state, sheet.id) }]
      : [];
  const baselineOptions = selectCarBaselines(state, session.carId).map(({ id, updatedAt }) => ({
    value: id,
    label: selectSheetName(state, id),
    subtitle: `Updated ${formatDay(updatedAt)}`,
  }));

  return [
    { label: 'This car’s last session', options: listOwnOptions(previousSheet) },
    {
      label: 'Last time at this track',
      options: lastVisitSheet === previousSheet ? [] : listOwnOptions(lastVisitSheet),
    },
    { label: 'This car’s baselines', options: baselineOptions },
    {
      label: 'Other starting points',
      options: [EMPTY_OPTION, ...selectOtherCarOptions(state, session)],
    },
  ].filter((group) => group.options.length > 0);
}
