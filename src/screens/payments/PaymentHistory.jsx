import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DetailRow, HistoryRow, ListCard, SectionHeader} from '../../components';
import {getReferenceNumber} from '../../domain/referenceNumber';
import {useActorName} from '../../hooks/useActorName';

function LinkedPaymentRow({label, paymentId}) {
  const navigation = useNavigation();
  return (
    <DetailRow
      label={label}
      value={`#${getReferenceNumber({id: paymentId})}`}
      onPress={() => navigation.setParams({paymentId})}
    />
  );
}

export function PaymentHistory({payment}) {
  const {t} = useTranslation('payments');
  const ownerName = useActorName(payment.userId);
  const voiderName = useActorName(payment.voidedById);
  const {recordedAt, voidedAt, voidReason, originalId, replacementId} = payment;
  return (
    <>
      <SectionHeader title={t('common:history')} />
      <ListCard>
        <HistoryRow
          icon="cash"
          tone="success"
          title={t('history.recorded', {name: ownerName})}
          occurredAt={recordedAt}
        />
        {originalId && (
          <LinkedPaymentRow
            label={t('history.original')}
            paymentId={originalId}
          />
        )}
        {voidedAt && (
          <HistoryRow
            icon="close"
            tone="error"
            title={t(replacementId ? 'history.corrected' : 'history.voided', {
              name: voiderName,
            })}
            occurredAt={voidedAt}
            text={voidReason}
          />
        )}
        {replacementId && (
          <LinkedPaymentRow
            label={t('history.replacement')}
            paymentId={replacementId}
          />
        )}
      </ListCard>
    </>
  );
}
