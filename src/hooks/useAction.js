import { useRef, useState } from 'react';
import { useShowError } from './useShowError';

/**
 * Returns `[runAction, isRunning]` for an async user action. A failure is shown to the user, and a second
 * tap is ignored while the first is running.
 */
export function useAction(action) {
  const showError = useShowError();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await action(...actionArguments);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
