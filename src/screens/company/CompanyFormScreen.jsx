import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {FormScreen, TextBox, TextField} from '../../components';
import {CurrencyField} from '../../components/company/CurrencyField';
import {companySchema} from '../../domain/validation/accounts';
import {formatCurrencyName} from '../../i18n/currencies';
import {updateCompany} from '../../store/commands/company';
import {selectCompany} from '../../store/selectors/session';

export function CompanyFormScreen() {
  const {t} = useTranslation('company');
  const dispatch = useDispatch();
  const company = useSelector(selectCompany);
  // Read once, so that saving doesn't undo what another admin changes meanwhile.
  const [initialCompany] = useState(company);

  return (
    <FormScreen
      title={t('details.edit')}
      initialValues={{
        name: initialCompany.name,
        currency: initialCompany.currency,
      }}
      validationSchema={companySchema}
      onSubmit={({name, currency}) =>
        dispatch(updateCompany(initialCompany, {name: name.trim(), currency}))
      }
      successMessage={t('details.saved')}>
      <TextField name="name" label={t('fields.name')} autoCapitalize="words" />
      {company.currencyLocked ? (
        <TextBox
          label={t('fields.currency')}
          value={formatCurrencyName(company.currency)}
          hint={t('errors.currencyLocked')}
          isReadOnly
        />
      ) : (
        <CurrencyField />
      )}
    </FormScreen>
  );
}
