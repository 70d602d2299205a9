import {createContext, useCallback, useState} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {radii, sizes, spacing} from '../theme/metrics';

const DURATION_MS = 4000;

export const ShowSnackbarContext = createContext(null);
export const IsSnackbarVisibleContext = createContext(false);

export function SnackbarProvider({children}) {
  const [content, setContent] = useState({sequence: 0});
  const [isVisible, setIsVisible] = useState(false);

  const showSnackbar = useCallback((message, action) => {
    setContent(({sequence}) => ({sequence: sequence + 1, message, action}));
    setIsVisible(true);
    // Replaces Paper's live region, which only Android reads.
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <IsSnackbarVisibleContext value={isVisible}>
        {children}
      </IsSnackbarVisibleContext>
      <Snackbar
        key={content.sequence}
        visible={isVisible}
        action={content.action}
        duration={DURATION_MS}
        onDismiss={() => setIsVisible(false)}
        accessibilityLiveRegion="none"
        style={styles.snackbar}
        wrapperStyle={styles.aboveFooter}>
        {content.message}
      </Snackbar>
    </ShowSnackbarContext>
  );
}

const styles = StyleSheet.create({
  aboveFooter: {bottom: sizes.control + spacing.xl},
  snackbar: {marginHorizontal: spacing.lg, borderRadius: radii.control},
});
