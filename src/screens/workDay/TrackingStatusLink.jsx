import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {radii, sizes, spacing} from '../../theme/metrics';
import {useTrackingText} from './useTrackingText';

/** The on-duty card's tracking status, which opens the day's timeline. */
export function TrackingStatusLink({workDay, timeMs, onPress}) {
  const {t} = useTranslation('workDay');
  const text = useTrackingText(workDay, timeMs);
  return (
    <Touchable
      onPress={onPress}
      accessibilityLabel={`${text}. ${t('card.view')}`}
      style={styles.link}>
      <AppText variant="detail" color="onPrimary" style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={18} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins give a full touch target in the space of the text.
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginRight: -spacing.xs,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.chip,
  },
  text: {flexShrink: 1},
});
