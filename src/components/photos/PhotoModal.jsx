import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Modal, StatusBar, StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../hooks/useAppTheme';
import {createTheme} from '../../theme/createTheme';
import {sizes, spacing} from '../../theme/metrics';
import {IconButton} from '../buttons/IconButton';
import {PinnedBar} from '../layout/PinnedBar';
import {AppText} from '../text/AppText';

/**
 * The dark, full-screen frame of the camera and the viewer. It is a modal rather
 * than a route, so the form under it keeps its focus and its location watch.
 */
export function PhotoModal({title, headerAction, onClose, children}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {isMotionReduced} = useAppTheme();
  const theme = useMemo(
    () => createTheme({isDark: true, isMotionReduced}),
    [isMotionReduced],
  );
  const frameStyle = {
    backgroundColor: theme.colors.page,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <ThemeProvider theme={theme}>
        <View style={[styles.fill, frameStyle]}>
          <PinnedBar style={styles.header}>
            <IconButton
              icon="close"
              label={t('actions.close')}
              onPress={onClose}
            />
            <AppText
              role="heading"
              variant="header"
              numberOfLines={2}
              style={styles.fill}>
              {title}
            </AppText>
            {headerAction}
          </PinnedBar>
          {children}
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    padding: spacing.xs,
  },
});
