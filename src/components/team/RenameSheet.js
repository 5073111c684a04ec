import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { Button, Sheet, TextField } from '../common';

/** Edits one name against its zod `schema`. Render it only while it is open. */
export function RenameSheet({ label, initialValue, schema, onSave, onClose }) {
  const [text, setText] = useState(initialValue);
  const { data: name, error } = schema.safeParse(text);
  const [saveName, isSaving] = useAction(async () => {
    if (name !== initialValue) {
      await onSave(name);
    }
    onClose();
  });
  return (
    <Sheet
      isOpen
      title="Rename"
      onClose={onClose}
      footer={
        <Button isFlexible label="Save" disabled={!name} isLoading={isSaving} onPress={saveName} />
      }
    >
      <TextField label={label} value={text} onChange={setText} error={error?.issues[0].message} />
    </Sheet>
  );
}
