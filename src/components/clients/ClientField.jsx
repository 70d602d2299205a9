import {useTranslation} from 'react-i18next';
import {useFormField} from '../../hooks/useFormField';
import {useRecord} from '../../hooks/useRecord';
import {useSheet} from '../../hooks/useSheet';
import {FieldFrame} from '../inputs/FieldFrame';
import {SelectBox} from '../inputs/SelectBox';
import {ClientSheet} from './ClientSheet';

/** A form field whose value is a client's id. */
export function ClientField({name}) {
  const {t} = useTranslation('clients');
  const {value: clientId, error, setValue} = useFormField(name);
  const client = useRecord('client', clientId);
  const sheet = useSheet();

  return (
    <FieldFrame label={t('client')} error={error}>
      <SelectBox
        label={t('client')}
        text={client?.name}
        placeholder={t('choose')}
        error={error}
        onPress={sheet.open}
      />
      <ClientSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        clientId={clientId}
        onSelect={setValue}
      />
    </FieldFrame>
  );
}
