import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AddButton,
  EmptyState,
  Notice,
  PagedRecordList,
  Screen,
} from '../../components';
import {ScopedListToolbar} from '../../components/filters/ScopedListToolbar';
import {OrderRow} from '../../components/orders/OrderRow';
import {ROUTES} from '../../constants/routes';
import {ORDER_STATUSES, ORDER_TYPES} from '../../domain/orders';
import {useScopedRecords} from '../../hooks/useScopedRecords';
import {
  selectAssignedOrders,
  selectHasOrdersToAcknowledge,
  selectOrders,
} from '../../store/selectors/order';

const FILTER_NAMES = ['type', 'status', 'clientId', 'userId'];

const getDate = order => order.date;
const renderOrder = order => <OrderRow order={order} />;

export function OrdersScreen({navigation}) {
  const {t} = useTranslation('orders');
  const orders = useSelector(selectOrders);
  const list = useScopedRecords('order', orders, FILTER_NAMES);
  const hasOrdersToAcknowledge = useSelector(selectHasOrdersToAcknowledge);
  const isTeam = list.scope === 'team';

  const menus = [
    {
      name: 'type',
      label: t('filters.type'),
      options: ORDER_TYPES.map(value => ({value, label: t(`types.${value}`)})),
    },
    {
      name: 'status',
      label: t('filters.status'),
      options: ORDER_STATUSES.map(value => ({
        value,
        label: t(`statuses.${value}`),
      })),
    },
  ];
  const addAction = {
    label: t(`add.${list.scope}`),
    icon: 'plus',
    onPress: () =>
      navigation.navigate(ROUTES.orderForm, {
        clientId: list.filters.clientId,
        type: isTeam ? 'allocation' : 'adhoc',
      }),
  };
  const reviewNotice = isTeam && hasOrdersToAcknowledge && (
    <Notice
      icon="checkbox-multiple-marked-outline"
      title={t('review.prompt')}
      onPress={() => navigation.navigate(ROUTES.orderReview)}
    />
  );

  return (
    <Screen
      title={t('title')}
      layout="fill"
      toolbar={<ScopedListToolbar list={list} menus={menus} />}
      floatingAction={!list.showsEmptyState && <AddButton {...addAction} />}>
      <PagedRecordList
        key={JSON.stringify(list.filters)}
        records={list.records}
        paging={list.paging}
        isFiltered={list.isFiltered}
        getDate={getDate}
        renderRow={renderOrder}
        header={reviewNotice}
        emptyState={
          <EmptyState
            icon="cart-outline"
            title={t(`empty.${list.scope}.title`)}
            message={t(`empty.${list.scope}.message`)}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}

export const useAssignedOrderCount = () =>
  useSelector(selectAssignedOrders).length;
