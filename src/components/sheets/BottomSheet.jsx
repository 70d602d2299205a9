import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Easing, Keyboard, StyleSheet} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useStyles} from '../../hooks/useStyles';
import {IconButton} from '../buttons/IconButton';
import {FieldScrollView} from '../layout/FieldScrollView';
import {PinnedBar} from '../layout/PinnedBar';
import {BackgroundContext} from '../layout/screenContexts';
import {AppText, MaxFontScaleContext} from '../text/AppText';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 220;

// RBSheet animates to a fixed height. Ours follows the content, and slides instead.
function useSlideOffset() {
  const {isMotionReduced} = useAppTheme();
  const [offset] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE),
  );

  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  }, [offset]);

  return offset;
}

function OpenSheet({
  onClose,
  title,
  message,
  footer,
  layout = 'scroll',
  isFullHeight = false,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const slideOffset = useSlideOffset();
  // RBSheet's drag handler keeps the onClose of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <RBSheet
      draggable
      closeOnPressBack
      closeDuration={0}
      onClose={() => onCloseRef.current()}
      customModalProps={{
        visible: true,
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        'aria-label': title,
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: [styles.scrim, {paddingTop: insets.top}],
        container: [
          styles.sheet,
          isFullHeight && styles.fullHeight,
          {top: slideOffset, paddingBottom: insets.bottom},
        ],
        draggableIcon: styles.handle,
      }}>
      <BackgroundContext value="card">
        <PinnedBar style={styles.header}>
          <AppText role="heading" variant="header" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('actions.close')}
            onPress={onClose}
          />
        </PinnedBar>
        {/* A sheet that opens from a pinned bar must not inherit its limit. */}
        <MaxFontScaleContext value={undefined}>
          {layout === 'fill' ? (
            children
          ) : (
            <FieldScrollView
              contentContainerStyle={[
                styles.content,
                footer && styles.aboveFooter,
              ]}
              alwaysBounceVertical={false}>
              {Boolean(message) && (
                <AppText variant="input" color="textSecondary">
                  {message}
                </AppText>
              )}
              {children}
            </FieldScrollView>
          )}
        </MaxFontScaleContext>
        {footer && <PinnedBar style={styles.footer}>{footer}</PinnedBar>}
      </BackgroundContext>
    </RBSheet>
  );
}

/**
 * A modal sheet as high as its content, which is mounted only while `isOpen`.
 * `layout="fill"` leaves scrolling and padding to the children, such as a list.
 */
export function BottomSheet({isOpen, ...sheetProps}) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    scrim: {backgroundColor: colors.scrim},
    sheet: {
      height: 'auto',
      flexShrink: 1,
      marginTop: spacing.xl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    fullHeight: {height: '90%'},
    handle: {
      width: 40,
      height: 4,
      marginBottom: spacing.xs,
      backgroundColor: colors.outline,
      opacity: 0.5,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingBottom: spacing.xs,
    },
    title: {flex: 1},
    content: {gap: spacing.md, padding: spacing.lg, paddingTop: 0},
    aboveFooter: {paddingBottom: spacing.sm},
    footer: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md},
  });
