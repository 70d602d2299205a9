import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {SnackbarContext} from '../../providers/SnackbarProvider';
import {radii, spacing} from '../../theme/metrics';

/**
 * Stacks the snackbar on the floating action, at the bottom of a screen's content.
 * Neither can then cover the other, the footer, the tab bar or the keyboard.
 */
export function ScreenOverlay({floatingAction}) {
  const snackbar = useContext(SnackbarContext);
  const isInNavigator = Boolean(useContext(NavigationContext));
  const SnackbarComponent = isInNavigator ? FocusedSnackbar : AppSnackbar;

  return (
    <View style={styles.overlay}>
      {snackbar && <SnackbarComponent key={snackbar.message} {...snackbar} />}
      {floatingAction && <View style={styles.action}>{floatingAction}</View>}
    </View>
  );
}

function FocusedSnackbar(snackbar) {
  return useIsFocused() && <AppSnackbar {...snackbar} />;
}

function AppSnackbar({message, action, dismiss}) {
  return (
    <Snackbar
      visible
      action={action}
      // The provider's timer continues when another screen gets the focus.
      duration={Infinity}
      onDismiss={dismiss}
      accessibilityLiveRegion="none"
      style={styles.snackbar}
      wrapperStyle={styles.snackbarWrapper}>
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    pointerEvents: 'box-none',
  },
  action: {
    alignSelf: 'flex-end',
    maxWidth: '90%',
    marginRight: spacing.lg,
    marginBottom: spacing.lg,
  },
  snackbarWrapper: {position: 'relative', paddingBottom: 0},
  snackbar: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radii.control,
  },
});
