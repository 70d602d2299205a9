import {useTranslation} from 'react-i18next';
import {
  AppText,
  DetailRow,
  ListCard,
  ListRow,
  Screen,
  ShareButton,
} from '../../components';
import {AmountCard} from '../../components/cards/AmountCard';
import {ClientLinkRow} from '../../components/clients/ClientLinkRow';
import {RecordPlaceholder} from '../../components/feedback/RecordPlaceholder';
import {PaymentStatusChip} from '../../components/payments/PaymentStatusChip';
import {PhotoThumbnail} from '../../components/photos/PhotoThumbnail';
import {OpenVisitActions} from '../../components/visits/OpenVisitActions';
import {isPaymentCounted} from '../../domain/payments';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useShareContext} from '../../hooks/useShareContext';
import {useOpenVisitFor} from '../../hooks/useVisits';
import {formatReceiptText} from '../../i18n/shareTexts';
import {PaymentActions} from './PaymentActions';
import {PaymentHistory} from './PaymentHistory';

const RECEIPT_SIZE = 64;

export function PaymentDetailScreen({route}) {
  const {t} = useTranslation('payments');
  const query = useRecordQuery('payment', route.params.paymentId);
  return query.record ? (
    <PaymentDetail payment={query.record} />
  ) : (
    <RecordPlaceholder title={t('payment')} query={query} />
  );
}

function PaymentDetail({payment}) {
  const {t} = useTranslation('payments');
  const {formatDateTime} = useFormatters();
  const shareContext = useShareContext(payment);
  const openVisit = useOpenVisitFor(payment);
  const {method, recordedAt, reference, receiptPhotoId} = payment;

  return (
    <Screen
      title={t('payment')}
      headerAction={
        <ShareButton
          createContent={() => formatReceiptText(payment, shareContext)}
        />
      }
      footer={
        openVisit && <OpenVisitActions visit={openVisit} replacesScreen />
      }>
      <AmountCard
        entity="payment"
        record={payment}
        amount={payment.amount}
        isVoid={!isPaymentCounted(payment)}
        chip={<PaymentStatusChip payment={payment} />}
        caption={`${t(`methods.${method}`)} · ${formatDateTime(recordedAt)}`}
      />
      <ListCard>
        <ClientLinkRow clientId={payment.clientId} />
        {reference && (
          <DetailRow label={t('fields.reference')} value={reference} />
        )}
        {receiptPhotoId && (
          <ListRow
            title={t('fields.receipt')}
            control={
              <PhotoThumbnail
                photoId={receiptPhotoId}
                kind="receipt"
                size={RECEIPT_SIZE}
              />
            }
          />
        )}
      </ListCard>
      <PaymentHistory payment={payment} />
      <PaymentActions payment={payment} />
      <AppText variant="detail" color="textSecondary" align="center">
        {t('noMoneyMoved')}
      </AppText>
    </Screen>
  );
}
