import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AmountText,
  AppText,
  Card,
  Column,
  ConfirmationSheet,
  Notice,
} from '../../components';
import {findSimilarPayment} from '../../domain/payments';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {useToday} from '../../hooks/useToday';
import {selectPayments} from '../../store/selectors/payment';

/** Shows the amount as the app read it, and calls `onAnswer` with whether to save it. */
export function ConfirmPaymentSheet({fields, onAnswer}) {
  const {t} = useTranslation('payments');
  const {formatMoney, formatTime} = useFormatters();
  const client = useRecord('client', fields.clientId);
  const similarPayment = findSimilarPayment(useSelector(selectPayments), {
    ...fields,
    date: useToday(),
  });

  return (
    <ConfirmationSheet
      isOpen
      title={t('confirm.title')}
      cancelLabel={t('common:actions.change')}
      confirmLabel={t(
        similarPayment ? 'confirm.recordAgain' : 'common:actions.confirm',
      )}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}>
      <Card>
        <Column gap="xs" align="center">
          <AmountText variant="display" amount={fields.amount} align="center" />
          <AppText color="textSecondary" align="center">
            {`${t(`methods.${fields.method}`)} · ${client?.name}`}
          </AppText>
        </Column>
      </Card>
      {similarPayment && (
        <Notice
          tone="warning"
          icon="content-duplicate"
          title={t('confirm.duplicateTitle')}
          message={t('confirm.duplicateMessage', {
            amount: formatMoney(fields.amount),
            time: formatTime(similarPayment.recordedAt),
          })}
        />
      )}
    </ConfirmationSheet>
  );
}
