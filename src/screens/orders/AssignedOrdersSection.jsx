import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListCard, SectionHeader} from '../../components';
import {OrderRow} from '../../components/orders/OrderRow';
import {MAX_SECTION_ROW_COUNT} from '../../constants/limits';
import {ROUTES} from '../../constants/routes';
import {selectAssignedOrders} from '../../store/selectors/order';

/** The allocations to submit, for all clients or for `clientId`. Each opens its prefilled form. */
export function AssignedOrdersSection({clientId}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const orders = useSelector(selectAssignedOrders).filter(
    order => !clientId || order.clientId === clientId,
  );
  const seeAllAction = orders.length > MAX_SECTION_ROW_COUNT && {
    label: t('common:actions.seeAll'),
    onPress: () =>
      navigation.navigate(ROUTES.orders, {scope: 'mine', status: 'assigned'}),
  };

  return (
    orders.length > 0 && (
      <>
        <SectionHeader
          title={t('allocation.homeTitle', {count: orders.length})}
          action={seeAllAction}
        />
        <ListCard>
          {orders.slice(0, MAX_SECTION_ROW_COUNT).map(order => (
            <OrderRow
              key={order.id}
              order={order}
              trailing={null}

              onPress={() =>
                navigation.navigate(ROUTES.orderEdit, {orderId: order.id})
              }
            />
          ))}
        </ListCard>
      </>
    )
  );
}
