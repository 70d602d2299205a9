import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {NotFoundScreen} from '../../components';
import {canSubmitOrder} from '../../domain/orders';
import {useRecord} from '../../hooks/useRecord';
import {selectCurrentUser} from '../../store/selectors/session';
import {AllocationForm} from './AllocationForm';
import {OrderForm} from './OrderForm';

/** Completes the user's draft or allocation `orderId`. */
export function EditOrderScreen({route}) {
  const {t} = useTranslation('orders');
  const user = useSelector(selectCurrentUser);
  // Read once, so that a sync doesn't replace the form while the user is typing.
  const [order] = useState(useRecord('order', route.params.orderId));

  if (!order || !canSubmitOrder(order, user)) {
    return <NotFoundScreen title={t('order')} />;
  }
  return order.type === 'allocation' ? (
    <AllocationForm order={order} />
  ) : (
    <OrderForm draft={order} />
  );
}
