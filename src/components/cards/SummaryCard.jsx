import {StyleSheet} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {radii, spacing} from '../../theme/metrics';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Card} from './Card';

/** @param {{items: Array<{value: string, label: string, onPress?: () => void}>}} props */
export function SummaryCard({items}) {
  const isNarrowScreen = useIsNarrowScreen();
  const hasTwoColumns =
    useHasLargeText() || (isNarrowScreen && items.length > 3);
  return (
    <Card style={styles.card}>
      {items.map(({value, label, onPress}) => (
        <Touchable
          key={label}
          onPress={onPress}
          accessibilityLabel={`${label}: ${value}`}
          style={[styles.item, hasTwoColumns && styles.half]}>
          <AppText
            variant="section"
            color={onPress ? 'link' : 'text'}
            align="center">
            {value}
          </AppText>
          <AppText variant="detail" color="textSecondary" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs},
  item: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  half: {width: '50%'},
});
