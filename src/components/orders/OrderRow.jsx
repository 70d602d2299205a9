import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useOwnerName} from '../../hooks/useOwnerName';
import {useRecord} from '../../hooks/useRecord';
import {ListRow} from '../lists/ListRow';
import {AmountText} from '../text/AmountText';
import {OrderStatusChip} from './OrderStatusChip';
import {ORDER_TYPE_STYLES} from './orderStyles';

/**
 * Opens the order's detail. `isOnClientPage` shows the date instead of the
 * client. Also accepts the props of ListRow.
 */
export function OrderRow({order, isOnClientPage = false, ...rowProps}) {
  const {t} = useTranslation('orders');
  const {formatRelativeDate} = useFormatters();
  const navigation = useNavigation();
  const client = useRecord('client', order.clientId);
  const detail =
    useOwnerName(order) ?? t('itemCount', {count: order.items.length});
  const isPending = useIsRecordPending('order', order.id);

  return (
    <ListRow
      {...ORDER_TYPE_STYLES[order.type]}
      title={isOnClientPage ? formatRelativeDate(order.date) : client?.name}
      subtitle={`${t(`types.${order.type}`)} · ${detail}`}
      value={
        <AmountText
          amount={order.total}
          isVoid={order.status === 'cancelled'}
        />
      }
      trailing={<OrderStatusChip order={order} />}
      isPending={isPending}
      onPress={() =>
        navigation.navigate(ROUTES.orderDetail, {orderId: order.id})
      }
      {...rowProps}
    />
  );
}
