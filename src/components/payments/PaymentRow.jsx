import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {isPaymentCounted} from '../../domain/payments';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useOwnerName} from '../../hooks/useOwnerName';
import {useRecord} from '../../hooks/useRecord';
import {ListRow} from '../lists/ListRow';
import {AmountText} from '../text/AmountText';
import {PaymentStatusChip} from './PaymentStatusChip';

const METHOD_ICONS = {
  cash: 'cash',
  cheque: 'checkbook',
  transfer: 'bank-outline',
  other: 'wallet-outline',
};

/** Opens the payment's detail. `isOnClientPage` shows the date instead of the client. */
export function PaymentRow({payment, isOnClientPage = false}) {
  const {t} = useTranslation('payments');
  const {formatRelativeDate, formatTime} = useFormatters();
  const navigation = useNavigation();
  const client = useRecord('client', payment.clientId);
  const detail = useOwnerName(payment) ?? formatTime(payment.recordedAt);
  const isPending = useIsRecordPending('payment', payment.id);
  const isVoid = !isPaymentCounted(payment);

  return (
    <ListRow
      icon={METHOD_ICONS[payment.method]}
      tone={isVoid ? 'neutral' : 'success'}
      title={isOnClientPage ? formatRelativeDate(payment.date) : client?.name}
      subtitle={`${t(`methods.${payment.method}`)} · ${detail}`}
      value={<AmountText amount={payment.amount} isVoid={isVoid} />}
      trailing={isVoid && <PaymentStatusChip payment={payment} />}
      isPending={isPending}
      onPress={() =>
        navigation.navigate(ROUTES.paymentDetail, {paymentId: payment.id})
      }
    />
  );
}
