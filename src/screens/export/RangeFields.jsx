import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {DateField, FieldFrame, FilterChips} from '../../components';
import {getPresetRanges} from '../../domain/exports';
import {useToday} from '../../hooks/useToday';

export function RangeFields() {
  const {t} = useTranslation('exports');
  const {values, setValues} = useFormikContext();
  const presets = getPresetRanges(useToday());
  const presetNames = Object.keys(presets);
  const selectedName = presetNames.find(
    name =>
      presets[name].from === values.from && presets[name].to === values.to,
  );

  return (
    <>
      <FieldFrame label={t('period')}>
        <FilterChips
          options={presetNames.map(value => ({
            value,
            label: t(`presets.${value}`),
          }))}
          value={selectedName}
          onChange={name => setValues({...values, ...presets[name]})}
        />
      </FieldFrame>
      <DateField name="from" label={t('from')} />
      <DateField name="to" label={t('to')} />
    </>
  );
}
