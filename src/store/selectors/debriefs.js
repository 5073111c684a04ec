import { getRunConditions, listDebriefCorners, sortNotes } from '@outlap/domain/debrief';
import { createSelector } from '@reduxjs/toolkit';
import { selectSessionCorners, selectSessionLayout } from './analysis';
import { selectRecord, selectRecordsWhere } from './records';
import { selectSheet } from './setups';
import { selectVenueLayout } from './venues';

const DEFAULT_CORNER_COUNT = 10;

const selectDebrief = (state, sessionId) => selectRecord(state, 'debrief', sessionId);
const selectRatings = (state, id) => selectRecordsWhere(state, 'cornerRating', 'sessionId', id);
const selectNotes = (state, id) => selectRecordsWhere(state, 'cornerNote', 'sessionId', id);

/** Returns the session itself, and then every session of its event. */
function selectRelatedSessionIds(state, sessionId) {
  const eventId = selectRecord(state, 'session', sessionId)?.eventId;
  return [
    sessionId,
    ...selectRecordsWhere(state, 'session', 'eventId', eventId).map(({ id }) => id),
  ];
}

export function selectDebriefLayout(state, sessionId) {
  return (
    selectSessionLayout(state, sessionId) ??
    selectVenueLayout(state, selectRecord(state, 'session', sessionId)?.eventId)
  );
}

/** The count that one debrief sets serves the rest of its event. */
export function selectCornerCount(state, sessionId) {
  const counts = selectRelatedSessionIds(state, sessionId).map(
    (id) => selectDebrief(state, id)?.cornerCount,
  );
  return counts.find(Boolean) ?? DEFAULT_CORNER_COUNT;
}

/** Another session of the event tells slow corners from fast ones before this one has data. */
function selectClassifiedCorners(state, sessionId) {
  const measuredId = selectRelatedSessionIds(state, sessionId).find(
    (id) => selectSessionCorners(state, id).length > 0,
  );
  return selectSessionCorners(state, measuredId ?? sessionId);
}

/** Returns listDebriefCorners, each with its `speedClass` and the session's `stats` where known. */
export const selectDebriefCorners = createSelector(
  [
    selectDebriefLayout,
    selectCornerCount,
    selectRatings,
    selectNotes,
    (state, sessionId) => selectSessionCorners(state, sessionId),
    selectClassifiedCorners,
  ],
  (layout, cornerCount, ratings, notes, measuredCorners, classifiedCorners) =>
    listDebriefCorners({ layout, cornerCount, ratings, notes }).map((corner) => ({
      ...corner,
      stats: measuredCorners.find(({ id }) => id === corner.id),
      speedClass: classifiedCorners.find(({ id }) => id === corner.id)?.speedClass,
    })),
);

export const selectRunNotes = createSelector([selectNotes], (notes) =>
  sortNotes(notes.filter((note) => note.corner === null)),
);

/** Returns `none`, `started` or `finished`. */
export function selectDebriefStatus(state, sessionId) {
  const debrief = selectDebrief(state, sessionId);
  if (debrief?.completedAt) {
    return 'finished';
  }
  return debrief || selectRatings(state, sessionId).length > 0 ? 'started' : 'none';
}

export const selectRunConditions = createSelector([selectSheet, selectDebrief], getRunConditions);
