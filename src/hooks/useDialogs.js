import { createContext, useContext, useMemo } from 'react';

export const DialogContext = createContext(undefined);

/** The `askConfirmation` options for leaving unsaved input. */
export const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function useDialogs() {
  const showDialog = useContext(DialogContext);
  return useMemo(
    () => ({
      /**
       * Takes `{ title, message?, icon?, tone?, cancelLabel?, actions: [{ label, value, variant? }] }`.
       * Resolves to the chosen `value`, or to undefined when dismissed.
       */
      showDialog,

      /** Resolves to whether the user confirmed. */
      async askConfirmation({ confirmLabel, isDestructive = false, ...dialog }) {
        const variant = isDestructive ? 'danger' : 'primary';
        const actions = [{ label: confirmLabel, value: true, variant }];
        return (await showDialog({ ...dialog, actions })) === true;
      },

      /** Shows `[{ label, icon, isDestructive?, onPress }]` as a menu. False entries are left out. */
      async showMenu(title, items) {
        const item = await showDialog({ title, menuItems: items.filter(Boolean) });
        item?.onPress();
      },
    }),
    [showDialog],
  );
}
