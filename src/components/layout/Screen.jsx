import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTabScreen} from '../../hooks/useIsTabScreen';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useStyles} from '../../hooks/useStyles';
import {ScreenHeader} from '../headers/ScreenHeader';
import {FieldScrollView} from './FieldScrollView';
import {PinnedBar} from './PinnedBar';
import {BackgroundContext, ScreenBannerContext} from './screenContexts';
import {ScreenOverlay} from './ScreenOverlay';

/**
 * The frame of every screen.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.header] Replaces the default header; null hides it.
 * @param {React.ReactNode} [props.toolbar] Fixed under the header: tabs, search, filters.
 * @param {React.ReactNode} [props.footer] Pinned at the bottom, above the keyboard.
 * @param {'page' | 'card'} [props.background]
 * @param {'scroll' | 'fill'} [props.layout] `fill` neither scrolls nor pads its children.
 * @param {boolean} [props.isEdgeToEdge] Extends the content under the status bar.
 */
export function Screen({
  title,
  headerAction,
  header = <ScreenHeader title={title} action={headerAction} />,
  toolbar,
  footer,
  floatingAction,
  background = 'page',
  layout = 'scroll',
  isEdgeToEdge = false,
  onRefresh,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const banner = useContext(ScreenBannerContext);
  const refreshControl = useRefreshControl(onRefresh);
  const topInset = isEdgeToEdge ? 0 : insets.top;
  const bottomInset = isTabScreen ? 0 : insets.bottom;

  return (
    <BackgroundContext value={background}>
      <View style={[styles.fill, styles[background], {paddingTop: topInset}]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <PinnedBar>
            {header}
            {!isEdgeToEdge && banner}
            {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
          </PinnedBar>
          <View style={styles.fill}>
            {layout === 'fill' ? (
              children
            ) : (
              <FieldScrollView
                contentContainerStyle={styles.content}
                refreshControl={refreshControl}>
                {children}
              </FieldScrollView>
            )}
            <ScreenOverlay floatingAction={floatingAction} />
          </View>
          <PinnedBar>
            {isEdgeToEdge && banner}
            {footer && (
              <View style={[styles.card, styles.footer]}>{footer}</View>
            )}
          </PinnedBar>
        </KeyboardAvoidingView>
        <View style={[footer && styles.card, {height: bottomInset}]} />
      </View>
    </BackgroundContext>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    fill: {flex: 1},
    page: {backgroundColor: colors.page},
    card: {backgroundColor: colors.card},
    toolbar: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.sm,
    },
    content: {
      flexGrow: 1,
      gap: spacing.md,
      padding: spacing.lg,
      paddingTop: spacing.xs,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
  });
