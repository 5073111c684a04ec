import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectDebriefCorners, selectRunNotes } from '../../store/selectors/debriefs';
import { Button, Column } from '../common';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';

/** `entries` are `{ note, corner? }`. A new note starts on `corner`, or on the whole run. */
function NoteList({ sessionId, entries, corner, hasAddButton = true }) {
  const [editedEntry, setEditedEntry] = useState();
  return (
    <Column gap="md">
      {entries.map((entry) => (
        <NoteCard
          key={entry.note.id}
          note={entry.note}
          cornerLabel={!corner && entry.corner && `Turn ${entry.corner.number}`}
          onEdit={() => setEditedEntry(entry)}
        />
      ))}
      {hasAddButton && (
        <Button
          isCompact
          variant="tinted"
          icon="chatbubble-ellipses-outline"
          label="Add a note"
          onPress={() => setEditedEntry({ corner })}
        />
      )}
      {editedEntry && (
        <NoteSheet sessionId={sessionId} {...editedEntry} onClose={() => setEditedEntry()} />
      )}
    </Column>
  );
}

const listCornerEntries = (corner) => corner.notes.map((note) => ({ note, corner }));

/** The crew's notes on the corner with the number `corner`. */
export function CornerNotes({ sessionId, corner: cornerNumber, hasAddButton }) {
  const corners = useSelector((state) => selectDebriefCorners(state, sessionId));
  const corner = corners.find(({ number }) => number === cornerNumber);
  return (
    corner && (
      <NoteList
        sessionId={sessionId}
        corner={corner}
        entries={listCornerEntries(corner)}
        hasAddButton={hasAddButton}
      />
    )
  );
}

/** The notes on the whole run, and then those of every corner. */
export function SessionNotes({ sessionId }) {
  const corners = useSelector((state) => selectDebriefCorners(state, sessionId));
  const runNotes = useSelector((state) => selectRunNotes(state, sessionId));
  const entries = [...runNotes.map((note) => ({ note })), ...corners.flatMap(listCornerEntries)];
  return <NoteList sessionId={sessionId} entries={entries} />;
}
