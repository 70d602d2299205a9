import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {StatCard} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useToday} from '../../hooks/useToday';
import {selectOwnOrderCount} from '../../store/selectors/order';

export function OrdersStat() {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const today = useToday();
  return (
    <StatCard
      icon="cart-outline"
      tone="warning"
      value={useSelector(state => selectOwnOrderCount(state, today))}
      label={t('title')}
      onPress={() => navigation.navigate(ROUTES.orders, {scope: 'mine'})}
    />
  );
}
