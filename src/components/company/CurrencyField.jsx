import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sortByName} from '../../domain/sorting';
import {CURRENCY_CODES, formatCurrencyName} from '../../i18n/currencies';
import {SheetSelectField} from '../forms/SheetSelectField';

function createCurrencyOptions() {
  const currencies = CURRENCY_CODES.map(id => ({
    id,
    name: formatCurrencyName(id),
  }));
  return sortByName(currencies).map(({id, name}) => ({value: id, label: name}));
}

export function CurrencyField() {
  const {t} = useTranslation('company');
  const [options] = useState(createCurrencyOptions);
  return (
    <SheetSelectField
      name="currency"
      label={t('fields.currency')}
      hint={t('hints.currency')}
      options={options}
    />
  );
}
