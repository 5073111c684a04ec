import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_CORNER_NAME_LENGTH } from '@outlap/domain/analysis';
import { createTextSchema } from '@outlap/domain/validation';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormField, Sheet } from '../common';

const resolver = zodResolver(z.object({ name: createTextSchema(MAX_CORNER_NAME_LENGTH) }));

export function RenameCornerSheet({ corner, isSaving, onConfirm, onClose }) {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: corner.name } });
  const submit = handleSubmit(({ name }) => onConfirm(name));
  return (
    <Sheet
      isOpen
      title={`Name Turn ${corner.number}`}
      onClose={onClose}
      footer={<Button isFlexible label="Save name" isLoading={isSaving} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label="Corner name"
        placeholder="Hairpin"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
