import { zodResolver } from '@hookform/resolvers/zod';
import { baselineNameSchema } from '@outlap/domain/setup';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { updateRecord } from '../../store/thunks/edits';
import { FormField, FormSheet } from '../common';

const resolver = zodResolver(z.object({ name: baselineNameSchema }));

/** Mount it only while it is open. */
export function RenameBaselineSheet({ sheet, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({ resolver, defaultValues: { name: sheet.name } });
  const saveName = (values) => dispatch(updateRecord('setupSheet', sheet.id, values));
  return (
    <FormSheet title="Rename baseline" noun="name" form={form} onSave={saveName} onClose={onClose}>
      <FormField control={form.control} name="name" label="Name" />
    </FormSheet>
  );
}
