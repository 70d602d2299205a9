import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {spacing} from '../../theme/metrics';
import {IconDisc} from '../badges/IconDisc';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Card} from './Card';

const MIN_CARD_WIDTH = 88;

export function StatCard({icon, tone, value, label, onPress}) {
  const {fontScale} = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${label}: ${value}`}
      style={[
        styles.card,
        {flexBasis: MIN_CARD_WIDTH * fontScale},
        hasLargeText && styles.rowCard,
      ]}>
      <IconDisc icon={icon} tone={tone} />
      <View style={hasLargeText && styles.rowText}>
        <AppText
          variant={isNarrowScreen ? 'header' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

/** Lays out StatCards in equal columns, and wraps them at a large font scale. */
export function StatRow({children}) {
  return (
    <Row gap="md" align="stretch" isWrapping>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: spacing.sm, padding: spacing.md},
  rowCard: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  rowText: {flex: 1},
});
