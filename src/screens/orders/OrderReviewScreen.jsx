import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  EmptyState,
  Icon,
  LinkButton,
  PagedRecordList,
  Screen,
} from '../../components';
import {OrderRow} from '../../components/orders/OrderRow';
import {canAcknowledgeOrder, listOrderFlags} from '../../domain/orders';
import {useFilteredRecords} from '../../hooks/useFilteredRecords';
import {selectOrders} from '../../store/selectors/order';
import {selectCurrentUser} from '../../store/selectors/session';
import {AcknowledgeButton} from './AcknowledgeButton';
import {OpenOrderButton} from './OpenOrderButton';

const FILTERS = {status: 'submitted'};

const getDate = order => order.date;

/** Lets a supervisor acknowledge many submitted orders at once. */
export function OrderReviewScreen() {
  const {t} = useTranslation('orders');
  const user = useSelector(selectCurrentUser);
  const allOrders = useSelector(selectOrders);
  const {records, paging} = useFilteredRecords('order', allOrders, FILTERS);
  const orders = useMemo(
    () => records.filter(order => canAcknowledgeOrder(order, user)),
    [records, user],
  );
  const [checkedIds, setCheckedIds] = useState([]);
  // A checked order leaves the list when anyone acknowledges or cancels it.
  const orderIds = orders.map(order => order.id);
  const selectedIds = orderIds.filter(id => checkedIds.includes(id));
  const isAllSelected = selectedIds.length === orders.length;

  function renderOrder(order) {
    const isChecked = selectedIds.includes(order.id);
    const otherIds = selectedIds.filter(id => id !== order.id);
    return (
      <OrderRow
        order={order}
        role="checkbox"
        aria-checked={isChecked}
        leading={
          <Icon
            size={24}
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'link' : 'outline'}
          />
        }
        trailing={null}
        chips={listOrderFlags(order).map(flag => ({
          tone: 'warning',
          label: t(`flags.${flag}`),
        }))}
        onPress={() =>
          setCheckedIds(isChecked ? otherIds : [...otherIds, order.id])
        }
        control={<OpenOrderButton orderId={order.id} />}
      />
    );
  }

  const hasOrders = orders.length > 0;
  return (
    <Screen
      title={t('review.title')}
      layout="fill"
      headerAction={
        hasOrders && (
          <LinkButton
            label={t(isAllSelected ? 'review.deselectAll' : 'review.selectAll')}
            onPress={() => setCheckedIds(isAllSelected ? [] : orderIds)}
          />
        )
      }
      footer={hasOrders && <AcknowledgeButton orderIds={selectedIds} />}>
      <PagedRecordList
        records={orders}
        paging={paging}
        getDate={getDate}
        renderRow={renderOrder}
        emptyState={
          <EmptyState
            icon="cart-outline"
            badgeIcon="check"
            badgeTone="success"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
