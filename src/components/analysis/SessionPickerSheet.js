import { MAX_COMPARED_SESSION_COUNT } from '@outlap/domain/analysis';
import { useState } from 'react';
import { getSessionName } from '../../config/labels';
import { formatLapTime, joinParts } from '../../utils/format';
import { Button, CheckRow, Column, SectionLabel, Sheet } from '../common';
import { formatEntryDay, getEntrySubtitle, sortEntries } from './sessionEntries';

/** Picks two or more of a track's `entries`, which it lists by event, the latest first. */
export function SessionPickerSheet({ entries, initialIds, onConfirm, onClose }) {
  const [ids, setIds] = useState(initialIds);
  const latestEntries = sortEntries(entries);
  const events = [...new Set(latestEntries.map((entry) => entry.event))];
  const isFull = ids.length >= MAX_COMPARED_SESSION_COUNT;

  const renderEntry = (entry) => {
    const { id } = entry.session;
    return (
      <CheckRow
        key={id}
        title={getSessionName(entry.session)}
        subtitle={getEntrySubtitle(entry)}
        value={formatLapTime(entry.bestLap.timeMs)}
        isChecked={ids.includes(id)}
        disabled={isFull && !ids.includes(id)}
        onChange={(isChecked) =>
          setIds(isChecked ? [...ids, id] : ids.filter((other) => other !== id))
        }
      />
    );
  };

  return (
    <Sheet
      isOpen
      title="Sessions"
      height="85%"
      onClose={onClose}
      footer={
        <Button
          isFlexible
          label={ids.length < 2 ? 'Choose at least two' : `Compare ${ids.length} sessions`}
          disabled={ids.length < 2}
          onPress={() => onConfirm(ids)}
        />
      }
    >
      {events.map((event) => {
        const eventEntries = latestEntries.filter((entry) => entry.event === event);
        return (
          <Column key={event.id}>
            <SectionLabel
              label={joinParts(event.name, formatEntryDay(eventEntries[0], 'MMM YYYY'))}
            />
            {eventEntries.map(renderEntry)}
          </Column>
        );
      })}
    </Sheet>
  );
}
