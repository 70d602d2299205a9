import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton, LinkButton} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {spacing} from '../../theme/metrics';

/** A row's `control`. With large text it has a line to itself, so it shows its label. */
export function OpenOrderButton({orderId}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const openOrder = () => navigation.navigate(ROUTES.orderDetail, {orderId});

  return hasLargeText ? (
    <LinkButton label={t('review.open')} onPress={openOrder} />
  ) : (
    <IconButton
      icon="chevron-right"
      color="textSecondary"
      label={t('review.open')}
      onPress={openOrder}
      style={styles.chevron}
    />
  );
}

const styles = StyleSheet.create({chevron: {marginHorizontal: -spacing.md}});
