import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {AmountField, ListCard, SelectField, TextField} from '../../components';
import {ClientBalanceRow} from '../../components/clients/ClientBalanceRow';
import {ClientField} from '../../components/clients/ClientField';
import {PAYMENT_METHODS} from '../../domain/payments';

/** The fields that a new payment and a correction share. */
export function PaymentFields() {
  const {t} = useTranslation('payments');
  const {clientId, method} = useFormikContext().values;
  return (
    <>
      <ClientField name="clientId" />
      {clientId !== '' && (
        <ListCard>
          <ClientBalanceRow clientId={clientId} />
        </ListCard>
      )}
      <AmountField name="amount" label={t('fields.amount')} />
      <SelectField
        name="method"
        label={t('fields.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`methods.${value}`),
        }))}
      />
      <TextField
        name="reference"
        label={t('fields.reference')}
        placeholder={t(`referencePlaceholders.${method}`)}
        autoCorrect={false}
        isOptional
      />
    </>
  );
}
