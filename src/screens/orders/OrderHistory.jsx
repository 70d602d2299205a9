import {useTranslation} from 'react-i18next';
import {HistoryRow, ListCard, SectionHeader} from '../../components';
import {ORDER_STATUS_STYLES} from '../../components/orders/orderStyles';
import {listOrderEvents} from '../../domain/orders';
import {useActorName} from '../../hooks/useActorName';
import {useFormatters} from '../../hooks/useFormatters';

function EventRow({event: {status, occurredAt, actorId, text, total}}) {
  const {t} = useTranslation('orders');
  const {formatMoney} = useFormatters();
  return (
    <HistoryRow
      {...ORDER_STATUS_STYLES[status]}
      title={t(`history.${status}`, {name: useActorName(actorId)})}
      occurredAt={occurredAt}
      text={text}
      value={total === undefined ? null : formatMoney(total)}
    />
  );
}

export function OrderHistory({order}) {
  const {t} = useTranslation('orders');
  return (
    <>
      <SectionHeader title={t('common:history')} />
      <ListCard>
        {listOrderEvents(order).map(event => (
          <EventRow key={event.status} event={event} />
        ))}
      </ListCard>
    </>
  );
}
