import { useRecords } from '../../hooks/useRecords';
import { joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { ActionItemGroup, toDueRow } from '../debrief/ActionItemGroup';

/** The `entries` of selectMemberItems. They span cars, so each row names its own. */
export function MyActionItems({ entries }) {
  const cars = useRecords('car');
  const rows = entries.map((entry) => {
    const { carId } = entry.dueSession ?? entry.source;
    const row = toDueRow(entry);
    const carLabel = formatCarLabel(cars.find(({ id }) => id === carId));
    return { ...row, detail: joinParts(carLabel, row.detail) };
  });
  return <ActionItemGroup label="Your jobs" rows={rows} />;
}
