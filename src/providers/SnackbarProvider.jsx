import {createContext, useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useAdapters} from './ApplicationProvider';

const DURATION_MS = 4000;

export const ShowSnackbarContext = createContext(null);

/** The current `{message, action, dismiss}`, or null. The focused Screen draws it. */
export const SnackbarContext = createContext(null);

export function SnackbarProvider({children}) {
  const {clock} = useAdapters();
  const [snackbar, setSnackbar] = useState(null);

  const showSnackbar = useCallback((message, action) => {
    setSnackbar({message, action, dismiss: () => setSnackbar(null)});
    // Replaces Paper's live region, which only Android reads.
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (snackbar) {
      const timer = clock.setTimeout(snackbar.dismiss, DURATION_MS);
      return () => clock.clearTimeout(timer);
    }
  }, [clock, snackbar]);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </ShowSnackbarContext>
  );
}
