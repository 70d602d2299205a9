import {useTranslation} from 'react-i18next';
import {StatusChip} from '../badges/StatusChip';
import {ORDER_STATUS_STYLES} from './orderStyles';

export function OrderStatusChip({order: {status}}) {
  const {t} = useTranslation('orders');
  return (
    <StatusChip
      tone={ORDER_STATUS_STYLES[status].tone}
      label={t(`statuses.${status}`)}
    />
  );
}
