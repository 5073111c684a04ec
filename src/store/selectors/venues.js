import { selectEventLayout } from './analysis';
import { selectRecord, selectRecordsWhere } from './records';

/** Returns the event's layout or, until it has data, that of the latest event with its track name. */
export function selectVenueLayout(state, eventId) {
  const ownLayout = selectEventLayout(state, eventId);
  if (ownLayout) {
    return ownLayout;
  }
  const track = selectRecord(state, 'event', eventId)?.track;
  const measuredEvent = [...selectRecordsWhere(state, 'event', 'track', track)]
    .sort((a, b) => b.startDate.localeCompare(a.startDate))
    .find((event) => selectEventLayout(state, event.id));
  return measuredEvent && selectEventLayout(state, measuredEvent.id);
}
