import { planRun, sortSessions } from '@outlap/domain/schedule';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getMemberName, getSessionName } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useCrew } from '../../hooks/useCrew';
import { useRecords, useRecordsWhere } from '../../hooks/useRecords';
import { createRecord } from '../../store/thunks/edits';
import { formatDateTime, joinParts } from '../../utils/format';
import { IconCircle, SelectSheet } from '../common';

const NEW_RUN = 'new';

/** Picks a session of the same car and event as `session`, but not `excludedId`, or adds a run. */
export function RunPicker({ session, excludedId, timezone, isOpen, onPick, onClose }) {
  const dispatch = useDispatch();
  const [isPickingDriver, setIsPickingDriver] = useState(false);
  const eventSessions = useRecordsWhere('session', 'eventId', session.eventId);
  const members = useRecords('member');
  const crew = useCrew('driver');

  const [addRun] = useAction(async (driverMemberId) => {
    const payload = planRun(session, eventSessions, driverMemberId);
    await onPick(await dispatch(createRecord('session', payload)));
  });

  const describeRun = (run) => ({
    value: run.id,
    label: getSessionName(run),
    leading: <IconCircle name="flag-outline" tone="neutral" />,
    subtitle: joinParts(
      run.driverMemberId && getMemberName(members.find(({ id }) => id === run.driverMemberId)),
      formatDateTime(run.gridTime, timezone),
    ),
  });
  const runOptions = [
    {
      value: NEW_RUN,
      label: 'New run',
      subtitle: 'For another driver or setup',
      leading: <IconCircle name="add" />,
    },
    ...sortSessions(
      eventSessions.filter(({ id, carId }) => carId === session.carId && id !== excludedId),
    ).map(describeRun),
  ];

  return (
    <>
      <SelectSheet
        title="Move laps to"
        isOpen={isOpen}
        options={runOptions}
        onChange={(value) => (value === NEW_RUN ? setIsPickingDriver(true) : onPick(value))}
        onClose={onClose}
      />
      <SelectSheet
        title="Who drove these laps?"
        isOpen={isPickingDriver}
        options={crew.map((member) => ({ value: member.id, label: member.displayName }))}
        onChange={addRun}
        onClose={() => setIsPickingDriver(false)}
      />
    </>
  );
}
