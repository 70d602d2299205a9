import {useTranslation} from 'react-i18next';
import {StatusChip} from '../badges/StatusChip';

const TONES = {recorded: 'success', voided: 'error', corrected: 'warning'};

export function PaymentStatusChip({payment}) {
  const {t} = useTranslation('payments');
  const status = payment.replacementId ? 'corrected' : payment.status;
  return <StatusChip tone={TONES[status]} label={t(`statuses.${status}`)} />;
}
