import {useFormField} from '../../hooks/useFormField';
import {useSheet} from '../../hooks/useSheet';
import {FieldFrame} from '../inputs/FieldFrame';
import {SelectBox} from '../inputs/SelectBox';
import {SelectionSheet} from '../sheets/SelectionSheet';

/** Picks from many `options`, in a searchable sheet. */
export function SheetSelectField({
  name,
  label,
  options,
  placeholder,
  emptyState,
  ...frameProps
}) {
  const {value, error, setValue} = useFormField(name);
  const sheet = useSheet();
  const selectedOption = options.find(option => option.value === value);

  return (
    <FieldFrame label={label} error={error} {...frameProps}>
      <SelectBox
        label={label}
        text={selectedOption?.label}
        placeholder={placeholder}
        error={error}
        onPress={sheet.open}
      />
      <SelectionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={options}
        value={value}
        onSelect={setValue}
        emptyState={emptyState}
      />
    </FieldFrame>
  );
}
