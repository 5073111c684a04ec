import { shallowEqual, useSelector } from 'react-redux';
import { useSignedInMember } from '../../hooks/useMember';
import { useRecords } from '../../hooks/useRecords';
import { selectMemberItems } from '../../store/selectors/actionItems';
import { joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { EmptyState } from '../common';
import { ActionItemGroup, toDueRow } from '../debrief/ActionItemGroup';

/** The action items that the signed-in member owns, across cars and events. */
export function MyActionItems({ nowMs }) {
  const memberId = useSignedInMember()?.id;
  const cars = useRecords('car');
  const entries = useSelector((state) => selectMemberItems(state, memberId, nowMs), shallowEqual);

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="construct-outline"
        title="No jobs for you"
        message="Jobs from debriefs and the timetable appear here when you are their owner."
      />
    );
  }

  const rows = entries.map((entry) => {
    const { carId } = entry.dueSession ?? entry.source;
    const row = toDueRow(entry);
    const carLabel = formatCarLabel(cars.find(({ id }) => id === carId));
    return { ...row, detail: joinParts(carLabel, row.detail) };
  });
  return <ActionItemGroup label="Yours to do" rows={rows} />;
}
