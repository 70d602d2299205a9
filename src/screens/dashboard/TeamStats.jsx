import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatCard, StatRow} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useFormatters} from '../../hooks/useFormatters';

/** @param {{dashboard: import('../../api/schema').components['schemas']['Dashboard']}} props */
export function TeamStats({dashboard}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const {formatCompactMoney, formatNumber} = useFormatters();
  return (
    <StatRow>
      <StatCard
        icon="store-marker-outline"
        tone="info"
        value={formatNumber(dashboard.visitCount)}
        label={t('metrics.visitCount')}
        onPress={() => navigation.navigate(ROUTES.visits)}
      />
      <StatCard
        icon="cart-outline"
        tone="warning"
        value={formatCompactMoney(dashboard.netSales)}
        label={t('metrics.netSales')}
        onPress={() => navigation.navigate(ROUTES.reports, {period: 'today'})}
      />
      <StatCard
        icon="cash"
        tone="success"
        value={formatCompactMoney(dashboard.collectedAmount)}
        label={t('metrics.collectedAmount')}
        onPress={() => navigation.navigate(ROUTES.payments)}
      />
    </StatRow>
  );
}
