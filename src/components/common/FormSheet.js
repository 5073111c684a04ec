import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { DISCARD_DIALOG, useDialogs } from '../../hooks/useDialogs';
import { Button, IconButton } from './Button';
import { Sheet } from './Sheet';

/**
 * An open sheet around a react-hook-form `form`. It closes after `onSave(values)` or `onDelete()`,
 * and asks before it discards input or deletes. `noun` is lowercase.
 */
export function FormSheet({
  title,
  noun,
  saveLabel = `Save ${noun}`,
  form,
  onSave,
  onDelete,
  onClose,
  children,
}) {
  const { askConfirmation } = useDialogs();
  const [isAsking, setIsAsking] = useState(false);
  const { isDirty } = form.formState;

  // A swipe has already dismissed the sheet, so it opens again when the user declines.
  async function confirmAction(dialog) {
    setIsAsking(true);
    const isConfirmed = await askConfirmation({ ...dialog, isDestructive: true });
    setIsAsking(isConfirmed);
    return isConfirmed;
  }

  async function closeSheet() {
    if (!isDirty || (await confirmAction(DISCARD_DIALOG))) {
      onClose();
    }
  }

  const [saveValues, isSaving] = useAction(async (values) => {
    await onSave(values);
    onClose();
  });

  const [deleteRecord] = useAction(async () => {
    if (await confirmAction({ title: `Delete this ${noun}?`, confirmLabel: 'Delete' })) {
      onClose();
      await onDelete();
    }
  });

  return (
    <Sheet
      isOpen={!isAsking}
      title={title}
      onClose={closeSheet}
      accessory={
        onDelete && (
          <IconButton
            label={`Delete ${noun}`}
            icon="trash-outline"
            color="danger"
            onPress={deleteRecord}
          />
        )
      }
      footer={
        <Button
          isFlexible
          label={saveLabel}
          isLoading={isSaving}
          onPress={form.handleSubmit(saveValues)}
        />
      }
    >
      {children}
    </Sheet>
  );
}
