import { weakMapMemoize } from '@reduxjs/toolkit';
import { selectEventLayout } from './analysis';
import { selectRecord, selectRecordsWhere } from './records';

// Memoized, because every card of an event at the track asks for it.
const selectLatestTrackLayout = weakMapMemoize((state, track) => {
  const measuredEvent = [...selectRecordsWhere(state, 'event', 'track', track)]
    .sort((a, b) => b.startDate.localeCompare(a.startDate))
    .find((event) => selectEventLayout(state, event.id));
  return measuredEvent && selectEventLayout(state, measuredEvent.id);
});

/** Returns the event's layout or, until it has data, that of the latest event with its track name. */
export function selectVenueLayout(state, eventId) {
  return (
    selectEventLayout(state, eventId) ??
    selectLatestTrackLayout(state, selectRecord(state, 'event', eventId)?.track)
  );
}
