import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Touchable} from '../../components';
import {PinnedBar} from '../../components/layout/PinnedBar';
import {useStyles} from '../../hooks/useStyles';
import {usePanelHeight} from './usePanelHeight';

const COLLAPSED_HEIGHT_RATIO = 0.42;

/** A map with a floating toolbar, above a panel that expands up to the toolbar. */
export function MapPanelLayout({map, toolbar, panelHeader, children}) {
  const {t} = useTranslation('team');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [totalHeight, setTotalHeight] = useState(0);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const collapsedHeight = Math.round(totalHeight * COLLAPSED_HEIGHT_RATIO);
  const {height, isExpanded, panHandlers, togglePanel} = usePanelHeight({
    collapsedHeight,
    expandedHeight: totalHeight - insets.top - toolbarHeight,
  });

  return (
    <View
      style={styles.fill}
      onLayout={event => setTotalHeight(event.nativeEvent.layout.height)}>
      <PinnedBar
        style={[styles.toolbar, {top: insets.top}]}
        onLayout={event => setToolbarHeight(event.nativeEvent.layout.height)}>
        {toolbar}
      </PinnedBar>
      <View style={styles.map}>{map}</View>
      <Animated.View style={[styles.panel, {height}]}>
        <PinnedBar style={styles.panelHeader} {...panHandlers}>
          <Touchable
            accessibilityLabel={t(isExpanded ? 'collapseList' : 'expandList')}
            onPress={togglePanel}
            style={styles.handleButton}>
            <View style={styles.handle} />
          </Touchable>
          {panelHeader}
        </PinnedBar>
        {children}
      </Animated.View>
    </View>
  );
}

const createStyles = ({colors, radii, shadows, spacing}) =>
  StyleSheet.create({
    fill: {flex: 1, overflow: 'hidden'},
    toolbar: {
      position: 'absolute',
      zIndex: 1,
      width: '100%',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    // The map ends at the collapsed panel, which must not cover its attribution.
    map: {height: `${100 * (1 - COLLAPSED_HEIGHT_RATIO)}%`},
    panel: {
      position: 'absolute',
      bottom: 0,
      width: '100%',
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    panelHeader: {paddingTop: spacing.md},
    handleButton: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      paddingTop: spacing.sm,
      borderRadius: radii.card,
    },
    handle: {
      width: 40,
      height: 4,
      borderRadius: 2,
      backgroundColor: colors.outline,
      opacity: 0.5,
    },
  });
