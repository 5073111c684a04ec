import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from './useDialogs';

/**
 * Asks before the user leaves a form with unsaved input, by any back gesture or button. Call the
 * returned `allowLeaving()` after a save, before navigating away.
 */
export function useLeaveGuard(hasUnsavedInput, onDiscard) {
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isAllowedRef.current) {
      const isConfirmed = await askConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isAllowedRef.current = true;
  };
}
