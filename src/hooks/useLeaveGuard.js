import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_DIALOG, useDialogs } from './useDialogs';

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
      if (!(await askConfirmation(DISCARD_DIALOG))) {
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
