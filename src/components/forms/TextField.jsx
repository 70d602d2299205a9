import {useFormField} from '../../hooks/useFormField';
import {TextBox} from '../inputs/TextBox';

export function TextField({name, ...textBoxProps}) {
  const {value, error, setValue, markTouched} = useFormField(name);
  return (
    <TextBox
      value={value ?? ''}
      error={error}
      onChangeText={setValue}
      // A field that is skipped while empty shows its error only on submit.
      onBlur={value ? markTouched : undefined}
      {...textBoxProps}
    />
  );
}
