import {useTranslation} from 'react-i18next';
import {FieldFrame, SelectBox, SelectionSheet} from '../../components';
import {useFormField} from '../../hooks/useFormField';
import {useSheet} from '../../hooks/useSheet';

/** Picks the column of one field, and shows that column's first values. */
export function ColumnField({field, report, isMissing}) {
  const {t} = useTranslation('imports');
  const {value = null, setValue} = useFormField(`mapping.${field.name}`);
  const sheet = useSheet();
  const label = t(`fields.${field.name}`);
  const error = isMissing && !value && t('errors.unmappedField');
  const columnOptions = report.columnNames.map((name, index) => ({
    value: name,
    label: name,
    description:
      report.sampleValues[index].join(' · ') || t('mapping.noSamples'),
  }));

  return (
    <FieldFrame
      label={label}
      isOptional={!field.isRequired}
      hint={columnOptions.find(option => option.value === value)?.description}
      error={error}>
      <SelectBox
        label={label}
        text={value}
        placeholder={t('mapping.noColumn')}
        error={error}
        onPress={sheet.open}
      />
      <SelectionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('mapping.sheetTitle', {label})}
        options={[
          {value: null, label: t('mapping.noColumn')},
          ...columnOptions,
        ]}
        value={value}
        onSelect={setValue}
      />
    </FieldFrame>
  );
}
