import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { TYPED_FIELD_LABELS } from '../../config/editLabels';
import { getErrorMessage } from '../../config/messages';
import { retryOp } from '../../store/thunks/edits';
import { DateTimeField, FormField, FormSheet, Notice } from '../common';
import { getOpTitle, listTypedFields } from './describeOp';

const FIELD_PROPS = {
  startDate: { component: DateTimeField },
  endDate: { component: DateTimeField },
  logistics: { multiline: true },
  text: { multiline: true },
  caption: { multiline: true },
  comment: { multiline: true },
};

/** Corrects the typed fields of a refused op, and queues it again. */
export function FixEditSheet({ op, onClose }) {
  const dispatch = useDispatch();
  const fields = listTypedFields(op);
  const form = useForm({
    defaultValues: Object.fromEntries(fields.map((field) => [field, op.payload[field]])),
  });

  return (
    <FormSheet
      title={getOpTitle(op)}
      saveLabel="Save and retry"
      form={form}
      onSave={(values) => dispatch(retryOp(op.key, { ...op.payload, ...values }))}
      onClose={onClose}
    >
      <Notice tone="danger" message={getErrorMessage(op.error)} />
      {fields.map((field) => (
        <FormField
          key={field}
          control={form.control}
          name={field}
          label={TYPED_FIELD_LABELS[field]}
          {...FIELD_PROPS[field]}
        />
      ))}
    </FormSheet>
  );
}
