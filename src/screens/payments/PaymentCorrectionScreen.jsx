import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {FormScreen, Notice, TextField} from '../../components';
import {RecordPlaceholder} from '../../components/feedback/RecordPlaceholder';
import {ROUTES} from '../../constants/routes';
import {
  correctionSchema,
  toPaymentFields,
  toPaymentFormValues,
} from '../../domain/validation/payment';
import {useNewRecordId} from '../../hooks/useNewRecordId';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {correctPayment} from '../../store/commands/payment';
import {PaymentFields} from './PaymentFields';

export function PaymentCorrectionScreen({navigation, route}) {
  const {paymentId} = route.params;
  const {t} = useTranslation('payments');
  const dispatch = useDispatch();
  const replacementId = useNewRecordId();
  const query = useRecordQuery('payment', paymentId);

  function saveCorrection(values) {
    const reason = values.reason.trim();
    return dispatch(
      correctPayment(paymentId, {
        ...toPaymentFields(values),
        replacementId,
        reason,
      }),
    );
  }

  if (!query.record) {
    return <RecordPlaceholder title={t('correction.title')} query={query} />;
  }
  return (
    <FormScreen
      title={t('correction.title')}
      initialValues={{...toPaymentFormValues(query.record), reason: ''}}
      validationSchema={correctionSchema}
      onSubmit={saveCorrection}
      onSuccess={() =>
        navigation.popTo(ROUTES.paymentDetail, {paymentId: replacementId})
      }
      submitLabel={t('correction.save')}
      successMessage={t('correction.success')}>
      <Notice icon="information-outline" message={t('correction.message')} />
      <PaymentFields />
      <TextField name="reason" label={t('common:fields.reason')} isMultiline />
    </FormScreen>
  );
}
