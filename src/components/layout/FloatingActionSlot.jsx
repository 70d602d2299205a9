import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsTabScreen} from '../../hooks/useIsTabScreen';
import {IsSnackbarVisibleContext} from '../../providers/SnackbarProvider';
import {spacing} from '../../theme/metrics';

const SNACKBAR_CLEARANCE = 88;

/** Over a tab bar the snackbar takes the button's position, so the button moves up. */
export function FloatingActionSlot({children}) {
  const isTabScreen = useIsTabScreen();
  const isSnackbarVisible = useContext(IsSnackbarVisibleContext);
  return (
    <View
      style={[styles.slot, isTabScreen && isSnackbarVisible && styles.raised]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
  },
  raised: {bottom: SNACKBAR_CLEARANCE},
});
