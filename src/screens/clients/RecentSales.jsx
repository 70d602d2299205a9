import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {OrderRow} from '../../components/orders/OrderRow';
import {PaymentRow} from '../../components/payments/PaymentRow';
import {ROUTES} from '../../constants/routes';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {usePagedRecords} from '../../hooks/usePagedRecords';
import {selectClientOrders} from '../../store/selectors/order';
import {selectClientPayments} from '../../store/selectors/payment';
import {selectUserId} from '../../store/selectors/session';
import {RecentRecords} from './RecentRecords';

/** The client page's orders and payments. An employee's recent ones are already on the phone. */
export function RecentSales({clientId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryOptions = {skip: !useIsSupervisor()};
  const orderQuery = usePagedRecords('order', {clientId}, queryOptions);
  const paymentQuery = usePagedRecords('payment', {clientId}, queryOptions);
  const orders = useSelector(state => selectClientOrders(state, clientId));
  const payments = useSelector(state => selectClientPayments(state, clientId));
  const userId = useSelector(selectUserId);

  function openList(routeName, records) {
    const isOwnOnly = records.every(record => record.userId === userId);
    navigation.navigate(routeName, {
      clientId,
      scope: isOwnOnly ? 'mine' : 'team',
    });
  }

  return (
    <>
      <RecentRecords
        title={t('orders:recent.title')}
        records={orders}
        query={orderQuery}
        renderRow={order => (
          <OrderRow key={order.id} order={order} isOnClientPage />
        )}
        onSeeAll={() => openList(ROUTES.orders, orders)}
      />
      <RecentRecords
        title={t('payments:recent.title')}
        records={payments}
        query={paymentQuery}
        renderRow={payment => (
          <PaymentRow key={payment.id} payment={payment} isOnClientPage />
        )}
        onSeeAll={() => openList(ROUTES.payments, payments)}
      />
    </>
  );
}
