import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  AmountField,
  DateField,
  FormScreen,
  NotFoundScreen,
  TextField,
} from '../../components';
import {ROUTES} from '../../constants/routes';
import {hasPin} from '../../domain/client';
import {
  createClientSchema,
  toClientFields,
  toClientFormValues,
} from '../../domain/validation/client';
import {useRecord} from '../../hooks/useRecord';
import {useRecordList} from '../../hooks/useRecordList';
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
  const dispatch = useDispatch();
  const clients = useRecordList('client');
  // Read once, so that saving doesn't undo what someone else changes meanwhile.
  const [client] = useState(useRecord('client', clientId));
  const initialValues = toClientFormValues(client);
  const isPinOptional = Boolean(client) && !hasPin(client);
  const schema = useMemo(
    () =>
      createClientSchema({
        otherClients: clients.filter(({id}) => id !== clientId),
        isPinOptional,
      }),
    [clients, clientId, isPinOptional],
  );

  function saveClient(values) {
    const fields = toClientFields(values);
    const initialFields = {id: clientId, ...toClientFields(initialValues)};
    return dispatch(
      client ? updateClient(initialFields, fields) : createClient(fields),
    );
  }

  if (clientId && !client) {
    return <NotFoundScreen title={t('form.editTitle')} />;
  }
  return (
    <FormScreen
      title={t(client ? 'form.editTitle' : 'form.createTitle')}
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={saveClient}
      onSuccess={savedId =>
        navigation.popTo(ROUTES.clientDetail, {clientId: savedId})
      }
      submitLabel={t('form.save')}
      successMessage={t('form.success')}>
      {({values}) => (
        <>
          <TextField
            name="name"
            label={t('fields.name')}
            autoCapitalize="words"
          />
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
          <PinField name="pin" isOptional={isPinOptional} />
          <TextField
            name="code"
            label={t('fields.code')}
            hint={t('form.codeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            isOptional
          />
          <OpeningBalanceFields
            hasBalance={values.openingBalance.trim() !== ''}
          />
        </>
      )}
    </FormScreen>
  );
}

function OpeningBalanceFields({hasBalance}) {
  const {t} = useTranslation('clients');
  const today = useToday();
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
