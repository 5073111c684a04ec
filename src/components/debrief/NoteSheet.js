import { zodResolver } from '@hookform/resolvers/zod';
import { getCornerAnchor } from '@outlap/domain/debrief';
import { getEntity } from '@outlap/domain/entities';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useAdapters } from '../../hooks/useAdapters';
import { useRecord, useRecordsWhere } from '../../hooks/useRecords';
import { selectDebriefCorners } from '../../store/selectors/debriefs';
import { addNote } from '../../store/thunks/debriefs';
import { deleteRecord, updateRecord } from '../../store/thunks/edits';
import { formatCornerTitle } from '../../utils/analysisFormat';
import { formatClipMarker } from '../../utils/debriefFormat';
import { joinParts } from '../../utils/format';
import { pickDirtyValues } from '../../utils/formValues';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { FormField, FormSheet, SelectField } from '../common';

const formSchema = getEntity('cornerNote').createSchema.pick({
  text: true,
  corner: true,
  clipMarkerId: true,
});

// Without a track layout the corner count is a guess, so a note can name a higher number.
const NUMBERED_CORNERS = Array.from({ length: 25 }, (_, index) => ({ number: index + 1 }));

function useNoteCorners(sessionId) {
  const corners = useSelector((state) => selectDebriefCorners(state, sessionId));
  const hasLayout = corners.some((corner) => corner.id);
  return hasLayout
    ? corners
    : [...NUMBERED_CORNERS, ...corners.filter(({ number }) => number > NUMBERED_CORNERS.length)];
}

/** Edits `note`, or writes a new one. `corner` is the initial choice; without it, the whole run. */
export function NoteSheet({ sessionId, corner: initialCorner, note, onClose }) {
  const dispatch = useDispatch();
  const { showToast } = useAdapters();
  const session = useRecord('session', sessionId);
  const car = useRecord('car', session?.carId);
  const corners = useNoteCorners(sessionId);
  const markers = useRecordsWhere('clipMarker', 'sessionId', sessionId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      text: note?.text ?? '',
      corner: initialCorner?.number ?? null,
      clipMarkerId: markers.find(({ id }) => id === note?.clipMarkerId)?.id ?? null,
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const cornerNumber = useWatch({ control, name: 'corner' });
  const corner = corners.find(({ number }) => number === cornerNumber);
  const title = corner ? `Note on Turn ${corner.number}` : 'Note on the run';

  const cornerOptions = corners.map((option) => ({
    value: option.number,
    label: formatCornerTitle(option),
  }));
  const clipOptions = [...markers]
    .sort((a, b) => a.inMs - b.inMs)
    .map((marker) => ({ value: marker.id, label: formatClipMarker(marker) }));

  async function saveNote(values) {
    if (!note) {
      await dispatch(addNote(sessionId, corner, values));
      showToast(`${title} saved`);
    } else if (isDirty) {
      const anchor = dirtyFields.corner && getCornerAnchor(corner);
      await dispatch(
        updateRecord('cornerNote', note.id, { ...pickDirtyValues(values, dirtyFields), ...anchor }),
      );
    }
  }

  return (
    <FormSheet
      title={title}
      noun="note"
      form={form}
      onSave={saveNote}
      onDelete={note && (() => dispatch(deleteRecord('cornerNote', note.id)))}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="corner"
        component={SelectField}
        label="Where"
        hint={session && joinParts(getSessionName(session), formatCarLabel(car))}
        options={[{ value: null, label: 'The whole run' }, ...cornerOptions]}
      />
      <FormField
        multiline
        control={control}
        name="text"
        label="Note"
        placeholder="What did you feel or see?"
      />
      {clipOptions.length > 0 && (
        <FormField
          control={control}
          name="clipMarkerId"
          component={SelectField}
          label="Clip"
          options={[{ value: null, label: 'No clip' }, ...clipOptions]}
        />
      )}
    </FormSheet>
  );
}
