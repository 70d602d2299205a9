import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, Screen} from '../../components';
import {RecordPlaceholder} from '../../components/feedback/RecordPlaceholder';
import {ItemList} from '../../components/orders/ItemList';
import {OpenVisitActions} from '../../components/visits/OpenVisitActions';
import {ROUTES} from '../../constants/routes';
import {toLines} from '../../domain/orderLines';
import {
  canAcknowledgeOrder,
  canCancelOrder,
  canSubmitOrder,
  listItemsWithAssignment,
} from '../../domain/orders';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useOpenVisitFor} from '../../hooks/useVisits';
import {selectCurrentUser} from '../../store/selectors/session';
import {AcknowledgeButton} from './AcknowledgeButton';
import {CancelOrderButton} from './CancelOrderButton';
import {DiscardDraftButton} from './DiscardDraftButton';
import {OrderHistory} from './OrderHistory';
import {OrderItemRow} from './OrderItemRow';
import {OrderSummary} from './OrderSummary';
import {ShareOrderButton} from './ShareOrderButton';

const renderLine = line => <OrderItemRow item={line} />;

export function OrderDetailScreen({route}) {
  const {t} = useTranslation('orders');
  const query = useRecordQuery('order', route.params.orderId);
  return query.record ? (
    <OrderDetail order={query.record} />
  ) : (
    <RecordPlaceholder title={t('order')} query={query} />
  );
}

function OrderDetail({order}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const user = useSelector(selectCurrentUser);
  const openVisit = useOpenVisitFor(order);
  const lines = useMemo(() => toLines(listItemsWithAssignment(order)), [order]);
  const isOwnDraft = order.status === 'draft' && order.userId === user.id;

  const editButton = canSubmitOrder(order, user) && (
    <Button
      label={t(`detail.continue.${order.status}`)}
      onPress={() => navigation.navigate(ROUTES.orderEdit, {orderId: order.id})}
    />
  );
  const acknowledgeButton = canAcknowledgeOrder(order, user) && (
    <AcknowledgeButton orderIds={[order.id]} />
  );
  const visitActions = openVisit && (
    <OpenVisitActions visit={openVisit} replacesScreen />
  );

  return (
    <Screen
      title={t(`typeTitles.${order.type}`)}
      layout="fill"
      headerAction={<ShareOrderButton order={order} />}
      footer={editButton || acknowledgeButton || visitActions}>
      <ItemList
        lines={lines}
        renderLine={renderLine}
        header={<OrderSummary order={order} />}
        footer={
          <>
            <OrderHistory order={order} />
            {isOwnDraft && <DiscardDraftButton order={order} />}
            {!isOwnDraft && canCancelOrder(order, user) && (
              <CancelOrderButton order={order} />
            )}
          </>
        }
      />
    </Screen>
  );
}
