import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, CountBadge, Icon, Touchable} from '../components';
import {useStyles} from '../hooks/useStyles';

// Five labels share the width, so they scale less than other text.
const MAX_FONT_SCALE = 1.2;

const useZeroCount = () => 0;

function TabButton({
  labelKey,
  icon,
  activeIcon = icon,
  useBadgeCount = useZeroCount,
  isSelected,
  onPress,
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const badgeCount = useBadgeCount();
  const color = isSelected ? 'link' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
      accessibilityLabel={t(labelKey)}
      onPress={onPress}
      style={styles.tab}>
      <View>
        <Icon name={isSelected ? activeIcon : icon} size={24} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}>
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
}

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({state, descriptors, navigation, insets}) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...descriptors[route.key].options.tab}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.card,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
    },
    // Tabs are equally wide, unless a label is longer than this.
    label: {minWidth: 58},
    badge: {position: 'absolute', top: -spacing.xs, right: -spacing.md},
  });
