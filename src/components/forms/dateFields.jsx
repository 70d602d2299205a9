import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useFormField} from '../../hooks/useFormField';
import {useSheet} from '../../hooks/useSheet';
import {useToday} from '../../hooks/useToday';
import {FieldFrame} from '../inputs/FieldFrame';
import {SelectBox} from '../inputs/SelectBox';
import {DateSheet} from '../sheets/DateSheet';

const DEFAULT_TIME = '12:00';

function PickerField({
  name,
  label,
  mode,
  icon,
  placeholder,
  defaultValue,
  formatValue = String,
  minimum,
  maximum,
  isOptional,
  ...frameProps
}) {
  const {value, error, setValue, markTouched} = useFormField(name);
  const sheet = useSheet();

  async function selectValue(selectedValue) {
    await setValue(selectedValue);
    markTouched();
  }

  return (
    <FieldFrame
      label={label}
      error={error}
      isOptional={isOptional}
      {...frameProps}>
      <SelectBox
        label={label}
        text={value && formatValue(value)}
        placeholder={placeholder}
        icon={icon}
        error={error}
        onPress={sheet.open}
      />
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        mode={mode}
        value={value || defaultValue}
        minimum={minimum}
        maximum={maximum}
        isClearable={isOptional && Boolean(value)}
        onSelect={selectValue}
      />
    </FieldFrame>
  );
}

/** Its value is `YYYY-MM-DD`, or '' while empty. */
export function DateField(fieldProps) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormatters();
  const today = useToday();
  return (
    <PickerField
      mode="date"
      icon="calendar-blank-outline"
      placeholder={t('form.chooseDate')}
      defaultValue={today}
      formatValue={formatRelativeDate}
      {...fieldProps}
    />
  );
}

/** Its value is `HH:mm`, or '' while empty. */
export function TimeField(fieldProps) {
  const {t} = useTranslation();
  return (
    <PickerField
      mode="time"
      icon="clock-outline"
      placeholder={t('form.chooseTime')}
      defaultValue={DEFAULT_TIME}
      {...fieldProps}
    />
  );
}
