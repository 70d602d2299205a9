import {useRef, useState} from 'react';
import {translateError} from '../i18n/translateError';
import {useAdapters} from '../providers/ApplicationProvider';
import {useSnackbar} from './useSnackbar';

/**
 * Runs an asynchronous action from a press. `run` ignores calls while the action
 * is running and never rejects: a failure goes to `onError`, or to a snackbar.
 *
 * @param {(...parameters: any[]) => Promise<unknown>} action
 * @param {{onError?: (error: Error) => void}} [options]
 */
export function useAsyncAction(action, {onError} = {}) {
  const {crashReporter} = useAdapters();
  const showSnackbar = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // State alone misses a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  function handleError(error) {
    // Expected failures carry a code; any other error is a defect.
    if (!error?.code) {
      crashReporter.reportError(error);
    }
    if (onError) {
      onError(error);
    } else {
      showSnackbar(translateError(error));
    }
  }

  async function run(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      handleError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning};
}
