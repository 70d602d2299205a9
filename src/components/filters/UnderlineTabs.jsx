import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {CountBadge} from '../badges/CountBadge';
import {Touchable} from '../buttons/Touchable';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

/** @param {{options: Array<{value: string, label: string, count?: number}>, value: string, onChange: (value: string) => void}} props */
export function UnderlineTabs({options, value, onChange}) {
  const styles = useStyles(createStyles);
  // Equal widths where labels allow; longer labels grow, and then scroll.
  const minWidth = useWindowDimensions().width / (options.length + 1);

  return (
    <ScrollView
      horizontal
      role="tablist"
      bounces={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <Row justify="center" style={{minWidth}}>
              <AppText
                variant={isSelected ? 'labelStrong' : 'labelLight'}
                color={isSelected ? 'link' : 'textSecondary'}>
                {option.label}
              </AppText>
              <CountBadge
                count={option.count}
                tone={isSelected ? 'info' : 'neutral'}
              />
            </Row>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = ({colors, sizes, spacing}) =>
  StyleSheet.create({
    scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
    tabs: {minWidth: '100%'},
    tab: {
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      paddingBottom: 1,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    selectedTab: {
      paddingBottom: 0,
      borderBottomWidth: 2,
      borderBottomColor: colors.link,
    },
  });
