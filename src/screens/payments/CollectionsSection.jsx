import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card} from '../../components';
import {ROUTES} from '../../constants/routes';
import {sumByMethod, sumPayments} from '../../domain/payments';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import {selectOwnPaymentsOn} from '../../store/selectors/payment';
import {MethodTotalsRow} from './MethodTotalsRow';

function useOwnPaymentsToday() {
  const today = useToday();
  return useSelector(state => selectOwnPaymentsOn(state, today));
}

/** Home's card of what the user has collected today. */
export function CollectionsSection() {
  const {t} = useTranslation('payments');
  const navigation = useNavigation();
  const totals = sumByMethod(useOwnPaymentsToday());
  return (
    totals.length > 0 && (
      <Card
        onPress={() => navigation.navigate(ROUTES.payments, {scope: 'mine'})}>
        <MethodTotalsRow title={t('totals.today')} totals={totals} />
      </Card>
    )
  );
}

export function usePaymentsCaption() {
  const {t} = useTranslation('payments');
  const {formatMoney} = useFormatters();
  const total = sumPayments(useOwnPaymentsToday());
  return total > 0
    ? t('totals.caption', {amount: formatMoney(total)})
    : t('caption');
}
