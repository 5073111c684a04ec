import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_CORNER_NAME_LENGTH } from '@outlap/domain/analysis';
import { createTextSchema } from '@outlap/domain/validation';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField, FormSheet } from '../common';

const resolver = zodResolver(z.object({ name: createTextSchema(MAX_CORNER_NAME_LENGTH) }));

export function RenameCornerSheet({ corner, onSave, onClose }) {
  const form = useForm({ resolver, defaultValues: { name: corner.name } });
  return (
    <FormSheet
      title={`Name Turn ${corner.number}`}
      noun="name"
      form={form}
      onSave={onSave}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label="Corner name"
        placeholder="Hairpin"
        autoCapitalize="words"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
