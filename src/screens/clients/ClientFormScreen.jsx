import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {AmountField, DateField, TextField} from '../../components';
import {RecordFormScreen} from '../../components/forms/RecordFormScreen';
import {ROUTES} from '../../constants/routes';
import {
  createClientSchema,
  isPinOptional,
  toClientFields,
  toClientFormValues,
} from '../../domain/validation/client';
import {useRecord} from '../../hooks/useRecord';
import {useToday} from '../../hooks/useToday';
import {createClient, updateClient} from '../../store/commands/client';
import {PinField} from './PinField';

// A credit needs a minus sign, which the decimal keypad lacks.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/** Edits the route's `clientId`, or without one creates a client. */
export function ClientFormScreen({navigation, route}) {
  const clientId = route.params?.clientId;
  const {t} = useTranslation('clients');
  const client = useRecord('client', clientId);

  return (
    <RecordFormScreen
      entity="client"
      recordId={clientId}
      namespace="clients"
      createSchema={createClientSchema}
      toFormValues={toClientFormValues}
      toFields={toClientFields}
      createRecord={createClient}
      updateRecord={updateClient}
      onSuccess={savedId =>
        navigation.popTo(ROUTES.clientDetail, {clientId: savedId})
      }>
      <TextField name="name" label={t('fields.name')} autoCapitalize="words" />
      <TextField
        name="contact"
        label={t('fields.contact')}
        placeholder={t('form.contactPlaceholder')}
        autoCapitalize="words"
        isOptional
      />
      <TextField
        name="addressLine"
        label={t('fields.addressLine')}
        autoCapitalize="words"
        isOptional
      />
      <PinField name="pin" isOptional={isPinOptional(client)} />
      <TextField
        name="code"
        label={t('fields.code')}
        hint={t('form.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <OpeningBalanceFields />
    </RecordFormScreen>
  );
}

function OpeningBalanceFields() {
  const {t} = useTranslation('clients');
  const today = useToday();
  const hasBalance = useFormikContext().values.openingBalance.trim() !== '';
  return (
    <>
      <AmountField
        name="openingBalance"
        label={t('fields.openingBalance')}
        hint={t('form.openingBalanceHint')}
        inputMode={undefined}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        isOptional
      />
      {hasBalance && (
        <DateField
          name="openingBalanceDate"
          label={t('fields.openingBalanceDate')}
          hint={t('form.openingBalanceDateHint')}
          maximum={today}
        />
      )}
    </>
  );
}
