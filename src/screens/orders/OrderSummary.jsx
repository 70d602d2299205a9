import {useTranslation} from 'react-i18next';
import {DetailRow, ListCard, Notice, SectionHeader} from '../../components';
import {AmountCard} from '../../components/cards/AmountCard';
import {ClientLinkRow} from '../../components/clients/ClientLinkRow';
import {OrderStatusChip} from '../../components/orders/OrderStatusChip';
import {getOrderedAt} from '../../domain/orders';
import {useFormatters} from '../../hooks/useFormatters';
import {useOwnerName} from '../../hooks/useOwnerName';

/** The part of the detail screen above the items. */
export function OrderSummary({order}) {
  const {t} = useTranslation('orders');
  const {formatDateTime} = useFormatters();
  const ownerName = useOwnerName(order);
  return (
    <>
      <AmountCard
        entity="order"
        record={order}
        amount={order.total}
        isVoid={order.status === 'cancelled'}
        chip={<OrderStatusChip order={order} />}
        caption={`${t('itemCount', {count: order.items.length})} · ${formatDateTime(getOrderedAt(order))}`}
      />
      {order.submittedAfterCancellation && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('flags.afterCancellation')}
          message={t('detail.afterCancellation')}
        />
      )}
      <ListCard>
        <ClientLinkRow clientId={order.clientId} />
        {ownerName && <DetailRow label={t('fields.owner')} value={ownerName} />}
        {order.note && (
          <DetailRow label={t('common:fields.note')} value={order.note} />
        )}
      </ListCard>
      {order.items.length > 0 && <SectionHeader title={t('fields.items')} />}
    </>
  );
}
