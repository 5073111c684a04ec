import { getMemberName } from '../../config/labels';
import { selectRaisedItems } from './actionItems';
import {
  selectDebriefCorners,
  selectDebriefLayout,
  selectRunConditions,
  selectRunNotes,
} from './debriefs';
import { selectRecord, selectTeam } from './records';
import { selectBalanceChanges, selectPreviousRunName, selectRunComparison } from './runComparison';

/** Gathers everything that the debrief's PDF shows. */
export function selectDebriefReport(state, sessionId, nowMs) {
  const session = selectRecord(state, 'session', sessionId);
  const corners = selectDebriefCorners(state, sessionId);
  const findMemberName = (id) => id && getMemberName(selectRecord(state, 'member', id));
  const toNoteEntry = (note, corner) => ({
    note,
    corner,
    authorName: findMemberName(note.memberId),
  });

  return {
    session,
    teamName: selectTeam(state).name,
    event: selectRecord(state, 'event', session.eventId),
    car: selectRecord(state, 'car', session.carId),
    driverName: findMemberName(session.driverMemberId),
    debrief: selectRecord(state, 'debrief', sessionId),
    layout: selectDebriefLayout(state, sessionId),
    corners,
    conditions: selectRunConditions(state, sessionId),
    comparison: selectRunComparison(state, sessionId),
    balanceChanges: selectBalanceChanges(state, sessionId),
    previousRunName: selectPreviousRunName(state, sessionId),
    notes: [
      ...selectRunNotes(state, sessionId).map((note) => toNoteEntry(note)),
      ...corners.flatMap((corner) => corner.notes.map((note) => toNoteEntry(note, corner))),
    ],
    actionItems: selectRaisedItems(state, sessionId, nowMs).map(({ item, dueSession }) => ({
      item,
      dueSession,
      ownerName: findMemberName(item.ownerMemberId),
      change: selectRecord(state, 'setupChange', item.setupChangeId),
    })),
  };
}
