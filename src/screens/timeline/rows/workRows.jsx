import {useTranslation} from 'react-i18next';
import {ORDER_TYPE_STYLES} from '../../../components/orders/orderStyles';
import {AmountText} from '../../../components/text/AmountText';
import {ROUTES} from '../../../constants/routes';
import {isPaymentCounted} from '../../../domain/payments';
import {calculateTaskDurationMs} from '../../../domain/tasks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRecord} from '../../../hooks/useRecord';
import {RecordRow} from './RecordRow';

export function TaskEventRow(props) {
  const task = props.row.record;
  const {t} = useTranslation('timeline');
  const {formatDateTime, formatDuration} = useFormatters();
  const {startedAt, endedAt} = task;
  return (
    <RecordRow
      {...props}
      disc={{icon: 'clipboard-check-outline', tone: 'accent'}}
      title={task.title}
      subtitle={[
        t(`rows.task.${task.status}`),
        endedAt && formatDuration(calculateTaskDurationMs(task)),
      ]}
      details={[
        t('rows.task.started', {time: formatDateTime(startedAt)}),
        endedAt && t('rows.task.ended', {time: formatDateTime(endedAt)}),
        task.note,
      ]}
      routeName={ROUTES.taskDetail}
      routeParams={{taskId: task.id}}
    />
  );
}

export function OrderEventRow(props) {
  const order = props.row.record;
  const {t} = useTranslation('orders');
  const client = useRecord('client', order.clientId);
  const isCancelled = order.status === 'cancelled';
  return (
    <RecordRow
      {...props}
      disc={ORDER_TYPE_STYLES[order.type]}
      title={t(`typeTitles.${order.type}`)}
      subtitle={[client?.name, t('itemCount', {count: order.items.length})]}
      value={<AmountText amount={order.total} isVoid={isCancelled} />}
      chips={[isCancelled && {tone: 'error', label: t('statuses.cancelled')}]}
      details={[order.note, order.cancelReason]}
      routeName={ROUTES.orderDetail}
      routeParams={{orderId: order.id}}
    />
  );
}

export function PaymentEventRow(props) {
  const payment = props.row.record;
  const {t} = useTranslation('payments');
  const client = useRecord('client', payment.clientId);
  const isVoided = !isPaymentCounted(payment);
  return (
    <RecordRow
      {...props}
      disc={{icon: 'cash', tone: isVoided ? 'neutral' : 'success'}}
      title={t('timeline:rows.payment.title')}
      subtitle={[client?.name, t(`methods.${payment.method}`)]}
      value={<AmountText amount={payment.amount} isVoid={isVoided} />}
      chips={[
        isVoided && {
          tone: 'error',
          label: t(
            payment.replacementId ? 'statuses.corrected' : 'statuses.voided',
          ),
        },
      ]}
      details={[payment.reference, payment.voidReason]}
      routeName={ROUTES.paymentDetail}
      routeParams={{paymentId: payment.id}}
    />
  );
}
