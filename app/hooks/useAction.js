import { useCallback, useRef, useState } from 'react';
import { describeError } from '../services/errors';
import { showErrorToast } from '../utils/toasts';

/** Runs one asynchronous task at a time, so that a double tap runs once, and shows its failure. */
export function useAction(showError = showErrorToast) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const run = useCallback(
    async (runTask) => {
      if (isRunningRef.current) return undefined;
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        return await runTask();
      } catch (error) {
        showError(describeError(error), error);
        return undefined;
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [showError],
  );
  return { run, isRunning };
}
