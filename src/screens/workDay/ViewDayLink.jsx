import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {useStyles} from '../../hooks/useStyles';

/** The bottom edge of the on-duty card. */
export function ViewDayLink({onPress}) {
  const {t} = useTranslation('workDay');
  const styles = useStyles(createStyles);
  return (
    <Touchable
      onPress={onPress}
      accessibilityLabel={t('card.view')}
      style={styles.link}>
      <Icon name="map-marker-path" size={18} color="onPrimary" />
      <AppText variant="label" color="onPrimary" style={styles.label}>
        {t('card.view')}
      </AppText>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) =>
  StyleSheet.create({
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      marginHorizontal: -spacing.lg,
      marginBottom: -spacing.lg,
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.onPrimaryMuted,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    label: {flex: 1},
  });
