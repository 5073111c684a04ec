import { zodResolver } from '@hookform/resolvers/zod';
import { getEntity } from '@outlap/domain/entities';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useRecordsWhere } from '../../hooks/useRecords';
import { addNote } from '../../store/thunks/debriefs';
import { deleteRecord, updateRecord } from '../../store/thunks/edits';
import { formatClipMarker } from '../../utils/debriefFormat';
import { pickDirtyValues } from '../../utils/formValues';
import { FormField, FormSheet, SelectField } from '../common';

const formSchema = getEntity('cornerNote').createSchema.pick({ text: true, clipMarkerId: true });

/** Edits `note`, or writes a new one on `corner`. Without a corner, it is on the whole run. */
export function NoteSheet({ sessionId, corner, note, onClose }) {
  const dispatch = useDispatch();
  const markers = useRecordsWhere('clipMarker', 'sessionId', sessionId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: note ?? { text: '', clipMarkerId: null },
  });
  const { isDirty, dirtyFields } = form.formState;
  const clipOptions = [...markers]
    .sort((a, b) => a.inMs - b.inMs)
    .map((marker) => ({ value: marker.id, label: formatClipMarker(marker) }));

  function saveNote(values) {
    return note
      ? isDirty &&
          dispatch(updateRecord('cornerNote', note.id, pickDirtyValues(values, dirtyFields)))
      : dispatch(addNote(sessionId, corner, values));
  }

  return (
    <FormSheet
      title={corner ? `Note on Turn ${corner.number}` : 'Note on the run'}
      noun="note"
      form={form}
      onSave={saveNote}
      onDelete={note && (() => dispatch(deleteRecord('cornerNote', note.id)))}
      onClose={onClose}
    >
      <FormField
        multiline
        control={form.control}
        name="text"
        label="Note"
        placeholder="What did you feel or see?"
      />
      {clipOptions.length > 0 && (
        <FormField
          control={form.control}
          name="clipMarkerId"
          component={SelectField}
          label="Clip"
          options={[{ value: null, label: 'No clip' }, ...clipOptions]}
        />
      )}
    </FormSheet>
  );
}
