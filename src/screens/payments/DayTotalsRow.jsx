import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {sumByMethod} from '../../domain/payments';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {salesApi} from '../../store/endpoints/sales';
import {MethodTotalsRow} from './MethodTotalsRow';

/** When `isPartial`, `payments` may be only some of the day's, so the server totals them. */
export function DayTotalsRow({date, payments, filters, isPartial}) {
  const {t} = useTranslation('payments');
  const {data, isLoading} = useOnlineQuery(
    salesApi.endpoints.getPaymentTotals,
    {...filters, from: date, to: date},
    {skip: !isPartial},
  );
  const totals = isPartial ? data?.totals : sumByMethod(payments);

  return totals ? (
    <MethodTotalsRow title={t('totals.day')} totals={totals} />
  ) : (
    <ListRow
      title={t('totals.day')}
      subtitle={t(isLoading ? 'common:loading' : 'totals.unavailable')}
    />
  );
}
