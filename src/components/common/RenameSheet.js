import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from './FormField';
import { FormSheet } from './FormSheet';

/**
 * An open sheet that edits one name against its zod `schema`. `onSave(name)` runs only for a changed
 * name. Other props, such as `label`, go to the input.
 */
export function RenameSheet({ title, initialName, schema, onSave, onClose, ...inputProps }) {
  const form = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    defaultValues: { name: initialName },
  });
  const saveName = ({ name }) => name !== initialName && onSave(name);
  return (
    <FormSheet title={title} noun="name" form={form} onSave={saveName} onClose={onClose}>
      <FormField control={form.control} name="name" autoCapitalize="words" {...inputProps} />
    </FormSheet>
  );
}
