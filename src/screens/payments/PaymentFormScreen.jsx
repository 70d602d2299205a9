import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {FormScreen, Notice} from '../../components';
import {PhotoField} from '../../components/photos/PhotoField';
import {ROUTES} from '../../constants/routes';
import {
  paymentSchema,
  toPaymentFields,
  toPaymentFormValues,
} from '../../domain/validation/payment';
import {useNewRecordId} from '../../hooks/useNewRecordId';
import {useRecord} from '../../hooks/useRecord';
import {useSnackbar} from '../../hooks/useSnackbar';
import {createPayment} from '../../store/commands/payment';
import {ConfirmPaymentSheet} from './ConfirmPaymentSheet';
import {PaymentFields} from './PaymentFields';

export function PaymentFormScreen({navigation, route}) {
  const {t} = useTranslation('payments');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const paymentId = useNewRecordId();
  const client = useRecord('client', route.params?.clientId);
  const [confirmation, setConfirmation] = useState(null);

  /** Resolves to whether the user confirmed, and so saved, the payment. */
  async function confirmAndSave(values) {
    const fields = toPaymentFields(values);
    const isConfirmed = await new Promise(onAnswer =>
      setConfirmation({fields, onAnswer}),
    );
    setConfirmation(null);
    if (isConfirmed) {
      await dispatch(createPayment(paymentId, fields, values.receipt));
      showSnackbar(t('form.success'));
    }
    return isConfirmed;
  }

  return (
    <FormScreen
      title={t('add')}
      initialValues={{
        ...toPaymentFormValues({clientId: client?.id}),
        receipt: null,
      }}
      validationSchema={paymentSchema}
      onSubmit={confirmAndSave}
      onSuccess={isSaved =>
        isSaved && navigation.replace(ROUTES.paymentDetail, {paymentId})
      }
      submitLabel={t('add')}>
      <Notice icon="information-outline" message={t('noMoneyMoved')} />
      <PaymentFields />
      <PhotoField name="receipt" kind="receipt" isOptional />
      {confirmation && <ConfirmPaymentSheet {...confirmation} />}
    </FormScreen>
  );
}
